// Package career owns resume fields, work history and education.
package career

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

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
	closeBreaks(career)
	resumeRow, err := queries.GetCurrentResume(ctx, ownerID)
	if db.IsNoRows(err) {
		return career, nil
	}
	career.Resume = new(convertResume(resumeRow))
	return career, err
}

// closeBreaks ends each break without an end date on the day before the next entry starts, if there is one.
func closeBreaks(career Career) {
	startDates := slices.Concat(
		lo.Map(career.WorkHistory, func(entry WorkHistory, _ int) calendar.Date { return entry.Start }),
		lo.Map(career.Education, func(entry Education, _ int) calendar.Date { return entry.Start }),
	)
	slices.SortFunc(startDates, calendar.Date.DaysSince)
	for index, entry := range career.WorkHistory {
		if nextStart, exists := lo.Find(startDates, entry.Start.Before); exists && entry.IsBreak && entry.End == nil {
			career.WorkHistory[index].End = new(nextStart.AddDays(-1))
		}
	}
}

func checkPeriod(start calendar.Date, end *calendar.Date) error {
	if end != nil && end.Before(start) {
		return problem.NewFieldError("end", "The end date is before the start date.")
	}
	return nil
}
