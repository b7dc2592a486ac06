import {z} from 'zod';
import {momentSchema, phoneSchema} from '../../models/fields';
import {pageOf, pageQuerySchema} from '../../models/paging';
import {route} from '../../models/route';
import {DAY, MINUTE} from '../../models/time';

const LONGEST_JUMP_MINUTES = (10 * 365 * DAY) / MINUTE;

const smsSchema = z.object({phone: z.string(), text: z.string(), at: momentSchema});
export type SentSms = z.infer<typeof smsSchema>;

export const smsRoute = route({
  method: 'GET',
  path: '/dev/sms',
  summary: 'The messages sent to one phone, or to all, newest first',
  access: 'guest',
  query: pageQuerySchema.extend({phone: phoneSchema.optional()}),
  answer: pageOf(smsSchema),
});

export const advanceClockRoute = route({
  method: 'POST',
  path: '/dev/clock',
  summary: 'Move the clock forward and run all that is due',
  access: 'guest',
  body: z.object({advanceMinutes: z.number().min(0).max(LONGEST_JUMP_MINUTES)}),
  answer: z.object({now: momentSchema}),
});

const faultsSchema = z.object({
  ai: z.boolean(),
  carrier: z.boolean(),
  identity: z.boolean(),
  payments: z.boolean(),
});
export type Faults = z.infer<typeof faultsSchema>;

export const faultsRoute = route({
  method: 'GET',
  path: '/dev/faults',
  summary: 'Which stand-ins are failing',
  access: 'guest',
  answer: faultsSchema,
});

export const setFaultsRoute = route({
  ...faultsRoute,
  method: 'PUT',
  summary: 'Make stand-ins fail or work. One left out stays as it is',
  body: faultsSchema.partial().strict(),
});
