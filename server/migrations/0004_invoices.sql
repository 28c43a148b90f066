CREATE TYPE invoice_status AS ENUM (
    'draft', 'submitted', 'in_review', 'approved', 'funded', 'rejected', 'withdrawn', 'paid_by_debtor'
);

CREATE TYPE reject_reason AS ENUM (
    'document_unreadable', 'signature_missing', 'document_missing', 'amount_mismatch', 'load_mismatch',
    'duplicate_invoice', 'delivery_unconfirmed', 'debtor_declined', 'other'
);

CREATE TYPE invoice_event_kind AS ENUM (
    'created', 'submitted', 'withdrawn', 'review_started', 'remit_to_confirmed', 'approved', 'rejected',
    'reopened', 'funded', 'advance_returned', 'packet_mailed', 'paid_by_debtor', 'closed_short',
    'closed_unpaid', 'payment_reversed', 'packet_shared', 'marked_sent', 'marked_paid', 'marked_unpaid'
);

CREATE TABLE invoices (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    status invoice_status NOT NULL DEFAULT 'draft',
    -- Incremented when the draft's content changes and when the invoice is reopened.
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,

    debtor_id uuid REFERENCES debtors,
    number text,
    number_key text GENERATED ALWAYS AS (lower(number)) STORED,
    -- False while another invoice has the same number, so that a conflicting draft can be saved.
    is_number_reserved boolean NOT NULL DEFAULT false,
    load_ref text,
    load_key text GENERATED ALWAYS AS (normalize_load_ref(load_ref)) STORED,
    invoice_date date NOT NULL,
    amount_cents bigint CHECK (amount_cents >= 0),
    -- [{kind, amountCents, description}]. Empty when the amount is not itemized.
    charges jsonb NOT NULL DEFAULT '[]',
    has_linehaul boolean NOT NULL
        GENERATED ALWAYS AS (charges = '[]' OR charges @> '[{"kind": "linehaul"}]') STORED,

    -- Frozen at submission and cleared when the invoice is reopened.
    submitted_at timestamptz,
    advance_rate_bps integer,
    fee_rate_bps integer,
    advance_cents bigint,
    fee_cents bigint,
    reserve_cents bigint,
    pays_fuel_balance boolean NOT NULL DEFAULT false,

    -- Kept on a reopened draft until it is submitted again.
    rejected_at timestamptz,
    reject_reason reject_reason,
    reject_note text,
    reject_document_id uuid REFERENCES documents,

    remit_to_confirmed_at timestamptz,
    approved_at timestamptz,
    funded_at timestamptz,
    packet_mailed_at timestamptz,
    debtor_paid_on date,
    shortfall_cents bigint NOT NULL DEFAULT 0 CHECK (shortfall_cents >= 0),

    -- Billing by the carrier, which leaves the status at 'draft'.
    packet_shared_at timestamptz,
    marked_sent_at timestamptz,
    marked_paid_at timestamptz,

    CONSTRAINT invoices_submitted_is_complete CHECK (
        status = 'draft' OR (
            (debtor_id, number, load_ref, amount_cents, submitted_at) IS NOT NULL
            AND (advance_rate_bps, fee_rate_bps, advance_cents, fee_cents, reserve_cents) IS NOT NULL
            AND advance_cents + reserve_cents = amount_cents
            AND marked_paid_at IS NULL
        )
    ),
    CONSTRAINT invoices_rejected_has_reason CHECK (status <> 'rejected' OR reject_reason IS NOT NULL),
    CONSTRAINT invoices_funded_has_time CHECK (status <> 'funded' OR funded_at IS NOT NULL),
    CONSTRAINT invoices_paid_has_date CHECK ((status = 'paid_by_debtor') = (debtor_paid_on IS NOT NULL))
);

CREATE UNIQUE INDEX invoices_number_unique ON invoices (carrier_id, number_key, debtor_id)
    WHERE is_number_reserved;
CREATE INDEX invoices_by_carrier ON invoices (carrier_id, invoice_date, created_at, id);
CREATE INDEX invoices_by_carrier_status ON invoices (carrier_id, status, invoice_date, created_at, id);
CREATE INDEX invoices_by_carrier_creation ON invoices (carrier_id, created_at, id);
CREATE INDEX invoices_by_load ON invoices (load_key, carrier_id);
CREATE INDEX invoices_by_debtor ON invoices (debtor_id, status, debtor_paid_on);
CREATE INDEX invoices_awaiting_review ON invoices (submitted_at, id)
    WHERE status IN ('submitted', 'in_review');
CREATE INDEX invoices_by_reject_document ON invoices (reject_document_id)
    WHERE reject_document_id IS NOT NULL;

-- Lets a late request for a deleted draft get a conflict instead of recreating the draft.
CREATE TABLE deleted_invoices (
    carrier_id uuid NOT NULL REFERENCES carriers,
    id uuid NOT NULL,
    PRIMARY KEY (carrier_id, id)
);

CREATE TABLE invoice_documents (
    invoice_id uuid NOT NULL REFERENCES invoices ON DELETE CASCADE,
    document_id uuid NOT NULL REFERENCES documents,
    PRIMARY KEY (invoice_id, document_id)
);

CREATE INDEX invoice_documents_by_document ON invoice_documents (document_id);

-- Each submission as staff saw it. It outlives an invoice that is reopened and then deleted.
CREATE TABLE invoice_submissions (
    id uuid PRIMARY KEY,
    invoice_id uuid REFERENCES invoices ON DELETE SET NULL,
    carrier_id uuid NOT NULL,
    debtor_name text NOT NULL,
    number text NOT NULL,
    load_ref text NOT NULL,
    invoice_date date NOT NULL,
    amount_cents bigint NOT NULL,
    charges jsonb NOT NULL,
    advance_rate_bps integer NOT NULL,
    fee_rate_bps integer NOT NULL,
    submitted_at timestamptz NOT NULL
);

CREATE INDEX invoice_submissions_by_invoice ON invoice_submissions (invoice_id);

CREATE TABLE submission_documents (
    submission_id uuid NOT NULL REFERENCES invoice_submissions,
    document_id uuid NOT NULL REFERENCES documents,
    PRIMARY KEY (submission_id, document_id)
);

CREATE INDEX submission_documents_by_document ON submission_documents (document_id);

CREATE TABLE invoice_events (
    id bigint GENERATED ALWAYS AS IDENTITY,
    invoice_id uuid NOT NULL REFERENCES invoices ON DELETE CASCADE,
    kind invoice_event_kind NOT NULL,
    occurred_at timestamptz NOT NULL,
    reject_reason reject_reason,
    note text,
    PRIMARY KEY (invoice_id, id)
);
