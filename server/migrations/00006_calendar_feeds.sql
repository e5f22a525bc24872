-- +goose Up
CREATE TABLE calendar_feeds (
    partner_id uuid PRIMARY KEY REFERENCES partners,
    -- Not hashed, because the app shows the feed's address again.
    token text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE calendar_feeds;
