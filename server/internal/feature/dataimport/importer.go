package dataimport

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/spreadsheet"
)

// maxEntryCount bounds a file with many credentials in each row.
const maxEntryCount = 300_000

// importer is what differs between the kinds of import.
type importer struct {
	fields []field
	// correctMappings is optional. It changes the mappings that column names gave, in view of the rows.
	correctMappings func(mappings []ImportMapping, columns []ImportColumn, rows []spreadsheet.TableRow)
	// newRowParser returns the function that is given each data row in order.
	newRowParser  func() func(row dataRow) []entry
	loadMatcher   func(ctx context.Context, queries *db.Queries, source db.Import) (matcher, error)
	insertEntries func(ctx context.Context, tx *db.Tx, source db.Import, entries []entry) error
}

// matcher reports whether a valid entry is already stored. It has state, so it is given each entry once, in order.
type matcher func(candidate entry) (isExisting bool)

var importers = map[ImportKind]importer{
	ImportKindCredentials: credentialImporter, ImportKindCaseLog: caseLogImporter, ImportKindRoster: rosterImporter,
}

// entry is one record that a row gives. Its exported fields are stored between the preview and the commit.
type entry struct {
	Person     *person                     `json:",omitempty"`
	Credential *credential.CredentialInput `json:",omitempty"`
	Case       *caselog.CaseLogInput       `json:",omitempty"`

	rowNumber     int
	title, detail string
	isInvalid     bool
}

type parsedTable struct {
	settings ImportSettings
	preview  ImportPreview
	entries  []entry
}

// parseTable completes settings by detection. It returns no entries while the preview has a message.
func (i importer) parseTable(table spreadsheet.Table, settings ImportSettings, today calendar.Date) (parsedTable, error) {
	headerIndex := findHeaderIndex(table.Rows, i.fields)
	header, rows := table.Rows[headerIndex], table.Rows[headerIndex+1:]
	if len(rows) > spreadsheet.MaxDataRowCount {
		return parsedTable{}, &spreadsheet.ReadError{Cause: spreadsheet.CauseTooManyRows}
	}
	columns := describeColumns(header, rows)
	settings.SheetName = table.SheetName
	if len(settings.Mappings) != len(columns) {
		settings.Mappings = matchColumns(columns, i.fields)
		if i.correctMappings != nil {
			i.correctMappings(settings.Mappings, columns, rows)
		}
	}
	parsed := parsedTable{settings: settings, preview: ImportPreview{SheetNames: table.SheetNames, HeaderRowNumber: header.Number, Columns: columns}}
	if message := findSettingsGap(settings, i.fields, rows); message != "" {
		parsed.preview.Message = &message
		return parsed, nil
	}
	layout, parseRow := newLayout(settings, columns, i.fields, today), i.newRowParser()
	for _, row := range rows {
		if cause := describeNonDataRow(row, header); cause != "" {
			parsed.entries = append(parsed.entries, entry{rowNumber: row.Number, title: "Not a record", detail: cause, isInvalid: true})
		} else {
			parsed.entries = append(parsed.entries, parseRow(dataRow{TableRow: row, layout: layout})...)
		}
		if len(parsed.entries) > maxEntryCount {
			parsed.entries, parsed.preview.Message = nil, new("This file is over the limit of 300,000 credentials and invitations. Split it and import the parts.")
			break
		}
	}
	return parsed, nil
}

// findSettingsGap returns what the user must decide before the rows can be read, or an empty string.
func findSettingsGap(settings ImportSettings, fields []field, rows []spreadsheet.TableRow) string {
	if len(rows) == 0 {
		return "This sheet has no rows under its column names."
	}
	if missing, isMissing := findUnmappedField(settings.Mappings, fields); isMissing {
		return fmt.Sprintf("Choose the column that holds “%s”.", missing.label)
	}
	for index, mapping := range settings.Mappings {
		if settings.DateOrder != nil || !lo.Contains([]string{"date", "issuedOn", "expiresOn"}, mapping.Field) {
			continue
		}
		for _, row := range rows {
			if cell := row.GetCell(index); cell.ISODate == "" && calendar.SuggestsDayFirst(cell.Text) {
				return fmt.Sprintf("The date %s in row %d seems to start with the day. Choose the date order.", quoteValue(cell.Text), row.Number)
			}
		}
	}
	return ""
}

func (e entry) isInvitation() bool { return e.Person != nil && e.Credential == nil }

func (e entry) classify(isExisting matcher) ImportOutcome {
	switch {
	case e.isInvalid:
		return ImportOutcomeInvalid
	case isExisting(e):
		return ImportOutcomeExisting
	default:
		return ImportOutcomeNew
	}
}

func (p *ImportPreview) countEntry(counted entry, outcome ImportOutcome) {
	switch outcome {
	case ImportOutcomeInvalid:
		p.InvalidCount++
	case ImportOutcomeExisting:
		p.ExistingCount++
	case ImportOutcomeNew:
		p.NewCount++
		if counted.isInvitation() {
			p.InvitationCount++
		}
	}
}
