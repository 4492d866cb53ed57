package pdf

import (
	"errors"
	"fmt"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"
	"github.com/samber/lo"
)

// Text field flags of ISO 32000-1, table 228.
const (
	multilineFlag enums.FPDF_FORMFLAG = 1 << 12
	passwordFlag  enums.FPDF_FORMFLAG = 1 << 13
	combFlag      enums.FPDF_FORMFLAG = 1 << 24
)

// widget is one appearance of a field on a page. A button has one option: the value that checks it.
type widget struct {
	FormField
	annotation references.FPDF_ANNOTATION
	fieldType  enums.FPDF_FORMFIELD_TYPE
	rectangle  structs.FPDF_FS_RECTF
	isComb     bool
	// alignment is 0 for left, 0.5 for centered and 1 for right.
	alignment float64
}

func (w widget) isButton() bool {
	return w.fieldType == enums.FPDF_FORMFIELD_TYPE_CHECKBOX || w.fieldType == enums.FPDF_FORMFIELD_TYPE_RADIOBUTTON
}

// visitWidgets calls visit for each page that has editable widgets.
func (d openDocument) visitWidgets(visit func(page formPage, widgets []widget) error) error {
	pageCount, err := d.countSupportedPages()
	if err != nil {
		return err
	}
	return d.visitFormPages(pageCount, func(page formPage) error {
		annotations, err := d.pdfium.FPDFPage_GetAnnotCount(&requests.FPDFPage_GetAnnotCount{Page: page.Page})
		if err != nil {
			return err
		}
		var widgets []widget
		for index := range annotations.Count {
			if d.getAnnotationSubtype(page.Page, index) != enums.FPDF_ANNOT_SUBTYPE_WIDGET {
				continue
			}
			found, isEditable, err := d.readWidget(page, index)
			if err != nil {
				return fmt.Errorf("read widget at index %d: %w", index, err)
			}
			if isEditable {
				widgets = append(widgets, found)
			}
		}
		if len(widgets) == 0 {
			return nil
		}
		return visit(page, widgets)
	})
}

func (d openDocument) readWidget(page formPage, index int) (result widget, isEditable bool, err error) {
	opened, err := d.pdfium.FPDFPage_GetAnnot(&requests.FPDFPage_GetAnnot{Page: page.Page, Index: index})
	if err != nil {
		return widget{}, false, err
	}
	// The requests about a field have the same members, so one value converts to each of them.
	target := requests.FPDFAnnot_GetFormFieldName{FormHandle: page.form, Annotation: opened.Annotation}
	name := d.getFieldName(target)
	if name == "" {
		return widget{}, false, nil
	}
	fieldType, typeErr := d.pdfium.FPDFAnnot_GetFormFieldType(new(requests.FPDFAnnot_GetFormFieldType(target)))
	tooltip, tooltipErr := d.pdfium.FPDFAnnot_GetFormFieldAlternateName(new(requests.FPDFAnnot_GetFormFieldAlternateName(target)))
	value, valueErr := d.pdfium.FPDFAnnot_GetFormFieldValue(new(requests.FPDFAnnot_GetFormFieldValue(target)))
	field, fieldErr := d.pdfium.FPDFAnnot_GetFormFieldFlags(new(requests.FPDFAnnot_GetFormFieldFlags(target)))
	display, displayErr := d.pdfium.FPDFAnnot_GetFlags(&requests.FPDFAnnot_GetFlags{Annotation: opened.Annotation})
	bounds, boundsErr := d.pdfium.FPDFAnnot_GetRect(&requests.FPDFAnnot_GetRect{Annotation: opened.Annotation})
	if err := errors.Join(typeErr, tooltipErr, valueErr, fieldErr, displayErr, boundsErr); err != nil {
		return widget{}, false, err
	}
	if field.Flags&(enums.FPDF_FORMFLAG_READONLY|passwordFlag) != 0 || display.Flags&(enums.FPDF_ANNOT_FLAG_HIDDEN|enums.FPDF_ANNOT_FLAG_NOVIEW) != 0 {
		return widget{}, false, nil
	}
	corners := bounds.Rect
	result = widget{
		FormField:  FormField{Name: name, Tooltip: tooltip.FormFieldAlternateName, Value: value.FormFieldValue, IsMultiline: field.Flags&multilineFlag != 0},
		annotation: opened.Annotation, fieldType: fieldType.FormFieldType,
		rectangle: structs.FPDF_FS_RECTF{
			Left: min(corners.Left, corners.Right), Right: max(corners.Left, corners.Right),
			Bottom: min(corners.Bottom, corners.Top), Top: max(corners.Bottom, corners.Top),
		},
	}
	switch result.fieldType {
	case enums.FPDF_FORMFIELD_TYPE_TEXTFIELD:
		result.MaxLength, result.isComb = int(d.getNumber(opened.Annotation, "MaxLen")), field.Flags&combFlag != 0
		result.alignment = lo.Clamp(d.getNumber(opened.Annotation, "Q")/2, 0, 1)
		return result, true, nil
	case enums.FPDF_FORMFIELD_TYPE_CHECKBOX, enums.FPDF_FORMFIELD_TYPE_RADIOBUTTON:
		err = d.readButtonState(target, &result)
	case enums.FPDF_FORMFIELD_TYPE_COMBOBOX, enums.FPDF_FORMFIELD_TYPE_LISTBOX:
		err = d.readListOptions(target, &result)
	}
	return result, len(result.Options) > 0, err
}

