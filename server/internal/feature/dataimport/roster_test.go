package dataimport_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/feature/dataimport"
	"capnora.app/server/internal/feature/report"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
)

const rosterFile = "Name,Email,ACLS exp,BLS exp\nJosé Peña,Jose@Example.com,2/28/2027,6/30/2027\n"

type importedRoster struct {
	servertest.Organization
	server  *servertest.Server
	invitee servertest.Member
}

func importRoster(t *testing.T) importedRoster {
	server := servertest.Start(t)
	roster := importedRoster{server: server, Organization: server.CreateOrganization(nil)}
	roster.uploadRoster().commitImport()
	// Inviting the address again returns the imported invitation.
	roster.invitee = roster.InviteUser(server.CreateUserWith(servertest.Profile{Email: "jose@example.com"}), "member")
	return roster
}

func (r importedRoster) uploadRoster() upload {
	return uploadFile(r.server, r.Admin, "kind=roster&organizationId="+r.ID.String(), rosterFile)
}

func (r importedRoster) listOffers() []dataimport.CredentialOffer {
	return servertest.DecodeItems[dataimport.CredentialOffer](r.invitee.Get("/credential-offers"))
}

func (r importedRoster) buildAnswer() servertest.Object {
	offers := r.listOffers()
	return servertest.Object{"acceptedIds": []uuid.UUID{offers[0].ID}, "declinedIds": []uuid.UUID{offers[1].ID}}
}

func TestRosterImport_SendsOneInvitationToEachPerson(t *testing.T) {
	messages := importRoster(t).server.Mailbox.ListMessages()

	require.Len(t, messages, 1)
	assert.Equal(t, "jose@example.com", messages[0].To)
}

func TestRosterImport_ListsDatesAsImportedExpirations(t *testing.T) {
	roster := importRoster(t)

	first := servertest.DecodeItems[report.Expiration](roster.Admin.Get(roster.Path + "/expirations"))[0]

	assert.Equal(t, []any{"José Peña", "ACLS", "2027-02-28", true}, []any{first.MemberName, first.Title, first.ExpiresOn.String(), first.IsImported})
}

func TestRosterImport_MakesNobodyCompliant(t *testing.T) {
	roster := importRoster(t)
	roster.invitee.AcceptInvitation()
	roster.invitee.UpdateSharing(servertest.Object{"shareConsent": true})

	dashboard := servertest.Decode[compliance.Dashboard](roster.Admin.Get(roster.Path + "/dashboard"))

	assert.Equal(t, compliance.ComplianceCounts{Incomplete: 1}, dashboard.Counts)
}

func TestRosterImport_AddsNothingWhenRepeated(t *testing.T) {
	assert.Zero(t, importRoster(t).uploadRoster().commitImport().NewCount)
}

func TestRosterImport_AddsNothingForAMemberWhoHasAnswered(t *testing.T) {
	roster := importRoster(t)
	roster.invitee.AcceptInvitation()
	roster.invitee.Post("/credential-offers", roster.buildAnswer()).RequireSuccess()

	assert.Zero(t, roster.uploadRoster().commitImport().NewCount)
}

func TestRosterImport_RequiresAnAdmin(t *testing.T) {
	organization := servertest.Start(t).CreateOrganization(nil)

	organization.AddMember().Post("/imports?kind=roster&organizationId="+organization.ID.String(), apiclient.Upload{FileName: "a.csv"}).AssertNotFound()
}

func TestRosterImport_RowsEndWithTheInvitation(t *testing.T) {
	roster := importRoster(t)

	roster.Admin.Delete(roster.invitee.Path).RequireSuccess()

	assert.Equal(t, "[]", roster.server.DumpTable("imported_credentials"))
}

func TestRosterImport_UnansweredRowsEndWithTheMembership(t *testing.T) {
	roster := importRoster(t)
	roster.invitee.AcceptInvitation()

	roster.Admin.Delete(roster.invitee.Path).RequireSuccess()

	assert.Equal(t, "[]", roster.server.DumpTable("imported_credentials"))
}

func TestListCredentialOffers_IsEmptyBeforeAcceptance(t *testing.T) {
	assert.Empty(t, importRoster(t).listOffers())
}

func TestListCredentialOffers_OmitsWhatTheWalletHas(t *testing.T) {
	roster := importRoster(t)
	roster.invitee.AcceptInvitation()
	roster.invitee.CreateCredential(servertest.Object{"title": "ACLS", "expiresOn": "2027-02-28"})

	offers := roster.listOffers()

	require.Len(t, offers, 1)
	assert.Equal(t, "BLS", offers[0].Title)
}

func TestAnswerCredentialOffers_AddsOnlyAcceptedOffers(t *testing.T) {
	roster := importRoster(t)
	roster.invitee.AcceptInvitation()

	roster.invitee.Post("/credential-offers", roster.buildAnswer()).RequireSuccess()

	wallet := listCredentials(roster.invitee.Client)
	require.Len(t, wallet, 1)
	assert.Equal(t, "ACLS", wallet[0].Title)
}

func TestAnswerCredentialOffers_RefusesAnotherUsersOffers(t *testing.T) {
	roster := importRoster(t)
	roster.invitee.AcceptInvitation()

	roster.AddMember().Post("/credential-offers", roster.buildAnswer()).AssertNotFound()
}
