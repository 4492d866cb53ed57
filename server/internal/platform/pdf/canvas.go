package pdf

import (
	"bytes"
	"fmt"
	"image/color"

	"codeberg.org/go-pdf/fpdf"

	"capnora.app/server/internal/platform/brand"
)

// Page geometry in points.
const (
	letterWidth = 612
	sideMargin  = 48
	// ContentWidth is what the widths of a row's cells add up to.
	ContentWidth  = letterWidth - 2*sideMargin
	contentTop    = 116
	contentBottom = 728
	rowPadding    = 10
	cellGap       = 8
)

// Canvas lays text and rows out from top to bottom on branded Letter pages, adding pages as needed.
type Canvas struct {
	document   *fpdf.Fpdf
	headerNote string
	// cursor is the distance from the top of the last page to the next line.
	cursor float64
}

// Cell is a column of paragraphs in a row.
type Cell struct {
	Width      float64
	Paragraphs []Text
	// IsRightAligned ends each line at the cell's right edge.
	IsRightAligned bool
}

// Position is the top of a row's text.
type Position struct {
	pageNumber int
	top        float64
}

// NewCanvas starts a document. headerNote is shown at the top right of every page.
func NewCanvas(title, headerNote string) *Canvas {
	document := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitPoint, fpdf.PageSizeLetter, "")
	document.SetAutoPageBreak(false, 0)
	document.SetCellMargin(0)
	document.SetTitle(replaceMissingGlyphs(title), true)
	document.SetCreator("Capnora", false)
	for _, weight := range []string{"Regular", "SemiBold", "Bold"} {
		document.AddUTF8FontFromBytes("Inter"+weight, "", readFont(weight))
	}
	canvas := &Canvas{document: document, headerNote: headerNote}
	canvas.addPage()
	return canvas
}

// NewCell returns a Cell of the given width in points.
func NewCell(width float64, paragraphs ...Text) Cell {
	return Cell{Width: width, Paragraphs: paragraphs}
}

// AddSpace moves down by height points.
func (c *Canvas) AddSpace(height float64) {
	c.cursor += height
}

// AddParagraphs writes wrapped text across the page. An empty paragraph takes no space.
func (c *Canvas) AddParagraphs(paragraphs ...Text) {
	for _, line := range c.wrapLines(paragraphs, ContentWidth) {
		c.reserveHeight(line.Style.getLineHeight())
		c.drawLine(sideMargin, c.cursor, line)
		c.cursor += line.Style.getLineHeight()
	}
}

// AddHeading starts a section, on a new page unless its first rows fit.
func (c *Canvas) AddHeading(heading string) {
	const spaceAbove, minSectionHeight = 30, 100
	c.AddSpace(spaceAbove)
	c.reserveHeight(minSectionHeight)
	c.AddParagraphs(HeadingStyle.Apply(heading))
}

// AddRow writes cells side by side above a divider. A row is never split, so it must fit on one page.
func (c *Canvas) AddRow(cells ...Cell) Position {
	cellLines := make([][]Text, len(cells))
	textHeight := 0.0
	for index, cell := range cells {
		cellLines[index] = c.wrapLines(cell.Paragraphs, cell.Width-cellGap)
		cellHeight := 0.0
		for _, line := range cellLines[index] {
			cellHeight += line.Style.getLineHeight()
		}
		textHeight = max(textHeight, cellHeight)
	}
	c.reserveHeight(textHeight + 2*rowPadding)
	position := Position{pageNumber: c.document.PageNo(), top: c.cursor + rowPadding}
	left := float64(sideMargin)
	for index, lines := range cellLines {
		top := position.top
		for _, line := range lines {
			if cells[index].IsRightAligned {
				c.drawRightAligned(left+cells[index].Width, top, line)
			} else {
				c.drawLine(left, top, line)
			}
			top += line.Style.getLineHeight()
		}
		left += cells[index].Width
	}
	c.cursor += textHeight + 2*rowPadding
	c.setStroke(brand.Divider, 1)
	c.document.Line(sideMargin, c.cursor, sideMargin+ContentWidth, c.cursor)
	return position
}

// InsertText writes one line into an earlier row, offset points from its left edge.
func (c *Canvas) InsertText(position Position, offset float64, line Text) {
	c.document.SetPage(position.pageNumber)
	c.drawLine(sideMargin+offset, position.top, line)
	c.document.SetPage(c.CountPages())
}

// CountPages returns the number of pages so far.
func (c *Canvas) CountPages() int {
	return c.document.PageCount()
}

// Encode ends the document and returns it.
func (c *Canvas) Encode() ([]byte, error) {
	var output bytes.Buffer
	if err := c.document.Output(&output); err != nil {
		return nil, fmt.Errorf("encode PDF of %d pages: %w", c.CountPages(), err)
	}
	return output.Bytes(), nil
}

func (c *Canvas) reserveHeight(height float64) {
	if c.cursor+height > contentBottom {
		c.addPage()
	}
}

func (c *Canvas) wrapLines(paragraphs []Text, width float64) []Text {
	var lines []Text
	for _, paragraph := range paragraphs {
		c.setTextStyle(paragraph.Style)
		for _, line := range c.document.SplitText(replaceMissingGlyphs(paragraph.Value), width) {
			lines = append(lines, paragraph.Style.Apply(line))
		}
	}
	return lines
}

func (c *Canvas) drawLine(left, top float64, line Text) {
	const baselineRatio = 1.08
	c.setTextStyle(line.Style)
	c.document.Text(left, top+line.Style.Size*baselineRatio, replaceMissingGlyphs(line.Value))
}

func (c *Canvas) drawRightAligned(right, top float64, line Text) {
	c.setTextStyle(line.Style)
	c.drawLine(right-c.document.GetStringWidth(replaceMissingGlyphs(line.Value)), top, line)
}

func (c *Canvas) setTextStyle(style TextStyle) {
	c.document.SetFont("Inter"+style.Weight, "", style.Size)
	c.document.SetTextColor(splitChannels(style.Color))
}

func (c *Canvas) setStroke(strokeColor color.RGBA, width float64) {
	c.document.SetDrawColor(splitChannels(strokeColor))
	c.document.SetLineWidth(width)
}

func splitChannels(value color.RGBA) (red, green, blue int) {
	return int(value.R), int(value.G), int(value.B)
}
