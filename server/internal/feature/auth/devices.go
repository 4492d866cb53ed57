package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/paging"
)

func (h *handler) ListDeviceSessions(ctx context.Context, request ListDeviceSessionsRequestObject) (ListDeviceSessionsResponseObject, error) {
	principal := authorization.GetPrincipal(ctx)
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.Session, uuid.UUID]{
		Cursor: request.Params.Cursor, Limit: request.Params.Limit,
		GetKey: func(row db.Session) uuid.UUID { return row.ID },
		ListRows: func(afterID uuid.UUID, rowLimit int) ([]db.Session, error) {
			return h.Database.ListUserSessions(ctx, db.ListUserSessionsParams{
				UserID: principal.UserID, RefreshedAfter: h.Clock.Now().Add(-refreshTokenLifetime), AfterID: afterID, RowLimit: rowLimit,
			})
		},
	})
	items := lo.Map(rows, func(row db.Session, _ int) DeviceSession {
		return DeviceSession{
			ID: row.ID, DeviceName: row.DeviceName, IsCurrent: row.ID == principal.SessionID, CreatedAt: row.CreatedAt, LastActiveAt: row.RefreshedAt,
		}
	})
	return ListDeviceSessions200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) EndDeviceSession(ctx context.Context, request EndDeviceSessionRequestObject) (EndDeviceSessionResponseObject, error) {
	userID := authorization.GetUserID(ctx)
	return EndDeviceSession204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		session, err := tx.GetSession(ctx, request.ID)
		if err != nil {
			return err
		}
		if err := authorization.RequireOwner(ctx, session.UserID); err != nil {
			return err
		}
		if err := tx.DeleteSession(ctx, session.ID); err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, userID, "session.ended", session.ID)
	})
}
