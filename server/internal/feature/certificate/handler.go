// Package certificate owns the suggestions that are read from a certificate's text.
// Each rule returns nothing when the text supports more than one answer.
package certificate

import (
	"context"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/pdf"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's route.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
}

func (h *handler) GetCredentialSuggestion(ctx context.Context, request GetCredentialSuggestionRequestObject) (GetCredentialSuggestionResponseObject, error) {
	row, err := document.GetOwnedDocument(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	if row.MimeType != pdf.MIMEType || row.Rejection != nil {
		return GetCredentialSuggestion200JSONResponse{}, nil
	}
	// The rendition, once it exists, needs no password and has form values in its text.
	content, err := h.Files.ReadAll(lo.FromPtrOr(row.PdfKey, row.StorageKey))
	if err != nil {
		return nil, err
	}
	extracted, err := h.Converter.ExtractText(ctx, content)
	if err != nil && !converter.IsFileError(err) {
		return nil, err
	}
	return GetCredentialSuggestion200JSONResponse(suggestCredential(extracted)), nil
}
