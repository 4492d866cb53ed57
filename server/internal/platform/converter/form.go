package converter

import (
	"context"

	"capnora.app/server/internal/platform/pdf"
)

// Form holds the fields of a PDF, or the Rejection.
type Form struct {
	Rejection Rejection
	Fields    []pdf.FormField
}

// FillRequest holds the arguments of pdf.Engine.FillForm.
type FillRequest struct {
	Content []byte
	Values  map[string]string
}

// ReadForm lists the fields of content. An error means that the attempt can be repeated.
func (p *Pool) ReadForm(ctx context.Context, content []byte) (form Form, err error) {
	if err = p.call(ctx, "ReadForm", content, &form); IsFileError(err) {
		return Form{Rejection: RejectionTooComplex}, nil
	}
	return form, err
}

// FillForm returns a filled copy of a form that ReadForm accepts.
func (p *Pool) FillForm(ctx context.Context, request FillRequest) (filled pdf.FilledForm, err error) {
	err = p.call(ctx, "FillForm", request, &filled)
	return filled, err
}

// ReadForm is the child's side of Pool.ReadForm.
func (s *Service) ReadForm(content []byte, form *Form) (err error) {
	if form.Fields, err = s.engine.ListFormFields(content); err != nil {
		form.Rejection = classifyError(err)
	}
	return nil
}

// FillForm is the child's side of Pool.FillForm.
func (s *Service) FillForm(request FillRequest, filled *pdf.FilledForm) (err error) {
	*filled, err = s.engine.FillForm(request.Content, request.Values)
	return err
}
