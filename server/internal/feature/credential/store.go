package credential

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
	"capnora.app/server/internal/record"
)

type versionKey struct {
	id     uuid.UUID
	number int
}

func storeCredential(ctx context.Context, tx *db.Tx, id uuid.UUID, input CredentialInput, metadata record.Metadata, previous *db.CredentialRecord) error {
	if input.IssuedOn != nil && input.ExpiresOn != nil && input.ExpiresOn.Before(*input.IssuedOn) {
		return problem.NewFieldError("expiresOn", "The expiry date is before the issue date.")
	}
	documentIDs, err := authorization.ResolveOwnedDocuments(ctx, tx, input.FileIds)
	if err != nil {
		return err
	}
	version, err := resolveVersion(ctx, tx, id, input.VersionID, previous)
	if err != nil {
		return err
	}
	err = tx.UpsertCredential(ctx, db.UpsertCredentialParams{
		ID: id, OwnerID: metadata.OwnerID, CurrentVersionID: version.id, Archived: input.Archived, UpdatedAt: metadata.UpdatedAt,
	})
	if err != nil {
		return err
	}
	err = tx.UpsertCredentialVersion(ctx, db.UpsertCredentialVersionParams{
		ID: version.id, CredentialID: id, VersionNumber: version.number, Category: string(input.Category),
		Title: strings.TrimSpace(input.Title), Number: text.TrimOptional(input.Number), Issuer: text.TrimOptional(input.Issuer),
		State: input.State, IssuedOn: input.IssuedOn, ExpiresOn: input.ExpiresOn, CeuHours: input.CeuHours,
		CreditType: (*string)(input.CreditType),
	})
	if err != nil {
		return err
	}
	if err := tx.DeleteCredentialAttachments(ctx, version.id); err != nil {
		return err
	}
	return tx.CreateCredentialAttachments(ctx, db.CreateCredentialAttachmentsParams{VersionID: version.id, DocumentIds: documentIDs})
}

// resolveVersion returns the version to write: the current one for an edit, or the next one for a renewal.
func resolveVersion(ctx context.Context, tx *db.Tx, credentialID uuid.UUID, requestedID *uuid.UUID, previous *db.CredentialRecord) (versionKey, error) {
	nextNumber := 1
	if previous != nil {
		if requestedID == nil || *requestedID == previous.VersionID {
			return versionKey{id: previous.VersionID, number: previous.VersionNumber}, nil
		}
		nextNumber = previous.VersionNumber + 1
	}
	if requestedID == nil {
		return versionKey{id: uuid.New(), number: nextNumber}, nil
	}
	existing, err := tx.GetCredentialVersion(ctx, *requestedID)
	switch {
	case db.IsNoRows(err):
		return versionKey{id: *requestedID, number: nextNumber}, nil
	case err != nil:
		return versionKey{}, err
	case existing.ID == credentialID:
		return versionKey{}, record.ErrStaleWrite
	default:
		return versionKey{}, problem.ErrNotFound
	}
}
