// Package memberrequest owns what organizations ask of members, the follow-ups, and the forms that members sign.
package memberrequest

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/problem"
)

type handler struct {
	feature.Dependencies
	sharedFiles *document.SharedFiles
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{Dependencies: dependencies, sharedFiles: document.NewSharedFiles(dependencies)}
	mountRoutes(registry.Router, h)
	h.sharedFiles.MountRoutes(registry.Router, "/requests/{id}/files/{fileId}", h.resolveSignedPDF, h.sharedFiles.ServeOriginal)
	feature.AddPeriodicJob(registry, followUpInterval, h.sendFollowUps)
	registry.PersonalData.ExemptTables("Belongs to the organization.", "form_versions")
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "member_requests", ExportCondition: organization.MemberExportCondition, DeletionException: "The organization keeps what it asked for."},
		personaldata.Table{
			Name: "form_submissions", ExportCondition: organization.MemberExportCondition, DeletionException: "The organization keeps signed forms.",
			FileQuery: "SELECT storage_key, name, mime_type FROM form_submissions JOIN documents ON documents.id = document_id WHERE " + organization.MemberExportCondition,
		},
	)
}

func (h *handler) GetMemberRequest(ctx context.Context, request GetMemberRequestRequestObject) (GetMemberRequestResponseObject, error) {
	detail, err := h.loadDetail(ctx, request.ID)
	return GetMemberRequest200JSONResponse(detail), err
}

func (h *handler) loadDetail(ctx context.Context, id uuid.UUID) (MemberRequestDetail, error) {
	row, err := h.getVisibleRequest(ctx, id)
	if err != nil {
		return MemberRequestDetail{}, err
	}
	member, err := h.Database.GetMember(ctx, row.MemberID)
	if err != nil {
		return MemberRequestDetail{}, err
	}
	detail := MemberRequestDetail{
		Request: convertRequest(row), IsRecipient: isRecipient(ctx, row),
		IsMemberActive: organization.MembershipStatus(member.Status) == organization.MembershipStatusActive,
	}
	if row.FormVersionID != nil {
		detail.Submission, err = h.loadSubmission(ctx, row)
	} else if row.CredentialID != nil {
		detail.Credential, err = h.loadSentCredential(ctx, row)
	}
	return detail, err
}

// loadSentCredential returns nil once the member no longer shares the credential.
func (h *handler) loadSentCredential(ctx context.Context, row db.MemberRequestRecord) (*SentCredential, error) {
	shared, err := h.Database.GetSentCredential(ctx, db.GetSentCredentialParams{MemberID: row.MemberID, ID: *row.CredentialID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	return &SentCredential{ID: shared.ID, Title: shared.Title, ReviewState: SentCredentialReviewState(shared.ReviewState), ReviewerNote: shared.ReviewerNote}, err
}

func (h *handler) loadSubmission(ctx context.Context, row db.MemberRequestRecord) (*FormSubmission, error) {
	version, err := h.Database.GetFormVersion(ctx, *row.FormVersionID)
	if err != nil {
		return nil, err
	}
	submission := &FormSubmission{ID: row.ID, TemplateID: version.TemplateID, MemberID: row.MemberID, State: FormSubmissionStateAssigned}
	if submission.Form, err = form.DecodeDefinition(version.Definition); err != nil || !isCompleted(row) {
		return submission, err
	}
	stored, err := h.Database.GetFormSubmission(ctx, row.ID)
	if err != nil {
		return nil, err
	}
	var record form.SigningRecord
	if err := json.Unmarshal(stored.FormSubmission.SigningRecord, &record); err != nil {
		return nil, fmt.Errorf("decode signing record %s: %w", row.ID, err)
	}
	submission.State, submission.Values = FormSubmissionStateSigned, &record.Values
	submission.SignerName, submission.SignedAt = &record.Name, &record.SignedAt
	submission.Sha256, submission.Document = &stored.FormSubmission.Sha256, new(document.ConvertSharedDocument(stored.Document))
	return submission, nil
}

func (h *handler) resolveSignedPDF(ctx context.Context, id, fileID uuid.UUID) (db.Document, error) {
	if _, err := h.getVisibleRequest(ctx, id); err != nil {
		return db.Document{}, err
	}
	stored, err := h.Database.GetFormSubmission(ctx, id)
	if err == nil && stored.Document.ID != fileID {
		return db.Document{}, problem.ErrNotFound
	}
	return stored.Document, err
}

// getVisibleRequest returns a not-found error unless the caller is the recipient or one of the organization's admins.
func (h *handler) getVisibleRequest(ctx context.Context, id uuid.UUID) (db.MemberRequestRecord, error) {
	row, err := h.Database.GetMemberRequest(ctx, id)
	if err == nil && !isRecipient(ctx, row) {
		_, err = authorization.RequireAdmin(ctx, h.Database.Queries, row.OrganizationID)
	}
	return row, err
}

func isRecipient(ctx context.Context, row db.MemberRequestRecord) bool {
	return row.IsVisibleToMember && lo.FromPtr(row.UserID) == authorization.GetUserID(ctx)
}

func isCompleted(row db.MemberRequestRecord) bool {
	return MemberRequestState(row.State) == MemberRequestStateCompleted
}
