CREATE TABLE staff_users (
    id uuid PRIMARY KEY,
    email text NOT NULL CHECK (email = lower(email)),
    name text NOT NULL,
    totp_secret_encrypted bytea NOT NULL,
    -- The time step of the last accepted code, so that no code is accepted twice.
    totp_last_step bigint NOT NULL DEFAULT 0,
    -- Wrong TOTP codes since the last correct one. A new e-mail code does not reset them.
    totp_failure_count integer NOT NULL DEFAULT 0,
    totp_failed_at timestamptz NOT NULL DEFAULT 'epoch',
    created_at timestamptz NOT NULL,
    last_signed_in_at timestamptz,
    deactivated_at timestamptz
);

-- A deactivated account keeps its row for the audit log, and frees its address.
CREATE UNIQUE INDEX staff_users_active_email ON staff_users (email) WHERE deactivated_at IS NULL;

-- A session starts when the e-mail code passes, and opens the console once the TOTP code has.
CREATE TABLE staff_sessions (
    id uuid PRIMARY KEY,
    token_hash bytea NOT NULL UNIQUE,
    staff_user_id uuid NOT NULL REFERENCES staff_users,
    is_totp_verified boolean NOT NULL DEFAULT false,
    -- The outcome of the last form submission, shown once on the next page.
    flash jsonb,
    expires_at timestamptz NOT NULL
);

CREATE INDEX staff_sessions_by_user ON staff_sessions (staff_user_id);

-- The console's lists.
CREATE INDEX carriers_by_name ON carriers (lower(legal_name), id);
CREATE INDEX carriers_name_search ON carriers USING gin (legal_name gin_trgm_ops);
CREATE INDEX carriers_by_mc_number ON carriers (mc_number);
CREATE INDEX carriers_awaiting_staff ON carriers (id)
    WHERE closed_at IS NULL AND (status = 'pending' OR closure_requested_at IS NOT NULL);
CREATE INDEX bank_accounts_awaiting_staff ON bank_accounts (carrier_id)
    WHERE status = 'unverified' AND replaced_at IS NULL;
CREATE INDEX audit_log_by_staff_user ON audit_log (actor_id, id) WHERE actor_kind = 'staff';

-- Carriers to verify or close, and those with a bank account to verify.
CREATE VIEW carriers_needing_action AS
    SELECT id FROM carriers
    WHERE closed_at IS NULL AND (status = 'pending' OR closure_requested_at IS NOT NULL)
    UNION
    SELECT c.id FROM bank_accounts b JOIN carriers c ON c.id = b.carrier_id
    WHERE b.status = 'unverified' AND b.replaced_at IS NULL AND c.closed_at IS NULL;
