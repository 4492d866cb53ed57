package pdf

import (
	"errors"
	"fmt"
	"math"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"
	"github.com/samber/lo"
)

// fieldText is a value to draw where a text widget was.
type fieldText struct {
	widget
	pageIndex int
	content   string
}

func (d openDocument) drawFieldTexts(texts []fieldText) (refusedNames []string, err error) {
	loaded, err := d.pdfium.FPDFText_LoadFont(&requests.FPDFText_LoadFont{Document: d.handle, Data: readFont("Regular"), FontType: enums.FPDF_FONT_TRUETYPE, CID: true})
	if err != nil {
		return nil, fmt.Errorf("embed font: %w", err)
	}
	for _, pageTexts := range lo.PartitionBy(texts, func(text fieldText) int { return text.pageIndex }) {
		page := d.getPage(pageTexts[0].pageIndex)
		rotation, err := d.pdfium.FPDFPage_GetRotation(&requests.FPDFPage_GetRotation{Page: page})
		if err != nil {
			return nil, err
		}
		for _, text := range pageTexts {
			isDrawn, err := d.drawFieldText(page, int(rotation.PageRotation), loaded.Font, text)
			if err != nil {
				return nil, fmt.Errorf("draw field %q: %w", text.Name, err)
			}
			if !isDrawn {
				refusedNames = append(refusedNames, text.Name)
			}
		}
		if _, err := d.pdfium.FPDFPage_GenerateContent(&requests.FPDFPage_GenerateContent{Page: page}); err != nil {
			return nil, fmt.Errorf("write pageIndex %d: %w", pageTexts[0].pageIndex, err)
		}
	}
	return refusedNames, nil
}

// drawFieldText counters the page's rotation, so that the text is upright when displayed.
func (d openDocument) drawFieldText(page requests.Page, quarterTurnCount int, font references.FPDF_FONT, text fieldText) (isDrawn bool, err error) {
	box := text.rectangle
	width, height := float64(box.Right-box.Left), float64(box.Top-box.Bottom)
	centerX, centerY := float64(box.Left)+width/2, float64(box.Bottom)+height/2
	if quarterTurnCount%2 == 1 {
		width, height = height, width
	}
	fragments, fontSize := layOutFieldText(text, width, height)
	sine, cosine := math.Sincos(float64(quarterTurnCount) * math.Pi / 2)
	for _, fragment := range fragments {
		created, err := d.pdfium.FPDFPageObj_CreateTextObj(&requests.FPDFPageObj_CreateTextObj{Document: d.handle, Font: font, FontSize: float32(fontSize)})
		if err != nil {
			return false, err
		}
		_, textErr := d.pdfium.FPDFText_SetText(&requests.FPDFText_SetText{PageObject: created.PageObject, Text: fragment.content})
		_, transformErr := d.pdfium.FPDFPageObj_Transform(&requests.FPDFPageObj_Transform{PageObject: created.PageObject, Transform: structs.FPDF_FS_MATRIX{
			A: float32(cosine), B: float32(sine), C: float32(-sine), D: float32(cosine),
			E: float32(centerX + fragment.x*cosine - fragment.y*sine), F: float32(centerY + fragment.x*sine + fragment.y*cosine),
		}})
		_, insertErr := d.pdfium.FPDFPage_InsertObject(&requests.FPDFPage_InsertObject{Page: page, PageObject: created.PageObject})
		if err := errors.Join(textErr, transformErr, insertErr); err != nil {
			return false, err
		}
	}
	return fontSize > 0, nil
}
