// Package account owns the user's profile.
package account

import (
	"context"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
}

func (h *handler) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	user, err := h.Database.GetUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return GetCurrentUser200JSONResponse(ConvertUser(user)), nil
}

func (h *handler) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	patch := request.Body
	if patch.TimeZone != nil {
		if _, err := calendar.LoadLocation(*patch.TimeZone); err != nil {
			return nil, problem.NewFieldError("timeZone", "Choose a time zone from the list.")
		}
	}
	var user db.User
	err := h.Database.Transact(ctx, func(tx *db.Tx) (err error) {
		user, err = tx.UpdateUser(ctx, db.UpdateUserParams{
			ID: authorization.GetUserID(ctx), Name: text.TrimOptional(patch.Name), Profession: (*string)(patch.Profession),
			Npi: patch.Npi, HomeState: patch.HomeState, TimeZone: patch.TimeZone, LeadTimeDays: patch.LeadTimeDays,
		})
		if err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, user.ID, "profile.saved", user.ID)
	})
	if err != nil {
		return nil, err
	}
	return UpdateCurrentUser200JSONResponse(ConvertUser(user)), nil
}
