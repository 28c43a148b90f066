-- As the load board wrote it. Only staff see it, to relay a call.
ALTER TABLE loads ADD COLUMN broker_phone text;
