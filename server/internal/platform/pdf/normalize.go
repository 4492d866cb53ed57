package pdf

import (
	"errors"
	"fmt"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

// MaxPageCount is the length of the longest PDF that is normalized.
const MaxPageCount = 500

// Reasons for which Normalize refuses a well-formed PDF.
var (
	ErrDynamicForm  = errors.New("PDF is a dynamic XFA form")
	ErrTooManyPages = errors.New("PDF exceeds MaxPageCount")
)

// Normalized is a PDF without encryption, form fields, bookmarks or embedded files.
type Normalized struct {
	Content   []byte
	PageCount int
	// HadEmbeddedFiles reports whether the source carries files that a reader would not see on its pages.
	HadEmbeddedFiles bool
}

// Normalize copies every page of content into a new document, with filled form values drawn into the pages.
func (e *Engine) Normalize(content []byte, password string) (result Normalized, err error) {
	err = e.useDocument(content, password, func(document openDocument) error {
		attachments, err := document.pdfium.FPDFDoc_GetAttachmentCount(&requests.FPDFDoc_GetAttachmentCount{Document: document.handle})
		if err != nil {
			return fmt.Errorf("count embedded files: %w", err)
		}
		result.HadEmbeddedFiles = attachments.AttachmentCount > 0
		if result.PageCount, err = document.countSupportedPages(); err != nil {
			return err
		}
		err = document.visitFormPages(result.PageCount, func(page formPage) error {
			removedFileCount, err := document.normalizePage(page.Page)
			result.HadEmbeddedFiles = result.HadEmbeddedFiles || removedFileCount > 0
			return err
		})
		if err != nil {
			return err
		}
		result.Content, err = document.copyPages()
		return err
	})
	return result, err
}

func (d openDocument) countSupportedPages() (int, error) {
	form, err := d.pdfium.FPDF_GetFormType(&requests.FPDF_GetFormType{Document: d.handle})
	if err != nil {
		return 0, fmt.Errorf("get form type: %w", err)
	}
	if form.FormType == enums.FPDF_FORMTYPE_XFA_FULL {
		return 0, ErrDynamicForm
	}
	pages, err := d.pdfium.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: d.handle})
	if err != nil {
		return 0, fmt.Errorf("count pages: %w", err)
	}
	if pages.PageCount > MaxPageCount {
		return 0, fmt.Errorf("pageCount %d: %w", pages.PageCount, ErrTooManyPages)
	}
	return pages.PageCount, nil
}

// normalizePage flattens only a page with form widgets, because flattening drops some highlights.
func (d openDocument) normalizePage(page requests.Page) (removedFileCount int, err error) {
	annotations, err := d.pdfium.FPDFPage_GetAnnotCount(&requests.FPDFPage_GetAnnotCount{Page: page})
	if err != nil {
		return 0, err
	}
	hasWidgets := false
	for index := annotations.Count - 1; index >= 0; index-- {
		switch d.getAnnotationSubtype(page, index) {
		case enums.FPDF_ANNOT_SUBTYPE_WIDGET:
			hasWidgets = true
		case enums.FPDF_ANNOT_SUBTYPE_FILEATTACHMENT:
			if _, err := d.pdfium.FPDFPage_RemoveAnnot(&requests.FPDFPage_RemoveAnnot{Page: page, Index: index}); err != nil {
				return 0, fmt.Errorf("remove annotation at index %d: %w", index, err)
			}
			removedFileCount++
		}
	}
	if hasWidgets {
		err = d.flattenPage(page)
	}
	return removedFileCount, err
}

// getAnnotationSubtype reports a dangling entry, which viewers skip, as unknown.
func (d openDocument) getAnnotationSubtype(page requests.Page, index int) enums.FPDF_ANNOTATION_SUBTYPE {
	annotation, err := d.pdfium.FPDFPage_GetAnnot(&requests.FPDFPage_GetAnnot{Page: page, Index: index})
	if err != nil {
		return enums.FPDF_ANNOT_SUBTYPE_UNKNOWN
	}
	subtype, err := d.pdfium.FPDFAnnot_GetSubtype(&requests.FPDFAnnot_GetSubtype{Annotation: annotation.Annotation})
	if err != nil {
		return enums.FPDF_ANNOT_SUBTYPE_UNKNOWN
	}
	return subtype.Subtype
}

func (d openDocument) copyPages() ([]byte, error) {
	created, err := d.pdfium.FPDF_CreateNewDocument(&requests.FPDF_CreateNewDocument{})
	if err != nil {
		return nil, fmt.Errorf("create document: %w", err)
	}
	if _, err := d.pdfium.FPDF_ImportPages(&requests.FPDF_ImportPages{Source: d.handle, Destination: created.Document}); err != nil {
		return nil, fmt.Errorf("import pages: %w", err)
	}
	return d.saveDocument(created.Document)
}

func (d openDocument) saveDocument(handle references.FPDF_DOCUMENT) ([]byte, error) {
	saved, err := d.pdfium.FPDF_SaveAsCopy(&requests.FPDF_SaveAsCopy{Document: handle, Flags: requests.SaveFlagNoIncremental})
	if err != nil {
		return nil, fmt.Errorf("save document: %w", err)
	}
	return *saved.FileBytes, nil
}
