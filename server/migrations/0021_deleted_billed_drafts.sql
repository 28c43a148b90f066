-- The load of a deleted draft that the carrier had billed itself. The debtor still holds that bill,
-- so a later invoice for the load is flagged to staff.
ALTER TABLE deleted_invoices ADD COLUMN billed_load_key text;

CREATE INDEX deleted_invoices_by_billed_load ON deleted_invoices (carrier_id, billed_load_key)
    WHERE billed_load_key IS NOT NULL;
