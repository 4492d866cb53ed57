CREATE TABLE expense_entries (
    id               uuid PRIMARY KEY,
    owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date             date NOT NULL,
    kind             text NOT NULL CHECK (kind IN ('mileage', 'expense')),
    mile_hundredths  integer CHECK (mile_hundredths > 0),
    rate_cent_tenths integer CHECK (rate_cent_tenths > 0),
    amount_cents     integer NOT NULL CHECK (amount_cents >= 0),
    destination      text,
    purpose          text,
    tax_category     text NOT NULL,
    reimbursable     boolean NOT NULL,
    reimbursed       boolean NOT NULL CHECK (reimbursable OR NOT reimbursed),
    receipt_file_id  uuid REFERENCES documents ON DELETE SET NULL,
    updated_at       timestamptz NOT NULL,
    CHECK ((kind = 'mileage') = (mile_hundredths IS NOT NULL AND rate_cent_tenths IS NOT NULL))
);
CREATE INDEX ON expense_entries (owner_id, id);
CREATE INDEX ON expense_entries (receipt_file_id);
