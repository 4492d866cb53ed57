package converter_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"testing"
	"time"

	"github.com/gen2brain/h265/heic"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/servertest/localapp"
	"capnora.app/server/internal/servertest/samplefile"
)

func createRenditions(t *testing.T, mimeType string, content []byte) converter.Renditions {
	t.Parallel()
	renditions, err := localapp.GetConverter().CreateRenditions(t.Context(), converter.Source{Content: content, MIMEType: mimeType})
	require.NoError(t, err)
	return renditions
}

func decodeThumbnail(t *testing.T, renditions converter.Renditions) image.Image {
	thumbnail, err := jpeg.Decode(bytes.NewReader(renditions.Thumbnail))
	require.NoError(t, err, renditions.Cause)
	return thumbnail
}

func TestCreateRenditions_AppliesEXIFOrientation(t *testing.T) {
	renditions := createRenditions(t, "image/jpeg", samplefile.AddEXIF(samplefile.BuildPhoto(200, 100), 6))

	assert.Equal(t, image.Pt(100, 200), decodeThumbnail(t, renditions).Bounds().Size())
}

func TestCreateRenditions_DownscalesALargePhoto(t *testing.T) {
	renditions := createRenditions(t, "image/jpeg", samplefile.BuildPhoto(4400, 200))

	assert.Contains(t, string(renditions.PDF), "/Width 2200")
}

func TestCreateRenditions_PaintsTransparencyWhite(t *testing.T) {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 16, 16))))

	renditions := createRenditions(t, "image/png", content.Bytes())

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decodeThumbnail(t, renditions).At(8, 8)))
}

func TestCreateRenditions_DecodesHEIC(t *testing.T) {
	var content bytes.Buffer
	require.NoError(t, heic.Encode(&content, image.NewGray(image.Rect(0, 0, 96, 64))))

	renditions := createRenditions(t, "image/heic", content.Bytes())

	assert.Equal(t, image.Pt(96, 64), decodeThumbnail(t, renditions).Bounds().Size())
}

func TestCreateRenditions_KeepsTheInheritedA4SizeOfAFlattenedPage(t *testing.T) {
	renditions := createRenditions(t, pdf.MIMEType, samplefile.BuildFilledForm("Alice"))

	assert.Regexp(t, `/MediaBox\s*\[\s*0 0 595 842`, string(renditions.PDF))
}

func TestCreateRenditions_RejectsAnImageOverThePixelLimit(t *testing.T) {
	photo := samplefile.BuildPhoto(16, 16)
	dimensionsOffset := bytes.Index(photo, []byte{0xFF, 0xC0}) + 5
	binary.BigEndian.PutUint32(photo[dimensionsOffset:], 20000<<16|20000)

	assert.Equal(t, converter.RejectionTooManyPixels, createRenditions(t, "image/jpeg", photo).Rejection)
}

func TestCreateRenditions_RejectsAPDFOverThePageLimit(t *testing.T) {
	renditions := createRenditions(t, pdf.MIMEType, samplefile.BuildPDF("Long", pdf.MaxPageCount+1))

	assert.Equal(t, converter.RejectionTooManyPages, renditions.Rejection)
}

func TestCreateRenditions_RejectsADynamicXFAForm(t *testing.T) {
	form := samplefile.AssemblePDF(
		"<< /Type /Catalog /Pages 2 0 R /NeedsRendering true /AcroForm << /Fields [] /XFA [] >> >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] >>",
	)

	assert.Equal(t, converter.RejectionDynamicForm, createRenditions(t, pdf.MIMEType, form).Rejection)
}

func TestCreateRenditions_RejectsAFileThatExceedsTheTimeout(t *testing.T) {
	pool, err := converter.NewPool(converter.Options{ProcessCount: 1, CacheDirectory: localapp.GetCacheDirectory(), Timeout: time.Nanosecond})
	require.NoError(t, err)
	defer pool.Close()

	renditions, err := pool.CreateRenditions(t.Context(), converter.Source{Content: samplefile.BuildPDF("ACLS", 1), MIMEType: pdf.MIMEType})

	require.NoError(t, err)
	assert.Equal(t, converter.RejectionTooComplex, renditions.Rejection)
}

func TestCreateRenditions_ReplacesAChildThatExitedWhileIdle(t *testing.T) {
	t.Parallel()
	pool, err := converter.NewPool(converter.Options{ProcessCount: 1, CacheDirectory: localapp.GetCacheDirectory()})
	require.NoError(t, err)
	defer pool.Close()
	pool.KillIdleChild(t)

	renditions, err := pool.CreateRenditions(t.Context(), converter.Source{Content: samplefile.BuildPhoto(200, 100), MIMEType: "image/jpeg"})

	require.NoError(t, err)
	assert.Empty(t, renditions.Rejection, renditions.Cause)
}
