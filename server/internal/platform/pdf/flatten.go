package pdf

import (
	"errors"
	"fmt"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/responses"
	"github.com/klippa-app/go-pdfium/structs"
)

// headlessFormCallbacks satisfies PDFium's required viewer callbacks; there is no viewer to update.
var headlessFormCallbacks = structs.FPDF_FORMFILLINFO{
	FFI_Invalidate:         func(references.FPDF_PAGE, float64, float64, float64, float64) {},
	FFI_SetCursor:          func(enums.FXCT) {},
	FFI_SetTimer:           func(int, func(int)) int { return 0 },
	FFI_KillTimer:          func(int) {},
	FFI_GetLocalTime:       func() structs.FPDF_SYSTEMTIME { return structs.FPDF_SYSTEMTIME{} },
	FFI_GetPage:            func(references.FPDF_DOCUMENT, int) *references.FPDF_PAGE { return nil },
	FFI_GetRotation:        func(references.FPDF_PAGE) enums.FPDF_PAGE_ROTATION { return enums.FPDF_PAGE_ROTATION_NONE },
	FFI_ExecuteNamedAction: func(string) {},
	FFI_SetTextFieldFocus:  func(string, bool) {},
	FFI_OnChange:           func() {},
	FFI_OutputSelectedRect: func(references.FPDF_PAGE, float64, float64, float64, float64) {},
	FFI_DoURIAction:        func(string) {},
	FFI_DoGoToAction:       func(int, enums.FPDF_ZOOM_MODE, []float32) {},
}

// formPage is a page that is loaded in a form-fill environment.
type formPage struct {
	requests.Page
	form  references.FPDF_FORMHANDLE
	index int
}

// visitFormPages loads each page in the form-fill environment, which generates the appearance of filled values.
func (d openDocument) visitFormPages(pageCount int, visit func(page formPage) error) error {
	form, err := d.pdfium.FPDFDOC_InitFormFillEnvironment(&requests.FPDFDOC_InitFormFillEnvironment{
		Document: d.handle, FormFillInfo: headlessFormCallbacks,
	})
	if err != nil {
		return fmt.Errorf("start form-fill environment: %w", err)
	}
	for pageIndex := 0; pageIndex < pageCount && err == nil; pageIndex++ {
		if err = d.visitFormPage(form.FormHandle, pageIndex, visit); err != nil {
			err = fmt.Errorf("pageIndex %d: %w", pageIndex, err)
		}
	}
	_, exitErr := d.pdfium.FPDFDOC_ExitFormFillEnvironment(&requests.FPDFDOC_ExitFormFillEnvironment{FormHandle: form.FormHandle})
	return errors.Join(err, exitErr)
}

func (d openDocument) visitFormPage(form references.FPDF_FORMHANDLE, pageIndex int, visit func(page formPage) error) error {
	loaded, err := d.pdfium.FPDF_LoadPage(&requests.FPDF_LoadPage{Document: d.handle, Index: pageIndex})
	if err != nil {
		return err
	}
	page := requests.Page{ByReference: &loaded.Page}
	if _, err := d.pdfium.FORM_OnAfterLoadPage(&requests.FORM_OnAfterLoadPage{Page: page, FormHandle: form}); err != nil {
		return err
	}
	visitErr := visit(formPage{Page: page, form: form, index: pageIndex})
	_, detachErr := d.pdfium.FORM_OnBeforeClosePage(&requests.FORM_OnBeforeClosePage{Page: page, FormHandle: form})
	_, closeErr := d.pdfium.FPDF_ClosePage(&requests.FPDF_ClosePage{Page: loaded.Page})
	return errors.Join(visitErr, detachErr, closeErr)
}

func (d openDocument) flattenPage(page requests.Page) error {
	// Flattening assumes Letter when the page inherits its boxes, so they are first set on the page itself.
	bounds, err := d.pdfium.FPDF_GetPageBoundingBox(&requests.FPDF_GetPageBoundingBox{Page: page})
	if err != nil {
		return err
	}
	box := requests.FPDFPage_SetMediaBox{Page: page, Left: bounds.Rect.Left, Bottom: bounds.Rect.Bottom, Right: bounds.Rect.Right, Top: bounds.Rect.Top}
	if _, err := d.pdfium.FPDFPage_SetMediaBox(&box); err != nil {
		return err
	}
	if _, err := d.pdfium.FPDFPage_SetCropBox(new(requests.FPDFPage_SetCropBox(box))); err != nil {
		return err
	}
	flattened, err := d.pdfium.FPDFPage_Flatten(&requests.FPDFPage_Flatten{Page: page, Usage: requests.FPDFPage_FlattenUsageNormalDisplay})
	if err == nil && flattened.Result == responses.FPDFPage_FlattenResultFail {
		return errors.New("flatten page: PDFium returned FLATTEN_FAIL")
	}
	return err
}
