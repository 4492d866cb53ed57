package vault_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/report"
	"capnora.app/server/internal/feature/vault"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/samplefile"
)

var twoPages = samplefile.BuildPDF("Card", 2)

func shareFile(t *testing.T, content []byte) (group servertest.Organization, member servertest.Member, filePath string) {
	server := servertest.Start(t)
	group = server.CreateOrganization(nil)
	member = group.AddMember()
	documentID := member.UploadDocument("card", content).ID
	server.RunJobs()
	member.ShareCredential(servertest.Object{"fileIds": []uuid.UUID{documentID}})
	return group, member, group.Path + "/files/" + documentID.String()
}

func TestDownloadVaultFile_CarriesNoPhotoLocation(t *testing.T) {
	group, _, filePath := shareFile(t, samplefile.AddEXIF(samplefile.BuildPhoto(64, 48), 1))

	assert.NotContains(t, string(group.Admin.Get(filePath+"/download").RequireSuccess()), string(samplefile.GPSLatitude))
}

func TestAccessHistory_ShowsOneViewForAllPagesAndEachDownload(t *testing.T) {
	group, member, filePath := shareFile(t, twoPages)

	for _, subpath := range []string{"/pages/1", "/pages/2", "/download"} {
		group.Admin.Get(filePath + subpath).RequireSuccess()
	}

	events := servertest.DecodeItems[report.ActivityEvent](member.Get(member.MembershipPath + "/activity"))
	assert.Equal(t, []string{"document.downloaded", "document.viewed", "credential.granted"}, []string{events[0].Action, events[1].Action, events[2].Action})
}

func TestListVaultEntries_TreatsWildcardsAsText(t *testing.T) {
	group, _, _ := shareFile(t, twoPages)

	assert.Empty(t, servertest.DecodeItems[vault.VaultEntry](group.Admin.Get(group.Path+"/files?search=c_rd")))
}

func TestListVaultEntries_PagesThroughMembersWithTheSameName(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	var expected, actual []uuid.UUID
	for _, name := range []string{"Sam Lee", "sam lee", "Ana Diaz"} {
		member := group.AddUser(server.CreateUserWith(servertest.Profile{Name: name}))
		for range 2 {
			upload := apiclient.Upload{FileName: "Contract.pdf", Content: twoPages}
			expected = append(expected, servertest.Decode[vault.VaultEntry](group.Admin.Post(member.Path+"/files", upload)).ID)
		}
	}

	for cursorQuery := ""; ; {
		page := servertest.Decode[vault.ListVaultEntries200JSONResponse](group.Admin.Get(group.Path + "/files?limit=1" + cursorQuery))
		actual = append(actual, page.Items[0].ID)
		if page.NextCursor == nil {
			break
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestDeleteMemberFile_RefusesAMembersDocument(t *testing.T) {
	group, _, filePath := shareFile(t, twoPages)

	group.Admin.Delete(filePath).AssertProblem(http.StatusConflict, "not_deletable")
}

func TestMemberFile_SurvivesThePurgeOfItsUploaderAndSubject(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	admin := group.AddUser(server.CreateUserWith(servertest.Profile{Password: "correct horse"}))
	group.Admin.Patch(admin.Path, servertest.Object{"role": "admin"}).RequireSuccess()
	entry := servertest.Decode[vault.VaultEntry](admin.Post(admin.Path+"/files", apiclient.Upload{FileName: "Contract.pdf", Content: twoPages}))

	admin.Send(http.MethodDelete, "/me", servertest.Object{"password": "correct horse"}).RequireSuccess()
	server.Clock.Advance(30 * 24 * time.Hour)
	server.RunPeriodicJobs()

	assert.Equal(t, "Former member", group.GetCompliance(admin).Member.Name)
	assert.Equal(t, twoPages, group.Admin.Get(group.Path+"/files/"+entry.ID.String()+"/download").RequireSuccess())
}
