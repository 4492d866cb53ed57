package compliance

import (
	"slices"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/calendar"
)

// statesByUrgency is the order in which the states of a sharing member apply.
var statesByUrgency = []ComplianceState{ComplianceStateExpired, ComplianceStateIncomplete, ComplianceStateExpiring, ComplianceStateCompliant}

// Assessment is a member's one compliance state.
type Assessment struct {
	State         ComplianceState
	MetCount      int
	RequiredCount int
	// Cause is the most urgent result in State. It is nil for a member who is compliant or has no results.
	Cause *requirement.Result
}

// AssessMember evaluates a member on their checklists, or on all shared credentials when they have none.
func AssessMember(evidence *requirement.Evidence) Assessment {
	if !evidence.Member.ShareConsent {
		return Assessment{State: ComplianceStateNotSharing}
	}
	results := evidence.EvaluateChecklists()
	if len(results) == 0 {
		results = evidence.EvaluateCredentials()
	}
	if len(results) == 0 {
		return Assessment{State: ComplianceStateIncomplete}
	}
	assessment := Assessment{State: ComplianceStateCompliant, RequiredCount: len(results)}
	lastExpiringDate := evidence.Today.AddDays(evidence.Member.LeadTimeDays)
	for index, result := range results {
		if result.IsMet {
			assessment.MetCount++
		}
		state := classifyResult(result, lastExpiringDate)
		expiresSooner := state == ComplianceStateExpiring && assessment.State == ComplianceStateExpiring && result.MetUntil.Before(*assessment.Cause.MetUntil)
		if expiresSooner || slices.Index(statesByUrgency, state) < slices.Index(statesByUrgency, assessment.State) {
			assessment.State, assessment.Cause = state, &results[index]
		}
	}
	return assessment
}

func classifyResult(result requirement.Result, lastExpiringDate calendar.Date) ComplianceState {
	switch {
	case result.State == requirement.RequirementStateExpired:
		return ComplianceStateExpired
	case !result.IsMet:
		return ComplianceStateIncomplete
	case result.MetUntil != nil && !result.MetUntil.After(lastExpiringDate):
		return ComplianceStateExpiring
	default:
		return ComplianceStateCompliant
	}
}

func summarizeMember(evidence *requirement.Evidence) ComplianceSummary {
	assessment := AssessMember(evidence)
	summary := ComplianceSummary{State: assessment.State, MetCount: assessment.MetCount, RequiredCount: assessment.RequiredCount}
	if cause := assessment.Cause; cause != nil {
		summary.Cause = &ComplianceCause{
			Title: cause.Item.FormatTitle(), State: cause.State, EndsOn: lo.CoalesceOrEmpty(cause.MetUntil, lo.FromPtr(cause.Match).ExpiresOn),
		}
	}
	return summary
}
