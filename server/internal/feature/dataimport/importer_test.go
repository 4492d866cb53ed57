package dataimport

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/spreadsheet"
	"capnora.app/server/internal/servertest/samplefile"
)

var today = calendar.NewDate(2028, time.March, 4)

var cleanFiles = map[ImportKind]string{
	ImportKindCredentials: "Credential,Number,State,Issuer,Expires\nRN license,007741,TX,Peña Board,2028-03-04\n",
	ImportKindCaseLog:     "Date,Procedure,Anesthesia type,ASA class,Patient age,Hours\n2028-03-04,Peña repair,General,3E,54,1.5\n",
	ImportKindRoster:      "Name,Email,Credential,Number,State,Expires\nJo Peña,jo@example.com,RN license,007741,TX,2028-03-04\n",
}

var fileVariations = map[string]func(string) string{
	"title above the header": func(file string) string { return "Lakeside, 2027\nDate,1/9/2027\n\n" + file },
	"byte-order mark":        func(file string) string { return "\uFEFF" + file },
	"upper-case header": func(file string) string {
		header, rows, _ := strings.Cut(file, "\n")
		return strings.ToUpper(header) + "\n" + rows
	},
	"empty rows":         strings.NewReplacer("\n", "\r\n,,,\r\n\r\n").Replace,
	"semicolons":         strings.NewReplacer(",", ";", "1.5", "1,5").Replace,
	"tabs":               strings.NewReplacer(",", "\t").Replace,
	"other letter case":  strings.NewReplacer("RN license", "rn LICENSE", "TX", "tx", "General", "GENERAL", "3E", "3e", "jo@", "JO@").Replace,
	"long spellings":     strings.NewReplacer("TX", "Texas", "3E", "III E", "2028-03-04", `"March 4, 2028"`, "1.5", "1:30", "54", "54 years").Replace,
	"short US date":      strings.NewReplacer("2028-03-04", "3/4/28").Replace,
	"decomposed accents": strings.NewReplacer("ñ", "n\u0303").Replace,
	"workbook":           convertToWorkbook,
}

func convertToWorkbook(file string) string {
	typedCells := map[string]any{
		"2028-03-04": samplefile.FormattedCell{Value: time.Date(2028, time.March, 4, 0, 0, 0, 0, time.UTC), Format: "dd/mm/yyyy"},
		"007741":     samplefile.FormattedCell{Value: 7741, Format: "000000"}, "1.5": 1.5, "54": 54,
	}
	return string(samplefile.BuildWorkbook(lo.Map(strings.Split(file, "\n"), func(line string, _ int) []any {
		return lo.Map(strings.Split(line, ","), func(cell string, _ int) any { return lo.ValueOr(typedCells, cell, any(cell)) })
	})))
}

func parseEntries(t *testing.T, kind ImportKind, file string) []entry {
	table, err := spreadsheet.ReadTable([]byte(file), "")
	require.NoError(t, err)
	parsed, err := importers[kind].parseTable(table, ImportSettings{}, today)
	require.NoError(t, err)
	require.Empty(t, lo.FromPtr(parsed.preview.Message))
	return parsed.entries
}

func encodeValidEntries(t *testing.T, kind ImportKind, file string) string {
	entries := parseEntries(t, kind, file)
	for _, parsed := range entries {
		require.False(t, parsed.isInvalid, parsed.detail)
	}
	return string(lo.Must(json.Marshal(entries)))
}

func TestParseTable_GivesTheCleanResultForEveryVariation(t *testing.T) {
	for kind, file := range cleanFiles {
		for name, varyFile := range fileVariations {
			t.Run(string(kind)+"/"+name, func(t *testing.T) {
				assert.JSONEq(t, encodeValidEntries(t, kind, file), encodeValidEntries(t, kind, varyFile(file)))
			})
		}
	}
}

func TestParseTable_ReadsBothRosterLayoutsAlike(t *testing.T) {
	expected := encodeValidEntries(t, ImportKindRoster, cleanFiles[ImportKindRoster])

	for _, file := range []string{
		"First name,Last name,Title,E-mail,Phone number,RN Lic #,RN state,RN exp.,ACLS exp\nJo,Peña,CRNA,jo@example.com,555,007741,TX,3/4/2028,N/A\n",
		"Provider,Email,State,Texas RN license,TX RN expiration date\nJo Peña,jo@example.com,Ohio,007741,3/4/2028\n",
		"Name,Email,License type,License no.,License state,License expiration\nJo Peña,jo@example.com,RN,007741,TX,3/4/2028\n",
	} {
		assert.JSONEq(t, expected, encodeValidEntries(t, ImportKindRoster, file))
	}
}

