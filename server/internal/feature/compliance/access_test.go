package compliance_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/samplefile"
)

// sharedTitle is an alias of the required ACLS, so a response can hold it only by way of the credential.
const sharedTitle = "Advanced Cardiac Life Support"

// sharing is a member who shares one approved card, which the organization has sent in a packet.
type sharing struct {
	servertest.Organization
	server                         *servertest.Server
	member                         servertest.Member
	set                            requirement.RequirementSet
	credentialID, linkID           uuid.UUID
	filePath, packetPath, pagePath string
}

func startSharing(t *testing.T) sharing {
	server := servertest.Start(t)
	s := sharing{Organization: server.CreateOrganization(nil), server: server}
	s.member, s.set = s.AddUser(server.CreateUserWith(servertest.Profile{Password: "correct horse"})), s.CreateRequirementSet(nil)
	card := s.member.UploadDocument(sharedTitle+".pdf", samplefile.BuildPDF("Card", 2))
	server.RunJobs()
	s.credentialID = s.member.ShareCredential(servertest.Object{"title": sharedTitle, "expiresOn": servertest.StartDate.AddDays(10), "fileIds": []uuid.UUID{card.ID}}).ID
	s.member.UpdateSharing(servertest.Object{"allowsPackets": true})
	s.AssignChecklist(s.member, s.set.ID)
	s.ApproveCredentials(s.member)
	packetID := servertest.Decode[compliance.FilledPacket](s.Admin.Post(s.member.Path+"/packets", servertest.Object{"requirementSetId": s.set.ID})).ID
	s.filePath, s.packetPath = s.Path+"/files/"+card.ID.String(), "/packets/"+packetID.String()
	s.linkID, s.pagePath = s.Admin.CreateShareLink(packetID, nil)
	return s
}

// listRevealingRoutes maps each route to the text by which its response would reveal the card. Any response reveals a file.
func (s sharing) listRevealingRoutes() map[string]string {
	return map[string]string{
		s.filePath: "", s.filePath + "/download": "", s.filePath + "/thumbnail": "", s.filePath + "/pages/1": "",
		s.packetPath + "/pages/2": "", s.pagePath + "/items/" + s.credentialID.String(): "",
		s.member.Path + "/compliance": sharedTitle, s.Path + "/files": sharedTitle, s.Path + "/files?search=cardiac": sharedTitle,
		s.Path + "/expirations": sharedTitle, s.Path + "/activity": sharedTitle, s.Path + "/reports/compliance.csv": sharedTitle,
		s.Path + "/reports/expirations.csv": sharedTitle, s.Path + "/reports/activity.csv": sharedTitle,
		s.Path + "/dashboard": `"count":1`, s.Path + "/roster": `"expiring"`, s.packetPath: s.credentialID.String(), s.Path + "/packets": s.credentialID.String(),
		s.packetPath + "/contents": sharedTitle, s.packetPath + "/requirements": sharedTitle, s.pagePath: sharedTitle, s.pagePath + "/packet.zip": sharedTitle,
	}
}

func (s sharing) isRevealed(path, marker string) bool {
	response := s.Admin.Get(path)
	return response.Status != http.StatusNotFound && strings.Contains(string(response.Body), marker)
}

func TestWithdrawal_HidesTheCredentialOnEveryRoute(t *testing.T) {
	for name, withdraw := range map[string]func(s sharing){
		"consent off": func(s sharing) { s.member.UpdateSharing(servertest.Object{"shareConsent": false}) },
		"grant withdrawn": func(s sharing) {
			s.member.UpdateSharing(servertest.Object{"withdrawCredentialIds": []uuid.UUID{s.credentialID}})
		},
		"member left":    func(s sharing) { s.member.Delete(s.member.MembershipPath).RequireSuccess() },
		"member removed": func(s sharing) { s.Admin.Delete(s.member.Path).RequireSuccess() },
		"account deleted": func(s sharing) {
			s.member.Send(http.MethodDelete, "/me", servertest.Object{"password": "correct horse"}).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			s := startSharing(t)
			for path, marker := range s.listRevealingRoutes() {
				require.True(t, s.isRevealed(path, marker), path)
			}

			withdraw(s)

			for path, marker := range s.listRevealingRoutes() {
				assert.False(t, s.isRevealed(path, marker), path)
			}
		})
	}
}

