package dataimport

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/platform/text"
)

const (
	maxCaseHours = 48
	maxAgeYears  = 125
	daysPerYear  = 365.25
)

var (
	anesthesiaTypes = newVocabulary(map[caselog.AnesthesiaType]string{
		"general":   "general|general anesthesia|ga|gen|geta|tiva|general ett|general lma|ga ett|ga lma",
		"regional":  "regional|regional anesthesia|block|nerve block|peripheral block|peripheral nerve block|pnb",
		"mac":       "mac|monitored anesthesia care|sedation|mac sedation",
		"neuraxial": "neuraxial|spinal|sab|epidural|cse|caudal", "other": "other|local",
	})
	techniques = newVocabulary(map[caselog.Technique]string{
		"spinal": "spinal|sab", "epidural": "epidural", "peripheral_block": "peripheral block|peripheral nerve block|nerve block|pnb",
		"arterial_line": "arterial line|art line|a line|aline", "central_line": "central line|cvc|cvl|central venous catheter",
	})
	booleans   = newVocabulary(map[bool]string{true: "yes|y|true|1|x|e|emergency|emergent", false: "no|n|false|0|elective"})
	asaClasses = newVocabulary(map[int]string{1: "1|i", 2: "2|ii", 3: "3|iii", 4: "4|iv", 5: "5|v", 6: "6|vi"})

	asaPattern           = regexp.MustCompile(`^(?:asa ?)?(?:class |ps ?)?(\d|[iv]+)(?: 0)? ?(e)?$`)
	agePattern           = regexp.MustCompile(`^(under |< ?)?(\d+(?:\.\d+)?) ?(y|mo|w|d)?(?:ears?|rs?|/?o|nths?|s|eeks?|ks?|ays?)?(?: old)?(\+| and over| and older)?$`)
	ageRangePattern      = regexp.MustCompile(` to | ?[-–] ?`)
	clockDurationPattern = regexp.MustCompile(`^(\d\d?):([0-5]\d)(?::00)?$`)
	listSeparatorPattern = regexp.MustCompile(`[;,/+&]`)
	unitsPerYear         = map[string]float64{"": 1, "y": 1, "mo": 12, "w": daysPerYear / 7, "d": daysPerYear}
	// ageBandStarts holds the first age, in years, of each of caselog.AgeBandLabels.
	ageBandStarts = []float64{0, 27.5 / daysPerYear, 0.25, 2, 3, 12, 13, 18, 65}
)

func readASAClass(reader *cellReader) (asaClass int, isEmergency bool) {
	if match := asaPattern.FindStringSubmatch(text.FoldWords(reader.getCell("asaClass").Text)); match != nil && asaClasses[match[1]] > 0 {
		return asaClasses[match[1]], match[2] != ""
	}
	reader.rejectField("asaClass", "isn’t an ASA class from 1 to 6.")
	return 0, false
}

// readAgeBand accepts an age, or a range that lies within one band. The exact age is not kept.
func readAgeBand(reader *cellReader) caselog.AgeBand {
	bounds := ageRangePattern.Split(strings.ToLower(reader.getCell("ageBand").Text), 2)
	first, last := agePattern.FindStringSubmatch(bounds[0]), agePattern.FindStringSubmatch(bounds[len(bounds)-1])
	if first == nil || last == nil {
		reader.rejectField("ageBand", "isn’t an age, such as 54 or 6 months.")
		return ""
	}
	youngest, oldest := convertToYears(first[2], lo.CoalesceOrEmpty(first[3], last[3])), convertToYears(last[2], last[3])
	if first[1] != "" {
		youngest = 0
	}
	if last[1] != "" {
		oldest -= 1 / daysPerYear
	}
	// An age of 0 completed years covers three bands.
	if oldest == 0 && unitsPerYear[last[3]] == 1 {
		oldest = 1
	}
	if last[4] != "" {
		oldest = maxAgeYears
	}
	if oldest > maxAgeYears || findAgeBand(youngest) != findAgeBand(oldest) {
		reader.rejectField("ageBand", "doesn’t fit one age band. Write the age, such as 54 or 6 months.")
	}
	return findAgeBand(youngest)
}

func convertToYears(digits, unit string) float64 {
	count, _ := strconv.ParseFloat(digits, 64) // An overflow gives +Inf, which exceeds maxAgeYears.
	return count / unitsPerYear[unit]
}

func findAgeBand(years float64) caselog.AgeBand {
	index := lo.CountBy(ageBandStarts[1:], func(start float64) bool { return years >= start })
	return caselog.AgeBand(caselog.AgeBandLabels[index].Key)
}

// readDuration returns hours, or 0 when the file has none. A file can split one duration into hours and minutes.
func readDuration(reader *cellReader) (hours float64) {
	if match := clockDurationPattern.FindStringSubmatch(reader.getCell("hours").Text); match != nil {
		hours = float64(lo.Must(strconv.Atoi(match[1]))) + float64(lo.Must(strconv.Atoi(match[2])))/60
	} else {
		hours = lo.FromPtr(reader.readQuantity("hours", maxCaseHours, "h", "hr", "hrs", "hour", "hours"))
	}
	minutes := lo.FromPtr(reader.readQuantity("minutes", maxCaseHours*60, "m", "min", "mins", "minutes"))
	if hours > 0 && minutes > 0 && (minutes >= 60 || hours != float64(int(hours))) {
		reader.rejectField("minutes", "seems to repeat the hours. Leave one of the two columns out.")
	}
	if hours += minutes / 60; hours > maxCaseHours {
		reader.rejectField("hours", "is over 48 hours.")
	}
	return hours
}

// readTechniques includes a technique that the file gives as the anesthesia type, such as "Spinal".
func readTechniques(reader *cellReader) []caselog.Technique {
	found := []caselog.Technique{techniques[text.FoldWords(reader.getCell("anesthesiaType").Text)]}
	for _, spelling := range listSeparatorPattern.Split(reader.getCell("techniques").Text, -1) {
		words := text.FoldWords(spelling)
		if techniques[words] == "" && words != "" && words != "none" {
			reader.rejectField("techniques", "can list only spinal, epidural, peripheral block, arterial line and central line.")
		}
		found = append(found, techniques[words])
	}
	return lo.Uniq(lo.Compact(found))
}
