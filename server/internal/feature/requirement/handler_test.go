package requirement_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/servertest"
)

type statesByTitle = map[string]requirement.RequirementState

type assignment struct {
	servertest.Organization
	member servertest.Member
	set    requirement.RequirementSet
}

func assignItems(t *testing.T, items ...servertest.Object) assignment {
	group := servertest.Start(t).CreateOrganization(nil)
	assigned := assignment{Organization: group, member: group.AddMember(), set: group.CreateRequirementSet(items...)}
	group.AssignChecklist(assigned.member, assigned.set.ID)
	return assigned
}

func (a assignment) getStates() statesByTitle {
	return lo.SliceToMap(a.GetCompliance(a.member).Checklists[0].Items, func(item requirement.RequirementStatus) (string, requirement.RequirementState) {
		return item.Title, item.State
	})
}

func (a assignment) putItems(items ...requirement.RequirementItem) {
	a.Admin.Put(a.Path+"/requirement-sets/"+a.set.ID.String(), servertest.Object{"name": a.set.Name, "items": items}).RequireSuccess()
}

func (a assignment) waiveFirstItem(query string) {
	a.Admin.Put(a.member.Path+"/waivers/"+a.set.Items[0].ID.String()+query, servertest.Object{"reason": "Adults only"}).RequireSuccess()
}

func (a assignment) selectForFirstItem(credentialID uuid.UUID, query string) servertest.Response {
	return a.member.Put(a.member.MembershipPath+"/selections/"+a.set.Items[0].ID.String()+query, servertest.Object{"credentialId": credentialID})
}

func TestPutRequirementSet_MovesNoApprovalWhenItemsAreReorderedOrInserted(t *testing.T) {
	assigned := assignItems(t, servertest.Object{"titleMatch": "PALS"}, nil, servertest.Object{"titleMatch": "BLS"})
	assigned.member.ShareCredential(nil)
	assigned.ApproveCredentials(assigned.member)
	assigned.waiveFirstItem("")
	items := assigned.set.Items

	assigned.putItems(requirement.RequirementItem{ID: uuid.New(), Category: "certification", TitleMatch: "NRP"}, items[2], items[1], items[0])

	assert.Equal(t, statesByTitle{"NRP": "missing", "BLS": "missing", "ACLS": "approved", "PALS": "approved"}, assigned.getStates())
}

func TestPutRequirementSet_DropsTheWaiverOfAnItemThatNamesAnotherCredential(t *testing.T) {
	assigned := assignItems(t, nil)
	assigned.waiveFirstItem("")

	assigned.putItems(requirement.RequirementItem{ID: assigned.set.Items[0].ID, Category: "certification", TitleMatch: "BLS"})

	assert.Equal(t, statesByTitle{"BLS": "missing"}, assigned.getStates())
}

func TestDeleteRequirementSet_RefusesASetThatAFacilityUses(t *testing.T) {
	assigned := assignItems(t, nil)
	assigned.CreateFacility(servertest.Object{"requirementSetId": assigned.set.ID})

	assigned.Admin.Delete(assigned.Path+"/requirement-sets/"+assigned.set.ID.String()).AssertProblem(http.StatusConflict, "set_in_use")
}

func TestPutWaiver_AppliesToOneStateOnly(t *testing.T) {
	assigned := assignItems(t, servertest.Object{"category": "dea", "titleMatch": "DEA registration"})
	assigned.CreateFacility(servertest.Object{"name": "Austin", "requirementSetId": assigned.set.ID})
	assigned.CreateFacility(servertest.Object{"name": "Dayton", "state": "OH", "requirementSetId": assigned.set.ID})

	assigned.waiveFirstItem("?requiredState=TX")

	facilities := assigned.GetCompliance(assigned.member).Facilities
	assert.Equal(t, []bool{true, false}, []bool{facilities[0].IsEligible, facilities[1].IsEligible})
}

func TestPutWaiver_RefusesAFormerMember(t *testing.T) {
	assigned := assignItems(t, nil)
	assigned.Admin.Delete(assigned.member.Path).RequireSuccess()

	assigned.Admin.Put(assigned.member.Path+"/waivers/"+assigned.set.Items[0].ID.String(), servertest.Object{"reason": "Adults only"}).AssertNotFound()
}

func TestListOwnRequirements_HasTheNoteOnARejectedExpiredCredential(t *testing.T) {
	assigned := assignItems(t, nil)
	assigned.member.ShareCredential(servertest.Object{"expiresOn": servertest.StartDate.AddDays(-1)})
	shared := assigned.GetCompliance(assigned.member).Credentials[0]
	review := servertest.Object{"decision": "rejected", "note": "Wrong year", "reviewToken": shared.ReviewToken}
	assigned.Admin.Put(assigned.member.Path+"/reviews/"+shared.ID.String(), review).RequireSuccess()

	rejections := servertest.DecodeItems[requirement.OwnRequirements](assigned.member.Get("/requirements"))[0].Rejections

	assert.Equal(t, []string{"Wrong year"}, lo.Map(rejections, func(item requirement.RequirementStatus, _ int) string { return *item.ReviewerNote }))
}

func TestPutSelection_CountsOnlyAfterAnotherReview(t *testing.T) {
	assigned := assignItems(t, nil)
	equivalent := assigned.member.ShareCredential(servertest.Object{"title": "Red Cross ALS"})
	assigned.ApproveCredentials(assigned.member)

	assigned.selectForFirstItem(equivalent.ID, "").RequireSuccess()

	assert.Equal(t, statesByTitle{"ACLS": "submitted"}, assigned.getStates())
	assigned.ApproveCredentials(assigned.member)
	assert.Equal(t, statesByTitle{"ACLS": "approved"}, assigned.getStates())
}

func TestPutSelection_RefusesALicenseOfAnotherState(t *testing.T) {
	assigned := assignItems(t, servertest.Object{"category": "license", "titleMatch": "APRN license", "state": "OH"})
	license := assigned.member.CreateCredential(servertest.Object{"category": "license", "title": "APRN license", "state": "TX"})

	assigned.selectForFirstItem(license.ID, "?requiredState=OH").AssertFieldError("credentialId")
}

func TestListOwnRequirements_TellsUnsharedFromAbsent(t *testing.T) {
	assigned := assignItems(t, nil, servertest.Object{"titleMatch": "PALS"})
	assigned.member.CreateCredential(nil)

	items := servertest.DecodeItems[requirement.OwnRequirements](assigned.member.Get("/requirements"))[0].Checklists[0].Items

	assert.Equal(t, []requirement.RequirementGap{"not_shared", "absent"}, []requirement.RequirementGap{*items[0].Gap, *items[1].Gap})
}
