package packet

import (
	"context"
	"errors"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/problem"
)

// listMissingTitles returns the required items that none of the packet's credentials matches. It gives no reason,
// since that would tell a recipient what the owner holds back. A packet outlives the membership and the requirement
// set that filled it, and then has no gaps.
func listMissingTitles(ctx context.Context, queries *db.Queries, row db.PacketRecord, items []Item, now time.Time) ([]string, error) {
	if row.RequirementSetID == nil {
		return nil, nil
	}
	origin, err := queries.GetPacketOrigin(ctx, row.ID)
	if err != nil {
		return nil, err
	}
	member, err := queries.GetMember(ctx, origin.MemberID)
	if err != nil || organization.MembershipStatus(member.Status) != organization.MembershipStatusActive {
		return nil, ignoreNotFound(err)
	}
	snapshot, err := requirement.LoadSnapshot(ctx, queries, now, member)
	if err != nil {
		return nil, err
	}
	source, err := snapshot.FindSource(requirement.GetSourceID(origin.FacilityID, origin.RequirementSetID))
	if err != nil {
		return nil, ignoreNotFound(err)
	}
	wallet, err := requirement.LoadWallet(ctx, queries, row.OwnerID)
	if err != nil {
		return nil, err
	}
	included := snapshot.Evidence[member.ID].WithCandidates(lo.Filter(wallet, func(candidate requirement.Candidate, _ int) bool {
		return lo.ContainsBy(items, func(item Item) bool { return item.ID == candidate.CredentialID })
	}))
	return lo.FilterMap(included.EvaluateSource(source, included.Today), func(result requirement.Result, _ int) (string, bool) {
		return result.Item.FormatTitle(), result.Gap == requirement.RequirementGapAbsent
	}), nil
}

func ignoreNotFound(err error) error {
	if db.IsNoRows(err) || errors.Is(err, problem.ErrNotFound) {
		return nil
	}
	return err
}
