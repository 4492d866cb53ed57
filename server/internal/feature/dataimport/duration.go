package dataimport

import (
	"regexp"
	"slices"
	"strconv"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/spreadsheet"
)

const (
	maxCaseHours = 48
	// maxTypicalCaseHours is more than most cases of any log take.
	maxTypicalCaseHours = 14
)

var (
	durationUnits = newVocabulary(map[time.Duration]string{time.Hour: "h|hh|hr|hrs|hour|hours", time.Minute: "m|mm|min|mins|minute|minutes"})
	// hoursAndMinutesPatterns match "1:30", "1 h 30 min" and "90 min".
	hoursAndMinutesPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d\d?):([0-5]\d)(?::[0-5]\d)?$`),
		regexp.MustCompile(`(?i)^(?:(\d\d?) ?h(?:rs?|ours?)? ?)?(\d{1,4}) ?m(?:ins?|inutes?)?$`),
	}
)

// correctDurationMapping maps a column such as "Duration" to minutes when its name or most of its values say so.
func correctDurationMapping(mappings []ImportMapping, columns []ImportColumn, rows []spreadsheet.TableRow) {
	index := slices.Index(mappings, ImportMapping{Field: "hours"})
	if index < 0 || isMapped(mappings, "minutes") {
		return
	}
	if unit := durationUnits.findSoleValue(columns[index].Header); unit == time.Minute || unit == 0 && hasMinuteValues(rows, index) {
		mappings[index].Field = "minutes"
	}
}

func hasMinuteValues(rows []spreadsheet.TableRow, columnIndex int) bool {
	values := lo.FilterMap(rows, func(row spreadsheet.TableRow, _ int) (float64, bool) {
		value, err := strconv.ParseFloat(row.GetCell(columnIndex).Text, 64)
		return value, err == nil
	})
	return 2*lo.CountBy(values, func(value float64) bool { return value > maxTypicalCaseHours }) > len(values)
}

// readDuration returns hours, or 0 when the file has none. A file can split one duration into hours and minutes.
func readDuration(reader *cellReader) float64 {
	hours := readHours(reader)
	minutes := lo.FromPtr(reader.readQuantity("minutes", maxCaseHours*60, "m", "min", "mins", "minutes"))
	if hours > 0 && minutes > 0 && (minutes >= 60 || hours != float64(int(hours))) {
		reader.rejectField("minutes", "seems to repeat the hours. Leave one of the two columns out.")
	}
	if hours += minutes / 60; hours > maxCaseHours {
		reader.rejectField("hours", "is over 48 hours.")
	}
	return hours
}

func readHours(reader *cellReader) float64 {
	for _, pattern := range hoursAndMinutesPatterns {
		if match := pattern.FindStringSubmatch(reader.getCell("hours").Text); match != nil {
			return lo.Must(time.ParseDuration("0" + match[1] + "h" + match[2] + "m")).Hours()
		}
	}
	return lo.FromPtr(reader.readQuantity("hours", maxCaseHours, "h", "hr", "hrs", "hour", "hours"))
}
