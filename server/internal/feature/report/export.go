package report

import (
	"bytes"
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/spreadsheet"
	"capnora.app/server/internal/platform/text"
)

const maxRowCount = 500_000

var errReportTooLong = problem.New(http.StatusUnprocessableEntity, "report_too_long", "This report is over the limit of 500,000 rows. Choose a shorter period.")

type table struct {
	header []string
	rows   [][]string
}

type tableBuilder func(ctx context.Context, queries *db.Queries, covered scope) (table, error)

// serveReport returns a handler that reads a report and records its export in one transaction.
func (h *handler) serveReport(title string, buildTable tableBuilder) func(w http.ResponseWriter, r *http.Request) error {
	return func(w http.ResponseWriter, r *http.Request) error {
		ctx := r.Context()
		var covered scope
		var report table
		err := h.Database.Transact(ctx, func(tx *db.Tx) (err error) {
			if covered, err = getRequestedScope(r, tx); err != nil {
				return err
			}
			if report, err = buildTable(ctx, tx.Queries, covered); err != nil {
				return err
			}
			if len(report.rows) > maxRowCount {
				return errReportTooLong
			}
			return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
				OrganizationID: covered.organization.ID, Action: "report.exported", Summary: "Exported a report", Detail: title,
			})
		})
		if err != nil {
			return err
		}
		content, err := spreadsheet.EncodeCSV(report.header, report.rows)
		if err != nil {
			return err
		}
		fileName := text.SanitizeFileName(title+" - "+covered.organization.Name) + ".csv"
		return httpserver.Download{ContentType: spreadsheet.CSVContentType, FileName: fileName}.ServeGenerated(w, bytes.NewReader(content))
	}
}

func getRequestedScope(r *http.Request, tx *db.Tx) (scope, error) {
	organizationID, err := httpserver.ParsePathID(r, "id")
	if err != nil {
		return scope{}, err
	}
	covered := scope{now: tx.Now, periodDays: defaultPeriodDays}
	if days := r.URL.Query().Get("days"); days != "" {
		if covered.periodDays, err = strconv.Atoi(days); err != nil {
			return scope{}, problem.ErrMalformed
		}
	}
	covered.organization, err = authorization.RequireAdmin(r.Context(), tx.Queries, organizationID)
	return covered, err
}

func buildExpirationTable(ctx context.Context, queries *db.Queries, covered scope) (table, error) {
	items, err := listExpirations(ctx, queries, covered, firstExpirationKey, maxRowCount+1)
	return table{
		header: []string{"Member", "Email", "Credential", "State", "Expires", "Status"},
		rows: lo.Map(items, func(item Expiration, _ int) []string {
			status := markIfImported(apitypes.StatusLabels[item.Status], item)
			return []string{item.MemberName, item.MemberEmail, item.Title, lo.FromPtr(item.State), item.ExpiresOn.String(), status}
		}),
	}, err
}

func buildActivityTable(ctx context.Context, queries *db.Queries, covered scope) (table, error) {
	location, err := calendar.LoadLocation(covered.organization.TimeZone)
	if err != nil {
		return table{}, err
	}
	events, err := queries.ListActivity(ctx, db.ListActivityParams{
		OrganizationID: covered.organization.ID, BeforeID: math.MaxInt64, EarliestTime: covered.now.AddDate(0, 0, -covered.periodDays), RowLimit: maxRowCount + 1,
	})
	return table{
		header: []string{"Time (" + location.String() + ")", "By", "Action", "Member", "Detail"},
		rows: lo.Map(events, func(event db.ListActivityRow, _ int) []string {
			return []string{event.OccurredAt.In(location).Format(time.DateTime), event.ActorName, event.Summary, event.MemberName, event.Detail}
		}),
	}, err
}
