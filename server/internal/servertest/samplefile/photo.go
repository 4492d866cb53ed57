package samplefile

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"math"
	"math/rand/v2"
	"slices"

	"github.com/samber/lo"
)

// GPSLatitude is the encoded position that AddEXIF writes: 30° 16′ 2″ as three rationals.
var GPSLatitude = encodeBigEndian([]uint32{30, 1, 16, 1, 2, 1})

type exifEntry struct {
	Tag, Type    uint16
	Count, Value uint32
}

// BuildPhoto returns a JPEG of soft shapes with sensor-like noise. At 12 megapixels it has 3 to 4 MB.
func BuildPhoto(width, height int) []byte {
	picture := image.NewYCbCr(image.Rect(0, 0, width, height), image.YCbCrSubsampleRatio420)
	wavelength := 60 + 200*rand.Float64()
	for y := range height {
		for x := range width {
			shade := 60 * math.Sin(float64(x)/wavelength) * math.Cos(float64(y)/wavelength)
			picture.Y[picture.YOffset(x, y)] = uint8(128 + shade + 20*rand.Float64())
			picture.Cb[picture.COffset(x, y)] = uint8(128 + shade/3)
			picture.Cr[picture.COffset(x, y)] = uint8(128 - shade/4)
		}
	}
	var output bytes.Buffer
	lo.Must0(jpeg.Encode(&output, picture, &jpeg.Options{Quality: 90}))
	return output.Bytes()
}

// AddEXIF returns photo with an orientation tag and GPSLatitude.
func AddEXIF(photo []byte, orientation uint16) []byte {
	const gpsDirectoryOffset, latitudeOffset = 38, 56
	segment := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08"),
		encodeDirectory(
			exifEntry{Tag: 0x0112, Type: 3, Count: 1, Value: uint32(orientation) << 16},
			exifEntry{Tag: 0x8825, Type: 4, Count: 1, Value: gpsDirectoryOffset},
		),
		encodeDirectory(exifEntry{Tag: 0x0002, Type: 5, Count: 3, Value: latitudeOffset}),
		GPSLatitude,
	)
	return slices.Concat(photo[:2], []byte{0xFF, 0xE1}, encodeBigEndian(uint16(len(segment)+2)), segment, photo[2:])
}

func encodeDirectory(entries ...exifEntry) []byte {
	return slices.Concat(encodeBigEndian(uint16(len(entries))), encodeBigEndian(entries), encodeBigEndian(uint32(0)))
}

func encodeBigEndian(value any) []byte {
	return lo.Must(binary.Append(nil, binary.BigEndian, value))
}
