package samplefile

import (
	"bytes"
	"image"
	"image/draw"
	"image/png"
	"math"

	"github.com/samber/lo"
)

// BuildSignature returns a PNG of a looping pen stroke on a transparent background.
func BuildSignature() []byte {
	const penWidth, angleStep = 4, 0.004
	drawing := image.NewNRGBA(image.Rect(0, 0, 660, 240))
	for angle := 0.0; angle < 15*math.Pi; angle += angleStep {
		amplitude := 38 + 30*math.Cos(angle/3.7) - angle/8
		x, y := int(70+11*angle-24*math.Sin(angle)-0.3*amplitude*math.Cos(angle)), int(150-amplitude*(0.6+math.Cos(angle)))
		draw.Draw(drawing, image.Rect(x, y, x+penWidth, y+penWidth), image.Black, image.Point{}, draw.Src)
	}
	return EncodePNG(drawing)
}

// EncodePNG returns picture as a PNG.
func EncodePNG(picture image.Image) []byte {
	var output bytes.Buffer
	lo.Must0(png.Encode(&output, picture))
	return output.Bytes()
}
