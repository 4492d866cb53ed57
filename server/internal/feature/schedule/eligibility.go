package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/paging"
)

// MemberKey is the paging key of a list of members in name order.
type MemberKey struct {
	Name string
	ID   uuid.UUID
}

// riskAssessor says, without further queries, what keeps some members from working at a facility.
type riskAssessor struct {
	requirement.Snapshot
}

func loadRiskAssessor(ctx context.Context, queries *db.Queries, now time.Time, memberIDs []uuid.UUID) (riskAssessor, error) {
	if len(memberIDs) == 0 {
		return riskAssessor{}, nil
	}
	members, err := queries.ListScheduledMembers(ctx, lo.Uniq(memberIDs))
	if err != nil {
		return riskAssessor{}, err
	}
	snapshot, err := requirement.LoadSnapshot(ctx, queries, now, members...)
	return riskAssessor{snapshot}, err
}

// listRiskReasons is empty when the member can work at the facility through lastDate.
func (a riskAssessor) listRiskReasons(memberID uuid.UUID, facilityID *uuid.UUID, lastDate calendar.Date) RiskReasons {
	evidence, exists := a.Evidence[memberID]
	if !exists || !isActive(evidence.Member.Status) {
		return RiskReasons{"No longer a member"}
	}
	facility, err := a.FindSource(lo.FromPtr(facilityID))
	if err != nil {
		// A shift without a facility has no requirements.
		return RiskReasons{}
	}
	return evidence.ComputeEligibility(facility, lastDate).GapTitles
}

func (h *handler) ListShiftCandidates(ctx context.Context, request ListShiftCandidatesRequestObject) (ListShiftCandidatesResponseObject, error) {
	params := request.Params
	if _, err := h.requireFilters(ctx, request.ID, params.FacilityID, nil); err != nil {
		return nil, err
	}
	members, nextCursor, err := paging.LoadPage(paging.Query[db.MemberRecord, MemberKey]{
		Cursor: params.Cursor,
		Limit:  params.Limit,
		GetKey: func(row db.MemberRecord) MemberKey { return MemberKey{Name: row.Name, ID: row.ID} },
		ListRows: func(after MemberKey, rowLimit int) ([]db.MemberRecord, error) {
			return h.Database.ListMembers(ctx, db.ListMembersParams{
				OrganizationID: request.ID, Status: string(organization.MembershipStatusActive), AfterName: after.Name, AfterID: after.ID, RowLimit: rowLimit,
			})
		},
	})
	if err != nil {
		return nil, err
	}
	members = lo.Filter(members, func(member db.MemberRecord, _ int) bool { return member.IsClinical })
	snapshot, err := requirement.LoadSnapshot(ctx, h.Database.Queries, h.Clock.Now(), members...)
	if err != nil {
		return nil, err
	}
	// Without facilityId this is the zero Source, which has no requirements.
	facility, _ := lo.Find(snapshot.Facilities, func(source requirement.Source) bool { return source.ID == lo.FromPtr(params.FacilityID) })
	items := lo.Map(members, func(member db.MemberRecord, _ int) ShiftCandidate {
		eligibility := snapshot.Evidence[member.ID].ComputeEligibility(facility, params.Through)
		return ShiftCandidate{
			ID: member.ID, Name: member.Name, Profession: lo.EmptyableToPtr(apitypes.Profession(member.Profession)),
			IsEligible: eligibility.IsEligible, EligibleUntil: eligibility.EligibleUntil, GapTitles: eligibility.GapTitles,
		}
	})
	return ListShiftCandidates200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
