-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

-- One row per signed-in device. Deleting it revokes the device's access and refresh tokens.
CREATE TABLE token_families (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    generation integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON token_families (user_id);
CREATE INDEX ON token_families (expires_at);

-- Counted for the hourly limit on reset e-mails.
CREATE TABLE password_reset_requests (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON password_reset_requests (user_id);
CREATE INDEX ON password_reset_requests (created_at);

CREATE TABLE password_reset_codes (
    code_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_reset_codes (user_id);
CREATE INDEX ON password_reset_codes (expires_at);

CREATE TABLE partners (
    id uuid PRIMARY KEY,
    -- NULL after erasure, when the row remains only for the financial records.
    auth_user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
    business_name text NOT NULL,
    partner_type text NOT NULL,
    phone text NOT NULL,
    currency text NOT NULL,
    timezone text NOT NULL,
    notify_new_bookings boolean NOT NULL,
    notify_expiring_requests boolean NOT NULL,
    notify_cancellations boolean NOT NULL,
    notify_messages boolean NOT NULL,
    notify_settlements boolean NOT NULL,
    created_at timestamptz NOT NULL,
    deletion_requested_at timestamptz
);
CREATE INDEX ON partners (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL AND auth_user_id IS NOT NULL;

CREATE TABLE device_tokens (
    id uuid PRIMARY KEY,
    partner_id uuid NOT NULL REFERENCES partners,
    token_family_id uuid NOT NULL REFERENCES token_families ON DELETE CASCADE,
    token text NOT NULL,
    platform text NOT NULL
);
-- A token may exceed the size limit of a B-tree entry.
CREATE UNIQUE INDEX ON device_tokens (md5(token));
CREATE INDEX ON device_tokens (token_family_id);
CREATE INDEX ON device_tokens (partner_id);

-- Rows hold ids only; the job that sends a message renders it.
CREATE TABLE queued_emails (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    booking_id uuid,
    settlement_id uuid,
    attempt_count integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON queued_emails (next_attempt_at);
CREATE INDEX ON queued_emails (user_id);

-- +goose Down
DROP TABLE queued_emails, device_tokens, partners, password_reset_codes, password_reset_requests, token_families, users;
