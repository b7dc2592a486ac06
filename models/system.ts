import {z} from 'zod';
import {momentSchema} from './fields';
import {route} from './route';

export const healthRoute = route({
  method: 'GET',
  path: '/health',
  summary: "Answers, with the server's time, while the database does",
  access: 'guest',
  answer: z.object({now: momentSchema}),
});

const contactSchema = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
});
export type Contact = z.infer<typeof contactSchema>;

export const aboutRoute = route({
  method: 'GET',
  path: '/about',
  summary: 'Who runs this market, its identity provider if it has one, and whether it has streams',
  access: 'guest',
  answer: z.object({
    contact: contactSchema,
    identityProvider: z.string().nullable(),
    live: z.boolean(),
  }),
});

export const openApiRoute = route({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This API, described from the schemas that validate its requests',
  access: 'guest',
  answer: z.record(z.string(), z.unknown()),
});
