// Package notification owns the Inbox and the delivery of its entries by email and push. It imports no other feature.
package notification

import (
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/paging"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	registry.Router.Get(appLinkPagePath, httpserver.HandleErrors(showAppLinkPage))
	feature.AddJob(registry, h.sendEmail)
	feature.AddJob(registry, h.sendPush)
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "notifications", ExportCondition: "user_id = $1"},
		personaldata.Table{Name: "notification_settings", ExportCondition: "user_id = $1"},
		personaldata.Table{
			Name: "push_devices", ExportCondition: "session_id IN (SELECT id FROM sessions WHERE user_id = $1)", OmittedColumns: []string{"token"},
		},
	)
}

func (h *handler) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	if err := h.requireWorkspace(ctx, request.Params.OrganizationID); err != nil {
		return nil, err
	}
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.Notification, int64]{
		Cursor: request.Params.Cursor, Limit: request.Params.Limit, StartKey: math.MaxInt64,
		GetKey: func(row db.Notification) int64 { return row.SequenceNumber },
		ListRows: func(beforeSequenceNumber int64, rowLimit int) ([]db.Notification, error) {
			return h.Database.ListNotifications(ctx, db.ListNotificationsParams{
				UserID: authorization.GetUserID(ctx), OrganizationID: request.Params.OrganizationID,
				UnreadOnly: lo.FromPtr(request.Params.UnreadOnly), BeforeSequenceNumber: beforeSequenceNumber, RowLimit: rowLimit,
			})
		},
	})
	items := lo.Map(rows, func(row db.Notification, _ int) Notification {
		return Notification{ID: row.ID, Kind: row.Kind, Title: row.Title, Body: row.Body, Path: row.Path, CreatedAt: row.CreatedAt, ReadAt: row.ReadAt}
	})
	return ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) CountUnreadNotifications(ctx context.Context, request CountUnreadNotificationsRequestObject) (CountUnreadNotificationsResponseObject, error) {
	if err := h.requireWorkspace(ctx, request.Params.OrganizationID); err != nil {
		return nil, err
	}
	unreadCount, err := h.Database.CountUnreadNotifications(ctx, db.CountUnreadNotificationsParams{
		UserID: authorization.GetUserID(ctx), OrganizationID: request.Params.OrganizationID,
	})
	return CountUnreadNotifications200JSONResponse{UnreadCount: int(unreadCount)}, err
}

func (h *handler) MarkNotificationRead(ctx context.Context, request MarkNotificationReadRequestObject) (MarkNotificationReadResponseObject, error) {
	_, err := h.Database.MarkNotificationRead(ctx, db.MarkNotificationReadParams{ID: request.ID, UserID: authorization.GetUserID(ctx), Now: h.Clock.Now()})
	return MarkNotificationRead204Response{}, err
}

func (h *handler) MarkAllNotificationsRead(ctx context.Context, request MarkAllNotificationsReadRequestObject) (MarkAllNotificationsReadResponseObject, error) {
	if err := h.requireWorkspace(ctx, request.Params.OrganizationID); err != nil {
		return nil, err
	}
	return MarkAllNotificationsRead204Response{}, h.Database.MarkAllNotificationsRead(ctx, db.MarkAllNotificationsReadParams{
		UserID: authorization.GetUserID(ctx), OrganizationID: request.Params.OrganizationID, Now: h.Clock.Now(),
	})
}

// requireWorkspace keeps an organization's entries from a caller who no longer administers it. A nil id is the personal Inbox.
func (h *handler) requireWorkspace(ctx context.Context, organizationID *uuid.UUID) error {
	if organizationID == nil {
		return nil
	}
	_, err := authorization.RequireAdmin(ctx, h.Database.Queries, *organizationID)
	return err
}
