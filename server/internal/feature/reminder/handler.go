// Package reminder owns expiry reminders: when each is due, and that it is sent once.
package reminder

import (
	"context"
	"slices"
	"time"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/personaldata"
)

const sendInterval = 30 * time.Minute

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	feature.AddPeriodicJob(registry, sendInterval, h.sendDueReminders)
	registry.PersonalData.AddOwnedTables("reminder_settings")
	registry.PersonalData.AddTables(personaldata.Table{
		Name: "reminders", ExportCondition: "credential_id IN (SELECT id FROM credentials WHERE owner_id = $1)",
	})
}

func (h *handler) GetReminderSettings(ctx context.Context, _ GetReminderSettingsRequestObject) (GetReminderSettingsResponseObject, error) {
	extraDaysBefore, err := h.Database.GetExtraReminderDays(ctx, authorization.GetUserID(ctx))
	return GetReminderSettings200JSONResponse{ExtraDaysBefore: extraDaysBefore}, err
}

func (h *handler) PutReminderSettings(ctx context.Context, request PutReminderSettingsRequestObject) (PutReminderSettingsResponseObject, error) {
	slices.Sort(request.Body.ExtraDaysBefore)
	return PutReminderSettings204Response{}, h.Database.UpsertReminderSettings(ctx, db.UpsertReminderSettingsParams{
		OwnerID: authorization.GetUserID(ctx), ExtraDaysBefore: request.Body.ExtraDaysBefore, UpdatedAt: h.Clock.Now(),
	})
}
