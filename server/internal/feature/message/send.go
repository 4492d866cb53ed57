package message

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

// notificationBody stands in for the message, whose text must not reach lock screens or email.
const notificationBody = "Open the conversation to read it."

var (
	errEmptyMessage = problem.NewFieldError("body", "Write a message or attach a document.")
	errNotJoined    = problem.NewFieldError("memberIds", "People get messages once they accept their invitation.")
)

// SendMessage notifies the other side only of its first unread message, so that a burst makes one alert.
func (h *handler) SendMessage(ctx context.Context, request SendMessageRequestObject) (SendMessageResponseObject, error) {
	return SendMessage204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		current, err := requireConversation(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		member := current.member
		created, err := createMessages(ctx, tx, *request.Body, db.CreateMessagesParams{MemberIds: []uuid.UUID{member.ID}, IsFromMember: current.isOwn})
		if err != nil || len(created) == 0 || !created[0].IsFirstUnread {
			return err
		}
		if current.isOwn {
			return organization.NotifyOtherAdmins(ctx, tx, member.OrganizationID, notification.Entry{
				Kind: "message", Title: "New message from " + member.Name, Body: notificationBody, Path: formatAdminPath(member), SubjectID: member.UserID,
			})
		}
		return organization.NotifyMembers(ctx, tx, notification.Entry{
			Kind: "message", Title: "New message from " + member.OrganizationName, Body: notificationBody, Path: formatMemberPath(member.ID),
		}, member)
	})
}

func (h *handler) SendAnnouncement(ctx context.Context, request SendAnnouncementRequestObject) (SendAnnouncementResponseObject, error) {
	input := request.Body
	return SendAnnouncement204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		administered, err := authorization.RequireAdmin(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		members, err := authorization.ResolveMembers(ctx, tx.Queries, request.ID, input.MemberIds)
		if err != nil {
			return err
		}
		if !lo.EveryBy(members, isActive) {
			return errNotJoined
		}
		created, err := createMessages(ctx, tx, input.Message, db.CreateMessagesParams{MemberIds: input.MemberIds, IsAnnouncement: true})
		if err != nil || len(created) == 0 {
			return err
		}
		err = notification.Create(ctx, tx, lo.Map(created, func(row db.CreateMessagesRow, _ int) notification.Entry {
			return notification.Entry{
				UserID: row.MemberUserID, Kind: "message_announcement", Title: "Announcement from " + administered.Name,
				Body: notificationBody, Path: formatMemberPath(row.MemberID),
			}
		})...)
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, TargetID: input.Message.ID, Action: "announcement.sent",
			Summary: "Sent an announcement", Detail: "To " + text.FormatCount(len(created), "member"),
		})
	})
}

// createMessages completes params, which describes the recipients, from input. It returns the rows that are new.
func createMessages(ctx context.Context, tx *db.Tx, input MessageInput, params db.CreateMessagesParams) ([]db.CreateMessagesRow, error) {
	params.ID, params.Body, params.DocumentID = input.ID, strings.TrimSpace(input.Body), input.DocumentID
	params.SenderID, params.Now = authorization.GetUserID(ctx), tx.Now
	if input.DocumentID != nil {
		ownedIDs, err := authorization.ResolveOwnedDocuments(ctx, tx, []uuid.UUID{*input.DocumentID})
		if err != nil {
			return nil, err
		}
		if len(ownedIDs) == 0 {
			return nil, problem.ErrNotFound
		}
	} else if params.Body == "" {
		return nil, errEmptyMessage
	}
	return tx.CreateMessages(ctx, params)
}

func formatMemberPath(memberID uuid.UUID) string {
	return "/conversations/" + memberID.String()
}

func formatAdminPath(member db.MemberRecord) string {
	return "/organizations/" + member.OrganizationID.String() + formatMemberPath(member.ID)
}
