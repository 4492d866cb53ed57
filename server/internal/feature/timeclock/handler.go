// Package timeclock owns punches, their corrections and approval, and the payroll export.
package timeclock

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/httpserver"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	registry.Router.Get("/organizations/{id}/payroll.csv", httpserver.HandleErrors(h.downloadPayroll))
	const retentionReason = "The organization keeps its time records, without the member's name."
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "time_punches", ExportCondition: "user_id = $1", DeletionException: retentionReason},
		personaldata.Table{Name: "correction_requests", ExportCondition: organization.MemberExportCondition, DeletionException: retentionReason},
	)
	registry.PersonalData.AddDeletionHook(requestPayrollExport)
}

// requestPayrollExport does not name the user, because the admins' notifications outlive the purge.
func requestPayrollExport(ctx context.Context, tx *db.Tx, user db.User) error {
	rows, err := tx.ListPayrollAdmins(ctx, user.ID)
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, lo.Map(rows, func(row db.ListPayrollAdminsRow, _ int) notification.Entry {
		return notification.Entry{
			UserID: row.AdminID, OrganizationID: &row.OrganizationID, Kind: "timesheet_export", Title: "Export payroll now",
			Body: "A member deleted their account. You keep their shifts and hours, but their name is removed from them in two weeks.",
			Path: fmt.Sprintf("/organizations/%s/timesheets/%s", row.OrganizationID, row.MemberID),
		}
	})...)
}
