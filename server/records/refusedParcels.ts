import {type Queries, type Sql, sql, type Transaction} from '../platform/database';

export interface Refuser {
  buyerId: string;
  phoneHash: string;
  since: Date;
}

function refusedOrders({buyerId, since}: Refuser): Sql {
  return sql`orders
    WHERE buyer_id = (SELECT ${buyerId}::uuid) AND refused_at > (SELECT ${since}::timestamptz)`;
}

/** By this account, and by deleted ones that had its phone. */
export function countRefusedParcels(db: Queries, refuser: Refuser): Promise<number> {
  return db.run(sql`
    SELECT FROM ${refusedOrders(refuser)}
    UNION ALL SELECT FROM former_refusals
    WHERE phone_hash = ${refuser.phoneHash} AND refused_at > ${refuser.since}`);
}

export function keepRefusals(tx: Transaction, refuser: Refuser): void {
  tx.send(sql`
    INSERT INTO former_refusals (phone_hash, refused_at)
    SELECT ${refuser.phoneHash}, refused_at FROM ${refusedOrders(refuser)}`);
}

export async function deleteRefusalsUntil(db: Queries, until: Date): Promise<void> {
  await db.run(sql`DELETE FROM former_refusals WHERE refused_at <= ${until}`);
}
