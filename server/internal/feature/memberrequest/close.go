package memberrequest

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/problem"
)

var (
	errCancelled       = problem.New(http.StatusConflict, "request_cancelled", "This request was canceled, so there’s nothing left to do.")
	errCompleted       = problem.New(http.StatusConflict, "request_completed", "This request has already been completed.")
	errWrongKind       = problem.New(http.StatusConflict, "wrong_request_kind", "This request asks for something else.")
	errConsentRequired = problem.New(http.StatusConflict, "consent_required", "Turn on sharing with this organization to send it a credential.")
	errNoDocument      = problem.NewFieldError("credentialId", "Attach a document to this credential first.")
	errArchived        = problem.NewFieldError("credentialId", "This credential is archived. Restore it or choose another.")
)

// CancelRequests cancels those of the requests that are open. The caller authorizes.
func CancelRequests(ctx context.Context, tx *db.Tx, ids ...uuid.UUID) error {
	cancelled, err := tx.CloseMemberRequests(ctx, db.CloseMemberRequestsParams{Ids: ids, State: string(MemberRequestStateCancelled), Now: tx.Now})
	if err != nil {
		return err
	}
	return audit.RecordOrganizationEvents(ctx, tx, lo.Map(cancelled, func(row db.MemberRequest, _ int) audit.Event {
		return audit.Event{
			OrganizationID: row.OrganizationID, MemberID: row.MemberID, TargetID: row.ID,
			Action: "request.cancelled", Summary: "Canceled a request", Detail: row.Title,
		}
	})...)
}

func (h *handler) CancelMemberRequest(ctx context.Context, request CancelMemberRequestRequestObject) (CancelMemberRequestResponseObject, error) {
	return CancelMemberRequest204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := tx.LockMemberRequest(ctx, request.ID); err != nil {
			return err
		}
		row, err := tx.GetMemberRequest(ctx, request.ID)
		if err != nil {
			return err
		}
		if _, err := authorization.RequireAdmin(ctx, tx.Queries, row.OrganizationID); err != nil {
			return err
		}
		if isCompleted(row) {
			return errCompleted
		}
		return CancelRequests(ctx, tx, row.ID)
	})
}

func (h *handler) AnswerUploadRequest(ctx context.Context, request AnswerUploadRequestRequestObject) (AnswerUploadRequestResponseObject, error) {
	input := *request.Body
	return AnswerUploadRequest204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		row, err := lockAnswerableRequest(ctx, tx, request.ID)
		switch {
		case err != nil:
			return err
		case row.FormVersionID != nil:
			return errWrongKind
		case isCompleted(row) && lo.FromPtr(row.CredentialID) == input.CredentialID:
			return nil
		case isCompleted(row):
			return errCompleted
		}
		if err := shareCredential(ctx, tx, row.MemberID, input); err != nil {
			return err
		}
		return completeRequest(ctx, tx, row, "Sent a document", &input.CredentialID)
	})
}

func shareCredential(ctx context.Context, tx *db.Tx, memberID uuid.UUID, input UploadAnswerInput) error {
	member, err := authorization.RequireOwnMembership(ctx, tx.Queries, memberID)
	if err != nil {
		return err
	}
	offered, err := tx.GetOfferedCredential(ctx, db.GetOfferedCredentialParams{ID: input.CredentialID, OwnerID: authorization.GetUserID(ctx)})
	switch {
	case err != nil:
		return err
	case offered.Archived:
		return errArchived
	case len(offered.FileIds) == 0:
		return errNoDocument
	case !member.ShareConsent && !input.TurnsOnConsent:
		return errConsentRequired
	}
	return organization.ApplySharingPatch(ctx, tx, member, organization.SharingPatch{
		ShareConsent: lo.EmptyableToPtr(input.TurnsOnConsent), GrantCredentialIds: []uuid.UUID{input.CredentialID},
	})
}

// getAnswerableRequest returns an open or completed request that is addressed to the caller.
func getAnswerableRequest(ctx context.Context, queries *db.Queries, id uuid.UUID) (db.MemberRequestRecord, error) {
	row, err := queries.GetMemberRequest(ctx, id)
	switch {
	case err != nil:
		return row, err
	case !isRecipient(ctx, row):
		return row, problem.ErrNotFound
	case MemberRequestState(row.State) == MemberRequestStateCancelled:
		return row, errCancelled
	}
	return row, nil
}

func lockAnswerableRequest(ctx context.Context, tx *db.Tx, id uuid.UUID) (db.MemberRequestRecord, error) {
	if err := tx.LockMemberRequest(ctx, id); err != nil {
		return db.MemberRequestRecord{}, err
	}
	return getAnswerableRequest(ctx, tx.Queries, id)
}

// completeRequest closes a locked, open request and tells the admins. summary is what the member did, as in "Signed a form".
func completeRequest(ctx context.Context, tx *db.Tx, row db.MemberRequestRecord, summary string, credentialID *uuid.UUID) error {
	params := db.CloseMemberRequestsParams{Ids: []uuid.UUID{row.ID}, State: string(MemberRequestStateCompleted), CredentialID: credentialID, Now: tx.Now}
	if _, err := tx.CloseMemberRequests(ctx, params); err != nil {
		return err
	}
	if err := notification.MarkPathRead(ctx, tx, formatMemberPath(row.ID)); err != nil {
		return err
	}
	err := organization.NotifyOtherAdmins(ctx, tx, row.OrganizationID, notification.Entry{
		Kind: lo.Ternary(row.FormVersionID == nil, "request_completed", "form_completed"), Title: row.MemberName + " " + strings.ToLower(summary),
		Body: row.Title, Path: "/organizations/" + row.OrganizationID.String() + formatMemberPath(row.ID), SubjectID: row.UserID,
		// One request to a whole roster would otherwise send each admin an email per member.
		SkipEmail: true,
	})
	if err != nil {
		return err
	}
	return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
		OrganizationID: row.OrganizationID, MemberID: row.MemberID, TargetID: row.ID, Action: "request.completed", Summary: summary, Detail: row.Title,
	})
}
