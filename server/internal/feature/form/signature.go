package form

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/png"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/problem"
)

const (
	maxSignatureWidth  = 2048
	maxSignatureHeight = 1024
	// maxInkLuminance is the lightest gray, from 0 to 255, that counts as a stroke.
	maxInkLuminance  = 160
	minInkPixelCount = 60
	// minInkExtent is the fraction of the image's width that strokes must span in either direction. A tap spans less.
	minInkExtent = 0.05
	// maxInkCoverage is the fraction of dark pixels above which the image is a fill and holds no strokes.
	maxInkCoverage = 0.5
	cropMargin     = 4
)

var (
	errSignatureMissing    = problem.NewFieldError("signature", "Sign the form to submit it.")
	errSignatureBlank      = problem.NewFieldError("signature", "The signature is blank. Sign your name and try again.")
	errSignatureUnreadable = problem.NewFieldError("signature", "We couldn’t read the signature. Clear it and sign again.")
	errSignatureUnexpected = problem.NewFieldError("signature", "This form doesn’t take a signature.")
	errSignatureAmbiguous  = problem.NewFieldError("signature", "Draw your signature or type it, not both.")
)

// signature is drawn, typed, or zero when the form was submitted without one.
type signature struct {
	png       []byte
	typedName string
}

func parseSignature(fields []FormField, input FormSubmissionInput) (signature, error) {
	field, hasField := lo.Find(fields, isSignatureField)
	isDrawn, isTyped := len(input.SignaturePng) > 0, input.TypedSignature != ""
	switch {
	case !isDrawn && !isTyped && field.Required:
		return signature{}, errSignatureMissing
	case !isDrawn && !isTyped:
		return signature{}, nil
	case !hasField:
		return signature{}, errSignatureUnexpected
	case isDrawn && isTyped:
		return signature{}, errSignatureAmbiguous
	case isDrawn:
		encoded, err := normalizeDrawing(input.SignaturePng)
		return signature{png: encoded}, err
	case !strings.ContainsFunc(input.TypedSignature, unicode.IsLetter):
		return signature{}, errSignatureBlank
	default:
		return signature{typedName: strings.Join(strings.Fields(input.TypedSignature), " ")}, nil
	}
}

// normalizeDrawing returns the strokes as a new grayscale PNG, so that no submitted byte is stored or embedded.
// The dimensions are checked before decoding, which bounds memory and time.
func normalizeDrawing(content []byte) ([]byte, error) {
	header, err := png.DecodeConfig(bytes.NewReader(content))
	if err != nil || header.Width > maxSignatureWidth || header.Height > maxSignatureHeight {
		return nil, errSignatureUnreadable
	}
	decoded, err := png.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, errSignatureUnreadable
	}
	flattened := image.NewGray(decoded.Bounds())
	draw.Draw(flattened, flattened.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, flattened.Rect, decoded, image.Point{}, draw.Over)

	inkBounds, inkPixelCount := measureInk(flattened)
	extent := float64(max(inkBounds.Dx(), inkBounds.Dy())) / float64(header.Width)
	coverage := float64(inkPixelCount) / float64(len(flattened.Pix))
	if inkPixelCount < minInkPixelCount || extent < minInkExtent || coverage > maxInkCoverage {
		return nil, errSignatureBlank
	}
	var output bytes.Buffer
	if err := png.Encode(&output, flattened.SubImage(inkBounds.Inset(-cropMargin))); err != nil {
		return nil, fmt.Errorf("encode signature with bounds %v: %w", inkBounds, err)
	}
	return output.Bytes(), nil
}

func measureInk(drawing *image.Gray) (bounds image.Rectangle, pixelCount int) {
	for index, luminance := range drawing.Pix {
		if luminance <= maxInkLuminance {
			x, y := index%drawing.Stride, index/drawing.Stride
			bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
			pixelCount++
		}
	}
	return bounds, pixelCount
}
