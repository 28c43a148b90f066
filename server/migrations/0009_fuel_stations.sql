CREATE TABLE fuel_stations (
    -- The kind of price file and its own key: opis-1234, site-412-walcott-ia.
    id text PRIMARY KEY,
    name text NOT NULL,
    address text,
    city text NOT NULL,
    state text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- True when the price file had no coordinates and the city's are used.
    is_location_approximate boolean NOT NULL DEFAULT false,
    diesel_mills integer NOT NULL CHECK (diesel_mills > 0),
    -- Equal to diesel_mills where the card gives no discount.
    card_diesel_mills integer NOT NULL CHECK (card_diesel_mills BETWEEN 1 AND diesel_mills),
    amenities text[] NOT NULL DEFAULT '{}',
    -- When the prices took effect.
    updated_at timestamptz NOT NULL,
    -- The SHA-256 of the file that set the prices. Importing it again does not make them newer.
    price_file_hash text
);

-- Each server keeps the stations in memory, and reloads them when this value differs from the one
-- that it loaded. It is random, so a rolled-back or restored state never shares it with another.
CREATE TABLE fuel_station_revision (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    revision uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO fuel_station_revision DEFAULT VALUES;

CREATE FUNCTION renew_fuel_station_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE fuel_station_revision SET revision = gen_random_uuid();
    RETURN NULL;
END;
$$;

CREATE TRIGGER fuel_stations_renew_revision
    AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON fuel_stations
    FOR EACH STATEMENT EXECUTE FUNCTION renew_fuel_station_revision();
