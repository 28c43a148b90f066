CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE credit_grade AS ENUM ('A', 'B', 'C', 'D', 'unknown');
CREATE TYPE grade_basis AS ENUM ('credit_file', 'payment_history', 'none');

-- A broker or shipper that owes on invoices.
CREATE TABLE debtors (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    -- Lowercase ASCII words of name, without a legal suffix. Serves prefix search and equality.
    normalized_name text COLLATE "C" NOT NULL,
    -- normalized_name without industry words such as "logistics". Serves trigram search.
    distinctive_name text NOT NULL,
    mc_number text,
    dot_number text,
    city text,
    state text,
    approved boolean NOT NULL DEFAULT false,

    -- Inputs of the rating: the credit file or a staff entry, and the invoices paid here as of the last check.
    file_grade credit_grade NOT NULL DEFAULT 'unknown',
    file_days_to_pay integer CHECK (file_days_to_pay >= 0),
    paid_invoice_count integer NOT NULL DEFAULT 0,
    paid_days_to_pay integer,

    -- The rating. It is cached for 24 hours from checked_at; NULL forces the next check to read the credit source.
    credit_grade credit_grade NOT NULL DEFAULT 'unknown',
    avg_days_to_pay integer,
    grade_basis grade_basis NOT NULL DEFAULT 'none',
    checked_at timestamptz,

    billing_email text,
    billing_address text,
    billing_verified_at timestamptz,

    -- The carrier that created the debtor, and alone sees it, until staff review it.
    private_carrier_id uuid REFERENCES carriers (id),
    -- A merged debtor's row stays so that its id, which an offline draft may hold, still resolves.
    merged_into_id uuid REFERENCES debtors (id),
    created_at timestamptz NOT NULL,

    CONSTRAINT debtors_private_is_not_approved CHECK (private_carrier_id IS NULL OR NOT approved),
    CONSTRAINT debtors_verified_has_email CHECK (billing_verified_at IS NULL OR billing_email IS NOT NULL)
);

CREATE UNIQUE INDEX debtors_shared_mc_number_key ON debtors (mc_number)
    WHERE private_carrier_id IS NULL AND merged_into_id IS NULL;
CREATE UNIQUE INDEX debtors_shared_dot_number_key ON debtors (dot_number)
    WHERE private_carrier_id IS NULL AND merged_into_id IS NULL;
CREATE INDEX debtors_mc_number_index ON debtors (mc_number);
CREATE INDEX debtors_dot_number_index ON debtors (dot_number);
CREATE INDEX debtors_normalized_name_index ON debtors (normalized_name, id);
CREATE INDEX debtors_distinctive_name_index ON debtors USING gin (distinctive_name gin_trgm_ops)
    WITH (fastupdate = off);
CREATE INDEX debtors_private_carrier_index ON debtors (private_carrier_id, created_at)
    WHERE private_carrier_id IS NOT NULL;
CREATE INDEX debtors_awaiting_review_index ON debtors (created_at, id)
    WHERE private_carrier_id IS NOT NULL AND merged_into_id IS NULL;

-- One row per check, cached or not, with the result as the carrier saw it.
CREATE TABLE credit_checks (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers (id),
    debtor_id uuid NOT NULL REFERENCES debtors (id),
    grade credit_grade NOT NULL,
    avg_days_to_pay integer,
    grade_basis grade_basis NOT NULL,
    paid_invoice_count integer NOT NULL,
    approved boolean NOT NULL,
    -- When the credit source was read; earlier than created_at for a cached result.
    checked_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX credit_checks_history_index ON credit_checks (carrier_id, created_at DESC, id DESC);
CREATE INDEX credit_checks_debtor_index ON credit_checks (debtor_id);

-- Limits the support message for an unknown grade to one per carrier and debtor.
CREATE TABLE credit_review_requests (
    debtor_id uuid NOT NULL REFERENCES debtors (id),
    carrier_id uuid NOT NULL REFERENCES carriers (id),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (debtor_id, carrier_id)
);
