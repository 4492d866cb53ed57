// Package organization owns organizations, their facilities and memberships, and what each member shares.
package organization

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

const (
	// MemberExportCondition selects a user's rows of a table with a member_id, for personaldata.Table.
	MemberExportCondition = "member_id IN (SELECT id FROM memberships WHERE user_id = $1)"
	defaultLeadTimeDays   = 60
)

var errOwnerOnly = problem.New(http.StatusForbidden, "owner_only", "Only the organization’s owner can do that.")

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	feature.AddJob(registry, h.sendInvitation)
	registry.PersonalData.AddDeletionHook(endUserMemberships)
	registry.PersonalData.ExemptTables("Belongs to the organization.", "organizations", "facilities")
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "memberships", ExportCondition: "user_id = $1", DeletionException: "Kept without name or address, for the organization's own records."},
		personaldata.Table{Name: "credential_grants", ExportCondition: MemberExportCondition},
	)
}

func (h *handler) PutOrganization(ctx context.Context, request PutOrganizationRequestObject) (PutOrganizationResponseObject, error) {
	input, userID := request.Body, authorization.GetUserID(ctx)
	if err := checkTimeZone(input.TimeZone); err != nil {
		return nil, err
	}
	var stored db.Organization
	err := h.transactExclusively(ctx, request.ID, func(tx *db.Tx) error {
		_, err := tx.GetOrganization(ctx, request.ID)
		isNew := db.IsNoRows(err)
		if !isNew {
			if _, err := authorization.RequireAdmin(ctx, tx.Queries, request.ID); err != nil {
				return err
			}
		}
		stored, err = tx.UpsertOrganization(ctx, db.UpsertOrganizationParams{
			ID: request.ID, Name: strings.TrimSpace(input.Name), Type: string(input.Type), TimeZone: input.TimeZone,
			LeadTimeDays: lo.FromPtrOr(input.LeadTimeDays, defaultLeadTimeDays), CreatedBy: &userID, CreatedAt: tx.Now,
		})
		if err == nil && isNew {
			err = tx.CreateOwnerMembership(ctx, db.CreateOwnerMembershipParams{OrganizationID: request.ID, UserID: userID, Now: tx.Now})
		}
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, Action: "organization.saved", Summary: lo.Ternary(isNew, "Created the organization", "Changed the settings"),
		})
	})
	return PutOrganization200JSONResponse(convertOrganization(stored)), err
}

// GetToday returns the date in the organization's time zone.
func GetToday(organization db.Organization, now time.Time) (calendar.Date, error) {
	location, err := calendar.LoadLocation(organization.TimeZone)
	if err != nil {
		return calendar.Date{}, err
	}
	return calendar.GetDate(now, location), nil
}

// Lock serializes, until commit, the transactions that change an organization's members, roles or settings.
func Lock(ctx context.Context, tx *db.Tx, organizationID uuid.UUID) error {
	return tx.AcquireLock(ctx, "organization:"+organizationID.String())
}

func (h *handler) transactExclusively(ctx context.Context, organizationID uuid.UUID, operation func(tx *db.Tx) error) error {
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := Lock(ctx, tx, organizationID); err != nil {
			return err
		}
		return operation(tx)
	})
}

func requireOwner(ctx context.Context, queries *db.Queries, organizationID uuid.UUID) (db.MemberRecord, error) {
	if _, err := authorization.RequireAdmin(ctx, queries, organizationID); err != nil {
		return db.MemberRecord{}, err
	}
	caller, err := authorization.RequireMember(ctx, queries, organizationID)
	if err == nil && !caller.IsOwner {
		return db.MemberRecord{}, errOwnerOnly
	}
	return caller, err
}

func checkTimeZone(name string) error {
	if _, err := calendar.LoadLocation(name); err != nil {
		return problem.NewFieldError("timeZone", "Choose a time zone from the list.")
	}
	return nil
}
