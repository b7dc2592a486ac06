import {randomBytes} from 'node:crypto';
import {type Database, lockName, sql} from '../../server/platform/database';

const tables = [
  sql`dev.installation (secret text NOT NULL, clock_lead bigint NOT NULL DEFAULT 0)`,
  sql`dev.files (name text PRIMARY KEY, bytes bytea NOT NULL)`,
  sql`dev.seeds (name text PRIMARY KEY)`,
  sql`dev.looped_lives (id uuid PRIMARY KEY)`,
  sql`dev.parcels (
    reference text PRIMARY KEY,
    number integer GENERATED ALWAYS AS IDENTITY (START 82741901),
    tracking_code text UNIQUE GENERATED ALWAYS AS ('VN' || number::text) STORED,
    cod_vnd bigint NOT NULL,
    cancelled boolean NOT NULL DEFAULT false)`,
  sql`dev.events (subject text, event_id text, event json NOT NULL, PRIMARY KEY (subject, event_id))`,
  sql`dev.purchases (
    receipt text PRIMARY KEY,
    number integer GENERATED ALWAYS AS IDENTITY (START 100001),
    user_id uuid NOT NULL,
    plan text NOT NULL,
    price bigint NOT NULL,
    paid_at timestamptz NOT NULL)`,
  sql`dev.wallet_payments (id uuid PRIMARY KEY, payment json NOT NULL)`,
  sql`dev.wallet_refunds (id uuid PRIMARY KEY, payment_id uuid NOT NULL, amount bigint NOT NULL)`,
];

/** Makes the schema in which the stand-ins remember things, and gives its random secret. */
export function openInstallation(database: Database): Promise<{secret: string}> {
  return database.transaction(tx => {
    lockName(tx, 'dev schema');
    tx.send(sql`CREATE SCHEMA IF NOT EXISTS dev`);
    tables.forEach(table => tx.send(sql`CREATE TABLE IF NOT EXISTS ${table}`));
    tx.send(sql`
      INSERT INTO dev.installation (secret) SELECT ${randomBytes(32).toString('hex')}::text
      WHERE NOT EXISTS (SELECT FROM dev.installation)`);
    return tx.one(sql`SELECT secret FROM dev.installation`);
  });
}
