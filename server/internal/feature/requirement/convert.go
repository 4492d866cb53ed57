package requirement

import (
	"github.com/samber/lo"

	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
)

// ConvertSource returns the API form of a facility's or a set's identity.
func ConvertSource(source Source) RequirementSource {
	return RequirementSource{
		ID: source.ID, Name: source.Name, SetName: source.SetName, FacilityID: source.FacilityID, RequirementSetID: source.RequirementSetID,
	}
}

// ConvertResults returns the API form of results that were evaluated on date.
func ConvertResults(results []Result, date calendar.Date) []RequirementStatus {
	return lo.Map(results, func(result Result, _ int) RequirementStatus {
		item := result.Item
		status := RequirementStatus{
			ItemID: item.ID, ItemIndex: item.Position - 1, Category: apitypes.CredentialCategory(item.Category), Title: item.TitleMatch,
			RequiredState: item.State, State: result.State, Gap: lo.EmptyableToPtr(result.Gap), IsMet: result.IsMet,
			IsWaived: result.IsWaived, IsHandPicked: result.IsHandPicked, ReviewerNote: lo.EmptyableToPtr(result.ReviewerNote),
		}
		if item.MustBeUnexpiredOnDays > 0 {
			status.NeededThrough = new(date.AddDays(item.MustBeUnexpiredOnDays))
		}
		if match := result.Match; match != nil {
			status.CredentialID, status.CredentialTitle, status.ExpiresOn = &match.CredentialID, &match.Title, match.ExpiresOn
		}
		return status
	})
}

// ConvertChecklist returns the API form of a checklist whose results were evaluated on date.
func ConvertChecklist(checklist AssignedChecklist, results []Result, date calendar.Date) Checklist {
	return Checklist{
		ID: checklist.ID, MemberID: checklist.MemberID, Source: ConvertSource(checklist.Source), DueOn: checklist.DueOn, Items: ConvertResults(results, date),
	}
}

// ConvertEligibility returns the API form of a member's eligibility for a facility.
func ConvertEligibility(facility Source, eligibility Eligibility) FacilityEligibility {
	return FacilityEligibility{
		FacilityID: facility.ID, FacilityName: facility.Name, IsEligible: eligibility.IsEligible,
		EligibleUntil: eligibility.EligibleUntil, GapTitles: eligibility.GapTitles,
	}
}

func (p Policy) convertSet(set Source) RequirementSet {
	converted := RequirementSet{ID: set.ID, OrgID: set.OrganizationID, Name: set.Name, Items: lo.Map(set.Items, convertItem)}
	if facilities := p.listFacilitiesUsing(set.ID); len(facilities) == 1 {
		converted.FacilityID = facilities[0].FacilityID
	}
	return converted
}

func convertItem(item Item, _ int) RequirementItem {
	return RequirementItem{
		ID: item.ID, Category: apitypes.CredentialCategory(item.Category), TitleMatch: item.TitleMatch,
		MustBeUnexpiredOnDays: item.MustBeUnexpiredOnDays, State: item.State, AcceptsAnyState: item.AcceptsAnyState,
		Professions: lo.Map(item.Professions, func(profession string, _ int) apitypes.Profession { return apitypes.Profession(profession) }),
	}
}
