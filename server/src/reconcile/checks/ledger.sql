-- Each transaction sums to zero, cash equals the money that came in less the money that went out,
-- and the aging total of each invoice date equals its receivables.
SELECT name AS "check!", subject_id AS "subject_id!", expected::bigint AS "expected_cents!", actual::bigint AS "actual_cents!"
FROM (
    SELECT 'ledger_transaction_sum', reference_id, 0, sum(amount_cents)
    FROM ledger_transactions JOIN ledger_entries ON transaction_id = id
    GROUP BY id
    UNION ALL
    SELECT 'ledger_cash', '00000000-0000-0000-0000-000000000000',
           (SELECT coalesce(sum(amount_cents), 0) FROM debtor_payments WHERE reversed_at IS NULL)
           + (SELECT coalesce(sum(amount_cents), 0) FROM charge_collections WHERE payout_id IS NULL)
           - (SELECT coalesce(sum(amount_cents), 0) FROM payment_allocations WHERE kind = 'refund')
           - (SELECT coalesce(sum(amount_cents), 0) FROM payouts WHERE status = 'paid'),
           coalesce(sum(amount_cents), 0)
    FROM ledger_transactions JOIN ledger_entries ON transaction_id = id
    WHERE account = 'cash' AND kind <> 'fuel_repayment'
    UNION ALL
    SELECT 'aging_total', '00000000-0000-0000-0000-000000000000', coalesce(receivable.cents, 0), coalesce(change.cents, 0)
    FROM (SELECT invoice_date, sum(outstanding_cents) AS cents FROM receivables WHERE outstanding_cents > 0 GROUP BY 1) receivable
    FULL JOIN (SELECT invoice_date, sum(change_cents) AS cents FROM outstanding_changes GROUP BY 1) change USING (invoice_date)
) comparison (name, subject_id, expected, actual)
WHERE expected <> actual
LIMIT 1000
