package processtest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"os/exec"
	"strings"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

// serverProcess is a running `capnora serve`. It is killed when its test ends.
type serverProcess struct {
	t         *testing.T
	url       string
	command   *exec.Cmd
	log       logBuffer
	hasExited atomic.Bool
}

// logBuffer can be read while a process writes to it.
type logBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

func (b *logBuffer) Write(chunk []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(chunk)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

type logRecord struct {
	Message string `json:"msg"`
	Address string `json:"address"`
}

// buildCommand returns a command that runs outside the checkout, with the deployment's settings as its whole environment.
func (d *deployment) buildCommand(name string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), name, arguments...)
	command.Dir = d.environment["TMPDIR"]
	command.Env = lo.MapToSlice(d.environment, func(name, value string) string { return name + "=" + value })
	return command
}

func (d *deployment) runCommand(arguments ...string) (output string, exitCode int) {
	command := d.buildCommand(getBinaryPath(), arguments...)
	content, err := command.CombinedOutput()
	require.NotNil(d.t, command.ProcessState, "start capnora: %v", err)
	return string(content), command.ProcessState.ExitCode()
}

func (d *deployment) runSuccessfulCommand(arguments ...string) (output string) {
	d.t.Helper()
	output, exitCode := d.runCommand(arguments...)
	require.Zero(d.t, exitCode, output)
	return output
}

func (d *deployment) startServer() *serverProcess {
	return d.startProcess(d.buildCommand(getBinaryPath(), "serve"))
}

func (d *deployment) startProcess(command *exec.Cmd) *serverProcess {
	process := &serverProcess{t: d.t, command: command}
	command.Stdout, command.Stderr = &process.log, &process.log
	require.NoError(d.t, command.Start())
	exited := lo.Async(func() error {
		defer process.hasExited.Store(true)
		return command.Wait()
	})
	d.t.Cleanup(func() {
		if err := <-exited; d.t.Failed() {
			d.t.Logf("process %d (%v):\n%s", command.Process.Pid, err, &process.log)
		}
	})
	process.url = "http://" + process.waitForLogRecord("server started").Address
	return process
}

func (p *serverProcess) waitForLogRecord(message string) (record logRecord) {
	p.t.Helper()
	waitUntil(p.t, "the log has "+message, func() bool {
		hasExited := p.hasExited.Load()
		for line := range strings.Lines(p.log.String()) {
			if json.Unmarshal([]byte(line), &record) == nil && record.Message == message {
				return true
			}
		}
		require.False(p.t, hasExited, "the process exited before logging %q", message)
		return false
	})
	return record
}

// createClient returns a client with the account's session. The zero Account gives an anonymous one.
func (p *serverProcess) createClient(account localapp.Account) client {
	httpClient := &http.Client{Transport: &http.Transport{}, Timeout: waitTimeout}
	return client{t: p.t, Client: apiclient.Client{HTTP: httpClient, BaseURL: p.url, AccessToken: account.Client.AccessToken}}
}

func (p *serverProcess) kill() {
	require.NoError(p.t, p.command.Process.Kill())
	p.waitForExit()
}

func (p *serverProcess) beginShutdown() {
	require.NoError(p.t, p.command.Process.Signal(syscall.SIGTERM))
	p.waitForLogRecord("server stopping")
}

// waitForExit also waits for the converter processes, which share the server's standard error.
func (p *serverProcess) waitForExit() (exitCode int) {
	p.t.Helper()
	waitUntil(p.t, "the process exits", p.hasExited.Load)
	return p.command.ProcessState.ExitCode()
}
