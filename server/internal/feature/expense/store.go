package expense

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/text"
	"capnora.app/server/internal/record"
)

func storeExpenseEntry(ctx context.Context, tx *db.Tx, id uuid.UUID, input ExpenseEntryInput, metadata record.Metadata) error {
	amount, err := resolveAmount(input)
	if err != nil {
		return err
	}
	receiptFileID, err := resolveReceipt(ctx, tx, input.ReceiptFileID)
	if err != nil {
		return err
	}
	return tx.UpsertExpenseEntry(ctx, db.UpsertExpenseEntryParams{
		ID: id, OwnerID: metadata.OwnerID, Date: input.Date, Kind: string(input.Kind),
		MileHundredths: amount.mileHundredths, RateCentTenths: amount.rateCentTenths, AmountCents: amount.cents,
		Destination: text.TrimOptional(input.Destination), Purpose: text.TrimOptional(input.Purpose),
		TaxCategory: strings.TrimSpace(input.TaxCategory), Reimbursable: input.Reimbursable || input.Reimbursed,
		Reimbursed: input.Reimbursed, ReceiptFileID: receiptFileID, UpdatedAt: metadata.UpdatedAt,
	})
}

// resolveReceipt returns nil when documentID is nil or names a document that the caller has since deleted.
func resolveReceipt(ctx context.Context, tx *db.Tx, documentID *uuid.UUID) (*uuid.UUID, error) {
	if documentID == nil {
		return nil, nil
	}
	ownedIDs, err := authorization.ResolveOwnedDocuments(ctx, tx, []uuid.UUID{*documentID})
	if len(ownedIDs) == 0 {
		return nil, err
	}
	return documentID, nil
}

func convertExpenseEntry(row db.ExpenseEntry) ExpenseEntry {
	entry := ExpenseEntry{
		ID: row.ID, OwnerID: row.OwnerID, Date: row.Date, Kind: ExpenseKind(row.Kind), AmountCents: row.AmountCents,
		Destination: row.Destination, Purpose: row.Purpose, TaxCategory: row.TaxCategory, Reimbursable: row.Reimbursable,
		Reimbursed: row.Reimbursed, ReceiptFileID: row.ReceiptFileID, UpdatedAt: row.UpdatedAt,
	}
	if entry.Kind == ExpenseKindMileage {
		entry.Miles = new(float64(*row.MileHundredths) / mileScale)
		entry.RatePerMileCents = new(float64(*row.RateCentTenths) / rateScale)
	}
	return entry
}
