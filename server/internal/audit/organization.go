package audit

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
)

// Event is an entry of an organization's activity log.
type Event struct {
	OrganizationID uuid.UUID
	// MemberID, if set, also puts the event in that member's access history.
	MemberID uuid.UUID
	// Action is a stable identifier, such as "credential.approved".
	Action string
	// TargetID defaults to CredentialID, then MemberID, then OrganizationID.
	TargetID uuid.UUID
	// Summary and Detail are shown to users, as in "Approved a credential" and "ACLS".
	Summary string
	Detail  string
	// CredentialID, if set, hides Detail from admins while that credential is not shared.
	CredentialID uuid.UUID
}

// RecordOrganizationEvents logs the caller's actions with one query.
func RecordOrganizationEvents(ctx context.Context, tx *db.Tx, events ...Event) error {
	if len(events) == 0 {
		return nil
	}
	params := db.CreateOrganizationEventsParams{OccurredAt: tx.Now, ActorID: new(authorization.GetUserID(ctx))}
	for _, event := range events {
		params.Actions = append(params.Actions, event.Action)
		params.OrganizationIds = append(params.OrganizationIds, event.OrganizationID)
		params.MemberIds = append(params.MemberIds, event.MemberID)
		params.TargetIds = append(params.TargetIds, cmp.Or(event.TargetID, event.CredentialID, event.MemberID, event.OrganizationID))
		params.Summaries = append(params.Summaries, event.Summary)
		params.Details = append(params.Details, event.Detail)
		params.CredentialIds = append(params.CredentialIds, event.CredentialID)
	}
	if err := tx.CreateOrganizationEvents(ctx, params); err != nil {
		return fmt.Errorf("record %d audit events starting with %s: %w", len(events), events[0].Action, err)
	}
	return nil
}
