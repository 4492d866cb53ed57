package schedule_test

import (
	"bytes"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-ical"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/servertest"
)

func createFeed(s servertest.Scheduler) (path string) {
	return strings.TrimPrefix(servertest.Decode[schedule.CreatedCalendarFeed](s.Member.Post("/calendar-feed", nil)).URL, s.Config.PublicURL)
}

// parseFeed uses another library than the one that writes the feed.
func parseFeed(t *testing.T, s servertest.Scheduler, path string) []ical.Event {
	feed, err := ical.NewDecoder(bytes.NewReader(s.NewClient("").Get(path).RequireSuccess())).Decode()
	require.NoError(t, err)
	return feed.Events()
}

func TestCalendarFeed_CarriesTheInstantsOfAShift(t *testing.T) {
	s := startInNewYork(t)
	s.CreateShift(Object{"date": "2027-11-06", "hours": servertest.BuildHours("call", "19:00", "07:00")})

	events := parseFeed(t, s, createFeed(s))

	require.Len(t, events, 1)
	assert.Equal(t, time.Date(2027, time.November, 6, 23, 0, 0, 0, time.UTC), lo.Must(events[0].DateTimeStart(nil)))
	assert.Equal(t, time.Date(2027, time.November, 7, 12, 0, 0, 0, time.UTC), lo.Must(events[0].DateTimeEnd(nil)))
}

func TestCalendarFeed_KeepsLongTextWithDelimitersIntact(t *testing.T) {
	s := servertest.StartScheduler(t)
	name := `St. Mary’s; East, \n ` + strings.Repeat("é", 120)
	s.CreateShift(Object{"facilityId": s.CreateFacility(Object{"name": name}).ID, "label": "END:VEVENT"})

	events := parseFeed(t, s, createFeed(s))

	assert.Equal(t, "Shift · "+name+" · END:VEVENT", lo.Must(events[0].Props.Text(ical.PropSummary)))
}

func TestCalendarFeed_OmitsCancelledShiftsAndOtherMembers(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.Admin.Delete(s.GetShiftPath(s.CreateShift(nil))).RequireSuccess()
	s.CreateShift(Object{"memberId": s.AddMember().ID})

	assert.Empty(t, parseFeed(t, s, createFeed(s)))
}

func TestCalendarFeed_StopsOnRevocation(t *testing.T) {
	s := servertest.StartScheduler(t)
	path := createFeed(s)

	s.Member.Delete("/calendar-feed").RequireSuccess()

	s.NewClient("").Get(path).AssertNotFound()
}

func TestCalendarFeed_StopsWhenReplaced(t *testing.T) {
	s := servertest.StartScheduler(t)
	path := createFeed(s)

	createFeed(s)

	s.NewClient("").Get(path).AssertNotFound()
}

func TestCalendarFeed_StopsOnAccountDeletion(t *testing.T) {
	server := servertest.Start(t)
	s := server.CreateScheduler(server.CreateUserWith(servertest.Profile{Password: "correct horse"}), nil)
	path := createFeed(s)

	s.Member.Send("DELETE", "/me", Object{"password": "correct horse"}).RequireSuccess()

	s.NewClient("").Get(path).AssertNotFound()
}
