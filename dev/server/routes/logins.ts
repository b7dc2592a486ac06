import {sql} from '../../../server/platform/database';
import {shortProvinceName} from '../../../server/records/places';
import {findOrCreateUser, findUserByPhone} from '../../../server/records/users';
import {serve} from '../../../server/routes/endpoint';
import {startSession} from '../../../server/usecases/accounts/startSession';
import type {Context} from '../../../server/usecases/context';
import {setOperator} from '../../../server/usecases/operator/setOperator';
import {pictureUrl} from '../../../server/usecases/steps/pictures';
import {type StoreLogin, storeLoginsRoute, testSignInRoute} from '../../contracts/logins';
import {factories} from '../../demo/factories';

const MOST_STORES_SHOWN = 30;

type StoreRow = Omit<StoreLogin, 'logoUrl' | 'province'> & {
  logoId: string | null;
  provinceCode: string;
};

async function readStoreLogins(context: Context): Promise<StoreLogin[]> {
  const rows = await context.database.rows<StoreRow>(sql`
    SELECT s.id, s.name, s.logo_id, s.status, s.province_code, u.phone AS owner_phone,
      count(*) FILTER (WHERE o.status = 'pending') AS pending_orders
    FROM stores s JOIN users u ON u.id = s.owner_id LEFT JOIN orders o ON o.store_id = s.id
    GROUP BY s.id, u.id
    ORDER BY max(o.created_at) DESC NULLS LAST, s.status = 'pending' DESC,
      array_position(${factories.map(({phone}) => phone)}::text[], u.phone), s.id DESC
    LIMIT ${MOST_STORES_SHOWN}`);
  return rows.map(({logoId, provinceCode, ...store}) => ({
    ...store,
    logoUrl: logoId && pictureUrl(context, logoId),
    province: shortProvinceName(provinceCode),
  }));
}

async function makeOperatorOnce(context: Context, phone: string): Promise<void> {
  const user = await findUserByPhone(context.database, phone);
  if (!user?.roles.includes('operator')) {
    await setOperator(context, phone, true);
  }
}

export const loginEndpoints = [
  serve(testSignInRoute, async ({context, body: {phone, operator, device}}) => {
    if (operator) {
      await makeOperatorOnce(context, phone);
    }
    return context.transaction(async tx =>
      startSession(context, tx, await findOrCreateUser(tx, phone, context.language), device),
    );
  }),
  serve(storeLoginsRoute, async ({context}) => ({items: await readStoreLogins(context)})),
];
