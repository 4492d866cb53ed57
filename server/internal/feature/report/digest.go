package report

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/platform/text"
)

const (
	// digestTimeOfDay is when a week's digest becomes due, on Monday in the organization's time zone.
	digestTimeOfDay   = 8 * time.Hour
	maxDigestRowCount = 30
)

type createDigestsArgs struct{}

func (createDigestsArgs) Kind() string { return "create_digests" }

type sendDigestArgs struct {
	OrganizationID uuid.UUID `json:"organizationId"`
	UserID         uuid.UUID `json:"userId"`
}

func (sendDigestArgs) Kind() string { return "send_digest" }

// createDueDigests continues after an error, so that one organization cannot block the digests of the others.
func (h *handler) createDueDigests(ctx context.Context, _ createDigestsArgs) error {
	states, err := h.Database.ListDigestStates(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for _, state := range states {
		if err := h.createDigestIfDue(ctx, state); err != nil {
			failures = append(failures, fmt.Errorf("create digest of organization %s: %w", state.Organization.ID, err))
		}
	}
	return errors.Join(failures...)
}

func (h *handler) createDigestIfDue(ctx context.Context, state db.ListDigestStatesRow) error {
	location, err := calendar.LoadLocation(state.Organization.TimeZone)
	if err != nil {
		return err
	}
	weekStart := findWeekStart(calendar.GetDate(h.Clock.Now().Add(-digestTimeOfDay), location))
	if state.WeekStart != nil && !state.WeekStart.Before(weekStart) {
		return nil
	}
	return h.Database.Transact(ctx, func(tx *db.Tx) error { return createDigest(ctx, tx, state.Organization, weekStart) })
}

// createDigest puts only a count in the Inbox, where an entry would outlive a withdrawal of consent.
func createDigest(ctx context.Context, tx *db.Tx, organization db.Organization, weekStart calendar.Date) error {
	rowCount, err := tx.AdvanceDigestWeek(ctx, db.AdvanceDigestWeekParams{OrganizationID: organization.ID, WeekStart: weekStart})
	if err != nil || rowCount == 0 {
		return err
	}
	expirations, err := listDigestExpirations(ctx, tx.Queries, organization, tx.Now)
	if err != nil || len(expirations) == 0 {
		return err
	}
	adminIDs, err := tx.ListAdminUserIDs(ctx, organization.ID)
	if err != nil {
		return err
	}
	err = notification.Create(ctx, tx, lo.Map(adminIDs, func(userID uuid.UUID, _ int) notification.Entry {
		return notification.Entry{
			UserID: userID, OrganizationID: &organization.ID, Kind: "reminder_digest", Title: "Your weekly expiration report",
			Body: summarizeExpirations(organization, expirations), Path: formatExpirationsPath(organization), SkipEmail: true,
		}
	})...)
	if err != nil {
		return err
	}
	return tx.EnqueueJobs(ctx, lo.Map(adminIDs, func(userID uuid.UUID, _ int) river.JobArgs {
		return sendDigestArgs{OrganizationID: organization.ID, UserID: userID}
	})...)
}

func (h *handler) sendDigest(ctx context.Context, args sendDigestArgs) error {
	recipient, err := h.Database.GetDigestRecipient(ctx, db.GetDigestRecipientParams(args))
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	expirations, err := listDigestExpirations(ctx, h.Database.Queries, recipient.Organization, h.Clock.Now())
	if err != nil || len(expirations) == 0 {
		return err
	}
	return h.Mailer.Send(ctx, mail.Message{
		To: recipient.Email, Subject: "Expirations at " + recipient.Organization.Name, Heading: "Your weekly expiration report",
		Paragraphs: []string{summarizeExpirations(recipient.Organization, expirations)},
		Rows: lo.Map(lo.Slice(expirations, 0, maxDigestRowCount), func(item Expiration, _ int) mail.Row {
			verb := lo.Ternary(item.Status == apitypes.CredentialStatusExpired, " expired ", " expires ")
			return mail.Row{Title: markIfImported(item.MemberName, item), Detail: credential.FormatTitle(item.Title, item.State) + verb + item.ExpiresOn.FormatForDisplay()}
		}),
		Action:   notification.BuildEmailAction(h.Config, formatExpirationsPath(recipient.Organization)),
		Footnote: "The full list is on your Capnora dashboard.",
	})
}

func formatExpirationsPath(organization db.Organization) string {
	return "/organizations/" + organization.ID.String() + "/expirations"
}

func listDigestExpirations(ctx context.Context, queries *db.Queries, organization db.Organization, now time.Time) ([]Expiration, error) {
	return listExpirations(ctx, queries, scope{organization: organization, now: now, periodDays: organization.LeadTimeDays}, firstExpirationKey, maxRowCount)
}

func summarizeExpirations(organization db.Organization, expirations []Expiration) string {
	expiredCount := lo.CountBy(expirations, func(item Expiration) bool { return item.Status == apitypes.CredentialStatusExpired })
	return fmt.Sprintf("%s has %s expiring within %s, and %d already expired.", organization.Name,
		text.FormatCount(len(expirations)-expiredCount, "credential"), text.FormatCount(organization.LeadTimeDays, "day"), expiredCount)
}

func findWeekStart(date calendar.Date) calendar.Date {
	daysSinceMonday := (int(date.Time().Weekday()) + 6) % 7
	return date.AddDays(-daysSinceMonday)
}
