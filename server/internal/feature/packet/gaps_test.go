package packet_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/servertest"
)

// gapPacket is a member's packet from a set that requires ACLS and PALS. It holds only ACLS.
type gapPacket struct {
	servertest.Member
	packetPath, pagePath string
}

func shareGapPacket(t *testing.T) gapPacket {
	group := servertest.Start(t).CreateOrganization(nil)
	member, set := group.AddMember(), group.CreateRequirementSet(nil, servertest.Object{"titleMatch": "PALS"})
	member.CreateCredential(nil)
	created := servertest.Decode[struct{ ID uuid.UUID }](member.Post(member.MembershipPath+"/packets", servertest.Object{"requirementSetId": set.ID}))
	_, pagePath := member.CreateShareLink(created.ID, nil)
	return gapPacket{Member: member, packetPath: "/packets/" + created.ID.String(), pagePath: pagePath}
}

func (p gapPacket) readPage() string {
	return string(p.Get(p.pagePath).RequireSuccess())
}

func TestGaps_AreListedInTheIndex(t *testing.T) {
	shared := shareGapPacket(t)

	actual := servertest.ExtractPageTexts(t, shared.Get(shared.pagePath+"/packet.pdf").RequireSuccess())[0]

	assert.Contains(t, actual, "PALS Not included")
	assert.Equal(t, 1, strings.Count(actual, "Not included"))
}

func TestGaps_AreListedOnThePage(t *testing.T) {
	actual := shareGapPacket(t).readPage()

	assert.Regexp(t, `(?s)PALS.*Not included`, actual)
	assert.NotContains(t, actual, "Complete packet")
}

func TestGaps_DoNotRevealACredentialThatIsHeldBack(t *testing.T) {
	shared := shareGapPacket(t)
	expected := shared.readPage()

	shared.CreateCredential(servertest.Object{"title": "PALS"})

	assert.Equal(t, expected, shared.readPage())
}

func TestGaps_EndWithTheirCause(t *testing.T) {
	for name, resolveGap := range map[string]func(shared gapPacket) servertest.Response{
		"credential included": func(shared gapPacket) servertest.Response {
			shared.CreateCredential(servertest.Object{"title": "PALS"})
			return shared.Post(shared.packetPath+"/fill", nil)
		},
		"member left": func(shared gapPacket) servertest.Response { return shared.Delete(shared.MembershipPath) },
	} {
		t.Run(name, func(t *testing.T) {
			shared := shareGapPacket(t)

			resolveGap(shared).RequireSuccess()

			assert.NotContains(t, shared.readPage(), "Not included")
		})
	}
}
