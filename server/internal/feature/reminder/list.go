package reminder

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/paging"
)

func (h *handler) ListReminders(ctx context.Context, request ListRemindersRequestObject) (ListRemindersResponseObject, error) {
	schedules, err := h.loadOwnSchedules(ctx, request.Params.CredentialID)
	if err != nil {
		return nil, err
	}
	channels, err := h.listChannels(ctx, request.Params.Channel)
	if err != nil {
		return nil, err
	}
	var reminders []Reminder
	for _, current := range schedules {
		for _, threshold := range current.listUpcomingThresholds(h.Clock.Now()) {
			for _, channel := range channels {
				reminders = append(reminders, current.buildReminder(threshold, channel))
			}
		}
	}
	slices.SortFunc(reminders, func(first, second Reminder) int { return strings.Compare(getSortKey(first), getSortKey(second)) })
	items, nextCursor, err := paging.LoadPage(paging.Query[Reminder, string]{
		Cursor: request.Params.Cursor, Limit: request.Params.Limit, GetKey: getSortKey,
		ListRows: func(afterKey string, rowLimit int) ([]Reminder, error) {
			remaining := lo.DropWhile(reminders, func(reminder Reminder) bool { return getSortKey(reminder) <= afterKey })
			return lo.Slice(remaining, 0, rowLimit), nil
		},
	})
	return ListReminders200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) loadOwnSchedules(ctx context.Context, credentialID *uuid.UUID) ([]schedule, error) {
	principal := authorization.GetPrincipal(ctx)
	schedules, err := loadSchedules(ctx, h.Database.Queries, db.ListReminderSchedulesParams{
		OwnerIds: []uuid.UUID{principal.UserID}, EarliestExpiry: calendar.GetDate(h.Clock.Now(), principal.Location),
	})
	if err != nil || credentialID == nil {
		return schedules, err
	}
	credential, err := h.Database.GetCredential(ctx, *credentialID)
	if err != nil {
		return nil, err
	}
	if err := authorization.RequireOwner(ctx, credential.OwnerID); err != nil {
		return nil, err
	}
	return lo.Filter(schedules, func(current schedule, _ int) bool { return current.CredentialID == credential.ID }), nil
}

// listChannels returns the channels that would deliver the caller's reminders now, narrowed to requested if it is set.
func (h *handler) listChannels(ctx context.Context, requested *ReminderChannel) (channels []ReminderChannel, err error) {
	enabled, err := notification.LoadChannels(ctx, h.Database.Queries, authorization.GetUserID(ctx), notification.KindReminder)
	if err != nil {
		return nil, err
	}
	for channel, isEnabled := range map[ReminderChannel]bool{ReminderChannelEmail: enabled.Email, ReminderChannelPush: enabled.Push} {
		if isEnabled && (requested == nil || *requested == channel) {
			channels = append(channels, channel)
		}
	}
	return channels, nil
}

func (s schedule) buildReminder(threshold int, channel ReminderChannel) Reminder {
	entry := s.buildEntry(threshold)
	return Reminder{
		ID:           uuid.NewSHA1(s.CredentialID, fmt.Appendf(nil, "%s/%d/%s", s.ExpiresOn, threshold, channel)),
		CredentialID: s.CredentialID, DaysBefore: threshold, SendOn: s.ExpiresOn.AddDays(-threshold), SendAt: s.computeSendTime(threshold),
		Channel: channel, Title: entry.Title, Body: entry.Body, Path: entry.Path,
	}
}

func getSortKey(reminder Reminder) string {
	return reminder.SendOn.String() + reminder.ID.String()
}
