package organization_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/servertest"
)

func listMemberships(user *servertest.Client) []organization.Membership {
	return servertest.DecodeItems[organization.Membership](user.Get("/memberships"))
}

func inviteAddresses(group servertest.Organization, emails ...string) organization.InvitationResult {
	return servertest.Decode[organization.InvitationResult](group.Admin.Post(group.Path+"/invitations", servertest.Object{"emails": emails}))
}

func TestInviteMembers_MailsEachNewAddressOnce(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)

	inviteAddresses(group, "new@example.com", "NEW@example.com", group.Admin.User.Email)
	inviteAddresses(group, "new@example.com")
	server.RunJobs()

	require.Len(t, server.Mailbox.ListMessages(), 1)
	assert.Equal(t, "new@example.com", server.Mailbox.ListMessages()[0].To)
}

func TestInviteMembers_ReturnsIDsInTheOrderOfTheAddresses(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)

	actual := inviteAddresses(group, lo.Map(lo.LowerCaseLettersCharset, func(letter rune, _ int) string { return string(letter) + "@example.com" })...)

	invited := servertest.DecodeItems[organization.Member](group.Admin.Get(group.Path + "/members?status=invited"))
	assert.Equal(t, lo.Map(invited, func(member organization.Member, _ int) uuid.UUID { return member.ID }), actual.MemberIds)
}

func TestInviteMembers_DoesNotRevealARegisteredUser(t *testing.T) {
	server := servertest.Start(t)
	group, user := server.CreateOrganization(nil), server.CreateUser()

	group.InviteUser(user, "member")

	assert.NotContains(t, string(group.Admin.Get(group.Path+"/members?status=invited").RequireSuccess()), user.User.Name)
}

func TestAcceptInvitation_LeavesConsentOff(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateOrganization(nil).InviteUser(server.CreateUser(), "member")

	member.AcceptInvitation()

	assert.False(t, listMemberships(member.Client)[0].ShareConsent)
}

func TestAcceptInvitation_RefusesACanceledInvitation(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	member := group.InviteUser(server.CreateUser(), "member")

	group.Admin.Delete(member.Path).RequireSuccess()

	member.Post(member.MembershipPath+"/accept", nil).AssertNotFound()
}

func TestResendInvitation_WaitsFiveMinutes(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	path := group.InviteUser(server.CreateUser(), "member").Path + "/resend"

	group.Admin.Post(path, nil).AssertProblem(http.StatusTooManyRequests, "sent_recently")
	server.Clock.Advance(5 * time.Minute)
	group.Admin.Post(path, nil).RequireSuccess()
}

func TestMembershipRoutes_AreClosedToTheAdmin(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	path := group.AddMember().MembershipPath

	group.Admin.Patch(path, servertest.Object{"shareConsent": true}).AssertNotFound()
	group.Admin.Post(path+"/accept", nil).AssertNotFound()
	group.Admin.Post(path+"/packets", servertest.Object{"requirementSetId": group.CreateRequirementSet(nil).ID}).AssertNotFound()
	group.Admin.Get(path + "/activity").AssertNotFound()
	group.Admin.Delete(path).AssertNotFound()
}

func TestUpdateSharing_RefusesAnotherUsersCredential(t *testing.T) {
	server := servertest.Start(t)
	member, foreign := server.CreateOrganization(nil).AddMember(), server.CreateUser().CreateCredential(nil)

	member.Patch(member.MembershipPath, servertest.Object{"grantCredentialIds": []uuid.UUID{foreign.ID}}).AssertNotFound()
}

func TestInviteMembers_RestoresAFormerMemberWithoutTheirGrants(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	member.ShareCredential(nil)
	group.Admin.Delete(member.Path).RequireSuccess()

	rejoined := group.AddUser(member.Client)

	assert.Equal(t, member.ID, rejoined.ID)
	assert.Empty(t, group.GetCompliance(rejoined).Credentials)
}

func TestOwner_CannotBeDisplacedByAnotherAdmin(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	admin, ownerPath := group.AddAdmin(), group.Path+"/members/"+listMemberships(group.Admin)[0].ID.String()

	admin.Delete(ownerPath).AssertProblem(http.StatusConflict, "owner_required")
	admin.Patch(ownerPath, servertest.Object{"role": "member"}).AssertProblem(http.StatusConflict, "owner_required")
	admin.Put(group.Path+"/owner", servertest.Object{"memberId": admin.ID}).AssertProblem(http.StatusForbidden, "owner_only")
	admin.Delete(group.Path).AssertProblem(http.StatusForbidden, "owner_only")
}

func TestOwner_LeavesOnlyAfterATransfer(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	path := "/memberships/" + listMemberships(group.Admin)[0].ID.String()

	group.Admin.Delete(path).AssertProblem(http.StatusConflict, "owner_required")
	group.Admin.Put(group.Path+"/owner", servertest.Object{"memberId": group.AddMember().ID}).RequireSuccess()
	group.Admin.Delete(path).RequireSuccess()
}

func TestOwner_DeletesTheirAccountOnlyAfterClosing(t *testing.T) {
	server := servertest.Start(t)
	group, confirmation := server.CreateOrganization(nil), servertest.Object{"password": "correct horse"}
	owner := group.AddUser(server.CreateUserWith(servertest.Profile{Password: "correct horse"}))
	group.CreateFacility(servertest.Object{"requirementSetId": group.CreateRequirementSet(nil).ID})
	group.Admin.Put(group.Path+"/owner", servertest.Object{"memberId": owner.ID}).RequireSuccess()

	owner.Send(http.MethodDelete, "/me", confirmation).AssertProblem(http.StatusConflict, "owner_required")
	owner.Delete(group.Path).RequireSuccess()
	owner.Send(http.MethodDelete, "/me", confirmation).RequireSuccess()
}

func TestInviteMembers_RestoresAFormerMemberWhoHadChangedTheirAddress(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	member := group.AddMember()
	server.ExecSQL("UPDATE users SET email = 'changed@example.com' WHERE id = $1", member.User.ID)
	group.Admin.Delete(member.Path).RequireSuccess()

	assert.Equal(t, []uuid.UUID{member.ID}, inviteAddresses(group, "changed@example.com").MemberIds)
}

func TestRemoveMember_EmptiesThePacketsThatTheOrganizationMade(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member, permission := group.AddMember(), servertest.Object{"allowsPackets": true}
	shared := member.ShareCredential(nil)
	member.UpdateSharing(permission)
	group.Admin.Post(member.Path+"/packets", servertest.Object{"requirementSetId": group.CreateRequirementSet(nil).ID}).RequireSuccess()
	require.Contains(t, string(group.Admin.Get(group.Path+"/packets").RequireSuccess()), shared.ID.String())

	group.Admin.Delete(member.Path).RequireSuccess()
	group.AddUser(member.Client).UpdateSharing(permission)

	assert.NotContains(t, string(group.Admin.Get(group.Path+"/packets").RequireSuccess()), shared.ID.String())
}

func TestCloseOrganization_NotifiesItsMembers(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()

	group.Admin.Delete(group.Path).RequireSuccess()

	assert.Contains(t, string(member.Get("/notifications").RequireSuccess()), "Lakeside Anesthesia closed on Capnora")
}

func TestCloseOrganization_DeletesItsAdminNotifications(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	member := group.AddMember()
	member.Post("/conversations/"+member.ID.String()+"/messages", servertest.Object{"id": uuid.New(), "body": "Hello"}).RequireSuccess()

	group.Admin.Delete(group.Path).RequireSuccess()

	assert.NotContains(t, server.DumpTable("notifications"), member.User.Name)
}
