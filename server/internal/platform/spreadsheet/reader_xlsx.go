package spreadsheet

import (
	"bytes"
	"errors"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"capnora.app/server/internal/platform/text"
)

const maxUnzippedBytes = 400 << 20

// monthLayouts are the displays of a date without its day, after punctuation has become spaces.
var monthLayouts = []string{"Jan 06", "January 06", "01 06", "1 06", "Jan 2006", "January 2006", "01 2006", "1 2006"}

func readWorkbook(content []byte, sheetName string) (Table, error) {
	table, err := readSelectedSheet(content, sheetName)
	if _, isReadError := errors.AsType[*ReadError](err); err != nil && !isReadError {
		return Table{}, errors.Join(&ReadError{Cause: CauseUnknownFormat}, err)
	}
	return table, err
}

func readSelectedSheet(content []byte, sheetName string) (table Table, err error) {
	// Equal limits keep excelize from writing a large sheet to a plaintext temporary file.
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return Table{}, err
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()
	visibleNames := lo.Filter(workbook.GetSheetList(), func(name string, _ int) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err == nil && isVisible
	})
	for _, name := range lo.Ternary(slices.Contains(visibleNames, sheetName), []string{sheetName}, visibleNames) {
		sheet, err := readSheet(workbook, name)
		if err != nil {
			return Table{}, err
		}
		// A cover sheet has lines of text, but no columns.
		hasColumns := lo.CountBy(sheet.Rows, func(row TableRow) bool { return len(row.Cells) > 1 }) > 1
		if hasColumns || sheet.cellCount > table.cellCount {
			table = sheet
		}
		if hasColumns {
			break
		}
	}
	table.SheetNames = visibleNames
	return table, nil
}

// readSheet iterates twice in step, because only the displayed text has leading zeros and only the stored number
// identifies a date.
func readSheet(workbook *excelize.File, name string) (Table, error) {
	properties, propertiesErr := workbook.GetWorkbookProps()
	displayedRows, displayedErr := workbook.Rows(name)
	storedRows, storedErr := workbook.Rows(name)
	if err := errors.Join(propertiesErr, displayedErr, storedErr); err != nil {
		return Table{}, err
	}
	table := Table{SheetName: name}
	for rowNumber := 1; displayedRows.Next() && storedRows.Next(); rowNumber++ {
		displayed, displayedErr := displayedRows.Columns()
		stored, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		cells := lo.ZipBy2(displayed, stored, func(displayed, stored string) TableCell {
			return convertWorkbookCell(displayed, stored, lo.FromPtr(properties.Date1904))
		})
		if err := errors.Join(displayedErr, storedErr, table.appendRow(rowNumber, cells)); err != nil {
			return Table{}, err
		}
	}
	return table, errors.Join(displayedRows.Error(), displayedRows.Close(), storedRows.Close())
}

func convertWorkbookCell(displayed, stored string, uses1904Epoch bool) TableCell {
	cell := TableCell{Text: text.CleanLine(displayed)}
	if displayed == stored {
		return cell
	}
	number, err := strconv.ParseFloat(stored, 64)
	if err != nil {
		return cell
	}
	// A format can hide digits: the last ones of a long card number, or the decimals of 1.25 hours.
	if strings.Contains(displayed, "E+") || isRoundedFrom(cell.Text, number) {
		return TableCell{Text: strconv.FormatFloat(number, 'f', -1, 64)}
	}
	isDisplayedAsNumber := strings.Trim(cell.Text, "0123456789,$% ") == "" || strings.Count(cell.Text, ".") == 1 && !strings.Contains(cell.Text, " ")
	instant, err := excelize.ExcelDateToTime(number, uses1904Epoch)
	switch {
	case err != nil || isDisplayedAsNumber:
		return cell
	case isMonthOnly(instant, cell.Text):
		return TableCell{Text: instant.Format("Jan 2006")}
	default:
		return TableCell{Text: cell.Text, ISODate: instant.Format(time.DateOnly)}
	}
}

func isRoundedFrom(displayed string, stored float64) bool {
	number, err := strconv.ParseFloat(displayed, 64)
	return err == nil && number != stored && math.Abs(number-stored) <= 0.5
}

// isMonthOnly reports whether the user typed a month, such as 03/2028, which a spreadsheet stores as its first day.
func isMonthOnly(instant time.Time, displayed string) bool {
	return instant.Day() == 1 && slices.ContainsFunc(monthLayouts, func(layout string) bool {
		return strings.EqualFold(instant.Format(layout), text.FoldWords(displayed))
	})
}
