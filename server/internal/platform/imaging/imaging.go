// Package imaging owns the decoding, scaling and encoding of photos. Its input is untrusted: call it through converter.
package imaging

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"strings"

	"github.com/gen2brain/h265/heic"
	"github.com/kovidgoyal/imaging"
)

// MaxMegapixels admits the 108-megapixel mode of phone cameras.
const MaxMegapixels = 110

const jpegQuality = 80

// ErrTooManyPixels reports an image over MaxMegapixels.
var ErrTooManyPixels = errors.New("image exceeds MaxMegapixels")

// DecodeUpright returns the picture as a viewer shows it.
func DecodeUpright(content []byte, mimeType string) (image.Image, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("decode %s header: %w", mimeType, err)
	}
	if header.Width*header.Height > MaxMegapixels*1_000_000 {
		return nil, fmt.Errorf("decode %d×%d image: %w", header.Width, header.Height, ErrTooManyPixels)
	}
	if strings.HasPrefix(mimeType, "image/hei") {
		// The container's rotation is authoritative; the EXIF orientation only repeats it.
		return heic.Decode(bytes.NewReader(content), heic.Options{AutoRotate: true})
	}
	// The default backends include running ImageMagick.
	return imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE), imaging.AutoOrientation(true))
}

// Downscale returns an opaque picture whose longer side is at most maxSide pixels. Transparency becomes white.
func Downscale(picture image.Image, maxSide int) image.Image {
	scaled := imaging.Fit(picture, maxSide, maxSide, imaging.Hermite)
	if imaging.IsOpaque(scaled) {
		return scaled
	}
	return imaging.PasteOntoBackground(scaled, color.White)
}

// EncodeJPEG returns an opaque picture as a JPEG without metadata.
func EncodeJPEG(picture image.Image) ([]byte, error) {
	// The encoder has a fast path for RGBA, whose pixels equal those of an opaque NRGBA.
	if pixels, ok := picture.(*image.NRGBA); ok {
		picture = (*image.RGBA)(pixels)
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, picture, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG of size %v: %w", picture.Bounds().Size(), err)
	}
	return encoded.Bytes(), nil
}
