package form

import (
	"github.com/samber/lo"

	"capnora.app/server/internal/platform/brand"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/pdf"
)

// Lengths in points.
const (
	answerGap            = 12
	recordLabelWidth     = 96
	signatureImageWidth  = 260
	signatureImageHeight = 64
)

var answerStyle = pdf.TextStyle{Weight: "SemiBold", Size: 11, Color: brand.Text}

func renderPDF(record SigningRecord, signed SignedForm) ([]byte, error) {
	canvas := pdf.NewCanvas(record.Form.Title, lo.Ternary(signed.HasSignature, "Signed form", "Completed form"))
	canvas.AddParagraphs(pdf.TitleStyle.Apply(record.Form.Title), pdf.SubtitleStyle.Apply(record.OrganizationName))
	canvas.AddSpace(answerGap)
	canvas.AddParagraphs(pdf.BodyStyle.Apply(record.Form.Introduction))
	// Answers are paragraphs, because a row cannot continue on the next page.
	for _, field := range record.Form.Fields {
		canvas.AddSpace(answerGap)
		label := pdf.CaptionStyle.Apply(field.Label)
		switch {
		case isSignatureField(field) && signed.SignaturePNG != nil:
			canvas.AddFigure(label, signed.SignaturePNG, signatureImageWidth, signatureImageHeight)
		case isSignatureField(field) && signed.HasSignature:
			canvas.AddParagraphs(label, pdf.HeadingStyle.WithColor(brand.PrimaryDark).Apply("/s/ "+record.TypedSignature))
		default:
			canvas.AddParagraphs(label, answerStyle.Apply(formatAnswer(field, record.Values[field.Key])))
		}
	}
	drawSigningRecord(canvas, record, signed)
	canvas.AddFooters(record.Form.Title+" · "+record.Name, 1, canvas.CountPages())
	return canvas.Encode()
}

func formatAnswer(field FormField, value any) string {
	answer, _ := value.(string)
	switch {
	case isSignatureField(field):
		return "Not signed"
	case field.Type == FormFieldTypeCheck:
		return lo.Ternary(value == true, "Checked", "Not checked")
	case answer == "":
		return "No answer"
	case field.Type == FormFieldTypeDate:
		return lo.Must(calendar.ParseDate(answer)).FormatForDisplay()
	default:
		return answer
	}
}

func drawSigningRecord(canvas *pdf.Canvas, record SigningRecord, signed SignedForm) {
	method := "Submitted without a signature"
	if signed.HasSignature {
		method = lo.Ternary(signed.SignaturePNG != nil, "Drawn signature", "Typed signature")
	}
	canvas.AddHeading("Signing record")
	for _, row := range []struct{ label, value string }{
		{"Signer", record.Name + " · " + record.Email},
		{"Time", record.SignedAt.UTC().Format("Jan 2, 2006 at 15:04:05 MST")},
		{"Method", method + " from IP address " + record.IPAddress},
		{"Consent", record.ConsentSentence},
		{"Submission", record.SubmissionID.String()},
		{"SHA-256", signed.SHA256},
	} {
		canvas.AddRow(
			pdf.NewCell(recordLabelWidth, pdf.CaptionStyle.Apply(row.label)),
			pdf.NewCell(pdf.ContentWidth-recordLabelWidth, pdf.BodyStyle.Apply(row.value)),
		)
	}
}
