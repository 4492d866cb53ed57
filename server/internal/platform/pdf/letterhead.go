package pdf

import (
	"fmt"

	"capnora.app/server/internal/platform/brand"
)

const (
	topBarHeight    = 10
	headerTop       = 57
	logoSize        = 22
	footerTop       = 748
	footerNoteWidth = 400
)

var (
	wordmarkStyle = TextStyle{Weight: "SemiBold", Size: 14, Color: brand.PrimaryDark}
	footerStyle   = TextStyle{Weight: "Regular", Size: 9, Color: brand.SecondaryText}
)

// AddFooters numbers the pages as part of a document of totalPageCount pages. Call it after the last content.
func (c *Canvas) AddFooters(note string, firstPageNumber, totalPageCount int) {
	noteLines := c.wrapLines([]Text{footerStyle.Apply(note)}, footerNoteWidth)
	for pageIndex := range c.CountPages() {
		c.document.SetPage(pageIndex + 1)
		if len(noteLines) > 0 {
			c.drawLine(sideMargin, footerTop, noteLines[0])
		}
		c.drawRightAligned(sideMargin+ContentWidth, footerTop, footerStyle.Apply(fmt.Sprintf("Page %d of %d", firstPageNumber+pageIndex, totalPageCount)))
	}
}

func (c *Canvas) addPage() {
	c.document.AddPage()
	c.document.SetFillColor(splitChannels(brand.PrimaryDark))
	c.document.Rect(0, 0, letterWidth, topBarHeight, "F")
	c.drawLogo()
	c.drawLine(sideMargin+logoSize+6, headerTop+1, wordmarkStyle.Apply("Capnora"))
	c.drawRightAligned(sideMargin+ContentWidth, headerTop+4, CaptionStyle.Apply(c.headerNote))
	c.cursor = contentTop
}

// drawLogo strokes the mark, whose coordinates are on a 48-unit grid.
func (c *Canvas) drawLogo() {
	const scalePercent = 100.0 * logoSize / 48
	path := c.document
	path.TransformBegin()
	path.TransformTranslate(sideMargin, headerTop)
	path.TransformScale(scalePercent, scalePercent, 0, 0)
	c.setStroke(brand.PrimaryDark, 3.2)
	path.SetLineCapStyle("round")
	path.SetLineJoinStyle("round")
	path.MoveTo(24, 4.5)
	path.LineTo(40.5, 10)
	path.LineTo(40.5, 23)
	path.CurveBezierCubicTo(40.5, 33, 33.7, 40, 24, 43.5)
	path.CurveBezierCubicTo(14.3, 40, 7.5, 33, 7.5, 23)
	path.LineTo(7.5, 10)
	path.ClosePath()
	path.MoveTo(14, 28.5)
	for _, point := range [][2]float64{{18.5, 28.5}, {20.5, 19.5}, {28, 17.7}, {29.5, 28.5}, {34, 28.5}} {
		path.LineTo(point[0], point[1])
	}
	path.DrawPath("D")
	path.TransformEnd()
}
