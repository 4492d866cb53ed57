package report_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/report"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/servertest"
)

func TestExportCompliance_HasARowOfTextForEachRequirement(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	member := group.AddUser(server.CreateUserWith(servertest.Profile{Name: "=1+1", Email: "dana@example.com"}))
	group.AssignChecklist(member, group.CreateRequirementSet(nil, servertest.Object{"titleMatch": "PALS"}).ID)
	member.ShareCredential(servertest.Object{"expiresOn": "2028-03-31"})

	lines := strings.Split(string(group.Admin.Get(group.Path+"/reports/compliance.csv").RequireSuccess()), "\r\n")

	assert.Equal(t, []string{
		"'=1+1,dana@example.com,CRNA,Incomplete,CRNA requirements,ACLS,Awaiting review,ACLS,2028-03-31,",
		"'=1+1,dana@example.com,CRNA,Incomplete,CRNA requirements,PALS,Missing,,,", "",
	}, lines[1:])
}

func TestExportExpirations_EndsWithThePeriod(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	member.ShareCredential(servertest.Object{"title": "PALS", "expiresOn": servertest.StartDate.AddDays(30)})
	member.ShareCredential(servertest.Object{"title": "NRP", "expiresOn": servertest.StartDate.AddDays(31)})

	actual := string(group.Admin.Get(group.Path + "/reports/expirations.csv?days=30").RequireSuccess())

	assert.Contains(t, actual, "PALS,,2027-02-08,Expiring")
	assert.NotContains(t, actual, "NRP")
}

func TestExportActivity_ListsAnEarlierExportInLocalTime(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	group.Admin.Get(group.Path + "/reports/compliance.csv").RequireSuccess()

	actual := string(group.Admin.Get(group.Path + "/reports/activity.csv").RequireSuccess())

	assert.Contains(t, actual, "2027-01-09 12:00:00,Alex Rivera,Exported a report,,Compliance")
}

func TestListAccessHistory_KeepsOnlyDisclosuresOnRequest(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()
	member.UpdateSharing(servertest.Object{"sharesResume": true})
	group.Admin.Get(member.Path + "/career").RequireSuccess()

	events := servertest.DecodeItems[report.ActivityEvent](member.Get(member.MembershipPath + "/activity?isDisclosureOnly=true"))

	assert.Equal(t, []string{"resume.viewed"}, lo.Map(events, func(event report.ActivityEvent, _ int) string { return event.Action }))
}

func TestDigest_IsSentOnceAWeekFromMondayMorning(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	group.AddMember().ShareCredential(servertest.Object{"expiresOn": "2027-02-23"})
	mondayMorning := time.Date(2027, time.January, 11, 14, 0, 0, 0, time.UTC)

	var actual []int
	for _, instant := range []time.Time{servertest.StartTime, mondayMorning.Add(-time.Minute), mondayMorning, mondayMorning.AddDate(0, 0, 6)} {
		server.Clock.Set(instant)
		server.RunPeriodicJobs()
		actual = append(actual, lo.CountBy(server.Mailbox.ListMessages(), func(message mail.Message) bool {
			return message.To == group.Admin.User.Email && strings.Contains(message.RenderText(), "Dana Whitfield: ACLS expires Feb 23, 2027")
		}))
	}

	assert.Equal(t, []int{1, 1, 2, 2}, actual)
}

func TestDigest_ContinuesAfterAnotherOrganizationFails(t *testing.T) {
	server := servertest.Start(t)
	// The job reads organizations in storage order, so the failing row is written first.
	failingGroup := server.CreateOrganization(nil)
	server.ExecSQL("UPDATE organizations SET time_zone = 'Invalid/Zone' WHERE id = $1", failingGroup.ID)
	group := server.CreateOrganization(nil)
	group.AddMember().ShareCredential(servertest.Object{"expiresOn": "2027-02-23"})
	job, _ := lo.Find(server.Registry.PeriodicJobs, func(job feature.PeriodicJob) bool { return job.Args.Kind() == "create_digests" })
	require.NoError(t, server.Database.Transact(t.Context(), func(tx *db.Tx) error { return tx.EnqueueJobs(t.Context(), job.Args) }))

	err := server.Instance.RunJobs(t.Context())

	require.ErrorContains(t, err, failingGroup.ID.String())
	assert.Contains(t, string(group.Admin.Get("/notifications?organizationId="+group.ID.String()).RequireSuccess()), "reminder_digest")
}
