package notification_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/servertest"
)

func buildEntry(user *servertest.Client, title string) notification.Entry {
	return notification.Entry{UserID: user.User.ID, Kind: notification.KindReminder, Title: title, Body: "Renew it soon.", Path: "/credentials/1"}
}

func createEntries(t *testing.T, server *servertest.Server, entries ...notification.Entry) {
	t.Helper()
	require.NoError(t, server.Database.Transact(t.Context(), func(tx *db.Tx) error { return notification.Create(t.Context(), tx, entries...) }))
	server.RunJobs()
}

func listEntries(user *servertest.Client, query string) []notification.Notification {
	return servertest.DecodeItems[notification.Notification](user.Get("/notifications" + query))
}

func listTitles(user *servertest.Client, query string) []string {
	return lo.Map(listEntries(user, query), func(entry notification.Notification, _ int) string { return entry.Title })
}

func countUnread(user *servertest.Client, query string) int {
	return servertest.Decode[struct{ UnreadCount int }](user.Get("/notifications/unread-count" + query)).UnreadCount
}

func startWithEntries(t *testing.T) (*servertest.Server, *servertest.Client) {
	server := servertest.Start(t)
	user := server.CreateUser()
	createEntries(t, server, buildEntry(user, "First"), buildEntry(user, "Second"), buildEntry(user, "Third"))
	return server, user
}

// addAdminEntry returns the query string of the entry's workspace.
func addAdminEntry(t *testing.T, server *servertest.Server, user *servertest.Client) string {
	organization := server.CreateOrganization(nil)
	organization.InviteUser(user, "admin").AcceptInvitation()
	server.ExecSQL("DELETE FROM notifications WHERE kind <> $1", notification.KindReminder)
	entry := buildEntry(user, "For the admin")
	entry.OrganizationID = &organization.ID
	createEntries(t, server, entry)
	return "?organizationId=" + entry.OrganizationID.String()
}

func TestList_PagesFromTheNewest(t *testing.T) {
	_, user := startWithEntries(t)

	firstPage := servertest.Decode[struct{ NextCursor string }](user.Get("/notifications?limit=1"))

	assert.Equal(t, []string{"Second", "First"}, listTitles(user, "?cursor="+firstPage.NextCursor))
}

func TestList_OmitsOtherUsersEntries(t *testing.T) {
	server, _ := startWithEntries(t)

	assert.Empty(t, listEntries(server.CreateUser(), ""))
}

func TestList_SeparatesWorkspaces(t *testing.T) {
	server, user := startWithEntries(t)

	assert.Equal(t, []string{"For the admin"}, listTitles(user, addAdminEntry(t, server, user)))
}

func TestMarkRead_RemovesTheEntryFromUnread(t *testing.T) {
	_, user := startWithEntries(t)

	user.Post("/notifications/"+listEntries(user, "")[1].ID.String()+"/read", nil).RequireSuccess()

	assert.Equal(t, []string{"Third", "First"}, listTitles(user, "?unreadOnly=true"))
}

func TestMarkRead_HidesAnotherUsersEntry(t *testing.T) {
	server, user := startWithEntries(t)

	server.CreateUser().Post("/notifications/"+listEntries(user, "")[0].ID.String()+"/read", nil).AssertNotFound()
}

func TestMarkAllRead_AffectsOneWorkspace(t *testing.T) {
	server, user := startWithEntries(t)
	adminQuery := addAdminEntry(t, server, user)

	user.Post("/notifications/read", nil).RequireSuccess()

	assert.Equal(t, []int{0, 1}, []int{countUnread(user, ""), countUnread(user, adminQuery)})
}
