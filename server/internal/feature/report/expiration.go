package report

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/paging"
)

// scope is the organization and the period that a report covers.
type scope struct {
	organization db.Organization
	now          time.Time
	periodDays   int
}

type expirationKey struct {
	ExpiresOn calendar.Date
	ID        uuid.UUID
}

var firstExpirationKey = expirationKey{ExpiresOn: calendar.NewDate(0, time.January, 1)}

func (h *handler) ListExpirations(ctx context.Context, request ListExpirationsRequestObject) (ListExpirationsResponseObject, error) {
	administered, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	covered := scope{organization: administered, now: h.Clock.Now(), periodDays: lo.FromPtrOr(request.Params.Days, defaultPeriodDays)}
	items, nextCursor, err := paging.LoadPage(paging.Query[Expiration, expirationKey]{
		Cursor:   request.Params.Cursor,
		Limit:    request.Params.Limit,
		StartKey: firstExpirationKey,
		GetKey:   func(item Expiration) expirationKey { return expirationKey{ExpiresOn: item.ExpiresOn, ID: item.ID} },
		ListRows: func(after expirationKey, rowLimit int) ([]Expiration, error) {
			return listExpirations(ctx, h.Database.Queries, covered, after, rowLimit)
		},
	})
	return ListExpirations200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// listExpirations returns the shared credentials that have expired or will within the period, earliest first.
func listExpirations(ctx context.Context, queries *db.Queries, covered scope, after expirationKey, rowLimit int) ([]Expiration, error) {
	today, err := organization.GetToday(covered.organization, covered.now)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListExpirations(ctx, db.ListExpirationsParams{
		OrganizationID: covered.organization.ID, LastDate: today.AddDays(covered.periodDays), AfterDate: after.ExpiresOn, AfterID: after.ID, RowLimit: rowLimit,
	})
	items := make([]Expiration, len(rows))
	for index, row := range rows {
		location, err := calendar.LoadLocation(row.TimeZone)
		if err != nil {
			return nil, err
		}
		basis := credential.StatusBasis{Today: calendar.GetDate(covered.now, location), LeadTimeDays: covered.organization.LeadTimeDays}
		items[index] = Expiration{
			ID: row.ID, MemberID: row.MemberID, MemberName: row.MemberName, MemberEmail: row.Email, Category: apitypes.CredentialCategory(row.Category),
			Title: row.Title, State: row.State, ExpiresOn: row.ExpiresOn, Status: credential.ComputeStatus(&row.ExpiresOn, basis),
			IsImported: row.IsImported,
		}
	}
	return items, err
}

func markIfImported(label string, item Expiration) string {
	if item.IsImported {
		return label + " (imported)"
	}
	return label
}
