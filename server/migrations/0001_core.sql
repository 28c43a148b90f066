-- Carriers, users, sign-in, the audit log and the job queue.

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END;
$$;

CREATE TYPE carrier_status AS ENUM ('pending', 'verified', 'suspended');

CREATE TABLE carriers (
    id uuid PRIMARY KEY,
    legal_name text NOT NULL,
    -- NULL for an intrastate carrier. MC and USDOT numbers are digits without leading zeros.
    mc_number text,
    dot_number text NOT NULL,
    ein_encrypted bytea NOT NULL,
    ein_last4 text NOT NULL,
    address_line text,
    phone text,
    time_zone text NOT NULL,
    status carrier_status NOT NULL DEFAULT 'pending',
    advance_rate_bps integer NOT NULL DEFAULT 9700,
    fee_rate_bps integer NOT NULL DEFAULT 300,
    created_at timestamptz NOT NULL,
    closure_requested_at timestamptz,
    closed_at timestamptz,
    CONSTRAINT carriers_terms_check CHECK (
        advance_rate_bps > 0 AND fee_rate_bps >= 0 AND advance_rate_bps + fee_rate_bps <= 10000
    ),
    CONSTRAINT carriers_closed_check CHECK (closed_at IS NULL OR status = 'suspended')
);
CREATE INDEX carriers_dot_number_index ON carriers (dot_number);

CREATE TYPE bank_account_status AS ENUM ('unverified', 'verified', 'disabled');
CREATE TYPE bank_account_type AS ENUM ('checking', 'savings');
CREATE TYPE bank_holder_type AS ENUM ('business', 'personal');

-- A replaced account keeps its row, because payouts refer to it.
CREATE TABLE bank_accounts (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    holder_name text NOT NULL,
    holder_type bank_holder_type NOT NULL,
    account_type bank_account_type NOT NULL,
    routing_number_encrypted bytea NOT NULL,
    account_number_encrypted bytea NOT NULL,
    last4 text NOT NULL,
    status bank_account_status NOT NULL DEFAULT 'unverified',
    created_at timestamptz NOT NULL,
    replaced_at timestamptz
);
CREATE UNIQUE INDEX bank_accounts_current_key ON bank_accounts (carrier_id) WHERE replaced_at IS NULL;

CREATE TYPE user_role AS ENUM ('owner', 'driver');
CREATE TYPE user_language AS ENUM ('en', 'es');

-- A deleted user keeps a row with no name or address, because records refer to it.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    name text,
    role user_role NOT NULL DEFAULT 'owner',
    -- NULL until onboarding or an accepted invitation.
    carrier_id uuid REFERENCES carriers,
    language user_language NOT NULL DEFAULT 'en',
    muted_notifications text[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX users_carrier_owner_key ON users (carrier_id) WHERE role = 'owner';
CREATE INDEX users_carrier_index ON users (carrier_id);

CREATE TABLE trucks (
    user_id uuid PRIMARY KEY REFERENCES users,
    tank_gallons integer NOT NULL,
    miles_per_gallon double precision NOT NULL,
    reserve_gallons integer NOT NULL,
    other_cost_per_mile_cents bigint NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE bank_form_links (
    carrier_id uuid PRIMARY KEY REFERENCES carriers,
    token_hash bytea NOT NULL UNIQUE,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);

CREATE TYPE code_purpose AS ENUM ('sign_in', 'staff_sign_in', 'bank_change');

-- The row outlives its code, so that a new code does not reset the rate limits.
CREATE TABLE one_time_codes (
    email text NOT NULL,
    purpose code_purpose NOT NULL,
    code_hash text,
    expires_at timestamptz NOT NULL,
    request_times timestamptz[] NOT NULL DEFAULT '{}',
    attempt_times timestamptz[] NOT NULL DEFAULT '{}',
    PRIMARY KEY (email, purpose)
);

CREATE TABLE audit_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    created_at timestamptz NOT NULL,
    actor_kind text NOT NULL CHECK (actor_kind IN ('user', 'staff', 'system')),
    actor_id uuid,
    action text NOT NULL,
    subject_id uuid NOT NULL,
    details jsonb NOT NULL
);
CREATE INDEX audit_log_subject_index ON audit_log (subject_id, id);
CREATE INDEX audit_log_staff_index ON audit_log (id) WHERE actor_kind = 'staff';
CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TABLE jobs (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    payload jsonb NOT NULL,
    -- Set on periodic jobs, which every server tries to enqueue.
    deduplication_key text UNIQUE,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'failed')),
    attempt_count integer NOT NULL DEFAULT 0,
    -- The time of the next retry, or the end of a running attempt's lease.
    run_after timestamptz NOT NULL DEFAULT 'epoch',
    last_error text,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX jobs_pending_index ON jobs (run_after, id) WHERE status = 'pending';
CREATE INDEX jobs_failed_index ON jobs (id) WHERE status = 'failed';

-- Live updates that wait for the relay. After a crash every app refetches, so losing them is safe.
CREATE UNLOGGED TABLE pending_events (
    payload text NOT NULL
);
