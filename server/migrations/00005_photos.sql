-- +goose Up
CREATE TABLE offering_photos (
    offering_id uuid NOT NULL REFERENCES offerings ON DELETE CASCADE,
    -- Client-generated, so it is unique only within its offering.
    id uuid NOT NULL,
    -- The random stem of the photo's file names in PHOTO_DIRECTORY.
    file_key text NOT NULL UNIQUE,
    position integer NOT NULL,
    PRIMARY KEY (offering_id, id)
);

-- A row is committed before files are written, and with the deletion of a photo. A job later deletes
-- the files if no row of offering_photos has their key.
CREATE TABLE photo_file_checks (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    file_key text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON photo_file_checks (created_at);

-- +goose Down
DROP TABLE photo_file_checks, offering_photos;
