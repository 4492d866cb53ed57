package organization

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/credential"
)

// GrantCredentials lets an organization see the caller's credentials while consent is on.
// member must come from authorization.RequireOwnMembership or RequireMember.
func GrantCredentials(ctx context.Context, tx *db.Tx, member db.MemberRecord, credentialIDs []uuid.UUID) error {
	ownedIDs, err := authorization.ResolveOwnedCredentials(ctx, tx, credentialIDs)
	if err != nil {
		return err
	}
	granted, err := tx.CreateCredentialGrants(ctx, db.CreateCredentialGrantsParams{MemberID: member.ID, CredentialIds: ownedIDs})
	if err != nil {
		return err
	}
	return audit.RecordOrganizationEvents(ctx, tx, lo.Map(granted, func(row db.CreateCredentialGrantsRow, _ int) audit.Event {
		return audit.Event{
			OrganizationID: member.OrganizationID, MemberID: member.ID, CredentialID: row.ID,
			Action: "credential.granted", Summary: "Shared a credential", Detail: credential.FormatTitle(row.Title, row.State),
		}
	})...)
}

// ApplySharingPatch changes the caller's consent and grants, and audits each change. member is as for GrantCredentials.
func ApplySharingPatch(ctx context.Context, tx *db.Tx, member db.MemberRecord, patch SharingPatch) error {
	// The stored row has the grants that member hides while consent is off. Its lock serializes concurrent patches.
	membership, err := tx.LockActiveMembership(ctx, member.ID)
	if err != nil {
		return err
	}
	if err := updateSharingFlags(ctx, tx, membership, patch); err != nil {
		return err
	}
	if err := GrantCredentials(ctx, tx, member, patch.GrantCredentialIds); err != nil {
		return err
	}
	if err := withdrawCredentials(ctx, tx, member, patch.WithdrawCredentialIds); err != nil {
		return err
	}
	return tx.RevokeUnpermittedLinks(ctx, db.RevokeUnpermittedLinksParams{MemberID: member.ID, Now: tx.Now})
}

func (h *handler) UpdateSharing(ctx context.Context, request UpdateSharingRequestObject) (UpdateSharingResponseObject, error) {
	var updated db.ListUserMembershipsRow
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		member, err := authorization.RequireOwnMembership(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		if err := ApplySharingPatch(ctx, tx, member, *request.Body); err != nil {
			return err
		}
		updated, err = findOwnMembership(ctx, tx.Queries, member.ID)
		return err
	})
	return UpdateSharing200JSONResponse(convertMembership(updated)), err
}

func updateSharingFlags(ctx context.Context, tx *db.Tx, stored db.Membership, patch SharingPatch) error {
	var events []audit.Event
	resolveFlag := func(name, label string, current bool, requested *bool) bool {
		if requested == nil || *requested == current {
			return current
		}
		event := audit.Event{OrganizationID: stored.OrganizationID, MemberID: stored.ID, Action: name + ".granted", Summary: "Turned on " + label}
		if current {
			event.Action, event.Summary = name+".withdrawn", "Turned off "+label
		}
		events = append(events, event)
		return *requested
	}
	err := tx.UpdateSharing(ctx, db.UpdateSharingParams{
		ID:               stored.ID,
		ShareConsent:     resolveFlag("consent", "sharing", stored.ShareConsent, patch.ShareConsent),
		SharesResume:     resolveFlag("resume", "resume sharing", stored.SharesResume, patch.SharesResume),
		SharesCaseTotals: resolveFlag("case_totals", "sharing of case totals", stored.SharesCaseTotals, patch.SharesCaseTotals),
		SharesMilestones: resolveFlag("milestones", "milestone sharing", stored.SharesMilestones, patch.SharesMilestones),
		AllowsPackets:    resolveFlag("packet_sending", "permission to send packets", stored.AllowsPackets, patch.AllowsPackets),
	})
	if err != nil {
		return err
	}
	return audit.RecordOrganizationEvents(ctx, tx, events...)
}

func withdrawCredentials(ctx context.Context, tx *db.Tx, member db.MemberRecord, credentialIDs []uuid.UUID) error {
	withdrawn, err := tx.DeleteCredentialGrants(ctx, db.DeleteCredentialGrantsParams{MemberID: member.ID, CredentialIds: credentialIDs})
	if err != nil {
		return err
	}
	return audit.RecordOrganizationEvents(ctx, tx, lo.Map(withdrawn, func(row db.DeleteCredentialGrantsRow, _ int) audit.Event {
		return audit.Event{
			OrganizationID: member.OrganizationID, MemberID: member.ID, CredentialID: row.ID,
			Action: "credential.withdrawn", Summary: "Stopped sharing a credential", Detail: credential.FormatTitle(row.Title, row.State),
		}
	})...)
}
