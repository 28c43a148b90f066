-- Each invoice against its receivable, payouts, payment allocations and ledger entries.
WITH posted AS (
    SELECT invoice_id,
           sum(amount_cents) FILTER (WHERE account = 'debtor_receivable') AS receivable_cents,
           -sum(amount_cents) FILTER (WHERE account = 'reserve_held') AS reserve_cents,
           -sum(amount_cents) FILTER (WHERE account = 'fee_income') AS fee_cents,
           -sum(amount_cents) FILTER (WHERE account = 'payouts_payable') AS payable_cents,
           sum(amount_cents) FILTER (WHERE account = 'write_offs') AS write_off_cents
    FROM ledger_transactions JOIN ledger_entries ON transaction_id = id
    WHERE invoice_id IS NOT NULL
    GROUP BY invoice_id
), live_payouts AS (
    SELECT invoice_id,
           sum(amount_cents) FILTER (WHERE status <> 'paid') AS payable_cents,
           sum(amount_cents + charges_cents + fuel_cents) FILTER (WHERE kind = 'advance') AS advance_cents,
           count(*) FILTER (WHERE kind = 'advance' AND status = 'paid') AS paid_advance_count,
           sum(amount_cents) FILTER (
               WHERE kind = 'reserve_release' AND credited_payment_id IS NULL AND NOT is_reversed
           ) AS release_cents,
           sum(amount_cents + charges_cents) FILTER (WHERE is_recovery AND NOT is_reversed) AS recovery_cents
    FROM payouts
    WHERE status <> 'failed' OR is_awaiting_replacement
    GROUP BY invoice_id
), applied AS (
    SELECT invoice_id,
           sum(allocation.amount_cents) FILTER (WHERE kind = 'invoice') AS paid_cents,
           sum(allocation.amount_cents) FILTER (WHERE kind = 'recovery') AS recovered_cents,
           sum(write_off_cents) AS write_off_cents
    FROM payment_allocations allocation JOIN debtor_payments payment ON payment.id = payment_id
    WHERE kind IN ('invoice', 'recovery') AND reversed_at IS NULL
    GROUP BY invoice_id
), charged AS (
    SELECT invoice_id, sum(amount_cents) AS shortfall_cents FROM charges
    WHERE reason IN ('short_pay', 'unpaid_invoice')
    GROUP BY invoice_id
)
SELECT name AS "check!", subject_id AS "subject_id!", expected::bigint AS "expected_cents!", actual::bigint AS "actual_cents!"
FROM invoices invoice
LEFT JOIN receivables receivable ON receivable.invoice_id = invoice.id
LEFT JOIN posted ON posted.invoice_id = invoice.id
LEFT JOIN live_payouts ON live_payouts.invoice_id = invoice.id
LEFT JOIN applied ON applied.invoice_id = invoice.id
LEFT JOIN charged ON charged.invoice_id = invoice.id
CROSS JOIN LATERAL (
    SELECT invoice.id AS subject_id,
           invoice.status IN ('approved', 'funded', 'paid_by_debtor') AS is_factored,
           invoice.status IN ('approved', 'funded') AS is_open,
           invoice.status = 'paid_by_debtor' AS is_closed
) state
CROSS JOIN LATERAL (
    VALUES
        ('invoice_amount', CASE WHEN is_factored THEN invoice.amount_cents END, receivable.amount_cents),
        ('invoice_is_open', is_open::integer, (receivable.outstanding_cents > 0)::integer),
        ('invoice_is_funded', (invoice.funded_at IS NOT NULL AND invoice.status <> 'approved')::integer,
            live_payouts.paid_advance_count),
        ('invoice_advance', CASE WHEN is_factored THEN invoice.advance_cents END, live_payouts.advance_cents),
        ('invoice_release',
            CASE WHEN is_closed THEN greatest(invoice.reserve_cents - invoice.fee_cents, 0) - withheld_cents END,
            live_payouts.release_cents),
        ('invoice_payments', applied.paid_cents, receivable.paid_cents),
        ('invoice_shortfall', CASE WHEN is_closed THEN receivable.shortfall_cents - receivable.recovered_cents END,
            invoice.shortfall_cents),
        ('invoice_recoveries', applied.recovered_cents, receivable.recovered_cents),
        ('invoice_recovery_credits', applied.recovered_cents - applied.write_off_cents, live_payouts.recovery_cents),
        ('invoice_ledger_write_off',
            receivable.shortfall_cents - withheld_cents - coalesce(charged.shortfall_cents, 0)
                - coalesce(applied.write_off_cents, 0),
            posted.write_off_cents),
        ('invoice_ledger_receivable', receivable.outstanding_cents, posted.receivable_cents),
        ('invoice_ledger_reserve', CASE WHEN is_open THEN invoice.reserve_cents - withheld_cents END,
            posted.reserve_cents),
        ('invoice_ledger_fee', CASE WHEN is_closed THEN least(invoice.fee_cents, invoice.reserve_cents) END,
            posted.fee_cents),
        ('invoice_ledger_payable', live_payouts.payable_cents, posted.payable_cents)
) figure (name, expected_or_null, actual_or_null)
CROSS JOIN LATERAL (SELECT coalesce(expected_or_null, 0), coalesce(actual_or_null, 0)) comparison (expected, actual)
WHERE expected <> actual
LIMIT 1000
