CREATE INDEX invoices_paid_by_carrier ON invoices (carrier_id, debtor_paid_on) WHERE debtor_paid_on IS NOT NULL;
CREATE INDEX receivables_open_by_carrier ON receivables (carrier_id) WHERE outstanding_cents > 0;

-- Invoices that count as a carrier's revenue: those that the factor bought, which are on the
-- ledger, and drafts that the carrier billed itself.
CREATE VIEW billed_invoices AS
SELECT carrier_id, debtor_id, status, invoice_date, amount_cents, marked_paid_at,
       status <> 'draft' AS is_factored,
       -- Rounding can put the fee one cent above the reserve that pays it. The factor absorbs that cent.
       CASE WHEN status = 'draft' THEN 0 ELSE least(fee_cents, reserve_cents) END AS fee_cents
FROM invoices
WHERE status IN ('approved', 'funded', 'paid_by_debtor')
   OR (status = 'draft' AND coalesce(packet_shared_at, marked_sent_at, marked_paid_at) IS NOT NULL);
