-- +goose Up
-- Both extensions are trusted, so the owner of the database can create them.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    reference text NOT NULL,
    session_id uuid NOT NULL REFERENCES sessions,
    offering_id uuid NOT NULL REFERENCES offerings,
    partner_id uuid NOT NULL REFERENCES partners,
    thread_id uuid NOT NULL,
    traveler_id text NOT NULL,
    traveler_first_name text NOT NULL,
    participants integer NOT NULL CHECK (participants > 0),
    participant_names text[] NOT NULL,
    -- Names and reference in lower case without accents.
    search_text text NOT NULL,
    currency text NOT NULL,
    unit_price_minor bigint NOT NULL,
    total_minor bigint NOT NULL,
    fee_minor bigint NOT NULL CHECK (fee_minor BETWEEN 0 AND total_minor),
    cancel_policy text NOT NULL,
    status text NOT NULL,
    decline_reason text,
    decline_code text,
    -- Copies of the session's values, which cannot change once it has a booking.
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    local_date date NOT NULL,
    response_deadline_at timestamptz NOT NULL,
    expiry_warning_sent boolean NOT NULL,
    qr_token text NOT NULL UNIQUE,
    checked_in_at timestamptz,
    check_in_attempt_id text,
    arrived_count integer CHECK (arrived_count BETWEEN 1 AND participants),
    note text NOT NULL,
    settlement_id uuid,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 90);
CREATE INDEX ON bookings (partner_id, status, starts_at, id) INCLUDE (ends_at);
CREATE INDEX ON bookings (partner_id, starts_at, id);
CREATE INDEX ON bookings (offering_id, status, starts_at, id);
CREATE INDEX ON bookings (session_id);
CREATE INDEX ON bookings (response_deadline_at) WHERE status = 'pending';
CREATE INDEX ON bookings (partner_id, response_deadline_at, id) WHERE status = 'pending';
CREATE INDEX ON bookings (ends_at) WHERE status = 'confirmed';
-- Every search reads the whole pending list, so its limit (in kB) is far below the default of 4096.
-- The predicate keeps the planner from choosing this index for queries that filter on status only.
CREATE INDEX bookings_search_idx ON bookings USING gin (partner_id, status, (' ' || search_text) gin_trgm_ops)
    WITH (gin_pending_list_limit = 256) WHERE search_text <> '';
-- The planner ignores a partial index's statistics, and needs these to tell common terms from rare ones.
CREATE STATISTICS bookings_search_statistics ON (' ' || search_text) FROM bookings;

CREATE TABLE booking_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    booking_id uuid NOT NULL REFERENCES bookings,
    type text NOT NULL,
    actor text NOT NULL,
    check_in_method text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON booking_events (booking_id);

-- The outbox that the consumer backend polls; acknowledging deletes a row.
CREATE TABLE traveler_notifications (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    type text NOT NULL,
    booking_id uuid NOT NULL REFERENCES bookings,
    traveler_id text NOT NULL,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE traveler_notifications, booking_events, bookings;
