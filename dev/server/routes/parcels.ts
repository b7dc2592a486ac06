import {sql} from '../../../server/platform/database';
import {serve} from '../../../server/routes/endpoint';
import {type CarriedParcel, parcelsRoute} from '../../contracts/partners';

const MOST_SHOWN = 30;

// A parcel's stage is what the carrier knows, which is more than the server does after a lost webhook.
export const parcelsEndpoint = serve(parcelsRoute, async ({context}) => ({
  items: await context.database.rows<CarriedParcel>(sql`
    SELECT p.tracking_code, p.cod_vnd, o.id AS order_id, o.code AS order_code,
      s.id <> o.id AS is_return, buyer.phone AS buyer_phone, owner.phone AS owner_phone,
      stores.name AS store, o.address ->> 'recipient' AS recipient,
      coalesce(
        (SELECT event ->> 'code' FROM dev.events
         WHERE subject = p.tracking_code AND event ->> 'code' <> 'cod_remitted'
         ORDER BY (event ->> 'at')::timestamptz DESC LIMIT 1),
        CASE WHEN p.cancelled THEN 'cancelled' ELSE 'booked' END) AS stage,
      (SELECT coalesce(sum((event ->> 'amountVnd')::bigint), 0)::bigint FROM dev.events
       WHERE subject = p.tracking_code) AS remitted_vnd
    FROM dev.parcels p JOIN shipments s USING (tracking_code) JOIN orders o ON o.id = s.order_id
      JOIN users buyer ON buyer.id = o.buyer_id
      JOIN stores ON stores.id = o.store_id JOIN users owner ON owner.id = stores.owner_id
    ORDER BY coalesce((SELECT r.created_at FROM returns r WHERE r.id = s.id), o.created_at) DESC
    LIMIT ${MOST_SHOWN}`),
}));
