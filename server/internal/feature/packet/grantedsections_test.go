package packet_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/servertest"
)

// shareOrganizationPacket returns a member with the given grants, and the link to a packet that their agency built.
func shareOrganizationPacket(t *testing.T, grants servertest.Object) (member servertest.Member, pagePath string) {
	agency := servertest.Start(t).CreateOrganization(servertest.Object{"type": "agency"})
	member = agency.AddMember()
	member.UpdateSharing(servertest.Object{"allowsPackets": true})
	member.UpdateSharing(grants)
	source := servertest.Object{"requirementSetId": agency.CreateRequirementSet(servertest.Object{}).ID}
	created := servertest.Decode[struct{ ID uuid.UUID }](agency.Admin.Post(member.Path+"/packets", source))
	_, pagePath = agency.Admin.CreateShareLink(created.ID, nil)
	return member, pagePath
}

func readPageAndPDF(t *testing.T, member servertest.Member, pagePath string) string {
	pageTexts := servertest.ExtractPageTexts(t, member.Get(pagePath+"/packet.pdf").RequireSuccess())
	return string(member.Get(pagePath).RequireSuccess()) + strings.Join(pageTexts, "\n")
}

func TestOrganizationPacket_PrintsOnlyGrantedSections(t *testing.T) {
	member, pagePath := shareOrganizationPacket(t, servertest.Object{"sharesResume": true})

	actual := readPageAndPDF(t, member, pagePath)

	assert.Contains(t, actual, "Work history")
	assert.NotContains(t, actual, "Case totals")
}

func TestOrganizationPacket_DropsASectionOnceItsGrantIsWithdrawn(t *testing.T) {
	member, pagePath := shareOrganizationPacket(t, servertest.Object{"sharesResume": true, "sharesCaseTotals": true})

	member.UpdateSharing(servertest.Object{"sharesResume": false})

	actual := readPageAndPDF(t, member, pagePath)
	assert.NotContains(t, actual, "Work history")
	assert.Contains(t, actual, "Case totals")
}
