package requirement

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
)

func (h *handler) ListOwnRequirements(ctx context.Context, _ ListOwnRequirementsRequestObject) (ListOwnRequirementsResponseObject, error) {
	userID := authorization.GetUserID(ctx)
	members, err := h.Database.ListActiveMembersOfUser(ctx, userID)
	if err != nil || len(members) == 0 {
		return ListOwnRequirements200JSONResponse{Items: []OwnRequirements{}}, err
	}
	snapshot, err := LoadSnapshot(ctx, h.Database.Queries, h.Clock.Now(), members...)
	if err != nil {
		return nil, err
	}
	wallet, err := LoadWallet(ctx, h.Database.Queries, userID)
	items := lo.Map(members, func(member db.MemberRecord, _ int) OwnRequirements {
		return buildOwnRequirements(snapshot.Policy, snapshot.Evidence[member.ID], wallet)
	})
	return ListOwnRequirements200JSONResponse{Items: items}, err
}

func buildOwnRequirements(policy Policy, shared *Evidence, wallet []Candidate) OwnRequirements {
	member, owned := shared.Member, shared.WithCandidates(wallet)
	sources := lo.Filter(slices.Concat(policy.Facilities, policy.Sets), func(source Source, _ int) bool {
		return source.OrganizationID == member.OrganizationID && len(source.Items) > 0
	})
	assignedSources := lo.Map(shared.Checklists, func(checklist AssignedChecklist, _ int) Source { return checklist.Source })
	return OwnRequirements{
		MemberID: member.ID, OrganizationName: member.OrganizationName, ShareConsent: member.ShareConsent,
		Sources:               lo.Map(sources, func(source Source, _ int) RequirementSource { return ConvertSource(source) }),
		Rejections:            ConvertResults(shared.listRejections(), shared.Today),
		RequiredCredentialIds: listMatchedIDs(owned, lo.CoalesceSliceOrEmpty(assignedSources, sources)),
		Checklists: lo.Map(shared.Checklists, func(checklist AssignedChecklist, _ int) Checklist {
			return ConvertChecklist(checklist, shared.ExplainGaps(checklist.Source, owned, RequirementGapNotShared), shared.Today)
		}),
	}
}

// listRejections includes expired credentials, whose evaluated result would hide the reviewer's note.
func (e *Evidence) listRejections() []Result {
	return lo.FilterMap(e.EvaluateCredentials(), func(result Result, _ int) (Result, bool) {
		rejection := Result{Item: result.Item, Match: result.Match, State: RequirementStateRejected, ReviewerNote: result.Match.ReviewerNote}
		return rejection, result.Match.ReviewState == RequirementStateRejected
	})
}

// ExplainGaps returns today's results, with each gap restated in terms of a superset of the credentials.
// An item that only the superset satisfies gets fillableGap.
func (e *Evidence) ExplainGaps(source Source, superset *Evidence, fillableGap RequirementGap) []Result {
	results := e.EvaluateSource(source, e.Today)
	for index, alternative := range superset.EvaluateSource(source, e.Today) {
		if results[index].Gap == "" {
			continue
		}
		if alternative.Gap == "" {
			alternative.State, alternative.Gap, alternative.IsMet = RequirementStateMissing, fillableGap, false
		}
		results[index] = alternative
	}
	return results
}

func listMatchedIDs(evidence *Evidence, sources []Source) []uuid.UUID {
	var ids []uuid.UUID
	for _, source := range sources {
		for _, result := range evidence.EvaluateSource(source, evidence.Today) {
			if result.Match != nil {
				ids = append(ids, result.Match.CredentialID)
			}
		}
	}
	return lo.Uniq(ids)
}
