import {z} from 'zod';
import {route} from './route';

/** In the order that a new operator takes them. */
export const startUpSteps = [
  'https',
  'shipping',
  'bankAccount',
  'transfers',
  'appStores',
  'appLinks',
  'firstStore',
  'firstProduct',
] as const;
export type StartUpStep = (typeof startUpSteps)[number];

export const startUpRoute = route({
  method: 'GET',
  path: '/operator/start-up',
  summary: 'What is still to be set before the market can trade in full',
  access: 'operator',
  answer: z.object({unset: z.array(z.enum(startUpSteps))}),
});
