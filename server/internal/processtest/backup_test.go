package processtest

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func TestBackup_RestoresIntoAnEmptyDatabaseAndDirectory(t *testing.T) {
	source := createDeployment(t)
	account := source.createAccount()
	pdfPath := source.createPacket(account)
	source.startServer()
	dumpPath := filepath.Join(t.TempDir(), "database.dump")
	runTool(t, "pg_dump", "--format=custom", "--file", dumpPath, source.environment["DATABASE_URL"])

	restored := createEmptyDeployment(t)
	restored.environment = lo.Assign(restored.environment, lo.PickByKeys(source.environment, []string{"STORAGE_KEY", "SIGNING_KEY"}))
	runTool(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname", restored.environment["DATABASE_URL"], dumpPath)
	require.NoError(t, os.CopyFS(restored.environment["STORAGE_DIRECTORY"], os.DirFS(source.environment["STORAGE_DIRECTORY"])))

	restored.runSuccessfulCommand("verify")
	restored.startServer().createClient(account).assertPacketIsComplete(pdfPath)
}

func runTool(t *testing.T, name string, arguments ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s, one of PostgreSQL's client programs, failed: %s", name, output)
}
