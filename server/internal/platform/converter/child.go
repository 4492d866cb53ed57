package converter

import (
	"log"
	"net/rpc"
	"os"
	"os/signal"
	"runtime"
	"runtime/debug"
	"syscall"

	"capnora.app/server/internal/platform/pdf"
)

const (
	childVariable = "CAPNORA_CONVERTER_CHILD"
	// A child collects garbage eagerly above softMemoryLimit, and Linux ends it at hardMemoryLimit.
	softMemoryLimit = 256 << 20
	hardMemoryLimit = 2 << 30
	gcPercent       = 400
)

// Service holds the methods that run in a child. It is exported for net/rpc.
type Service struct {
	engine *pdf.Engine
}

// ServeIfChild returns at once in the server. In a child it serves calls until the parent exits.
func ServeIfChild() {
	if os.Getenv(childVariable) == "" {
		return
	}
	// A signal sent to the whole process group must not make a file in progress look damaged.
	signal.Ignore(syscall.SIGINT, syscall.SIGTERM)
	if runtime.GOOS == "linux" {
		if err := syscall.Setrlimit(syscall.RLIMIT_DATA, &syscall.Rlimit{Cur: hardMemoryLimit, Max: hardMemoryLimit}); err != nil {
			log.Fatalf("set RLIMIT_DATA to %d: %v", hardMemoryLimit, err)
		}
	}
	if err := rpc.Register(&Service{}); err != nil {
		log.Fatalf("register converter service: %v", err)
	}
	rpc.ServeConn(pipeConnection{os.Stdin, os.Stdout})
	os.Exit(0)
}

// StartEngine is the first call that a child receives.
func (s *Service) StartEngine(cacheDirectory string, _ *struct{}) (err error) {
	s.engine, err = pdf.NewEngine(cacheDirectory)
	// Set earlier, the limit would slow compilation severalfold.
	debug.SetMemoryLimit(softMemoryLimit)
	debug.SetGCPercent(gcPercent)
	return err
}

// Ping succeeds while the child is running.
func (*Service) Ping(bool, *struct{}) error { return nil }
