package timeclock

import (
	"bytes"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/spreadsheet"
)

const payrollTimeLayout = "2006-01-02 15:04"

var (
	payrollPunchColumns    = []string{"Member", "Email", "Member ID", "Facility", "Shift date", "Clock in", "Clock out", "Time zone", "Correction"}
	payrollDurationColumns = []string{"Regular hours", "Call hours", "Regular minutes", "Call minutes"}
)

func (h *handler) downloadPayroll(w http.ResponseWriter, r *http.Request) error {
	ctx := r.Context()
	organizationID, err := httpserver.ParsePathID(r, "id")
	if err != nil {
		return err
	}
	period, memberID, err := parsePayrollQuery(r.URL.Query())
	if err != nil {
		return err
	}
	var sheets []timesheet
	err = h.Database.Transact(ctx, func(tx *db.Tx) error {
		if _, err := authorization.RequireAdmin(ctx, tx.Queries, organizationID); err != nil {
			return err
		}
		reader := timesheetReader{queries: tx.Queries, organizationID: organizationID, period: period}
		if sheets, err = reader.selectTimesheets(ctx, memberID); err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: organizationID, Action: "payroll.exported", Summary: "Exported payroll", Detail: period.FormatForDisplay(),
		})
	})
	if err != nil {
		return err
	}
	content, err := encodePayroll(sheets)
	if err != nil {
		return err
	}
	download := httpserver.Download{ContentType: spreadsheet.CSVContentType, FileName: fmt.Sprintf("Payroll %s to %s.csv", period.From, period.To)}
	return download.ServeGenerated(w, bytes.NewReader(content))
}

func parsePayrollQuery(query url.Values) (period schedule.Period, memberID *uuid.UUID, err error) {
	from, fromErr := calendar.ParseDate(query.Get("from"))
	to, toErr := calendar.ParseDate(query.Get("to"))
	if query.Has("memberId") {
		memberID = new(uuid.UUID)
		*memberID, err = uuid.Parse(query.Get("memberId"))
	}
	if errors.Join(fromErr, toErr, err) != nil {
		return period, nil, problem.ErrMalformed
	}
	period, err = schedule.NewPeriod(from, to, "to")
	return period, memberID, err
}

// encodePayroll computes the total from minutes, so the rounding of each row's hours does not accumulate.
func encodePayroll(sheets []timesheet) ([]byte, error) {
	var rows [][]string
	var regularTotal, callTotal int
	for _, sheet := range sheets {
		for _, punch := range sheet.punches {
			if !punch.Approved {
				continue
			}
			location, err := calendar.LoadLocation(punch.TimeZone)
			if err != nil {
				return nil, err
			}
			regularMinutes, callMinutes := splitMinutes(punch)
			regularTotal, callTotal = regularTotal+regularMinutes, callTotal+callMinutes
			rows = append(rows, slices.Concat([]string{
				sheet.member.Name, sheet.member.Email, sheet.member.ID.String(), punch.LocationName, punch.StartsOn.String(),
				punch.InAt.In(location).Format(payrollTimeLayout), punch.OutAt.In(location).Format(payrollTimeLayout),
				punch.TimeZone, lo.FromPtr(punch.CorrectionReason),
			}, formatDurations(regularMinutes, callMinutes)))
		}
	}
	totalRow := slices.Concat([]string{"Total"}, make([]string, len(payrollPunchColumns)-1), formatDurations(regularTotal, callTotal))
	return spreadsheet.EncodeCSV(slices.Concat(payrollPunchColumns, payrollDurationColumns), append(rows, totalRow))
}

func formatDurations(regularMinutes, callMinutes int) []string {
	return []string{formatHours(regularMinutes), formatHours(callMinutes), strconv.Itoa(regularMinutes), strconv.Itoa(callMinutes)}
}

func formatHours(minuteCount int) string {
	return strconv.FormatFloat(float64(minuteCount)/60, 'f', 2, 64)
}
