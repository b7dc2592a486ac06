import {found} from '../../../models/refusals';
import {sql} from '../../../server/platform/database';
import {serve} from '../../../server/routes/endpoint';
import {type RecentPayment, recentPaymentsRoute, walletBillRoute} from '../../contracts/payments';

const MOST_SHOWN = 20;

export const paymentEndpoints = [
  serve(recentPaymentsRoute, async ({context}) => ({
    items: await context.database.rows<RecentPayment>(sql`
      SELECT p.id, p.checkout_id, p.channel, p.amount, p.reference, o.order_codes, o.buyer_phone,
        CASE p.status WHEN 'replaced' THEN 'closed' ELSE p.status END AS status
      FROM (SELECT * FROM payments ORDER BY id DESC LIMIT ${MOST_SHOWN}) p,
        LATERAL (
          SELECT string_agg(code, ', ' ORDER BY code) AS order_codes, min(users.phone) AS buyer_phone
          FROM orders JOIN users ON users.id = buyer_id WHERE checkout_id = p.checkout_id) o
      ORDER BY p.id DESC`),
  })),
  serve(walletBillRoute, async ({context, params}) => {
    const row = await context.database.row<{payment: unknown}>(sql`
      SELECT payment FROM dev.wallet_payments WHERE id = ${params.paymentId}`);
    return walletBillRoute.answer.parse(found(row).payment);
  }),
];
