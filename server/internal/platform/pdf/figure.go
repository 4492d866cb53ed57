package pdf

import (
	"bytes"
	"crypto/sha256"
	"fmt"

	"codeberg.org/go-pdf/fpdf"
)

// AddFigure writes caption and, under it on the same page, a PNG scaled to fit maxWidth by maxHeight points.
// The server must have encoded the PNG itself, because it is parsed in this process. Encode reports a failure.
func (c *Canvas) AddFigure(caption Text, png []byte, maxWidth, maxHeight float64) {
	const captionGap = 4
	name, options := fmt.Sprintf("%x", sha256.Sum256(png)), fpdf.ImageOptions{ImageType: "png"}
	info := c.document.RegisterImageOptionsReader(name, options, bytes.NewReader(png))
	if c.document.Err() {
		return
	}
	scale := min(maxWidth/info.Width(), maxHeight/info.Height())
	width, height := scale*info.Width(), scale*info.Height()
	c.reserveHeight(c.measureHeight(caption) + captionGap + height)
	c.AddParagraphs(caption)
	c.document.ImageOptions(name, sideMargin, c.cursor+captionGap, width, height, false, options, 0, "")
	c.cursor += captionGap + height
}
