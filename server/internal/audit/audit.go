// Package audit owns the append-only log of who did what.
package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
)

// RecordOwnAction logs an action, such as "credential.saved", that userID performed on their own data.
func RecordOwnAction(ctx context.Context, tx *db.Tx, userID uuid.UUID, action string, targetID uuid.UUID) error {
	err := tx.CreateAuditEvent(ctx, db.CreateAuditEventParams{
		OccurredAt: tx.Now, Action: action, ActorID: &userID, SubjectID: &userID, TargetID: targetID,
	})
	if err != nil {
		return fmt.Errorf("record audit event %s for target %s: %w", action, targetID, err)
	}
	return nil
}
