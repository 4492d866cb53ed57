package document

import (
	"fmt"
	"regexp"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/imaging"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/text"
)

// fileExtensions lists the accepted media types.
var fileExtensions = map[string]string{
	pdf.MIMEType: ".pdf", "image/jpeg": ".jpg", "image/png": ".png", "image/heic": ".heic", "image/heif": ".heif",
}

var extensionPattern = regexp.MustCompile(`(?i)\.(pdf|jpe?g|png|hei[cf])$`)

var rejectionOutcomes = map[converter.Rejection]struct {
	state   ProcessingState
	message string
}{
	converter.RejectionPassword: {
		ProcessingStatePasswordProtected, "This PDF needs its password before it can be previewed or sent.",
	},
	converter.RejectionDynamicForm: {
		ProcessingStateUnsupported, "This form only opens in Adobe Reader. Open it there, print it to PDF and upload that copy.",
	},
	converter.RejectionTooManyPages: {
		ProcessingStateUnsupported, fmt.Sprintf("This PDF is over the %d-page limit. Split it and upload the parts.", pdf.MaxPageCount),
	},
	converter.RejectionTooManyPixels: {
		ProcessingStateUnsupported, fmt.Sprintf("This image is over the %d-megapixel limit. Upload a smaller copy.", imaging.MaxMegapixels),
	},
	converter.RejectionTooComplex: {
		ProcessingStateFailed, "This file is too complex to prepare. Print it to PDF and upload that copy.",
	},
	converter.RejectionDamaged: {
		ProcessingStateFailed, "This file is damaged and can’t be opened. Get a new copy from the issuer or scan it again, then upload that.",
	},
}

// ConvertDocument returns the API form of a document.
func ConvertDocument(row db.Document) Document {
	outcome := rejectionOutcomes[converter.Rejection(lo.FromPtr(row.Rejection))]
	return Document{
		ID: row.ID, Name: row.Name, MimeType: row.MimeType, SizeBytes: row.SizeBytes, Tags: row.Tags,
		ProcessingState: ProcessingState(row.ProcessingState), ProcessingMessage: lo.EmptyableToPtr(outcome.message),
		PageCount: row.PageCount, UploadedAt: row.UploadedAt, UpdatedAt: row.UpdatedAt,
	}
}

// TrimExtension returns a document's name without its file extension.
func TrimExtension(name string) string {
	return extensionPattern.ReplaceAllString(name, "")
}

// FormatFileName returns a safe name for the original, with the extension of its content.
func FormatFileName(row db.Document) string {
	return text.SanitizeFileName(TrimExtension(row.Name)) + fileExtensions[row.MimeType]
}
