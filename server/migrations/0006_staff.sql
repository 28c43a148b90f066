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
