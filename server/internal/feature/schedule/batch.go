package schedule

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

// batch is one admin request that changes an organization's schedule.
type batch struct {
	tx           *db.Tx
	organization db.Organization
	facilities   map[uuid.UUID]db.Facility
}

// changeKind holds the audit action, the audit summary and the notification title of one kind of change.
type changeKind struct {
	action, summary, title string
}

var (
	shiftsAdded     = changeKind{action: "shift.created", summary: "Scheduled shifts", title: "Added to your schedule"}
	shiftChanged    = changeKind{action: "shift.updated", summary: "Changed a shift", title: "Your shift changed"}
	shiftReassigned = changeKind{action: "shift.reassigned", summary: "Gave a shift to someone else", title: "Taken off your schedule"}
	shiftsCancelled = changeKind{action: "shift.cancelled", summary: "Canceled shifts", title: "Canceled on your schedule"}
)

// change is everything that a batch did to one member's schedule.
type change struct {
	changeKind
	memberID, targetID uuid.UUID
	firstDate          calendar.Date
	detail             string
	// overrideReason is set when the change schedules a member who is not eligible.
	overrideReason *string
}

func (h *handler) runBatch(ctx context.Context, organizationID uuid.UUID, operation func(b batch) error) error {
	return TransactAsAdmin(ctx, h.Database, organizationID, func(tx *db.Tx, administered db.Organization) error {
		facilities, err := tx.ListFacilities(ctx, []uuid.UUID{organizationID})
		if err != nil {
			return err
		}
		return operation(batch{tx: tx, organization: administered, facilities: lo.KeyBy(facilities, func(row db.Facility) uuid.UUID { return row.ID })})
	})
}

// buildShifts returns one new shift per date, with the member, facility, series and label of template.
func (b batch) buildShifts(template db.Shift, hours ShiftHours, dates ...calendar.Date) ([]db.Shift, error) {
	template.OrganizationID, template.TimeZone, template.UpdatedAt = b.organization.ID, b.organization.TimeZone, b.tx.Now
	template.Label = strings.TrimSpace(template.Label)
	if template.FacilityID != nil {
		facility, exists := b.facilities[*template.FacilityID]
		if !exists {
			return nil, problem.ErrNotFound
		}
		template.TimeZone = facility.TimeZone
	}
	return lo.MapErr(dates, func(date calendar.Date, _ int) (db.Shift, error) {
		template.ID = uuid.New()
		return applyHours(template, date, hours)
	})
}

func (b batch) insertShifts(ctx context.Context, shifts []db.Shift) error {
	_, err := b.tx.CreateShifts(ctx, lo.Map(shifts, func(shift db.Shift, _ int) db.CreateShiftsParams { return db.CreateShiftsParams(shift) }))
	return err
}

// cancelUnworkedShifts cancels and returns those of the locked shifts that have no recorded time.
func (b batch) cancelUnworkedShifts(ctx context.Context, shifts []db.Shift) ([]db.Shift, error) {
	getID := func(shift db.Shift, _ int) uuid.UUID { return shift.ID }
	worked, err := b.tx.ListWorkedShifts(ctx, lo.Map(shifts, getID))
	if err != nil {
		return nil, err
	}
	workedByID := lo.KeyBy(worked, func(row db.ListWorkedShiftsRow) uuid.UUID { return row.ShiftID })
	unworked := lo.Reject(shifts, func(shift db.Shift, _ int) bool { return lo.HasKey(workedByID, shift.ID) })
	return unworked, b.tx.CancelShifts(ctx, db.CancelShiftsParams{Ids: lo.Map(unworked, getID), Now: b.tx.Now})
}

// publishShiftChanges is publishChanges with one change per member. shifts are in date order.
func (b batch) publishShiftChanges(ctx context.Context, kind changeKind, shifts ...db.Shift) error {
	var changes []change
	for _, group := range lo.PartitionBy(shifts, func(shift db.Shift) uuid.UUID { return shift.MemberID }) {
		memberChange, err := b.buildShiftChange(kind, group...)
		if err != nil {
			return err
		}
		changes = append(changes, memberChange)
	}
	return b.publishChanges(ctx, changes...)
}

// buildShiftChange takes one member's shifts in date order.
func (b batch) buildShiftChange(kind changeKind, shifts ...db.Shift) (change, error) {
	detail, err := b.describeShifts(shifts...)
	built := change{changeKind: kind, memberID: shifts[0].MemberID, targetID: shifts[0].ID, firstDate: shifts[0].StartsOn, detail: detail}
	if kind == shiftsAdded || kind == shiftChanged {
		built.overrideReason = findOverrideReason(shifts)
	}
	return built, err
}

// publishChanges audits the changes and notifies their members, with a constant number of queries.
func (b batch) publishChanges(ctx context.Context, changes ...change) error {
	members, err := b.tx.ListScheduledMembers(ctx, lo.Map(changes, func(item change, _ int) uuid.UUID { return item.memberID }))
	if err != nil {
		return err
	}
	membersByID := lo.KeyBy(members, func(member db.MemberRecord) uuid.UUID { return member.ID })
	var events []audit.Event
	var entries []notification.Entry
	for _, item := range changes {
		event := audit.Event{OrganizationID: b.organization.ID, MemberID: item.memberID, TargetID: item.targetID, Action: item.action, Summary: item.summary, Detail: item.detail}
		events = append(events, event)
		if item.overrideReason != nil {
			event.Action, event.Summary, event.Detail = "eligibility.overridden", "Overrode the credential check", item.detail+". Reason: "+*item.overrideReason
			events = append(events, event)
		}
		if member := membersByID[item.memberID]; isActive(member.Status) {
			entries = append(entries, notification.Entry{
				UserID: lo.FromPtr(member.UserID), Kind: "shift_change", Title: item.title,
				Body: b.organization.Name + ": " + item.detail + ".", Path: "/schedule/" + item.firstDate.String(),
			})
		}
	}
	if err := notification.Create(ctx, b.tx, entries...); err != nil {
		return err
	}
	return audit.RecordOrganizationEvents(ctx, b.tx, events...)
}

// describeShifts names one shift by its times, and several by their count and dates. shifts are in date order.
func (b batch) describeShifts(shifts ...db.Shift) (string, error) {
	first, last := shifts[0], shifts[len(shifts)-1]
	names := lo.Compact(lo.Uniq(lo.Map(shifts, func(shift db.Shift, _ int) string { return b.facilities[lo.FromPtr(shift.FacilityID)].Name })))
	suffix := lo.Ternary(len(names) == 0, "", " at "+strings.Join(names, ", "))
	if len(shifts) > 1 {
		return text.FormatCount(len(shifts), "shift") + " from " + Period{From: first.StartsOn, To: last.StartsOn}.FormatForDisplay() + suffix, nil
	}
	start, end, err := getLocalTimes(first)
	return FormatTimeRange(start, end) + suffix, err
}

func findOverrideReason(shifts []db.Shift) *string {
	overridden, _ := lo.Find(shifts, func(shift db.Shift) bool { return shift.OverrideReason != nil })
	return overridden.OverrideReason
}
