import {type MemberDeal, MOST_DEALS_COUNTED} from '../../models/memberships';
import {type Queries, sql} from '../platform/database';

export type DealRank = [discount: number, position: number];

const deals = sql`search_entries WHERE on_sale AND member_discount IS NOT NULL`;

/** Each `image` is still an id. */
export function readMemberDeals(
  db: Queries,
  [discount, position]: DealRank,
  take: number,
): Promise<(MemberDeal & {rank: DealRank})[]> {
  return db.rows(sql`
    SELECT p.id, p.title, p.image_ids[1] AS image, s.name AS store_name, best.*,
      json_build_array(e.member_discount, e.position) AS rank
    FROM (
      SELECT product_id, member_discount, position
      FROM ${deals} AND (member_discount, position) < (${discount}, ${position})
      ORDER BY member_discount DESC, position DESC LIMIT ${take}
    ) e JOIN products p ON p.id = e.product_id JOIN stores s ON s.id = p.store_id,
    LATERAL (
      SELECT variant_id, label, price, member_price
      FROM variants JOIN stock_levels ON variant_id = id
      WHERE product_id = p.id AND NOT archived AND member_price IS NOT NULL
      ORDER BY available > 0 DESC, member_price::numeric / price, position LIMIT 1) best
    ORDER BY e.member_discount DESC, e.position DESC`);
}

export async function countMemberDeals(db: Queries): Promise<number> {
  const {count} = await db.one<{count: number}>(sql`
    SELECT count(*) FROM (SELECT FROM ${deals} LIMIT ${MOST_DEALS_COUNTED}) counted`);
  return count;
}
