// Package converter parses uploaded files in child processes, so that no file can crash or stall the server.
package converter

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net/rpc"
	"os"
	"os/exec"
	"time"

	"github.com/jackc/puddle/v2"
)

const callTimeout = 45 * time.Second

// errChildAborted reports that a child crashed, ran out of memory or exceeded the timeout during a call.
var errChildAborted = errors.New("converter process aborted")

// Options configures a Pool.
type Options struct {
	ProcessCount int32
	// CacheDirectory, unless empty, keeps PDFium's machine code so that a child starts faster.
	CacheDirectory string
	// Timeout limits one call. Zero means 45 seconds.
	Timeout time.Duration
}

// Pool starts children on demand and gives each one call at a time.
type Pool struct {
	children *puddle.Pool[*child]
	timeout  time.Duration
}

type child struct {
	command *exec.Cmd
	cancel  context.CancelFunc
	client  *rpc.Client
}

type pipeConnection struct {
	io.Reader
	io.WriteCloser
}

// NewPool returns a Pool whose children are this executable, which must call ServeIfChild first.
func NewPool(options Options) (*Pool, error) {
	children, err := puddle.NewPool(&puddle.Config[*child]{
		MaxSize:     options.ProcessCount,
		Constructor: func(ctx context.Context) (*child, error) { return startChild(ctx, options.CacheDirectory) },
		Destructor:  (*child).kill,
	})
	if err != nil {
		return nil, fmt.Errorf("create converter pool with ProcessCount %d: %w", options.ProcessCount, err)
	}
	return &Pool{children: children, timeout: cmp.Or(options.Timeout, callTimeout)}, nil
}

// Close waits for running calls and stops every child.
func (p *Pool) Close() {
	p.children.Close()
}

// call invokes a method of Service. It kills a child that does not answer, which is the only way to interrupt PDFium.
func (p *Pool) call(ctx context.Context, method string, request, reply any) error {
	resource, err := p.acquireChild(ctx)
	if err != nil {
		return fmt.Errorf("acquire converter process: %w", err)
	}
	callContext, cancel := context.WithTimeout(ctx, p.timeout)
	defer cancel()
	process := resource.Value()
	cancelKill := context.AfterFunc(callContext, process.cancel)
	err = process.client.Call("Service."+method, request, reply)
	_, isServiceError := errors.AsType[rpc.ServerError](err)
	if cancelKill() && (err == nil || isServiceError) {
		resource.Release()
		return err
	}
	resource.Destroy()
	if ctx.Err() != nil {
		return ctx.Err()
	}
	return fmt.Errorf("call %s: %w", method, errors.Join(errChildAborted, err))
}

// acquireChild skips children that exited while idle, since a failed call is attributed to the caller's file.
func (p *Pool) acquireChild(ctx context.Context) (*puddle.Resource[*child], error) {
	for {
		resource, err := p.children.Acquire(ctx)
		if err != nil || resource.Value().client.Call("Service.Ping", true, &struct{}{}) == nil {
			return resource, err
		}
		resource.Destroy()
	}
}

func startChild(ctx context.Context, cacheDirectory string) (*child, error) {
	executable, err := os.Executable()
	if err != nil {
		return nil, err
	}
	processContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	command := exec.CommandContext(processContext, executable)
	// The child inherits none of the server's secrets.
	command.Env = []string{childVariable + "=1"}
	command.Stderr = os.Stderr
	input, inputErr := command.StdinPipe()
	output, outputErr := command.StdoutPipe()
	if err := errors.Join(inputErr, outputErr, command.Start()); err != nil {
		cancel()
		return nil, fmt.Errorf("start %s: %w", executable, err)
	}
	started := &child{command: command, cancel: cancel, client: rpc.NewClient(pipeConnection{output, input})}
	if err := started.client.Call("Service.StartEngine", cacheDirectory, &struct{}{}); err != nil {
		started.kill()
		return nil, fmt.Errorf("start converter engine: %w", err)
	}
	return started, nil
}

func (c *child) kill() {
	c.cancel()
	_ = c.command.Wait() // The exit status is the kill signal.
}
