package compliance

import (
	"context"
	"slices"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/platform/text"
)

func (h *handler) ListRoster(ctx context.Context, request ListRosterRequestObject) (ListRosterResponseObject, error) {
	var response ListRoster200JSONResponse
	err := h.Database.ReadSnapshot(ctx, func(queries *db.Queries) (err error) {
		if _, err := authorization.RequireAdmin(ctx, queries, request.ID); err != nil {
			return err
		}
		if facilityID := request.Params.FacilityID; facilityID != nil {
			if _, err := queries.GetFacility(ctx, db.GetFacilityParams{ID: *facilityID, OrganizationID: request.ID}); err != nil {
				return err
			}
		}
		response.Items, response.NextCursor, err = paging.LoadPage(paging.Query[RosterEntry, organization.NameKey]{
			Cursor: request.Params.Cursor,
			Limit:  request.Params.Limit,
			GetKey: func(entry RosterEntry) organization.NameKey {
				return organization.NameKey{Name: entry.Member.Name, ID: entry.ID}
			},
			ListRows: func(after organization.NameKey, rowLimit int) ([]RosterEntry, error) {
				return h.listRosterEntries(ctx, queries, request, after, rowLimit)
			},
		})
		return err
	})
	return response, err
}

func (h *handler) listRosterEntries(ctx context.Context, queries *db.Queries, request ListRosterRequestObject, after organization.NameKey, rowLimit int) ([]RosterEntry, error) {
	filter := request.Params
	members, err := queries.ListRosterMembers(ctx, db.ListRosterMembersParams{
		OrganizationID: request.ID, Profession: (*string)(filter.Profession), AfterName: after.Name, AfterID: after.ID,
	})
	if err != nil {
		return nil, err
	}
	members = searchMembers(members, lo.FromPtr(filter.Search))
	// Without a filter on credentials, only the page itself has to be evaluated.
	if filter.ComplianceState == nil && filter.LicensedState == nil && filter.FacilityID == nil {
		members = lo.Slice(members, 0, rowLimit)
	}
	snapshot, err := requirement.LoadSnapshot(ctx, queries, h.Clock.Now(), members...)
	if err != nil {
		return nil, err
	}
	facility, hasFacility := lo.Find(snapshot.Facilities, func(source requirement.Source) bool {
		return filter.FacilityID != nil && source.ID == *filter.FacilityID
	})
	entries := lo.FilterMap(members, func(member db.MemberRecord, _ int) (RosterEntry, bool) {
		evidence := snapshot.Evidence[member.ID]
		entry := buildRosterEntry(evidence)
		isMatch := (filter.ComplianceState == nil || entry.Summary.State == *filter.ComplianceState) &&
			(filter.LicensedState == nil || isLicensedIn(evidence, *filter.LicensedState))
		if hasFacility {
			eligibility := evidence.ComputeEligibility(facility, lo.FromPtrOr(filter.EligibleOn, evidence.Today))
			entry.EligibleUntil, isMatch = eligibility.EligibleUntil, isMatch && eligibility.IsEligible
		}
		return entry, isMatch
	})
	return lo.Slice(entries, 0, rowLimit), nil
}

func buildRosterEntry(evidence *requirement.Evidence) RosterEntry {
	return RosterEntry{ID: evidence.Member.ID, Member: organization.ConvertMember(evidence.Member), Summary: summarizeMember(evidence)}
}

func isLicensedIn(evidence *requirement.Evidence, state string) bool {
	return slices.ContainsFunc(evidence.Candidates, func(candidate requirement.Candidate) bool {
		return apitypes.CredentialCategory(candidate.Category) == apitypes.CredentialCategoryLicense && lo.FromPtr(candidate.State) == state &&
			!candidate.ExpiresBefore(evidence.Today) && candidate.ReviewState != requirement.RequirementStateRejected
	})
}

// searchMembers keeps the members whose name or address holds every word of query, ignoring case, accents and punctuation.
func searchMembers(members []db.MemberRecord, query string) []db.MemberRecord {
	words := strings.Fields(text.FoldWords(query))
	if len(words) == 0 {
		return members
	}
	return lo.Filter(members, func(member db.MemberRecord, _ int) bool {
		searchableText := text.FoldWords(member.Name + " " + member.Email)
		return lo.EveryBy(words, func(word string) bool { return strings.Contains(searchableText, word) })
	})
}
