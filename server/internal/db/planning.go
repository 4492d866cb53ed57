package db

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// genericPlanArrayLength is the length that PostgreSQL's cached plan of a prepared statement assumes for any array.
//
// A shorter list is estimated as cheaper than that plan, so PostgreSQL plans it anew on every execution. A query that takes
// longer to plan than to run avoids this by reading such a list through a subquery, which hides its length from the planner.
const genericPlanArrayLength = 10

// replanningConnection has a query planned for its actual arguments when the cached plan would expect too few rows.
// A plan that suits ten members can take quadratic time for 2,000.
type replanningConnection struct {
	DBTX
}

func (c replanningConnection) Query(ctx context.Context, statement string, arguments ...any) (pgx.Rows, error) {
	if slices.ContainsFunc(arguments, exceedsCachedEstimate) {
		// This mode uses the unnamed statement, whose plan is never cached.
		arguments = append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)
	}
	return c.DBTX.Query(ctx, statement, arguments...)
}

// exceedsCachedEstimate reports whether argument is a long list of ids, or an omitted id filter,
// which the cached plan assumes to be present.
func exceedsCachedEstimate(argument any) bool {
	switch value := argument.(type) {
	case []uuid.UUID:
		return len(value) > genericPlanArrayLength
	case *uuid.UUID:
		return value == nil
	default:
		return false
	}
}

func newQueries(connection DBTX) *Queries {
	return New(replanningConnection{connection})
}
