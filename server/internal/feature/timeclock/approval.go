package timeclock

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/problem"
)

var (
	errPunchOpen      = problem.New(http.StatusConflict, "punch_open", "This punch is still open. Correct it to set the clock-out time.")
	errPunchChanged   = problem.New(http.StatusConflict, "punch_changed", "This punch just changed. Check its times and try again.")
	errRequestPending = problem.New(http.StatusConflict, "request_pending", "Answer the correction request for this punch first.")
)

func (h *handler) ApprovePunch(ctx context.Context, request ApprovePunchRequestObject) (ApprovePunchResponseObject, error) {
	return ApprovePunch204Response{}, schedule.TransactAsAdmin(ctx, h.Database, request.ID, func(tx *db.Tx, _ db.Organization) error {
		punch, err := tx.GetPunch(ctx, request.PunchID)
		if err != nil {
			return err
		}
		_, _, err = lockReviewableShift(ctx, tx, request.ID, punch.ShiftID)
		switch {
		case err != nil || punch.Approved:
			return err
		case punch.OutAt == nil:
			return errPunchOpen
		case punch.HasPendingRequest:
			return errRequestPending
		case hasChangedSince(punch, request.Body.BaseUpdatedAt):
			return errPunchChanged
		default:
			return approvePunches(ctx, tx, punch.StartsOn.FormatForDisplay(), punch)
		}
	})
}

func (h *handler) ApproveTimesheets(ctx context.Context, request ApproveTimesheetsRequestObject) (ApproveTimesheetsResponseObject, error) {
	input := request.Body
	period, err := schedule.NewPeriod(input.From, input.To, "to")
	if err != nil {
		return nil, err
	}
	var approved, skipped []db.PunchRecord
	err = schedule.TransactAsAdmin(ctx, h.Database, request.ID, func(tx *db.Tx, _ db.Organization) error {
		sheets, err := timesheetReader{queries: tx.Queries, organizationID: request.ID, period: period}.selectTimesheets(ctx, input.MemberID)
		if err != nil {
			return err
		}
		for _, sheet := range sheets {
			for _, punch := range sheet.punches {
				if !awaitsApproval(punch) {
					continue
				}
				if sheet.canReview && !needsReview(punch, tx.Now) && !hasChangedSince(punch, input.BaseUpdatedAt) {
					approved = append(approved, punch)
				} else {
					skipped = append(skipped, punch)
				}
			}
		}
		return approvePunches(ctx, tx, period.FormatForDisplay(), approved...)
	})
	return ApproveTimesheets200JSONResponse{ApprovedCount: len(approved), SkippedCount: len(skipped)}, err
}

// approvePunches records one audit event per member.
func approvePunches(ctx context.Context, tx *db.Tx, datesText string, punches ...db.PunchRecord) error {
	if err := tx.ApprovePunches(ctx, lo.Map(punches, func(punch db.PunchRecord, _ int) uuid.UUID { return punch.ID })); err != nil {
		return err
	}
	groups := lo.PartitionBy(punches, func(punch db.PunchRecord) uuid.UUID { return punch.MemberID })
	return audit.RecordOrganizationEvents(ctx, tx, lo.Map(groups, func(group []db.PunchRecord, _ int) audit.Event {
		return audit.Event{
			OrganizationID: group[0].OrganizationID, MemberID: group[0].MemberID, Action: "timesheet.approved",
			Summary: "Approved hours", Detail: formatHours(lo.SumBy(group, countMinutes)) + " hours, " + datesText,
		}
	})...)
}
