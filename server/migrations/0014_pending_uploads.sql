-- An upload whose files are being written. The row is committed before the first write, and deleted
-- in the transaction that inserts the document, so one that stays names files that no document has.
CREATE TABLE pending_uploads (
    storage_key text PRIMARY KEY,
    created_at timestamptz NOT NULL
);
