package notification_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/servertest"
)

func TestEmail_CombinesOneUsersEntries(t *testing.T) {
	server, _ := startWithEntries(t)

	messages := server.Mailbox.ListMessages()

	require.Len(t, messages, 1)
	assert.Regexp(t, `(?s)3 credentials.*First.*Second.*Third`, messages[0].RenderText())
}

func TestEmail_WhenTurnedOff(t *testing.T) {
	for name, test := range map[string]struct {
		kind                 string
		expectedMessageCount int
	}{
		"omits an ordinary entry":                 {"message", 0},
		"sends a reminder that no phone can show": {notification.KindReminder, 1},
		"sends a security event":                  {notification.KindSecurity, 1},
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t)
			user := server.CreateUser()
			setChannels(user, notification.Channels{Push: true})
			entry := buildEntry(user, "An update")
			entry.Kind = test.kind

			createEntries(t, server, entry)

			assert.Len(t, server.Mailbox.ListMessages(), test.expectedMessageCount)
		})
	}
}

func TestEmail_NamesTheOrganizationOfAnAdminEntry(t *testing.T) {
	server := servertest.Start(t)
	organization := server.CreateOrganization(servertest.Object{"name": "Summit Locums"})
	entry := buildEntry(organization.Admin, "A time correction needs your answer")
	entry.OrganizationID = &organization.ID

	createEntries(t, server, entry)

	assert.Equal(t, "Summit Locums", server.Mailbox.ListMessages()[0].Eyebrow)
}

func TestEmail_NamesTheOrganizationOfEachCombinedEntry(t *testing.T) {
	server := servertest.Start(t)
	organization := server.CreateOrganization(servertest.Object{"name": "Summit Locums"})
	adminEntry := buildEntry(organization.Admin, "Export payroll now")
	adminEntry.OrganizationID = &organization.ID

	createEntries(t, server, adminEntry, buildEntry(organization.Admin, "A personal update"))

	assert.Regexp(t, `(?s)- Summit Locums · Export payroll now.*- A personal update`, server.Mailbox.ListMessages()[0].RenderText())
}

func TestEmail_LeadsToTheEntrysScreen(t *testing.T) {
	server := servertest.Start(t)
	createEntries(t, server, buildEntry(server.CreateUser(), "ACLS expires today"))
	pagePath := strings.TrimPrefix(string(server.Mailbox.ListMessages()[0].Action.URL), server.Config.PublicURL)

	page := server.NewClient("").Get(pagePath).RequireSuccess()

	assert.Contains(t, string(page), `href="capnora://credentials/1"`)
}

func TestAppLinkPage_RefusesAnythingButAPath(t *testing.T) {
	anonymous := servertest.Start(t).NewClient("")

	for _, path := range []string{"", "inbox", `/"><b>`, "/inbox?id=1"} {
		assert.Equal(t, http.StatusUnprocessableEntity, anonymous.Get("/open?path="+url.QueryEscape(path)).Status, path)
	}
}
