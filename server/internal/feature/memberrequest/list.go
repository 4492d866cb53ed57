package memberrequest

import (
	"context"
	"math"

	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/paging"
)

func (h *handler) ListOwnRequests(ctx context.Context, request ListOwnRequestsRequestObject) (ListOwnRequestsResponseObject, error) {
	params := request.Params
	items, nextCursor, err := loadPage(params.Cursor, params.Limit, func(before int64, rowLimit int) ([]db.MemberRequestRecord, error) {
		return h.Database.ListRequestsOfUser(ctx, db.ListRequestsOfUserParams{
			UserID: authorization.GetUserID(ctx), States: listStates(params.State), BeforeSequenceNumber: before, RowLimit: rowLimit,
		})
	})
	return ListOwnRequests200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) ListOrganizationRequests(ctx context.Context, request ListOrganizationRequestsRequestObject) (ListOrganizationRequestsResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	params, states := request.Params, listStates(request.Params.State)
	items, nextCursor, err := loadPage(params.Cursor, params.Limit, func(before int64, rowLimit int) ([]db.MemberRequestRecord, error) {
		if params.MemberID != nil {
			return h.Database.ListRequestsOfMember(ctx, db.ListRequestsOfMemberParams{
				OrganizationID: request.ID, MemberID: *params.MemberID, States: states, BeforeSequenceNumber: before, RowLimit: rowLimit,
			})
		}
		return h.Database.ListOrganizationRequests(ctx, db.ListOrganizationRequestsParams{
			OrganizationID: request.ID, States: states, BeforeSequenceNumber: before, RowLimit: rowLimit,
		})
	})
	return ListOrganizationRequests200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) CountMemberRequests(ctx context.Context, request CountMemberRequestsRequestObject) (CountMemberRequestsResponseObject, error) {
	administered, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	today, err := getDateIn(administered.TimeZone, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	counts, err := h.Database.CountMemberRequests(ctx, db.CountMemberRequestsParams{OrganizationID: request.ID, Today: today})
	return CountMemberRequests200JSONResponse(counts), err
}

// ConvertRequests returns the API form of requests.
func ConvertRequests(rows []db.MemberRequestRecord) []MemberRequest {
	return lo.Map(rows, func(row db.MemberRequestRecord, _ int) MemberRequest { return convertRequest(row) })
}

func convertRequest(row db.MemberRequestRecord) MemberRequest {
	return MemberRequest{
		ID: row.ID, OrgID: row.OrganizationID, OrganizationName: row.OrganizationName, MemberID: row.MemberID, MemberName: row.MemberName,
		Kind: MemberRequestKind(row.Kind), Title: row.Title, Note: row.Note, Category: (*apitypes.CredentialCategory)(row.Category),
		State: MemberRequestState(row.State), DueOn: row.DueOn, CreatedAt: row.CreatedAt, ClosedAt: row.ClosedAt, FollowUpAt: row.FollowUpAt,
	}
}

func loadPage(cursor *string, limit *int, listRows func(before int64, rowLimit int) ([]db.MemberRequestRecord, error)) ([]MemberRequest, *string, error) {
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.MemberRequestRecord, int64]{
		Cursor: cursor, Limit: limit, StartKey: math.MaxInt64, ListRows: listRows,
		GetKey: func(row db.MemberRequestRecord) int64 { return row.SequenceNumber },
	})
	return ConvertRequests(rows), nextCursor, err
}

func listStates(filter *MemberRequestState) []string {
	if filter != nil {
		return []string{string(*filter)}
	}
	return []string{string(MemberRequestStateOpen), string(MemberRequestStateCompleted), string(MemberRequestStateCancelled)}
}
