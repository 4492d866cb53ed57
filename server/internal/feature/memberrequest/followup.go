package memberrequest

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/calendar"
)

const (
	followUpInterval  = 30 * time.Minute
	followUpBatchSize = 1000
	// followUpHour is in the member's time zone.
	followUpHour = 9
)

// The days on which a member is reminded, counted from the due date or else from the day of the request.
var (
	followUpDaysFromDueDate = []int{-3, 0, 3, 7}
	followUpDaysFromRequest = []int{7, 14}
)

var actionLabels = map[MemberRequestKind]string{
	MemberRequestKindUpload: "To upload", MemberRequestKindFillForm: "To fill in", MemberRequestKindSignForm: "To sign",
}

type sendFollowUpsArgs struct{}

func (sendFollowUpsArgs) Kind() string { return "send_request_follow_ups" }

// computeNextFollowUp returns the first follow-up after the day of now, or the zero time when none is left.
func computeNextFollowUp(dueOn *calendar.Date, createdAt, now time.Time, location *time.Location) time.Time {
	baseDate, dayOffsets := calendar.GetDate(createdAt, location), followUpDaysFromRequest
	if dueOn != nil {
		baseDate, dayOffsets = *dueOn, followUpDaysFromDueDate
	}
	for _, dayOffset := range dayOffsets {
		if date := baseDate.AddDays(dayOffset); date.After(calendar.GetDate(now, location)) {
			year, month, day := date.Time().Date()
			return time.Date(year, month, day, followUpHour, 0, 0, 0, location)
		}
	}
	return time.Time{}
}

func (h *handler) sendFollowUps(ctx context.Context, _ sendFollowUpsArgs) error {
	for {
		var due []db.LockDueFollowUpsRow
		err := h.Database.Transact(ctx, func(tx *db.Tx) (err error) {
			if due, err = tx.LockDueFollowUps(ctx, db.LockDueFollowUpsParams{Now: tx.Now, RowLimit: followUpBatchSize}); err != nil {
				return err
			}
			return remindMembers(ctx, tx, due)
		})
		if err != nil || len(due) < followUpBatchSize {
			return err
		}
	}
}

func remindMembers(ctx context.Context, tx *db.Tx, due []db.LockDueFollowUpsRow) error {
	var schedule db.SetFollowUpTimesParams
	var entries []notification.Entry
	for _, row := range due {
		location, err := calendar.LoadLocation(row.TimeZone)
		if err != nil {
			return err
		}
		schedule.Ids = append(schedule.Ids, row.ID)
		schedule.FollowUpTimes = append(schedule.FollowUpTimes, computeNextFollowUp(row.DueOn, row.CreatedAt, tx.Now, location))
		entries = append(entries, notification.Entry{
			UserID: row.UserID, Kind: "request_follow_up", Title: "Reminder: " + row.Title, Path: formatMemberPath(row.ID),
			Body: row.OrganizationName + " is still waiting for this." + formatDueSentence(row.DueOn),
		})
	}
	if err := tx.SetFollowUpTimes(ctx, schedule); err != nil {
		return err
	}
	return notification.Create(ctx, tx, entries...)
}

// notifyRecipients skips invited members, who find their requests in the Inbox when they accept.
func notifyRecipients(ctx context.Context, tx *db.Tx, requestIDs []uuid.UUID) error {
	rows, err := tx.ListMemberRequestsByID(ctx, requestIDs)
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, lo.FilterMap(rows, func(row db.MemberRequestRecord, _ int) (notification.Entry, bool) {
		return notification.Entry{
			UserID: lo.FromPtr(row.UserID), Kind: lo.Ternary(row.FormVersionID == nil, "request_upload", "form_assigned"),
			Title: actionLabels[MemberRequestKind(row.Kind)] + ": " + row.Title, Path: formatMemberPath(row.ID),
			Body: row.OrganizationName + " needs this from you." + formatDueSentence(row.DueOn),
		}, row.IsVisibleToMember
	})...)
}

func formatDueSentence(dueOn *calendar.Date) string {
	if dueOn == nil {
		return ""
	}
	return " Due " + dueOn.FormatForDisplay() + "."
}

func formatMemberPath(requestID uuid.UUID) string {
	return "/requests/" + requestID.String()
}
