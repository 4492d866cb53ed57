// Package pdf owns PDF work: normalizing and rendering with PDFium, merging with pdfcpu, and drawing with fpdf.
package pdf

import (
	"errors"
	"fmt"
	"io"
	"path/filepath"
	"time"

	"github.com/gofrs/flock"
	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"

	"capnora.app/server/internal/platform/imaging"
)

// MIMEType is the media type of a PDF.
const MIMEType = "application/pdf"

const (
	// memoryLimitPages is 512 MiB in WebAssembly pages.
	memoryLimitPages = 8192
	instanceTimeout  = 30 * time.Second
)

// ErrPassword reports a missing or wrong user password.
var ErrPassword = pdfiumerrors.ErrPassword

// Engine runs PDFium in WebAssembly without file system access. A call cannot be interrupted: use it through converter.
type Engine struct {
	pool pdfium.Pool
}

// openDocument is a document inside one PDFium instance.
type openDocument struct {
	pdfium pdfium.Pdfium
	handle references.FPDF_DOCUMENT
}

// NewEngine compiles PDFium. A cacheDirectory that is not empty keeps the machine code between runs.
func NewEngine(cacheDirectory string) (engine *Engine, err error) {
	runtimeConfig := wazero.NewRuntimeConfig().
		WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
		WithMemoryLimitPages(memoryLimitPages)
	if cacheDirectory != "" {
		cache, err := wazero.NewCompilationCacheWithDir(cacheDirectory)
		if err != nil {
			return nil, fmt.Errorf("open compilation cache: %w", err)
		}
		runtimeConfig = runtimeConfig.WithCompilationCache(cache)
		// Of processes that start together, one compiles and the others read its result.
		lock := flock.New(filepath.Join(cacheDirectory, "compilation.lock"))
		if err := lock.Lock(); err != nil {
			return nil, fmt.Errorf("lock compilation cache: %w", err)
		}
		defer func() { err = errors.Join(err, lock.Unlock()) }()
	}
	pool, err := webassembly.Init(webassembly.Config{
		MinIdle: 1, MaxIdle: 1, MaxTotal: 1, RuntimeConfig: runtimeConfig,
		FSConfig: wazero.NewFSConfig(), Stdout: io.Discard, Stderr: io.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("start PDFium: %w", err)
	}
	return &Engine{pool: pool}, nil
}

// RenderPage returns one page as a JPEG whose longer side is maxSide pixels.
func (e *Engine) RenderPage(content []byte, pageIndex, maxSide int) (encoded []byte, err error) {
	err = e.useDocument(content, "", func(document openDocument) error {
		rendered, err := document.pdfium.RenderPageInPixels(&requests.RenderPageInPixels{
			Page: document.getPage(pageIndex), Width: maxSide, Height: maxSide, RenderFlags: enums.FPDF_RENDER_FLAG_ANNOT,
		})
		if err != nil {
			return fmt.Errorf("render pageIndex %d: %w", pageIndex, err)
		}
		defer rendered.Cleanup()
		encoded, err = imaging.EncodeJPEG(imaging.Downscale(rendered.Result.RenderedImage, maxSide))
		return err
	})
	return encoded, err
}

// useDocument opens content in a new instance, so that no file can read what another left in memory.
func (e *Engine) useDocument(content []byte, password string, operation func(document openDocument) error) (err error) {
	instance, err := e.pool.GetInstance(instanceTimeout)
	if err != nil {
		return fmt.Errorf("create PDFium instance: %w", err)
	}
	defer func() { err = errors.Join(err, instance.Close()) }()
	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &content, Password: &password})
	if err != nil {
		return fmt.Errorf("open PDF: %w", err)
	}
	return operation(openDocument{pdfium: instance, handle: opened.Document})
}

func (d openDocument) getPage(pageIndex int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: d.handle, Index: pageIndex}}
}
