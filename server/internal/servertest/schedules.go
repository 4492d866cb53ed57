package servertest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/schedule"
)

// Scheduler is a server with one organization, one member, and one facility in Chicago's time zone without requirements.
type Scheduler struct {
	*Server
	Organization
	Member     Member
	FacilityID uuid.UUID
}

// StartScheduler is Start followed by the creation of a Scheduler's records.
func StartScheduler(t *testing.T) Scheduler {
	t.Helper()
	server := Start(t)
	return server.CreateScheduler(server.CreateUser(), nil)
}

// CreateScheduler creates an organization with the given fields overridden and with user as its member.
func (s *Server) CreateScheduler(user *Client, overrides Object) Scheduler {
	created := s.CreateOrganization(overrides)
	return Scheduler{Server: s, Organization: created, Member: created.AddUser(user), FacilityID: created.CreateFacility(nil).ID}
}

// BuildHours returns a ShiftHours.
func BuildHours(kind, startTime, endTime string) Object {
	return Object{"kind": kind, "startTime": startTime, "endTime": endTime}
}

// BuildShift returns a ShiftInput for the member on Monday 2027-01-11 from 07:00 to 15:00, with the given fields overridden.
func (s Scheduler) BuildShift(overrides Object) Object {
	return lo.Assign(Object{"memberId": s.Member.ID, "facilityId": s.FacilityID, "date": "2027-01-11", "hours": BuildHours("regular", "07:00", "15:00")}, overrides)
}

// PostShift sends BuildShift as the admin.
func (s Scheduler) PostShift(overrides Object) Response {
	return s.Admin.Post(s.Path+"/shifts", Object{"shift": s.BuildShift(overrides)})
}

// CreateShift is PostShift for a request that must succeed.
func (s Scheduler) CreateShift(overrides Object) schedule.Shift {
	return s.GetShift(Decode[schedule.CreatedShifts](s.PostShift(overrides)).Ids[0])
}

// GetShift reads a shift as the admin.
func (s Scheduler) GetShift(id uuid.UUID) schedule.Shift {
	return Decode[schedule.Shift](s.Admin.Get("/shifts/" + id.String()))
}

// GetShiftPath returns the admins' route to a shift.
func (s Scheduler) GetShiftPath(shift schedule.Shift) string {
	return s.Path + "/shifts/" + shift.ID.String()
}

// ClockIn moves the clock to offset after the shift's start, and clocks the member in.
func (s Scheduler) ClockIn(shift schedule.Shift, offset time.Duration) Response {
	s.Clock.Set(shift.StartsAt.Add(offset))
	return s.Member.Post("/shifts/"+shift.ID.String()+"/clock-in", nil)
}

// ListAuditDetails returns the detail of each audit event with the given action, oldest first.
func (s Scheduler) ListAuditDetails(action string) (details []string) {
	lo.Must0(s.Database.Pool.QueryRow(s.t.Context(), "SELECT array_agg(detail ORDER BY id) FROM audit_events WHERE action = $1", action).Scan(&details))
	return details
}

// ListNotificationBodies returns the body of each of the user's notifications with the given title.
func (s Scheduler) ListNotificationBodies(user *Client, title string) (bodies []string) {
	const query = "SELECT array_agg(body) FROM notifications WHERE user_id = $1 AND title = $2"
	lo.Must0(s.Database.Pool.QueryRow(s.t.Context(), query, user.User.ID, title).Scan(&bodies))
	return bodies
}
