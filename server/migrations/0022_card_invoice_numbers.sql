-- Vendors' invoice numbers are compared without a spreadsheet's number format: "48,213.00" is "48213".
-- Stored ones get the same form, or importing their statement again would bill them a second time.
CREATE FUNCTION pg_temp.remove_number_format(number text) RETURNS text LANGUAGE sql IMMUTABLE
    RETURN CASE WHEN number ~ '^([0-9]{1,3}(,[0-9]{3})+|[0-9]+)([.,]00?)?$'
                THEN replace(regexp_replace(number, '[.,]00?$', ''), ',', '')
                ELSE number END;

UPDATE fuel_transactions SET invoice_number = pg_temp.remove_number_format(invoice_number)
WHERE invoice_number ~ '[.,]';

-- Of the entries that become equal only one is changed, and none if one has that form already.
UPDATE card_statement_entries SET invoice_number = pg_temp.remove_number_format(invoice_number)
WHERE invoice_number ~ '[.,]' AND id IN (
    SELECT DISTINCT ON (last4, invoice_date, pg_temp.remove_number_format(invoice_number), lower(station_name), total_cents < 0) id
    FROM card_statement_entries
    ORDER BY last4, invoice_date, pg_temp.remove_number_format(invoice_number), lower(station_name), total_cents < 0,
             length(invoice_number)
);

DROP FUNCTION pg_temp.remove_number_format;
