CREATE TYPE ledger_account AS ENUM (
    'cash', 'debtor_receivable', 'carrier_charges', 'fuel_balance', 'reserve_held', 'payouts_payable',
    'unapplied_payments', 'card_processor_payable', 'fee_income', 'write_offs'
);

CREATE TYPE ledger_transaction_kind AS ENUM (
    'advance', 'payout_transfer', 'payout_return', 'payment_receipt', 'payment_application',
    'payment_refund', 'payment_credit', 'payment_reversal', 'shortfall', 'invoice_closure',
    'charge_repayment', 'fuel_purchase', 'fuel_refund', 'fuel_repayment'
);

CREATE TABLE ledger_transactions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind ledger_transaction_kind NOT NULL,
    -- The payout, debtor payment, invoice, repayment or card transaction that caused the posting.
    reference_id uuid NOT NULL,
    carrier_id uuid REFERENCES carriers,
    invoice_id uuid REFERENCES invoices,
    posted_at timestamptz NOT NULL
);

CREATE INDEX ledger_transactions_by_invoice ON ledger_transactions (invoice_id)
    WHERE invoice_id IS NOT NULL;

CREATE TABLE ledger_entries (
    transaction_id bigint NOT NULL REFERENCES ledger_transactions,
    account ledger_account NOT NULL,
    -- A debit is positive and a credit is negative.
    amount_cents bigint NOT NULL CHECK (amount_cents <> 0),
    PRIMARY KEY (transaction_id, account)
);

-- What each carrier owes, maintained by ledger_entries_apply. A row appears with the first posting.
CREATE TABLE carrier_balances (
    carrier_id uuid PRIMARY KEY REFERENCES carriers,
    fuel_cents bigint NOT NULL,
    charges_cents bigint NOT NULL
) WITH (fillfactor = 70);

CREATE FUNCTION apply_ledger_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    unbalanced record;
BEGIN
    SELECT transaction_id, sum(amount_cents) AS sum_cents INTO unbalanced
    FROM new_entries GROUP BY transaction_id HAVING sum(amount_cents) <> 0 LIMIT 1;
    IF FOUND THEN
        RAISE check_violation USING MESSAGE = format(
            'ledger transaction %s sums to %s cents, expected 0', unbalanced.transaction_id, unbalanced.sum_cents);
    END IF;

    INSERT INTO carrier_balances AS balance (carrier_id, fuel_cents, charges_cents)
    SELECT (SELECT carrier_id FROM ledger_transactions WHERE id = entry.transaction_id),
           coalesce(sum(amount_cents) FILTER (WHERE account = 'fuel_balance'), 0),
           coalesce(sum(amount_cents) FILTER (WHERE account = 'carrier_charges'), 0)
    FROM new_entries entry
    WHERE account IN ('fuel_balance', 'carrier_charges')
    GROUP BY 1
    ON CONFLICT (carrier_id) DO UPDATE
    SET fuel_cents = balance.fuel_cents + excluded.fuel_cents,
        charges_cents = balance.charges_cents + excluded.charges_cents;
    RETURN NULL;
END $$;

-- Per statement: all entries of a ledger transaction must arrive in one INSERT.
CREATE TRIGGER ledger_entries_apply AFTER INSERT ON ledger_entries
    REFERENCING NEW TABLE AS new_entries
    FOR EACH STATEMENT EXECUTE FUNCTION apply_ledger_entries();

CREATE TRIGGER ledger_transactions_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_transactions
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- What a debtor owes on an approved invoice.
CREATE TABLE receivables (
    invoice_id uuid PRIMARY KEY REFERENCES invoices,
    carrier_id uuid NOT NULL REFERENCES carriers,
    debtor_id uuid NOT NULL REFERENCES debtors,
    invoice_date date NOT NULL,
    amount_cents bigint NOT NULL,
    paid_cents bigint NOT NULL DEFAULT 0 CHECK (paid_cents >= 0),
    -- A shortfall stays settled when a bounced payment reopens the invoice.
    shortfall_cents bigint NOT NULL DEFAULT 0,
    -- The part of shortfall_cents that came out of the reserve release.
    withheld_cents bigint NOT NULL DEFAULT 0 CHECK (withheld_cents BETWEEN 0 AND shortfall_cents),
    outstanding_cents bigint NOT NULL CHECK (outstanding_cents >= 0)
        GENERATED ALWAYS AS (amount_cents - paid_cents - shortfall_cents) STORED
);

CREATE INDEX receivables_open_by_debtor ON receivables (debtor_id, invoice_date, invoice_id)
    INCLUDE (outstanding_cents) WHERE outstanding_cents > 0;
CREATE INDEX receivables_by_debtor ON receivables (debtor_id);

-- Staff match a remittance advice to an invoice by debtor and number.
CREATE INDEX invoices_factored_by_number ON invoices (debtor_id, number_key)
    WHERE status IN ('approved', 'funded', 'paid_by_debtor');

