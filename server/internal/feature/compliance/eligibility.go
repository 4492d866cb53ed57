package compliance

import (
	"context"

	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/requirement"
)

func (h *handler) ListEligibilityCounts(ctx context.Context, request ListEligibilityCountsRequestObject) (ListEligibilityCountsResponseObject, error) {
	var snapshot requirement.Snapshot
	err := h.Database.ReadSnapshot(ctx, func(queries *db.Queries) error {
		if _, err := authorization.RequireAdmin(ctx, queries, request.ID); err != nil {
			return err
		}
		members, err := queries.ListClinicalMembers(ctx, request.ID)
		if err != nil {
			return err
		}
		snapshot, err = requirement.LoadSnapshot(ctx, queries, h.Clock.Now(), members...)
		return err
	})
	members := lo.Values(snapshot.Evidence)
	items := lo.Map(snapshot.Facilities, func(facility requirement.Source, _ int) EligibilityCount {
		eligibleCount := lo.CountBy(members, func(member *requirement.Evidence) bool {
			return member.ComputeEligibility(facility, member.Today).IsEligible
		})
		return EligibilityCount{FacilityID: facility.ID, EligibleCount: eligibleCount, MemberCount: len(members)}
	})
	return ListEligibilityCounts200JSONResponse{Items: items}, err
}
