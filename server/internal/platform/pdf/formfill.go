package pdf

import (
	"errors"
	"fmt"
	"slices"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/requests"
)

// FilledForm is a normalized PDF with values drawn into its pages.
type FilledForm struct {
	Content []byte
	// RefusedNames lists the fields that do not show their value: it is too long, the font lacks a character,
	// or their selection cannot be cleared.
	RefusedNames []string
}

// FillForm enters values, keyed by field name. The result is flattened, because viewers disagree about which of
// a form's values, appearances and XFA data to display. Text is drawn afterwards in an embedded font, because
// a field's own font can lack accented letters or be too large for its box.
func (e *Engine) FillForm(content []byte, values map[string]string) (result FilledForm, err error) {
	var texts []fieldText
	err = e.useDocument(content, "", func(document openDocument) error {
		if texts, err = document.applySelections(values); err != nil {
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
	err = e.useDocument(normalized.Content, "", func(document openDocument) error {
		refusedNames, err := document.drawFieldTexts(texts)
		if err != nil {
			return err
		}
		result.RefusedNames = append(result.RefusedNames, refusedNames...)
		result.Content, err = document.saveDocument(document.handle)
		return err
	})
	return result, err
}

// applySelections sets buttons and lists. It clears text fields and returns what to draw in their place.
func (d openDocument) applySelections(values map[string]string) (texts []fieldText, err error) {
	err = d.visitWidgets(func(page formPage, widgets []widget) error {
		for _, widget := range widgets {
			value, isGiven := values[widget.Name]
			if !isGiven {
				continue
			}
			if len(widget.Options) == 0 && value != "" {
				texts = append(texts, fieldText{widget: widget, pageIndex: page.index, content: value})
				value = ""
			}
			if err := d.setWidgetValue(page, widget, value); err != nil {
				return fmt.Errorf("fill field %q: %w", widget.Name, err)
			}
		}
		return nil
	})
	return texts, err
}

func (w widget) showsValue(value string) bool {
	if w.isButton() {
		return (w.Value != "") == (value == w.Options[0].Value)
	}
	return w.Value == value
}

func (d openDocument) setWidgetValue(page formPage, widget widget, value string) (err error) {
	if widget.isButton() {
		// Checking an earlier button of the same field can have changed this one.
		err = d.readButtonState(requests.FPDFAnnot_GetFormFieldName{FormHandle: page.form, Annotation: widget.annotation}, &widget)
	}
	if err != nil || widget.showsValue(value) {
		return err
	}
	if _, err := d.pdfium.FORM_SetFocusedAnnot(&requests.FORM_SetFocusedAnnot{FormHandle: page.form, Annotation: widget.annotation}); err != nil {
		return err
	}
	switch {
	case widget.isButton():
		_, err = d.pdfium.FORM_OnChar(&requests.FORM_OnChar{FormHandle: page.form, Page: page.Page, NChar: ' '})
	case len(widget.Options) > 0:
		err = d.selectOption(page, widget, value)
	default:
		_, selectErr := d.pdfium.FORM_SelectAllText(&requests.FORM_SelectAllText{FormHandle: page.form, Page: page.Page})
		_, replaceErr := d.pdfium.FORM_ReplaceSelection(&requests.FORM_ReplaceSelection{FormHandle: page.form, Page: page.Page, Text: value})
		err = errors.Join(selectErr, replaceErr)
	}
	// Losing the focus commits the value and generates its appearance.
	_, commitErr := d.pdfium.FORM_ForceToKillFocus(&requests.FORM_ForceToKillFocus{FormHandle: page.form})
	return errors.Join(err, commitErr)
}

func (d openDocument) selectOption(page formPage, list widget, value string) error {
	request := requests.FORM_SetIndexSelected{FormHandle: page.form, Page: page.Page}
	// A combo box has no way to deselect.
	if list.fieldType == enums.FPDF_FORMFIELD_TYPE_LISTBOX {
		for request.Index = range list.Options {
			if _, err := d.pdfium.FORM_SetIndexSelected(&request); err != nil {
				return err
			}
		}
	}
	request.Index, request.Selected = slices.Index(list.Options, FormOption{Value: value, Label: value}), true
	if request.Index < 0 {
		return nil
	}
	_, err := d.pdfium.FORM_SetIndexSelected(&request)
	return err
}

func (d openDocument) listWrongSelections(values map[string]string) (fieldNames []string, err error) {
	err = d.visitWidgets(func(_ formPage, widgets []widget) error {
		for _, widget := range widgets {
			if value, isGiven := values[widget.Name]; isGiven && len(widget.Options) > 0 && !widget.showsValue(value) {
				fieldNames = append(fieldNames, widget.Name)
			}
		}
		return nil
	})
	return fieldNames, err
}
