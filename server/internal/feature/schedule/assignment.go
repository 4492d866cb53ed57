package schedule

import (
	"cmp"
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

var errAssignmentFixed = problem.New(http.StatusConflict, "assignment_fixed", "The person and the facility can’t be changed. Add a new one instead.")

func (h *handler) PutAssignment(ctx context.Context, request PutAssignmentRequestObject) (PutAssignmentResponseObject, error) {
	input := *request.Body
	_, err := NewPeriod(input.StartsOn, input.EndsOn, "endsOn")
	if err := cmp.Or(err, checkHorizon(input.StartsOn, h.Clock.Now(), "startsOn")); err != nil {
		return nil, err
	}
	assignment := db.FacilityAssignment{
		ID: request.AssignmentID, OrganizationID: request.ID, MemberID: input.MemberID, FacilityID: input.FacilityID,
		Label: strings.TrimSpace(lo.FromPtr(input.Label)), StartsOn: input.StartsOn, EndsOn: input.EndsOn,
	}
	return PutAssignment204Response{}, h.runBatch(ctx, request.ID, func(b batch) error {
		previous, err := b.findPreviousAssignment(ctx, assignment)
		if err != nil {
			return err
		}
		addsNoDate := previous != nil && getAssignmentPeriod(*previous).containsPeriod(getAssignmentPeriod(assignment))
		override := eligibilityOverride{reason: input.OverrideReason, isImplied: addsNoDate}
		if assignment.OverrideReason, err = b.applyRequirements(ctx, input, override); err != nil {
			return err
		}
		if _, err := b.tx.UpsertFacilityAssignment(ctx, db.UpsertFacilityAssignmentParams(assignment)); err != nil {
			return err
		}
		if err := b.cancelAssignmentShifts(ctx, assignment.ID, getAssignmentPeriod(assignment).containsDate); err != nil {
			return err
		}
		shifts, err := b.generateShifts(ctx, assignment, previous, input)
		if err != nil {
			return err
		}
		saved := b.describeAssignment(assignment, lo.Ternary(previous == nil, "added", "changed"))
		saved.overrideReason = cmp.Or(assignment.OverrideReason, findOverrideReason(shifts))
		if len(shifts) > 0 {
			saved.detail += ", with " + text.FormatCount(len(shifts), "new shift")
		}
		return b.publishChanges(ctx, saved)
	})
}

func (h *handler) DeleteAssignment(ctx context.Context, request DeleteAssignmentRequestObject) (DeleteAssignmentResponseObject, error) {
	return DeleteAssignment204Response{}, h.runBatch(ctx, request.ID, func(b batch) error {
		deleted, err := b.tx.DeleteFacilityAssignment(ctx, db.DeleteFacilityAssignmentParams{ID: request.AssignmentID, OrganizationID: request.ID})
		if err != nil {
			return err
		}
		if err := b.cancelAssignmentShifts(ctx, deleted.ID, func(calendar.Date) bool { return false }); err != nil {
			return err
		}
		return b.publishChanges(ctx, b.describeAssignment(deleted, "removed"))
	})
}

// findPreviousAssignment returns the stored assignment that assignment replaces, or nil.
func (b batch) findPreviousAssignment(ctx context.Context, assignment db.FacilityAssignment) (*db.FacilityAssignment, error) {
	previous, err := b.tx.GetFacilityAssignment(ctx, assignment.ID)
	switch {
	case db.IsNoRows(err):
		return nil, nil
	case err != nil:
		return nil, err
	case previous.OrganizationID != assignment.OrganizationID:
		return nil, problem.ErrNotFound
	case previous.MemberID != assignment.MemberID || previous.FacilityID != assignment.FacilityID:
		return nil, errAssignmentFixed
	default:
		return &previous, nil
	}
}

// applyRequirements checks the member's eligibility through the last day and assigns the facility's checklist on request.
// It returns the override reason that the member needed, if any.
func (b batch) applyRequirements(ctx context.Context, input FacilityAssignmentInput, override eligibilityOverride) (*string, error) {
	member, err := authorization.RequireManagedMember(ctx, b.tx.Queries, b.organization.ID, input.MemberID)
	if err != nil {
		return nil, err
	}
	snapshot, err := requirement.LoadSnapshot(ctx, b.tx.Queries, b.tx.Now, member)
	if err != nil {
		return nil, err
	}
	facility, err := snapshot.FindSource(input.FacilityID)
	if err != nil || facility.FacilityID == nil {
		return nil, problem.ErrNotFound
	}
	overrideReason, conflict := b.checkEligibility(riskAssessor{snapshot}, member.ID, facility.FacilityID, input.EndsOn, override)
	if conflict != nil {
		return nil, convertConflict(*conflict)
	}
	if !lo.FromPtr(input.AssignsChecklist) || len(facility.Items) == 0 {
		return overrideReason, nil
	}
	dueOn := lo.Ternary(input.StartsOn.After(snapshot.Evidence[member.ID].Today), &input.StartsOn, nil)
	return overrideReason, requirement.AssignChecklist(ctx, b.tx, facility, []db.MemberRecord{member}, dueOn)
}

// generateShifts skips the dates that previous covered, so a replay adds no shift. While the assignment has no shift,
// it skips only those of them that are in the past.
func (b batch) generateShifts(ctx context.Context, assignment db.FacilityAssignment, previous *db.FacilityAssignment, input FacilityAssignmentInput) ([]db.Shift, error) {
	if input.Shifts == nil {
		return nil, nil
	}
	dates := getAssignmentPeriod(assignment).listDates(input.Shifts.Weekdays)
	if len(dates) == 0 {
		return nil, errNoDates
	}
	existing, err := b.tx.LockSeriesShifts(ctx, db.LockSeriesShiftsParams{SeriesID: assignment.ID, OrganizationID: b.organization.ID})
	if err != nil {
		return nil, err
	}
	template := db.Shift{MemberID: assignment.MemberID, FacilityID: &assignment.FacilityID, SeriesID: &assignment.ID, Label: assignment.Label}
	drafts, err := b.buildShifts(template, input.Shifts.Hours, dates...)
	if err != nil {
		return nil, err
	}
	drafts = lo.Filter(drafts, func(draft db.Shift, _ int) bool {
		isAddedDate := previous == nil || !getAssignmentPeriod(*previous).containsDate(draft.StartsOn)
		return isAddedDate || (len(existing) == 0 && draft.StartsAt.After(b.tx.Now))
	})
	shifts, err := b.requireValidShifts(ctx, drafts, eligibilityOverride{reason: input.OverrideReason})
	if err != nil {
		return nil, err
	}
	return shifts, b.insertShifts(ctx, shifts)
}

// cancelAssignmentShifts cancels the assignment's shifts that have not started, except on dates for which isRetained holds.
func (b batch) cancelAssignmentShifts(ctx context.Context, assignmentID uuid.UUID, isRetained func(calendar.Date) bool) error {
	series, err := b.tx.LockSeriesShifts(ctx, db.LockSeriesShiftsParams{SeriesID: assignmentID, OrganizationID: b.organization.ID})
	if err != nil {
		return err
	}
	_, err = b.cancelUnworkedShifts(ctx, lo.Filter(series, func(shift db.Shift, _ int) bool {
		return shift.StartsAt.After(b.tx.Now) && !isRetained(shift.StartsOn)
	}))
	return err
}

// describeAssignment returns the change for outcome, which is "added", "changed" or "removed".
func (b batch) describeAssignment(assignment db.FacilityAssignment, outcome string) change {
	isRotation := organization.OrganizationType(b.organization.Type) == organization.OrganizationTypeProgram
	title := lo.Ternary(isRotation, "Rotation ", "Assignment ") + outcome
	summary := lo.Capitalize(outcome) + lo.Ternary(isRotation, " a rotation", " an assignment")
	return change{
		changeKind: changeKind{action: "assignment." + outcome, summary: summary, title: title},
		memberID:   assignment.MemberID, targetID: assignment.ID, firstDate: assignment.StartsOn,
		detail: getAssignmentPeriod(assignment).FormatForDisplay() + " at " + b.facilities[assignment.FacilityID].Name,
	}
}

func getAssignmentPeriod(assignment db.FacilityAssignment) Period {
	return Period{From: assignment.StartsOn, To: assignment.EndsOn}
}
