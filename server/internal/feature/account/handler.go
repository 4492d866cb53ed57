// Package account owns the user's profile, the export of their data and the deletion of their account.
package account

import (
	"context"
	"net/http"
	"time"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

var errNotTrainee = problem.New(http.StatusConflict, "not_trainee", "Only a student or resident account can graduate.")

type handler struct {
	feature.Dependencies
	personalData   *personaldata.Registry
	exporter       *personaldata.Exporter
	verifyIdentity IdentityVerifier
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies, verifyIdentity IdentityVerifier) {
	h := &handler{
		Dependencies: dependencies, personalData: &registry.PersonalData, verifyIdentity: verifyIdentity,
		exporter: personaldata.NewExporter(&registry.PersonalData, dependencies.Database, dependencies.Files, dependencies.Clock),
	}
	mountRoutes(registry.Router, h)
	registry.Router.Get("/me/export", httpserver.HandleErrors(h.downloadExport))
	feature.AddJob(registry, h.sendDeletionNotice)
	feature.AddPeriodicJob(registry, time.Hour, h.purgeAccounts)
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "users", ExportCondition: "id = $1", OmittedColumns: []string{"password_hash"}},
		personaldata.Table{Name: "audit_events", ExportCondition: "subject_id = $1"},
		personaldata.Table{Name: "overwritten_records", ExportCondition: "owner_id = $1"},
		personaldata.Table{Name: "deletion_notices", ExportException: "Has a row only after the account is deleted."},
		personaldata.Table{Name: "tombstones", ExportException: "Holds only the ids of deleted records."},
	)
}

func (h *handler) GraduateCurrentUser(ctx context.Context, _ GraduateCurrentUserRequestObject) (GraduateCurrentUserResponseObject, error) {
	var user db.User
	err := h.Database.Transact(ctx, func(tx *db.Tx) (err error) {
		user, err = tx.GraduateUser(ctx, authorization.GetUserID(ctx))
		if db.IsNoRows(err) {
			return errNotTrainee
		}
		if err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, user.ID, "account.graduated", user.ID)
	})
	return GraduateCurrentUser200JSONResponse(ConvertUser(user)), err
}

func (h *handler) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	user, err := h.Database.GetUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return GetCurrentUser200JSONResponse(ConvertUser(user)), nil
}

func (h *handler) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	patch := request.Body
	if patch.TimeZone != nil {
		if _, err := calendar.LoadLocation(*patch.TimeZone); err != nil {
			return nil, problem.NewFieldError("timeZone", "Choose a time zone from the list.")
		}
	}
	var user db.User
	err := h.Database.Transact(ctx, func(tx *db.Tx) (err error) {
		user, err = tx.UpdateUser(ctx, db.UpdateUserParams{
			ID: authorization.GetUserID(ctx), Name: text.TrimOptional(patch.Name), Profession: (*string)(patch.Profession),
			Npi: patch.Npi, HomeState: patch.HomeState, TimeZone: patch.TimeZone, LeadTimeDays: patch.LeadTimeDays,
		})
		if err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, user.ID, "profile.saved", user.ID)
	})
	if err != nil {
		return nil, err
	}
	return UpdateCurrentUser200JSONResponse(ConvertUser(user)), nil
}
