package dataimport

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/caselog"
)

const (
	maxAgeYears = 125
	daysPerYear = 365.25
)

var (
	// ageUnits maps a unit to its count in one year.
	ageUnits = newVocabulary(map[float64]string{
		1: "y|yo|y o|yr|yrs|year|years", 12: "mo|mos|month|months", daysPerYear / 7: "w|wk|wks|week|weeks", daysPerYear: "d|day|days",
	})
	agePattern      = regexp.MustCompile(`^(?:(under |< ?)|(over |>=? ?|≥ ?))?(\d+(?:\.\d+)?) ?([a-z/.]*)(?: old)?(\+| (?:and|or) (?:over|older))?$`)
	ageRangePattern = regexp.MustCompile(` to | ?[-–] ?`)
	// ageBandStarts holds the first age, in years, of each of caselog.AgeBandLabels.
	ageBandStarts = []float64{0, 27.5 / daysPerYear, 0.25, 2, 3, 12, 13, 18, 65}
)

// ageSpan holds the ages, in years, that a spelling such as "under 4 weeks" covers.
type ageSpan struct {
	youngest, oldest float64
	unitsPerYear     float64
}

// readAgeBand accepts an age, or a range that lies within one band. The exact age is not kept.
// An age without a unit has that of the column's name, as in "Age (months)", or else is in years.
func readAgeBand(reader *cellReader) caselog.AgeBand {
	bounds := ageRangePattern.Split(strings.ToLower(reader.getCell("ageBand").Text), 2)
	last, isLastValid := parseAgeSpan(bounds[len(bounds)-1], cmp.Or(ageUnits.findSoleValue(reader.getHeader("ageBand")), 1))
	first, isFirstValid := parseAgeSpan(bounds[0], last.unitsPerYear)
	switch {
	case !isFirstValid || !isLastValid:
		reader.rejectField("ageBand", "isn’t an age. Write it as 54 or 6 months, for example.")
	case last.oldest > maxAgeYears || findAgeBand(first.youngest) != findAgeBand(last.oldest):
		reader.rejectField("ageBand", "doesn’t fit one age band. Write the age, such as 54 or 6 months.")
	}
	return findAgeBand(first.youngest)
}

func parseAgeSpan(spelling string, defaultUnitsPerYear float64) (span ageSpan, isValid bool) {
	match := agePattern.FindStringSubmatch(spelling)
	if match == nil {
		return ageSpan{}, false
	}
	isUpperLimit, isLowerLimit, digits, unit := match[1] != "", match[2]+match[5] != "", match[3], match[4]
	unitsPerYear := defaultUnitsPerYear
	if unit != "" {
		unitsPerYear = ageUnits.findValue(unit)
	}
	count, err := strconv.ParseFloat(digits, 64)
	if err != nil || unitsPerYear == 0 {
		return ageSpan{}, false
	}
	span = ageSpan{youngest: count / unitsPerYear, oldest: count / unitsPerYear, unitsPerYear: unitsPerYear}
	switch {
	case isUpperLimit:
		span.youngest, span.oldest = 0, span.oldest-1/daysPerYear
	case isLowerLimit:
		span.oldest = max(span.oldest, maxAgeYears)
	case count == 0 && unitsPerYear == 1: // An age of 0 completed years covers three bands.
		span.oldest = 1
	}
	return span, true
}

func findAgeBand(years float64) caselog.AgeBand {
	index := lo.CountBy(ageBandStarts[1:], func(start float64) bool { return years >= start })
	return caselog.AgeBand(caselog.AgeBandLabels[index].Key)
}
