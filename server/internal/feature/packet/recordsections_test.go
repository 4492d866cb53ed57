package packet_test

import (
	"fmt"
	"html"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

func createProfessionalRecord(t *testing.T) *wallet {
	owner := createWallet(t)
	owner.PutRecord("/resumes", uuid.New(), servertest.Object{"headline": "Cardiac <b>CRNA</b>"}).RequireSuccess()
	owner.PutRecord("/work-history", uuid.New(), servertest.Object{"title": "Staff CRNA", "employer": "Lakeside Anesthesia", "start": "2023-09-01"}).RequireSuccess()
	owner.PutRecord("/education", uuid.New(), servertest.Object{"degree": "PhD", "institution": "Riverbend University", "start": "2024-01-08", "end": "2027-05-14"}).RequireSuccess()
	owner.PutCase(servertest.Object{"date": "2019-03-04", "hours": 1.25}).RequireSuccess()
	return owner
}

// renderSections returns the HTML of the public page and the text of the PDF.
func renderSections(t *testing.T, owner *wallet, sections ...string) (page, pdfText string) {
	_, pagePath := owner.CreateShareLink(owner.CreatePacket(servertest.Object{"sections": sections}).ID, nil)
	pageTexts := servertest.ExtractPageTexts(t, owner.Get(pagePath+"/packet.pdf").RequireSuccess())
	// Text extraction returns a no-break space as a space.
	page = strings.ReplaceAll(string(owner.Get(pagePath).RequireSuccess()), "\u00a0", " ")
	return page, strings.Join(pageTexts, "\n")
}

func TestRecordSections_AgreeOnThePageAndInThePDF(t *testing.T) {
	page, pdfText := renderSections(t, createProfessionalRecord(t), "summary", "work_history", "education", "case_totals")

	for _, expected := range []string{"Cardiac <b>CRNA</b>", "Lakeside Anesthesia", "Sep 2023 to present", "Expected May 2027", "Hours: 1.25", "General (1)"} {
		assert.Contains(t, page, html.EscapeString(expected))
		assert.Contains(t, pdfText, expected)
	}
}

func TestRecordSections_LeaveOutWhatWasNotSelected(t *testing.T) {
	page, pdfText := renderSections(t, createProfessionalRecord(t), "education")

	assert.NotRegexp(t, "Cardiac|Lakeside|Case totals", page+pdfText)
}

func TestRecordSections_FormatAPeriodLikeTheResume(t *testing.T) {
	for expected, period := range map[string]servertest.Object{
		"Starts Sep 2027": {"start": "2027-09-01"},
		"Mar 2026":        {"start": "2026-03-02", "end": "2026-03-27"},
	} {
		t.Run(expected, func(t *testing.T) {
			owner := createWallet(t)
			owner.PutRecord("/work-history", uuid.New(), lo.Assign(period, servertest.Object{"title": "Locum", "employer": "Lakeside"})).RequireSuccess()

			page, _ := renderSections(t, owner, "work_history")

			assert.Contains(t, page, "<span>"+expected+"</span>")
		})
	}
}

func TestRecordSections_CountAsItems(t *testing.T) {
	page, _ := renderSections(t, createWallet(t), "education", "work_history")

	assert.Contains(t, page, "2 items")
}

func TestRecordSections_AloneOfferNoZIP(t *testing.T) {
	page, _ := renderSections(t, createWallet(t), "education")

	assert.NotContains(t, page, "packet.zip")
}

func TestRecordSections_ShowNoCaseDate(t *testing.T) {
	_, pdfText := renderSections(t, createProfessionalRecord(t), "case_totals")

	assert.NotContains(t, pdfText, "2019")
}

func TestRecordSections_SayWhenNothingIsRecorded(t *testing.T) {
	_, pdfText := renderSections(t, createWallet(t), "work_history")

	assert.Contains(t, pdfText, "Nothing recorded yet.")
}

func TestRecordSections_MoveAttachmentsToLaterPages(t *testing.T) {
	owner := createWallet(t)
	credentialID := owner.addCredential("ACLS", samplefile.BuildPDF("Card", 1))
	for index := range 20 {
		fields := servertest.Object{"title": fmt.Sprint("Locum ", index), "employer": "Lakeside", "start": "2023-09-01", "notes": strings.Repeat("x\n", 100)}
		owner.PutRecord("/work-history", uuid.New(), fields).RequireSuccess()
	}
	owner.server.RunJobs()
	path := "/packets/" + owner.CreatePacket(servertest.Object{"credentialIds": []uuid.UUID{credentialID}, "sections": []string{"work_history"}}).ID.String()

	pageNumber := *servertest.Decode[packet.PacketContents](owner.Get(path + "/contents")).Items[0].FirstPageNumber

	assert.Greater(t, pageNumber, 3)
	assert.Contains(t, servertest.ExtractPageTexts(t, owner.Get(path+"/pdf").RequireSuccess())[pageNumber-1], "Card")
}
