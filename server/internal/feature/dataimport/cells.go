package dataimport

import (
	"cmp"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/spreadsheet"
	"capnora.app/server/internal/platform/text"
)

const (
	maxNameLength   = 200
	maxQuotedLength = 40
)

var (
	blankSpellings      = []string{"", "-", "--", "–", "—", "n/a"}
	formulaErrorPattern = regexp.MustCompile(`^#(N/A|[A-Z/0]+[!?]|#+)$`)
	// quantityPattern refuses three digits after a comma, which could be a thousands separator.
	quantityPattern = regexp.MustCompile(`(?i)^(\d*\.?\d+(?:e[+-]?\d+)?|\d+,\d\d?) ?([a-z]*)$`)
	serialPattern   = regexp.MustCompile(`^\d{5}(\.\d+)?$`)
)

// layout says where each field is, and how its dates are read.
type layout struct {
	columnIndexes map[ImportMapping]int
	columns       []ImportColumn
	fields        []field
	// credentialTitles lists the credentials that have their own columns.
	credentialTitles []string
	dateOrder        calendar.DateOrder
	// today is the date in the uploader's time zone.
	today calendar.Date
}

type dataRow struct {
	spreadsheet.TableRow
	*layout
}

// cellReader reads the fields of one entry, and collects what is wrong with them in the user's words.
type cellReader struct {
	dataRow
	credentialTitle string
	// causesByField keeps the first cause for each field.
	causesByField map[string]string
}

func newLayout(settings ImportSettings, columns []ImportColumn, fields []field, today calendar.Date) *layout {
	result := &layout{
		columnIndexes: map[ImportMapping]int{}, columns: columns, fields: fields, today: today,
		credentialTitles: lo.Compact(lo.Uniq(lo.Map(settings.Mappings, func(mapping ImportMapping, _ int) string { return mapping.CredentialTitle }))),
		dateOrder:        calendar.DateOrder(lo.FromPtrOr(settings.DateOrder, ImportDateOrderMonthFirst)),
	}
	for index, mapping := range settings.Mappings {
		result.columnIndexes[mapping] = index
	}
	return result
}

func (r *cellReader) getCell(key string) spreadsheet.TableCell {
	index, isMapped := r.columnIndexes[ImportMapping{Field: key, CredentialTitle: r.credentialTitle}]
	if !isMapped || isBlank(r.GetCell(index).Text) {
		return spreadsheet.TableCell{}
	}
	return r.GetCell(index)
}

// getHeader returns the name of the field's column, or the field's label when it has no column.
func (r *cellReader) getHeader(key string) string {
	if index, isMapped := r.columnIndexes[ImportMapping{Field: key, CredentialTitle: r.credentialTitle}]; isMapped {
		return r.columns[index].Header
	}
	return lo.FindOrElse(r.fields, field{}, func(candidate field) bool { return candidate.key == key }).label
}

// rejectField records a cause, which continues a sentence that starts with the column's name and the cell's text.
func (r *cellReader) rejectField(key, cause string) {
	subject := r.getHeader(key)
	if value := r.getCell(key).Text; value != "" {
		subject += ": " + quoteValue(value)
	}
	r.causesByField = lo.Assign(map[string]string{key: subject + " " + cause}, r.causesByField)
}

func (r *cellReader) requireFields(keys ...string) {
	for _, key := range keys {
		if r.getCell(key).Text == "" {
			r.rejectField(key, "is missing.")
		}
	}
}

func (r *cellReader) readText(key string, maxLength int) string {
	value := r.getCell(key).Text
	switch {
	case utf8.RuneCountInString(value) > maxLength:
		r.rejectField(key, fmt.Sprintf("is over %d characters.", maxLength))
	case strings.ContainsRune(value, utf8.RuneError):
		r.rejectField(key, "has a letter that was lost when the file was saved.")
	case formulaErrorPattern.MatchString(value):
		r.rejectField(key, "is a spreadsheet error.")
	}
	return value
}

func (r *cellReader) readDate(key string) *calendar.Date {
	cell := r.getCell(key)
	if cell.Text == "" {
		return nil
	}
	if date, isValid := calendar.ParseSpelledDate(cmp.Or(cell.ISODate, cell.Text), r.dateOrder); isValid {
		return &date
	}
	advice := lo.Ternary(r.dateOrder == calendar.DayFirst, "Write it as day/month/year.", "Write it as month/day/year.")
	switch _, isMonth := calendar.ParseMonthEnd(cell.Text); {
	case serialPattern.MatchString(cell.Text):
		r.rejectField(key, "is a number. Format the column as dates and save the file again.")
	case isMonth:
		r.rejectField(key, "has no day. "+advice)
	default:
		r.rejectField(key, "isn’t a date. "+advice)
	}
	return nil
}

// readQuantity accepts a number with any of units after it.
func (r *cellReader) readQuantity(key string, maximum float64, units ...string) *float64 {
	value := r.getCell(key).Text
	if value == "" {
		return nil
	}
	if match := quantityPattern.FindStringSubmatch(value); match != nil && (match[2] == "" || slices.Contains(units, strings.ToLower(match[2]))) {
		if quantity, err := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64); err == nil && quantity <= maximum {
			return &quantity
		}
	}
	r.rejectField(key, fmt.Sprintf("isn’t a number from 0 to %g.", maximum))
	return nil
}

// buildEntry labels result for the preview, or replaces it with the causes that were recorded.
func (r *cellReader) buildEntry(result entry, title string, details ...string) entry {
	title = cmp.Or(text.Truncate(title, maxNameLength), "Untitled")
	if len(r.causesByField) > 0 {
		causes := lo.Map(r.fields, func(field field, _ int) string { return r.causesByField[field.key] })
		return entry{rowNumber: r.Number, title: title, detail: strings.Join(lo.Compact(causes), " "), isInvalid: true}
	}
	result.rowNumber, result.title, result.detail = r.Number, title, joinDetails(details...)
	return result
}

func isBlank(value string) bool {
	return slices.ContainsFunc(blankSpellings, func(spelling string) bool { return strings.EqualFold(spelling, value) })
}

func quoteValue(value string) string {
	if shortened := text.Truncate(value, maxQuotedLength); shortened != value {
		value = shortened + "…"
	}
	return "“" + value + "”"
}

// formatHours rounds to the hundredths that are stored.
func formatHours(hours float64) string {
	return fmt.Sprintf("%g h", math.Round(hours*100)/100)
}

func joinDetails(details ...string) string {
	return strings.Join(lo.Compact(details), " · ")
}
