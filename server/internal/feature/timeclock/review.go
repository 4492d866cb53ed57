package timeclock

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

var errAlreadyDecided = problem.New(http.StatusConflict, "already_decided", "This request has already been answered or replaced.")

func (h *handler) RequestCorrection(ctx context.Context, request RequestCorrectionRequestObject) (RequestCorrectionResponseObject, error) {
	return RequestCorrection204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		shift, err := lockOwnShift(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		requested, err := parseCorrection(ctx, tx, shift, *request.Body)
		if err != nil {
			return err
		}
		if err := requested.checkOverlap(ctx, tx); err != nil {
			return err
		}
		// The replacement gets a new id, so that an admin cannot accept times that they have not seen.
		if err := tx.DeletePendingCorrectionRequest(ctx, db.DeletePendingCorrectionRequestParams{ShiftID: shift.ID, PunchID: requested.punchID}); err != nil {
			return err
		}
		err = tx.CreateCorrectionRequest(ctx, db.CreateCorrectionRequestParams{
			ShiftID: shift.ID, OrganizationID: shift.OrganizationID, MemberID: shift.MemberID, PunchID: requested.punchID,
			InAt: requested.inAt, OutAt: requested.outAt, Reason: requested.reason, RequestedAt: tx.Now,
		})
		if err != nil {
			return err
		}
		if err := notifyAdmins(ctx, tx, requested); err != nil {
			return err
		}
		return recordCorrectionEvent(ctx, tx, requested, "correction.requested", "Requested a time correction")
	})
}

func (h *handler) CorrectPunch(ctx context.Context, request CorrectPunchRequestObject) (CorrectPunchResponseObject, error) {
	return CorrectPunch204Response{}, schedule.TransactAsAdmin(ctx, h.Database, request.ID, func(tx *db.Tx, _ db.Organization) error {
		shift, member, err := lockReviewableShift(ctx, tx, request.ID, request.ShiftID)
		if err != nil {
			return err
		}
		parsed, err := parseCorrection(ctx, tx, shift, *request.Body)
		if err != nil {
			return err
		}
		return applyCorrection(ctx, tx, member, parsed)
	})
}

func (h *handler) DecideCorrection(ctx context.Context, request DecideCorrectionRequestObject) (DecideCorrectionResponseObject, error) {
	isAccepted, note := request.Body.IsAccepted, text.TrimOptional(request.Body.Note)
	if !isAccepted && note == nil {
		return nil, problem.NewFieldError("note", "Say why you’re declining it.")
	}
	return DecideCorrection204Response{}, schedule.TransactAsAdmin(ctx, h.Database, request.ID, func(tx *db.Tx, _ db.Organization) error {
		row, err := tx.GetCorrectionRequest(ctx, db.GetCorrectionRequestParams{ID: request.RequestID, OrganizationID: request.ID})
		if err != nil {
			return err
		}
		shift, member, err := lockReviewableShift(ctx, tx, request.ID, row.ShiftID)
		if err != nil {
			return err
		}
		state := lo.Ternary(isAccepted, CorrectionRequestStateAccepted, CorrectionRequestStateDeclined)
		rowCount, err := tx.DecideCorrectionRequest(ctx, db.DecideCorrectionRequestParams{ID: row.ID, State: string(state), DecisionNote: note})
		if err != nil || rowCount == 0 {
			return cmp.Or[error](err, errAlreadyDecided)
		}
		local, err := convertRequest(row, 0)
		if err != nil {
			return err
		}
		requested := correction{shift: shift, punchID: row.PunchID, inAt: local.InAt, outAt: local.OutAt, reason: row.Reason}
		if isAccepted {
			return applyCorrection(ctx, tx, member, requested)
		}
		if err := notifyMember(ctx, tx, member, requested, "Your time correction was declined"); err != nil {
			return err
		}
		requested.reason = *note
		return recordCorrectionEvent(ctx, tx, requested, "correction.declined", "Declined a time correction")
	})
}

// lockReviewableShift returns a shift, and its member, whose punches the calling admin may change.
func lockReviewableShift(ctx context.Context, tx *db.Tx, organizationID, shiftID uuid.UUID) (shift db.ShiftRecord, member db.MemberRecord, err error) {
	if _, err := schedule.LockShift(ctx, tx, organizationID, shiftID); err != nil {
		return shift, member, err
	}
	if shift, err = tx.GetShift(ctx, shiftID); err != nil {
		return shift, member, err
	}
	if member, err = tx.GetMember(ctx, shift.MemberID); err != nil {
		return shift, member, err
	}
	return shift, member, cmp.Or(authorization.RequireReviewer(ctx, tx.Queries, member), checkPunchable(shift))
}

func applyCorrection(ctx context.Context, tx *db.Tx, member db.MemberRecord, applied correction) error {
	if err := applied.writePunch(ctx, tx); err != nil {
		return err
	}
	if err := notifyMember(ctx, tx, member, applied, "Your time was corrected"); err != nil {
		return err
	}
	return recordCorrectionEvent(ctx, tx, applied, "punch.corrected", "Corrected a punch")
}

func notifyMember(ctx context.Context, tx *db.Tx, member db.MemberRecord, subject correction, title string) error {
	return organization.NotifyMembers(ctx, tx, notification.Entry{
		Kind: "timesheet_correction", Title: title, Body: member.OrganizationName + ": " + subject.formatTimes() + ".", Path: "/shifts/" + subject.shift.ID.String(),
	}, member)
}

func notifyAdmins(ctx context.Context, tx *db.Tx, requested correction) error {
	shift := requested.shift
	adminIDs, err := tx.ListAdminUserIDs(ctx, shift.OrganizationID)
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, lo.Map(lo.Without(adminIDs, authorization.GetUserID(ctx)), func(adminID uuid.UUID, _ int) notification.Entry {
		return notification.Entry{
			UserID: adminID, OrganizationID: &shift.OrganizationID, Kind: "timesheet_request", Title: "A time correction needs your answer",
			Body: shift.MemberName + ": " + requested.formatTimes() + ".", SubjectID: shift.UserID,
			Path: fmt.Sprintf("/organizations/%s/shifts/%s", shift.OrganizationID, shift.ID),
		}
	})...)
}

func recordCorrectionEvent(ctx context.Context, tx *db.Tx, subject correction, action, summary string) error {
	return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
		OrganizationID: subject.shift.OrganizationID, MemberID: subject.shift.MemberID, TargetID: subject.shift.ID,
		Action: action, Summary: summary, Detail: subject.formatTimes() + ". Reason: " + subject.reason,
	})
}
