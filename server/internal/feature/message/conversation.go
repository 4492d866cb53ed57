package message

import (
	"cmp"
	"context"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

const maxPreviewLength = 120

// conversation is an active member's conversation, seen from the caller's side.
type conversation struct {
	member db.MemberRecord
	// isOwn is true for the member and false for an admin. An admin's own membership counts as the member's side.
	isOwn bool
}

// requireConversation returns a not-found error unless the caller is the member or one of the admins.
func requireConversation(ctx context.Context, queries *db.Queries, memberID uuid.UUID) (conversation, error) {
	member, err := queries.GetMember(ctx, memberID)
	switch {
	case err != nil:
		return conversation{}, err
	case !isActive(member):
		return conversation{}, problem.ErrNotFound
	case authorization.IsCaller(ctx, member):
		return conversation{member: member, isOwn: true}, nil
	}
	_, err = authorization.RequireAdmin(ctx, queries, member.OrganizationID)
	return conversation{member: member}, err
}

func (h *handler) GetConversation(ctx context.Context, request GetConversationRequestObject) (GetConversationResponseObject, error) {
	current, err := requireConversation(ctx, h.Database.Queries, request.ID)
	return GetConversation200JSONResponse(convertConversation(current)), err
}

func (h *handler) ListConversations(ctx context.Context, request ListConversationsRequestObject) (ListConversationsResponseObject, error) {
	var page ListConversations200JSONResponse
	err := h.Database.ReadSnapshot(ctx, func(queries *db.Queries) (err error) {
		if request.Params.OrganizationID == nil {
			page.Items, err = listOwnConversations(ctx, queries)
		} else {
			page.Items, page.NextCursor, err = listOrganizationConversations(ctx, queries, request.Params)
		}
		return err
	})
	return page, err
}

func (h *handler) CountUnreadMessages(ctx context.Context, request CountUnreadMessagesRequestObject) (CountUnreadMessagesResponseObject, error) {
	userID, organizationID := authorization.GetUserID(ctx), request.Params.OrganizationID
	if organizationID == nil {
		unreadCount, err := h.Database.CountUnreadMessagesOfUser(ctx, userID)
		return CountUnreadMessages200JSONResponse{UnreadCount: unreadCount}, err
	}
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, *organizationID); err != nil {
		return nil, err
	}
	unreadCount, err := h.Database.CountUnreadMessagesOfOrganization(ctx, db.CountUnreadMessagesOfOrganizationParams{OrganizationID: *organizationID, AdminUserID: userID})
	return CountUnreadMessages200JSONResponse{UnreadCount: unreadCount}, err
}

func listOwnConversations(ctx context.Context, queries *db.Queries) ([]Conversation, error) {
	members, err := queries.ListActiveMembersOfUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	latestMessages, err := queries.ListLatestMessages(ctx, listMemberIDs(members))
	if err != nil {
		return nil, err
	}
	items, err := buildConversations(ctx, queries, members, latestMessages, true)
	for _, member := range members {
		hasMessages := slices.ContainsFunc(latestMessages, func(row db.Message) bool { return row.MemberID == member.ID })
		if !hasMessages && organization.MemberRole(member.Role) == organization.MemberRoleMember {
			items = append(items, convertConversation(conversation{member: member, isOwn: true}))
		}
	}
	return items, err
}

func listOrganizationConversations(ctx context.Context, queries *db.Queries, params ListConversationsParams) ([]Conversation, *string, error) {
	organizationID := *params.OrganizationID
	if _, err := authorization.RequireAdmin(ctx, queries, organizationID); err != nil {
		return nil, nil, err
	}
	latestMessages, nextCursor, err := paging.LoadPage(paging.Query[db.Message, int64]{
		Cursor: params.Cursor, Limit: params.Limit, StartKey: math.MaxInt64,
		GetKey: func(row db.Message) int64 { return row.SequenceNumber },
		ListRows: func(before int64, rowLimit int) ([]db.Message, error) {
			return queries.ListLatestOrganizationMessages(ctx, db.ListLatestOrganizationMessagesParams{
				OrganizationID: organizationID, AdminUserID: authorization.GetUserID(ctx), BeforeSequenceNumber: before, RowLimit: rowLimit,
			})
		},
	})
	if err != nil {
		return nil, nil, err
	}
	memberIDs := lo.Map(latestMessages, func(row db.Message, _ int) uuid.UUID { return row.MemberID })
	members, err := queries.ListMembersByID(ctx, db.ListMembersByIDParams{OrganizationID: organizationID, Ids: memberIDs})
	if err != nil {
		return nil, nil, err
	}
	items, err := buildConversations(ctx, queries, members, latestMessages, false)
	return items, nextCursor, err
}

// buildConversations returns one conversation for each of latestMessages, in their order.
func buildConversations(ctx context.Context, queries *db.Queries, members []db.MemberRecord, latestMessages []db.Message, isOwn bool) ([]Conversation, error) {
	counts, err := queries.CountUnreadMessagesByMember(ctx, db.CountUnreadMessagesByMemberParams{MemberIds: listMemberIDs(members), IsFromMember: !isOwn})
	unreadCounts := lo.Associate(counts, func(row db.CountUnreadMessagesByMemberRow) (uuid.UUID, int) { return row.MemberID, row.UnreadCount })
	membersByID := lo.KeyBy(members, func(member db.MemberRecord) uuid.UUID { return member.ID })
	return lo.Map(latestMessages, func(row db.Message, _ int) Conversation {
		item := convertConversation(conversation{member: membersByID[row.MemberID], isOwn: isOwn})
		item.LastMessage = &MessagePreview{
			Text: cmp.Or(text.Truncate(row.Body, maxPreviewLength), "Sent a document"), IsOutgoing: row.IsFromMember == isOwn,
			SenderID: row.SenderID, SentAt: row.SentAt, UnreadCount: unreadCounts[row.MemberID],
		}
		return item
	}), err
}

func convertConversation(current conversation) Conversation {
	return Conversation{ID: current.member.ID, IsOwn: current.isOwn, Title: lo.Ternary(current.isOwn, current.member.OrganizationName, current.member.Name)}
}

func listMemberIDs(members []db.MemberRecord) []uuid.UUID {
	return lo.Map(members, func(member db.MemberRecord, _ int) uuid.UUID { return member.ID })
}

func isActive(member db.MemberRecord) bool {
	return organization.MembershipStatus(member.Status) == organization.MembershipStatusActive
}
