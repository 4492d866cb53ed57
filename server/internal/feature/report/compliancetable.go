package report

import (
	"context"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/compliance"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/apitypes"
)

var complianceLabels = map[compliance.ComplianceState]string{
	compliance.ComplianceStateCompliant: "Compliant", compliance.ComplianceStateExpiring: "Expiring", compliance.ComplianceStateExpired: "Expired",
	compliance.ComplianceStateIncomplete: "Incomplete", compliance.ComplianceStateNotSharing: "Not sharing",
}

var requirementLabels = map[requirement.RequirementState]string{
	requirement.RequirementStateMissing: "Missing", requirement.RequirementStateSubmitted: "Awaiting review",
	requirement.RequirementStateApproved: "Approved", requirement.RequirementStateRejected: "Rejected", requirement.RequirementStateExpired: "Expired",
}

func buildComplianceTable(ctx context.Context, queries *db.Queries, covered scope) (table, error) {
	members, err := queries.ListClinicalMembers(ctx, covered.organization.ID)
	if err != nil {
		return table{}, err
	}
	snapshot, err := requirement.LoadSnapshot(ctx, queries, covered.now, members...)
	if err != nil {
		return table{}, err
	}
	return table{
		header: []string{"Member", "Email", "Profession", "Compliance", "Checklist", "Requirement", "Status", "Credential", "Expires", "Note"},
		rows:   lo.FlatMap(members, func(member db.MemberRecord, _ int) [][]string { return buildMemberRows(snapshot.Evidence[member.ID]) }),
	}, nil
}

// buildMemberRows returns a row for each result that the member is judged on, and at least one row.
func buildMemberRows(evidence *requirement.Evidence) (rows [][]string) {
	member, state := evidence.Member, complianceLabels[compliance.AssessMember(evidence).State]
	appendRow := func(cells ...string) {
		rows = append(rows, append([]string{member.Name, member.Email, apitypes.ProfessionLabels[apitypes.Profession(member.Profession)], state}, cells...))
	}
	if member.ShareConsent {
		for _, checklist := range evidence.Checklists {
			for _, result := range evidence.EvaluateSource(checklist.Source, evidence.Today) {
				appendRow(formatResult(checklist.Source.Name, result)...)
			}
		}
	}
	if len(rows) == 0 {
		for _, result := range evidence.EvaluateCredentials() {
			appendRow(formatResult("", result)...)
		}
	}
	if len(rows) == 0 {
		appendRow("", "", "", "", "", "")
	}
	return rows
}

func formatResult(checklistName string, result requirement.Result) []string {
	status := requirementLabels[result.State]
	if result.IsWaived {
		status = "Waived"
	} else if result.Gap == requirement.RequirementGapExpiresTooSoon {
		status = "Expires too soon"
	}
	match, expiresOn := lo.FromPtr(result.Match), ""
	if match.ExpiresOn != nil {
		expiresOn = match.ExpiresOn.String()
	}
	return []string{checklistName, result.Item.FormatTitle(), status, credential.FormatTitle(match.Title, match.State), expiresOn, result.ReviewerNote}
}
