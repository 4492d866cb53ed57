// Package spreadsheet owns the reading and writing of tabular files.
package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"regexp"
	"strings"
)

// CSVContentType is the media type of EncodeCSV's output.
const CSVContentType = "text/csv; charset=utf-8"

var plainNumberPattern = regexp.MustCompile(`^-?\d+(\.\d+)?$`)

// EncodeCSV returns a file that Excel opens as UTF-8 and in which no cell is a formula.
func EncodeCSV(header []string, rows [][]string) ([]byte, error) {
	// Without the byte-order mark, Excel assumes the system's legacy encoding.
	output := bytes.NewBufferString("\uFEFF")
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	var cells []string
	for rowIndex, row := range append([][]string{header}, rows...) {
		cells = cells[:0]
		for _, cell := range row {
			cells = append(cells, escapeFormula(cell))
		}
		if err := writer.Write(cells); err != nil {
			return nil, fmt.Errorf("write CSV row %d: %w", rowIndex, err)
		}
	}
	writer.Flush()
	return output.Bytes(), writer.Error()
}

// escapeFormula puts an apostrophe before text that a spreadsheet would evaluate. A negative number stays a number.
func escapeFormula(cell string) string {
	trimmed := strings.TrimSpace(cell)
	if trimmed == "" || !strings.ContainsAny(trimmed[:1], "=+-@") || plainNumberPattern.MatchString(cell) {
		return cell
	}
	return "'" + cell
}
