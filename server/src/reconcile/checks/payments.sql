-- Each debtor payment's unapplied amount against its allocations and the ledger.
WITH posted AS (
    SELECT reference_id AS payment_id, -sum(amount_cents) AS unapplied_cents
    FROM ledger_transactions JOIN ledger_entries ON transaction_id = id
    WHERE account = 'unapplied_payments'
    GROUP BY reference_id
), allocated AS (
    SELECT payment_id, sum(amount_cents) AS amount_cents FROM payment_allocations GROUP BY payment_id
)
SELECT name AS "check!", subject_id AS "subject_id!", expected::bigint AS "expected_cents!", actual::bigint AS "actual_cents!"
FROM debtor_payments payment
LEFT JOIN posted ON posted.payment_id = payment.id
LEFT JOIN allocated ON allocated.payment_id = payment.id
CROSS JOIN LATERAL (
    VALUES
        ('payment_unapplied', payment.id,
            CASE WHEN reversed_at IS NULL THEN payment.amount_cents - coalesce(allocated.amount_cents, 0) ELSE 0 END,
            payment.unapplied_cents),
        ('payment_ledger_unapplied', payment.id, payment.unapplied_cents, coalesce(posted.unapplied_cents, 0))
) comparison (name, subject_id, expected, actual)
WHERE expected <> actual
LIMIT 1000
