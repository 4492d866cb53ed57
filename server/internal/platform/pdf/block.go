package pdf

import "capnora.app/server/internal/platform/brand"

// KeepTogether starts a new page unless the next height points fit on this one.
func (c *Canvas) KeepTogether(height float64) {
	c.reserveHeight(height)
}

// AddCaptionedBlock writes caption and body across the page, above a divider. Unlike a row, it continues on later
// pages. The caption stays with the first lines of body.
func (c *Canvas) AddCaptionedBlock(caption, body Text) {
	const minBodyLineCount = 2
	c.reserveHeight(rowPadding + c.measureHeight(caption) + minBodyLineCount*body.Style.getLineHeight())
	c.AddSpace(rowPadding)
	c.AddParagraphs(caption, body)
	c.AddSpace(rowPadding)
	c.AddDivider(ContentWidth)
}

// AddDivider draws a line of width points from the left margin.
func (c *Canvas) AddDivider(width float64) {
	c.setStroke(brand.Divider, 1)
	c.document.Line(sideMargin, c.cursor, sideMargin+width, c.cursor)
}

func (c *Canvas) measureHeight(paragraph Text) float64 {
	return float64(len(c.wrapLines([]Text{paragraph}, ContentWidth))) * paragraph.Style.getLineHeight()
}
