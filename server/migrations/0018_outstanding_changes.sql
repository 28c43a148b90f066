-- The rows of each invoice date sum to the outstanding_cents of that date's receivables, so the aging
-- totals need not read every open receivable. Writers only append, and so never wait for each other.
-- A periodic job replaces the rows of each date with their sum.
CREATE TABLE outstanding_changes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    invoice_date date NOT NULL,
    change_cents bigint NOT NULL
);

CREATE FUNCTION record_outstanding_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO outstanding_changes (invoice_date, change_cents)
    SELECT invoice_date, sum(cents)
    FROM (VALUES (OLD.invoice_date, -OLD.outstanding_cents), (NEW.invoice_date, NEW.outstanding_cents))
        AS change (invoice_date, cents)
    GROUP BY invoice_date HAVING sum(cents) <> 0;
    RETURN NULL;
END $$;

-- Creating the trigger blocks writers until the migration commits, so the INSERT below misses no change.
CREATE TRIGGER receivables_record_outstanding_change AFTER INSERT OR UPDATE OR DELETE ON receivables
    FOR EACH ROW EXECUTE FUNCTION record_outstanding_change();

INSERT INTO outstanding_changes (invoice_date, change_cents)
SELECT invoice_date, sum(outstanding_cents) FROM receivables WHERE outstanding_cents > 0 GROUP BY invoice_date;
