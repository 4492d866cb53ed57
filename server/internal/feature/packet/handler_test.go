package packet_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

type wallet struct {
	*servertest.Client
	server        *servertest.Server
	credentialIDs []uuid.UUID
}

func createWallet(t *testing.T) *wallet {
	server := servertest.Start(t)
	return &wallet{Client: server.CreateUser(), server: server}
}

func (w *wallet) addCredential(title string, attachments ...[]byte) uuid.UUID {
	fileIDs := lo.Map(attachments, func(content []byte, _ int) uuid.UUID { return w.UploadDocument("scan.pdf", content).ID })
	created := w.CreateCredential(servertest.Object{"title": title, "fileIds": fileIDs})
	w.credentialIDs = append(w.credentialIDs, created.ID)
	return created.ID
}

func (w *wallet) createPacketPath() string {
	w.server.RunJobs()
	return "/packets/" + w.CreatePacket(servertest.Object{"credentialIds": w.credentialIDs}).ID.String()
}

func (w *wallet) buildPDF() []byte {
	return w.Get(w.createPacketPath() + "/pdf").RequireSuccess()
}

func TestPacketPDF_HasTheCoverAndEveryPageInOrder(t *testing.T) {
	owner := createWallet(t)
	owner.addCredential("License", samplefile.BuildPDF("Front", 2), samplefile.BuildPDF("Back", 1))
	owner.addCredential("ACLS", samplefile.BuildPDF("Card", 1))

	pages := servertest.ExtractPageTexts(t, owner.buildPDF())

	firstWords := lo.Map(pages, func(page string, _ int) string { return strings.Fields(page)[0] })
	assert.Equal(t, []string{"Capnora", "Front", "Front", "Back", "Card"}, firstWords)
}

func TestPacketPDF_BookmarksEachItemEvenWithEqualTitles(t *testing.T) {
	owner := createWallet(t)
	owner.addCredential("Giấy phép", samplefile.BuildPDF("First", 2))
	owner.addCredential("Giấy phép", samplefile.BuildPDF("Second", 1))

	bookmarks, err := api.Bookmarks(t.Context(), bytes.NewReader(owner.buildPDF()), model.NewStatelessConfiguration())

	require.NoError(t, err)
	actual := lo.Map(bookmarks, func(bookmark pdf.Bookmark, _ int) string { return fmt.Sprint(bookmark.Title, " ", bookmark.PageFrom) })
	assert.Equal(t, []string{"Contents 1", "Giấy phép 2", "Giấy phép 4"}, actual)
}

func TestPacketPDF_NumbersPagesAfterAnIndexOfSeveralPages(t *testing.T) {
	owner := createWallet(t)
	owner.addCredential("ACLS", samplefile.BuildPDF("Card", 1))
	for range 40 {
		owner.addCredential("Credit")
	}

	pages := servertest.ExtractPageTexts(t, owner.buildPDF())

	require.Greater(t, len(pages), 2)
	assert.Contains(t, strings.Split(pages[0], "\r\n"), fmt.Sprint(len(pages)))
}

func TestPacketPDF_PrintsDiacritics(t *testing.T) {
	owner := createWallet(t)
	owner.Patch("/me", servertest.Object{"name": "Nguye\u0302\u0303n Łukasz"}).RequireSuccess()
	owner.addCredential("ACLS")

	assert.Contains(t, servertest.ExtractPageTexts(t, owner.buildPDF())[0], "Nguyễn Łukasz, CRNA")
}

func TestPacketPDF_SubstitutesCharactersThatTheFontLacks(t *testing.T) {
	owner := createWallet(t)
	owner.addCredential("A 💉 麻 \uffff (\\) \u202e\x07Z "+strings.Repeat("W", 150), samplefile.BuildPDF("Card", 1))

	assert.Contains(t, servertest.ExtractPageTexts(t, owner.buildPDF())[0], `A [□ Ma □] (\) Z`)
}

func TestPacketPDF_PrintsTheHoursOfACredit(t *testing.T) {
	owner := createWallet(t)
	credit := owner.CreateCredential(servertest.Object{"category": "ceu", "issuer": "AANA", "ceuHours": 1.5, "issuedOn": "2026-03-04"})
	owner.credentialIDs = []uuid.UUID{credit.ID}

	assert.Contains(t, servertest.ExtractPageTexts(t, owner.buildPDF())[0], "AANA · 1.5 hours · Mar 4, 2026")
}

func TestPacketPDF_KeepsTheValuesOfTwoCopiesOfOneForm(t *testing.T) {
	owner := createWallet(t)
	owner.addCredential("W-9", samplefile.BuildFilledForm("Alice"), samplefile.BuildFilledForm("Bob"))

	assert.Equal(t, []string{"Alice", "Bob"}, servertest.ExtractPageTexts(t, owner.buildPDF())[1:])
}

func TestPacketPDF_PutsANoticeInPlaceOfADamagedFile(t *testing.T) {
	owner := createWallet(t)
	owner.addCredential("ACLS", []byte("%PDF-1.7\ntruncated"))

	assert.Contains(t, servertest.ExtractPageTexts(t, owner.buildPDF())[1], "This file couldn’t be included")
}

