package organization

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

var errUnapprovedHours = problem.New(http.StatusConflict, "unapproved_hours",
	"Some hours aren’t approved, so no payroll export has them. Approve them first, or agree to delete them.")

func (h *handler) GetClosureSummary(ctx context.Context, request GetClosureSummaryRequestObject) (GetClosureSummaryResponseObject, error) {
	var summary ClosureSummary
	err := h.Database.ReadSnapshot(ctx, func(queries *db.Queries) error {
		if _, err := requireOwner(ctx, queries, request.ID); err != nil {
			return err
		}
		counts, err := queries.CountRecordsLostByClosure(ctx, db.CountRecordsLostByClosureParams{OrganizationID: request.ID, Now: h.Clock.Now()})
		if err != nil {
			return err
		}
		years, err := queries.ListPayrollYears(ctx, request.ID)
		if err != nil {
			return err
		}
		summary = ClosureSummary{
			MemberCount: counts.MemberCount, UpcomingShiftCount: counts.UpcomingShiftCount, SignedFormCount: counts.SignedFormCount, FileCount: counts.FileCount,
			PayrollYears: lo.Map(years, func(row db.ListPayrollYearsRow, _ int) PayrollYear {
				return PayrollYear{Year: row.Year, PunchCount: row.PunchCount}
			}),
		}
		summary.UnapprovedHours, err = findUnapprovedHours(ctx, queries, request.ID)
		return err
	})
	return GetClosureSummary200JSONResponse(summary), err
}

func (h *handler) CloseOrganization(ctx context.Context, request CloseOrganizationRequestObject) (CloseOrganizationResponseObject, error) {
	return CloseOrganization204Response{}, h.transactExclusively(ctx, request.ID, func(tx *db.Tx) error {
		owner, err := requireOwner(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		unapprovedHours, err := findUnapprovedHours(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		if unapprovedHours != nil && !lo.FromPtr(request.Params.DiscardsUnapprovedHours) {
			return errUnapprovedHours
		}
		if err := announceClosure(ctx, tx, owner); err != nil {
			return err
		}
		// Members own these packets, so no foreign key would remove them and their links.
		if err := tx.DeleteOrganizationPackets(ctx, request.ID); err != nil {
			return err
		}
		// A signer's copy is the same document, so it moves to the signer's Documents.
		if err := tx.TransferSignedFormsToSigners(ctx, db.TransferSignedFormsToSignersParams{OrganizationID: request.ID, Now: tx.Now}); err != nil {
			return err
		}
		return tx.DeleteOrganization(ctx, request.ID)
	})
}

// findUnapprovedHours returns nil when every punch is approved and no correction request is pending.
func findUnapprovedHours(ctx context.Context, queries *db.Queries, organizationID uuid.UUID) (*UnapprovedHours, error) {
	row, err := queries.GetUnapprovedHours(ctx, organizationID)
	if db.IsNoRows(err) {
		return nil, nil
	}
	return &UnapprovedHours{
		OpenPunchCount: row.OpenPunchCount, ClosedPunchCount: row.ClosedPunchCount,
		CorrectionRequestCount: row.CorrectionRequestCount, EarliestDate: row.EarliestDate,
	}, err
}

func announceClosure(ctx context.Context, tx *db.Tx, owner db.MemberRecord) error {
	recipients, err := tx.ListClosureRecipients(ctx, owner.OrganizationID)
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, lo.Map(recipients, func(recipient db.ListClosureRecipientsRow, _ int) notification.Entry {
		return notification.Entry{
			UserID: recipient.UserID, Kind: "member_removed", Title: owner.OrganizationName + " closed on Capnora",
			Body: describeClosure(recipient), Path: "/memberships",
		}
	})...)
}

func describeClosure(recipient db.ListClosureRecipientsRow) string {
	const summary = "Its schedule, requests and messages are gone. Your wallet and signed forms stay yours."
	if recipient.PunchCount == 0 {
		return summary
	}
	punches := text.FormatCount(recipient.PunchCount, "time record")
	if recipient.UnapprovedPunchCount > 0 {
		punches += fmt.Sprintf(" (%d not approved)", recipient.UnapprovedPunchCount)
	}
	return summary + " Closing deleted your " + punches + ", so ask its owner about any unpaid hours."
}
