package calendar

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone database.
)

var locationCache sync.Map

// LoadLocation returns the IANA time zone called name. Unlike time.LoadLocation, it reads each zone once.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationCache.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("load time zone: name %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone: %w", err)
	}
	locationCache.Store(name, location)
	return location, nil
}
