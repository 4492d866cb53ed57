// Package milestone owns the milestones of training.
package milestone

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/record"
)

// Resource serves milestones to their owner, and lists them for an organization that they are granted to.
var Resource = record.Resource[db.Milestone, db.ListMilestonesParams, Milestone]{
	Collection: record.Collection[db.Milestone]{
		Name:      "milestone",
		GetRow:    (*db.Queries).GetMilestone,
		DeleteRow: (*db.Queries).DeleteMilestone,
		GetMetadata: func(row db.Milestone) record.Metadata {
			return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
		},
	},
	ListRows:   (*db.Queries).ListMilestones,
	GetID:      func(row db.Milestone) uuid.UUID { return row.ID },
	ConvertRow: convertMilestone,
}

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.AddOwnedTables("milestones")
}

func (h *handler) ListMilestones(ctx context.Context, request ListMilestonesRequestObject) (ListMilestonesResponseObject, error) {
	items, nextCursor, err := Resource.ListItems(ctx, h.Database, request.Params.Cursor, request.Params.Limit)
	return ListMilestones200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetMilestone(ctx context.Context, request GetMilestoneRequestObject) (GetMilestoneResponseObject, error) {
	item, err := Resource.GetItem(ctx, h.Database, request.ID)
	return GetMilestone200JSONResponse(item), err
}

func (h *handler) PutMilestone(ctx context.Context, request PutMilestoneRequestObject) (PutMilestoneResponseObject, error) {
	item, overwritten, err := Resource.PutItem(ctx, h.Database, record.ItemWrite{
		ID: request.ID, UpdatedAt: request.Body.UpdatedAt, BaseUpdatedAt: request.Body.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata) error {
			return storeMilestone(ctx, tx, request.ID, *request.Body, metadata)
		},
	})
	item.OverwrittenRecord = overwritten
	return PutMilestone200JSONResponse(item), err
}

func (h *handler) DeleteMilestone(ctx context.Context, request DeleteMilestoneRequestObject) (DeleteMilestoneResponseObject, error) {
	return DeleteMilestone204Response{}, Resource.Delete(ctx, h.Database, request.ID)
}

func storeMilestone(ctx context.Context, tx *db.Tx, id uuid.UUID, input MilestoneInput, metadata record.Metadata) error {
	return tx.UpsertMilestone(ctx, db.UpsertMilestoneParams{
		ID: id, OwnerID: metadata.OwnerID, Title: strings.TrimSpace(input.Title), DueOn: input.DueOn, DoneOn: input.DoneOn,
		UpdatedAt: metadata.UpdatedAt,
	})
}

func convertMilestone(row db.Milestone) Milestone {
	return Milestone{
		ID: row.ID, OwnerID: row.OwnerID, Title: row.Title, DueOn: row.DueOn, DoneOn: row.DoneOn, AssignedBy: row.AssignedBy,
		UpdatedAt: row.UpdatedAt,
	}
}
