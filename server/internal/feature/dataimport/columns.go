package dataimport

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/spreadsheet"
	"capnora.app/server/internal/platform/text"
)

const maxHeaderLength = 100

// field is a value that a column can hold.
type field struct {
	key, label string
	// headers lists the folded column names that denote the field, separated by "|", the most specific first.
	headers    string
	isRequired bool
}

var (
	unitPattern           = regexp.MustCompile(`\(.*\)`)
	genericSubjectPattern = regexp.MustCompile(`(?i)^((license|lic|certificate|certification|cert|credential|document|card)[ /]*)+$`)
	totalsPattern         = regexp.MustCompile(`(?i)^(grand |sub)?totals?:?$`)
)

// findHeaderIndex returns the row that names the most fields, or else the first with two cells, so titles are skipped.
func findHeaderIndex(rows []spreadsheet.TableRow, fields []field) (headerIndex int) {
	bestScore := 0
	for index, row := range rows[:min(len(rows), spreadsheet.MaxHeadingRowCount)] {
		score := min(len(lo.Compact(row.Cells)), 2)
		// One match is no evidence, since a title or a value can equal a column name.
		if matchCount := len(lo.Compact(matchColumns(describeColumns(row, nil), fields))); matchCount > 1 {
			score = matchCount * spreadsheet.MaxColumnCount
		}
		if score > bestScore {
			headerIndex, bestScore = index, score
		}
	}
	return headerIndex
}

func describeColumns(header spreadsheet.TableRow, rows []spreadsheet.TableRow) []ImportColumn {
	samples := make([]string, spreadsheet.MaxColumnCount)
	columnCount := len(header.Cells)
	for _, row := range rows {
		columnCount = max(columnCount, len(row.Cells))
		for index, cell := range row.Cells {
			if samples[index] == "" && !isBlank(cell.Text) {
				samples[index] = cell.Text
			}
		}
	}
	return lo.Times(columnCount, func(index int) ImportColumn {
		name := cmp.Or(header.GetCell(index).Text, fmt.Sprintf("Column %d", index+1))
		return ImportColumn{Header: text.Truncate(name, maxHeaderLength), Sample: text.Truncate(samples[index], maxHeaderLength)}
	})
}

func matchColumns(columns []ImportColumn, fields []field) []ImportMapping {
	mappings := make([]ImportMapping, len(columns))
	unmatchedHeaders := lo.Map(columns, func(column ImportColumn, _ int) string { return text.FoldWords(column.Header) })
	for _, ignoresUnit := range []bool{false, true} {
		for index, column := range columns {
			if ignoresUnit && mappings[index].Field == "" {
				unmatchedHeaders[index] = text.FoldWords(unitPattern.ReplaceAllString(column.Header, ""))
			}
		}
		for _, field := range fields {
			for header := range strings.SplitSeq(field.headers, "|") {
				if index := slices.Index(unmatchedHeaders, header); index >= 0 && !isMapped(mappings, field.key) {
					mappings[index].Field, unmatchedHeaders[index] = field.key, ""
				}
			}
		}
	}
	if slices.Contains(fields, titleField) {
		matchCredentialColumns(columns, mappings)
	}
	return mappings
}

// matchCredentialColumns decides between one row per credential and columns such as "ACLS exp".
func matchCredentialColumns(columns []ImportColumn, mappings []ImportMapping) {
	isRowPerCredential := isMapped(mappings, titleField.key) && !slices.ContainsFunc(columns, func(column ImportColumn) bool {
		subject, _ := catalog.SplitLabel(column.Header)
		_, _, isKnown := catalog.RecognizeTitle(subject)
		return isKnown
	})
	for index, column := range columns {
		if mappings[index].Field != "" {
			continue
		}
		mapping := matchCredentialColumn(column, columns)
		if subject, attribute := catalog.SplitLabel(column.Header); isRowPerCredential && genericSubjectPattern.MatchString(subject) {
			mapping = ImportMapping{Field: string(attribute)}
		}
		if !slices.Contains(mappings, mapping) {
			mappings[index] = mapping
		}
	}
	// In a list of courses, "Date" is when the credit was earned.
	dateIndex := slices.IndexFunc(columns, func(column ImportColumn) bool { return text.FoldWords(column.Header) == "date" })
	if dateIndex >= 0 && isMapped(mappings, "ceuHours") && !isMapped(mappings, "issuedOn") {
		mappings[dateIndex].Field = "issuedOn"
	}
	hasOwnDate := isMapped(mappings, "expiresOn") || isMapped(mappings, "issuedOn")
	if !hasOwnDate && (hasCredentialColumns(mappings) || isMapped(mappings, "email")) {
		// In a row that describes a person, "Title" and "State" are the person's.
		for index, mapping := range mappings {
			if mapping.CredentialTitle == "" && (mapping.Field == titleField.key || isCredentialDetail(mapping.Field)) {
				mappings[index] = ImportMapping{}
			}
		}
	}
}

