import {type Queries, sql} from '../platform/database';

/**
 * The products whose stock has moved since sales were last counted. A movement is dated when its
 * transaction begins and seen when it commits, so this looks a little further back.
 */
export async function readProductsToRecount(db: Queries): Promise<string[]> {
  const {since} = await db.one<{since: string}>(sql`
    SELECT until - interval '2 minutes' AS since FROM sales_counted`);
  const moved = await db.rows<{productId: string}>(sql`
    SELECT DISTINCT (SELECT product_id FROM variants WHERE id = variant_id) AS product_id
    FROM stock_ledger WHERE at >= ${since} AND reason <> 'listed' GROUP BY variant_id`);
  return moved.map(row => row.productId);
}

export async function markSalesCounted(db: Queries, until: Date): Promise<void> {
  await db.run(sql`UPDATE sales_counted SET until = ${until}`);
}
