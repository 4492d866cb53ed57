package caselog

import (
	"context"
	"math"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/record"
)

// InsertCases adds cases for ownerID with one COPY. Their ids ascend, so a list keeps the order of inputs.
// The inputs must satisfy the contract's CaseLogInput. Their UpdatedAt is ignored.
func InsertCases(ctx context.Context, tx *db.Tx, ownerID uuid.UUID, inputs []CaseLogInput) error {
	_, err := tx.CopyCaseLogs(ctx, lo.Map(inputs, func(input CaseLogInput, _ int) db.CopyCaseLogsParams {
		return db.CopyCaseLogsParams(buildRow(uuid.Must(uuid.NewV7()), input, record.Metadata{OwnerID: ownerID, UpdatedAt: tx.Now}))
	}))
	return err
}

func storeCaseLog(ctx context.Context, tx *db.Tx, id uuid.UUID, input CaseLogInput, metadata record.Metadata) error {
	return tx.UpsertCaseLog(ctx, db.UpsertCaseLogParams(buildRow(id, input, metadata)))
}

func buildRow(id uuid.UUID, input CaseLogInput, metadata record.Metadata) db.CaseLog {
	return db.CaseLog{
		ID: id, OwnerID: metadata.OwnerID, Date: input.Date, ProcedureType: strings.TrimSpace(input.ProcedureType),
		AnesthesiaType: string(input.AnesthesiaType), AsaClass: input.AsaClass, Emergency: input.Emergency,
		AgeBand: string(input.AgeBand), Role: strings.TrimSpace(input.Role), HourHundredths: int(math.Round(input.Hours * 100)),
		Techniques: lo.Map(input.Techniques, func(technique Technique, _ int) string { return string(technique) }),
		UpdatedAt:  metadata.UpdatedAt,
	}
}

func convertCaseLog(row db.CaseLog) CaseLog {
	return CaseLog{
		ID: row.ID, OwnerID: row.OwnerID, Date: row.Date, ProcedureType: row.ProcedureType,
		AnesthesiaType: AnesthesiaType(row.AnesthesiaType), AsaClass: row.AsaClass, Emergency: row.Emergency,
		AgeBand: AgeBand(row.AgeBand), Role: row.Role, Hours: float64(row.HourHundredths) / 100,
		Techniques: lo.Map(row.Techniques, func(technique string, _ int) Technique { return Technique(technique) }),
		UpdatedAt:  row.UpdatedAt,
	}
}
