package career_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/career"
	"capnora.app/server/internal/servertest"
)

func TestPutWorkHistory_RefusesAnEndBeforeTheStart(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	user.PutRecord("/work-history", uuid.New(), servertest.Object{"title": "CRNA", "employer": "Lakeside", "start": "2024-05-02", "end": "2024-05-01"}).AssertFieldError("end")
}

func TestPutEducation_RefusesAnEndBeforeTheStart(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	user.PutRecord("/education", uuid.New(), servertest.Object{"degree": "DNP", "institution": "Riverbend", "start": "2024-05-02", "end": "2024-05-01"}).AssertFieldError("end")
}

func TestPutWorkHistory_RequiresAnEmployerForAPosition(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	user.PutRecord("/work-history", uuid.New(), servertest.Object{"title": "CRNA", "employer": " ", "start": "2024-05-01"}).AssertFieldError("employer")
}

func TestGetCareer_EndsAnOngoingBreakBeforeTheNextPosition(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	user.PutRecord("/work-history", uuid.New(), servertest.Object{"title": "Relocation", "isBreak": true, "start": "2024-05-01"}).RequireSuccess()
	for _, start := range []string{"2020-01-01", "2024-08-01", "2025-01-01"} {
		user.PutRecord("/work-history", uuid.New(), servertest.Object{"title": "CRNA", "employer": "Lakeside", "start": start}).RequireSuccess()
	}

	actual := servertest.Decode[career.Career](user.Get("/career"))

	assert.Equal(t, "2024-07-31", actual.WorkHistory[2].End.String())
}

func TestGetCareer_ReturnsTheMostRecentlyUpdatedResume(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	for _, headline := range []string{"From the phone", "From the tablet"} {
		server.Clock.Advance(time.Second)
		user.PutRecord("/resumes", uuid.New(), servertest.Object{"headline": headline}).RequireSuccess()
	}

	actual := servertest.Decode[career.Career](user.Get("/career"))

	assert.Equal(t, "From the tablet", *actual.Resume.Headline)
}
