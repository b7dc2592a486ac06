-- What applying a sheet does beyond its rows.
ALTER TABLE sheet_uploads ADD warning jsonb;
