package compliance_test

import (
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/servertest"
)

// createMixedGroup returns a group with one member in each compliance state, named after it.
func createMixedGroup(t *testing.T) servertest.Organization {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	addLicensee := func(profile servertest.Profile, state string, expiresInDays int) servertest.Member {
		member := group.AddUser(server.CreateUserWith(profile))
		member.ShareCredential(servertest.Object{"category": "license", "title": "RN license", "state": state, "expiresOn": servertest.StartDate.AddDays(expiresInDays)})
		return member
	}
	group.ApproveCredentials(addLicensee(servertest.Profile{Name: "Compliant Peña"}, "TX", 61))
	group.ApproveCredentials(addLicensee(servertest.Profile{Name: "Expiring"}, "TX", 60))
	group.ApproveCredentials(addLicensee(servertest.Profile{Name: "Expired", Profession: "srna"}, "OH", -1))
	addLicensee(servertest.Profile{Name: "Incomplete"}, "OH", 5)
	addLicensee(servertest.Profile{Name: "Not sharing"}, "OH", 5).UpdateSharing(servertest.Object{"shareConsent": false})
	return group
}

func listNames(entries []compliance.RosterEntry) []string {
	return lo.Map(entries, func(entry compliance.RosterEntry, _ int) string { return entry.Member.Name })
}

func TestGetDashboard_CountsOnlyWhatIsShared(t *testing.T) {
	group := createMixedGroup(t)

	actual := servertest.Decode[compliance.Dashboard](group.Admin.Get(group.Path + "/dashboard"))

	assert.Equal(t, compliance.ComplianceCounts{Compliant: 1, Expiring: 1, Expired: 1, Incomplete: 1, NotSharing: 1}, actual.Counts)
	assert.Equal(t, 1, actual.PendingReviewCount)
	assert.Equal(t, []int{1, 0, 2, 0, 0, 0}, lo.Map(actual.ExpirationsByMonth, func(month compliance.MonthlyExpirations, _ int) int { return month.Count }))
}

func TestListEligibilityCounts_CountsApprovedLicensesOfEachFacilitysState(t *testing.T) {
	group := createMixedGroup(t)
	set := group.CreateRequirementSet(servertest.Object{"category": "license", "titleMatch": "RN license"})
	austin := group.CreateFacility(servertest.Object{"name": "Austin", "requirementSetId": set.ID})
	dayton := group.CreateFacility(servertest.Object{"name": "Dayton", "state": "OH", "requirementSetId": set.ID})

	actual := servertest.DecodeItems[compliance.EligibilityCount](group.Admin.Get(group.Path + "/eligibility-counts"))

	assert.Equal(t, []compliance.EligibilityCount{
		{FacilityID: austin.ID, EligibleCount: 2, MemberCount: 5}, {FacilityID: dayton.ID, EligibleCount: 0, MemberCount: 5},
	}, actual)
}

func TestListRoster_AppliesEachFilter(t *testing.T) {
	group := createMixedGroup(t)
	set := group.CreateRequirementSet(servertest.Object{"category": "license", "titleMatch": "RN license"})
	facilityQuery := "facilityId=" + group.CreateFacility(servertest.Object{"requirementSetId": set.ID}).ID.String()

	for query, expected := range map[string][]string{
		"search=PENA":                            {"Compliant Peña"},
		"complianceState=not_sharing":            {"Not sharing"},
		"profession=srna":                        {"Expired"},
		"licensedState=OH":                       {"Incomplete"},
		facilityQuery:                            {"Compliant Peña", "Expiring"},
		facilityQuery + "&eligibleOn=2027-03-11": {"Compliant Peña"},
	} {
		assert.Equal(t, expected, listNames(servertest.DecodeItems[compliance.RosterEntry](group.Admin.Get(group.Path+"/roster?"+query))), query)
	}
}

func TestListRoster_MatchesEitherKindOfApostrophe(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	group.AddUser(server.CreateUserWith(servertest.Profile{Name: "Erin O'Brien"}))

	actual := servertest.DecodeItems[compliance.RosterEntry](group.Admin.Get(group.Path + "/roster?search=" + url.QueryEscape("o’brien")))

	assert.Equal(t, []string{"Erin O'Brien"}, listNames(actual))
}

func TestListRoster_ContinuesFromTheCursor(t *testing.T) {
	group := createMixedGroup(t)
	firstPage := servertest.Decode[compliance.ListRoster200JSONResponse](group.Admin.Get(group.Path + "/roster?limit=3"))

	actual := servertest.DecodeItems[compliance.RosterEntry](group.Admin.Get(group.Path + "/roster?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"Incomplete", "Not sharing"}, listNames(actual))
}
