package organization

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
)

const maxFacilityCount = 500

var (
	errTooManyFacilities = problem.New(http.StatusUnprocessableEntity, "too_many_facilities", "An organization can have up to 500 facilities.")
	errFacilityInUse     = problem.New(http.StatusConflict, "facility_in_use", "This facility has shifts or assignments. Cancel those first, or keep it for your records.")
)

func (h *handler) ListFacilities(ctx context.Context, request ListFacilitiesRequestObject) (ListFacilitiesResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	rows, err := h.Database.ListFacilities(ctx, []uuid.UUID{request.ID})
	return ListFacilities200JSONResponse{Items: lo.Map(rows, func(row db.Facility, _ int) Facility { return convertFacility(row) })}, err
}

func (h *handler) PutFacility(ctx context.Context, request PutFacilityRequestObject) (PutFacilityResponseObject, error) {
	var stored db.Facility
	err := h.transactExclusively(ctx, request.ID, func(tx *db.Tx) error {
		organization, err := authorization.RequireAdmin(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		params := db.UpsertFacilityParams{
			ID: request.FacilityID, OrganizationID: request.ID, Name: strings.TrimSpace(request.Body.Name), State: request.Body.State,
			TimeZone: lo.FromPtrOr(request.Body.TimeZone, organization.TimeZone), RequirementSetID: request.Body.RequirementSetID,
		}
		if err := checkFacility(ctx, tx.Queries, params); err != nil {
			return err
		}
		if stored, err = tx.UpsertFacility(ctx, params); err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, Action: "facility.saved", TargetID: stored.ID, Summary: "Saved a facility", Detail: stored.Name,
		})
	})
	return PutFacility200JSONResponse(convertFacility(stored)), err
}

func (h *handler) DeleteFacility(ctx context.Context, request DeleteFacilityRequestObject) (DeleteFacilityResponseObject, error) {
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		if _, err := authorization.RequireAdmin(ctx, tx.Queries, request.ID); err != nil {
			return err
		}
		if err := tx.DetachCancelledShifts(ctx, db.DetachCancelledShiftsParams{FacilityID: request.FacilityID, OrganizationID: request.ID}); err != nil {
			return err
		}
		deleted, err := tx.DeleteFacility(ctx, db.DeleteFacilityParams{ID: request.FacilityID, OrganizationID: request.ID})
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, Action: "facility.deleted", TargetID: deleted.ID, Summary: "Deleted a facility", Detail: deleted.Name,
		})
	})
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.ForeignKeyViolation {
		return nil, errFacilityInUse
	}
	return DeleteFacility204Response{}, err
}

func checkFacility(ctx context.Context, queries *db.Queries, params db.UpsertFacilityParams) error {
	if params.RequirementSetID != nil {
		if _, err := queries.GetRequirementSet(ctx, db.GetRequirementSetParams{ID: *params.RequirementSetID, OrganizationID: params.OrganizationID}); err != nil {
			return err
		}
	}
	facilities, err := queries.ListFacilities(ctx, []uuid.UUID{params.OrganizationID})
	if err != nil {
		return err
	}
	if lo.CountBy(facilities, func(other db.Facility) bool { return other.ID != params.ID }) >= maxFacilityCount {
		return errTooManyFacilities
	}
	return checkTimeZone(params.TimeZone)
}
