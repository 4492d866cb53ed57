package packet

import (
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"capnora.app/server/internal/feature/career"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/platform/calendar"
)

// maxUnbrokenLength is the length in bytes of the longest count, with its label, that fits one line on a phone.
const maxUnbrokenLength = 32

// maxProcedureCount keeps the row of procedures, whose names are free text, within one page.
const maxProcedureCount = 15

var numberPrinter = message.NewPrinter(language.AmericanEnglish)

// buildSummaryRows leaves out the phone number and the location, which only the resume PDF carries.
func buildSummaryRows(resume career.Resume) (rows []RecordRow) {
	if resume.Headline != nil || resume.Summary != nil {
		rows = append(rows, RecordRow{Title: joinLines(resume.Headline, " "), Details: joinLines(resume.Summary, " ")})
	}
	if resume.Skills != nil {
		rows = append(rows, RecordRow{Title: "Clinical skills", Details: joinLines(resume.Skills, " · ")})
	}
	return rows
}

func buildWorkRow(entry career.WorkHistory, today calendar.Date) RecordRow {
	return RecordRow{
		Title: entry.Title, Subtitle: lo.Ternary(entry.IsBreak, "Time away", joinLines(entry.Employer, " ")),
		Details: joinLines(entry.Notes, " · "), Value: formatPeriod(entry.Start, entry.End, today),
	}
}

func buildEducationRow(entry career.Education, today calendar.Date) RecordRow {
	row := RecordRow{Title: entry.Degree, Subtitle: entry.Institution, Details: joinLines(entry.Notes, " · "), Value: formatPeriod(entry.Start, entry.End, today)}
	if entry.End != nil && entry.End.After(today) {
		row.Value = "Expected " + formatMonth(*entry.End)
	}
	return row
}

func buildCaseTotalRows(totals caselog.CaseTotals) []RecordRow {
	if totals.CaseCount == 0 {
		return nil
	}
	rows := []RecordRow{
		{Title: "All cases", Details: numberPrinter.Sprintf("Cases: %d · Hours: %v · Emergency: %d", totals.CaseCount, number.Decimal(totals.Hours), totals.EmergencyCount)},
		{Title: "Anesthesia type", Details: formatCounts(applyLabels(totals.ByAnesthesiaType, caselog.AnesthesiaTypeLabels))},
		{Title: "ASA class", Details: formatCounts(applyLabels(totals.ByAsaClass, caselog.ASAClassLabels))},
		{Title: "Patient age", Details: formatCounts(applyLabels(totals.ByAgeBand, caselog.AgeBandLabels))},
		{Title: "Techniques", Details: formatCounts(applyLabels(totals.ByTechnique, caselog.TechniqueLabels))},
		{Title: "Procedures", Details: formatCounts(mergeRareProcedures(totals.ByProcedureType))},
	}
	return lo.Filter(rows, func(row RecordRow, _ int) bool { return row.Details != "" })
}

// applyLabels replaces each key with its label, in the order of labels.
func applyLabels(counts caselog.CaseCounts, labels []caselog.Label) caselog.CaseCounts {
	return lo.FilterMap(labels, func(label caselog.Label, _ int) (caselog.CaseCount, bool) {
		match, exists := lo.Find(counts, func(count caselog.CaseCount) bool { return count.Key == label.Key })
		return caselog.CaseCount{Key: label.Text, Count: match.Count}, exists
	})
}

func mergeRareProcedures(counts caselog.CaseCounts) caselog.CaseCounts {
	if len(counts) <= maxProcedureCount {
		return counts
	}
	remainder := lo.SumBy(counts[maxProcedureCount:], func(count caselog.CaseCount) int { return count.Count })
	return lo.Concat(counts[:maxProcedureCount], caselog.CaseCounts{{Key: "All others", Count: remainder}})
}

func formatCounts(counts caselog.CaseCounts) string {
	return strings.Join(lo.Map(counts, func(count caselog.CaseCount, _ int) string {
		entry := numberPrinter.Sprintf("%s (%d)", count.Key, count.Count)
		if len(entry) > maxUnbrokenLength {
			return entry
		}
		return strings.ReplaceAll(entry, " ", "\u00a0")
	}), "\u00a0· ")
}

func formatPeriod(start calendar.Date, end *calendar.Date, today calendar.Date) string {
	switch {
	case end == nil && start.After(today):
		return "Starts " + formatMonth(start)
	case end == nil:
		return formatMonth(start) + " to present"
	case formatMonth(start) == formatMonth(*end):
		return formatMonth(start)
	default:
		return formatMonth(start) + " to " + formatMonth(*end)
	}
}

func formatMonth(date calendar.Date) string {
	return date.Time().Format("Jan 2006")
}

// joinLines removes line breaks, which could make a row taller than a page.
func joinLines(value *string, separator string) string {
	lines := lo.Map(strings.Split(lo.FromPtr(value), "\n"), func(line string, _ int) string { return strings.TrimSpace(line) })
	return strings.Join(lo.Compact(lines), separator)
}
