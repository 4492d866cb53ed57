// Package memberrecord owns an organization's view of the resume, case totals and milestones that a member grants.
package memberrecord

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/career"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/feature/milestone"
	"capnora.app/server/internal/platform/problem"
)

// grant is one part of the record, with the audit event of viewing it.
type grant struct {
	isGiven         func(member db.MemberRecord) bool
	action, summary string
}

var (
	resumeGrant     = grant{func(member db.MemberRecord) bool { return member.SharesResume }, "resume.viewed", "Viewed a resume"}
	caseTotalsGrant = grant{func(member db.MemberRecord) bool { return member.SharesCaseTotals }, "case_totals.viewed", "Viewed case totals"}
	milestonesGrant = grant{func(member db.MemberRecord) bool { return member.SharesMilestones }, "milestones.viewed", "Viewed milestones"}
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
}

func (h *handler) GetMemberCareer(ctx context.Context, request GetMemberCareerRequestObject) (GetMemberCareerResponseObject, error) {
	ownerID, err := h.authorizeView(ctx, request.ID, request.MemberID, resumeGrant)
	if err != nil {
		return nil, err
	}
	history, err := career.LoadCareer(ctx, h.Database.Queries, ownerID)
	return GetMemberCareer200JSONResponse(history), err
}

func (h *handler) GetMemberCaseTotals(ctx context.Context, request GetMemberCaseTotalsRequestObject) (GetMemberCaseTotalsResponseObject, error) {
	ownerID, err := h.authorizeView(ctx, request.ID, request.MemberID, caseTotalsGrant)
	if err != nil {
		return nil, err
	}
	rows, err := h.Database.ListAllCaseLogs(ctx, ownerID)
	return GetMemberCaseTotals200JSONResponse(caselog.ComputeTotals(rows)), err
}

func (h *handler) ListMemberMilestones(ctx context.Context, request ListMemberMilestonesRequestObject) (ListMemberMilestonesResponseObject, error) {
	ownerID, err := h.authorizeView(ctx, request.ID, request.MemberID, milestonesGrant)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := milestone.Resource.ListItemsOfOwner(ctx, h.Database, ownerID, request.Params.Cursor, request.Params.Limit)
	return ListMemberMilestones200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// authorizeView returns the member's user id and adds the view to their access history.
func (h *handler) authorizeView(ctx context.Context, organizationID, memberID uuid.UUID, required grant) (uuid.UUID, error) {
	member, err := authorization.RequireManagedMember(ctx, h.Database.Queries, organizationID, memberID)
	if err != nil {
		return uuid.Nil, err
	}
	if member.UserID == nil || !required.isGiven(member) {
		return uuid.Nil, problem.ErrNotFound
	}
	event := audit.Event{OrganizationID: organizationID, MemberID: memberID, TargetID: memberID, Action: required.action, Summary: required.summary}
	return *member.UserID, h.Database.Transact(ctx, func(tx *db.Tx) error { return audit.RecordView(ctx, tx, event) })
}
