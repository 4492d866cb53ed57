// Package clock owns the source of the current time.
package clock

import "time"

// Clock tells the current time.
type Clock interface {
	Now() time.Time
}

// System is the machine's clock.
type System struct{}

// Now returns the time in UTC at millisecond precision, which JavaScript clients preserve.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
