package packet

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/record"
)

// SavePacket stores a packet whose selection the caller has already authorized.
func SavePacket(ctx context.Context, tx *db.Tx, row db.PacketRecord) error {
	err := tx.UpsertPacket(ctx, db.UpsertPacketParams{
		ID: row.ID, OwnerID: row.OwnerID, Name: row.Name, Sections: append([]string{}, row.Sections...), CreatedAt: tx.Now, UpdatedAt: tx.Now,
	})
	if err != nil {
		return err
	}
	return replaceSelection(ctx, tx, row.ID, row.CredentialIds, row.DocumentIds)
}

func storePacket(ctx context.Context, tx *db.Tx, id uuid.UUID, input PacketInput, metadata record.Metadata) error {
	credentialIDs, err := authorization.ResolveOwnedCredentials(ctx, tx, input.CredentialIds)
	if err != nil {
		return err
	}
	documentIDs, err := authorization.ResolveOwnedDocuments(ctx, tx, input.DocumentIds)
	if err != nil {
		return err
	}
	err = tx.UpsertPacket(ctx, db.UpsertPacketParams{
		ID: id, OwnerID: metadata.OwnerID, Name: strings.TrimSpace(input.Name), Sections: convertStrings[string](input.Sections),
		CreatedAt: tx.Now, UpdatedAt: metadata.UpdatedAt,
	})
	if err != nil {
		return err
	}
	return replaceSelection(ctx, tx, id, credentialIDs, documentIDs)
}

func replaceSelection(ctx context.Context, tx *db.Tx, packetID uuid.UUID, credentialIDs, documentIDs []uuid.UUID) error {
	if err := tx.DeletePacketCredentials(ctx, packetID); err != nil {
		return err
	}
	if err := tx.CreatePacketCredentials(ctx, db.CreatePacketCredentialsParams{PacketID: packetID, CredentialIds: credentialIDs}); err != nil {
		return err
	}
	if err := tx.DeletePacketDocuments(ctx, packetID); err != nil {
		return err
	}
	if err := tx.CreatePacketDocuments(ctx, db.CreatePacketDocumentsParams{PacketID: packetID, DocumentIds: documentIDs}); err != nil {
		return err
	}
	contents, err := readContents(ctx, tx.Queries, packetID, tx.Now)
	if err != nil {
		return err
	}
	return contents.checkLimits()
}
