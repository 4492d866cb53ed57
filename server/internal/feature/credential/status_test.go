package credential_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/servertest"
)

func TestComputeStatus_MatchesTheSharedVectors(t *testing.T) {
	var vectors []struct {
		credential.StatusBasis
		Name      string
		ExpiresOn *calendar.Date
		Expected  apitypes.CredentialStatus
	}
	content, err := os.ReadFile("testdata/status.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			assert.Equal(t, vector.Expected, credential.ComputeStatus(vector.ExpiresOn, vector.StatusBasis))
		})
	}
}

func TestStatus_IsNotExpiredOnTheLastEveningInLosAngeles(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUserWith(servertest.Profile{TimeZone: "America/Los_Angeles"})
	created := user.CreateCredential(servertest.Object{"expiresOn": "2027-01-09"})

	server.Clock.Set(time.Date(2027, time.January, 10, 2, 0, 0, 0, time.UTC))

	assert.Equal(t, apitypes.CredentialStatusExpiring, getCredential(user, created.ID).Status)
}

func TestExpiresOn_StaysTheSameFromHonoluluToGuam(t *testing.T) {
	user := servertest.Start(t).CreateUserWith(servertest.Profile{TimeZone: "Pacific/Honolulu"})
	created := user.CreateCredential(servertest.Object{"expiresOn": "2028-03-31"})

	user.Patch("/me", servertest.Object{"timeZone": "Pacific/Guam"}).RequireSuccess()

	assert.Equal(t, "2028-03-31", getCredential(user, created.ID).ExpiresOn.String())
}
