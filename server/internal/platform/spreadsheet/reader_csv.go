package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"capnora.app/server/internal/platform/text"
)

const delimiterSampleBytes = 32 << 10

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readDelimitedText(content []byte) (Table, error) {
	decoded, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	source := lineEndReplacer.Replace(string(decoded))
	if err != nil {
		return Table{}, &ReadError{Cause: CauseEncoding, RowNumber: strings.Count(source, "\n") + 1}
	}
	// ASCII text in UTF-16 without a byte-order mark is valid UTF-8 in which every other byte is NUL.
	if strings.Contains(source[:min(len(source), 2)], "\x00") {
		return Table{}, &ReadError{Cause: CauseEncoding}
	}
	reader := newRecordReader(source, detectDelimiter(source))
	var table Table
	// A line break inside a cell starts a line of the file but not a row of the sheet.
	innerLineBreakCount := 0
	for {
		startOffset := reader.InputOffset()
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return table, nil
		}
		if err != nil {
			return Table{}, &ReadError{Cause: CauseUnknownFormat}
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - innerLineBreakCount
		record := strings.Trim(source[startOffset:reader.InputOffset()], "\n")
		lineBreakCount := strings.Count(record, "\n")
		// With LazyQuotes, an unclosed quote would silently take in the rows that follow.
		if lineBreakCount > 0 && strings.Count(record, `"`)%2 == 1 {
			return Table{}, &ReadError{Cause: CauseUnclosedQuote, RowNumber: rowNumber}
		}
		innerLineBreakCount += lineBreakCount
		cells := lo.Map(fields, func(field string, _ int) TableCell { return TableCell{Text: text.CleanLine(unwrapText(field))} })
		if err := table.appendRow(rowNumber, cells); err != nil {
			return Table{}, err
		}
	}
}

func newRecordReader(source string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(source))
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes, reader.ReuseRecord = delimiter, -1, true, true
	// A tab is itself a space, so trimming would drop empty fields.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// detectDelimiter returns the delimiter that splits the first rows into the largest block of equal width.
func detectDelimiter(source string) rune {
	bestDelimiter, bestScore := ',', 0
	for _, delimiter := range "\t;,|" {
		reader := newRecordReader(source[:min(len(source), delimiterSampleBytes)], delimiter)
		scoresByWidth := map[int]int{}
		for fields, err := reader.Read(); err == nil; fields, err = reader.Read() {
			if len(fields) > 1 {
				scoresByWidth[len(fields)] += len(fields)
			}
		}
		if score := lo.Max(lo.Values(scoresByWidth)); score > bestScore {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	return bestDelimiter
}

// unwrapText removes the two notations with which exports keep a value as text: ="007" and '=1+1.
func unwrapText(field string) string {
	if inner, isFormula := strings.CutPrefix(field, `="`); isFormula && strings.HasSuffix(inner, `"`) {
		return strings.TrimSuffix(inner, `"`)
	}
	if len(field) > 1 && field[0] == '\'' && strings.ContainsRune("=+-@0", rune(field[1])) {
		return field[1:]
	}
	return field
}
