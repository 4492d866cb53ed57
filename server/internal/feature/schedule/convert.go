package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
)

const (
	// ClockInLeadTime is how long before a shift starts its member can clock in.
	ClockInLeadTime  = 30 * time.Minute
	lateGraceMinutes = 5
)

// AssessShifts returns the API form of rows, with their risks, in a constant number of queries. The caller authorizes.
func AssessShifts(ctx context.Context, queries *db.Queries, now time.Time, rows ...db.ShiftRecord) ([]Shift, error) {
	memberIDs := lo.FilterMap(rows, func(row db.ShiftRecord, _ int) (uuid.UUID, bool) { return row.MemberID, canBeAtRisk(row, now) })
	assessor, err := loadRiskAssessor(ctx, queries, now, memberIDs)
	if err != nil {
		return nil, err
	}
	return assessor.convertShifts(rows, now)
}

func (a riskAssessor) convertShifts(rows []db.ShiftRecord, now time.Time) ([]Shift, error) {
	shifts := make([]Shift, len(rows))
	for index, row := range rows {
		location, err := calendar.LoadLocation(row.TimeZone)
		if err != nil {
			return nil, err
		}
		shifts[index] = convertShift(row, location, now)
		if canBeAtRisk(row, now) {
			shifts[index].RiskReasons = a.listRiskReasons(row.MemberID, row.FacilityID, row.EndsOn)
		}
	}
	return shifts, nil
}

func convertShift(row db.ShiftRecord, location *time.Location, now time.Time) Shift {
	start, end := row.StartsAt.In(location), row.EndsAt.In(location)
	shift := Shift{
		ID: row.ID, OrgID: row.OrganizationID, OrganizationName: row.OrganizationName, FacilityID: row.FacilityID,
		FacilityName: lo.EmptyableToPtr(row.FacilityName), MemberID: row.MemberID, MemberName: row.MemberName,
		Kind: ShiftKind(row.Kind), Label: row.Label, Date: row.StartsOn, StartsAt: start, EndsAt: end,
		TimeZone: row.TimeZone, MinuteCount: int(end.Sub(start).Minutes()),
		State: computeState(row, now), IsInSeries: row.SeriesID != nil, RiskReasons: RiskReasons{}, OverrideReason: row.OverrideReason,
	}
	shift.StartZoneAbbreviation, shift.ZoneAbbreviation = GetZoneAbbreviations(start, end)
	if row.HasTimeclock && !row.IsCancelled {
		shift.Attendance, shift.ClockInOpensAt = new(computeAttendance(row, now)), new(start.Add(-ClockInLeadTime))
	}
	if row.ArrivalOffsetMinutes > lateGraceMinutes {
		shift.LateMinuteCount = row.ArrivalOffsetMinutes
	}
	return shift
}

func canBeAtRisk(row db.ShiftRecord, now time.Time) bool {
	return !row.IsCancelled && row.EndsAt.After(now)
}

func computeState(row db.ShiftRecord, now time.Time) ShiftState {
	switch {
	case row.IsCancelled:
		return ShiftStateCancelled
	case row.HasOpenPunch:
		return ShiftStateActive
	case row.HasPunch || !row.EndsAt.After(now):
		return ShiftStateDone
	default:
		return ShiftStateScheduled
	}
}

func computeAttendance(row db.ShiftRecord, now time.Time) Attendance {
	switch {
	case row.HasOpenPunch:
		return AttendanceClockedIn
	case row.HasPunch:
		return AttendanceClockedOut
	case !row.EndsAt.After(now):
		return AttendanceMissed
	case int(now.Sub(row.StartsAt).Minutes()) > lateGraceMinutes:
		return AttendanceLate
	default:
		return AttendanceUpcoming
	}
}
