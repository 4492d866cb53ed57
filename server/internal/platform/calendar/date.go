// Package calendar owns calendar dates and time zones.
package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date without a time zone. Dates can be compared with ==.
type Date struct {
	daysSinceEpoch int
}

// NewDate returns the date, normalizing out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{int(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)}
}

// GetDate returns the date that instant falls on in location.
func GetDate(instant time.Time, location *time.Location) Date {
	return NewDate(instant.In(location).Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date: %w", err)
	}
	return NewDate(parsed.Date()), nil
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return Date{d.daysSinceEpoch + dayCount} }

// DaysSince returns the number of days from other to d, negative when d is earlier.
func (d Date) DaysSince(other Date) int { return d.daysSinceEpoch - other.daysSinceEpoch }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.daysSinceEpoch < other.daysSinceEpoch }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return other.Before(d) }

// Time returns midnight UTC on d.
func (d Date) Time() time.Time { return time.Unix(int64(d.daysSinceEpoch)*secondsPerDay, 0).UTC() }

// String returns YYYY-MM-DD.
func (d Date) String() string { return string(d.formatISO()) }

// FormatForDisplay returns the date as users read it, such as "Jan 9, 2027".
func (d Date) FormatForDisplay() string { return d.Time().Format("Jan 2, 2006") }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return d.formatISO(), nil }

// formatISO cuts the time off RFC 3339, the one layout that package time formats without interpreting it.
func (d Date) formatISO() []byte {
	instant := d.Time().AppendFormat(make([]byte, 0, len(time.RFC3339)), time.RFC3339)
	return instant[:len(instant)-len("T00:00:00Z")]
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind implements oapi-codegen's runtime.Binder, without which it reads a query parameter as an object.
func (d *Date) Bind(text string) error { return d.UnmarshalText([]byte(text)) }

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) { return pgtype.Date{Time: d.Time(), Valid: true}, nil }

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid || value.InfinityModifier != pgtype.Finite {
		return fmt.Errorf("scan date: value %+v is null or infinite", value)
	}
	*d = NewDate(value.Time.Date())
	return nil
}
