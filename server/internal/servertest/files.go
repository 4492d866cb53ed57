package servertest

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/servertest/localapp"
)

var getEngine = sync.OnceValues(func() (*pdf.Engine, error) { return pdf.NewEngine(localapp.GetCacheDirectory()) })

// ExtractPageTexts returns the text of each page of a PDF.
func ExtractPageTexts(t *testing.T, content []byte) []string {
	t.Helper()
	texts, err := ExtractProtectedPageTexts(content, "")
	require.NoError(t, err)
	return texts
}

// ExtractProtectedPageTexts is ExtractPageTexts for a PDF that may refuse the password.
func ExtractProtectedPageTexts(content []byte, password string) ([]string, error) {
	engine, err := getEngine()
	if err != nil {
		return nil, err
	}
	return engine.ExtractText(content, password)
}

// ReadZIP returns the content of each entry by name.
func ReadZIP(t *testing.T, content []byte) map[string][]byte {
	t.Helper()
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	entries := map[string][]byte{}
	for _, file := range archive.File {
		entries[file.Name], err = fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
	}
	return entries
}