func TestPacketPDF_FollowsARenewal(t *testing.T) {
	owner := createWallet(t)
	credentialID := owner.addCredential("ACLS", samplefile.BuildPDF("Old card", 1))
	path := owner.createPacketPath()
	newCard := owner.UploadDocument("new.pdf", samplefile.BuildPDF("New card", 1))
	owner.PutCredential(credentialID, servertest.Object{"versionId": uuid.New(), "fileIds": []uuid.UUID{newCard.ID}}).RequireSuccess()
	owner.server.RunJobs()

	assert.Contains(t, servertest.ExtractPageTexts(t, owner.Get(path+"/pdf").RequireSuccess())[1], "New card")
}

func TestPacketPDF_WaitsForAPendingFile(t *testing.T) {
	owner := createWallet(t)
	// A cold converter can take longer to start than a build waits.
	owner.addCredential("BLS", samplefile.BuildPDF("First", 1))
	owner.server.RunJobs()
	pending := owner.UploadDocument("card.pdf", samplefile.BuildPDF("Card", 3))
	created := owner.CreatePacket(servertest.Object{"documentIds": []uuid.UUID{pending.ID}})

	response := lo.Async(func() servertest.Response { return owner.Get("/packets/" + created.ID.String() + "/pdf") })
	owner.server.RunJobs()

	assert.Len(t, servertest.ExtractPageTexts(t, (<-response).RequireSuccess()), 4)
}

func TestPacketPDF_OpensOnlyWithTheExportPassword(t *testing.T) {
	owner := createWallet(t)
	owner.addCredential("ACLS", samplefile.BuildPDF("Card", 1))
	owner.Header.Set("Capnora-Pdf-Password", "s3cret!")

	content := owner.buildPDF()

	_, err := servertest.ExtractProtectedPageTexts(content, "")
	require.ErrorIs(t, err, pdf.ErrPassword)
	pages, err := servertest.ExtractProtectedPageTexts(content, "s3cret!")
	require.NoError(t, err)
	assert.Contains(t, pages[1], "Card")
}

func TestGetPacketContents_ReportsThePagesOfEachItem(t *testing.T) {
	owner := createWallet(t)
	expected := []packet.PacketItem{
		{ID: owner.addCredential("License", samplefile.BuildPDF("License", 2)), Title: "License", FirstPageNumber: new(2), PageCount: 2},
		{ID: owner.addCredential("BLS"), Title: "BLS"},
		{ID: owner.addCredential("ACLS", samplefile.BuildPDF("Card", 1)), Title: "ACLS", FirstPageNumber: new(4), PageCount: 1},
	}

	assert.Equal(t, expected, servertest.DecodeItems[packet.PacketItem](owner.Get(owner.createPacketPath()+"/contents")))
}

func TestDownloadPacketPageImage_RendersTheAttachmentAtThatPage(t *testing.T) {
	owner := createWallet(t)
	scan := owner.UploadDocument("scan.pdf", samplefile.BuildPDF("Card", 2))
	created := owner.CreatePacket(servertest.Object{"documentIds": []uuid.UUID{scan.ID}})
	owner.server.RunJobs()
	expected := owner.Get("/files/" + scan.ID.String() + "/pages/2").RequireSuccess()

	assert.Equal(t, expected, owner.Get("/packets/"+created.ID.String()+"/pages/3").RequireSuccess())
}

func TestPutPacket_RefusesASelectionOverTheSizeLimit(t *testing.T) {
	owner := createWallet(t)
	owner.addCredential("ACLS", samplefile.BuildPDF("Card", 1))
	owner.server.ExecSQL("UPDATE documents SET pdf_size_bytes = $1", 200<<20+1)

	response := owner.PutRecord("/packets", uuid.New(), servertest.Object{"name": "Large", "credentialIds": owner.credentialIDs})

	response.AssertProblem(http.StatusUnprocessableEntity, "packet_too_large")
}

func TestPutPacket_RefusesAnotherUsersRecords(t *testing.T) {
	owner := createWallet(t)
	other := owner.server.CreateUser()
	foreignIDs := map[string]uuid.UUID{
		"credentialIds": owner.addCredential("ACLS"),
		"documentIds":   owner.UploadDocument("scan.pdf", samplefile.BuildPDF("Card", 1)).ID,
	}

	for field, id := range foreignIDs {
		other.PutRecord("/packets", uuid.New(), servertest.Object{"name": "Mine", field: []uuid.UUID{id}}).AssertNotFound()
	}
}

func TestPackets_AreHiddenFromOtherUsers(t *testing.T) {
	owner := createWallet(t)
	path, other := "/packets/"+owner.CreatePacket(nil).ID.String(), owner.server.CreateUser()

	assert.Empty(t, servertest.DecodeItems[packet.Packet](other.Get("/packets")))
	for _, suffix := range []string{"", "/pdf", "/contents", "/pages/1"} {
		other.Get(path + suffix).AssertNotFound()
	}
	other.Delete(path).AssertNotFound()
}

func TestDeleteCredential_RemovesItFromPackets(t *testing.T) {
	owner := createWallet(t)
	deletedID, keptID := owner.addCredential("ACLS"), owner.addCredential("BLS")
	path := owner.createPacketPath()

	owner.Delete("/credentials/" + deletedID.String()).RequireSuccess()

	assert.Equal(t, []uuid.UUID{keptID}, servertest.Decode[packet.Packet](owner.Get(path)).CredentialIds)
}
