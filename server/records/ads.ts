import type {CampaignInput} from '../../models/ads';
import {type Queries, sql, type Transaction} from '../platform/database';

export function putCampaign(
  tx: Transaction,
  campaign: CampaignInput & {id: string; storeId: string},
): void {
  const {id, storeId, productId, copy, budgetVnd, startsAt, endsAt, status} = campaign;
  tx.send(sql`
    INSERT INTO ad_campaigns (id, store_id, product_id, copy, budget, first_day, last_day, started_at)
    VALUES (${id}, ${storeId}, ${productId}, ${copy}, ${budgetVnd}, ${startsAt}, ${endsAt},
      ${status === 'running' ? tx.now : null})
    ON CONFLICT (id) DO UPDATE
    SET product_id = excluded.product_id, copy = excluded.copy, budget = excluded.budget,
      first_day = excluded.first_day, last_day = excluded.last_day, started_at = excluded.started_at`);
}

export function markEnded(tx: Transaction, id: string): void {
  tx.send(sql`UPDATE ad_campaigns SET ended_at = ${tx.now} WHERE id = ${id}`);
}

export function deleteCampaign(tx: Transaction, id: string): void {
  tx.send(sql`DELETE FROM ad_campaigns WHERE id = ${id}`);
}

export interface Sighting {
  campaignId: string;
  /** A digest of the network address. */
  guest: string;
  userId?: string;
  tapped: boolean;
}

/** Adds to a campaign's views and taps only what this person has not added before. */
export function countSighting(tx: Transaction, sighting: Sighting): void {
  const {campaignId, guest, userId, tapped} = sighting;
  const viewer = userId ?? guest;
  const tapAt = tapped ? tx.now : null;
  const known = sql`SELECT FROM ad_viewers WHERE campaign_id = ${campaignId} AND viewer = ${viewer}`;
  tx.send(sql`SELECT FROM ad_campaigns WHERE id = ${campaignId} FOR NO KEY UPDATE`);
  if (userId) {
    // A guest who signs in is still one person.
    tx.send(sql`
      UPDATE ad_viewers SET viewer = ${viewer}, user_id = ${userId}
      WHERE campaign_id = ${campaignId} AND viewer = ${guest} AND NOT EXISTS (${known})`);
  }
  tx.send(sql`
    UPDATE ad_campaigns SET views = views + (NOT EXISTS (${known}))::integer,
      taps = taps + (${tapped} AND NOT EXISTS (${known} AND first_tap_at IS NOT NULL))::integer
    WHERE id = ${campaignId}`);
  tx.send(sql`
    INSERT INTO ad_viewers AS held VALUES (${campaignId}, ${viewer}, ${userId}, ${tapAt}, ${tapAt})
    ON CONFLICT (campaign_id, viewer) DO UPDATE
    SET first_tap_at = least(held.first_tap_at, excluded.first_tap_at),
      last_tap_at = greatest(held.last_tap_at, excluded.last_tap_at)`);
}

/** A finished campaign needs only the users who tapped it, to go on telling its orders. */
export async function forgetViewersBefore(db: Queries, day: string): Promise<void> {
  await db.run(sql`
    DELETE FROM ad_viewers USING ad_campaigns c
    WHERE c.id = campaign_id AND c.last_day < ${day} AND (user_id IS NULL OR first_tap_at IS NULL)`);
}
