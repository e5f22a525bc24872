-- +goose Up
CREATE TABLE settlement_runs (
    id uuid PRIMARY KEY,
    period_start date NOT NULL,
    period_end date NOT NULL CHECK (period_end >= period_start),
    created_at timestamptz NOT NULL,
    completed_at timestamptz
);
CREATE INDEX ON settlement_runs (id) WHERE completed_at IS NULL;

CREATE TABLE settlements (
    id uuid PRIMARY KEY,
    run_id uuid NOT NULL REFERENCES settlement_runs,
    partner_id uuid NOT NULL REFERENCES partners,
    period_start date NOT NULL,
    period_end date NOT NULL,
    currency text NOT NULL,
    gross_minor bigint NOT NULL,
    fee_minor bigint NOT NULL CHECK (fee_minor BETWEEN 0 AND gross_minor),
    booking_count integer NOT NULL CHECK (booking_count > 0),
    status text NOT NULL CHECK (status IN ('scheduled', 'processing', 'paid', 'failed')),
    paid_at timestamptz,
    failure_reason text,
    created_at timestamptz NOT NULL,
    UNIQUE (run_id, partner_id, currency)
);
CREATE INDEX ON settlements (partner_id, created_at, id);
CREATE INDEX ON settlements (status, created_at, id);
CREATE INDEX ON settlements (created_at, id);

ALTER TABLE bookings
    ADD CONSTRAINT bookings_settlement_id_fkey FOREIGN KEY (settlement_id) REFERENCES settlements,
    ADD CONSTRAINT bookings_settled_is_completed CHECK (settlement_id IS NULL OR status = 'completed');
CREATE INDEX bookings_settled_idx ON bookings (settlement_id, starts_at, id) WHERE settlement_id IS NOT NULL;
CREATE INDEX bookings_unsettled_idx ON bookings (partner_id, currency, local_date) WHERE status = 'completed' AND settlement_id IS NULL;

-- +goose StatementBegin
CREATE FUNCTION reject_settlement_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation
        USING MESSAGE = format('booking %s already belongs to settlement %s', OLD.id, OLD.settlement_id);
END
$$;
-- +goose StatementEnd

-- The column holds one settlement per booking, and this constraint makes it write-once.
CREATE CONSTRAINT TRIGGER bookings_settled_once AFTER UPDATE OF settlement_id ON bookings FOR EACH ROW
    WHEN (OLD.settlement_id IS NOT NULL AND NEW.settlement_id IS DISTINCT FROM OLD.settlement_id)
    EXECUTE FUNCTION reject_settlement_change();

-- +goose Down
DROP FUNCTION reject_settlement_change CASCADE;
DROP INDEX bookings_settled_idx, bookings_unsettled_idx;
ALTER TABLE bookings DROP CONSTRAINT bookings_settlement_id_fkey, DROP CONSTRAINT bookings_settled_is_completed;
DROP TABLE settlements, settlement_runs;