func matchCredentialColumn(column ImportColumn, columns []ImportColumn) ImportMapping {
	subject, attribute := catalog.SplitLabel(column.Header)
	if entry, state, isKnown := catalog.RecognizeTitle(subject); isKnown {
		return ImportMapping{Field: string(cmp.Or(attribute, inferAttribute(entry, column.Sample))), CredentialTitle: strings.TrimSpace(state + " " + entry.Title)}
	}
	if attribute == "" {
		return ImportMapping{}
	}
	// A subject outside the catalog is a credential only if it has an expiry column: "Phone number" has none.
	for _, other := range columns {
		otherSubject, otherAttribute := catalog.SplitLabel(other.Header)
		if otherAttribute == catalog.AttributeExpiresOn && strings.EqualFold(subject, otherSubject) {
			return ImportMapping{Field: string(attribute), CredentialTitle: otherSubject}
		}
	}
	return ImportMapping{}
}

// inferAttribute reads a column that is named only after a credential. A vaccine's date is when it was given.
func inferAttribute(entry catalog.CatalogEntry, sample string) catalog.Attribute {
	_, isDate := calendar.ParseSpelledDate(sample, calendar.MonthFirst)
	_, isMonth := calendar.ParseMonthEnd(sample)
	switch {
	case entry.IssuedByState && !isDate && !isMonth && !calendar.SuggestsDayFirst(sample):
		return catalog.AttributeNumber
	case entry.NeverExpires || entry.Category == apitypes.CredentialCategoryImmunization:
		return catalog.AttributeIssuedOn
	default:
		return catalog.AttributeExpiresOn
	}
}

func isMapped(mappings []ImportMapping, key string) bool {
	return slices.Contains(mappings, ImportMapping{Field: key})
}

func hasCredentialColumns(mappings []ImportMapping) bool {
	return slices.ContainsFunc(mappings, func(mapping ImportMapping) bool { return mapping.CredentialTitle != "" })
}

func findUnmappedField(mappings []ImportMapping, fields []field) (field, bool) {
	needsTitle := len(lo.Compact(mappings)) == 0 || slices.ContainsFunc(credentialDetailFields, func(detail field) bool { return isMapped(mappings, detail.key) })
	return lo.Find(fields, func(candidate field) bool {
		return (candidate.isRequired || candidate == titleField && needsTitle) && !isMapped(mappings, candidate.key)
	})
}

func checkMappings(mappings []ImportMapping, fields []ImportField) error {
	used := lo.Compact(mappings)
	if len(lo.FindDuplicates(used)) > 0 {
		return problem.NewFieldError("mappings", "Two columns can’t hold the same thing. Leave one of them out.")
	}
	for _, mapping := range used {
		target, isKnown := lo.Find(fields, func(candidate ImportField) bool { return candidate.Key == mapping.Field })
		if !isKnown || mapping.CredentialTitle != "" && !target.BelongsToCredential {
			return problem.NewFieldError("mappings", "This import has no such field.")
		}
	}
	return nil
}

// describeNonDataRow returns why a row under the header is not a record, or an empty string.
func describeNonDataRow(row, header spreadsheet.TableRow) string {
	switch {
	case slices.Equal(row.Cells, header.Cells):
		return "This row repeats the column names."
	case totalsPattern.MatchString(cmp.Or(row.Cells...).Text):
		return "This row holds totals."
	default:
		return ""
	}
}
