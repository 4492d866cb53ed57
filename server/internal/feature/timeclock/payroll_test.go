package timeclock_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/servertest"
)

// downloadPayroll returns the rows keyed by column name. The last one is the total.
func downloadPayroll(t *testing.T, s servertest.Scheduler, query string) []map[string]string {
	content := bytes.TrimPrefix(s.Admin.Get(s.Path+"/payroll.csv"+query).RequireSuccess(), []byte("\uFEFF"))
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	return lo.Map(rows[1:], func(row []string, _ int) map[string]string {
		return lo.SliceToMap(lo.Zip2(rows[0], row), lo.Unpack2)
	})
}

func startAfterAccountDeletion(t *testing.T) servertest.Scheduler {
	server := servertest.Start(t)
	s := server.CreateScheduler(server.CreateUserWith(servertest.Profile{Password: "correct horse"}), nil)
	workShift(s, s.CreateShift(nil), 8*time.Hour)
	approveAll(s, nil)
	s.Member.Send(http.MethodDelete, "/me", Object{"password": "correct horse"}).RequireSuccess()
	return s
}

func TestPayroll_TotalEqualsTheApprovedPunchesToTheMinute(t *testing.T) {
	s := servertest.StartScheduler(t)
	for _, date := range []string{"2027-01-11", "2027-01-12", "2027-01-13"} {
		workShift(s, s.CreateShift(Object{"date": date}), 8*time.Hour+time.Minute+40*time.Second)
	}
	workShift(s, s.CreateShift(Object{"date": "2027-01-14", "hours": servertest.BuildHours("call", "19:00", "07:00")}), 727*time.Minute)
	approveAll(s, nil)
	workShift(s, s.CreateShift(Object{"date": "2027-01-18"}), 8*time.Hour)

	rows := downloadPayroll(t, s, wholeYearQuery)

	require.Len(t, rows, 5)
	assert.Subset(t, rows[4], map[string]string{"Member": "Total", "Regular minutes": "1443", "Regular hours": "24.05", "Call minutes": "727"})
}

func TestPayroll_ReportsElapsedHoursAndFacilityTimesAcrossDaylightSaving(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.FacilityID = s.CreateFacility(Object{"timeZone": "America/New_York"}).ID
	for _, date := range []string{"2027-03-13", "2027-11-06"} {
		shift := s.CreateShift(Object{"date": date, "hours": servertest.BuildHours("call", "19:00", "07:00")})
		workShift(s, shift, shift.EndsAt.Sub(shift.StartsAt))
	}
	approveAll(s, nil)

	rows := downloadPayroll(t, s, wholeYearQuery)

	assert.Subset(t, rows[0], map[string]string{"Clock in": "2027-03-13 19:00", "Clock out": "2027-03-14 07:00", "Call hours": "11.00"})
	assert.Subset(t, rows[1], map[string]string{"Clock in": "2027-11-06 19:00", "Clock out": "2027-11-07 07:00", "Call hours": "13.00"})
}

func TestPayroll_CountsAnOvernightShiftInThePeriodThatItStarts(t *testing.T) {
	s := servertest.StartScheduler(t)
	workShift(s, s.CreateShift(Object{"date": "2027-01-16", "hours": servertest.BuildHours("regular", "23:00", "07:00")}), 8*time.Hour)
	approveAll(s, nil)

	assert.Equal(t, "480", downloadPayroll(t, s, "?from=2027-01-10&to=2027-01-16")[0]["Regular minutes"])
	assert.Equal(t, "0", downloadPayroll(t, s, "?from=2027-01-17&to=2027-01-23")[0]["Regular minutes"])
}

func TestPayroll_KeepsAFormulaAsText(t *testing.T) {
	s := servertest.StartScheduler(t)
	workShift(s, s.CreateShift(Object{"facilityId": s.CreateFacility(Object{"name": "=1+1"}).ID}), time.Hour)
	approveAll(s, nil)

	assert.Equal(t, "'=1+1", downloadPayroll(t, s, wholeYearQuery)[0]["Facility"])
}

func TestDeleteAccount_TellsAdminsToExportPayroll(t *testing.T) {
	s := startAfterAccountDeletion(t)

	assert.Len(t, s.ListNotificationBodies(s.Admin, "Export payroll now"), 1)
	assert.Equal(t, "Dana Whitfield", downloadPayroll(t, s, wholeYearQuery)[0]["Member"])
}

func TestPurgeAccount_KeepsHoursWithoutTheName(t *testing.T) {
	s := startAfterAccountDeletion(t)

	s.Clock.Advance(30 * 24 * time.Hour)
	s.RunPeriodicJobs()

	assert.Subset(t, downloadPayroll(t, s, wholeYearQuery)[0], map[string]string{"Member": "Former member", "Email": "", "Regular minutes": "480"})
}
