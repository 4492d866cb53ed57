package pdf

import (
	"image/color"

	"github.com/samber/lo"
	"golang.org/x/image/font/sfnt"

	"capnora.app/server/internal/platform/brand"
)

const lineHeightRatio = 1.45

// TextStyle is a weight of Inter, a size in points and a color.
type TextStyle struct {
	Weight string
	Size   float64
	Color  color.RGBA
}

// The text styles of generated documents.
var (
	TitleStyle    = TextStyle{Weight: "Bold", Size: 25, Color: brand.Text}
	SubtitleStyle = TextStyle{Weight: "Regular", Size: 12.5, Color: brand.SecondaryText}
	HeadingStyle  = TextStyle{Weight: "SemiBold", Size: 13, Color: brand.Text}
	StrongStyle   = TextStyle{Weight: "SemiBold", Size: 10, Color: brand.Text}
	BodyStyle     = TextStyle{Weight: "Regular", Size: 10, Color: brand.Text}
	CaptionStyle  = TextStyle{Weight: "Regular", Size: 10, Color: brand.SecondaryText}
)

var regularFont = lo.Must(sfnt.Parse(readFont("Regular")))

// Text is a paragraph in one style.
type Text struct {
	Value string
	Style TextStyle
}

// WithColor returns the style in another color.
func (s TextStyle) WithColor(textColor color.RGBA) TextStyle {
	s.Color = textColor
	return s
}

// Apply returns value as a paragraph in this style.
func (s TextStyle) Apply(value string) Text {
	return Text{Value: value, Style: s}
}

func (s TextStyle) getLineHeight() float64 {
	return s.Size * lineHeightRatio
}

// readFont returns a new copy, because fpdf writes to the bytes that it is given.
func readFont(weight string) []byte {
	return lo.Must(brand.Fonts.ReadFile("fonts/Inter-" + weight + ".ttf"))
}
