package dataimport

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/caselog"
)

// parseChangedCase parses the clean case after replacements, which are pairs of old and new text.
func parseChangedCase(t *testing.T, replacements ...string) entry {
	return parseEntries(t, ImportKindCaseLog, strings.NewReplacer(replacements...).Replace(cleanFiles[ImportKindCaseLog]))[0]
}

func TestParseCase_ReadsTheAppsCaseExport(t *testing.T) {
	file := "Date,Procedure,Anesthesia type,ASA class,Emergency,Patient age,Role,Hours,Techniques\n" +
		"2027-01-04,Cardiac,General,4,Yes,65 and over,Primary,5.25,Arterial line; Central line\n"

	assert.JSONEq(t, `[{"Case": {"date": "2027-01-04", "procedureType": "Cardiac", "anesthesiaType": "general", "asaClass": 4, "emergency": true,
		"ageBand": "years_65_and_over", "role": "Primary", "hours": 5.25, "techniques": ["arterial_line", "central_line"],
		"updatedAt": "0001-01-01T00:00:00Z"}}]`, encodeValidEntries(t, ImportKindCaseLog, file))
}

func TestParseCase_AssignsAgeBands(t *testing.T) {
	expectedBands := map[string]string{
		"27 days": "under_4_weeks", "4 wks": "weeks_4_to_3_months", "3 mo": "months_3_to_2_years", "24 months": "years_2",
		"12": "years_12", "64 y/o": "years_18_to_64", "18-64": "years_18_to_64", "65+": "years_65_and_over",
		">89": "years_65_and_over",
	}
	for _, label := range caselog.AgeBandLabels {
		expectedBands[label.Text] = label.Key
	}
	for age, expected := range expectedBands {
		assert.EqualValues(t, expected, lo.FromPtr(parseChangedCase(t, "54", age).Case).AgeBand, age)
	}
}

func TestParseCase_RefusesAnAmbiguousAge(t *testing.T) {
	for _, age := range []string{"2-12", "18+", ">12", "under 2", "adult", "0", "54M", "1988"} {
		assert.True(t, parseChangedCase(t, "54", age).isInvalid, age)
	}
}

func TestParseCase_TakesTheAgeUnitFromTheHeader(t *testing.T) {
	for header, expected := range map[string]string{
		"Age (days)": "weeks_4_to_3_months", "Age in months": "years_3_to_11", "Age (yrs)": "years_18_to_64", "Age (years/months)": "years_18_to_64",
	} {
		assert.EqualValues(t, expected, lo.FromPtr(parseChangedCase(t, "Patient age", header).Case).AgeBand, header)
	}
}

func TestParseCase_ReadsADurationInItsUnit(t *testing.T) {
	for _, testCase := range []struct{ header, value, expected string }{
		{"Anesthesia time (mins)", "12", "0.2 h"},
		{"Duration", "45", "0.75 h"},
		{"Duration", "10.25", "10.25 h"},
		{"Duration", "90 min", "1.5 h"},
		{"Duration", "1 hr 45 min", "1.75 h"},
		{"Duration (hh:mm)", "02:30", "2.5 h"},
		{"Hours", "20", "20 h"},
	} {
		actual := parseChangedCase(t, "Hours", testCase.header, "1.5", testCase.value)

		assert.Equal(t, "Mar 4, 2028 · General · ASA 3E · 18 to 64 · "+testCase.expected, actual.detail)
	}
}

func TestParseCase_FindsThePrimaryTypeOfACombination(t *testing.T) {
	for combination, expected := range map[string]caselog.AnesthesiaType{"Epidural + General": "general", "Spinal/MAC": "neuraxial", "GA/ETT": "general"} {
		assert.Equal(t, expected, lo.FromPtr(parseChangedCase(t, "General", combination).Case).AnesthesiaType, combination)
	}
}

func TestParseCase_FindsTechniquesInTheAnesthesiaType(t *testing.T) {
	for spelling, expected := range map[string][]caselog.Technique{"GA with nerve block": {"peripheral_block"}, "CSE": {"spinal", "epidural"}} {
		assert.Equal(t, expected, lo.FromPtr(parseChangedCase(t, "General", spelling).Case).Techniques, spelling)
	}
}

func TestParseCase_RefusesADateAfterToday(t *testing.T) {
	assert.Equal(t, "Date: “2028-03-05” is in the future. Check its year and the date order.", parseChangedCase(t, "2028-03-04", "2028-03-05").detail)
}
