package onboarding

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/calendar"
)

// progress is one onboarding with everything that decides its stage.
type progress struct {
	row    db.Onboarding
	member db.MemberRecord
	forms  db.CountOnboardingFormsRow
	// checklist is nil for a plan without a requirement set, and after an admin removes the checklist.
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
	formCounts, err := queries.CountOnboardingForms(ctx, lo.Map(rows, func(row db.Onboarding, _ int) uuid.UUID { return row.ID }))
	formCountsByID := lo.KeyBy(formCounts, func(counts db.CountOnboardingFormsRow) uuid.UUID { return counts.OnboardingID })
	return lo.FilterMap(rows, func(row db.Onboarding, _ int) (progress, bool) {
		// An invitation can be deleted after its onboarding was read.
		evidence, exists := snapshot.Evidence[row.MemberID]
		if !exists {
			return progress{}, false
		}
		return evaluateProgress(row, evidence, formCountsByID[row.ID]), true
	}), err
}

func evaluateProgress(row db.Onboarding, evidence *requirement.Evidence, forms db.CountOnboardingFormsRow) progress {
	current := progress{row: row, member: evidence.Member, forms: forms, today: evidence.Today}
	for _, checklist := range evidence.Checklists {
		if checklist.ID == lo.FromPtr(row.ChecklistID) {
			current.checklist, current.results = &checklist, evidence.EvaluateSource(checklist.Source, evidence.Today)
		}
	}
	return current
}

func (p progress) buildSummary() Onboarding {
	summary := Onboarding{
		ID: p.row.ID, OrganizationName: p.member.OrganizationName, MemberID: p.member.ID, MemberName: p.member.Name,
		PlanName: p.row.PlanName, DueOn: p.row.DueOn, StartedAt: p.row.StartedAt,
		StepCount: p.forms.FormCount + len(p.results), CompletedStepCount: p.forms.CompletedFormCount,
	}
	for _, result := range p.results {
		if result.IsMet || p.row.CompletedAt != nil {
			summary.CompletedStepCount++
		} else if result.State == requirement.RequirementStateSubmitted {
			summary.SubmittedStepCount++
		}
	}
	switch {
	case !isActive(p.member):
		summary.Stage = OnboardingStageInvited
	case summary.CompletedStepCount == summary.StepCount:
		summary.Stage = OnboardingStageComplete
	case summary.CompletedStepCount+summary.SubmittedStepCount == summary.StepCount:
		summary.Stage = OnboardingStageInReview
	default:
		summary.Stage = OnboardingStageInProgress
	}
	return summary
}

func isActive(member db.MemberRecord) bool {
	return organization.MembershipStatus(member.Status) == organization.MembershipStatusActive
}

func getMemberID(member db.MemberRecord) uuid.UUID {
	return member.ID
}
