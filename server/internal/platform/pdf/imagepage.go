package pdf

import (
	"bytes"
	"fmt"
	"image"

	"codeberg.org/go-pdf/fpdf"
)

// imageMargin, in points, keeps a photo inside the printable area.
const imageMargin = 24

// PlaceImage returns a Letter page, oriented like the picture, with the JPEG centered on it.
func PlaceImage(jpeg []byte, size image.Point) ([]byte, error) {
	orientation := fpdf.OrientationPortrait
	if size.X > size.Y {
		orientation = fpdf.OrientationLandscape
	}
	document := fpdf.New(orientation, fpdf.UnitPoint, fpdf.PageSizeLetter, "")
	document.AddPage()
	pageWidth, pageHeight := document.GetPageSize()
	scale := min((pageWidth-2*imageMargin)/float64(size.X), (pageHeight-2*imageMargin)/float64(size.Y))
	width, height := scale*float64(size.X), scale*float64(size.Y)
	options := fpdf.ImageOptions{ImageType: "jpeg"}
	document.RegisterImageOptionsReader("photo", options, bytes.NewReader(jpeg))
	document.ImageOptions("photo", (pageWidth-width)/2, (pageHeight-height)/2, width, height, false, options, 0, "")
	var output bytes.Buffer
	if err := document.Output(&output); err != nil {
		return nil, fmt.Errorf("place image of size %v: %w", size, err)
	}
	return output.Bytes(), nil
}
