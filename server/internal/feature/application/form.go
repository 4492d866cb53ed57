package application

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

const (
	maxFieldCount   = 3000
	maxAnswerLength = 4000
	maxLabelLength  = 200
	noFieldsMessage = "This file has no fields to fill in. It may be a scan or a printout. Ask the facility for its fillable PDF."
)

var rejectionMessages = map[converter.Rejection]string{
	converter.RejectionPassword:    "This PDF needs a password. Ask the facility for a copy without one.",
	converter.RejectionDynamicForm: "This form only opens in Adobe Reader. Fill it in there, print it to PDF and upload that copy.",
	converter.RejectionDamaged:     "This file is damaged and can’t be opened. Download it again, then upload the new copy.",
}

// form is the caller's fillable document, with the values that can fill it.
type form struct {
	document db.Document
	content  []byte
	fields   []pdf.FormField
	sources  sourceSet
}

func newNotFillableError(message string) error {
	return problem.New(http.StatusUnprocessableEntity, "form_not_fillable", message)
}

func (h *handler) loadForm(ctx context.Context, documentID uuid.UUID) (form, error) {
	row, err := document.GetOwnedDocument(ctx, h.Database.Queries, documentID)
	if err != nil {
		return form{}, err
	}
	if row.MimeType != pdf.MIMEType {
		return form{}, newNotFillableError(noFieldsMessage)
	}
	content, err := h.Files.ReadAll(row.StorageKey)
	if err != nil {
		return form{}, err
	}
	parsed, err := h.Converter.ReadForm(ctx, content)
	switch {
	case err != nil:
		return form{}, err
	case parsed.Rejection != "" || len(parsed.Fields) > maxFieldCount:
		return form{}, newNotFillableError(cmp.Or(rejectionMessages[parsed.Rejection], "This form is too large to fill in. The limits are 500 pages and 3,000 fields."))
	case len(parsed.Fields) == 0:
		return form{}, newNotFillableError(noFieldsMessage)
	}
	principal := authorization.GetPrincipal(ctx)
	sources, err := loadSources(ctx, h.Database.Queries, principal.UserID, calendar.GetDate(h.Clock.Now(), principal.Location))
	return form{document: row, content: content, fields: parsed.Fields, sources: sources}, err
}

// computeHash includes labels and positions, because unrelated forms share field names such as "Text1".
func (f form) computeHash() []byte {
	hash := sha256.New()
	for _, field := range f.fields {
		position := field.Position
		fmt.Fprintf(hash, "%q %q %q %q %d %.2f %.2f\n", field.Name, field.Tooltip, field.NearbyText, field.Options, position.PageIndex, position.Left, position.Top)
	}
	return hash.Sum(nil)
}

func convertField(field pdf.FormField, index int) ApplicationField {
	position := field.Position
	return ApplicationField{
		Label:       text.Truncate(lo.FirstOr(listLabels(field), fmt.Sprintf("Field %d", index+1)), maxLabelLength),
		IsMultiline: field.IsMultiline,
		MaxLength:   lo.Clamp(cmp.Or(field.MaxLength, maxAnswerLength), 1, maxAnswerLength),
		Options: lo.Map(field.Options, func(option pdf.FormOption, _ int) ApplicationOption {
			return ApplicationOption{Value: option.Value, Label: option.Label}
		}),
		Position: ApplicationFieldPosition{
			PageNumber: position.PageIndex + 1, PageAspectRatio: position.PageAspectRatio,
			Left: position.Left, Top: position.Top, Width: position.Right - position.Left, Height: position.Bottom - position.Top,
		},
	}
}
