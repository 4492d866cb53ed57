package seed_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"capnora.app/server/dev/seed"
	"capnora.app/server/internal/servertest"
)

func TestCreateSampleData_IsAcceptedByTheAPI(t *testing.T) {
	require.NoError(t, seed.CreateSampleData(t.Context(), servertest.Start(t).Instance))
}
