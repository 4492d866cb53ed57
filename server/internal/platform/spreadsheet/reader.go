package spreadsheet

import (
	"bytes"
	"fmt"

	"github.com/samber/lo"
)

// The limits of ReadTable.
const (
	// MaxDataRowCount rows may follow MaxHeadingRowCount rows of titles and column names. Empty rows do not count.
	MaxDataRowCount    = 100_000
	MaxHeadingRowCount = 30
	MaxColumnCount     = 200
	maxCellCount       = 10_000_000
)

// ReadCause is the reason why a file cannot be read.
type ReadCause string

// The values of ReadCause.
const (
	CauseEmpty          ReadCause = "empty"
	CauseEncoding       ReadCause = "encoding"
	CauseUnclosedQuote  ReadCause = "unclosed_quote"
	CauseLegacyWorkbook ReadCause = "legacy_workbook"
	CauseUnknownFormat  ReadCause = "unknown_format"
	CauseTooManyRows    ReadCause = "too_many_rows"
	CauseTooManyColumns ReadCause = "too_many_columns"
	CauseTooComplex     ReadCause = "too_complex"
)

// ReadError reports a file that cannot be read. RowNumber is 0 when the cause is not in one row.
type ReadError struct {
	Cause     ReadCause
	RowNumber int
}

func (e *ReadError) Error() string {
	return fmt.Sprintf("read spreadsheet: cause %s at rowNumber %d", e.Cause, e.RowNumber)
}

// Table is one sheet without its empty rows.
type Table struct {
	Rows []TableRow
	// SheetName is one of the workbook's visible SheetNames. Both are empty for delimited text.
	SheetName  string
	SheetNames []string
	cellCount  int
}

// TableRow is a row up to its last cell with text.
type TableRow struct {
	// Number is the row number that a spreadsheet program shows.
	Number int
	Cells  []TableCell
}

// TableCell is a cell as it is displayed, on one line, with the digits that its format hides.
type TableCell struct {
	Text string
	// ISODate is the day that a workbook's formatted number denotes if it is a date. Its Text can be in either order.
	ISODate string
}

// GetCell returns an empty cell for a columnIndex past the row's end.
func (r TableRow) GetCell(columnIndex int) TableCell {
	if columnIndex >= len(r.Cells) {
		return TableCell{}
	}
	return r.Cells[columnIndex]
}

// ReadTable reads an XLSX workbook or delimited text, judged by content. An empty sheetName selects the first sheet
// that has a table. Every error is a *ReadError.
func ReadTable(content []byte, sheetName string) (table Table, err error) {
	switch {
	case bytes.HasPrefix(content, []byte("PK\x03\x04")):
		table, err = readWorkbook(content, sheetName)
	case bytes.HasPrefix(content, []byte("\xD0\xCF\x11\xE0")): // XLS, or XLSX with a password.
		err = &ReadError{Cause: CauseLegacyWorkbook}
	case bytes.HasPrefix(content, []byte("%PDF-")):
		err = &ReadError{Cause: CauseUnknownFormat}
	default:
		table, err = readDelimitedText(content)
	}
	if err == nil && len(table.Rows) == 0 {
		err = &ReadError{Cause: CauseEmpty}
	}
	return table, err
}

func (t *Table) appendRow(number int, cells []TableCell) error {
	cells = lo.DropRightWhile(cells, func(cell TableCell) bool { return cell.Text == "" })
	t.cellCount += len(cells)
	switch {
	case len(cells) == 0:
		return nil
	case len(cells) > MaxColumnCount:
		return &ReadError{Cause: CauseTooManyColumns, RowNumber: number}
	case len(t.Rows) == MaxHeadingRowCount+MaxDataRowCount:
		return &ReadError{Cause: CauseTooManyRows}
	case t.cellCount > maxCellCount:
		return &ReadError{Cause: CauseTooComplex}
	}
	t.Rows = append(t.Rows, TableRow{Number: number, Cells: cells})
	return nil
}
