package compliance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/servertest"
)

func TestFillPacket_AddsACredentialThatWasMissing(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member, source := group.AddMember(), servertest.Object{"requirementSetId": group.CreateRequirementSet(nil).ID}
	path := "/packets/" + servertest.Decode[compliance.FilledPacket](member.Post(member.MembershipPath+"/packets", source)).ID.String()
	expected := member.CreateCredential(nil)

	member.Post(path+"/fill", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{expected.ID}, servertest.Decode[packet.Packet](member.Get(path)).CredentialIds)
}

func TestFillPacket_UsesOnlyGrantedCredentialsForAnOrganization(t *testing.T) {
	s := startSharing(t)
	s.member.CreateCredential(servertest.Object{"expiresOn": servertest.StartDate.AddDays(700)})

	s.Admin.Post(s.packetPath+"/fill", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{s.credentialID}, servertest.Decode[packet.Packet](s.Admin.Get(s.packetPath)).CredentialIds)
}

func TestCreateMemberPacket_NeedsTheMembersPermission(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)

	response := group.Admin.Post(group.AddMember().Path+"/packets", servertest.Object{"requirementSetId": group.CreateRequirementSet(nil).ID})

	response.AssertProblem(http.StatusConflict, "packets_not_allowed")
}

func TestOrganizationLink_IsAnnouncedToTheMember(t *testing.T) {
	assert.Contains(t, startSharing(t).server.DumpTable("notifications"), "Lakeside Anesthesia shared your packet")
}

func TestOrganizationLink_CanBeRevokedByTheMember(t *testing.T) {
	s := startSharing(t)

	s.member.Delete("/share-links/" + s.linkID.String()).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, s.server.NewClient("").Get(s.pagePath).Status)
}

func TestPutPacket_RefusesAnOrganizationsPacket(t *testing.T) {
	s := startSharing(t)

	s.member.Put(s.packetPath, servertest.Object{"name": "Edited", "updatedAt": servertest.StartTime}).AssertProblem(http.StatusConflict, "organization_packet")
}
