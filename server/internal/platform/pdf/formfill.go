package pdf

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"
)

// FilledForm is a normalized PDF with values drawn into its pages.
type FilledForm struct {
	Content []byte
	// RefusedNames lists the fields that do not show their value: it is too long, their font lacks a character,
	// or their selection cannot be cleared.
	RefusedNames []string
}

type typedText struct {
	fieldName string
	pageIndex int
	rectangle structs.FPDF_FS_RECTF
}

// FillForm enters values, keyed by field name, as a person would. The result is flattened, because viewers
// disagree about which of a form's values, appearances and XFA data to display.
func (e *Engine) FillForm(content []byte, values map[string]string) (result FilledForm, err error) {
	var typedTexts []typedText
	err = e.useDocument(content, "", func(document openDocument) error {
		err := document.visitWidgets(func(page formPage, widgets []widget) error {
			for _, widget := range widgets {
				value, isGiven := values[widget.Name]
				if !isGiven || widget.shows(value) {
					continue
				}
				if err := document.enterValue(page, widget, value); err != nil {
					return fmt.Errorf("fill field %q: %w", widget.Name, err)
				}
				if widget.fieldType == enums.FPDF_FORMFIELD_TYPE_TEXTFIELD {
					typedTexts = append(typedTexts, typedText{fieldName: widget.Name, pageIndex: page.index, rectangle: widget.rectangle})
				}
			}
			return nil
		})
		if err != nil {
			return err
		}
		if result.RefusedNames, err = document.listWrongSelections(values); err != nil {
			return err
		}
		result.Content, err = document.saveDocument(document.handle)
		return err
	})
	if err != nil {
		return FilledForm{}, err
	}
	normalized, err := e.Normalize(result.Content, "")
	if err != nil {
		return FilledForm{}, err
	}
	hiddenNames, err := e.listHiddenTexts(normalized.Content, typedTexts, values)
	return FilledForm{Content: normalized.Content, RefusedNames: append(result.RefusedNames, hiddenNames...)}, err
}

func (w widget) shows(value string) bool {
	if w.isButton() {
		return (w.Value != "") == (value == w.Options[0].Value)
	}
	return w.Value == value
}

func (d openDocument) enterValue(page formPage, widget widget, value string) error {
	if widget.isButton() {
		// Checking an earlier button of the same field can have changed this one.
		err := d.readButtonState(requests.FPDFAnnot_GetFormFieldName{FormHandle: page.form, Annotation: widget.annotation}, &widget)
		if err != nil || widget.shows(value) {
			return err
		}
	}
	_, err := d.pdfium.FORM_SetFocusedAnnot(&requests.FORM_SetFocusedAnnot{FormHandle: page.form, Annotation: widget.annotation})
	if err != nil {
		return err
	}
	optionIndex := slices.IndexFunc(widget.Options, func(option FormOption) bool { return option.Value == value })
	switch {
	case widget.isButton():
		_, err = d.pdfium.FORM_OnChar(&requests.FORM_OnChar{FormHandle: page.form, Page: page.Page, NChar: ' '})
	case widget.fieldType == enums.FPDF_FORMFIELD_TYPE_TEXTFIELD:
		_, selectErr := d.pdfium.FORM_SelectAllText(&requests.FORM_SelectAllText{FormHandle: page.form, Page: page.Page})
		_, replaceErr := d.pdfium.FORM_ReplaceSelection(&requests.FORM_ReplaceSelection{FormHandle: page.form, Page: page.Page, Text: value})
		err = errors.Join(selectErr, replaceErr)
	case optionIndex >= 0:
		_, err = d.pdfium.FORM_SetIndexSelected(&requests.FORM_SetIndexSelected{FormHandle: page.form, Page: page.Page, Index: optionIndex, Selected: true})
	}
	// Losing the focus commits the value and generates its appearance.
	_, commitErr := d.pdfium.FORM_ForceToKillFocus(&requests.FORM_ForceToKillFocus{FormHandle: page.form})
	return errors.Join(err, commitErr)
}

func (d openDocument) listWrongSelections(values map[string]string) (fieldNames []string, err error) {
	err = d.visitWidgets(func(_ formPage, widgets []widget) error {
		for _, widget := range widgets {
			if value, isGiven := values[widget.Name]; isGiven && len(widget.Options) > 0 && !widget.shows(value) {
				fieldNames = append(fieldNames, widget.Name)
			}
		}
		return nil
	})
	return fieldNames, err
}

// listHiddenTexts reads each typed value back from its rectangle on the finished page.
func (e *Engine) listHiddenTexts(content []byte, typedTexts []typedText, values map[string]string) (fieldNames []string, err error) {
	err = e.useDocument(content, "", func(document openDocument) error {
		request, loadedPageIndex := requests.FPDFText_GetBoundedText{}, -1
		for _, typed := range typedTexts {
			if typed.pageIndex != loadedPageIndex {
				loaded, err := document.pdfium.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: document.getPage(typed.pageIndex)})
				if err != nil {
					return fmt.Errorf("load text of pageIndex %d: %w", typed.pageIndex, err)
				}
				request.TextPage, loadedPageIndex = loaded.TextPage, typed.pageIndex
			}
			request.Left, request.Top = float64(typed.rectangle.Left), float64(typed.rectangle.Top)
			request.Right, request.Bottom = float64(typed.rectangle.Right), float64(typed.rectangle.Bottom)
			visible, err := document.pdfium.FPDFText_GetBoundedText(&request)
			if err != nil {
				return fmt.Errorf("read field %q: %w", typed.fieldName, err)
			}
			if !containsCharacters(visible.Text, values[typed.fieldName]) {
				fieldNames = append(fieldNames, typed.fieldName)
			}
		}
		return nil
	})
	return fieldNames, err
}

// containsCharacters reports whether value is a subsequence of visible. Extraction alters spaces and hyphens at line ends.
func containsCharacters(visible, value string) bool {
	for _, character := range value {
		if unicode.IsSpace(character) || character == '-' {
			continue
		}
		var isFound bool
		if _, visible, isFound = strings.Cut(visible, string(character)); !isFound {
			return false
		}
	}
	return true
}
