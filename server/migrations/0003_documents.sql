CREATE TYPE document_type AS ENUM ('bol', 'rate_confirmation', 'invoice', 'receipt', 'other');

-- Load references are compared ignoring case, spaces and punctuation.
CREATE FUNCTION normalize_load_ref(load_ref text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN nullif(upper(regexp_replace(load_ref, '[^[:alnum:]]', '', 'g')), '');

CREATE TABLE documents (
    id uuid PRIMARY KEY,
    carrier_id uuid NOT NULL REFERENCES carriers,
    uploaded_by uuid NOT NULL REFERENCES users,
    type document_type NOT NULL,
    load_ref text,
    load_key text GENERATED ALWAYS AS (normalize_load_ref(load_ref)) STORED,
    -- The prefix of the uploaded files and their cached page images in the file store.
    storage_key text NOT NULL,
    -- The type of the download: several images are served as one PDF.
    media_type text NOT NULL,
    file_count integer NOT NULL CHECK (file_count > 0),
    page_count integer NOT NULL CHECK (page_count > 0),
    byte_count bigint NOT NULL,
    -- SHA-256 of the uploaded files, in order.
    content_hash bytea NOT NULL,
    -- Read from the text of a PDF at upload. Meaningful only while type is rate_confirmation.
    suggested_debtor_name text,
    suggested_debtor_id uuid REFERENCES debtors ON DELETE SET NULL,
    suggested_load_ref text,
    suggested_amount_cents bigint,
    suggested_charges jsonb,
    suggested_origin text,
    suggested_destination text,
    created_at timestamptz NOT NULL
);

CREATE INDEX documents_carrier_created_idx ON documents (carrier_id, created_at DESC, id DESC);
CREATE INDEX documents_carrier_load_idx ON documents (carrier_id, load_key, created_at DESC, id DESC);
CREATE INDEX documents_content_hash_idx ON documents (content_hash);
CREATE INDEX documents_uploaded_by_idx ON documents (uploaded_by);
CREATE INDEX documents_suggested_debtor_idx ON documents (suggested_debtor_id)
    WHERE suggested_debtor_id IS NOT NULL;
