-- Each carrier's running balances against the ledger, and its charges against their collections.
WITH posted AS (
    SELECT carrier_id,
           sum(amount_cents) FILTER (WHERE account = 'fuel_balance') AS fuel_cents,
           sum(amount_cents) FILTER (WHERE account = 'carrier_charges') AS charges_cents
    FROM ledger_transactions JOIN ledger_entries ON transaction_id = id
    WHERE account IN ('fuel_balance', 'carrier_charges')
    GROUP BY carrier_id
), open_charges AS (
    SELECT carrier_id, sum(outstanding_cents) AS charges_cents FROM charges GROUP BY carrier_id
)
SELECT name AS "check!", subject_id AS "subject_id!", expected::bigint AS "expected_cents!", actual::bigint AS "actual_cents!"
FROM (
    SELECT name, carrier_id, coalesce(expected, 0), coalesce(actual, 0)
    FROM posted
    FULL JOIN carrier_balances balance USING (carrier_id)
    FULL JOIN open_charges USING (carrier_id)
    CROSS JOIN LATERAL (
        VALUES
            ('carrier_fuel_balance', posted.fuel_cents, balance.fuel_cents),
            ('carrier_charges_balance', posted.charges_cents, balance.charges_cents),
            ('carrier_ledger_charges', open_charges.charges_cents, posted.charges_cents)
    ) figure (name, expected, actual)
    UNION ALL
    SELECT 'charge_collections', id, amount_cents - outstanding_cents,
           (SELECT coalesce(sum(amount_cents), 0) FROM charge_collections WHERE charge_id = charges.id)
    FROM charges
    UNION ALL
    SELECT 'payout_charges', id, charges_cents,
           (SELECT coalesce(sum(amount_cents), 0) FROM charge_collections
            WHERE payout_id = coalesce(payouts.original_payout_id, payouts.id))
    FROM payouts WHERE charges_cents > 0
) comparison (name, subject_id, expected, actual)
WHERE expected <> actual
LIMIT 1000
