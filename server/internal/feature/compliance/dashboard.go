package compliance

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/calendar"
)

const (
	chartMonthCount   = 6
	maxAttentionCount = 5
)

// attentionOrder puts dated problems first.
var attentionOrder = []ComplianceState{ComplianceStateExpired, ComplianceStateExpiring, ComplianceStateIncomplete, ComplianceStateNotSharing}

func (h *handler) GetDashboard(ctx context.Context, request GetDashboardRequestObject) (GetDashboardResponseObject, error) {
	var dashboard Dashboard
	err := h.Database.ReadSnapshot(ctx, func(queries *db.Queries) error {
		administered, err := authorization.RequireAdmin(ctx, queries, request.ID)
		if err != nil {
			return err
		}
		if dashboard, err = summarizeOrganization(ctx, queries, administered, h.Clock.Now()); err != nil {
			return err
		}
		setup, err := queries.CountOrganizationSetup(ctx, request.ID)
		if err != nil {
			return err
		}
		dashboard.InvitedCount, dashboard.FacilityCount, dashboard.RequirementSetCount = setup.InvitedCount, setup.FacilityCount, setup.RequirementSetCount
		excludedID, err := findUnreviewableMemberID(ctx, queries, request.ID)
		if err != nil {
			return err
		}
		dashboard.PendingReviewCount, err = queries.CountPendingReviews(ctx, db.CountPendingReviewsParams{OrganizationID: request.ID, ExcludedMemberID: excludedID})
		return err
	})
	return GetDashboard200JSONResponse(dashboard), err
}

func summarizeOrganization(ctx context.Context, queries *db.Queries, administered db.Organization, now time.Time) (Dashboard, error) {
	members, err := queries.ListClinicalMembers(ctx, administered.ID)
	if err != nil {
		return Dashboard{}, err
	}
	snapshot, err := requirement.LoadSnapshot(ctx, queries, now, members...)
	if err != nil {
		return Dashboard{}, err
	}
	today, err := organization.GetToday(administered, now)
	if err != nil {
		return Dashboard{}, err
	}
	imported, err := queries.CountImportedExpirations(ctx, db.CountImportedExpirationsParams{OrganizationID: administered.ID, Today: today})
	evidence := lo.Map(members, func(member db.MemberRecord, _ int) *requirement.Evidence { return snapshot.Evidence[member.ID] })
	entries := lo.Map(evidence, func(member *requirement.Evidence, _ int) RosterEntry { return buildRosterEntry(member) })
	counts := lo.CountValuesBy(entries, func(entry RosterEntry) ComplianceState { return entry.Summary.State })
	return Dashboard{
		MemberCount: len(members),
		Counts: ComplianceCounts{
			Compliant: counts[ComplianceStateCompliant], Expiring: counts[ComplianceStateExpiring], Expired: counts[ComplianceStateExpired],
			Incomplete: counts[ComplianceStateIncomplete], NotSharing: counts[ComplianceStateNotSharing],
		},
		ExpirationsByMonth: countExpirationsByMonth(evidence, imported, today),
		NeedsAttention:     selectMostUrgent(entries),
	}, err
}

func countExpirationsByMonth(members []*requirement.Evidence, imported []db.CountImportedExpirationsRow, today calendar.Date) []MonthlyExpirations {
	year, month, _ := today.Time().Date()
	counts := lo.SliceToMap(imported, func(row db.CountImportedExpirationsRow) (calendar.Date, int) { return row.Month, row.Count })
	for _, member := range members {
		for _, candidate := range member.Candidates {
			if candidate.ExpiresOn != nil && !candidate.ExpiresBefore(member.Today) {
				counts[candidate.ExpiresOn.AddDays(1-candidate.ExpiresOn.Time().Day())]++
			}
		}
	}
	return lo.Times(chartMonthCount, func(offset int) MonthlyExpirations {
		firstDay := calendar.NewDate(year, month+time.Month(offset), 1)
		return MonthlyExpirations{Month: firstDay, Count: counts[firstDay]}
	})
}

func selectMostUrgent(entries []RosterEntry) []RosterEntry {
	urgent := lo.Filter(entries, func(entry RosterEntry, _ int) bool { return entry.Summary.State != ComplianceStateCompliant })
	getEndDate := func(entry RosterEntry) calendar.Date { return lo.FromPtr(lo.FromPtr(entry.Summary.Cause).EndsOn) }
	slices.SortStableFunc(urgent, func(first, second RosterEntry) int {
		return cmp.Or(
			slices.Index(attentionOrder, first.Summary.State)-slices.Index(attentionOrder, second.Summary.State),
			getEndDate(first).DaysSince(getEndDate(second)),
		)
	})
	return lo.Slice(urgent, 0, maxAttentionCount)
}
