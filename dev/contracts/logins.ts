import {z} from 'zod';
import {deviceNameSchema, signInSchema} from '../../models/accounts';
import {phoneSchema} from '../../models/fields';
import {reviewedStoreSchema} from '../../models/operator';
import {route} from '../../models/route';

export const testSignInRoute = route({
  method: 'POST',
  path: '/dev/sign-in',
  summary: 'Sign in without a code, creating the account if it is new',
  access: 'guest',
  body: z.object({
    phone: phoneSchema,
    device: deviceNameSchema,
    operator: z.boolean().default(false),
  }),
  answer: signInSchema,
});

const storeLoginSchema = reviewedStoreSchema
  .pick({id: true, name: true, logoUrl: true, status: true, ownerPhone: true})
  .extend({province: z.string(), pendingOrders: z.int()});
export type StoreLogin = z.infer<typeof storeLoginSchema>;

export const storeLoginsRoute = route({
  method: 'GET',
  path: '/dev/stores',
  summary: 'Stores with their owners, the latest to get an order first',
  access: 'guest',
  answer: z.object({items: z.array(storeLoginSchema)}),
});
