package credential

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
)

// InsertCredentials adds credentials without attachments for ownerID, with two queries.
// The inputs must be trimmed and satisfy the contract. Their UpdatedAt is ignored.
func InsertCredentials(ctx context.Context, tx *db.Tx, ownerID uuid.UUID, inputs []CredentialInput) error {
	rows := make([]db.CopyCredentialsParams, len(inputs))
	versions := make([]db.CopyCredentialVersionsParams, len(inputs))
	for index, input := range inputs {
		// Time-ordered ids keep a large import's index writes on adjacent pages.
		id, versionID := uuid.Must(uuid.NewV7()), uuid.Must(uuid.NewV7())
		rows[index] = db.CopyCredentialsParams{ID: id, OwnerID: ownerID, CurrentVersionID: versionID, UpdatedAt: tx.Now}
		versions[index] = db.CopyCredentialVersionsParams{
			ID: versionID, CredentialID: id, VersionNumber: 1, Category: string(input.Category), Title: input.Title,
			Number: input.Number, Issuer: input.Issuer, State: input.State, IssuedOn: input.IssuedOn, ExpiresOn: input.ExpiresOn,
			CeuHours: input.CeuHours, CreditType: (*string)(input.CreditType),
		}
	}
	if _, err := tx.CopyCredentials(ctx, rows); err != nil {
		return err
	}
	_, err := tx.CopyCredentialVersions(ctx, versions)
	return err
}
