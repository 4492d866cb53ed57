package form

import (
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/brand"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/pdf"
)

// Lengths in points.
const (
	sectionGap           = 18
	signatureLineGap     = 6
	leftColumnWidth      = 340
	rightColumnWidth     = pdf.ContentWidth - leftColumnWidth
	signatureImageWidth  = 260
	signatureImageHeight = 56
	signatureBlockHeight = 110
	signingRecordHeight  = 226
)

const (
	// maxRowAnswerLength is the number of characters above which an answer takes the width of the page.
	maxRowAnswerLength = 80
	timestampLayout    = "Jan 2, 2006 at 15:04:05 MST"
)

var typedSignatureStyle = pdf.TextStyle{Weight: "SemiBold", Size: 18, Color: brand.PrimaryDark}

func renderPDF(record SigningRecord, signed SignedForm) ([]byte, error) {
	signedOn := calendar.GetDate(record.SignedAt, record.SignedAt.Location()).FormatForDisplay()
	canvas := pdf.NewCanvas(record.Form.Title, lo.Ternary(signed.HasSignature, "Signed ", "Submitted ")+signedOn)
	canvas.AddParagraphs(pdf.SubtitleStyle.Apply(record.OrganizationName), pdf.TitleStyle.Apply(record.Form.Title), pdf.SubtitleStyle.Apply(record.Name))
	canvas.AddSpace(sectionGap)
	if record.Form.Introduction != "" {
		canvas.AddParagraphs(pdf.BodyStyle.Apply(record.Form.Introduction))
		canvas.AddSpace(sectionGap)
	}
	canvas.AddDivider(pdf.ContentWidth)
	for _, field := range record.Form.Fields {
		if isSignatureField(field) && signed.HasSignature {
			drawSignature(canvas, pdf.CaptionStyle.Apply(field.Label), record, signed.SignaturePNG)
			canvas.AddParagraphs(pdf.StrongStyle.Apply(record.Name + " · " + signedOn))
		} else {
			drawAnswer(canvas, field, record.Values[field.Key])
		}
	}
	drawSigningRecord(canvas, record, signed)
	canvas.AddFooters(record.Name+" · "+record.Form.Title, 1, canvas.CountPages())
	return canvas.Encode()
}

func drawAnswer(canvas *pdf.Canvas, field FormField, value any) {
	label, answer := pdf.CaptionStyle.Apply(field.Label), formatAnswer(field, value)
	if utf8.RuneCountInString(answer.Value) > maxRowAnswerLength || strings.Contains(answer.Value+label.Value, "\n") {
		canvas.AddCaptionedBlock(label, pdf.BodyStyle.Apply(answer.Value))
		return
	}
	canvas.AddRow(pdf.NewCell(leftColumnWidth, label), pdf.NewCell(rightColumnWidth, answer))
}

func formatAnswer(field FormField, value any) pdf.Text {
	answer, _ := value.(string)
	switch {
	case isSignatureField(field):
		return pdf.CaptionStyle.Apply("Not signed")
	case field.Type == FormFieldTypeCheck:
		return lo.Ternary(value == true, pdf.StrongStyle.Apply("Checked"), pdf.CaptionStyle.Apply("Not checked"))
	case answer == "":
		return pdf.CaptionStyle.Apply("No answer")
	case field.Type == FormFieldTypeDate:
		return pdf.StrongStyle.Apply(lo.Must(calendar.ParseDate(answer)).FormatForDisplay())
	default:
		return pdf.StrongStyle.Apply(answer)
	}
}

func drawSignature(canvas *pdf.Canvas, label pdf.Text, record SigningRecord, signaturePNG []byte) {
	canvas.AddSpace(sectionGap)
	canvas.KeepTogether(signatureBlockHeight)
	if signaturePNG != nil {
		canvas.AddFigure(label, signaturePNG, signatureImageWidth, signatureImageHeight)
	} else {
		canvas.AddParagraphs(label, typedSignatureStyle.Apply("/s/ "+record.TypedSignature))
	}
	canvas.AddSpace(signatureLineGap)
	canvas.AddDivider(signatureImageWidth)
	canvas.AddSpace(signatureLineGap)
}

func drawSigningRecord(canvas *pdf.Canvas, record SigningRecord, signed SignedForm) {
	method := "Submitted without a signature"
	if signed.HasSignature {
		method = lo.Ternary(signed.SignaturePNG != nil, "Drawn signature", "Typed signature")
	}
	timestamps := lo.Uniq([]string{record.SignedAt.Format(timestampLayout), record.SignedAt.UTC().Format(timestampLayout)})
	canvas.KeepTogether(signingRecordHeight)
	canvas.AddHeading("Signing record")
	canvas.AddRow(
		newCaptionedCell(leftColumnWidth, "Signer", record.Name+"\n"+record.Email),
		newCaptionedCell(rightColumnWidth, "Time", strings.Join(timestamps, "\n")),
	)
	canvas.AddRow(
		newCaptionedCell(leftColumnWidth, "Consent", record.ConsentSentence+"\nGiven from IP address "+record.IPAddress),
		newCaptionedCell(rightColumnWidth, "Method", method),
	)
	canvas.AddRow(newCaptionedCell(pdf.ContentWidth, "SHA-256 of submission "+record.SubmissionID.String(), signed.SHA256))
}

func newCaptionedCell(width float64, caption, value string) pdf.Cell {
	return pdf.NewCell(width, pdf.CaptionStyle.Apply(caption), pdf.BodyStyle.Apply(value))
}
