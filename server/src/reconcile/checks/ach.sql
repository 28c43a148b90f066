-- Each ACH file against its payouts, and each payout's status against its file's.
SELECT name AS "check!", subject_id AS "subject_id!", expected::bigint AS "expected_cents!", actual::bigint AS "actual_cents!"
FROM (
    SELECT 'ach_file_total', file.id, file.total_cents, coalesce(sum(payout.amount_cents), 0)
    FROM ach_files file
    LEFT JOIN ach_entries entry ON entry.file_id = file.id
    LEFT JOIN payouts payout ON payout.id = entry.payout_id
    GROUP BY file.id
    UNION ALL
    SELECT 'payout_matches_ach_file', payout.id, 1,
           (CASE file.status
               -- A duplicate return that staff have closed is paid.
               WHEN 'exported' THEN payout.status IN ('in_transit', 'failed')
                   OR (payout.status = 'paid' AND payout.return_code IS NOT DISTINCT FROM 'R24')
               WHEN 'settled' THEN payout.status IN ('paid', 'failed')
               -- Outside a file, only a started wire or instant payment is in transit.
               ELSE payout.method IS DISTINCT FROM 'ach' AND (payout.status <> 'in_transit' OR (
                   payout.method IS NOT NULL AND payout.bank_account_id IS NOT NULL AND payout.provider_ref IS NULL
               ))
           END)::integer
    FROM payouts payout
    LEFT JOIN ach_entries entry ON entry.payout_id = payout.id AND NOT entry.is_voided
    LEFT JOIN ach_files file ON file.id = entry.file_id
) comparison (name, subject_id, expected, actual)
WHERE expected <> actual
LIMIT 1000
