package sharelink

import (
	"context"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/personaldata"
)

func declarePersonalData(registry *personaldata.Registry) {
	const belongsToOwnedPacket = "packet_id IN (SELECT id FROM packets WHERE owner_id = $1)"
	registry.AddTables(
		personaldata.Table{Name: "share_links", ExportCondition: belongsToOwnedPacket, OmittedColumns: []string{"token_hash", "passcode_hash"}},
		personaldata.Table{Name: "share_link_events", ExportCondition: "share_link_id IN (SELECT id FROM share_links WHERE " + belongsToOwnedPacket + ")"},
	)
	registry.AddDeletionHook(func(ctx context.Context, tx *db.Tx, user db.User) error {
		return tx.RevokeOwnerShareLinks(ctx, db.RevokeOwnerShareLinksParams{OwnerID: user.ID, Now: tx.Now})
	})
}
