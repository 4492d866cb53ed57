package schedule

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

var (
	// ErrShiftCancelled refuses any change to a cancelled shift.
	ErrShiftCancelled = problem.New(http.StatusConflict, "shift_cancelled", "This shift was canceled.")
	errShiftWorked    = problem.New(http.StatusConflict, "shift_worked", "This shift has recorded time, so it can’t be canceled or moved to another person, facility or day.")
	errShiftApproved  = problem.New(http.StatusConflict, "shift_approved", "This shift’s hours are approved, so its type can’t change. Correct its punches first.")
	errNoDates        = problem.NewFieldError("weekdays", "None of these days falls between the dates.")
)

// LockShift returns a shift of the organization, which no other transaction can change or punch until commit.
func LockShift(ctx context.Context, tx *db.Tx, organizationID, shiftID uuid.UUID) (db.Shift, error) {
	shift, err := tx.LockShift(ctx, shiftID)
	if err == nil && shift.OrganizationID != organizationID {
		return db.Shift{}, problem.ErrNotFound
	}
	return shift, err
}

func (h *handler) CreateShifts(ctx context.Context, request CreateShiftsRequestObject) (CreateShiftsResponseObject, error) {
	input := request.Body.Shift
	dates := []calendar.Date{input.Date}
	var seriesID *uuid.UUID
	if repeat := request.Body.Repeat; repeat != nil {
		period, err := NewPeriod(input.Date, repeat.Until, "until")
		if err != nil {
			return nil, err
		}
		if dates, seriesID = period.listDates(repeat.Weekdays), new(uuid.New()); len(dates) == 0 {
			return nil, errNoDates
		}
	}
	var shifts []db.Shift
	err := h.runBatch(ctx, request.ID, func(b batch) error {
		drafts, err := b.convertInput(ctx, input, seriesID, dates...)
		if err != nil {
			return err
		}
		if shifts, err = b.requireValidShifts(ctx, drafts, eligibilityOverride{reason: input.OverrideReason}); err != nil {
			return err
		}
		if err := b.insertShifts(ctx, shifts); err != nil {
			return err
		}
		return b.publishShiftChanges(ctx, shiftsAdded, shifts...)
	})
	return CreateShifts201JSONResponse{Ids: lo.Map(shifts, func(shift db.Shift, _ int) uuid.UUID { return shift.ID })}, err
}

func (h *handler) UpdateShift(ctx context.Context, request UpdateShiftRequestObject) (UpdateShiftResponseObject, error) {
	input := *request.Body
	return UpdateShift204Response{}, h.runBatch(ctx, request.ID, func(b batch) error {
		previous, err := LockShift(ctx, b.tx, request.ID, request.ShiftID)
		if err != nil {
			return err
		}
		drafts, err := b.convertInput(ctx, input, previous.SeriesID, input.Date)
		if err != nil {
			return err
		}
		edited := drafts[0]
		edited.ID = previous.ID
		if !hasSameMemberAndFacility(previous, edited) {
			edited.SeriesID = nil
		}
		if err := b.checkEditable(ctx, previous, edited); err != nil {
			return err
		}
		addsNoDate := hasSameMemberAndFacility(previous, edited) && getShiftPeriod(previous).containsPeriod(getShiftPeriod(edited))
		shifts, err := b.requireValidShifts(ctx, []db.Shift{edited}, eligibilityOverride{reason: input.OverrideReason, isImplied: addsNoDate})
		if err != nil {
			return err
		}
		return b.replaceShift(ctx, previous, shifts[0])
	})
}

func (h *handler) CancelShift(ctx context.Context, request CancelShiftRequestObject) (CancelShiftResponseObject, error) {
	return CancelShift204Response{}, h.runBatch(ctx, request.ID, func(b batch) error {
		shift, err := LockShift(ctx, b.tx, request.ID, request.ShiftID)
		if err != nil || shift.IsCancelled {
			return err
		}
		targets := []db.Shift{shift}
		if lo.FromPtr(request.Params.IncludesLater) && shift.SeriesID != nil {
			series, err := b.tx.LockSeriesShifts(ctx, db.LockSeriesShiftsParams{SeriesID: *shift.SeriesID, OrganizationID: request.ID})
			if err != nil {
				return err
			}
			targets = lo.Reject(series, func(other db.Shift, _ int) bool { return other.StartsAt.Before(shift.StartsAt) })
		}
		cancelled, err := b.cancelUnworkedShifts(ctx, targets)
		if err != nil {
			return err
		}
		if !lo.ContainsBy(cancelled, func(other db.Shift) bool { return other.ID == shift.ID }) {
			return errShiftWorked
		}
		return b.publishShiftChanges(ctx, shiftsCancelled, cancelled...)
	})
}

func (b batch) convertInput(ctx context.Context, input ShiftInput, seriesID *uuid.UUID, dates ...calendar.Date) ([]db.Shift, error) {
	if err := checkHorizon(input.Date, b.tx.Now, "date"); err != nil {
		return nil, err
	}
	if _, err := authorization.RequireManagedMember(ctx, b.tx.Queries, b.organization.ID, input.MemberID); err != nil {
		return nil, err
	}
	template := db.Shift{MemberID: input.MemberID, FacilityID: input.FacilityID, SeriesID: seriesID, Label: lo.FromPtr(input.Label)}
	return b.buildShifts(template, input.Hours, dates...)
}

// checkEditable refuses an edit that would change whose hours a punch counts toward, or an approved payroll figure.
func (b batch) checkEditable(ctx context.Context, previous, edited db.Shift) error {
	if previous.IsCancelled {
		return ErrShiftCancelled
	}
	worked, err := b.tx.ListWorkedShifts(ctx, []uuid.UUID{previous.ID})
	switch {
	case err != nil || len(worked) == 0:
		return err
	case !hasSameMemberAndFacility(previous, edited) || previous.StartsOn != edited.StartsOn:
		return errShiftWorked
	case worked[0].HasApprovedPunch && previous.Kind != edited.Kind:
		return errShiftApproved
	default:
		return nil
	}
}

func (b batch) replaceShift(ctx context.Context, previous, edited db.Shift) error {
	if err := b.tx.UpdateShift(ctx, db.UpdateShiftParams(edited)); err != nil {
		return err
	}
	if previous.MemberID == edited.MemberID {
		return b.publishShiftEdit(ctx, previous, edited)
	}
	if err := b.publishShiftChanges(ctx, shiftReassigned, previous); err != nil {
		return err
	}
	return b.publishShiftChanges(ctx, shiftsAdded, edited)
}

// publishShiftEdit also names the previous times and facility when they differ, which identify the shift to its member.
func (b batch) publishShiftEdit(ctx context.Context, previous, edited db.Shift) error {
	edit, err := b.buildShiftChange(shiftChanged, edited)
	if err != nil {
		return err
	}
	previousDetail, err := b.describeShifts(previous)
	if err != nil {
		return err
	}
	if previousDetail != edit.detail {
		edit.detail += ". It was " + previousDetail
	}
	return b.publishChanges(ctx, edit)
}

func getShiftPeriod(shift db.Shift) Period {
	return Period{From: shift.StartsOn, To: shift.EndsOn}
}

func hasSameMemberAndFacility(first, second db.Shift) bool {
	return first.MemberID == second.MemberID && lo.FromPtr(first.FacilityID) == lo.FromPtr(second.FacilityID)
}
