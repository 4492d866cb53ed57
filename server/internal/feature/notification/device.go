package notification

import (
	"context"
	"maps"
	"slices"

	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
)

func (h *handler) GetPushRegistration(ctx context.Context, _ GetPushRegistrationRequestObject) (GetPushRegistrationResponseObject, error) {
	registration := GetPushRegistration200JSONResponse{
		SupportedPlatforms: lo.Map(slices.Sorted(maps.Keys(h.PushSenders)), func(platform string, _ int) PushPlatform { return PushPlatform(platform) }),
	}
	row, err := h.Database.GetPushDevice(ctx, authorization.GetPrincipal(ctx).SessionID)
	if db.IsNoRows(err) {
		return registration, nil
	}
	registration.Device = &PushDevice{Platform: PushPlatform(row.Platform), Token: row.Token}
	return registration, err
}

func (h *handler) PutPushDevice(ctx context.Context, request PutPushDeviceRequestObject) (PutPushDeviceResponseObject, error) {
	return PutPushDevice204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		// The phone's previous user may have signed out without a connection, which leaves their session registered.
		if err := tx.DeletePushDeviceByToken(ctx, request.Body.Token); err != nil {
			return err
		}
		return tx.UpsertPushDevice(ctx, db.UpsertPushDeviceParams{
			SessionID: authorization.GetPrincipal(ctx).SessionID, Platform: string(request.Body.Platform), Token: request.Body.Token,
		})
	})
}

func (h *handler) DeletePushDevice(ctx context.Context, _ DeletePushDeviceRequestObject) (DeletePushDeviceResponseObject, error) {
	return DeletePushDevice204Response{}, h.Database.DeletePushDevice(ctx, authorization.GetPrincipal(ctx).SessionID)
}
