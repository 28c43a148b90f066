CREATE TYPE fuel_card_status AS ENUM ('requested', 'active', 'locked', 'closed');
CREATE TYPE fuel_product AS ENUM ('diesel', 'def', 'reefer', 'other');
CREATE TYPE fuel_transaction_status AS ENUM ('pending', 'declined', 'voided', 'expired', 'settled', 'refund');
CREATE TYPE decline_reason AS ENUM (
    'card_locked', 'card_closed', 'carrier_not_verified', 'product_not_allowed', 'daily_limit', 'credit_limit'
);

-- A carrier without a row has a limit of zero.
CREATE TABLE fuel_credit_limits (
    carrier_id uuid PRIMARY KEY REFERENCES carriers,
    limit_cents bigint NOT NULL CHECK (limit_cents >= 0)
);

CREATE TABLE fuel_cards (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    status fuel_card_status NOT NULL,
    processor_card_id text CONSTRAINT fuel_cards_processor_id_unique UNIQUE,
    last4 text CHECK (last4 ~ '^[0-9]{4}$'),
    assigned_user_id uuid REFERENCES users,
    truck_unit text,
    daily_limit_cents bigint NOT NULL CHECK (daily_limit_cents >= 0),
    allowed_products fuel_product[] NOT NULL,
    is_lost boolean NOT NULL DEFAULT false,
    requested_at timestamptz NOT NULL,
    closed_at timestamptz,
    CHECK ((processor_card_id IS NULL) = (last4 IS NULL)),
    CHECK (status = 'closed' OR (status = 'requested') = (last4 IS NULL)),
    CHECK ((status = 'closed') = (closed_at IS NOT NULL))
);

CREATE INDEX fuel_cards_by_carrier ON fuel_cards (carrier_id);
CREATE INDEX fuel_cards_by_last4 ON fuel_cards (last4);
CREATE INDEX fuel_cards_requested ON fuel_cards (requested_at, id) WHERE status = 'requested';
CREATE UNIQUE INDEX fuel_cards_user_unique ON fuel_cards (assigned_user_id) WHERE status <> 'closed';
CREATE UNIQUE INDEX fuel_cards_truck_unique ON fuel_cards (carrier_id, lower(truck_unit))
    WHERE status <> 'closed';

-- An authorization and the settlement that completes it share one row.
CREATE TABLE fuel_transactions (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    card_id uuid NOT NULL REFERENCES fuel_cards,
    status fuel_transaction_status NOT NULL,
    occurred_at timestamptz NOT NULL,

    station_id text,
    station_name text NOT NULL,
    city text,
    state text,
    invoice_date date,
    invoice_number text,

    -- The processor's id of the authorization event.
    authorization_id text UNIQUE,
    -- The hold. For a decline, the amount requested, which is NULL for an open amount.
    authorized_cents bigint CHECK (authorized_cents >= 0),
    hold_expires_at timestamptz,
    decline_reason decline_reason,
    declined_product fuel_product,

    -- Zero until settled, and negative for a refund.
    total_cents bigint NOT NULL DEFAULT 0,
    savings_cents bigint NOT NULL DEFAULT 0,
    -- Tractor diesel only: no DEF and no reefer fuel.
    diesel_milligallons bigint NOT NULL DEFAULT 0,
    diesel_cents bigint NOT NULL DEFAULT 0,
    -- [{product, milligallons, cardPriceMills, postedPriceMills, amountCents}]
    lines jsonb NOT NULL DEFAULT '[]',
    -- True while a statement row is the only evidence of the transaction.
    is_imported boolean NOT NULL DEFAULT false,

    -- No foreign key: the app links a receipt while its upload is still queued.
    receipt_document_id uuid,

    CHECK ((status = 'declined') = (decline_reason IS NOT NULL)),
    CHECK (status <> 'pending' OR (authorized_cents, hold_expires_at) IS NOT NULL),
    CHECK (CASE status WHEN 'settled' THEN total_cents >= 0 WHEN 'refund' THEN total_cents <= 0
                       ELSE total_cents = 0 END)
);

CREATE INDEX fuel_transactions_by_card ON fuel_transactions (card_id, occurred_at, id);
CREATE INDEX fuel_transactions_by_carrier ON fuel_transactions (carrier_id, occurred_at, id);
CREATE INDEX fuel_transactions_pending ON fuel_transactions (carrier_id) WHERE status = 'pending';
CREATE INDEX fuel_transactions_by_invoice ON fuel_transactions (card_id, invoice_date, invoice_number)
    WHERE invoice_number IS NOT NULL;

-- Both functions ignore a hold from the moment it expires, whether or not its status says so yet.
-- They are PL/pgSQL so that their plans are cached.

-- What counts against the carrier's credit limit besides its balance.
CREATE FUNCTION sum_held_cents(carrier uuid, as_of timestamptz) RETURNS bigint
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (SELECT coalesce(sum(authorized_cents), 0) FROM fuel_transactions
            WHERE carrier_id = carrier AND status = 'pending' AND hold_expires_at > as_of);
END $$;

-- What counts against a card's daily limit. A refund does not restore it.
CREATE FUNCTION sum_spent_cents(card uuid, day_start timestamptz, day_end timestamptz, as_of timestamptz)
RETURNS bigint LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (SELECT coalesce(sum(CASE WHEN status = 'settled' THEN total_cents
                                     WHEN status = 'pending' AND hold_expires_at > as_of THEN authorized_cents
                                END), 0)
            FROM fuel_transactions
            WHERE card_id = card AND occurred_at >= day_start AND occurred_at < day_end);
END $$;

-- Finds the posted price for a purchase that names its station only by name and city.
CREATE INDEX fuel_stations_by_city ON fuel_stations (state, lower(city));

-- Settlements, voids and refunds already applied, by the processor's event id.
CREATE TABLE card_events (
    id text PRIMARY KEY,
    card_id uuid NOT NULL REFERENCES fuel_cards,
    -- The authorization that a settlement or void completes, which may not have arrived yet.
    authorization_id text,
    received_at timestamptz NOT NULL
);

CREATE INDEX card_events_by_authorization ON card_events (authorization_id)
    WHERE authorization_id IS NOT NULL;

-- Every purchase read from a statement. Those with no resolved_at wait for staff to choose the card.
CREATE TABLE card_statement_entries (
    id uuid PRIMARY KEY,
    last4 text NOT NULL,
    invoice_date date NOT NULL,
    invoice_number text NOT NULL,
    -- Two cards with the same digits can get the same invoice number from different vendors.
    station_name text NOT NULL,
    total_cents bigint NOT NULL,
    entry jsonb NOT NULL,
    file_name text NOT NULL,
    imported_at timestamptz NOT NULL,
    resolved_at timestamptz,
    -- NULL on a resolved entry that staff dismissed.
    card_id uuid REFERENCES fuel_cards
);

CREATE UNIQUE INDEX card_statement_entries_unique
    ON card_statement_entries (last4, invoice_date, invoice_number, lower(station_name), (total_cents < 0));
CREATE INDEX card_statement_entries_unmatched ON card_statement_entries (imported_at, id)
    WHERE resolved_at IS NULL;

CREATE TABLE fuel_repayments (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    reference text NOT NULL,
    recorded_at timestamptz NOT NULL,
    reversed_at timestamptz
);

CREATE INDEX fuel_repayments_by_carrier ON fuel_repayments (carrier_id, recorded_at);
CREATE UNIQUE INDEX fuel_repayments_reference_unique ON fuel_repayments (carrier_id, lower(reference))
    WHERE reversed_at IS NULL;
