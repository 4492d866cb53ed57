package compliance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

func listPendingReviews(group servertest.Organization) []compliance.SharedCredential {
	return servertest.DecodeItems[compliance.SharedCredential](group.Admin.Get(group.Path + "/reviews"))
}

func putReview(reviewer *servertest.Client, member servertest.Member, shared compliance.SharedCredential, decision string) servertest.Response {
	return reviewer.Put(member.Path+"/reviews/"+shared.ID.String(), servertest.Object{"decision": decision, "reviewToken": shared.ReviewToken})
}

func TestRenewal_ReachesTwoOrganizationsAndAnExistingPacket(t *testing.T) {
	s := startSharing(t)
	agency := s.server.CreateOrganization(servertest.Object{"type": "agency"})
	contractor := agency.AddUser(s.member.Client)
	contractor.UpdateSharing(servertest.Object{"grantCredentialIds": []uuid.UUID{s.credentialID}})
	agency.ApproveCredentials(contractor)
	require.Empty(t, append(listPendingReviews(agency), listPendingReviews(s.Organization)...))
	expected := servertest.StartDate.AddDays(730)

	s.member.PutCredential(s.credentialID, servertest.Object{"versionId": uuid.New(), "expiresOn": expected}).RequireSuccess()

	assert.Equal(t, &expected, listPendingReviews(s.Organization)[0].ExpiresOn)
	assert.Equal(t, &expected, listPendingReviews(agency)[0].ExpiresOn)
	assert.Contains(t, string(s.server.NewClient("").Get(s.pagePath).RequireSuccess()), expected.FormatForDisplay())
}

func TestRenewal_IsCoveredByTheApprovedVersionUntilThatExpires(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	member := group.AddMember()
	card := member.ShareCredential(servertest.Object{"expiresOn": servertest.StartDate.AddDays(100)})
	group.ApproveCredentials(member)

	member.PutCredential(card.ID, servertest.Object{"versionId": uuid.New(), "expiresOn": servertest.StartDate.AddDays(800)}).RequireSuccess()

	assert.Equal(t, compliance.ComplianceStateCompliant, group.GetCompliance(member).Summary.State)
	server.Clock.Advance(101 * 24 * time.Hour)
	assert.Equal(t, compliance.ComplianceStateIncomplete, group.GetCompliance(member).Summary.State)
}

func TestReview_EndsOnlyWhenTheContentChanges(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	fileIDs := []uuid.UUID{member.UploadDocument("front", samplefile.BuildPDF("Front", 1)).ID, member.UploadDocument("back", samplefile.BuildPDF("Back", 1)).ID}
	id := member.ShareCredential(servertest.Object{"fileIds": fileIDs[:1]}).ID

	for _, step := range []struct {
		name          string
		change        func() servertest.Response
		expectedCount int
	}{
		{"same content", func() servertest.Response { return member.PutCredential(id, servertest.Object{"fileIds": fileIDs[:1]}) }, 0},
		{"added document", func() servertest.Response { return member.PutCredential(id, servertest.Object{"fileIds": fileIDs}) }, 1},
		{"edited value", func() servertest.Response {
			return member.PutCredential(id, servertest.Object{"fileIds": fileIDs, "number": "1"})
		}, 1},
		{"deleted document", func() servertest.Response { return member.Delete("/files/" + fileIDs[0].String()) }, 1},
	} {
		group.ApproveCredentials(member)
		step.change().RequireSuccess()
		assert.Len(t, listPendingReviews(group), step.expectedCount, step.name)
	}
}

func TestListPendingReviews_IncludesTheHoursOfACredit(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)

	group.AddMember().ShareCredential(servertest.Object{"category": "ceu", "title": "Airway course", "ceuHours": 7.5})

	assert.Equal(t, new(7.5), listPendingReviews(group)[0].CeuHours)
}

func TestPutReview_RefusesContentThatTheReviewerHasNotSeen(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	member.ShareCredential(nil)
	seen := listPendingReviews(group)[0]
	member.PutCredential(seen.ID, servertest.Object{"expiresOn": "2099-01-01"}).RequireSuccess()

	putReview(group.Admin, member, seen, "approved").AssertProblem(http.StatusConflict, "credential_changed")
}

func TestPutReview_NeedsAReasonToReject(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	member.ShareCredential(nil)

	putReview(group.Admin, member, listPendingReviews(group)[0], "rejected").AssertFieldError("note")
}

func TestPutReview_RefusesOwnCredentialWhileAnotherAdminExists(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	admin := group.AddAdmin()
	admin.UpdateSharing(servertest.Object{"shareConsent": true})
	admin.ShareCredential(nil)

	putReview(admin.Client, admin, listPendingReviews(group)[0], "approved").AssertProblem(http.StatusForbidden, "self_review")
}
