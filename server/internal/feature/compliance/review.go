package compliance

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/platform/problem"
)

var errCredentialChanged = problem.New(http.StatusConflict, "credential_changed", "This credential changed while you were looking at it. Check it again.")

var decisionSummaries = map[ReviewDecision]string{ReviewDecisionApproved: "Approved a credential", ReviewDecisionRejected: "Rejected a credential"}

type reviewKey struct {
	MemberID     uuid.UUID
	CredentialID uuid.UUID
}

func (h *handler) ListPendingReviews(ctx context.Context, request ListPendingReviewsRequestObject) (ListPendingReviewsResponseObject, error) {
	var response ListPendingReviews200JSONResponse
	err := h.Database.ReadSnapshot(ctx, func(queries *db.Queries) error {
		if _, err := authorization.RequireAdmin(ctx, queries, request.ID); err != nil {
			return err
		}
		excludedID, err := findUnreviewableMemberID(ctx, queries, request.ID)
		if err != nil {
			return err
		}
		rows, nextCursor, err := paging.LoadPage(paging.Query[db.ReviewableCredential, reviewKey]{
			Cursor: request.Params.Cursor,
			Limit:  request.Params.Limit,
			GetKey: func(row db.ReviewableCredential) reviewKey {
				return reviewKey{MemberID: row.MemberID, CredentialID: row.ID}
			},
			ListRows: func(after reviewKey, rowLimit int) ([]db.ReviewableCredential, error) {
				return queries.ListPendingReviews(ctx, db.ListPendingReviewsParams{
					OrganizationID: request.ID, ExcludedMemberID: excludedID, AfterMemberID: after.MemberID, AfterID: after.CredentialID, RowLimit: rowLimit,
				})
			},
		})
		if err != nil {
			return err
		}
		response.NextCursor = nextCursor
		response.Items, err = h.convertCredentials(ctx, queries, request.ID, rows)
		return err
	})
	return response, err
}

func (h *handler) PutReview(ctx context.Context, request PutReviewRequestObject) (PutReviewResponseObject, error) {
	input := *request.Body
	note := strings.TrimSpace(lo.FromPtr(input.Note))
	if input.Decision == ReviewDecisionRejected && note == "" {
		return nil, problem.NewFieldError("note", "Say what needs to be fixed.")
	}
	return PutReview204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		member, err := authorization.RequireManagedMember(ctx, tx.Queries, request.ID, request.MemberID)
		if err != nil {
			return err
		}
		if err := authorization.RequireReviewer(ctx, tx.Queries, member); err != nil {
			return err
		}
		row, err := lockCredential(ctx, tx, member.ID, request.CredentialID)
		if err != nil {
			return err
		}
		if row.ReviewToken != input.ReviewToken {
			return errCredentialChanged
		}
		return storeReview(ctx, tx, member, row, input.Decision, note)
	})
}

// lockCredential keeps the credential's content, grant and selections unchanged until commit.
func lockCredential(ctx context.Context, tx *db.Tx, memberID, credentialID uuid.UUID) (db.ReviewableCredential, error) {
	if err := tx.LockMembership(ctx, memberID); err != nil {
		return db.ReviewableCredential{}, err
	}
	if err := tx.LockCredentialVersions(ctx, credentialID); err != nil {
		return db.ReviewableCredential{}, err
	}
	return tx.GetReviewableCredential(ctx, db.GetReviewableCredentialParams{MemberID: memberID, ID: credentialID})
}

func storeReview(ctx context.Context, tx *db.Tx, member db.MemberRecord, row db.ReviewableCredential, decision ReviewDecision, note string) error {
	err := tx.UpsertCredentialReview(ctx, db.UpsertCredentialReviewParams{
		MemberID: member.ID, CredentialID: row.ID, VersionID: row.VersionID, Decision: string(decision), Note: note, Now: tx.Now,
	})
	if err != nil {
		return err
	}
	title := credential.FormatTitle(row.Title, row.State)
	err = audit.RecordOrganizationEvents(ctx, tx, audit.Event{
		OrganizationID: member.OrganizationID, MemberID: member.ID, CredentialID: row.ID,
		Action: "credential." + string(decision), Summary: decisionSummaries[decision], Detail: title,
	})
	if err != nil || decision == ReviewDecisionApproved {
		return err
	}
	return organization.NotifyMembers(ctx, tx, notification.Entry{
		Kind: "review_rejected", Title: title + " needs a fix", Body: member.OrganizationName + " left a note about what to change.", Path: "/requirements",
	}, member)
}

// findUnreviewableMemberID returns the caller's member id while another admin has to review them, or else the nil UUID.
func findUnreviewableMemberID(ctx context.Context, queries *db.Queries, organizationID uuid.UUID) (uuid.UUID, error) {
	caller, err := authorization.RequireMember(ctx, queries, organizationID)
	if err != nil {
		return uuid.Nil, err
	}
	canReview, err := authorization.CanReview(ctx, queries, caller)
	return lo.Ternary(canReview, uuid.Nil, caller.ID), err
}

// convertCredentials must run in the snapshot that read rows, so that each member and document exists.
func (h *handler) convertCredentials(ctx context.Context, queries *db.Queries, organizationID uuid.UUID, rows []db.ReviewableCredential) ([]SharedCredential, error) {
	memberIDs := lo.UniqMap(rows, func(row db.ReviewableCredential, _ int) uuid.UUID { return row.MemberID })
	members, err := queries.ListMembersByID(ctx, db.ListMembersByIDParams{OrganizationID: organizationID, Ids: memberIDs})
	if err != nil {
		return nil, err
	}
	documents, err := queries.ListDocumentsByID(ctx, lo.FlatMap(rows, func(row db.ReviewableCredential, _ int) []uuid.UUID { return row.FileIds }))
	if err != nil {
		return nil, err
	}
	membersByID := lo.KeyBy(members, func(member db.MemberRecord) uuid.UUID { return member.ID })
	documentsByID := lo.KeyBy(documents, func(row db.Document) uuid.UUID { return row.ID })
	credentials := make([]SharedCredential, len(rows))
	for index, row := range rows {
		member := membersByID[row.MemberID]
		location, err := calendar.LoadLocation(member.TimeZone)
		if err != nil {
			return nil, err
		}
		basis := credential.StatusBasis{Today: calendar.GetDate(h.Clock.Now(), location), LeadTimeDays: member.LeadTimeDays}
		credentials[index] = SharedCredential{
			ID: row.ID, MemberID: member.ID, MemberName: member.Name, VersionNumber: row.VersionNumber,
			Category: apitypes.CredentialCategory(row.Category), Title: row.Title, Number: row.Number, Issuer: row.Issuer,
			State: row.State, IssuedOn: row.IssuedOn, ExpiresOn: row.ExpiresOn, Status: credential.ComputeStatus(row.ExpiresOn, basis),
			CeuHours: row.CeuHours, CreditType: (*credential.CreditType)(row.CreditType),
			ReviewState: requirement.RequirementState(row.ReviewState), ReviewerNote: lo.EmptyableToPtr(row.ReviewerNote),
			ReviewToken: row.ReviewToken, SelectedForTitles: row.SelectedForTitles,
			Documents: lo.Map(row.FileIds, func(id uuid.UUID, _ int) document.Document { return document.ConvertSharedDocument(documentsByID[id]) }),
		}
	}
	return credentials, nil
}
