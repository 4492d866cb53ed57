package samplefile

import (
	"fmt"
	"strings"
)

// ApplicationField is a text field of BuildApplication. Its texts are ASCII with balanced parentheses.
type ApplicationField struct {
	Name, Tooltip string
	// Caption is printed above the field.
	Caption string
}

// BuildApplication returns a one-page form with the text fields in two columns, followed by a checkbox "attests",
// a radio group "Takes call" with the values Yes and No, and a list "Staff category" with Active and Locum.
func BuildApplication(title string, fields ...ApplicationField) []byte {
	const radioGroupNumber, firstWidgetNumber = 8, 9
	const buttonAppearance = "/AS /Off /AP << /N << /%s 6 0 R /Off 7 0 R >> >>"
	content := fmt.Sprintf("0.5 G BT /Helv 18 Tf 50 730 Td (%s) Tj ET\n", title)
	var widgets, widgetReferences []string
	addWidget := func(left, bottom, width, height int, entries string) (reference string) {
		content += fmt.Sprintf("%d %d %d %d re S\n", left, bottom, width, height)
		reference = fmt.Sprintf("%d 0 R", firstWidgetNumber+len(widgets))
		widgets = append(widgets, fmt.Sprintf("<< /Type /Annot /Subtype /Widget /F 4 /Rect [%d %d %d %d] %s >>", left, bottom, left+width, bottom+height, entries))
		widgetReferences = append(widgetReferences, reference)
		return reference
	}
	addCaption := func(left, bottom int, caption string) {
		content += fmt.Sprintf("BT /Helv 9 Tf %d %d Td (%s) Tj ET\n", left, bottom, caption)
	}

	fieldReferences := []string{fmt.Sprintf("%d 0 R", radioGroupNumber)}
	for index, field := range fields {
		left, bottom := 50+index%2*266, 670-index/2*46
		addCaption(left, bottom+26, field.Caption)
		fieldReferences = append(fieldReferences, addWidget(left, bottom, 246, 22, fmt.Sprintf("/FT /Tx /T (%s) /TU (%s)", field.Name, field.Tooltip)))
	}
	bottom := 670 - (len(fields)+1)/2*46
	addCaption(68, bottom+3, "I attest that this application is complete")
	checkbox := addWidget(50, bottom, 12, 12, "/FT /Btn /T (attests) "+fmt.Sprintf(buttonAppearance, "Yes"))
	addCaption(50, bottom-27, "Takes call")
	var radioReferences []string
	for index, value := range []string{"Yes", "No"} {
		addCaption(138+index*60, bottom-27, value)
		entries := fmt.Sprintf("/Parent %d 0 R "+buttonAppearance, radioGroupNumber, value)
		radioReferences = append(radioReferences, addWidget(120+index*60, bottom-30, 12, 12, entries))
	}
	addCaption(50, bottom-54, "Staff category")
	list := addWidget(50, bottom-80, 246, 22, "/FT /Ch /Ff 131072 /T (Staff category) /Opt [(Active) (Locum)]")

	return AssemblePDF(append([]string{
		fmt.Sprintf("<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [%s] /DA (/Helv 11 Tf 0 g) /DR << /Font << /Helv 5 0 R >> >> >> >>",
			strings.Join(append(fieldReferences, checkbox, list), " ")),
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		fmt.Sprintf("<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /Helv 5 0 R >> >> /Annots [%s] >>",
			strings.Join(widgetReferences, " ")),
		formatStream("", content),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
		formatStream("/Subtype /Form /BBox [0 0 12 12] /Resources << /Font << /Helv 5 0 R >> >>", "BT /Helv 10 Tf 3 2 Td (X) Tj ET"),
		formatStream("/Subtype /Form /BBox [0 0 12 12]", ""),
		fmt.Sprintf("<< /FT /Btn /Ff 49152 /T (Takes call) /Kids [%s] >>", strings.Join(radioReferences, " ")),
	}, widgets...)...)
}

func formatStream(entries, content string) string {
	return fmt.Sprintf("<< %s /Length %d >>\nstream\n%s\nendstream", entries, len(content), content)
}
