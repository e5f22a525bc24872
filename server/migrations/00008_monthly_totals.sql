-- +goose Up
-- Sums of bookings, maintained by the triggers below.
--
-- A key (partner, month, offering, currency, status) may have several rows, and only their sum has a
-- meaning. A writer skips locked rows and inserts another when none is left, so it never waits here
-- and cannot deadlock, in whatever order its statements run. A key has at most as many rows as it has
-- had concurrent writers. There is no foreign key, because its check would take a lock.
CREATE TABLE monthly_totals (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    partner_id uuid NOT NULL,
    -- The first day of the month of the bookings' local_date.
    month date NOT NULL,
    offering_id uuid NOT NULL,
    currency text NOT NULL,
    status text NOT NULL,
    booking_count bigint NOT NULL,
    gross_minor bigint NOT NULL,
    fee_minor bigint NOT NULL
) WITH (fillfactor = 80);
CREATE INDEX ON monthly_totals (partner_id, month, offering_id);
CREATE INDEX ON monthly_totals (partner_id) WHERE status = 'confirmed';

-- +goose StatementBegin
CREATE FUNCTION add_to_monthly_totals(
    key_partner_id uuid, key_month date, key_offering_id uuid, key_currency text, key_status text,
    count_delta bigint, gross_delta numeric, fee_delta numeric
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    total_id bigint;
BEGIN
    IF key_status NOT IN ('confirmed', 'completed', 'no_show') OR (count_delta, gross_delta, fee_delta) = (0, 0, 0) THEN
        RETURN;
    END IF;

    SELECT id INTO total_id FROM monthly_totals
    WHERE (partner_id, month, offering_id, currency, status) = (key_partner_id, key_month, key_offering_id, key_currency, key_status)
    LIMIT 1 FOR UPDATE SKIP LOCKED;

    IF FOUND THEN
        UPDATE monthly_totals
        SET booking_count = booking_count + count_delta, gross_minor = gross_minor + gross_delta, fee_minor = fee_minor + fee_delta
        WHERE id = total_id;
    ELSE
        INSERT INTO monthly_totals (partner_id, month, offering_id, currency, status, booking_count, gross_minor, fee_minor)
        VALUES (key_partner_id, key_month, key_offering_id, key_currency, key_status, count_delta, gross_delta, fee_delta);
    END IF;
END
$$;

CREATE FUNCTION truncate_to_month(local_date date) RETURNS date LANGUAGE sql IMMUTABLE
    RETURN date_trunc('month', local_date::timestamp)::date;

-- The trigger's argument is the sign: 1 for inserted bookings, -1 for deleted ones.
CREATE FUNCTION count_changed_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    sign integer := TG_ARGV[0];
BEGIN
    PERFORM add_to_monthly_totals(
        partner_id, truncate_to_month(local_date), offering_id, currency, status,
        sign * count(*), sign * sum(total_minor), sign * sum(fee_minor))
    FROM changed_bookings
    GROUP BY partner_id, truncate_to_month(local_date), offering_id, currency, status;
    RETURN NULL;
END
$$;

CREATE FUNCTION count_updated_booking() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_to_monthly_totals(
        OLD.partner_id, truncate_to_month(OLD.local_date), OLD.offering_id, OLD.currency, OLD.status, -1, -OLD.total_minor, -OLD.fee_minor);
    PERFORM add_to_monthly_totals(
        NEW.partner_id, truncate_to_month(NEW.local_date), NEW.offering_id, NEW.currency, NEW.status, 1, NEW.total_minor, NEW.fee_minor);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER count_inserts AFTER INSERT ON bookings REFERENCING NEW TABLE AS changed_bookings
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_bookings('1');
CREATE TRIGGER count_deletes AFTER DELETE ON bookings REFERENCING OLD TABLE AS changed_bookings
    FOR EACH STATEMENT EXECUTE FUNCTION count_changed_bookings('-1');
-- Only a row-level trigger can name columns, which spares a check-in or a settlement any call.
CREATE TRIGGER count_updates AFTER UPDATE OF partner_id, local_date, offering_id, currency, status, total_minor, fee_minor ON bookings
    FOR EACH ROW EXECUTE FUNCTION count_updated_booking();

-- +goose Down
DROP FUNCTION count_updated_booking, count_changed_bookings, truncate_to_month, add_to_monthly_totals CASCADE;
DROP TABLE monthly_totals;
