CREATE TYPE equipment AS ENUM ('dry_van', 'reefer', 'flatbed');

-- Freight on offer, shared by all carriers.
CREATE TABLE loads (
    id text PRIMARY KEY,
    -- The broker's own number for the load.
    reference text,
    origin text NOT NULL,
    origin_lat double precision NOT NULL,
    origin_lng double precision NOT NULL,
    destination text NOT NULL,
    destination_lat double precision NOT NULL,
    destination_lng double precision NOT NULL,
    -- A load with 0 miles is hidden.
    miles integer NOT NULL CHECK (miles >= 0),
    rate_cents bigint NOT NULL CHECK (rate_cents > 0),
    equipment equipment NOT NULL,
    pickup_date date NOT NULL,
    weight_pounds integer,
    -- Joined to debtors when read, so that a broker added or merged later is found.
    broker_mc_number text NOT NULL,
    broker_name text
);

CREATE INDEX loads_pickup_date_idx ON loads (pickup_date);

CREATE TABLE saved_loads (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    load_id text NOT NULL REFERENCES loads ON DELETE CASCADE,
    PRIMARY KEY (user_id, load_id)
);

CREATE INDEX saved_loads_load_idx ON saved_loads (load_id);

-- One row, changed with every write to loads. Each server ranks a copy of loads in memory,
-- and compares this revision to know when to reload it.
CREATE TABLE load_revision (revision uuid NOT NULL);
INSERT INTO load_revision VALUES (gen_random_uuid());

CREATE FUNCTION change_load_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE load_revision SET revision = gen_random_uuid();
    RETURN NULL;
END
$$;

CREATE TRIGGER loads_change_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON loads
    FOR EACH STATEMENT EXECUTE FUNCTION change_load_revision();
