package pdf

import (
	"math"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"

	"capnora.app/server/internal/platform/text"
)

// Sizes are in points, and ratios are of the font size.
const (
	maxFieldFontSize = 10.0
	minFieldFontSize = 5.0
	// lowBoxFontSize keeps text legible in a box that is lower than a line.
	lowBoxFontSize       = 7.0
	fieldPadding         = 2.0
	fieldLineHeightRatio = 1.15
	capHeightRatio       = 0.73
)

// textFragment has the start of its baseline relative to the center of the field.
type textFragment struct {
	content string
	x, y    float64
}

// layOutFieldText uses the largest font size that fits. fontSize is 0 when none does.
func layOutFieldText(field fieldText, width, height float64) (fragments []textFragment, fontSize float64) {
	if field.MaxLength > 0 && len([]rune(field.content)) > field.MaxLength {
		return nil, 0
	}
	largestSize := lo.Clamp(height/fieldLineHeightRatio, lowBoxFontSize, maxFieldFontSize)
	if field.isComb && field.MaxLength > 0 {
		return layOutComb(field, width, largestSize)
	}
	width -= 2 * fieldPadding
	for fontSize = largestSize; fontSize >= minFieldFontSize; fontSize -= 0.25 {
		lines := []string{text.CleanLine(field.content)}
		if field.IsMultiline {
			lines = wrapFieldText(field.content, width/fontSize)
		}
		lineHeight := fontSize * fieldLineHeightRatio
		isTooWide := lo.SomeBy(lines, func(line string) bool { return measureFieldText(line)*fontSize > width })
		if isTooWide || len(lines) > 1 && float64(len(lines))*lineHeight > height {
			continue
		}
		firstBaseline := lo.Ternary(field.IsMultiline, max(0, height-lineHeight)/2, 0) - fontSize*capHeightRatio/2
		return lo.FilterMap(lines, func(line string, index int) (textFragment, bool) {
			indent := (width - measureFieldText(line)*fontSize) * field.alignment
			return textFragment{content: line, x: indent - width/2, y: firstBaseline - float64(index)*lineHeight}, line != ""
		}), fontSize
	}
	return nil, 0
}

// layOutComb centers each character in its own cell.
func layOutComb(field fieldText, width, fontSize float64) ([]textFragment, float64) {
	content := text.CleanLine(field.content)
	if math.IsInf(measureFieldText(content), 1) {
		return nil, 0
	}
	return lo.Map(strings.Split(content, ""), func(character string, index int) textFragment {
		cellCenter := (float64(index)+0.5)*width/float64(field.MaxLength) - width/2
		return textFragment{content: character, x: cellCenter - measureFieldText(character)*fontSize/2, y: -fontSize * capHeightRatio / 2}
	}), fontSize
}

func wrapFieldText(content string, maxEmWidth float64) (lines []string) {
	for paragraph := range strings.SplitSeq(strings.TrimSpace(content), "\n") {
		line := ""
		for word := range strings.FieldsSeq(paragraph) {
			if line != "" && measureFieldText(line+" "+word) > maxEmWidth {
				lines, line = append(lines, line), ""
			}
			line = strings.TrimSpace(line + " " + word)
		}
		lines = append(lines, line)
	}
	return lines
}

// measureFieldText returns a width in ems, which is infinite when the font lacks a character.
func measureFieldText(content string) (emWidth float64) {
	var buffer sfnt.Buffer
	unitsPerEm := fixed.Int26_6(regularFont.UnitsPerEm())
	for _, character := range content {
		glyph, glyphErr := regularFont.GlyphIndex(&buffer, character)
		advance, advanceErr := regularFont.GlyphAdvance(&buffer, glyph, unitsPerEm, font.HintingNone)
		if glyph == 0 || glyphErr != nil || advanceErr != nil {
			return math.Inf(1)
		}
		emWidth += float64(advance) / float64(unitsPerEm)
	}
	return emWidth
}
