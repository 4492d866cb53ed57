package auth

import (
	"context"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/personaldata"
)

func declarePersonalData(registry *personaldata.Registry) {
	registry.AddTables(
		personaldata.Table{Name: "sessions", ExportCondition: "user_id = $1", OmittedColumns: []string{"refresh_token_hash", "previous_refresh_token_hash"}},
		personaldata.Table{Name: "email_changes", ExportCondition: "user_id = $1"},
	)
	registry.ExemptTables("Sign-in state that a periodic job removes within hours.", "code_challenges", "auth_attempts", "pending_sign_ins")
	registry.AddDeletionHook(func(ctx context.Context, tx *db.Tx, user db.User) error { return tx.DeleteUserSessions(ctx, user.ID) })
}
