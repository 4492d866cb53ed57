package dataimport

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/platform/calendar"
)

const maxCaseLabelLength = 100

var caseLogImporter = importer{
	fields: []field{
		{key: "date", label: "Date", isRequired: true, headers: "case date|date of service|dos|procedure date|surgery date|service date|date of case|date"},
		{key: "procedureType", label: "Procedure", isRequired: true, headers: "procedure|procedure type|procedure name|surgical procedure|surgery|operation|case type|case"},
		{key: "anesthesiaType", label: "Anesthesia type", isRequired: true, headers: "anesthesia type|anesthesia|type of anesthesia|primary anesthetic|anesthetic type|anesthetic|anes type|type|technique"},
		{key: "asaClass", label: "ASA class", isRequired: true, headers: "asa class|asa|asa status|asa ps|asa physical status|physical status|ps"},
		{key: "ageBand", label: "Patient age", isRequired: true, headers: "patient age|age|age band|age group|age range|pt age|age in years|age in months|age years|age months"},
		{key: "emergency", label: "Emergency", headers: "emergency|emergent|emergency case|e"},
		{key: "role", label: "Role", headers: "role|my role|participation"},
		{key: "hours", label: "Hours", headers: "hours|hrs|case hours|anesthesia hours|total hours|duration|case duration|anesthesia time|total time"},
		{key: "minutes", label: "Minutes", headers: "minutes|mins|min|anesthesia minutes|total minutes|duration in minutes|duration min|duration mins|duration minutes|anesthesia time min|anesthesia time minutes"},
		{key: "techniques", label: "Techniques", headers: "techniques|technique|skills"},
	},
	correctMappings: correctDurationMapping,
	newRowParser:    func() func(dataRow) []entry { return parseCase },
	loadMatcher:     loadCaseMatcher,
	insertEntries: func(ctx context.Context, tx *db.Tx, source db.Import, entries []entry) error {
		return caselog.InsertCases(ctx, tx, source.OwnerID, lo.Map(entries, func(added entry, _ int) caselog.CaseLogInput { return *added.Case }))
	},
}

type caseKey struct {
	date                               calendar.Date
	procedure, anesthesiaType, ageBand string
	asaClass, hourHundredths           int
	isEmergency                        bool
}

func parseCase(row dataRow) []entry {
	reader := &cellReader{dataRow: row}
	reader.requireFields("date", "procedureType", "anesthesiaType", "asaClass", "ageBand")
	asaClass, hasEmergencySuffix := readASAClass(reader)
	input := caselog.CaseLogInput{
		Date:           lo.FromPtr(reader.readDate("date")),
		ProcedureType:  reader.readText("procedureType", maxCaseLabelLength),
		AnesthesiaType: readAnesthesiaType(reader),
		AsaClass:       asaClass,
		Emergency:      booleans.readValue(reader, "emergency", "Yes or No") || hasEmergencySuffix,
		AgeBand:        readAgeBand(reader),
		Role:           cmp.Or(reader.readText("role", maxCaseLabelLength), "Not recorded"),
		Hours:          readDuration(reader),
		Techniques:     readTechniques(reader),
	}
	if input.Date.After(reader.today) {
		reader.rejectField("date", "is in the future. Check its year and the date order.")
	}
	return []entry{reader.buildEntry(entry{Case: &input}, input.ProcedureType,
		input.Date.FormatForDisplay(), findLabel(caselog.AnesthesiaTypeLabels, string(input.AnesthesiaType)),
		fmt.Sprintf("ASA %d%s", input.AsaClass, lo.Ternary(input.Emergency, "E", "")), findLabel(caselog.AgeBandLabels, string(input.AgeBand)),
		lo.Ternary(input.Hours > 0, formatHours(input.Hours), ""))}
}

// loadCaseMatcher counts, because equal cases on one day are common: a stored case matches one row only.
func loadCaseMatcher(ctx context.Context, queries *db.Queries, source db.Import) (matcher, error) {
	rows, err := queries.ListAllCaseLogs(ctx, source.OwnerID)
	unmatchedCounts := lo.CountValuesBy(rows, func(row db.CaseLog) caseKey {
		return caseKey{row.Date, strings.ToLower(row.ProcedureType), row.AnesthesiaType, row.AgeBand, row.AsaClass, row.HourHundredths, row.Emergency}
	})
	return func(candidate entry) bool {
		input := candidate.Case
		key := caseKey{
			input.Date, strings.ToLower(input.ProcedureType), string(input.AnesthesiaType), string(input.AgeBand),
			input.AsaClass, int(math.Round(input.Hours * 100)), input.Emergency,
		}
		unmatchedCounts[key]--
		return unmatchedCounts[key] >= 0
	}, err
}

func findLabel(labels []caselog.Label, key string) string {
	return lo.FindOrElse(labels, caselog.Label{}, func(label caselog.Label) bool { return label.Key == key }).Text
}
