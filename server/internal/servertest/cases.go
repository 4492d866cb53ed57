package servertest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
)

// PutCase logs a two-hour general anesthetic on StartDate, with the given fields overridden.
func (c *Client) PutCase(overrides Object) Response {
	return c.PutRecord("/case-logs", uuid.New(), BuildCase(overrides))
}

// BuildCase returns the fields that PutCase sends.
func BuildCase(overrides Object) Object {
	return lo.Assign(Object{
		"date": StartDate.String(), "procedureType": "Intra-abdominal", "anesthesiaType": "general", "asaClass": 2,
		"ageBand": "years_18_to_64", "role": "Primary", "hours": 2,
	}, overrides)
}
