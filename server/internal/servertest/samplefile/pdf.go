// Package samplefile generates the files that tests, seeds and benchmarks upload.
package samplefile

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"codeberg.org/go-pdf/fpdf"
	"github.com/samber/lo"

	"capnora.app/server/internal/platform/pdf"
)

// Certificate is the text of a made-up certificate.
type Certificate struct {
	Title     string
	Issuer    string
	Holder    string
	Details   []string
	PageCount int
}

// BuildCertificate returns a PDF of at least one page. Each page ends with "Sample certificate, page N".
func BuildCertificate(certificate Certificate) []byte {
	document := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitPoint, fpdf.PageSizeLetter, "")
	encodeText := document.UnicodeTranslatorFromDescriptor("")
	document.SetMargins(70, 150, 70)
	document.SetDrawColor(150, 124, 60)
	document.SetTextColor(30, 41, 59)
	writeLine := func(style string, size float64, line string) {
		document.SetFont("Times", style, size)
		document.MultiCell(0, size*1.3, encodeText(line), "", "C", false)
		document.Ln(size)
	}
	for pageIndex := range max(certificate.PageCount, 1) {
		document.AddPage()
		document.SetLineWidth(5)
		document.Rect(30, 30, 552, 732, "D")
		document.SetLineWidth(1)
		document.Rect(40, 40, 532, 712, "D")
		document.Circle(306, 620, 42, "D")
		document.Circle(306, 620, 35, "D")
		writeLine("B", 18, certificate.Issuer)
		writeLine("B", 34, certificate.Title)
		writeLine("I", 15, "Issued to")
		writeLine("B", 26, certificate.Holder)
		for _, detail := range certificate.Details {
			writeLine("", 14, detail)
		}
		document.SetY(700)
		writeLine("I", 10, fmt.Sprintf("Sample certificate, page %d", pageIndex+1))
	}
	var output bytes.Buffer
	lo.Must0(document.Output(&output))
	return output.Bytes()
}

// BuildPDF returns a certificate with only a title.
func BuildPDF(title string, pageCount int) []byte {
	return BuildCertificate(Certificate{Title: title, PageCount: pageCount})
}

// EncryptPDF returns content protected by a user password.
func EncryptPDF(content []byte, password string) []byte {
	var output bytes.Buffer
	lo.Must0(pdf.Merge(context.Background(), &output, []io.ReadSeeker{bytes.NewReader(content)}, pdf.MergeOptions{Password: password}))
	return output.Bytes()
}

// BuildFilledForm returns an A4 form whose one text field holds value and has no appearance stream.
func BuildFilledForm(value string) []byte {
	return AssemblePDF(
		"<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [4 0 R] /NeedAppearances true /DR << /Font << /Helv 5 0 R >> >> >> >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 595 842] >>",
		"<< /Type /Page /Parent 2 0 R /Annots [4 0 R] >>",
		"<< /Type /Annot /Subtype /Widget /FT /Tx /F 4 /T (name) /V ("+value+") /DA (/Helv 12 Tf 0 g) /Rect [50 810 300 830] >>",
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
	)
}

// BuildPDFWithEmbeddedFile returns a blank page that carries payload as an uncompressed attachment.
func BuildPDFWithEmbeddedFile(payload string) []byte {
	return AssemblePDF(
		"<< /Type /Catalog /Pages 2 0 R /Names << /EmbeddedFiles << /Names [(notes.txt) 4 0 R] >> >> >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Annots [<< /Subtype /FileAttachment /Rect [9 9 29 29] /FS 4 0 R >>] >>",
		"<< /Type /Filespec /F (notes.txt) /EF << /F 5 0 R >> >>",
		fmt.Sprintf("<< /Type /EmbeddedFile /Length %d >>\nstream\n%s\nendstream", len(payload), payload),
	)
}

// AssemblePDF numbers objects from 1 and adds the cross-reference table. The first object is the catalog.
func AssemblePDF(objects ...string) []byte {
	content := []byte("%PDF-1.7\n")
	table := fmt.Appendf(nil, "xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		table = fmt.Appendf(table, "%010d 00000 n \n", len(content))
		content = fmt.Appendf(content, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(content, "%strailer\n<< /Root 1 0 R /Size %d >>\nstartxref\n%d\n%%%%EOF\n", table, len(objects)+1, len(content))
}
