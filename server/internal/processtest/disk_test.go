package processtest

import (
	"net/http"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

// startServerWithFileSizeLimit starts a server whose writes fail after a file's first block, as on a full disk.
func (d *deployment) startServerWithFileSizeLimit() *serverProcess {
	return d.startProcess(d.buildCommand("sh", "-c", `ulimit -f 1 && exec "$0" serve`, getBinaryPath()))
}

func TestDiskFailure_RefusesAnUploadAndLeavesNoFile(t *testing.T) {
	d := createDeployment(t)
	owner := d.startServerWithFileSizeLimit().createClient(d.createAccount())

	status := <-owner.startUpload(buildUpload(smallPDF))

	assert.Equal(t, http.StatusInternalServerError, status)
	assert.Empty(t, owner.listIDs("/files"))
	d.assertNoOrphans(0)
}

func TestDiskFailure_PostponesAConversionUntilWritesSucceed(t *testing.T) {
	d := createDeployment(t)
	d.createLocalClient(d.createAccount()).uploadDocument(smallPDF)
	server := d.startServerWithFileSizeLimit()
	d.waitForJobFailure("process_document")

	server.kill()
	d.restartServer()

	d.assertNoOrphans(filesPerDocument)
	assert.Equal(t, "ready", queryValue[string](d, "SELECT processing_state FROM documents"))
}

func TestDiskFailure_RefusesAPacketInsteadOfTruncatingIt(t *testing.T) {
	d := createDeployment(t)
	account := d.createAccount()
	pdfPath := d.createPacket(account)

	status := d.startServerWithFileSizeLimit().createClient(account).getStatus(http.MethodGet, pdfPath, nil)

	assert.Equal(t, http.StatusInternalServerError, status)
	assert.Empty(t, lo.Must(os.ReadDir(d.environment["TMPDIR"])))
}
