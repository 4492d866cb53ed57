package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
)

// purgeDelay gives admins a pay period to export payroll, which loses the name at the purge.
// It leaves the rest of the promised 30 days for backups to expire.
const purgeDelay = 14 * 24 * time.Hour

// IdentityVerifier returns a refusal unless proof shows that the caller is the account's owner.
type IdentityVerifier func(ctx context.Context, proof IdentityProof) error

type purgeAccountsArgs struct{}

func (purgeAccountsArgs) Kind() string { return "purge_deleted_accounts" }

func (h *handler) DeleteCurrentUser(ctx context.Context, request DeleteCurrentUserRequestObject) (DeleteCurrentUserResponseObject, error) {
	if err := h.verifyIdentity(ctx, *request.Body); err != nil {
		return nil, err
	}
	return DeleteCurrentUser204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		user, err := tx.GetUserForUpdate(ctx, authorization.GetUserID(ctx))
		if err != nil {
			return err
		}
		// A parallel request deleted the account while this one waited for the lock.
		if user.DeletedAt != nil {
			return problem.ErrUnauthenticated
		}
		for _, runHook := range h.personalData.DeletionHooks {
			if err := runHook(ctx, tx, user); err != nil {
				return err
			}
		}
		if err := tx.MarkUserDeleted(ctx, db.MarkUserDeletedParams{ID: user.ID, Now: tx.Now}); err != nil {
			return err
		}
		if err := enqueueDeletionNotice(ctx, tx, user); err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, user.ID, "account.deleted", user.ID)
	})
}

// purgeAccounts relies on foreign keys to remove each user's rows, and on their triggers to release the files.
// A failure for one user does not delay the others.
func (h *handler) purgeAccounts(ctx context.Context, _ purgeAccountsArgs) error {
	userIDs, err := h.Database.ListUsersDeletedBefore(ctx, h.Clock.Now().Add(-purgeDelay))
	if err != nil {
		return err
	}
	var purgeErr error
	for _, userID := range userIDs {
		if err := h.Database.PurgeUser(ctx, userID); err != nil {
			purgeErr = errors.Join(purgeErr, fmt.Errorf("purge user %s: %w", userID, err))
		}
	}
	return errors.Join(purgeErr, h.Files.DiscardUnreferenced(ctx))
}
