-- +goose Up
CREATE TABLE offering_photos (
    offering_id uuid NOT NULL REFERENCES offerings ON DELETE CASCADE,
    -- Client-generated, so it is unique only within its offering.
    id uuid NOT NULL,
    -- The random stem of the photo's file names in PHOTO_DIRECTORY.
    file_key text NOT NULL,
    position integer NOT NULL,
    PRIMARY KEY (offering_id, id)
);

-- +goose Down
DROP TABLE offering_photos;
