package packet

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

const (
	maxPacketBytes     = 200 << 20
	maxAttachmentCount = 500
	// leadTimeDays is fixed, so that a recipient reads every sender's packet the same way.
	leadTimeDays = 60
)

var errPacketTooLarge = problem.New(http.StatusUnprocessableEntity, "packet_too_large",
	"This packet is over the limit of 200 MB and 500 files. Remove some items or split it in two.")

// Contents is a packet's selection with current values. The public page, the PDF and the ZIP all derive from it.
type Contents struct {
	Name  string
	Owner db.User
	// Location is the owner's time zone, and Today is the date there.
	Location *time.Location
	Today    calendar.Date
	// UpdatedAt is the time of the latest change to the selection or to an item.
	UpdatedAt      time.Time
	Items          []Item
	RecordSections []RecordSection
	// MissingTitles names what the packet's requirement set asks for and the packet lacks.
	MissingTitles []string
}

// Item is a credential with its attachments, or a single document.
type Item struct {
	ID    uuid.UUID
	Title string
	// Credential is nil for a document.
	Credential  *credential.Credential
	Attachments []db.Document
}

// CountPages returns the number of pages that the item adds to the PDF.
func (i Item) CountPages() int {
	return lo.SumBy(i.Attachments, countAttachmentPages)
}

// countAttachmentPages counts the notice page of a document without a rendition.
func countAttachmentPages(attachment db.Document) int {
	return max(attachment.PageCount, 1)
}

// HasPendingFiles reports whether an attachment is still being processed, which leaves the page count unknown.
func (c Contents) HasPendingFiles() bool {
	return lo.SomeBy(c.listAttachments(), func(attachment db.Document) bool {
		return document.ProcessingState(attachment.ProcessingState) == document.ProcessingStatePending
	})
}

// HasAttachments reports whether the ZIP would hold a file.
func (c Contents) HasAttachments() bool {
	return len(c.listAttachments()) > 0
}

func (c Contents) listAttachments() []db.Document {
	return lo.FlatMap(c.Items, func(item Item, _ int) []db.Document { return item.Attachments })
}

func (c Contents) sumRenditionBytes() int64 {
	return lo.SumBy(c.listAttachments(), func(attachment db.Document) int64 { return attachment.PdfSizeBytes })
}

func (c Contents) checkLimits() error {
	if c.sumRenditionBytes() > maxPacketBytes || len(c.listAttachments()) > maxAttachmentCount {
		return errPacketTooLarge
	}
	return nil
}

func readContents(ctx context.Context, queries *db.Queries, packetID uuid.UUID, now time.Time) (Contents, error) {
	packet, err := queries.GetPacket(ctx, packetID)
	if err != nil {
		return Contents{}, err
	}
	owner, err := queries.GetUser(ctx, packet.OwnerID)
	if err != nil {
		return Contents{}, err
	}
	location, err := calendar.LoadLocation(owner.TimeZone)
	if err != nil {
		return Contents{}, err
	}
	contents := Contents{Name: packet.Name, Owner: owner, Location: location, Today: calendar.GetDate(now, location), UpdatedAt: packet.UpdatedAt}
	if err := contents.addRecordSections(ctx, queries, packet); err != nil {
		return Contents{}, err
	}
	credentialRows, err := queries.ListPacketCredentials(ctx, packetID)
	if err != nil {
		return Contents{}, err
	}
	for _, row := range credentialRows {
		contents.UpdatedAt = lo.Latest(contents.UpdatedAt, row.UpdatedAt)
	}
	credentials := credential.ConvertCredentials(credentialRows, credential.StatusBasis{Today: contents.Today, LeadTimeDays: leadTimeDays})
	if contents.Items, err = readItems(ctx, queries, credentials, packet.DocumentIds); err != nil {
		return Contents{}, err
	}
	contents.MissingTitles, err = listMissingTitles(ctx, queries, packet, contents.Items, now)
	return contents, err
}

func readItems(ctx context.Context, queries *db.Queries, credentials []credential.Credential, documentIDs []uuid.UUID) ([]Item, error) {
	attachmentIDs := lo.FlatMap(credentials, func(selected credential.Credential, _ int) []uuid.UUID { return selected.FileIds })
	documentRows, err := queries.ListDocumentsByID(ctx, append(attachmentIDs, documentIDs...))
	if err != nil {
		return nil, err
	}
	documentsByID := lo.KeyBy(documentRows, func(row db.Document) uuid.UUID { return row.ID })
	findDocument := func(id uuid.UUID, _ int) (db.Document, bool) {
		row, exists := documentsByID[id]
		return row, exists
	}
	var items []Item
	for _, selected := range credentials {
		items = append(items, Item{
			ID: selected.ID, Title: credential.FormatTitle(selected.Title, selected.State), Credential: &selected,
			Attachments: lo.FilterMap(selected.FileIds, findDocument),
		})
	}
	for _, row := range lo.FilterMap(documentIDs, findDocument) {
		items = append(items, Item{ID: row.ID, Title: cmp.Or(document.TrimExtension(row.Name), row.Name), Attachments: []db.Document{row}})
	}
	return items, nil
}
