package authorization

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
)

// RequireOwner returns problem.ErrNotFound unless the caller is ownerID.
func RequireOwner(ctx context.Context, ownerID uuid.UUID) error {
	if ownerID != GetUserID(ctx) {
		return problem.ErrNotFound
	}
	return nil
}

// ResolveOwnedDocuments checks document ids from a request body and protects them from deletion until commit.
// It omits the ids that the caller has deleted, since a queued write can predate the deletion.
// Any other id that is not the caller's is problem.ErrNotFound.
func ResolveOwnedDocuments(ctx context.Context, tx *db.Tx, ids []uuid.UUID) ([]uuid.UUID, error) {
	ownedIDs, err := tx.LockOwnedDocuments(ctx, db.LockOwnedDocumentsParams{OwnerID: GetUserID(ctx), Ids: ids})
	if err != nil {
		return nil, err
	}
	return omitDeletedIDs(ctx, tx, ids, ownedIDs)
}

// ResolveOwnedCredentials is ResolveOwnedDocuments for credential ids.
func ResolveOwnedCredentials(ctx context.Context, tx *db.Tx, ids []uuid.UUID) ([]uuid.UUID, error) {
	ownedIDs, err := tx.LockOwnedCredentials(ctx, db.LockOwnedCredentialsParams{OwnerID: GetUserID(ctx), Ids: ids})
	if err != nil {
		return nil, err
	}
	return omitDeletedIDs(ctx, tx, ids, ownedIDs)
}

func omitDeletedIDs(ctx context.Context, tx *db.Tx, requestedIDs, ownedIDs []uuid.UUID) ([]uuid.UUID, error) {
	requestedIDs = lo.Uniq(requestedIDs)
	missingIDs := lo.Without(requestedIDs, ownedIDs...)
	if len(missingIDs) == 0 {
		return requestedIDs, nil
	}
	deletedIDs, err := tx.ListTombstones(ctx, db.ListTombstonesParams{OwnerID: GetUserID(ctx), RecordIds: missingIDs})
	if err != nil {
		return nil, err
	}
	if len(deletedIDs) < len(missingIDs) {
		return nil, problem.ErrNotFound
	}
	return lo.Without(requestedIDs, deletedIDs...), nil
}
