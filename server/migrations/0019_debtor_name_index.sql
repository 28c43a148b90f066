-- A GIN index takes many rows faster through its pending list, but every search scans that list.
-- So the list is on, and each statement that writes debtors ends by merging it into the index.
ALTER INDEX debtors_distinctive_name_index SET (fastupdate = on);

-- SECURITY DEFINER, because only the index's owner may merge its list.
CREATE FUNCTION merge_pending_debtor_names() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM pg_catalog.gin_clean_pending_list('debtors_distinctive_name_index');
    RETURN NULL;
END $$;

CREATE TRIGGER debtors_merge_pending_names AFTER INSERT OR UPDATE ON debtors
    FOR EACH STATEMENT EXECUTE FUNCTION merge_pending_debtor_names();
