// Package brand owns the typeface and colors of generated documents. Inter's license is in fonts/LICENSE.txt.
package brand

import (
	"embed"
	"image/color"
)

// Fonts holds fonts/Inter-<weight>.ttf for the weights Regular, SemiBold and Bold.
//
//go:embed fonts/*.ttf
var Fonts embed.FS

// The light theme's colors.
var (
	Text          = color.RGBA{R: 0x11, G: 0x18, B: 0x27, A: 0xFF}
	SecondaryText = color.RGBA{R: 0x55, G: 0x61, B: 0x72, A: 0xFF}
	Divider       = color.RGBA{R: 0xE3, G: 0xE9, B: 0xF1, A: 0xFF}
	Primary       = color.RGBA{R: 0x25, G: 0x63, B: 0xA8, A: 0xFF}
	PrimaryDark   = color.RGBA{R: 0x1F, G: 0x4F, B: 0x86, A: 0xFF}
	Success       = color.RGBA{R: 0x16, G: 0x65, B: 0x34, A: 0xFF}
	Warning       = color.RGBA{R: 0x92, G: 0x40, B: 0x0E, A: 0xFF}
	Danger        = color.RGBA{R: 0xB9, G: 0x1C, B: 0x1C, A: 0xFF}
)
