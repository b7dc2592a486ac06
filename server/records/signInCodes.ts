import {type Queries, sql, type Transaction} from '../platform/database';

export interface SignInCode {
  id: string;
  codeHash: string;
  tries: number;
  used: boolean;
  createdAt: string;
}

/** Newest first. */
export function readCodesOfPhone(db: Queries, phone: string, since: Date): Promise<SignInCode[]> {
  return db.rows(sql`
    SELECT id, code_hash, tries, used, created_at FROM sign_in_codes
    WHERE phone = ${phone} AND created_at > ${since} ORDER BY created_at DESC, id DESC`);
}

/** Newest first. */
export function readCodesOfClient(
  db: Queries,
  client: string,
  since: Date,
): Promise<Pick<SignInCode, 'createdAt'>[]> {
  return db.rows(sql`
    SELECT created_at FROM sign_in_codes
    WHERE client = ${client} AND created_at > ${since} ORDER BY created_at DESC`);
}

export function insertCode(
  tx: Transaction,
  code: {id: string; phone: string; client: string; codeHash: string},
): void {
  tx.send(sql`
    INSERT INTO sign_in_codes (id, phone, client, code_hash, created_at)
    VALUES (${code.id}, ${code.phone}, ${code.client}, ${code.codeHash}, ${tx.now})`);
}

export function recordTry(tx: Transaction, id: string, right: boolean): void {
  tx.send(sql`UPDATE sign_in_codes SET tries = tries + 1, used = ${right} WHERE id = ${id}`);
}

/** One that someone has tried stays, so that it still counts towards the limits. */
export async function deleteUntriedCode(db: Queries, id: string): Promise<void> {
  await db.run(sql`DELETE FROM sign_in_codes WHERE id = ${id} AND tries = 0`);
}

export async function deleteCodesBefore(db: Queries, moment: Date): Promise<void> {
  await db.run(sql`DELETE FROM sign_in_codes WHERE created_at < ${moment}`);
}
