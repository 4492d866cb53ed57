CREATE TABLE case_logs (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date            date NOT NULL,
    procedure_type  text NOT NULL,
    anesthesia_type text NOT NULL CHECK (anesthesia_type IN ('general', 'regional', 'mac', 'neuraxial', 'other')),
    asa_class       integer NOT NULL CHECK (asa_class BETWEEN 1 AND 6),
    emergency       boolean NOT NULL,
    age_band        text NOT NULL CHECK (age_band IN ('under_4_weeks', 'weeks_4_to_3_months', 'months_3_to_2_years',
        'years_2', 'years_3_to_11', 'years_12', 'years_13_to_17', 'years_18_to_64', 'years_65_and_over')),
    role            text NOT NULL,
    hour_hundredths integer NOT NULL CHECK (hour_hundredths BETWEEN 0 AND 4800),
    techniques      text[] NOT NULL
        CHECK (techniques <@ ARRAY['spinal', 'epidural', 'peripheral_block', 'arterial_line', 'central_line']),
    updated_at      timestamptz NOT NULL
);
CREATE INDEX ON case_logs (owner_id, id);
