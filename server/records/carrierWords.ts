import type {CarrierWord} from '../../models/operatorShipping';
import {type Queries, sql, type Transaction} from '../platform/database';

export function readCarrierWords(db: Queries): Promise<CarrierWord[]> {
  return db.rows(sql`SELECT word, step FROM carrier_words ORDER BY word`);
}

export function putCarrierWord(tx: Transaction, {word, step}: CarrierWord): void {
  tx.send(sql`
    INSERT INTO carrier_words (word, step) VALUES (${word}, ${step})
    ON CONFLICT (word) DO UPDATE SET step = excluded.step`);
}

export function readUnknownWords(
  db: Queries,
  sheetId: string,
  take: number,
): Promise<{word: string; rows: number}[]> {
  return db.rows(sql`
    SELECT detail AS word, count(*) AS rows FROM sheet_findings
    WHERE sheet_id = ${sheetId} AND outcome = 'unknown_status'
    GROUP BY detail ORDER BY 2 DESC, 1 LIMIT ${take}`);
}
