package onboarding

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/calendar"
)

// progress is one onboarding with everything that decides its stage.
type progress struct {
	row    db.Onboarding
	member db.MemberRecord
	forms  []db.ListOnboardingFormStepsRow
	// requirementSet is nil for an onboarding of forms only.
	requirementSet *requirement.Source
	// checklist is also nil while the member is not assigned requirementSet.
	checklist *requirement.AssignedChecklist
	results   []requirement.Result
	today     calendar.Date
}

// loadProgress runs a constant number of queries for any number of rows. The caller authorizes.
func loadProgress(ctx context.Context, queries *db.Queries, now time.Time, rows ...db.Onboarding) ([]progress, error) {
	if len(rows) == 0 {
		return nil, nil
	}
	members, err := queries.ListOnboardingMembers(ctx, lo.Map(rows, func(row db.Onboarding, _ int) uuid.UUID { return row.MemberID }))
	if err != nil {
		return nil, err
	}
	snapshot, err := requirement.LoadSnapshot(ctx, queries, now, members...)
	if err != nil {
		return nil, err
	}
	forms, err := queries.ListOnboardingFormSteps(ctx, lo.Map(rows, func(row db.Onboarding, _ int) uuid.UUID { return row.ID }))
	formsByOnboardingID := lo.GroupBy(forms, func(form db.ListOnboardingFormStepsRow) uuid.UUID { return form.OnboardingID })
	return lo.FilterMap(rows, func(row db.Onboarding, _ int) (progress, bool) {
		// An invitation can be deleted after its onboarding was read.
		if !lo.HasKey(snapshot.Evidence, row.MemberID) {
			return progress{}, false
		}
		return evaluateProgress(row, snapshot, formsByOnboardingID[row.ID]), true
	}), err
}

func evaluateProgress(row db.Onboarding, snapshot requirement.Snapshot, forms []db.ListOnboardingFormStepsRow) progress {
	evidence := snapshot.Evidence[row.MemberID]
	current := progress{row: row, member: evidence.Member, forms: forms, today: evidence.Today}
	if source, err := snapshot.FindSource(lo.FromPtr(row.RequirementSetID)); err == nil {
		current.requirementSet = &source
	}
	for _, checklist := range evidence.Checklists {
		if checklist.SourceID == lo.FromPtr(row.RequirementSetID) {
			current.checklist, current.results = &checklist, evidence.EvaluateSource(checklist.Source, evidence.Today)
		}
	}
	return current
}

func (p progress) listForms(state memberrequest.MemberRequestState) []db.ListOnboardingFormStepsRow {
	return lo.Filter(p.forms, func(form db.ListOnboardingFormStepsRow, _ int) bool { return form.State == string(state) })
}

func (p progress) buildSummary() Onboarding {
	summary := Onboarding{
		ID: p.row.ID, OrganizationName: p.member.OrganizationName, MemberID: p.member.ID, MemberName: p.member.Name,
		PlanName: p.row.PlanName, DueOn: p.row.DueOn, StartedAt: p.row.StartedAt,
		CompletedStepCount: len(p.listForms(memberrequest.MemberRequestStateCompleted)), BlockedStepCount: len(p.listBlockedSteps()),
	}
	openStepCount := len(p.listForms(memberrequest.MemberRequestStateOpen))
	for _, result := range p.results {
		switch {
		case result.IsMet || p.row.CompletedAt != nil:
			summary.CompletedStepCount++
		case result.State == requirement.RequirementStateSubmitted:
			summary.SubmittedStepCount++
		default:
			openStepCount++
		}
	}
	summary.StepCount = openStepCount + summary.SubmittedStepCount + summary.BlockedStepCount + summary.CompletedStepCount
	switch {
	case p.row.CompletedAt != nil:
		summary.Stage = OnboardingStageComplete
	case !isActive(p.member):
		summary.Stage = OnboardingStageInvited
	case openStepCount > 0:
		summary.Stage = OnboardingStageInProgress
	case summary.StepCount > 0 && summary.CompletedStepCount == summary.StepCount:
		summary.Stage = OnboardingStageComplete
	default:
		summary.Stage = OnboardingStageInReview
	}
	return summary
}

func isActive(member db.MemberRecord) bool {
	return organization.MembershipStatus(member.Status) == organization.MembershipStatusActive
}

func getMemberID(member db.MemberRecord) uuid.UUID {
	return member.ID
}
