package audit

import (
	"context"
	"time"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
)

// viewInterval makes the requests for the pages of one document count as one view.
const viewInterval = 5 * time.Minute

// RecordView logs that the caller opened a member's document, unless they just did. event needs MemberID and TargetID.
func RecordView(ctx context.Context, tx *db.Tx, event Event) error {
	if err := tx.AcquireLock(ctx, "view:"+event.TargetID.String()); err != nil {
		return err
	}
	isRecorded, err := tx.HasRecentEvent(ctx, db.HasRecentEventParams{
		MemberID: event.MemberID, ActorID: authorization.GetUserID(ctx), Action: event.Action, TargetID: event.TargetID,
		EarliestTime: tx.Now.Add(-viewInterval),
	})
	if err != nil || isRecorded {
		return err
	}
	return RecordOrganizationEvents(ctx, tx, event)
}
