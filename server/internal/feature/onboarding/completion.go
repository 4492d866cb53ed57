package onboarding

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
)

const (
	completionInterval  = 10 * time.Minute
	completionBatchSize = 500
)

type recordCompletionsArgs struct{}

func (recordCompletionsArgs) Kind() string { return "record_onboarding_completions" }

// recordCompletions makes the stage of each complete onboarding permanent, and tells both sides once.
func (h *handler) recordCompletions(ctx context.Context, _ recordCompletionsArgs) error {
	var afterID uuid.UUID
	for {
		var rows []db.Onboarding
		err := h.Database.Transact(ctx, func(tx *db.Tx) (err error) {
			if rows, err = tx.LockUnfinishedOnboardings(ctx, db.LockUnfinishedOnboardingsParams{AfterID: afterID, RowLimit: completionBatchSize}); err != nil {
				return err
			}
			return recordBatch(ctx, tx, rows)
		})
		if err != nil || len(rows) < completionBatchSize {
			return err
		}
		afterID = rows[len(rows)-1].ID
	}
}

func recordBatch(ctx context.Context, tx *db.Tx, rows []db.Onboarding) error {
	evaluated, err := loadProgress(ctx, tx.Queries, tx.Now, rows...)
	if err != nil {
		return err
	}
	completed := lo.Filter(evaluated, func(current progress, _ int) bool { return current.buildSummary().Stage == OnboardingStageComplete })
	var completedIDs []uuid.UUID
	var entries []notification.Entry
	for organizationID, group := range lo.GroupBy(completed, func(current progress) uuid.UUID { return current.member.OrganizationID }) {
		adminIDs, err := tx.ListAdminUserIDs(ctx, organizationID)
		if err != nil {
			return err
		}
		for _, current := range group {
			completedIDs = append(completedIDs, current.row.ID)
			entries = append(entries, buildCompletionEntries(current.row, current.member, adminIDs)...)
		}
	}
	if err := tx.SetOnboardingsCompleted(ctx, db.SetOnboardingsCompletedParams{Ids: completedIDs, Now: tx.Now}); err != nil {
		return err
	}
	return notification.Create(ctx, tx, entries...)
}

func buildCompletionEntries(row db.Onboarding, member db.MemberRecord, adminIDs []uuid.UUID) []notification.Entry {
	const kind = "member_onboarded"
	entries := []notification.Entry{{
		UserID: *member.UserID, Kind: kind, Title: "Your onboarding is complete",
		Body: member.OrganizationName + " has everything it needs.", Path: formatMemberPath(row.ID),
	}}
	for _, adminID := range lo.Without(adminIDs, *member.UserID) {
		entries = append(entries, notification.Entry{
			UserID: adminID, OrganizationID: &member.OrganizationID, Kind: kind, Title: member.Name + " completed onboarding",
			Body: row.PlanName, Path: "/organizations/" + member.OrganizationID.String() + formatMemberPath(row.ID), SubjectID: member.UserID,
		})
	}
	return entries
}

func formatMemberPath(onboardingID uuid.UUID) string {
	return "/onboardings/" + onboardingID.String()
}
