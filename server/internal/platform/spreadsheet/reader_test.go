package spreadsheet_test

import (
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"capnora.app/server/internal/platform/spreadsheet"
	"capnora.app/server/internal/servertest/samplefile"
)

var delimitedFiles = map[string]string{
	"commas":             "Name,Note,Number\n\"Peña, José\",,007\n",
	"semicolons":         "Name;Note;Number\nPeña, José;;007\n",
	"tabs":               "Name\tNote\tNumber\nPeña, José\t\t007\n",
	"byte-order mark":    "\uFEFFName;Note;Number\r\nPeña, José;;007",
	"carriage returns":   "Name;Note;Number\rPeña, José;;007\r",
	"empty rows":         "\n;;\nName;Note;Number;\n  \nPeña, José;;007;\n;;;\n",
	"padded fields":      "Name , Note, Number\n \"Peña,\u00A0José\", , 007\x00\n",
	"decomposed accents": "Name;Note;Number\nPen\u0303a, Jose\u0301;;007\n",
	"text formula":       "Name;Note;Number\nPeña, José;;=\"007\"\n",
	"UTF-16":             lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Name\tNote\tNumber\nPeña, José\t\t007\n")),
}

func readRows(t *testing.T, content []byte) []spreadsheet.TableRow {
	table, err := spreadsheet.ReadTable(content, "")
	require.NoError(t, err)
	return table.Rows
}

func TestReadTable_ReadsEveryFormOfDelimitedText(t *testing.T) {
	for name, content := range delimitedFiles {
		actual := lo.Map(readRows(t, []byte(content)), func(row spreadsheet.TableRow, _ int) []string {
			return lo.Map(row.Cells, func(cell spreadsheet.TableCell, _ int) string { return cell.Text })
		})

		assert.Equal(t, [][]string{{"Name", "Note", "Number"}, {"Peña, José", "", "007"}}, actual, name)
	}
}

func TestReadTable_NumbersRowsAsASpreadsheetProgramDoes(t *testing.T) {
	rows := readRows(t, []byte("a,b\n\n\"two\nlines\",c\nd,e\n"))

	assert.Equal(t, []int{1, 3, 4}, lo.Map(rows, func(row spreadsheet.TableRow, _ int) int { return row.Number }))
}

func TestReadTable_NamesTheCauseOfARefusal(t *testing.T) {
	for content, expected := range map[string]spreadsheet.ReadError{
		"":                               {Cause: spreadsheet.CauseEmpty},
		"Name\nAnn\nJos\xE9 Pe\xF1a\n":   {Cause: spreadsheet.CauseEncoding, RowNumber: 3},
		"a,b\n\"c,d\ne,f\n":              {Cause: spreadsheet.CauseUnclosedQuote, RowNumber: 2},
		"N\x00a\x00":                     {Cause: spreadsheet.CauseEncoding},
		"\xD0\xCF\x11\xE0":               {Cause: spreadsheet.CauseLegacyWorkbook},
		"PK\x03\x04truncated":            {Cause: spreadsheet.CauseUnknownFormat},
		strings.Repeat("a,", 201):        {Cause: spreadsheet.CauseTooManyColumns, RowNumber: 1},
		strings.Repeat("a,b\n", 100_031): {Cause: spreadsheet.CauseTooManyRows},
	} {
		_, err := spreadsheet.ReadTable([]byte(content), "")

		var actual *spreadsheet.ReadError
		require.ErrorAs(t, err, &actual)
		assert.Equal(t, expected, *actual)
	}
}

func TestReadTable_ReadsWorkbookCells(t *testing.T) {
	date := time.Date(2028, time.March, 4, 0, 0, 0, 0, time.UTC)
	for cell, expected := range map[samplefile.FormattedCell]spreadsheet.TableCell{
		{Value: date, Format: "dd/mm/yyyy"}:               {Text: "04/03/2028", ISODate: "2028-03-04"},
		{Value: date, Format: "mmm-yy"}:                   {Text: "Mar-28", ISODate: "2028-03-04"},
		{Value: 4471, Format: "000000"}:                   {Text: "004471"},
		{Value: date.AddDate(0, 0, -3), Format: "mmm-yy"}: {Text: "Mar 2028"},
		{Value: date.AddDate(0, 0, -3), Format: "d-mmm"}:  {Text: "1-Mar", ISODate: "2028-03-01"},
		{Value: 1.25, Format: "0"}:                        {Text: "1.25"},
		{Value: 1.5, Format: "0.00"}:                      {Text: "1.50"},
		{Value: 255418803127, Format: "0.00E+00"}:         {Text: "255418803127"},
	} {
		rows := readRows(t, samplefile.BuildWorkbook([][]any{{cell}}))

		assert.Equal(t, expected, rows[0].Cells[0])
	}
}

func TestReadTable_SkipsACoverSheet(t *testing.T) {
	rows := readRows(t, samplefile.BuildWorkbook([][]any{{"Cover"}}, [][]any{{"Title"}, {"ACLS"}}))

	assert.Equal(t, "Title", rows[0].Cells[0].Text)
}

func FuzzReadTable_ReturnsCleanTextOrAReadError(f *testing.F) {
	for _, content := range delimitedFiles {
		f.Add([]byte(content))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		table, err := spreadsheet.ReadTable(content, "")
		if err != nil {
			require.ErrorAs(t, err, new(*spreadsheet.ReadError))
		}
		for _, row := range table.Rows {
			for _, cell := range row.Cells {
				require.True(t, utf8.ValidString(cell.Text) && !strings.ContainsAny(cell.Text, "\x00\r\n"), "cell %q", cell.Text)
			}
		}
	})
}
