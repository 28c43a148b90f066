CREATE INDEX payouts_started_transfers ON payouts (id) WHERE status = 'in_transit' AND method <> 'ach';

-- Wires and instant payments that have no reference yet. The audit log says who started each, and when.
CREATE VIEW started_transfers AS
SELECT payout.id AS payout_id,
       coalesce(start.created_at, payout.created_at) AS started_at,
       start.actor_id AS staff_user_id
FROM payouts payout
LEFT JOIN LATERAL (
    SELECT created_at, actor_id FROM audit_log
    WHERE subject_id = payout.id AND action = 'payout.transfer_started'
    ORDER BY id DESC LIMIT 1
) start ON true
WHERE payout.status = 'in_transit' AND payout.method <> 'ach';
