package calendar

import (
	"regexp"
	"strings"
	"time"

	"capnora.app/server/internal/platform/text"
)

// DateOrder says how to read a date of three numbers whose year comes last.
type DateOrder string

// The values of DateOrder.
const (
	MonthFirst DateOrder = "month_first"
	DayFirst   DateOrder = "day_first"
)

const minSpelledYear, maxSpelledYear = 1900, 2199

// Layouts apply after punctuation has become spaces.
var (
	unambiguousLayouts = []string{
		"2006 1 2", "Jan 2 2006", "January 2 2006", "2 Jan 2006", "2 January 2006",
		"2 Jan 06", "2 January 06", "Jan 2 06", "January 2 06", "2006 Jan 2", "20060102", "2Jan2006",
	}
	layoutsByOrder = map[DateOrder][]string{
		MonthFirst: append([]string{"1 2 2006", "1 2 06"}, unambiguousLayouts...),
		DayFirst:   append([]string{"2 1 2006", "2 1 06"}, unambiguousLayouts...),
	}
	monthLayouts = []string{"1 2006", "2006 1", "Jan 2006", "January 2006"}
)

var (
	timeOfDayPattern   = regexp.MustCompile(`(?i)[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|Z|[+-]\d\d:?\d\d)?$`)
	ordinalPattern     = regexp.MustCompile(`(\d)(?:st|nd|rd|th)(?: day)?(?: of)?\b`)
	weekdayPattern     = regexp.MustCompile(`^(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)? `)
	numericDatePattern = regexp.MustCompile(`^\d{1,2}([/.-])\d{1,2}[/.-]\d{2,4}\b`)
)

// ParseSpelledDate reads a date as people write it, such as "3/4/28", "2028-03-04" or "March 4th, 2028".
// It ignores a time of day and never tries the other order.
func ParseSpelledDate(spelling string, order DateOrder) (Date, bool) {
	parsed, isValid := parseLayouts(spelling, layoutsByOrder[order])
	return NewDate(parsed.Date()), isValid
}

// ParseMonthEnd reads a month, such as "02/2027" or "Feb 2027", and returns its last day.
func ParseMonthEnd(spelling string) (Date, bool) {
	parsed, isValid := parseLayouts(spelling, monthLayouts)
	return NewDate(parsed.Year(), parsed.Month()+1, 0), isValid
}

// SuggestsDayFirst reports whether spelling is valid only with the day first, or has the periods of European dates.
func SuggestsDayFirst(spelling string) bool {
	match := numericDatePattern.FindStringSubmatch(spelling)
	if match == nil {
		return false
	}
	if _, isMonthFirst := ParseSpelledDate(spelling, MonthFirst); isMonthFirst && match[1] != "." {
		return false
	}
	_, isDayFirst := ParseSpelledDate(spelling, DayFirst)
	return isDayFirst
}

func parseLayouts(spelling string, layouts []string) (time.Time, bool) {
	words := text.FoldWords(timeOfDayPattern.ReplaceAllString(spelling, ""))
	words = ordinalPattern.ReplaceAllString(weekdayPattern.ReplaceAllString(words, ""), "$1")
	words = strings.Replace(words, "sept ", "sep ", 1)
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, words); err == nil {
			return parsed, parsed.Year() >= minSpelledYear && parsed.Year() <= maxSpelledYear
		}
	}
	return time.Time{}, false
}
