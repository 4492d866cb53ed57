package schedule

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

// validation sorts drafts of shifts into those that can be saved and those that cannot.
type validation struct {
	accepted []db.Shift
	// duplicates are the overlaps with an identical shift; conflicts holds every other refusal.
	duplicates, conflicts []ShiftConflict
}

// eligibilityOverride lets a change go through for a member who is not eligible.
type eligibilityOverride struct {
	reason *string
	// isImplied is for an edit that adds no date, which needs neither a reason nor an active membership.
	isImplied bool
}

// validateShifts checks drafts against each other, the stored shifts and facility eligibility.
// An accepted draft that needed override carries its reason. The caller has checked the member ids.
func (b batch) validateShifts(ctx context.Context, drafts []db.Shift, override eligibilityOverride) (result validation, err error) {
	memberIDs := lo.UniqMap(drafts, func(draft db.Shift, _ int) uuid.UUID { return draft.MemberID })
	assessor, err := loadRiskAssessor(ctx, b.tx.Queries, b.tx.Now, memberIDs)
	if err != nil {
		return result, err
	}
	stored, err := b.tx.ListOverlappingShifts(ctx, db.ListOverlappingShiftsParams{
		MemberIds:  memberIDs,
		RangeStart: lo.EarliestBy(drafts, func(draft db.Shift) time.Time { return draft.StartsAt }).StartsAt,
		RangeEnd:   lo.LatestBy(drafts, func(draft db.Shift) time.Time { return draft.EndsAt }).EndsAt,
	})
	if err != nil {
		return result, err
	}
	shiftsByMember := lo.GroupBy(stored, func(shift db.Shift) uuid.UUID { return shift.MemberID })
	for _, draft := range drafts {
		if other, exists := findOverlap(draft, shiftsByMember[draft.MemberID]); exists {
			description, err := b.describeShifts(other)
			if err != nil {
				return result, err
			}
			result.addOverlap(draft, other, assessor.Evidence[draft.MemberID].Member.Name+" already works "+description+".")
			continue
		}
		var conflict *ShiftConflict
		if draft.OverrideReason, conflict = b.checkEligibility(assessor, draft.MemberID, draft.FacilityID, draft.EndsOn, override); conflict != nil {
			result.conflicts = append(result.conflicts, *conflict)
			continue
		}
		result.accepted = append(result.accepted, draft)
		shiftsByMember[draft.MemberID] = append(shiftsByMember[draft.MemberID], draft)
	}
	return result, nil
}

// requireValidShifts is validateShifts for a request that saves all of its drafts or none.
func (b batch) requireValidShifts(ctx context.Context, drafts []db.Shift, override eligibilityOverride) ([]db.Shift, error) {
	result, err := b.validateShifts(ctx, drafts, override)
	if conflict, exists := lo.First(append(result.duplicates, result.conflicts...)); err == nil && exists {
		return nil, convertConflict(conflict)
	}
	return result.accepted, err
}

// checkEligibility returns the override reason with which the member works at the facility through lastDate, if any,
// or else the conflict that keeps them from it.
func (b batch) checkEligibility(assessor riskAssessor, memberID uuid.UUID, facilityID *uuid.UUID, lastDate calendar.Date, override eligibilityOverride) (*string, *ShiftConflict) {
	member := assessor.Evidence[memberID].Member
	if !isActive(member.Status) && !override.isImplied {
		return nil, &ShiftConflict{Code: ShiftConflictCodeNotMember, Detail: member.Name + " isn’t an active member."}
	}
	gapTitles := assessor.listRiskReasons(memberID, facilityID, lastDate)
	if len(gapTitles) == 0 {
		return nil, nil
	}
	if reason := text.TrimOptional(override.reason); reason != nil || override.isImplied {
		return reason, nil
	}
	detail := fmt.Sprintf("%s isn’t ready for %s on %s: %s.", member.Name, b.facilities[lo.FromPtr(facilityID)].Name, lastDate.FormatForDisplay(), strings.Join(gapTitles, ", "))
	return nil, &ShiftConflict{Code: ShiftConflictCodeNotEligible, Detail: detail}
}

func (v *validation) addOverlap(draft, other db.Shift, detail string) {
	conflict := ShiftConflict{Code: ShiftConflictCodeShiftOverlap, Detail: detail}
	hasSameTimes := draft.StartsAt.Equal(other.StartsAt) && draft.EndsAt.Equal(other.EndsAt)
	if hasSameTimes && draft.Kind == other.Kind && lo.FromPtr(draft.FacilityID) == lo.FromPtr(other.FacilityID) {
		v.duplicates = append(v.duplicates, conflict)
	} else {
		v.conflicts = append(v.conflicts, conflict)
	}
}

func findOverlap(draft db.Shift, others []db.Shift) (db.Shift, bool) {
	return lo.Find(others, func(other db.Shift) bool {
		return other.ID != draft.ID && other.StartsAt.Before(draft.EndsAt) && draft.StartsAt.Before(other.EndsAt)
	})
}

func convertConflict(conflict ShiftConflict) error {
	if conflict.Code == ShiftConflictCodeNotEligible {
		conflict.Detail += " Give a reason to schedule anyway."
	}
	return problem.New(http.StatusConflict, string(conflict.Code), conflict.Detail)
}
