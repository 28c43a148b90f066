CREATE TABLE imports (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    file_name text NOT NULL,
    -- NULL for an import from the command line.
    staff_user_id uuid REFERENCES staff_users,
    added_count bigint NOT NULL,
    changed_count bigint NOT NULL,
    unchanged_count bigint NOT NULL,
    skipped_count bigint NOT NULL,
    skipped_rows jsonb NOT NULL,
    notes text[] NOT NULL,
    created_at timestamptz NOT NULL
);
