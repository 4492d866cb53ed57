package processtest

import (
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestVerify_ReportsAnInconsistentFile(t *testing.T) {
	for name, testCase := range map[string]struct {
		damageStore  func(d *deployment, path string)
		expectedKind string
	}{
		"deleted file": {func(_ *deployment, path string) { lo.Must0(os.Remove(path)) }, "missing"},
		"flipped bit": {func(_ *deployment, path string) {
			content := lo.Must(os.ReadFile(path))
			content[len(content)/2] ^= 1
			lo.Must0(os.WriteFile(path, content, 0o600))
		}, "corrupt"},
		"other content": {func(d *deployment, _ string) { d.execSQL("UPDATE documents SET sha256 = sha256('other')") }, "corrupt"},
		"unknown file":  {func(d *deployment, _ string) { d.execSQL("DELETE FROM documents; DELETE FROM unreferenced_files") }, "orphaned"},
	} {
		t.Run(name, func(t *testing.T) {
			d := createDeployment(t)
			d.createLocalClient(d.createAccount()).uploadDocument(largePDF)
			path := d.listStoredFiles("*")[0]
			testCase.damageStore(d, path)

			output, exitCode := d.runCommand("verify")

			assert.Equal(t, 1, exitCode)
			assert.Contains(t, output, testCase.expectedKind+"\t"+path+"\t")
		})
	}
}

func TestVerify_AcceptsAnUploadInProgress(t *testing.T) {
	d := createDeployment(t)
	d.startPartialUpload(d.createLocalClient(d.createAccount()), largePDF)

	assert.Equal(t, "referenced files: 0, findings: 0\n", d.runSuccessfulCommand("verify"))
}
