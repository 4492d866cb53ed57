package securitytest_test

import (
	"bytes"
	"log/slog"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/servertest"
)

// findSecrets ignores a match inside a longer word or a fraction of a second, where six digits can occur by chance.
func findSecrets(text string, secrets []string) []string {
	return lo.Filter(secrets, func(secret string, _ int) bool {
		return strings.Contains(text, secret) && regexp.MustCompile(`[^.\w]`+regexp.QuoteMeta(secret)+`\W`).MatchString(text)
	})
}

func TestEveryOperation_LeavesNoSecretBehind(t *testing.T) {
	logFile := lo.Must(os.Create(filepath.Join(t.TempDir(), "server.log")))
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })
	f := createFixture(servertest.StartWithLogger(t, slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})), nil))

	secrets := f.runAsAuthorizedCallers(t)
	f.RunPeriodicJobs()

	logText, tables := string(lo.Must(os.ReadFile(logFile.Name()))), dumpDatabase(t, f.Server)
	t.Run("in the log", func(t *testing.T) {
		require.Contains(t, logText, "/auth/two-step/verify")
		assert.Empty(t, findSecrets(logText, append([]string{credentialNumber, walletMarker, "clinician@example.com"}, secrets...)))
	})
	t.Run("in job arguments", func(t *testing.T) {
		require.Contains(t, tables["river_job"], "send_code")
		assert.Empty(t, findSecrets(tables["river_job"], append([]string{credentialNumber, walletMarker, "clinician@example.com"}, secrets...)))
	})
	t.Run("in any table", func(t *testing.T) {
		for table, rows := range tables {
			assert.Empty(t, findSecrets(rows, secrets), table)
		}
	})
}

func TestStorageDirectory_HoldsOnlyCiphertext(t *testing.T) {
	f := createFixture(servertest.Start(t))
	for _, request := range listWalletCases() {
		f.sendRequest(f.Member.Client, request.requestLine, request.body)
	}
	f.RunJobs()

	paths := f.ListStoredFiles()

	require.Greater(t, len(paths), 10)
	for _, path := range paths {
		content := lo.Must(os.ReadFile(path))
		assert.True(t, bytes.HasPrefix(content, []byte("age-encryption.org/v1\n")), "%s is not an age file", path)
		for _, plaintext := range []string{"%PDF-", "endobj", walletMarker, credentialNumber} {
			assert.False(t, bytes.Contains(content, []byte(plaintext)), "%s holds %q", path, plaintext)
		}
	}
}
