-- name: ListExpenseEntries :many
SELECT * FROM expense_entries WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: GetExpenseEntry :one
SELECT * FROM expense_entries WHERE id = $1;

-- name: UpsertExpenseEntry :exec
INSERT INTO expense_entries (id, owner_id, date, kind, mile_hundredths, rate_cent_tenths, amount_cents, destination,
                             purpose, tax_category, reimbursable, reimbursed, receipt_file_id, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
ON CONFLICT (id) DO UPDATE
SET date = excluded.date, kind = excluded.kind, mile_hundredths = excluded.mile_hundredths,
    rate_cent_tenths = excluded.rate_cent_tenths, amount_cents = excluded.amount_cents,
    destination = excluded.destination, purpose = excluded.purpose, tax_category = excluded.tax_category,
    reimbursable = excluded.reimbursable, reimbursed = excluded.reimbursed, receipt_file_id = excluded.receipt_file_id,
    updated_at = excluded.updated_at;

-- name: DeleteExpenseEntry :exec
DELETE FROM expense_entries WHERE id = $1;
