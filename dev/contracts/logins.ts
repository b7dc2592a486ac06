import {z} from 'zod';
import {signInSchema} from '../../models/accounts';
import {phoneSchema} from '../../models/fields';
import {route} from '../../models/route';

export const testSignInRoute = route({
  method: 'POST',
  path: '/dev/sign-in',
  summary: 'Sign in without a code, creating the account if it is new',
  access: 'guest',
  body: z.object({phone: phoneSchema, operator: z.boolean().default(false)}),
  answer: signInSchema,
});
