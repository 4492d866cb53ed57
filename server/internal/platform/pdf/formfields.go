package pdf

import (
	"cmp"
	"errors"
	"fmt"

	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"
	"github.com/samber/lo"
)

// deviceSide is the resolution at which positions are converted to fractions of a page.
const deviceSide = 10_000

// FormField is a field that a person can fill in. Widgets with the same Name are one field.
type FormField struct {
	Name    string
	Tooltip string
	// NearbyText is the page's text beside or above the field.
	NearbyText string
	// Value is text, or the Value of one of Options. It is empty for an unchecked box.
	Value string
	// Options is empty for a text field and has one element for a checkbox.
	Options     []FormOption
	MaxLength   int
	IsMultiline bool
	Position    FieldPosition
}

// FormOption is one value that a checkbox, a radio group or a list can take.
type FormOption struct {
	Value, Label string
}

// FieldPosition is a rectangle in fractions of the displayed page, from its top left corner.
type FieldPosition struct {
	PageIndex                int
	PageAspectRatio          float64
	Left, Top, Right, Bottom float64
}

// ListFormFields returns the fields of content in page order, without hidden, read-only and signature fields.
func (e *Engine) ListFormFields(content []byte) (fields []FormField, err error) {
	indexesByName := map[string]int{}
	err = e.useDocument(content, "", func(document openDocument) error {
		return document.visitWidgets(func(page formPage, widgets []widget) error {
			runs, err := document.listTextRuns(page.Page)
			if err != nil {
				return err
			}
			for _, widget := range widgets {
				field := labelWidget(widget, runs)
				if field.Position, err = document.locateRectangle(page, widget.rectangle); err != nil {
					return err
				}
				// The boxes of a split number share the first one's caption.
				if previous := lo.LastOrEmpty(fields); previous.MaxLength > 0 && field.MaxLength > 0 && previous.Position.Top == field.Position.Top {
					field.NearbyText = cmp.Or(field.NearbyText, previous.NearbyText)
				}
				if index, isKnown := indexesByName[field.Name]; !isKnown {
					indexesByName[field.Name] = len(fields)
					fields = append(fields, field)
				} else if widget.isButton() {
					fields[index].addButton(field)
				}
			}
			return nil
		})
	})
	return fields, err
}

func labelWidget(widget widget, runs []textRun) FormField {
	field := widget.FormField
	field.NearbyText = findNearbyText(runs, widget.rectangle, widget.isButton())
	if widget.isButton() {
		field.Options[0].Label = cmp.Or(field.NearbyText, field.Options[0].Value)
	}
	return field
}

// addButton merges another button of a group. The text beside a button names its option, not the group.
func (f *FormField) addButton(button FormField) {
	f.Options = lo.UniqBy(append(f.Options, button.Options...), func(option FormOption) string { return option.Value })
	f.Value = cmp.Or(f.Value, button.Value)
	if len(f.Options) > 1 {
		f.NearbyText = ""
	}
	if own, other := &f.Position, button.Position; own.PageIndex == other.PageIndex {
		own.Left, own.Top = min(own.Left, other.Left), min(own.Top, other.Top)
		own.Right, own.Bottom = max(own.Right, other.Right), max(own.Bottom, other.Bottom)
	}
}

// locateRectangle accounts for the page's crop box and rotation.
func (d openDocument) locateRectangle(page formPage, rectangle structs.FPDF_FS_RECTF) (FieldPosition, error) {
	request := requests.FPDF_PageToDevice{Page: page.Page, SizeX: deviceSide, SizeY: deviceSide}
	request.PageX, request.PageY = float64(rectangle.Left), float64(rectangle.Top)
	first, firstErr := d.pdfium.FPDF_PageToDevice(&request)
	request.PageX, request.PageY = float64(rectangle.Right), float64(rectangle.Bottom)
	second, secondErr := d.pdfium.FPDF_PageToDevice(&request)
	size, sizeErr := d.pdfium.GetPageSize(&requests.GetPageSize{Page: page.Page})
	if err := errors.Join(firstErr, secondErr, sizeErr); err != nil {
		return FieldPosition{}, fmt.Errorf("locate widget: %w", err)
	}
	return FieldPosition{
		PageIndex: page.index, PageAspectRatio: size.Width / max(size.Height, 1),
		Left: float64(min(first.DeviceX, second.DeviceX)) / deviceSide, Top: float64(min(first.DeviceY, second.DeviceY)) / deviceSide,
		Right: float64(max(first.DeviceX, second.DeviceX)) / deviceSide, Bottom: float64(max(first.DeviceY, second.DeviceY)) / deviceSide,
	}, nil
}
