package converter

import (
	"bytes"
	"context"
	"errors"
	"io"

	"capnora.app/server/internal/platform/imaging"
	"capnora.app/server/internal/platform/pdf"
)

// Sizes of the longer side, in pixels.
const (
	photoSide     = 2200
	pageImageSide = 2000
	thumbnailSide = 320
)

// Rejection is the reason why a file has no renditions. Its values are stored.
type Rejection string

// The values of Rejection.
const (
	RejectionPassword      Rejection = "password"
	RejectionDynamicForm   Rejection = "dynamic_form"
	RejectionTooManyPages  Rejection = "too_many_pages"
	RejectionTooManyPixels Rejection = "too_many_pixels"
	RejectionTooComplex    Rejection = "too_complex"
	RejectionDamaged       Rejection = "damaged"
)

// Source is an uploaded file.
type Source struct {
	Content  []byte
	MIMEType string
	Password string
}

// Renditions holds the derived copies of a file, or the Rejection.
type Renditions struct {
	Rejection Rejection
	// Cause is the parser's error behind Rejection, for the log.
	Cause     string
	PDF       []byte
	Thumbnail []byte
	PageCount int
	// OriginalShareable is true for a PDF that opens without a password and hides no embedded file.
	OriginalShareable bool
}

// PageRequest names one page of a normalized PDF.
type PageRequest struct {
	PDF       []byte
	PageIndex int
}

// CreateRenditions converts source. An error means that the attempt can be repeated; a bad file is a Rejection.
func (p *Pool) CreateRenditions(ctx context.Context, source Source) (Renditions, error) {
	var renditions Renditions
	err := p.call(ctx, "CreateRenditions", source, &renditions)
	if errors.Is(err, errChildAborted) {
		return Renditions{Rejection: RejectionTooComplex, Cause: err.Error()}, nil
	}
	return renditions, err
}

// RenderPage returns one page as a JPEG.
func (p *Pool) RenderPage(ctx context.Context, request PageRequest) ([]byte, error) {
	var encoded []byte
	err := p.call(ctx, "RenderPage", request, &encoded)
	return encoded, err
}

// CreateRenditions is the child's side of Pool.CreateRenditions.
func (s *Service) CreateRenditions(source Source, renditions *Renditions) error {
	convert := convertImage
	if source.MIMEType == pdf.MIMEType {
		convert = s.convertPDF
	}
	if err := convert(source, renditions); err != nil {
		renditions.Rejection, renditions.Cause = classifyError(err), err.Error()
	}
	return nil
}

// RenderPage is the child's side of Pool.RenderPage.
func (s *Service) RenderPage(request PageRequest, encoded *[]byte) (err error) {
	*encoded, err = s.engine.RenderPage(request.PDF, request.PageIndex, pageImageSide)
	return err
}

func (s *Service) convertPDF(source Source, renditions *Renditions) error {
	normalized, err := s.engine.Normalize(source.Content, source.Password)
	isReadable := err == nil || errors.Is(err, pdf.ErrDynamicForm) || errors.Is(err, pdf.ErrTooManyPages)
	renditions.OriginalShareable = isReadable && source.Password == "" && !normalized.HadEmbeddedFiles
	if err != nil {
		return err
	}
	// A trial merge here, where a crash is contained, proves that no later packet build fails on this file.
	if err := pdf.Merge(context.Background(), io.Discard, []io.ReadSeeker{bytes.NewReader(normalized.Content)}, pdf.MergeOptions{}); err != nil {
		return err
	}
	renditions.PDF, renditions.PageCount = normalized.Content, normalized.PageCount
	renditions.Thumbnail, err = s.engine.RenderPage(normalized.Content, 0, thumbnailSide)
	return err
}

func convertImage(source Source, renditions *Renditions) error {
	picture, err := imaging.DecodeUpright(source.Content, source.MIMEType)
	if err != nil {
		return err
	}
	picture = imaging.Downscale(picture, photoSide)
	encoded, err := imaging.EncodeJPEG(picture)
	if err != nil {
		return err
	}
	if renditions.PDF, err = pdf.PlaceImage(encoded, picture.Bounds().Size()); err != nil {
		return err
	}
	renditions.PageCount = 1
	renditions.Thumbnail, err = imaging.EncodeJPEG(imaging.Downscale(picture, thumbnailSide))
	return err
}

func classifyError(err error) Rejection {
	switch {
	case errors.Is(err, pdf.ErrPassword):
		return RejectionPassword
	case errors.Is(err, pdf.ErrDynamicForm):
		return RejectionDynamicForm
	case errors.Is(err, pdf.ErrTooManyPages):
		return RejectionTooManyPages
	case errors.Is(err, imaging.ErrTooManyPixels):
		return RejectionTooManyPixels
	default:
		return RejectionDamaged
	}
}
