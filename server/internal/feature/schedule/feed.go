package schedule

import (
	"cmp"
	"context"
	"net/http"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/go-chi/chi/v5"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/secret"
)

const (
	feedHistoryDays     = 60
	maxFeedShiftCount   = 5000
	feedRefreshInterval = "PT1H"
)

func (h *handler) GetCalendarFeed(ctx context.Context, _ GetCalendarFeedRequestObject) (GetCalendarFeedResponseObject, error) {
	feed, err := h.Database.GetCalendarFeed(ctx, authorization.GetUserID(ctx))
	if db.IsNoRows(err) {
		return GetCalendarFeed200JSONResponse{}, nil
	}
	return GetCalendarFeed200JSONResponse{CreatedAt: &feed.CreatedAt}, err
}

func (h *handler) CreateCalendarFeed(ctx context.Context, _ CreateCalendarFeedRequestObject) (CreateCalendarFeedResponseObject, error) {
	userID, token := authorization.GetUserID(ctx), secret.GenerateToken()
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := tx.UpsertCalendarFeed(ctx, db.UpsertCalendarFeedParams{OwnerID: userID, TokenHash: secret.HashToken(token), CreatedAt: tx.Now}); err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, userID, "calendar_feed.created", userID)
	})
	return CreateCalendarFeed201JSONResponse{URL: h.Config.PublicURL + "/calendar/" + token + "/shifts.ics"}, err
}

func (h *handler) RevokeCalendarFeed(ctx context.Context, _ RevokeCalendarFeedRequestObject) (RevokeCalendarFeedResponseObject, error) {
	userID := authorization.GetUserID(ctx)
	return RevokeCalendarFeed204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := tx.DeleteCalendarFeed(ctx, userID); err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, userID, "calendar_feed.revoked", userID)
	})
}

func (h *handler) downloadFeed(w http.ResponseWriter, r *http.Request) error {
	feed, err := h.Database.GetCalendarFeedByToken(r.Context(), secret.HashToken(chi.URLParam(r, "token")))
	if err != nil {
		return err
	}
	today := calendar.GetDate(h.Clock.Now(), time.UTC)
	shifts, err := h.Database.ListOwnShifts(r.Context(), db.ListOwnShiftsParams{
		UserID: feed.OwnerID, FromDate: today.AddDays(-feedHistoryDays), ToDate: today.AddDays(maxHorizonDays), RowLimit: maxFeedShiftCount,
	})
	if err != nil {
		return err
	}
	download := httpserver.Download{ContentType: "text/calendar; charset=utf-8", FileName: "shifts.ics", Inline: true}
	return download.ServeGenerated(w, strings.NewReader(encodeFeed(shifts)))
}

// encodeFeed omits cancelled shifts: a subscriber deletes an event that leaves the feed, but some show STATUS:CANCELLED.
func encodeFeed(shifts []db.ShiftRecord) string {
	feed := ics.NewCalendarFor("Capnora")
	feed.SetName("Capnora shifts")
	feed.SetXPublishedTTL(feedRefreshInterval)
	for _, shift := range shifts {
		if shift.IsCancelled {
			continue
		}
		locationName := cmp.Or(shift.FacilityName, shift.OrganizationName)
		kindLabel := lo.Ternary(ShiftKind(shift.Kind) == ShiftKindCall, "Call", "Shift")
		event := feed.AddEvent(shift.ID.String())
		event.SetDtStampTime(shift.UpdatedAt)
		event.SetModifiedAt(shift.UpdatedAt)
		event.SetStartAt(shift.StartsAt)
		event.SetEndAt(shift.EndsAt)
		event.SetSummary(strings.Join(lo.Compact([]string{kindLabel, locationName, shift.Label}), " · "))
		event.SetLocation(locationName)
		event.SetDescription("Scheduled by " + shift.OrganizationName)
	}
	return feed.Serialize(ics.WithNewLineWindows)
}
