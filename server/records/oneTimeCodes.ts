import {type Queries, sql, type Transaction} from '../platform/database';

interface OneTimeCode {
  id: string;
  codeHash: string;
  tries: number;
  used: boolean;
  createdAt: string;
}

/** Newest first. */
export function readCodesOfHolder(
  db: Queries,
  holder: string,
  since: Date,
): Promise<OneTimeCode[]> {
  return db.rows(sql`
    SELECT id, code_hash, tries, used, created_at FROM one_time_codes
    WHERE holder = ${holder} AND created_at > ${since} ORDER BY created_at DESC, id DESC`);
}

/** Newest first. */
export function readCodesOfClient(
  db: Queries,
  client: string,
  since: Date,
): Promise<Pick<OneTimeCode, 'createdAt'>[]> {
  return db.rows(sql`
    SELECT created_at FROM one_time_codes
    WHERE client = ${client} AND created_at > ${since} ORDER BY created_at DESC`);
}

export function insertCode(
  tx: Transaction,
  code: {id: string; holder: string; client: string; codeHash: string},
): void {
  tx.send(sql`
    INSERT INTO one_time_codes (id, holder, client, code_hash, created_at)
    VALUES (${code.id}, ${code.holder}, ${code.client}, ${code.codeHash}, ${tx.now})`);
}

export function recordTry(tx: Transaction, id: string, right: boolean): void {
  tx.send(sql`UPDATE one_time_codes SET tries = tries + 1, used = ${right} WHERE id = ${id}`);
}

/** One that someone has tried stays, so that it still counts towards the limits. */
export async function deleteUntriedCode(db: Queries, id: string): Promise<void> {
  await db.run(sql`DELETE FROM one_time_codes WHERE id = ${id} AND tries = 0`);
}

export async function deleteCodesBefore(db: Queries, moment: Date): Promise<void> {
  await db.run(sql`DELETE FROM one_time_codes WHERE created_at < ${moment}`);
}
