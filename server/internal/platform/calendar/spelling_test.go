package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/calendar"
)

var dateSpellings = []string{
	"2028-09-04", "9/4/2028", "09/04/28", "9-4-2028", "2028/09/04", "20280904", "Sep 4, 2028", "SEPT. 4 2028", "04SEP2028",
	"September 4th, 2028", "4-Sep-28", "4th day of September, 2028", "Monday, September 4, 2028", "9/4/2028 12:00 AM", "2028-09-04T23:30:00Z",
}

func TestParseSpelledDate_ReadsUSSpellings(t *testing.T) {
	for _, spelling := range dateSpellings {
		actual, isValid := calendar.ParseSpelledDate(spelling, calendar.MonthFirst)

		assert.True(t, isValid, spelling)
		assert.Equal(t, "2028-09-04", actual.String(), spelling)
	}
}

func TestParseSpelledDate_RejectsIncompleteAndImpossibleDates(t *testing.T) {
	for _, spelling := range []string{"", "31/01/2028", "2/30/2028", "9/4", "09/2028", "Sep 2028", "2028", "46037", "9/4/202", "9/4/0028", "soon"} {
		_, isValid := calendar.ParseSpelledDate(spelling, calendar.MonthFirst)

		assert.False(t, isValid, spelling)
	}
}

func TestParseMonthEnd_ReturnsLeapDay(t *testing.T) {
	actual, _ := calendar.ParseMonthEnd("02/2028")

	assert.Equal(t, calendar.NewDate(2028, time.February, 29), actual)
}

func TestSuggestsDayFirst(t *testing.T) {
	for spelling, expected := range map[string]bool{"31/01/2028": true, "04.03.2028": true, "04/03/2028": false, "1.31.2028": false, "31 Jan 2028": false} {
		assert.Equal(t, expected, calendar.SuggestsDayFirst(spelling), spelling)
	}
}

func FuzzParseSpelledDate_RoundTripsThroughDisplayFormat(f *testing.F) {
	for _, spelling := range dateSpellings {
		f.Add(spelling)
	}
	f.Fuzz(func(t *testing.T, spelling string) {
		if expected, isValid := calendar.ParseSpelledDate(spelling, calendar.MonthFirst); isValid {
			actual, _ := calendar.ParseSpelledDate(expected.FormatForDisplay(), calendar.DayFirst)
			require.Equal(t, expected, actual)
		}
	})
}
