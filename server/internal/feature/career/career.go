// Package career owns resume fields, work history and education.
package career

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.AddOwnedTables("resumes", "work_history_entries", "education_entries")
}

func (h *handler) GetCareer(ctx context.Context, _ GetCareerRequestObject) (GetCareerResponseObject, error) {
	career, err := LoadCareer(ctx, h.Database.Queries, authorization.GetUserID(ctx))
	return GetCareer200JSONResponse(career), err
}

// LoadCareer returns everything that ownerID's resume is made from. The caller authorizes.
func LoadCareer(ctx context.Context, queries *db.Queries, ownerID uuid.UUID) (Career, error) {
	workRows, err := queries.ListAllWorkHistory(ctx, ownerID)
	if err != nil {
		return Career{}, err
	}
	educationRows, err := queries.ListAllEducation(ctx, ownerID)
	if err != nil {
		return Career{}, err
	}
	career := Career{WorkHistory: workHistory.ConvertRows(workRows), Education: education.ConvertRows(educationRows)}
	resumeRow, err := queries.GetCurrentResume(ctx, ownerID)
	if db.IsNoRows(err) {
		return career, nil
	}
	career.Resume = new(convertResume(resumeRow))
	return career, err
}

func checkPeriod(start calendar.Date, end *calendar.Date) error {
	if end != nil && end.Before(start) {
		return problem.NewFieldError("end", "The end date is before the start date.")
	}
	return nil
}
