package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBinary_LinksNoDevelopmentOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	packagePaths := strings.Fields(string(output))

	require.Contains(t, packagePaths, "capnora.app/server/internal/app")
	for _, packagePath := range packagePaths {
		assert.NotRegexp(t, `^capnora\.app/server/(dev|bench|.*test)(/|$)`, packagePath)
	}
}
