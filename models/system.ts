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

export const openApiRoute = route({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This API, described from the schemas that validate its requests',
  access: 'guest',
  answer: z.record(z.string(), z.unknown()),
});
