// Package sharelink owns links to packets and the public page that they open.
package sharelink

import (
	"context"
	"math"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/secret"
	"capnora.app/server/internal/platform/text"
)

const (
	minPasscodeLength = 6
	maxLinksPerPacket = 200
)

var errTooManyLinks = problem.New(http.StatusUnprocessableEntity, "too_many_links", "This packet has reached its limit of 200 links. Make a new packet.")

type handler struct {
	feature.Dependencies
	builder *packet.Builder
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies, builder *packet.Builder) {
	h := &handler{Dependencies: dependencies, builder: builder}
	mountRoutes(registry.Router, h)
	declarePersonalData(&registry.PersonalData)
	registry.Router.Get("/share/{token}", handlePageErrors(h.showPage))
	registry.Router.Post("/share/{token}", handlePageErrors(h.submitPasscode))
	registry.Router.Get("/share/{token}/packet.pdf", handlePageErrors(h.downloadPDF))
	registry.Router.Get("/share/{token}/packet.zip", handlePageErrors(h.downloadZIP))
	registry.Router.Get("/share/{token}/items/{id}", handlePageErrors(h.downloadItem))
	registry.Router.Get("/fonts/{name}", serveFont)
}

func (h *handler) CreateShareLink(ctx context.Context, request CreateShareLinkRequestObject) (CreateShareLinkResponseObject, error) {
	now, token := h.Clock.Now(), secret.GenerateToken()
	params := db.CreateShareLinkParams{
		ID: uuid.New(), PacketID: request.ID, Label: text.TrimOptional(request.Body.Label),
		TokenHash: secret.HashToken(token), CreatedAt: now, ExpiresAt: now.AddDate(0, 0, request.Body.ExpiresInDays),
	}
	if request.Body.Passcode != nil {
		var err error
		if params.PasscodeHash, err = secret.HashPassword(normalizePasscode(*request.Body.Passcode), "passcode", minPasscodeLength); err != nil {
			return nil, err
		}
	}
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		links, err := listAccessibleLinks(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		if len(links) >= maxLinksPerPacket {
			return errTooManyLinks
		}
		if err := tx.CreateShareLink(ctx, params); err != nil {
			return err
		}
		return packet.RecordLinkCreation(ctx, tx, params.PacketID, params.ID)
	})
	if err != nil {
		return nil, err
	}
	return CreateShareLink201JSONResponse{ID: params.ID, URL: h.Config.PublicURL + "/share/" + token, ExpiresAt: params.ExpiresAt}, nil
}

func (h *handler) ListShareLinks(ctx context.Context, request ListShareLinksRequestObject) (ListShareLinksResponseObject, error) {
	rows, err := listAccessibleLinks(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	return ListShareLinks200JSONResponse{Items: lo.Map(rows, func(row db.ShareLink, _ int) ShareLink { return h.convertLink(row) })}, nil
}

func (h *handler) RevokeShareLink(ctx context.Context, request RevokeShareLinkRequestObject) (RevokeShareLinkResponseObject, error) {
	return RevokeShareLink204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		linkedPacket, err := requireLinkAccess(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		if err := tx.RevokeShareLink(ctx, db.RevokeShareLinkParams{ID: request.ID, Now: tx.Now}); err != nil {
			return err
		}
		return packet.RecordLinkRevocation(ctx, tx, linkedPacket, request.ID)
	})
}

func (h *handler) ListShareLinkEvents(ctx context.Context, request ListShareLinkEventsRequestObject) (ListShareLinkEventsResponseObject, error) {
	linkedPacket, err := requireLinkAccess(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.ShareLinkEvent, int64]{
		Cursor:   request.Params.Cursor,
		Limit:    request.Params.Limit,
		StartKey: math.MaxInt64,
		GetKey:   func(row db.ShareLinkEvent) int64 { return row.ID },
		ListRows: func(beforeID int64, rowLimit int) ([]db.ShareLinkEvent, error) {
			return h.Database.ListShareLinkEvents(ctx, db.ListShareLinkEventsParams{ShareLinkID: request.ID, BeforeID: beforeID, RowLimit: rowLimit})
		},
	})
	if err != nil {
		return nil, err
	}
	items := lo.Map(rows, func(row db.ShareLinkEvent, _ int) ShareLinkEvent {
		// A title would otherwise stay visible to admins after its credential is withdrawn.
		if linkedPacket.OwnerID != authorization.GetUserID(ctx) {
			row.ItemTitle = nil
		}
		return ShareLinkEvent{ID: row.ID, Kind: ShareLinkEventKind(row.Kind), ItemTitle: row.ItemTitle, OccurredAt: row.OccurredAt}
	})
	return ListShareLinkEvents200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *handler) convertLink(row db.ShareLink) ShareLink {
	state := ShareLinkStateActive
	if row.RevokedAt != nil {
		state = ShareLinkStateRevoked
	} else if !row.ExpiresAt.After(h.Clock.Now()) {
		state = ShareLinkStateExpired
	}
	return ShareLink{
		ID: row.ID, PacketID: row.PacketID, Label: row.Label, State: state, HasPasscode: row.PasscodeHash != nil,
		ExpiresAt: row.ExpiresAt, RevokedAt: row.RevokedAt, ViewCount: row.ViewCount, CreatedAt: row.CreatedAt,
	}
}

func listAccessibleLinks(ctx context.Context, queries *db.Queries, packetID uuid.UUID) ([]db.ShareLink, error) {
	if err := packet.RequireAccess(ctx, queries, packetID); err != nil {
		return nil, err
	}
	return queries.ListShareLinks(ctx, packetID)
}

// requireLinkAccess returns the link's packet if the caller may share it.
func requireLinkAccess(ctx context.Context, queries *db.Queries, linkID uuid.UUID) (db.PacketRecord, error) {
	link, err := queries.GetShareLink(ctx, linkID)
	if err != nil {
		return db.PacketRecord{}, err
	}
	if err := packet.RequireAccess(ctx, queries, link.PacketID); err != nil {
		return db.PacketRecord{}, err
	}
	return queries.GetPacket(ctx, link.PacketID)
}
