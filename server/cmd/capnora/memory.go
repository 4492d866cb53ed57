package main

import (
	"os"
	"runtime/debug"
)

const (
	gcPercent       = 400
	softMemoryLimit = 320 << 20
)

// configureGarbageCollector collects less often while the heap is small, as it is between packet builds.
// GOGC or GOMEMLIMIT in the environment takes precedence.
func configureGarbageCollector() {
	if os.Getenv("GOGC") == "" && os.Getenv("GOMEMLIMIT") == "" {
		debug.SetGCPercent(gcPercent)
		debug.SetMemoryLimit(softMemoryLimit)
	}
}
