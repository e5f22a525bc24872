-- +goose Up
CREATE TABLE chat_threads (
    id uuid PRIMARY KEY,
    booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
    partner_id uuid NOT NULL REFERENCES partners,
    traveler_id text NOT NULL,
    last_message_id uuid,
    -- The creation time until the first message.
    last_message_at timestamptz NOT NULL,
    unread_for_partner integer NOT NULL,
    expires_at timestamptz NOT NULL,
    closed_at timestamptz,
    close_reason text
);
CREATE INDEX ON chat_threads (partner_id, last_message_at, id);
CREATE INDEX ON chat_threads (partner_id, last_message_at, id) WHERE last_message_id IS NOT NULL;
CREATE INDEX ON chat_threads (partner_id, last_message_at, id) INCLUDE (unread_for_partner) WHERE unread_for_partner > 0;
CREATE INDEX ON chat_threads (expires_at) WHERE closed_at IS NULL;

CREATE TABLE messages (
    thread_id uuid NOT NULL REFERENCES chat_threads,
    id uuid NOT NULL,
    -- Assigned while the thread's row is locked, so it is the commit order within a thread.
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    sender_role text NOT NULL,
    text text NOT NULL,
    sent_at timestamptz NOT NULL,
    read_at timestamptz,
    PRIMARY KEY (thread_id, id)
);
CREATE INDEX ON messages (thread_id, sequence);

CREATE TABLE saved_replies (
    id uuid PRIMARY KEY,
    partner_id uuid NOT NULL REFERENCES partners,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    title text NOT NULL,
    text text NOT NULL
);
CREATE INDEX ON saved_replies (partner_id, sequence);

-- +goose Down
DROP TABLE saved_replies, messages, chat_threads;
