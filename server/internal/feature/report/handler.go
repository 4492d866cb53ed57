// Package report owns an organization's expirations, activity log, CSV exports and weekly digest.
package report

import (
	"context"
	"math"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/paging"
)

const defaultPeriodDays = 365

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	registry.Router.Get("/organizations/{id}/reports/compliance.csv", httpserver.HandleErrors(h.serveReport("Compliance", buildComplianceTable)))
	registry.Router.Get("/organizations/{id}/reports/expirations.csv", httpserver.HandleErrors(h.serveReport("Expirations", buildExpirationTable)))
	registry.Router.Get("/organizations/{id}/reports/activity.csv", httpserver.HandleErrors(h.serveReport("Activity", buildActivityTable)))
	feature.AddPeriodicJob(registry, time.Hour, h.createDueDigests)
	feature.AddJob(registry, h.sendDigest)
	registry.PersonalData.ExemptTables("Holds one date for each organization.", "organization_digests")
}

func (h *handler) ListActivity(ctx context.Context, request ListActivityRequestObject) (ListActivityResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	filter := db.ListActivityParams{OrganizationID: request.ID, MemberID: request.Params.MemberID}
	items, nextCursor, err := h.loadActivityPage(ctx, filter, request.Params.Cursor, request.Params.Limit)
	return ListActivity200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) ListAccessHistory(ctx context.Context, request ListAccessHistoryRequestObject) (ListAccessHistoryResponseObject, error) {
	member, err := authorization.RequireOwnMembership(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	filter := db.ListActivityParams{
		OrganizationID: member.OrganizationID, MemberID: &member.ID, IsOwnHistory: true, IsDisclosureOnly: lo.FromPtr(request.Params.IsDisclosureOnly),
	}
	items, nextCursor, err := h.loadActivityPage(ctx, filter, request.Params.Cursor, request.Params.Limit)
	return ListAccessHistory200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) loadActivityPage(ctx context.Context, filter db.ListActivityParams, cursor *string, limit *int) ([]ActivityEvent, *string, error) {
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.ListActivityRow, int64]{
		Cursor:   cursor,
		Limit:    limit,
		StartKey: math.MaxInt64,
		GetKey:   func(row db.ListActivityRow) int64 { return row.ID },
		ListRows: func(beforeID int64, rowLimit int) ([]db.ListActivityRow, error) {
			filter.BeforeID, filter.RowLimit = beforeID, rowLimit
			return h.Database.ListActivity(ctx, filter)
		},
	})
	return lo.Map(rows, func(row db.ListActivityRow, _ int) ActivityEvent {
		return ActivityEvent{
			ID: row.ID, OccurredAt: row.OccurredAt, Action: row.Action, Summary: row.Summary, Detail: lo.EmptyableToPtr(row.Detail),
			ActorName: row.ActorName, MemberID: row.MemberID, MemberName: lo.EmptyableToPtr(row.MemberName),
		}
	}), nextCursor, err
}
