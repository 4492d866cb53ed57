package pdf

import (
	"fmt"
	"math"

	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/responses"
	"github.com/klippa-app/go-pdfium/structs"

	"capnora.app/server/internal/platform/text"
)

// Distances in points.
const (
	maxCharacterGap  = 9
	maxSideDistance  = 60
	maxAboveDistance = 20
	overlapTolerance = 3
)

// textRun is adjacent characters on one line.
type textRun struct {
	responses.CharPosition
	content string
}

func (d openDocument) listTextRuns(page requests.Page) (runs []textRun, err error) {
	structured, err := d.pdfium.GetPageTextStructured(&requests.GetPageTextStructured{Page: page, Mode: requests.GetPageTextStructuredModeChars})
	if err != nil {
		return nil, fmt.Errorf("extract positioned text: %w", err)
	}
	separator := ""
	for _, character := range structured.Chars {
		// Underscores draw the line under a field.
		if text.CleanLine(character.Text) == "" || character.Text == "_" {
			separator = " "
			continue
		}
		if position := character.PointPosition; len(runs) > 0 && runs[len(runs)-1].adjoins(position) {
			run := &runs[len(runs)-1]
			run.content += separator + character.Text
			run.Right, run.Top, run.Bottom = position.Right, max(run.Top, position.Top), min(run.Bottom, position.Bottom)
		} else {
			runs = append(runs, textRun{CharPosition: position, content: character.Text})
		}
		separator = ""
	}
	return runs, nil
}

func (r textRun) adjoins(next responses.CharPosition) bool {
	return next.Bottom <= r.Top && next.Top >= r.Bottom && math.Abs(next.Left-r.Right) <= maxCharacterGap
}

// findNearbyText returns the closest text to the right of a button, or to the left of or above any other field.
func findNearbyText(runs []textRun, rectangle structs.FPDF_FS_RECTF, isButton bool) (nearest string) {
	left, top, right, bottom := float64(rectangle.Left), float64(rectangle.Top), float64(rectangle.Right), float64(rectangle.Bottom)
	// Each distance is a fraction of its direction's maximum.
	nearestDistance := 1.0
	for _, run := range runs {
		middle := (run.Top + run.Bottom) / 2
		isOnSameLine := middle >= bottom-overlapTolerance && middle <= top
		distance := math.Inf(1)
		switch {
		case isButton && isOnSameLine && run.Left >= right-overlapTolerance:
			distance = (run.Left - right) / maxSideDistance
		case !isButton && isOnSameLine && run.Right <= left+overlapTolerance:
			distance = (left - run.Right) / maxSideDistance
		case !isButton && middle > top && run.Left < right && run.Right > left:
			distance = (run.Bottom - top) / maxAboveDistance
		}
		if distance < nearestDistance && text.FoldWords(run.content) != "" {
			nearest, nearestDistance = run.content, distance
		}
	}
	return nearest
}
