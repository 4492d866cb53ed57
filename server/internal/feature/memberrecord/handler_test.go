package memberrecord_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/servertest"
)

var partsByGrant = map[string]string{"sharesResume": "/career", "sharesCaseTotals": "/case-totals", "sharesMilestones": "/milestones"}

func createGrantingMember(organization servertest.Organization) servertest.Member {
	member := organization.AddMember()
	member.UpdateSharing(servertest.Object{"sharesResume": true, "sharesCaseTotals": true, "sharesMilestones": true})
	return member
}

func listVisibleParts(viewer *servertest.Client, memberPath string) []string {
	return lo.Filter(lo.Values(partsByGrant), func(part string, _ int) bool { return viewer.Get(memberPath+part).Status != http.StatusNotFound })
}

func TestMemberRecord_EqualsWhatTheMemberSees(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)
	member := createGrantingMember(organization)
	member.PutCase(nil).RequireSuccess()
	member.PutRecord("/resumes", uuid.New(), servertest.Object{"headline": "Cardiac CRNA"}).RequireSuccess()
	member.PutRecord("/milestones", uuid.New(), servertest.Object{"title": "Take the SEE"}).RequireSuccess()

	for _, part := range partsByGrant {
		assert.JSONEq(t, string(member.Get(part).RequireSuccess()), string(organization.Admin.Get(member.Path+part).RequireSuccess()))
	}
}

func TestMemberRecord_NeedsASeparateGrantForEachPart(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)

	for grant, part := range partsByGrant {
		member := organization.AddMember()
		member.UpdateSharing(servertest.Object{grant: true})
		assert.Equal(t, []string{part}, listVisibleParts(organization.Admin, member.Path))
	}
}

func TestMemberRecord_IsHiddenOnceConsentIsWithdrawn(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)
	member := createGrantingMember(organization)

	member.UpdateSharing(servertest.Object{"shareConsent": false})

	assert.Empty(t, listVisibleParts(organization.Admin, member.Path))
}

func TestMemberRecord_IsHiddenAfterRemoval(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)
	member := createGrantingMember(organization)

	organization.Admin.Delete(member.Path).RequireSuccess()

	assert.Empty(t, listVisibleParts(organization.Admin, member.Path))
}

func TestMemberRecord_IsHiddenFromEveryoneButItsAdmins(t *testing.T) {
	server := servertest.Start(t)
	organization, other := server.CreateOrganization(nil), server.CreateOrganization(nil)
	member := createGrantingMember(organization)

	assert.Empty(t, listVisibleParts(organization.AddMember().Client, member.Path))
	assert.Empty(t, listVisibleParts(other.Admin, member.Path))
	assert.Empty(t, listVisibleParts(other.Admin, other.Path+"/members/"+member.ID.String()))
}

func TestMemberRecord_AuditsAView(t *testing.T) {
	server := servertest.Start(t)
	organization := server.CreateOrganization(nil)

	organization.Admin.Get(createGrantingMember(organization).Path + "/career").RequireSuccess()

	assert.Contains(t, server.DumpTable("audit_events"), "Viewed a resume")
}
