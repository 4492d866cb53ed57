package seed

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

const (
	scheduleHistoryDays = 14
	scheduleFutureDays  = 27
	// sampleOverrideReason takes effect only for a member who is not eligible.
	sampleOverrideReason = "Renewal is booked, cleared by the chief CRNA"
)

// samplePattern is one member's week. Its days count from today's weekday, so that every day of the week looks alike.
type samplePattern struct {
	label, kind, startTime, endTime string
	dayOffsets                      []int
}

var samplePatterns = []samplePattern{
	{"Main OR", "regular", "07:00", "15:00", []int{1, 4, 6}},
	{"Endoscopy", "regular", "06:30", "14:30", []int{1, 2, 3, 5}},
	{"Cardiac", "regular", "07:00", "19:00", []int{2, 4, 6}},
	{"OB", "call", "19:00", "07:00", []int{2, 5}},
	{"Ortho", "regular", "07:00", "17:00", []int{3, 4, 5, 6}},
	{"Main OR", "regular", "11:00", "19:00", []int{0, 2, 3, 5}},
	{"Trauma", "call", "07:00", "07:00", []int{3}},
	{"Pediatrics", "regular", "07:00", "15:00", []int{1, 2, 4, 5}},
}

// placement is one member of an organization at one of its facilities.
type placement struct {
	*sampleOrganization
	memberID, facilityID uuid.UUID
}

func (s *seeder) createSchedules() {
	group, agency, program := s.organizations["group"], s.organizations["agency"], s.organizations["program"]
	placeInGroup := func(index int) placement {
		isOutpatient := index == 0 || samplePatterns[index].label == "Endoscopy" || samplePatterns[index].label == "Ortho"
		return placement{group, group.members[index].id, group.facilityIDs[lo.Ternary(isOutpatient, 1, 0)]}
	}
	for index, pattern := range samplePatterns {
		s.createSeries(placeInGroup(index), pattern)
	}
	s.createSeries(placement{group, group.members[0].id, group.facilityIDs[0]}, samplePattern{"OB", "call", "07:00", "07:00", []int{2}})
	for index, startedAgo := range []time.Duration{3 * time.Hour, 3 * time.Hour, 15 * time.Minute, 2 * time.Hour} {
		s.createCurrentShift(placeInGroup(index), samplePatterns[index].label, startedAgo)
	}
	for index, pattern := range samplePatterns[:5] {
		startsOn := s.today.AddDays(5*index - 10)
		s.createAssignment(placement{agency, agency.members[index+1].id, agency.facilityIDs[0]}, pattern, startsOn)
		s.createAssignment(placement{program, program.members[index].id, program.facilityIDs[index%2]}, pattern, startsOn)
	}
	s.createPunches(group)
	s.createPunches(agency)
}

func (s *seeder) createSeries(placed placement, pattern samplePattern) {
	s.sendRequest(placed.admin, http.MethodPost, placed.path+"/shifts", apiclient.Object{
		"shift":  placed.buildInput(pattern, apiclient.Object{"date": s.today.AddDays(-scheduleHistoryDays), "hours": pattern.getHours()}),
		"repeat": apiclient.Object{"weekdays": pattern.listWeekdays(s.today), "until": s.today.AddDays(scheduleFutureDays)},
	})
}

func (s *seeder) createCurrentShift(placed placement, label string, startedAgo time.Duration) {
	start := s.instance.Clock.Now().Add(-startedAgo).Truncate(30 * time.Minute).In(lo.Must(calendar.LoadLocation("America/Chicago")))
	pattern := samplePattern{label: label, kind: "regular", startTime: start.Format(schedule.TimeOfDayLayout), endTime: start.Add(8 * time.Hour).Format(schedule.TimeOfDayLayout)}
	shift := placed.buildInput(pattern, apiclient.Object{"date": start.Format(time.DateOnly), "hours": pattern.getHours()})
	s.sendRequest(placed.admin, http.MethodPost, placed.path+"/shifts", apiclient.Object{"shift": shift})
}

func (s *seeder) createAssignment(placed placement, pattern samplePattern, startsOn calendar.Date) {
	s.sendRequest(placed.admin, http.MethodPut, placed.path+"/assignments/"+uuid.NewString(), placed.buildInput(pattern, apiclient.Object{
		"startsOn": startsOn, "endsOn": startsOn.AddDays(27), "shifts": apiclient.Object{"weekdays": pattern.listWeekdays(s.today), "hours": pattern.getHours()},
	}))
}

// createPunches punches the organization's shifts that started over an hour ago and approves all but the last week.
// It writes rows directly, because the timeclock takes only the current time.
func (s *seeder) createPunches(owner *sampleOrganization) {
	now, from := s.instance.Clock.Now(), s.today.AddDays(-scheduleHistoryDays)
	listPath := fmt.Sprintf("%s/shifts?from=%s&to=%s", owner.path, from, s.today)
	for index, shift := range lo.Must(apiclient.Call[schedule.ShiftPage](s.ctx, owner.admin.Client, http.MethodGet, listPath, nil)).Items {
		member, _ := lo.Find(owner.members, func(member sampleMember) bool { return member.id == shift.MemberID })
		punch := db.CreatePunchParams{
			ID: uuid.New(), ShiftID: shift.ID, OrganizationID: shift.OrgID, MemberID: member.id, UserID: &member.account.ID, UpdatedAt: now,
			InAt: shift.StartsAt.Add(-time.Duration(2+index*5%11) * time.Minute), OutAt: new(shift.EndsAt.Add(time.Duration(index*7%19) * time.Minute)),
		}
		switch daysAgo := s.today.DaysSince(shift.Date); {
		case now.Sub(shift.StartsAt) < time.Hour:
			continue
		case shift.Label == "Ortho" && daysAgo == 2:
			s.requestMissedPunch(member.account, shift)
			continue
		case shift.Label == "Endoscopy" && daysAgo == 2:
			punch.OutAt = new(shift.EndsAt.Add(9 * time.Hour))
		case punch.OutAt.After(now):
			punch.OutAt = nil
		}
		lo.Must(s.instance.Database.CreatePunch(s.ctx, punch))
	}
	s.sendRequest(owner.admin, http.MethodPost, owner.path+"/timesheet-approvals", apiclient.Object{"from": from, "to": s.today.AddDays(-4)})
}

func (s *seeder) requestMissedPunch(account localapp.Account, shift schedule.Shift) {
	s.sendRequest(account, http.MethodPost, "/shifts/"+shift.ID.String()+"/correction-requests", apiclient.Object{
		"inDate": shift.Date, "inTime": "06:50", "outDate": shift.Date, "outTime": "17:20", "reason": "My phone was in my locker all day.",
	})
}

func (p placement) buildInput(pattern samplePattern, fields apiclient.Object) apiclient.Object {
	return lo.Assign(fields, apiclient.Object{"memberId": p.memberID, "facilityId": p.facilityID, "label": pattern.label, "overrideReason": sampleOverrideReason})
}

func (p samplePattern) getHours() apiclient.Object {
	return apiclient.Object{"kind": p.kind, "startTime": p.startTime, "endTime": p.endTime}
}

func (p samplePattern) listWeekdays(today calendar.Date) []time.Weekday {
	return lo.Map(p.dayOffsets, func(dayOffset, _ int) time.Weekday { return today.AddDays(dayOffset).Time().Weekday() })
}
