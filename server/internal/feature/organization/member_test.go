package organization_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/servertest"
)

func listMemberships(user *servertest.Client) []organization.Membership {
	return servertest.DecodeItems[organization.Membership](user.Get("/memberships"))
}

func listAdminNotificationTitles(group servertest.Organization) []string {
	entries := servertest.DecodeItems[notification.Notification](group.Admin.Get("/notifications?organizationId=" + group.ID.String()))
	return lo.Map(entries, func(entry notification.Notification, _ int) string { return entry.Title })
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

func TestUpdateSharing_SuspendsEveryGrantWhileConsentIsOff(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	member.UpdateSharing(servertest.Object{"sharesResume": true, "sharesCaseTotals": true, "sharesMilestones": true, "allowsPackets": true})

	member.UpdateSharing(servertest.Object{"shareConsent": false})

	actual := group.GetCompliance(member).Member
	assert.NotContains(t, []bool{actual.SharesResume, actual.SharesCaseTotals, actual.SharesMilestones, actual.AllowsPackets}, true)
}

func TestUpdateSharing_RestoresAGrantWithConsent(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	member.UpdateSharing(servertest.Object{"sharesResume": true, "shareConsent": false})

	member.UpdateSharing(servertest.Object{"shareConsent": true})

	assert.True(t, group.GetCompliance(member).Member.SharesResume)
}

func TestEndMembership_TellsAdminsWhoLeft(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()

	member.Delete(member.MembershipPath).RequireSuccess()

	assert.Equal(t, []string{"Dana Whitfield left Lakeside Anesthesia"}, listAdminNotificationTitles(group))
}

func TestUpdateMember_NotifiesANewAdmin(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()

	group.Admin.Patch(member.Path, servertest.Object{"role": "admin"}).RequireSuccess()

	assert.Contains(t, string(member.Get("/notifications").RequireSuccess()), "You’re now an admin of Lakeside Anesthesia")
}

func TestUpdateMember_AuditsNothingForAnUnchangedRole(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)

	group.Admin.Patch(group.AddMember().Path, servertest.Object{"role": "member"}).RequireSuccess()

	assert.NotContains(t, string(group.Admin.Get(group.Path+"/activity").RequireSuccess()), "member.role_changed")
}
