package schedule

import (
	"context"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
)

const maxListedConflicts = 50

func (h *handler) CopyWeek(ctx context.Context, request CopyWeekRequestObject) (CopyWeekResponseObject, error) {
	input := *request.Body
	if dayOffset := input.TargetStart.DaysSince(input.SourceStart); dayOffset == 0 || dayOffset%daysPerWeek != 0 {
		return nil, problem.NewFieldError("targetStart", "Choose another week.")
	}
	if err := checkHorizon(input.TargetStart, h.Clock.Now(), "targetStart"); err != nil {
		return nil, err
	}
	var result validation
	err := h.runBatch(ctx, request.ID, func(b batch) error {
		drafts, err := b.buildCopies(ctx, input)
		if err != nil {
			return err
		}
		if result, err = b.validateShifts(ctx, drafts, eligibilityOverride{reason: input.OverrideReason}); err != nil {
			return err
		}
		if err := b.insertShifts(ctx, result.accepted); err != nil {
			return err
		}
		return b.publishShiftChanges(ctx, shiftsAdded, result.accepted...)
	})
	return CopyWeek200JSONResponse{
		CreatedCount: len(result.accepted), ExistingCount: len(result.duplicates), ConflictCount: len(result.conflicts),
		IneligibleCount: lo.CountBy(result.conflicts, func(conflict ShiftConflict) bool { return conflict.Code == ShiftConflictCodeNotEligible }),
		Conflicts:       lo.CoalesceSliceOrEmpty(lo.Slice(result.conflicts, 0, maxListedConflicts)),
	}, err
}

// buildCopies keeps local times, and carries over neither a series nor an override.
func (b batch) buildCopies(ctx context.Context, input WeekCopyInput) ([]db.Shift, error) {
	if input.FacilityID != nil && !lo.HasKey(b.facilities, *input.FacilityID) {
		return nil, problem.ErrNotFound
	}
	sources, err := b.tx.ListShiftsToCopy(ctx, db.ListShiftsToCopyParams{
		OrganizationID: b.organization.ID, FromDate: input.SourceStart, ToDate: input.SourceStart.AddDays(daysPerWeek - 1), FacilityID: input.FacilityID,
	})
	if err != nil {
		return nil, err
	}
	return lo.FlatMapErr(sources, func(source db.Shift, _ int) ([]db.Shift, error) {
		hours, err := extractHours(source)
		if err != nil {
			return nil, err
		}
		template := db.Shift{MemberID: source.MemberID, FacilityID: source.FacilityID, Label: source.Label}
		return b.buildShifts(template, hours, input.TargetStart.AddDays(source.StartsOn.DaysSince(input.SourceStart)))
	})
}
