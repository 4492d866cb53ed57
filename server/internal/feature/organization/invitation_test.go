package organization_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/servertest"
)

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

func TestAcceptInvitation_MarksItsNotificationAsRead(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateOrganization(nil).InviteUser(server.CreateUser(), "member")

	member.AcceptInvitation()

	assert.NotNil(t, servertest.DecodeItems[notification.Notification](member.Get("/notifications"))[0].ReadAt)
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

func TestInviteMembers_RestoresAFormerMemberWithoutTheirGrants(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	member.ShareCredential(nil)
	group.Admin.Delete(member.Path).RequireSuccess()

	rejoined := group.AddUser(member.Client)

	assert.Equal(t, member.ID, rejoined.ID)
	assert.Empty(t, group.GetCompliance(rejoined).Credentials)
}

func TestInviteMembers_RestoresAFormerMemberWhoHadChangedTheirAddress(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	member := group.AddMember()
	server.ExecSQL("UPDATE users SET email = 'changed@example.com' WHERE id = $1", member.User.ID)
	group.Admin.Delete(member.Path).RequireSuccess()

	assert.Equal(t, []uuid.UUID{member.ID}, inviteAddresses(group, "changed@example.com").MemberIds)
}

func TestEndMembership_TellsAdminsOnlyTheAddressThatDeclined(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	invitee := group.InviteUser(server.CreateUserWith(servertest.Profile{Email: "invitee@example.com"}), "member")

	invitee.Delete(invitee.MembershipPath).RequireSuccess()

	assert.Equal(t, []string{"invitee@example.com declined your invitation"}, listAdminNotificationTitles(group))
}
