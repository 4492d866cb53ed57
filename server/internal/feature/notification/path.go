package notification

import (
	"context"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
)

// MarkPathRead marks the caller's entries that link to path as read, once the caller has dealt with their subject.
func MarkPathRead(ctx context.Context, tx *db.Tx, path string) error {
	return tx.MarkNotificationsReadByPath(ctx, db.MarkNotificationsReadByPathParams{UserID: authorization.GetUserID(ctx), Path: path, Now: tx.Now})
}
