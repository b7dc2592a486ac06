import {findUserByPhone} from '../../../server/records/users';
import {serve} from '../../../server/routes/endpoint';
import {startSession} from '../../../server/usecases/accounts/startSession';
import type {Context} from '../../../server/usecases/context';
import {setOperator} from '../../../server/usecases/operator/setOperator';
import {testSignInRoute} from '../../contracts/logins';

async function makeOperatorOnce(context: Context, phone: string): Promise<void> {
  const user = await findUserByPhone(context.database, phone);
  if (!user?.roles.includes('operator')) {
    await setOperator(context, phone, true);
  }
}

export const loginEndpoints = [
  serve(testSignInRoute, async ({context, body: {phone, operator}}) => {
    if (operator) {
      await makeOperatorOnce(context, phone);
    }
    return context.transaction(tx => startSession(context, tx, phone));
  }),
];
