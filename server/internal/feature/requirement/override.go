package requirement

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/problem"
)

func (h *handler) PutWaiver(ctx context.Context, request PutWaiverRequestObject) (PutWaiverResponseObject, error) {
	key := itemKey{id: request.ItemID, state: lo.FromPtr(request.Params.RequiredState)}
	return PutWaiver204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		member, item, err := requireWaivableItem(ctx, tx.Queries, request.ID, request.MemberID, key)
		if err != nil {
			return err
		}
		err = tx.UpsertRequirementWaiver(ctx, db.UpsertRequirementWaiverParams{
			MemberID: member.ID, ItemID: key.id, State: key.state, Reason: strings.TrimSpace(request.Body.Reason),
		})
		if err != nil {
			return err
		}
		return recordItemEvent(ctx, tx, member, item, "requirement.waived", "Waived a requirement")
	})
}

func (h *handler) DeleteWaiver(ctx context.Context, request DeleteWaiverRequestObject) (DeleteWaiverResponseObject, error) {
	key := itemKey{id: request.ItemID, state: lo.FromPtr(request.Params.RequiredState)}
	return DeleteWaiver204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		member, item, err := requireWaivableItem(ctx, tx.Queries, request.ID, request.MemberID, key)
		if err != nil {
			return err
		}
		if err := tx.DeleteRequirementWaiver(ctx, db.DeleteRequirementWaiverParams{MemberID: member.ID, ItemID: key.id, State: key.state}); err != nil {
			return err
		}
		return recordItemEvent(ctx, tx, member, item, "requirement.reinstated", "Removed a waiver")
	})
}

func (h *handler) PutSelection(ctx context.Context, request PutSelectionRequestObject) (PutSelectionResponseObject, error) {
	key := itemKey{id: request.ItemID, state: lo.FromPtr(request.Params.RequiredState)}
	return PutSelection204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		// A review holds this lock too, so it approves only the selections that the reviewer saw.
		if err := tx.LockMembership(ctx, request.ID); err != nil {
			return err
		}
		member, err := authorization.RequireOwnMembership(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		item, err := findItem(ctx, tx.Queries, member.OrganizationID, key)
		if err != nil {
			return err
		}
		if request.Body.CredentialID == nil {
			return tx.DeleteRequirementSelection(ctx, db.DeleteRequirementSelectionParams{MemberID: member.ID, ItemID: key.id, State: key.state})
		}
		return selectCredential(ctx, tx, member, item, *request.Body.CredentialID)
	})
}

func selectCredential(ctx context.Context, tx *db.Tx, member db.MemberRecord, item Item, credentialID uuid.UUID) error {
	wallet, err := LoadWallet(ctx, tx.Queries, authorization.GetUserID(ctx))
	if err != nil {
		return err
	}
	selected, isOwned := lo.Find(wallet, func(candidate Candidate) bool { return candidate.CredentialID == credentialID })
	if !isOwned {
		return problem.ErrNotFound
	}
	if !item.acceptsState(selected.State) {
		return problem.NewFieldError("credentialId", "This needs a credential from "+apitypes.StateNames[*item.State]+".")
	}
	if err := organization.GrantCredentials(ctx, tx, member, []uuid.UUID{credentialID}); err != nil {
		return err
	}
	err = tx.UpsertRequirementSelection(ctx, db.UpsertRequirementSelectionParams{
		MemberID: member.ID, ItemID: item.ID, State: item.getKey().state, CredentialID: credentialID,
	})
	if err != nil {
		return err
	}
	return recordItemEvent(ctx, tx, member, item, "requirement.selected", "Chose a credential for a requirement")
}

func requireWaivableItem(ctx context.Context, queries *db.Queries, organizationID, memberID uuid.UUID, key itemKey) (db.MemberRecord, Item, error) {
	member, err := authorization.RequireManagedMember(ctx, queries, organizationID, memberID)
	if err != nil {
		return member, Item{}, err
	}
	// Ending a membership deletes its waivers, so one added afterward would outlive the member's account.
	if organization.MembershipStatus(member.Status) == organization.MembershipStatusRemoved {
		return member, Item{}, problem.ErrNotFound
	}
	if err := authorization.RequireReviewer(ctx, queries, member); err != nil {
		return member, Item{}, err
	}
	item, err := findItem(ctx, queries, organizationID, key)
	return member, item, err
}

func findItem(ctx context.Context, queries *db.Queries, organizationID uuid.UUID, key itemKey) (Item, error) {
	policy, err := LoadPolicy(ctx, queries, organizationID)
	if err != nil {
		return Item{}, err
	}
	for _, source := range slices.Concat(policy.Sets, policy.Facilities) {
		if item, exists := lo.Find(source.Items, func(item Item) bool { return item.getKey() == key }); exists {
			return item, nil
		}
	}
	return Item{}, problem.ErrNotFound
}

func recordItemEvent(ctx context.Context, tx *db.Tx, member db.MemberRecord, item Item, action, summary string) error {
	return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
		OrganizationID: member.OrganizationID, MemberID: member.ID, TargetID: item.ID, Action: action, Summary: summary, Detail: item.FormatTitle(),
	})
}
