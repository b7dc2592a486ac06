import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import type {Route} from '../../../models/route';
import type {MemoryServer} from '../support/MemoryServer';

const models = join(__dirname, '../../../models');

/** One id for every sample, so that they refer to each other. */
export const sampleId = randomUUID();

const texts = {
  uuid: () => sampleId,
  'date-time': () => new Date().toISOString(),
  date: () => new Date().toISOString().slice(0, 10),
};

/** The fullest value: every field given, and one item in every list. */
function sampleOf(schema: any, name = ''): unknown {
  if (name === 'nextCursor') {
    return null;
  }
  const {type, format, properties = {}, anyOf = schema.oneOf} = schema;
  if (anyOf) {
    return sampleOf(anyOf[0], name);
  }
  if (schema.enum || 'const' in schema) {
    return schema.enum?.[0] ?? schema.const;
  }
  switch ([type].flat()[0]) {
    case 'object':
      return Object.fromEntries([
        ...(schema.propertyNames?.enum ?? []).map(key => [
          key,
          sampleOf(schema.additionalProperties),
        ]),
        ...Object.entries(properties).map(([key, field]) => [key, sampleOf(field, key)]),
      ]);
    case 'array':
      return [sampleOf(schema.items, name)];
    case 'string':
      return texts[format]?.() ?? (/url$/i.test(name) ? 'https://market.test/sample' : 'Mẫu');
    case 'boolean':
      return false;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

export function sampleAnswer(route: Route): any {
  return sampleOf(z.toJSONSchema(route.answer, {unrepresentable: 'any'}));
}

/** Answers from its contract every route that the server has no handler for. */
export function serveSamples(server: MemoryServer) {
  readdirSync(models)
    .flatMap(file => Object.values<Partial<Route>>(require(join(models, file))))
    .filter((route): route is Route => !!route?.method && !server.serves(route as Route))
    .forEach(route => server.on(route, () => sampleAnswer(route)));
}
