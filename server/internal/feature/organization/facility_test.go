package organization_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/servertest"
)

func deleteFacility(s servertest.Scheduler) servertest.Response {
	return s.Admin.Delete(s.Path + "/facilities/" + s.FacilityID.String())
}

func TestDeleteFacility_RefusesAFacilityWithAShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(nil)

	deleteFacility(s).AssertProblem(http.StatusConflict, "facility_in_use")
}

func TestDeleteFacility_IgnoresCancelledShifts(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.Admin.Delete(s.GetShiftPath(s.CreateShift(nil))).RequireSuccess()

	deleteFacility(s).RequireSuccess()

	assert.Empty(t, servertest.DecodeItems[organization.Facility](s.Admin.Get(s.Path+"/facilities")))
}
