package pdf

import (
	"fmt"

	"github.com/klippa-app/go-pdfium/requests"
)

// ExtractText returns the text layer of each page.
func (e *Engine) ExtractText(content []byte, password string) (pageTexts []string, err error) {
	err = e.useDocument(content, password, func(document openDocument) error {
		pageCount, err := document.countSupportedPages()
		if err != nil {
			return err
		}
		for pageIndex := range pageCount {
			page, err := document.pdfium.GetPageText(&requests.GetPageText{Page: document.getPage(pageIndex)})
			if err != nil {
				return fmt.Errorf("extract text of pageIndex %d: %w", pageIndex, err)
			}
			pageTexts = append(pageTexts, page.Text)
		}
		return nil
	})
	return pageTexts, err
}
