package timeclock

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/paging"
)

// timesheet holds one member's punches and pending requests on the shifts that start in a period.
type timesheet struct {
	member    db.MemberRecord
	canReview bool
	punches   []db.PunchRecord
	requests  []db.CorrectionRequestRecord
}

// timesheetReader reads one period of one organization. The caller authorizes.
type timesheetReader struct {
	queries        *db.Queries
	organizationID uuid.UUID
	period         schedule.Period
}

func (h *handler) ListTimesheets(ctx context.Context, request ListTimesheetsRequestObject) (ListTimesheetsResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	period, err := schedule.NewPeriod(request.Params.From, request.Params.To, "to")
	if err != nil {
		return nil, err
	}
	reader := timesheetReader{queries: h.Database.Queries, organizationID: request.ID, period: period}
	members, nextCursor, err := paging.LoadPage(paging.Query[db.MemberRecord, schedule.MemberKey]{
		Cursor: request.Params.Cursor,
		Limit:  request.Params.Limit,
		GetKey: func(row db.MemberRecord) schedule.MemberKey { return schedule.MemberKey{Name: row.Name, ID: row.ID} },
		ListRows: func(after schedule.MemberKey, rowLimit int) ([]db.MemberRecord, error) {
			return reader.listMembers(ctx, after, rowLimit)
		},
	})
	if err != nil {
		return nil, err
	}
	sheets, err := reader.loadTimesheets(ctx, members...)
	items := lo.Map(sheets, func(sheet timesheet, _ int) TimesheetSummary { return sheet.computeSummary(h.Clock.Now()) })
	return ListTimesheets200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetTimesheet(ctx context.Context, request GetTimesheetRequestObject) (GetTimesheetResponseObject, error) {
	member, err := authorization.RequireManagedMember(ctx, h.Database.Queries, request.ID, request.MemberID)
	if err != nil {
		return nil, err
	}
	period, err := schedule.NewPeriod(request.Params.From, request.Params.To, "to")
	if err != nil {
		return nil, err
	}
	sheets, err := timesheetReader{queries: h.Database.Queries, organizationID: request.ID, period: period}.loadTimesheets(ctx, member)
	if err != nil {
		return nil, err
	}
	sheet, now := sheets[0], h.Clock.Now()
	timecard, err := convertTimecard(sheet.punches, sheet.requests, now)
	return GetTimesheet200JSONResponse{Summary: sheet.computeSummary(now), Punches: timecard.Punches, Requests: timecard.Requests}, err
}

func (h *handler) GetTimesheetBacklog(ctx context.Context, request GetTimesheetBacklogRequestObject) (GetTimesheetBacklogResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	dates, err := h.Database.ListTimesheetBacklog(ctx, db.ListTimesheetBacklogParams{OrganizationID: request.ID, OverlongBefore: h.Clock.Now().Add(-overlongThreshold)})
	if err != nil {
		return nil, err
	}
	backlog := GetTimesheetBacklog200JSONResponse{MemberCount: len(dates)}
	if len(dates) > 0 {
		backlog.EarliestDate = &dates[0]
	}
	backlog.HasPunches, err = h.Database.HasPunches(ctx, request.ID)
	return backlog, err
}

func (r timesheetReader) listMembers(ctx context.Context, after schedule.MemberKey, rowLimit int) ([]db.MemberRecord, error) {
	return r.queries.ListTimesheetMembers(ctx, db.ListTimesheetMembersParams{
		OrganizationID: r.organizationID, FromDate: r.period.From, ToDate: r.period.To, AfterName: after.Name, AfterID: after.ID, RowLimit: rowLimit,
	})
}

// selectTimesheets returns the timesheet of memberID, or every member's when it is nil.
func (r timesheetReader) selectTimesheets(ctx context.Context, memberID *uuid.UUID) ([]timesheet, error) {
	if memberID != nil {
		member, err := authorization.RequireManagedMember(ctx, r.queries, r.organizationID, *memberID)
		if err != nil {
			return nil, err
		}
		return r.loadTimesheets(ctx, member)
	}
	members, err := r.listMembers(ctx, schedule.MemberKey{}, math.MaxInt32)
	if err != nil {
		return nil, err
	}
	return r.loadTimesheets(ctx, members...)
}

func (r timesheetReader) loadTimesheets(ctx context.Context, members ...db.MemberRecord) ([]timesheet, error) {
	punches, err := r.queries.ListPeriodPunches(ctx, db.ListPeriodPunchesParams{
		OrganizationID: r.organizationID, FromDate: r.period.From, ToDate: r.period.To,
		MemberIds: lo.Map(members, func(member db.MemberRecord, _ int) uuid.UUID { return member.ID }),
	})
	if err != nil {
		return nil, err
	}
	requests, err := r.queries.ListPendingCorrectionRequests(ctx, db.ListPendingCorrectionRequestsParams{
		OrganizationID: r.organizationID, FromDate: r.period.From, ToDate: r.period.To,
	})
	if err != nil {
		return nil, err
	}
	punchesByMember := lo.GroupBy(punches, func(punch db.PunchRecord) uuid.UUID { return punch.MemberID })
	requestsByMember := lo.GroupBy(requests, func(request db.CorrectionRequestRecord) uuid.UUID { return request.MemberID })
	return lo.MapErr(members, func(member db.MemberRecord, _ int) (timesheet, error) {
		// CanReview runs a query only for the caller's own membership.
		canReview, err := authorization.CanReview(ctx, r.queries, member)
		return timesheet{member: member, canReview: canReview, punches: punchesByMember[member.ID], requests: requestsByMember[member.ID]}, err
	})
}

func (t timesheet) computeSummary(now time.Time) TimesheetSummary {
	summary := TimesheetSummary{
		ID: t.member.ID, Name: t.member.Name, CanReview: t.canReview,
		ReviewCount: lo.CountBy(t.requests, func(request db.CorrectionRequestRecord) bool { return request.PunchID == nil }),
	}
	for _, punch := range t.punches {
		regularMinutes, callMinutes := splitMinutes(punch)
		summary.RegularMinuteCount += regularMinutes
		summary.CallMinuteCount += callMinutes
		summary.UpdatedAt = lo.Latest(summary.UpdatedAt, punch.UpdatedAt)
		switch {
		case needsReview(punch, now):
			summary.ReviewCount++
		case punch.Approved:
			summary.ApprovedCount++
		case awaitsApproval(punch):
			summary.ApprovableCount++
		default:
			summary.OpenCount++
		}
	}
	return summary
}
