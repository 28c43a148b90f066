-- Every kind but 'text' is a request that the app files for the user and that staff resolve.
CREATE TYPE support_message_kind AS ENUM ('text', 'debtor_review', 'broker_call', 'account_closure');

-- One per user and carrier. A message is added under this row's lock, so sequence follows commit order.
CREATE TABLE support_threads (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    user_id uuid NOT NULL REFERENCES users,
    last_message_at timestamptz NOT NULL,
    -- The time of the oldest message that staff have not answered.
    waiting_since timestamptz,
    -- The sequence of the newest message that the user has seen.
    read_sequence bigint NOT NULL DEFAULT 0,
    UNIQUE (carrier_id, user_id)
);

CREATE INDEX support_threads_newest_first ON support_threads (last_message_at DESC, id DESC);
CREATE INDEX support_threads_waiting ON support_threads (waiting_since, id) WHERE waiting_since IS NOT NULL;

CREATE TABLE support_messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES support_threads,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    kind support_message_kind NOT NULL DEFAULT 'text',
    -- NULL for a message from the user.
    staff_user_id uuid REFERENCES staff_users,
    body text NOT NULL,
    -- Stays true after the document is deleted.
    has_attachment boolean NOT NULL DEFAULT false,
    document_id uuid REFERENCES documents ON DELETE SET NULL,
    invoice_id uuid REFERENCES invoices ON DELETE SET NULL,
    -- What a request is about, as an id and in words: a debtor or a load.
    subject_id text,
    subject text,
    -- What the user quotes on the support line.
    reference text UNIQUE,
    resolved_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE SEQUENCE support_reference_numbers START 1001;

CREATE INDEX support_messages_by_thread ON support_messages (thread_id, sequence);
CREATE INDEX support_messages_by_document ON support_messages (document_id) WHERE document_id IS NOT NULL;
CREATE INDEX support_messages_by_invoice ON support_messages (invoice_id) WHERE invoice_id IS NOT NULL;
CREATE INDEX support_messages_open_requests ON support_messages (created_at, id)
    WHERE kind <> 'text' AND resolved_at IS NULL;
