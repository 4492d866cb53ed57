// Package message owns the conversations between an organization's admins and each of its members.
package message

import (
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/paging"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	sharedFiles := document.NewSharedFiles(dependencies)
	sharedFiles.MountRoutes(registry.Router, "/conversations/{id}/files/{fileId}", h.resolveAttachment, sharedFiles.ServeDownload)
	registry.PersonalData.AddTables(personaldata.Table{Name: "messages", ExportCondition: "member_user_id = $1 OR sender_id = $1"})
}

func (h *handler) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	current, err := requireConversation(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.ListMessagesRow, int64]{
		Cursor: request.Params.Cursor, Limit: request.Params.Limit, StartKey: math.MaxInt64,
		GetKey: func(row db.ListMessagesRow) int64 { return row.Message.SequenceNumber },
		ListRows: func(before int64, rowLimit int) ([]db.ListMessagesRow, error) {
			return h.Database.ListMessages(ctx, db.ListMessagesParams{MemberID: request.ID, BeforeSequenceNumber: before, RowLimit: rowLimit})
		},
	})
	if err != nil {
		return nil, err
	}
	attachments, err := h.Database.ListDocumentsByID(ctx, lo.UniqMap(rows, func(row db.ListMessagesRow, _ int) uuid.UUID { return lo.FromPtr(row.Message.DocumentID) }))
	attachmentsByID := lo.Associate(attachments, func(row db.Document) (uuid.UUID, *document.Document) {
		return row.ID, new(document.ConvertSharedDocument(row))
	})
	items := lo.Map(rows, func(row db.ListMessagesRow, _ int) Message {
		stored := row.Message
		return Message{
			ID: stored.ID, OrgID: stored.OrganizationID, SenderID: stored.SenderID, SenderName: row.SenderName,
			RecipientID: lo.Ternary(stored.IsFromMember, nil, &stored.MemberUserID), Body: stored.Body,
			DocumentID: stored.DocumentID, Document: attachmentsByID[lo.FromPtr(stored.DocumentID)],
			IsDocumentDeleted: stored.HasAttachment && stored.DocumentID == nil, IsOutgoing: stored.IsFromMember == current.isOwn,
			IsAnnouncement: stored.IsAnnouncement, SentAt: stored.SentAt, ReadAt: stored.ReadAt,
		}
	})
	return ListMessages200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) MarkMessagesRead(ctx context.Context, request MarkMessagesReadRequestObject) (MarkMessagesReadResponseObject, error) {
	return MarkMessagesRead204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		current, err := requireConversation(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		sequenceNumber, err := tx.GetMessageSequenceNumber(ctx, db.GetMessageSequenceNumberParams{MemberID: request.ID, ID: request.Body.LastMessageID})
		if err != nil {
			return err
		}
		err = tx.MarkMessagesRead(ctx, db.MarkMessagesReadParams{MemberID: request.ID, IsFromMember: !current.isOwn, LastSequenceNumber: sequenceNumber, Now: tx.Now})
		if err != nil {
			return err
		}
		return notification.MarkPathRead(ctx, tx, lo.Ternary(current.isOwn, formatMemberPath(request.ID), formatAdminPath(current.member)))
	})
}

func (h *handler) resolveAttachment(ctx context.Context, memberID, fileID uuid.UUID) (db.Document, error) {
	if _, err := requireConversation(ctx, h.Database.Queries, memberID); err != nil {
		return db.Document{}, err
	}
	return h.Database.GetMessageAttachment(ctx, db.GetMessageAttachmentParams{MemberID: memberID, DocumentID: fileID})
}