-- Returns 0 for up to 30 days, 1 for up to 60, 2 for up to 90 and 3 beyond.
CREATE FUNCTION get_aging_bucket(age_days integer) RETURNS integer LANGUAGE sql IMMUTABLE
    RETURN least(greatest((age_days - 1) / 30, 0), 3);

CREATE TYPE debtor_payment_method AS ENUM ('check', 'ach', 'wire');

CREATE TABLE debtor_payments (
    id uuid PRIMARY KEY,
    debtor_id uuid NOT NULL REFERENCES debtors,
    method debtor_payment_method NOT NULL,
    reference text NOT NULL,
    received_on date NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    unapplied_cents bigint NOT NULL CHECK (unapplied_cents BETWEEN 0 AND amount_cents),
    created_at timestamptz NOT NULL,
    reversed_at timestamptz,
    reversal_reason text,
    CHECK ((reversed_at IS NULL) = (reversal_reason IS NULL))
);

CREATE INDEX debtor_payments_by_time ON debtor_payments (created_at, id);
CREATE INDEX debtor_payments_by_debtor ON debtor_payments (debtor_id, lower(reference));
CREATE INDEX debtor_payments_unapplied ON debtor_payments (created_at, id) WHERE unapplied_cents > 0;

CREATE TYPE allocation_kind AS ENUM ('invoice', 'refund', 'credit');

-- Where a debtor payment went. The rows of a reversed payment remain as history.
CREATE TABLE payment_allocations (
    id uuid PRIMARY KEY,
    payment_id uuid NOT NULL REFERENCES debtor_payments,
    kind allocation_kind NOT NULL,
    invoice_id uuid REFERENCES receivables,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    refund_reference text,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'refund') = (invoice_id IS NULL)),
    CHECK ((kind = 'refund') = (refund_reference IS NOT NULL))
);

CREATE INDEX payment_allocations_by_payment ON payment_allocations (payment_id);
CREATE INDEX payment_allocations_by_invoice ON payment_allocations (invoice_id);

CREATE TYPE payout_kind AS ENUM ('advance', 'reserve_release');
CREATE TYPE payout_status AS ENUM ('pending', 'in_transit', 'paid', 'failed');
CREATE TYPE payout_method AS ENUM ('ach', 'wire', 'instant');
CREATE TYPE hold_reason AS ENUM (
    'carrier_suspended', 'carrier_unverified', 'account_unverified', 'account_disabled', 'account_missing'
);

-- Where each carrier's payouts go now, and why they are held. A NULL hold_reason lets them leave.
CREATE VIEW payout_destinations AS
SELECT carrier.id AS carrier_id,
       account.id AS bank_account_id,
       account.last4 AS account_last4,
       CASE
           WHEN carrier.status = 'suspended' THEN 'carrier_suspended'
           WHEN carrier.status = 'pending' THEN 'carrier_unverified'
           WHEN account.id IS NULL THEN 'account_missing'
           WHEN account.status = 'disabled' THEN 'account_disabled'
           WHEN account.status = 'unverified' THEN 'account_unverified'
       END::hold_reason AS hold_reason
FROM carriers carrier
LEFT JOIN bank_accounts account ON account.carrier_id = carrier.id AND account.replaced_at IS NULL;

CREATE TABLE payouts (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    invoice_id uuid NOT NULL REFERENCES receivables,
    kind payout_kind NOT NULL,
    status payout_status NOT NULL DEFAULT 'pending',
    -- After deductions. The upper bound is the same-day ACH limit.
    amount_cents bigint NOT NULL CHECK (amount_cents BETWEEN 0 AND 100000000),
    charges_cents bigint NOT NULL CHECK (charges_cents >= 0),
    fuel_cents bigint NOT NULL CHECK (fuel_cents >= 0),
    shortfall_cents bigint NOT NULL CHECK (shortfall_cents >= 0),
    -- Set when the payout passes a debtor's overpayment on to the carrier.
    credited_payment_id uuid REFERENCES debtor_payments,
    payment_date date NOT NULL,
    created_at timestamptz NOT NULL,

    method payout_method,
    -- The ACH trace number, or the bank's reference for a wire or instant payment.
    provider_ref text,
    bank_account_id uuid REFERENCES bank_accounts,
    paid_at timestamptz,
    -- In the carrier's time zone.
    paid_on date,

    failed_at timestamptz,
    -- NULL on a failed payout means that it was cancelled before it was sent.
    return_code text,
    is_awaiting_replacement boolean NOT NULL DEFAULT false,
    replaces_payout_id uuid UNIQUE REFERENCES payouts,
    -- The first payout of a chain of replacements: the one at which deductions were taken.
    original_payout_id uuid REFERENCES payouts,
    -- True once the debtor payment behind a release has bounced.
    is_reversed boolean NOT NULL DEFAULT false,

    CHECK (status <> 'paid' OR (paid_at, paid_on) IS NOT NULL),
    CHECK ((status = 'failed') = (failed_at IS NOT NULL)),
    CHECK (status = 'failed' OR NOT is_awaiting_replacement),
    CHECK ((replaces_payout_id IS NULL) = (original_payout_id IS NULL))
);

