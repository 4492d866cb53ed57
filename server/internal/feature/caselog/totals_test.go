package caselog_test

import (
	"encoding/json"
	"math/rand/v2"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/servertest"
)

func TestCaseTotals_MatchTheSharedVectors(t *testing.T) {
	var vectors []struct {
		Name     string
		Cases    []servertest.Object
		Expected json.RawMessage
	}
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile("testdata/totals.json")), &vectors))
	server := servertest.Start(t)

	for _, vector := range vectors {
		user := server.CreateUser()
		for _, fields := range vector.Cases {
			user.PutCase(fields).RequireSuccess()
		}
		assert.JSONEq(t, string(vector.Expected), string(user.Get("/case-totals").RequireSuccess()), vector.Name)
	}
}

func TestComputeTotals_ReconcilesForRandomLogs(t *testing.T) {
	for seed := range uint64(300) {
		random := rand.New(rand.NewPCG(seed, 0))
		rows := lo.Times(random.IntN(200), func(int) db.CaseLog {
			return db.CaseLog{
				ProcedureType:  lo.SampleBy([]string{"Cardiac", "cardiac", "CARDIAC", "Eye", "Étude", "étude"}, random.IntN),
				AnesthesiaType: lo.SampleBy(caselog.AnesthesiaTypeLabels, random.IntN).Key,
				AgeBand:        lo.SampleBy(caselog.AgeBandLabels, random.IntN).Key,
				AsaClass:       1 + random.IntN(6),
			}
		})

		totals := caselog.ComputeTotals(rows)

		require.Len(t, rows, totals.CaseCount, "seed %d", seed)
		for _, counts := range []caselog.CaseCounts{totals.ByAnesthesiaType, totals.ByAsaClass, totals.ByAgeBand, totals.ByProcedureType} {
			require.Equal(t, totals.CaseCount, lo.SumBy(counts, func(count caselog.CaseCount) int { return count.Count }), "seed %d", seed)
		}
	}
}
