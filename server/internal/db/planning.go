package db

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// genericPlanArrayLength is the length that PostgreSQL's cached plan of a prepared statement assumes for any array.
//
// A shorter list is estimated as cheaper than that plan, so PostgreSQL plans it anew on every execution. A query that takes
// longer to plan than to run avoids this by reading such a list through a subquery, which hides its length from the planner.
const genericPlanArrayLength = 10

// replanningConnection has a query planned for its actual arguments when one of them is a longer list of ids.
// A plan that suits ten members can take quadratic time for 2,000.
type replanningConnection struct {
	DBTX
}

func (c replanningConnection) Query(ctx context.Context, statement string, arguments ...any) (pgx.Rows, error) {
	for _, argument := range arguments {
		if ids, isIDList := argument.([]uuid.UUID); isIDList && len(ids) > genericPlanArrayLength {
			// This mode uses the unnamed statement, whose plan is never cached.
			return c.DBTX.Query(ctx, statement, append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)...)
		}
	}
	return c.DBTX.Query(ctx, statement, arguments...)
}

func newQueries(connection DBTX) *Queries {
	return New(replanningConnection{connection})
}