CREATE UNIQUE INDEX payouts_one_active_advance ON payouts (invoice_id)
    WHERE kind = 'advance' AND status <> 'failed';
CREATE INDEX payouts_by_invoice ON payouts (invoice_id);
CREATE INDEX payouts_by_carrier ON payouts (carrier_id, created_at, id);
CREATE INDEX payouts_by_time ON payouts (created_at, id);
CREATE INDEX payouts_paid_by_carrier ON payouts (carrier_id, paid_on) WHERE status = 'paid';
CREATE INDEX payouts_open_by_carrier ON payouts (carrier_id)
    WHERE status IN ('pending', 'in_transit') OR is_awaiting_replacement;
CREATE INDEX payouts_pending ON payouts (payment_date, id) WHERE status = 'pending';
CREATE INDEX payouts_awaiting_replacement ON payouts (failed_at, id) WHERE is_awaiting_replacement;

CREATE TYPE charge_reason AS ENUM ('short_pay', 'unpaid_invoice', 'bounced_payment');

CREATE TABLE charges (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    invoice_id uuid NOT NULL REFERENCES receivables,
    reason charge_reason NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    outstanding_cents bigint NOT NULL CHECK (outstanding_cents BETWEEN 0 AND amount_cents),
    created_at timestamptz NOT NULL
);

CREATE INDEX charges_by_carrier ON charges (carrier_id, created_at, id);
CREATE INDEX charges_by_invoice ON charges (invoice_id);

-- A deduction from an advance, or a repayment that staff recorded.
CREATE TABLE charge_collections (
    id uuid PRIMARY KEY,
    charge_id uuid NOT NULL REFERENCES charges,
    payout_id uuid REFERENCES payouts,
    repayment_reference text,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    created_at timestamptz NOT NULL,
    CHECK ((payout_id IS NULL) <> (repayment_reference IS NULL))
);

CREATE INDEX charge_collections_by_payout ON charge_collections (payout_id);
CREATE INDEX charge_collections_by_charge ON charge_collections (charge_id);

CREATE TYPE ach_file_status AS ENUM ('exported', 'settled', 'voided');

CREATE TABLE ach_files (
    id uuid PRIMARY KEY,
    status ach_file_status NOT NULL DEFAULT 'exported',
    -- In Eastern time, as the file header has it.
    created_on date NOT NULL,
    file_id_modifier text NOT NULL,
    effective_date date NOT NULL,
    entry_count integer NOT NULL,
    total_cents bigint NOT NULL,
    encrypted_content bytea NOT NULL,
    created_at timestamptz NOT NULL,
    closed_at timestamptz,
    void_reason text,
    UNIQUE (created_on, file_id_modifier),
    CHECK ((status = 'exported') = (closed_at IS NULL)),
    CHECK ((status = 'voided') = (void_reason IS NOT NULL))
);

CREATE INDEX ach_files_by_time ON ach_files (created_at, id);
CREATE INDEX ach_files_exported ON ach_files (id) WHERE status = 'exported';

CREATE SEQUENCE ach_trace_sequence MAXVALUE 9999999 CYCLE;

CREATE TABLE ach_entries (
    file_id uuid NOT NULL REFERENCES ach_files,
    trace_number text NOT NULL,
    payout_id uuid NOT NULL REFERENCES payouts,
    is_voided boolean NOT NULL DEFAULT false,
    PRIMARY KEY (file_id, trace_number)
);

CREATE UNIQUE INDEX ach_entries_one_per_payout ON ach_entries (payout_id) WHERE NOT is_voided;
CREATE INDEX ach_entries_by_trace_number ON ach_entries (trace_number);

CREATE TYPE ach_notice_outcome AS ENUM (
    'returned', 'change', 'unknown_trace', 'amount_mismatch', 'voided_file', 'already_returned'
);

-- A return or notification of change from the bank. Staff resolve each one but an applied return.
CREATE TABLE ach_notices (
    id uuid PRIMARY KEY,
    code text NOT NULL,
    original_trace_number text NOT NULL,
    amount_cents bigint NOT NULL,
    receiver_name text NOT NULL,
    -- The last four characters of each number in a notification of change.
    masked_corrected_data text,
    outcome ach_notice_outcome NOT NULL,
    payout_id uuid REFERENCES payouts,
    created_at timestamptz NOT NULL,
    resolution text,
    is_resolved boolean NOT NULL GENERATED ALWAYS AS (outcome = 'returned' OR resolution IS NOT NULL) STORED,
    UNIQUE (original_trace_number, code, amount_cents)
);

CREATE INDEX ach_notices_by_time ON ach_notices (is_resolved, created_at, id);

CREATE TABLE reconciliation_runs (
    id uuid PRIMARY KEY,
    created_at timestamptz NOT NULL,
    discrepancy_count integer NOT NULL,
    -- [{check, subjectId, expectedCents, actualCents}]
    discrepancies jsonb NOT NULL,
    -- [{account, balanceCents}]
    account_balances jsonb NOT NULL
);

CREATE INDEX reconciliation_runs_by_time ON reconciliation_runs (created_at, id);