// getNumber returns 0 for an absent key, which PDFium reports as an error.
func (d openDocument) getNumber(annotation references.FPDF_ANNOTATION, key string) float64 {
	number, err := d.pdfium.FPDFAnnot_GetNumberValue(&requests.FPDFAnnot_GetNumberValue{Annotation: annotation, Key: key})
	if err != nil {
		return 0
	}
	return float64(number.Value)
}

// getFieldName returns an empty name for a widget that belongs to no field.
func (d openDocument) getFieldName(target requests.FPDFAnnot_GetFormFieldName) string {
	name, err := d.pdfium.FPDFAnnot_GetFormFieldName(&target)
	if err != nil {
		return ""
	}
	return name.FormFieldName
}

func (d openDocument) readButtonState(target requests.FPDFAnnot_GetFormFieldName, button *widget) error {
	export, exportErr := d.pdfium.FPDFAnnot_GetFormFieldExportValue(new(requests.FPDFAnnot_GetFormFieldExportValue(target)))
	state, stateErr := d.pdfium.FPDFAnnot_IsChecked(new(requests.FPDFAnnot_IsChecked(target)))
	if err := errors.Join(exportErr, stateErr); err != nil {
		return err
	}
	button.Options, button.Value = []FormOption{{Value: export.Value}}, lo.Ternary(state.IsChecked, export.Value, "")
	return nil
}

func (d openDocument) readListOptions(target requests.FPDFAnnot_GetFormFieldName, list *widget) error {
	options, err := d.pdfium.FPDFAnnot_GetOptionCount(new(requests.FPDFAnnot_GetOptionCount(target)))
	if err != nil {
		return err
	}
	list.Value = ""
	for index := range options.OptionCount {
		option := requests.FPDFAnnot_GetOptionLabel{FormHandle: target.FormHandle, Annotation: target.Annotation, Index: index}
		label, labelErr := d.pdfium.FPDFAnnot_GetOptionLabel(&option)
		state, stateErr := d.pdfium.FPDFAnnot_IsOptionSelected(new(requests.FPDFAnnot_IsOptionSelected(option)))
		if err := errors.Join(labelErr, stateErr); err != nil {
			return err
		}
		list.Options = append(list.Options, FormOption{Value: label.OptionLabel, Label: label.OptionLabel})
		if state.IsOptionSelected && list.Value == "" {
			list.Value = label.OptionLabel
		}
	}
	return nil
}
