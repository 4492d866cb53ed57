package requirement

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
)

// Snapshot holds the requirements of some members' organizations, and the evidence of each member by member id.
type Snapshot struct {
	Policy
	Evidence map[uuid.UUID]*Evidence
}

// LoadSnapshot runs a bounded number of queries for any number of members. The caller authorizes.
// A member who is not sharing has evidence without credentials.
func LoadSnapshot(ctx context.Context, queries *db.Queries, now time.Time, members ...db.MemberRecord) (Snapshot, error) {
	policy, err := LoadPolicy(ctx, queries, lo.UniqMap(members, func(member db.MemberRecord, _ int) uuid.UUID { return member.OrganizationID })...)
	if err != nil {
		return Snapshot{}, err
	}
	snapshot := Snapshot{Policy: policy, Evidence: make(map[uuid.UUID]*Evidence, len(members))}
	for _, member := range members {
		location, err := calendar.LoadLocation(member.TimeZone)
		if err != nil {
			return Snapshot{}, err
		}
		snapshot.Evidence[member.ID] = &Evidence{
			Member: member, Today: calendar.GetDate(now, location),
			waiverReasons: map[itemKey]string{}, selections: map[itemKey]db.RequirementSelection{},
		}
	}
	memberIDs := lo.Keys(snapshot.Evidence)
	if err := snapshot.loadChecklists(ctx, queries, memberIDs); err != nil {
		return Snapshot{}, err
	}
	if err := snapshot.loadCandidates(ctx, queries, memberIDs); err != nil {
		return Snapshot{}, err
	}
	return snapshot, snapshot.loadOverrides(ctx, queries, memberIDs)
}

// LoadWallet returns all of a user's credentials that can match, shared or not. Only their owner may see the result.
func LoadWallet(ctx context.Context, queries *db.Queries, ownerID uuid.UUID) ([]Candidate, error) {
	rows, err := queries.ListWalletCandidates(ctx, ownerID)
	return lo.Map(rows, func(row db.ListWalletCandidatesRow, _ int) Candidate {
		return Candidate{
			CredentialID: row.ID, Category: row.Category, Title: row.Title, State: row.State, ExpiresOn: row.ExpiresOn,
			ReviewState: RequirementStateSubmitted, kind: identifyKind(row.Category, row.Title),
		}
	}), err
}

func (s Snapshot) loadChecklists(ctx context.Context, queries *db.Queries, memberIDs []uuid.UUID) error {
	rows, err := queries.ListChecklists(ctx, memberIDs)
	for _, row := range rows {
		// Outside a snapshot transaction, a checklist can be newer than the policy.
		if source, exists := s.sourcesByID[row.SourceID]; exists {
			evidence := s.Evidence[row.MemberID]
			evidence.Checklists = append(evidence.Checklists, AssignedChecklist{Checklist: row, Source: source})
		}
	}
	return err
}

func (s Snapshot) loadCandidates(ctx context.Context, queries *db.Queries, memberIDs []uuid.UUID) error {
	rows, err := queries.ListSharedCandidates(ctx, memberIDs)
	if err != nil {
		return err
	}
	for memberID, rowCount := range lo.CountValuesBy(rows, func(row db.ListSharedCandidatesRow) uuid.UUID { return row.MemberID }) {
		s.Evidence[memberID].Candidates = make([]Candidate, 0, rowCount)
	}
	// Members hold the same few titles, so each spelling is folded once.
	kindsBySpelling := map[credentialKind]credentialKind{}
	var renewals db.ListApprovedEarlierVersionsParams
	for _, row := range rows {
		spelling := credentialKind{category: row.Category, title: row.Title}
		kind, isKnown := kindsBySpelling[spelling]
		if !isKnown {
			kind = identifyKind(row.Category, row.Title)
			kindsBySpelling[spelling] = kind
		}
		evidence := s.Evidence[row.MemberID]
		evidence.Candidates = append(evidence.Candidates, Candidate{
			CredentialID: row.ID, Category: row.Category, Title: row.Title, State: row.State, ExpiresOn: row.ExpiresOn,
			ReviewState: RequirementState(row.ReviewState), ReviewerNote: row.ReviewerNote, kind: kind,
		})
		if row.VersionNumber > 1 && RequirementState(row.ReviewState) == RequirementStateSubmitted {
			renewals.MemberIds = append(renewals.MemberIds, row.MemberID)
			renewals.CredentialIds = append(renewals.CredentialIds, row.ID)
		}
	}
	return s.loadEarlierVersions(ctx, queries, renewals)
}

func (s Snapshot) loadEarlierVersions(ctx context.Context, queries *db.Queries, renewals db.ListApprovedEarlierVersionsParams) error {
	if len(renewals.CredentialIds) == 0 {
		return nil
	}
	rows, err := queries.ListApprovedEarlierVersions(ctx, renewals)
	for _, row := range rows {
		evidence := s.Evidence[row.MemberID]
		evidence.earlierVersions = append(evidence.earlierVersions, Candidate{
			CredentialID: row.CredentialID, State: row.State, ExpiresOn: row.ExpiresOn,
			ReviewState: RequirementStateApproved, kind: identifyKind(row.Category, row.Title),
		})
	}
	return err
}

func (s Snapshot) loadOverrides(ctx context.Context, queries *db.Queries, memberIDs []uuid.UUID) error {
	waivers, err := queries.ListRequirementWaivers(ctx, memberIDs)
	if err != nil {
		return err
	}
	for _, waiver := range waivers {
		s.Evidence[waiver.MemberID].waiverReasons[itemKey{id: waiver.ItemID, state: waiver.State}] = waiver.Reason
	}
	selections, err := queries.ListRequirementSelections(ctx, memberIDs)
	for _, selection := range selections {
		s.Evidence[selection.MemberID].selections[itemKey{id: selection.ItemID, state: selection.State}] = selection
	}
	return err
}
