package timeclock

import (
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/calendar"
)

func convertPunch(row db.PunchRecord, now time.Time) (TimePunch, error) {
	location, err := calendar.LoadLocation(row.TimeZone)
	if err != nil {
		return TimePunch{}, err
	}
	punch := TimePunch{
		ID: row.ID, ShiftID: row.ShiftID, Date: row.StartsOn, Kind: schedule.ShiftKind(row.Kind), LocationName: row.LocationName,
		InAt: row.InAt.In(location), OutAt: localizeTime(row.OutAt, location), MinuteCount: countMinutes(row), Approved: row.Approved,
		IsOverlong: isOverlong(row, now), IsWithinShift: isWithinShift(row, now), HasPendingRequest: row.HasPendingRequest, NeedsReview: needsReview(row, now),
		CorrectionReason: row.CorrectionReason, OriginalInAt: localizeTime(row.OriginalInAt, location), OriginalOutAt: localizeTime(row.OriginalOutAt, location),
		UpdatedAt: row.UpdatedAt,
	}
	punch.StartZoneAbbreviation, punch.ZoneAbbreviation = schedule.GetZoneAbbreviations(punch.InAt, lo.FromPtrOr(punch.OutAt, punch.InAt))
	return punch, nil
}

func convertPunches(rows []db.PunchRecord, now time.Time) ([]TimePunch, error) {
	return lo.MapErr(rows, func(row db.PunchRecord, _ int) (TimePunch, error) { return convertPunch(row, now) })
}

func convertTimecard(punches []db.PunchRecord, requests []db.CorrectionRequestRecord, now time.Time) (timecard Timecard, err error) {
	if timecard.Punches, err = convertPunches(punches, now); err != nil {
		return timecard, err
	}
	timecard.Requests, err = lo.MapErr(requests, convertRequest)
	return timecard, err
}

func convertRequest(row db.CorrectionRequestRecord, _ int) (CorrectionRequest, error) {
	location, err := calendar.LoadLocation(row.TimeZone)
	if err != nil {
		return CorrectionRequest{}, err
	}
	request := CorrectionRequest{
		ID: row.ID, ShiftID: row.ShiftID, PunchID: row.PunchID, InAt: row.InAt.In(location), OutAt: row.OutAt.In(location),
		MinuteCount: int(row.OutAt.Sub(row.InAt).Minutes()), Reason: row.Reason, State: CorrectionRequestState(row.State), DecisionNote: row.DecisionNote,
	}
	request.StartZoneAbbreviation, request.ZoneAbbreviation = schedule.GetZoneAbbreviations(request.InAt, request.OutAt)
	return request, nil
}

func localizeTime(instant *time.Time, location *time.Location) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.In(location))
}
