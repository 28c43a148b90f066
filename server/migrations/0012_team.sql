-- An invitation is deleted when it is accepted or cancelled.
CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    email text NOT NULL,
    name text,
    expires_at timestamptz NOT NULL,
    is_declined boolean NOT NULL DEFAULT false,
    UNIQUE (carrier_id, email)
);
CREATE INDEX invitations_email_index ON invitations (email);
