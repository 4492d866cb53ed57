package caselog

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
)

// ComputeTotals sums rows. The result holds no dates, so it is the only form of a case log that others see.
func ComputeTotals(rows []db.CaseLog) CaseTotals {
	return CaseTotals{
		CaseCount:        len(rows),
		Hours:            float64(lo.SumBy(rows, func(row db.CaseLog) int { return row.HourHundredths })) / 100,
		EmergencyCount:   lo.CountBy(rows, func(row db.CaseLog) bool { return row.Emergency }),
		ByAnesthesiaType: countKeys(lo.Map(rows, func(row db.CaseLog, _ int) string { return row.AnesthesiaType })),
		ByAsaClass:       countKeys(lo.Map(rows, func(row db.CaseLog, _ int) string { return strconv.Itoa(row.AsaClass) })),
		ByAgeBand:        countKeys(lo.Map(rows, func(row db.CaseLog, _ int) string { return row.AgeBand })),
		ByTechnique:      countKeys(lo.FlatMap(rows, func(row db.CaseLog, _ int) []string { return row.Techniques })),
		ByProcedureType:  countKeys(lo.Map(rows, func(row db.CaseLog, _ int) string { return row.ProcedureType })),
	}
}

// countKeys ignores letter case, and names each count by the spelling that sorts first.
func countKeys(keys []string) CaseCounts {
	countsByFoldedKey := map[string]CaseCount{}
	for key, count := range lo.CountValues(keys) {
		foldedKey := strings.ToLower(key)
		previous := countsByFoldedKey[foldedKey]
		countsByFoldedKey[foldedKey] = CaseCount{Key: min(key, cmp.Or(previous.Key, key)), Count: previous.Count + count}
	}
	counts := lo.Values(countsByFoldedKey)
	slices.SortFunc(counts, func(first, second CaseCount) int {
		return cmp.Or(second.Count-first.Count, strings.Compare(first.Key, second.Key))
	})
	return counts
}