func TestWithdrawal_RevokesALinkPermanently(t *testing.T) {
	for _, grant := range []string{"shareConsent", "allowsPackets"} {
		t.Run(grant, func(t *testing.T) {
			s := startSharing(t)

			s.member.UpdateSharing(servertest.Object{grant: false})
			s.member.UpdateSharing(servertest.Object{grant: true})

			assert.Equal(t, http.StatusNotFound, s.server.NewClient("").Get(s.pagePath+"/packet.pdf").Status)
		})
	}
}

func TestAdminRoutes_AreClosedToOtherAdminsAndToMembers(t *testing.T) {
	s := startSharing(t)
	setPath, facilityPath := s.Path+"/requirement-sets/"+s.set.ID.String(), s.Path+"/facilities/"+s.CreateFacility(nil).ID.String()
	waiverPath, detail := s.member.Path+"/waivers/"+s.set.Items[0].ID.String(), s.GetCompliance(s.member)
	// One body that is valid for every write.
	body := servertest.Object{
		"name": "Other", "type": "group", "timeZone": "UTC", "state": "TX", "items": s.set.Items, "role": "admin", "reason": "Other",
		"emails": []string{"other@example.com"}, "memberId": s.member.ID, "memberIds": []uuid.UUID{s.member.ID}, "requirementSetId": s.set.ID,
		"decision": "approved", "reviewToken": detail.Credentials[0].ReviewToken, "expiresInDays": 7,
	}
	pathsByMethod := map[string][]string{
		http.MethodGet:    {s.Path + "/members", s.Path + "/facilities", s.Path + "/requirement-sets", s.Path + "/reviews", s.packetPath + "/pdf", s.packetPath + "/share-links"},
		http.MethodPut:    {s.Path, s.Path + "/owner", setPath, facilityPath, waiverPath, s.member.Path + "/reviews/" + s.credentialID.String()},
		http.MethodPost:   {s.Path + "/invitations", s.Path + "/checklists", s.member.Path + "/packets", s.packetPath + "/fill", s.packetPath + "/share-links"},
		http.MethodPatch:  {s.member.Path},
		http.MethodDelete: {s.Path, setPath, facilityPath, waiverPath, s.member.Path, s.filePath, s.Path + s.packetPath, "/share-links/" + s.linkID.String()},
	}
	for path := range s.listRevealingRoutes() {
		if !strings.HasPrefix(path, s.pagePath) {
			pathsByMethod[http.MethodGet] = append(pathsByMethod[http.MethodGet], path)
		}
	}

	for _, caller := range []*servertest.Client{s.server.CreateOrganization(nil).Admin, s.AddMember().Client, s.InviteUser(s.server.CreateUser(), "admin").Client} {
		caller.Post(s.member.Path+"/files", apiclient.Upload{FileName: "note.pdf", Content: samplefile.BuildPDF("Note", 1)}).AssertNotFound()
		for method, paths := range pathsByMethod {
			for _, path := range paths {
				assert.Equal(t, http.StatusNotFound, caller.Send(method, path, body).Status, "%s %s", method, path)
			}
		}
	}
}

func TestAdminRoutes_RefuseTheIDsOfAnotherOrganization(t *testing.T) {
	s := startSharing(t)
	other := s.server.CreateOrganization(nil)
	movePath := strings.NewReplacer(s.Path, other.Path).Replace
	setBody := servertest.Object{"name": "Other", "items": s.set.Items}

	other.Admin.Get(movePath(s.member.Path) + "/compliance").AssertNotFound()
	other.Admin.Get(movePath(s.filePath) + "/download").AssertNotFound()
	other.Admin.Delete(movePath(s.member.Path)).AssertNotFound()
	other.Admin.Delete(other.Path + s.packetPath).AssertNotFound()
	other.Admin.Delete(other.Path + "/checklists/" + s.GetCompliance(s.member).Checklists[0].ID.String()).AssertNotFound()
	other.Admin.Put(other.Path+"/requirement-sets/"+s.set.ID.String(), setBody).AssertNotFound()
	other.Admin.Put(other.Path+"/requirement-sets/"+uuid.NewString(), setBody).AssertNotFound()
	other.Admin.Put(other.Path+"/facilities/"+s.CreateFacility(nil).ID.String(), servertest.Object{"name": "Other", "state": "OH"}).AssertNotFound()
	other.Admin.Put(other.Path+"/facilities/"+uuid.NewString(), servertest.Object{"name": "Other", "state": "OH", "requirementSetId": s.set.ID}).AssertNotFound()
	other.Admin.Post(other.Path+"/checklists", servertest.Object{"memberIds": []uuid.UUID{s.member.ID}, "requirementSetId": other.CreateRequirementSet(nil).ID}).AssertNotFound()
}
