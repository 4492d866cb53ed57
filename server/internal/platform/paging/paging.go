// Package paging owns keyset paging: the opaque cursor and the page size.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"capnora.app/server/internal/platform/problem"
)

const defaultLimit = 200

// Query describes one page of rows ordered by Key.
type Query[Row, Key any] struct {
	// Cursor and Limit are the request's parameters.
	Cursor *string
	Limit  *int
	// StartKey sorts before every row. It is the zero Key unless the order is descending.
	StartKey Key
	// ListRows returns at most rowLimit rows that sort after key.
	ListRows func(key Key, rowLimit int) ([]Row, error)
	GetKey   func(row Row) Key
}

// LoadPage returns the page's rows and, when more rows follow, the cursor of the next page.
func LoadPage[Row, Key any](query Query[Row, Key]) (rows []Row, nextCursor *string, err error) {
	key := query.StartKey
	if query.Cursor != nil {
		encoded, err := base64.RawURLEncoding.DecodeString(*query.Cursor)
		if err != nil || json.Unmarshal(encoded, &key) != nil {
			return nil, nil, problem.NewFieldError("cursor", "The list has changed. Refresh it and try again.")
		}
	}
	limit := defaultLimit
	if query.Limit != nil {
		limit = *query.Limit
	}
	rows, err = query.ListRows(key, limit+1)
	if err != nil || len(rows) <= limit {
		return rows, nil, err
	}
	encoded, err := json.Marshal(query.GetKey(rows[limit-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:limit], new(base64.RawURLEncoding.EncodeToString(encoded)), nil
}
