// Package target owns a user's edits to case and continuing-education targets. The app holds the defaults.
package target

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/record"
)

var targetSets = record.Resource[db.TargetSet, db.ListTargetSetsParams, TargetSet]{
	Collection: record.Collection[db.TargetSet]{
		Name:      "target_set",
		GetRow:    (*db.Queries).GetTargetSet,
		DeleteRow: (*db.Queries).DeleteTargetSet,
		GetMetadata: func(row db.TargetSet) record.Metadata {
			return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
		},
	},
	ListRows:   (*db.Queries).ListTargetSets,
	GetID:      func(row db.TargetSet) uuid.UUID { return row.ID },
	ConvertRow: convertTargetSet,
}

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.AddOwnedTables("target_sets")
}

func (h *handler) ListTargetSets(ctx context.Context, request ListTargetSetsRequestObject) (ListTargetSetsResponseObject, error) {
	items, nextCursor, err := targetSets.ListItems(ctx, h.Database, request.Params.Cursor, request.Params.Limit)
	return ListTargetSets200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetTargetSet(ctx context.Context, request GetTargetSetRequestObject) (GetTargetSetResponseObject, error) {
	item, err := targetSets.GetItem(ctx, h.Database, request.ID)
	return GetTargetSet200JSONResponse(item), err
}

func (h *handler) PutTargetSet(ctx context.Context, request PutTargetSetRequestObject) (PutTargetSetResponseObject, error) {
	item, overwritten, err := targetSets.PutItem(ctx, h.Database, record.ItemWrite{
		ID: request.ID, UpdatedAt: request.Body.UpdatedAt, BaseUpdatedAt: request.Body.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata) error {
			return storeTargetSet(ctx, tx, request.ID, *request.Body, metadata)
		},
	})
	item.OverwrittenRecord = overwritten
	return PutTargetSet200JSONResponse(item), err
}

func (h *handler) DeleteTargetSet(ctx context.Context, request DeleteTargetSetRequestObject) (DeleteTargetSetResponseObject, error) {
	return DeleteTargetSet204Response{}, targetSets.Delete(ctx, h.Database, request.ID)
}

func storeTargetSet(ctx context.Context, tx *db.Tx, id uuid.UUID, input TargetSetInput, metadata record.Metadata) error {
	if input.CycleStartsOn != nil && input.CycleEndsOn != nil && input.CycleEndsOn.Before(*input.CycleStartsOn) {
		return problem.NewFieldError("cycleEndsOn", "The cycle ends before it starts.")
	}
	minimums, err := json.Marshal(input.Minimums)
	if err != nil {
		return err
	}
	return tx.UpsertTargetSet(ctx, db.UpsertTargetSetParams{
		ID: id, OwnerID: metadata.OwnerID, Standard: string(input.Standard), Minimums: minimums,
		CycleStartsOn: input.CycleStartsOn, CycleEndsOn: input.CycleEndsOn, UpdatedAt: metadata.UpdatedAt,
	})
}

func convertTargetSet(row db.TargetSet) TargetSet {
	targetSet := TargetSet{
		ID: row.ID, OwnerID: row.OwnerID, Standard: TargetStandard(row.Standard),
		CycleStartsOn: row.CycleStartsOn, CycleEndsOn: row.CycleEndsOn, UpdatedAt: row.UpdatedAt,
	}
	// Only storeTargetSet writes the column, from the same type.
	lo.Must0(json.Unmarshal(row.Minimums, &targetSet.Minimums))
	return targetSet
}
