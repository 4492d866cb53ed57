package processtest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/servertest/localapp"
)

func TestCommand_RefusesAnUnknownName(t *testing.T) {
	output, exitCode := createDeployment(t).runCommand("migrate", "down")

	assert.Equal(t, 2, exitCode)
	assert.Contains(t, output, "Usage: capnora")
}

func TestMigrate_RunsConcurrentlyWithOnlyTheDatabaseURL(t *testing.T) {
	t.Parallel()
	d := createEmptyDeployment(t)
	d.environment = map[string]string{"DATABASE_URL": d.environment["DATABASE_URL"]}

	failures := parallel.Times(2, func(int) error { return d.buildCommand(getBinaryPath(), "migrate").Run() })

	assert.Equal(t, []error{nil, nil}, failures)
	assert.Equal(t, 1, d.countRows("schema_migrations WHERE NOT dirty"))
}

func TestServe_RefusesStorageSettingsThatDoNotMatchTheDatabase(t *testing.T) {
	for name, value := range map[string]string{"STORAGE_KEY": localapp.GenerateKeys()["STORAGE_KEY"], "STORAGE_DIRECTORY": t.TempDir()} {
		t.Run(name, func(t *testing.T) {
			d := createDeployment(t)
			d.createLocalClient(d.createAccount()).uploadDocument(smallPDF)
			d.environment[name] = value

			output, exitCode := d.runCommand("serve")

			assert.Equal(t, 1, exitCode)
			assert.Contains(t, output, "capnora: "+name)
		})
	}
}

func TestServe_RefusesTheSchemaOfANewerRelease(t *testing.T) {
	d := createDeployment(t)
	d.execSQL("UPDATE schema_migrations SET version = 999999")

	output, exitCode := d.runCommand("serve")

	assert.Equal(t, 1, exitCode)
	assert.Contains(t, output, "version 999999")
}

// startServerWithMetrics returns anonymous clients of the two addresses.
func (d *deployment) startServerWithMetrics() (visitor, scraper client) {
	d.environment["METRICS_ADDRESS"] = "127.0.0.1:0"
	server := d.startServer()
	visitor, scraper = server.createClient(localapp.Account{}), server.createClient(localapp.Account{})
	scraper.BaseURL = "http://" + server.waitForLogRecord("metrics server started").Address
	return visitor, scraper
}

// waitForMetric returns the first scrape that contains sample.
func (c client) waitForMetric(sample string) (scrape string) {
	c.t.Helper()
	waitUntil(c.t, "the metrics contain "+sample, func() bool {
		scrape = string(c.downloadFile("/metrics"))
		return strings.Contains(scrape, sample)
	})
	return scrape
}

func TestMetrics_LabelRequestsByRoutePatternAndNeverByToken(t *testing.T) {
	visitor, scraper := createDeployment(t).startServerWithMetrics()

	visitor.getStatus(http.MethodGet, "/unknown/secret-token", nil)
	visitor.getStatus(http.MethodGet, "/credentials/secret-token", nil)

	scrape := scraper.waitForMetric(`capnora_http_request_duration_seconds_count{code="401",method="get",route="/credentials/{id}"} 1`)
	assert.NotContains(t, scrape, "secret-token")
}

func TestMetrics_CountJobsByKindAndState(t *testing.T) {
	d := createDeployment(t)
	account := d.createAccount()
	d.createLocalClient(account).requestCode(account.Email)
	d.execSQL("UPDATE river_job SET state = 'retryable', scheduled_at = now() + interval '1 hour'")

	_, scraper := d.startServerWithMetrics()

	assert.Contains(t, string(scraper.downloadFile("/metrics")), `capnora_jobs{kind="send_code",state="retryable"} 1`)
}

func TestMetrics_AreAbsentFromThePublicAddress(t *testing.T) {
	visitor, _ := createDeployment(t).startServerWithMetrics()

	assert.Equal(t, http.StatusNotFound, visitor.getStatus(http.MethodGet, "/metrics", nil))
}
