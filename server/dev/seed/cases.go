package seed

import (
	"math"
	"math/rand/v2"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/servertest/localapp"
)

// sampleCase is a typical case. Each logged copy varies its ASA class and its hours.
type sampleCase struct {
	weight         int
	procedureType  string
	anesthesiaType caselog.AnesthesiaType
	ageBand        caselog.AgeBand
	minASAClass    int
	hours          float64
	techniques     []caselog.Technique
}

var sampleCases = []sampleCase{
	{9, "Intra-abdominal", "general", "years_18_to_64", 2, 2.5, nil},
	{3, "Intra-abdominal", "general", "years_65_and_over", 2, 3, nil},
	{6, "Orthopedic", "general", "years_18_to_64", 1, 2, nil},
	{2, "Orthopedic", "regional", "years_18_to_64", 1, 1.5, []caselog.Technique{"peripheral_block"}},
	{2, "Joint replacement", "neuraxial", "years_65_and_over", 2, 2.5, []caselog.Technique{"spinal", "peripheral_block"}},
	{4, "Gynecologic", "general", "years_18_to_64", 1, 2, nil},
	{3, "Urologic", "general", "years_65_and_over", 2, 1.5, nil},
	{3, "Spine", "general", "years_18_to_64", 2, 4, []caselog.Technique{"arterial_line"}},
	{1, "Cardiac", "general", "years_65_and_over", 3, 5.5, []caselog.Technique{"arterial_line", "central_line"}},
	{1, "Intracranial", "general", "years_18_to_64", 3, 4.5, []caselog.Technique{"arterial_line"}},
	{4, "Colonoscopy", "mac", "years_18_to_64", 2, 0.75, nil},
	{2, "Cesarean delivery", "neuraxial", "years_18_to_64", 2, 1.25, []caselog.Technique{"spinal"}},
	{1, "Labor analgesia", "neuraxial", "years_18_to_64", 2, 1, []caselog.Technique{"epidural"}},
	{2, "Tonsillectomy", "general", "years_3_to_11", 1, 1, nil},
	{1, "Ear, nose and throat", "general", "months_3_to_2_years", 1, 0.75, nil},
}

// createCases logs three cases on each weekday, going back from yesterday. It inserts them directly, which is faster.
func (s *seeder) createCases(account localapp.Account, role string, caseCount int) {
	random := rand.New(rand.NewPCG(uint64(caseCount), 0))
	weightedSamples := lo.FlatMap(sampleCases, func(sample sampleCase, _ int) []sampleCase {
		return lo.RepeatBy(sample.weight, func(int) sampleCase { return sample })
	})
	date := s.today
	inputs := lo.Times(caseCount, func(index int) caselog.CaseLogInput {
		if index%3 == 0 {
			date = date.AddDays(-1)
		}
		for date.Time().Weekday() == time.Saturday || date.Time().Weekday() == time.Sunday {
			date = date.AddDays(-1)
		}
		sample := lo.SampleBy(weightedSamples, random.IntN)
		return caselog.CaseLogInput{
			Date: date, ProcedureType: sample.procedureType, AnesthesiaType: sample.anesthesiaType, AgeBand: sample.ageBand,
			AsaClass: sample.minASAClass + random.IntN(2), Emergency: random.IntN(11) == 0, Role: role,
			Hours: math.Round(sample.hours*(0.8+0.5*random.Float64())*4) / 4, Techniques: sample.techniques,
		}
	})
	lo.Must0(s.instance.Database.Transact(s.ctx, func(tx *db.Tx) error {
		return caselog.InsertCases(s.ctx, tx, account.ID, inputs)
	}))
}
