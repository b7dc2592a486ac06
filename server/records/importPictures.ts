import {type Queries, sql, type Transaction} from '../platform/database';

interface ProductLinks {
  productId: string;
  line: number;
  links: string[];
  /** Whether it goes on sale once it has a picture. */
  publish: boolean;
}

export type WantedPictures = ProductLinks & Record<'importId' | 'storeId' | 'ownerId', string>;

export function wantPictures(tx: Transaction, importId: string, wanted: ProductLinks[]): void {
  tx.send(sql`
    INSERT INTO import_pictures (product_id, line, links, publish, import_id, due_at)
    SELECT DISTINCT ON ("productId") *, ${importId}::uuid, ${tx.now}::timestamptz
    FROM json_to_recordset(${JSON.stringify(wanted)})
      AS given ("productId" uuid, line integer, links text[], publish boolean)
    ON CONFLICT (product_id) DO UPDATE
    SET import_id = excluded.import_id, line = excluded.line, links = excluded.links,
      due_at = excluded.due_at`);
}

/** The top rows of every file come first, so a short file does not wait for a long one. */
export function claimWantedPictures(
  db: Queries,
  now: Date,
  until: Date,
  take: number,
): Promise<WantedPictures[]> {
  return db.rows(sql`
    UPDATE import_pictures w SET due_at = ${until}
    FROM imports i JOIN stores s ON s.id = i.store_id
    WHERE i.id = w.import_id AND w.product_id = ANY (ARRAY(
      SELECT product_id FROM import_pictures WHERE due_at <= ${now}
      ORDER BY line LIMIT ${take} FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING w.product_id, w.import_id, w.line, w.links, w.publish, i.store_id, s.owner_id`);
}

/** False when a later import has taken the product over, or another server has finished it. */
export async function deleteWantedPictures(
  tx: Transaction,
  wanted: WantedPictures,
): Promise<boolean> {
  const deleted = await tx.run(sql`
    DELETE FROM import_pictures
    WHERE product_id = ${wanted.productId} AND import_id = ${wanted.importId}`);
  return deleted > 0;
}
