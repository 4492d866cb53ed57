package packet

import (
	"image/color"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/brand"
	"capnora.app/server/internal/platform/pdf"
)

// Widths of the index columns, in points.
const (
	titleWidth   = 200
	numberWidth  = 100
	expiresWidth = 90
	statusWidth  = 80
	pageOffset   = titleWidth + numberWidth + expiresWidth + statusWidth
)

var statusColors = map[apitypes.CredentialStatus]color.RGBA{
	apitypes.CredentialStatusValid:    brand.Success,
	apitypes.CredentialStatusExpiring: brand.Warning,
	apitypes.CredentialStatusExpired:  brand.Danger,
}

var noticeReasons = map[document.ProcessingState]string{
	document.ProcessingStatePasswordProtected: "It is protected by a password.",
	document.ProcessingStateUnsupported:       "Its format can’t be merged into a PDF.",
	document.ProcessingStateFailed:            "It couldn’t be opened.",
}

// FormatOwnerDetails returns the line under the owner's name, such as "NPI 1234567893 · Texas".
func (c Contents) FormatOwnerDetails() string {
	var details []string
	if c.Owner.Npi != nil {
		details = append(details, "NPI "+*c.Owner.Npi)
	}
	if c.Owner.HomeState != nil {
		details = append(details, apitypes.StateNames[*c.Owner.HomeState])
	}
	return strings.Join(details, " · ")
}

// FormatDetails returns the line under an item's title, such as "AANA · 1.5 hours · Mar 4, 2026" for a credit.
func (i Item) FormatDetails() string {
	if i.Credential == nil {
		return "Document"
	}
	details := []string{lo.FromPtr(i.Credential.Issuer)}
	if hours := i.Credential.CeuHours; hours != nil {
		details = append(details, strconv.FormatFloat(*hours, 'f', -1, 64)+lo.Ternary(*hours == 1, " hour", " hours"))
		if i.Credential.IssuedOn != nil {
			details = append(details, i.Credential.IssuedOn.FormatForDisplay())
		}
	}
	return strings.Join(lo.Compact(details), " · ")
}

// FormatExpiry returns the text of the Expires column.
func (i Item) FormatExpiry() string {
	switch {
	case i.Credential == nil:
		return ""
	case i.Credential.ExpiresOn == nil:
		return "No expiry"
	default:
		return i.Credential.ExpiresOn.FormatForDisplay()
	}
}

func drawCover(contents Contents) *pdf.Canvas {
	canvas := newCanvas(contents)
	canvas.AddParagraphs(
		pdf.SubtitleStyle.Apply(formatCoverLabel(contents.Name)),
		pdf.TitleStyle.Apply(account.FormatProfessionalName(contents.Owner)),
		pdf.SubtitleStyle.Apply(contents.FormatOwnerDetails()),
	)
	return canvas
}

// formatCoverLabel says what the document is, unless packetName already does.
func formatCoverLabel(packetName string) string {
	if strings.Contains(strings.ToLower(packetName), "packet") {
		return packetName
	}
	return "Credential packet · " + packetName
}

// drawIndex leaves the Page column empty and returns the position of each item's row.
func drawIndex(canvas *pdf.Canvas, contents Contents) []pdf.Position {
	if len(contents.Items)+len(contents.MissingTitles) == 0 {
		return nil
	}
	canvas.AddHeading("Contents")
	label := pdf.StrongStyle.WithColor(brand.SecondaryText)
	canvas.AddRow(
		pdf.NewCell(titleWidth, label.Apply("Credential")), pdf.NewCell(numberWidth, label.Apply("Number")),
		pdf.NewCell(expiresWidth, label.Apply("Expires")), pdf.NewCell(statusWidth, label.Apply("Status")),
		pdf.NewCell(pdf.ContentWidth-pageOffset, label.Apply("Page")),
	)
	positions := lo.Map(contents.Items, func(item Item, _ int) pdf.Position { return canvas.AddRow(buildIndexCells(item)...) })
	for _, title := range contents.MissingTitles {
		canvas.AddRow(
			pdf.NewCell(pageOffset-statusWidth, pdf.StrongStyle.Apply(title)),
			pdf.NewCell(statusWidth, pdf.StrongStyle.WithColor(brand.Warning).Apply("Not included")),
		)
	}
	return positions
}

func buildIndexCells(item Item) []pdf.Cell {
	title, details := pdf.StrongStyle.Apply(item.Title), pdf.CaptionStyle.Apply(item.FormatDetails())
	if item.Credential == nil {
		return []pdf.Cell{pdf.NewCell(pageOffset, title, details)}
	}
	status := item.Credential.Status
	return []pdf.Cell{
		pdf.NewCell(titleWidth, title, details),
		pdf.NewCell(numberWidth, pdf.BodyStyle.Apply(lo.FromPtr(item.Credential.Number))),
		pdf.NewCell(expiresWidth, pdf.BodyStyle.Apply(item.FormatExpiry())),
		pdf.NewCell(statusWidth, pdf.StrongStyle.WithColor(statusColors[status]).Apply(apitypes.StatusLabels[status])),
	}
}

func drawPageNumbers(layout Layout, indexRows []pdf.Position) {
	for index, pageNumber := range layout.itemPageNumbers {
		cell := pdf.StrongStyle.WithColor(brand.Primary).Apply(strconv.Itoa(pageNumber))
		if pageNumber == 0 {
			cell = pdf.CaptionStyle.Apply("No file")
		}
		layout.cover.InsertText(indexRows[index], pageOffset, cell)
	}
	layout.cover.AddFooters(formatFooterNote(layout.contents), 1, layout.PageCount)
}

// drawNotice returns the page that stands in for an attachment without a rendition.
func drawNotice(layout Layout, missing placement) ([]byte, error) {
	canvas := newCanvas(layout.contents)
	canvas.AddParagraphs(pdf.SubtitleStyle.Apply(missing.itemTitle), pdf.TitleStyle.Apply("This file couldn’t be included"))
	canvas.AddHeading(missing.attachment.Name)
	reason := noticeReasons[document.ProcessingState(missing.attachment.ProcessingState)]
	canvas.AddParagraphs(pdf.SubtitleStyle.Apply(reason + " Ask the sender for another copy."))
	canvas.AddFooters(formatFooterNote(layout.contents), missing.firstPageNumber, layout.PageCount)
	return canvas.Encode()
}

func newCanvas(contents Contents) *pdf.Canvas {
	return pdf.NewCanvas(contents.Name, "Prepared "+contents.Today.FormatForDisplay())
}

func formatFooterNote(contents Contents) string {
	return contents.Owner.Name + " · Confidential"
}
