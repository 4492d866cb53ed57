// Package compliance owns what admins derive from shared credentials: reviews, the roster, the dashboard and filled packets.
package compliance

import (
	"context"

	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/personaldata"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "credential_reviews", ExportCondition: organization.MemberExportCondition, OmittedColumns: []string{"content_hash"}},
		personaldata.Table{Name: "packet_origins", ExportCondition: organization.MemberExportCondition},
	)
}

func (h *handler) GetMemberCompliance(ctx context.Context, request GetMemberComplianceRequestObject) (GetMemberComplianceResponseObject, error) {
	var response MemberCompliance
	err := h.Database.ReadSnapshot(ctx, func(queries *db.Queries) error {
		member, err := authorization.RequireManagedMember(ctx, queries, request.ID, request.MemberID)
		if err != nil {
			return err
		}
		snapshot, err := requirement.LoadSnapshot(ctx, queries, h.Clock.Now(), member)
		if err != nil {
			return err
		}
		response = buildMemberCompliance(snapshot.Policy, snapshot.Evidence[member.ID])
		if response.CanReview, err = authorization.CanReview(ctx, queries, member); err != nil {
			return err
		}
		rows, err := queries.ListMemberCredentials(ctx, member.ID)
		if err != nil {
			return err
		}
		response.Credentials, err = h.convertCredentials(ctx, queries, request.ID, rows)
		return err
	})
	return GetMemberCompliance200JSONResponse(response), err
}

func buildMemberCompliance(policy requirement.Policy, evidence *requirement.Evidence) MemberCompliance {
	return MemberCompliance{
		Member: organization.ConvertMember(evidence.Member), Summary: summarizeMember(evidence),
		Checklists: lo.Map(evidence.Checklists, func(checklist requirement.AssignedChecklist, _ int) requirement.Checklist {
			return requirement.ConvertChecklist(checklist, evidence.EvaluateSource(checklist.Source, evidence.Today), evidence.Today)
		}),
		Facilities: lo.Map(policy.Facilities, func(facility requirement.Source, _ int) requirement.FacilityEligibility {
			return requirement.ConvertEligibility(facility, evidence.ComputeEligibility(facility, evidence.Today))
		}),
	}
}