func TestParseTable_NamesTheCauseOfABadRow(t *testing.T) {
	for row, expected := range map[string]string{
		"Al,al@example,,,,":                           "Email: “al@example” isn’t an email address.",
		"Al,jo@example.com,,,,":                       "Email: “jo@example.com” is also given for Jo Peña in row 2.",
		"Al,al@example.com,,12,,":                     "Credential is missing.",
		"Al,al@example.com,BLS,,,":                    "Expires is missing. Enter the date, or write “Never”.",
		"Al,al@example.com,BLS,,,46037":               "Expires: “46037” is a number. Format the column as dates and save the file again.",
		"Al,al@example.com,RN,,TX,03/2029":            "Expires: “03/2029” has no day. Write it as month/day/year.",
		"Al,al@example.com,RN,,Texs,Never":            "State: “Texs” isn’t a US state.",
		"Al,al@example.com,BLS,#REF!,,Never":          "Number: “#REF!” is a spreadsheet error.",
		"Al,al@example.com,BLS,2.55419E+11,,3/4/2028": "Number: “2.55419E+11” was rounded by the spreadsheet. Format the column as text and enter it again.",
	} {
		assert.Equal(t, expected, lo.LastOrEmpty(parseEntries(t, ImportKindRoster, cleanFiles[ImportKindRoster]+row)).detail)
	}
}

func TestParseTable_DoesNotTakeAFootnoteForACredential(t *testing.T) {
	entries := parseEntries(t, ImportKindCredentials, cleanFiles[ImportKindCredentials]+"Last checked in May\n")

	assert.Contains(t, entries[1].detail, "looks like a note")
}

func TestParseTable_ReadsAWorkbookMonthAsTheEndOfTheMonth(t *testing.T) {
	month := samplefile.FormattedCell{Value: time.Date(2029, time.March, 1, 0, 0, 0, 0, time.UTC), Format: "mmm-yy"}

	entries := parseEntries(t, ImportKindCredentials, string(samplefile.BuildWorkbook([][]any{{"Credential", "Expires"}, {"ACLS", month}})))

	assert.Equal(t, "Expires Mar 31, 2029", entries[0].detail)
}

func TestParseTable_RefusesAnIssueDateInTheWrongCentury(t *testing.T) {
	entries := parseEntries(t, ImportKindCredentials, "Credential,Issued\nMMR,5/6/67\n")

	assert.Contains(t, entries[0].detail, "“5/6/67” reads as May 6, 2067")
}

func TestParseTable_ReadsTheDateOfACourseAsItsIssueDate(t *testing.T) {
	entries := parseEntries(t, ImportKindCredentials, "Date,Course,Credits\n5/6/2027,Airway update,\"8,5\"\n")

	assert.Equal(t, "Issued May 6, 2027 · 8.5 h", entries[0].detail)
}

func TestParseTable_RefusesACreditWithoutHours(t *testing.T) {
	entries := parseEntries(t, ImportKindCredentials, "Course,Credits,Credit type\nAirway update,n/a,Class A\n")

	assert.Equal(t, "Credits is missing.", entries[0].detail)
}

func FuzzParseTable_ReturnsOnlyStorableEntries(f *testing.F) {
	for _, file := range cleanFiles {
		for _, varyFile := range lo.OmitByKeys(fileVariations, []string{"workbook"}) {
			f.Add(varyFile(file))
		}
	}
	f.Fuzz(func(t *testing.T, file string) {
		table, err := spreadsheet.ReadTable([]byte(file), "")
		if err != nil {
			return
		}
		for _, importer := range importers {
			parsed, _ := importer.parseTable(table, ImportSettings{}, today)
			for _, actual := range parsed.entries {
				require.NotEmpty(t, actual.detail)
				if input := actual.Case; input != nil {
					require.True(t, input.AgeBand.Valid() && input.AnesthesiaType.Valid() && input.AsaClass > 0 && input.Hours <= maxCaseHours, "%+v", input)
				}
				if input := actual.Credential; input != nil {
					require.True(t, input.Category.Valid() && input.Title != "", "%+v", input)
				}
			}
		}
	})
}
