-- A queued mail keeps one Message-ID across its attempts.
UPDATE jobs SET payload = payload || jsonb_build_object('id', gen_random_uuid())
WHERE status <> 'done' AND payload ->> 'kind' = 'send_mail';
