package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"capnora.app/server/internal/platform/pdf"
)

const (
	maxPrintBytes = 16 << 20
	printTimeout  = 2 * time.Minute
)

// servePrintedPDF stands in for the phone's printer in the browser preview, which cannot turn HTML into a file.
// It starts a browser, so it answers only this machine.
func servePrintedPDF(w http.ResponseWriter, r *http.Request) {
	if client, err := netip.ParseAddrPort(r.RemoteAddr); err != nil || !client.Addr().IsLoopback() {
		http.Error(w, "client address is not a loopback address", http.StatusForbidden)
		return
	}
	page, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxPrintBytes))
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	content, err := printHTML(r.Context(), page)
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	w.Header().Set("Content-Type", pdf.MIMEType)
	_, _ = w.Write(content)
}

func printHTML(ctx context.Context, page []byte) (content []byte, err error) {
	chromiumPath, err := findChromium()
	if err != nil {
		return nil, err
	}
	workDirectory, err := os.MkdirTemp("", "capnora-print-")
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(workDirectory)) }()
	pageServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		// The page can run no script, load nothing but its embedded fonts, and navigate nowhere.
		w.Header().Set("Content-Security-Policy", "sandbox; default-src 'none'; style-src 'unsafe-inline'; font-src data:")
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		_, _ = w.Write(page)
	}))
	defer pageServer.Close()

	ctx, cancel := context.WithTimeout(ctx, printTimeout)
	defer cancel()
	outputPath := filepath.Join(workDirectory, "page.pdf")
	// Like Playwright, this turns off Chromium's process sandbox, which cannot start in a container.
	command := exec.CommandContext(ctx, chromiumPath, "--headless", "--no-sandbox", "--disable-gpu", "--disable-background-networking",
		"--disable-component-update", "--no-pdf-header-footer", "--user-data-dir="+workDirectory, "--print-to-pdf="+outputPath, pageServer.URL)
	if output, err := command.CombinedOutput(); err != nil {
		return nil, fmt.Errorf("run %s: %w: %s", chromiumPath, err, output)
	}
	return os.ReadFile(outputPath)
}

func findChromium() (string, error) {
	for _, name := range []string{os.Getenv("CHROMIUM_PATH"), "chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"} {
		if path, err := exec.LookPath(name); err == nil {
			return path, nil
		}
	}
	return "", errors.New("find Chromium: not on PATH, and CHROMIUM_PATH does not name it")
}
