// Package catalog owns the list of credentials that are common in anesthesia.
package catalog

import (
	"context"
	_ "embed"
	"encoding/json"

	"github.com/samber/lo"

	"capnora.app/server/internal/feature"
)

//go:embed catalog.json
var catalogJSON []byte

// Entries is the catalog in display order. Callers must not modify it.
var Entries = parseEntries()

type handler struct{}

// Register adds the feature's route.
func Register(registry *feature.Registry) {
	mountRoutes(registry.Router, handler{})
}

func (handler) ListCatalogEntries(context.Context, ListCatalogEntriesRequestObject) (ListCatalogEntriesResponseObject, error) {
	return ListCatalogEntries200JSONResponse{Items: Entries}, nil
}

func parseEntries() []CatalogEntry {
	var entries []CatalogEntry
	lo.Must0(json.Unmarshal(catalogJSON, &entries))
	return entries
}
