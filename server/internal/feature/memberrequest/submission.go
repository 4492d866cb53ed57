package memberrequest

import (
	"bytes"
	"cmp"
	"context"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/vault"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/storedfile"
)

func (h *handler) SubmitForm(ctx context.Context, request SubmitFormRequestObject) (SubmitFormResponseObject, error) {
	row, err := getAnswerableRequest(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	if row.FormVersionID == nil {
		return nil, errWrongKind
	}
	if !isCompleted(row) {
		signed, err := h.signForm(ctx, row, *request.Body)
		if err != nil {
			return nil, err
		}
		if err := h.storeSignedForm(ctx, row.ID, signed); err != nil {
			return nil, err
		}
	}
	detail, err := h.loadDetail(ctx, row.ID)
	return SubmitForm200JSONResponse(detail), err
}

func (h *handler) signForm(ctx context.Context, row db.MemberRequestRecord, input form.FormSubmissionInput) (form.SignedForm, error) {
	submission, err := h.loadSubmission(ctx, row)
	if err != nil {
		return form.SignedForm{}, err
	}
	member, err := authorization.RequireOwnMembership(ctx, h.Database.Queries, row.MemberID)
	if err != nil {
		return form.SignedForm{}, err
	}
	location, err := calendar.LoadLocation(member.TimeZone)
	if err != nil {
		return form.SignedForm{}, err
	}
	return form.SignForm(submission.Form, input, form.Signer{
		SubmissionID: row.ID, OrganizationName: member.OrganizationName, Name: member.Name, Email: member.Email,
		IPAddress: cmp.Or(middleware.GetClientIP(ctx), "unknown"), SignedAt: h.Clock.Now().In(location),
	})
}

// storeSignedForm keeps nothing when a concurrent submission of the same request commits first.
func (h *handler) storeSignedForm(ctx context.Context, requestID uuid.UUID, signed form.SignedForm) error {
	pdfFile, err := h.Files.Create(ctx, bytes.NewReader(signed.PDF))
	if err != nil {
		return err
	}
	defer h.sharedFiles.DiscardUnlessRetained(ctx, pdfFile)
	params := db.CreateFormSubmissionParams{ID: requestID, SigningRecord: signed.Record, Sha256: signed.SHA256}
	if signed.SignaturePNG != nil {
		signatureFile, err := h.Files.Create(ctx, bytes.NewReader(signed.SignaturePNG))
		if err != nil {
			return err
		}
		defer h.sharedFiles.DiscardUnlessRetained(ctx, signatureFile)
		params.SignaturePng = &signatureFile.Key
	}
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		row, err := lockAnswerableRequest(ctx, tx, requestID)
		if err != nil || isCompleted(row) {
			return err
		}
		if err := insertSubmission(ctx, tx, row, pdfFile, params); err != nil {
			return err
		}
		return completeRequest(ctx, tx, row, lo.Ternary(signed.HasSignature, "Signed a form", "Submitted a form"), nil)
	})
}

// insertSubmission gives the PDF to the organization, which lists it in the vault and keeps it after the signer's purge.
func insertSubmission(ctx context.Context, tx *db.Tx, row db.MemberRequestRecord, pdfFile filestore.Info, params db.CreateFormSubmissionParams) error {
	created, err := document.CreateOrganizationDocument(ctx, tx, row.OrganizationID, document.NewFile{Name: row.Title + ".pdf", MIMEType: pdf.MIMEType, Stored: pdfFile})
	if err != nil {
		return err
	}
	err = tx.CreateMemberFile(ctx, db.CreateMemberFileParams{DocumentID: created.ID, MemberID: row.MemberID, Kind: string(vault.VaultEntryKindSignedForm)})
	if err != nil {
		return err
	}
	if params.SignaturePng != nil {
		if err := storedfile.Retain(ctx, tx, *params.SignaturePng); err != nil {
			return err
		}
	}
	params.MemberID, params.DocumentID = row.MemberID, created.ID
	return tx.CreateFormSubmission(ctx, params)
}
