package processtest

import (
	"context"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

const (
	commandDirectory = "../../cmd/capnora"
	waitTimeout      = 2 * time.Minute
	pollInterval     = 25 * time.Millisecond
)

var buildDirectory string

var getBinaryPath = sync.OnceValue(func() string {
	// Reading the directory makes its files inputs of Go's test cache.
	lo.Must(os.ReadDir(commandDirectory))
	path := filepath.Join(buildDirectory, "capnora")
	output, err := exec.CommandContext(context.Background(), "go", "build", "-ldflags=-s", "-buildvcs=false", "-o", path, commandDirectory).CombinedOutput()
	lo.Must0(err, "go build: %s", output)
	return path
})

func TestMain(m *testing.M) {
	buildDirectory = lo.Must(os.MkdirTemp("", "capnora-binary-"))
	m.Run()
	if err := os.RemoveAll(buildDirectory); err != nil {
		log.Fatal(err)
	}
}

// waitUntil polls on the test's goroutine, so that condition may fail the test.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	for !condition() {
		select {
		case <-ctx.Done():
			require.FailNow(t, "timed out waiting until "+description)
		case <-time.After(pollInterval):
		}
	}
}
