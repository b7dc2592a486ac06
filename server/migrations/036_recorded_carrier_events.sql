-- From a sheet or by hand, until the carrier reports the same thing under an id of its own.
ALTER TABLE carrier_events ADD recorded boolean NOT NULL DEFAULT false;
