package requirement

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
)

var today = calendar.NewDate(2027, time.January, 9)

// buildOhioFacility returns a facility that requires one license.
func buildOhioFacility(item db.RequirementItem) Source {
	set := db.RequirementSet{ID: uuid.New()}
	item.ID, item.RequirementSetID, item.Category = uuid.New(), set.ID, "license"
	return buildPolicy([]db.RequirementSet{set}, []db.RequirementItem{item}, []db.Facility{{ID: uuid.New(), State: "OH", RequirementSetID: &set.ID}}).Facilities[0]
}

func buildLicense(title, state string, expiresInDays int) Candidate {
	return Candidate{
		CredentialID: uuid.New(), State: lo.EmptyableToPtr(state), ExpiresOn: new(today.AddDays(expiresInDays)),
		ReviewState: RequirementStateApproved, kind: identifyKind("license", title),
	}
}

func buildEvidence(candidates ...Candidate) *Evidence {
	return &Evidence{Member: db.MemberRecord{Profession: "crna"}, Today: today, Candidates: candidates}
}

func TestEvaluateSource_FindsTheGap(t *testing.T) {
	aprn := db.RequirementItem{TitleMatch: "APRN license"}
	withHorizon := db.RequirementItem{TitleMatch: "APRN license", MustBeUnexpiredOnDays: 90}
	for name, test := range map[string]struct {
		item      db.RequirementItem
		candidate Candidate
		expected  RequirementGap
	}{
		"case and spaces":      {aprn, buildLicense(" aprn  LICENSE ", "OH", 1), ""},
		"catalog alias":        {aprn, buildLicense("ARNP license", "OH", 1), ""},
		"substring of a title": {db.RequirementItem{TitleMatch: "RN license"}, buildLicense("APRN license", "OH", 1), RequirementGapAbsent},
		"other category":       {aprn, Candidate{State: new("OH"), kind: identifyKind("other", "APRN license")}, RequirementGapAbsent},
		"other state":          {aprn, buildLicense("APRN license", "TX", 1), RequirementGapAbsent},
		"no state":             {aprn, buildLicense("APRN license", "", 1), RequirementGapAbsent},
		"any state":            {db.RequirementItem{TitleMatch: "RN license", AcceptsAnyState: true}, buildLicense("RN license", "TX", 1), ""},
		"the item's own state": {db.RequirementItem{TitleMatch: "RN license", State: new("TX")}, buildLicense("RN license", "TX", 1), ""},
		"last valid day":       {aprn, buildLicense("APRN license", "OH", 0), ""},
		"expired yesterday":    {aprn, buildLicense("APRN license", "OH", -1), RequirementGapExpired},
		"on the horizon":       {withHorizon, buildLicense("APRN license", "OH", 90), ""},
		"short of the horizon": {withHorizon, buildLicense("APRN license", "OH", 89), RequirementGapExpiresTooSoon},
	} {
		assert.Equal(t, test.expected, buildEvidence(test.candidate).EvaluateSource(buildOhioFacility(test.item), today)[0].Gap, name)
	}
}

func TestEvaluateSource_PrefersTheLatestExpiry(t *testing.T) {
	expected := buildLicense("RN license", "OH", 400)
	evidence := buildEvidence(buildLicense("RN license", "OH", 10), expected, buildLicense("RN license", "OH", 20))

	assert.Equal(t, &expected, evidence.EvaluateSource(buildOhioFacility(db.RequirementItem{TitleMatch: "RN license"}), today)[0].Match)
}

func TestEvaluateSource_SkipsItemsOfOtherProfessions(t *testing.T) {
	facility := buildOhioFacility(db.RequirementItem{TitleMatch: "Medical license", Professions: []string{"anesthesiologist"}})

	assert.Empty(t, buildEvidence().EvaluateSource(facility, today))
}

func TestComputeEligibility_EndsOnEligibleUntil(t *testing.T) {
	facility := buildOhioFacility(db.RequirementItem{TitleMatch: "RN license", MustBeUnexpiredOnDays: 30})
	evidence, expected := buildEvidence(buildLicense("RN license", "OH", 100)), today.AddDays(70)

	assert.Equal(t, &expected, evidence.ComputeEligibility(facility, expected).EligibleUntil)
	assert.Equal(t, []string{"RN license · OH"}, evidence.ComputeEligibility(facility, expected.AddDays(1)).GapTitles)
}
