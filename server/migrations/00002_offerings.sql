-- +goose Up
CREATE TABLE offerings (
    id uuid PRIMARY KEY,
    partner_id uuid NOT NULL REFERENCES partners,
    kind text NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    category text NOT NULL,
    price_minor bigint NOT NULL,
    currency text NOT NULL,
    min_group integer NOT NULL,
    max_group integer NOT NULL,
    duration_min integer NOT NULL,
    languages text[] NOT NULL,
    meeting_point_label text NOT NULL,
    meeting_point_lat double precision,
    meeting_point_lng double precision,
    -- The first photo's thumbnail, repeated here so that lists of bookings and sessions need no further join.
    thumbnail_url text,
    cancel_policy text NOT NULL,
    timezone text NOT NULL,
    booking_cutoff_min integer NOT NULL,
    instant_confirmation boolean NOT NULL,
    status text NOT NULL,
    version integer NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON offerings (partner_id, created_at, id);
CREATE INDEX ON offerings (created_at, id) WHERE status = 'published';

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    offering_id uuid NOT NULL REFERENCES offerings,
    partner_id uuid NOT NULL REFERENCES partners,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    local_date date NOT NULL,
    capacity integer NOT NULL,
    booked_count integer NOT NULL CHECK (booked_count BETWEEN 0 AND capacity),
    -- "full" is derived from booked_count and capacity, never stored.
    status text NOT NULL CHECK (status IN ('open', 'cancelled', 'completed')),
    sales_stopped boolean NOT NULL
) WITH (fillfactor = 90);
CREATE INDEX ON sessions (offering_id, starts_at, id);
CREATE INDEX ON sessions (partner_id, starts_at, id);
CREATE INDEX ON sessions (partner_id, ends_at);
CREATE INDEX ON sessions (ends_at) WHERE status = 'open';

-- +goose Down
DROP TABLE sessions, offerings;
