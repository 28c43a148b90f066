-- Money that a debtor pays after an invoice was closed short.

ALTER TYPE allocation_kind ADD VALUE 'recovery';
ALTER TYPE ledger_transaction_kind ADD VALUE 'shortfall_recovery';
ALTER TYPE invoice_event_kind ADD VALUE 'shortfall_recovered';

ALTER TABLE receivables
    -- The part of shortfall_cents that the debtor has since paid.
    ADD COLUMN recovered_cents bigint NOT NULL DEFAULT 0,
    ADD CHECK (recovered_cents BETWEEN 0 AND shortfall_cents);

CREATE INDEX receivables_unrecovered_by_debtor ON receivables (debtor_id, invoice_date, invoice_id)
    WHERE shortfall_cents > recovered_cents;

ALTER TABLE payment_allocations
    -- The part of a recovery that reversed a write-off. The rest went to the carrier.
    ADD COLUMN write_off_cents bigint NOT NULL DEFAULT 0,
    ADD CHECK (write_off_cents BETWEEN 0 AND amount_cents);

ALTER TABLE payouts ADD COLUMN is_recovery boolean NOT NULL DEFAULT false;
