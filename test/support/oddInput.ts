import fc from 'fast-check';
import {z} from 'zod';

/** A value that `JSON.stringify` cannot write, as the bytes that take its place. */
class Raw {
  constructor(readonly bytes: Buffer) {}
  toString = () => this.bytes.toString();
}

const STAND_IN = '"@raw@"';
const raw = (text: string) => new Raw(Buffer.from(text, 'latin1'));

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
/** How many more are drawn for each route, beside those that every text field gets. */
const DRAWN = Number(process.env.BAD_INPUT_CASES ?? 20);

const NOBODY = '01900000-0000-7000-8000-000000000000';

const brokenText = (text: string) => [`${text}\u0000a`, `a\ud800${text}`];

const forAnyField = [
  ...[null, true, '', ' ', 'constructor', '__proto__', "'%\\", '\u202e\u0301', NOBODY],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, raw('1e999'), raw('-0')],
  ...[[], [[]], [null], {}, raw('{"toString":1}'), Array(5000).fill(1)],
  ...['a'.repeat(20_000), raw('"a\xff\xc3"'), raw('['.repeat(6000) + ']'.repeat(6000))],
  raw(`${'{"a":'.repeat(2500)}1${'}'.repeat(2500)}`),
];

const forFormat = {
  date: ['0000-01-01', '9999-12-31', '2027-02-30'],
  'date-time': ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-01-01T23:59:60Z'],
};

/** What the schema allows at its very edges, and the first value beyond each. */
function edgesOf(schema, present) {
  const around = (limit?: number) => (limit === undefined ? [] : [limit - 1, limit, limit + 1]);
  const lengths = around(schema.maxLength ?? (schema.type === 'string' ? 200 : undefined));
  return [
    ...(schema.enum ?? []),
    ...(forFormat[schema.format] ?? []),
    ...around(schema.minimum),
    ...around(schema.maximum),
    ...lengths.flatMap(length => ['ệ'.repeat(length), 'a '.repeat(length).slice(0, length)]),
    ...around(schema.maxItems).map(count => Array(count).fill(present?.[0])),
    ...(schema.type === 'string' ? fc.sample(fc.string({unit: 'binary'}), {seed: SEED}) : []),
  ];
}

function branchesOf(schema) {
  const inner = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  return inner ? inner.flatMap(branchesOf) : [schema];
}

/** Something that may pass, for a part that the good call leaves out. */
function exampleOf(given) {
  const [schema] = branchesOf(given);
  const fields = Object.entries(schema.properties ?? {}).map(([key, part]) => [
    key,
    exampleOf(part),
  ]);
  const byType = {
    object: Object.fromEntries(fields),
    array: schema.items && [exampleOf(schema.items)],
    string: schema.format === 'uuid' ? NOBODY : '970436',
    boolean: true,
  };
  return (
    schema.const ?? schema.enum?.[0] ?? byType[schema.type] ?? Math.max(schema.minimum ?? 1, 1)
  );
}

function partsOf(schema): [string | number, object][] {
  const keyed = typeof schema.additionalProperties === 'object' && [NOBODY, 'a\u0000'];
  return [
    ...Object.entries<object>(schema.properties ?? {}),
    ...(schema.items ? [[0, schema.items]] : []),
    ...(keyed || []).map(key => [key, schema.additionalProperties]),
  ] as [string | number, object][];
}

/** Changes one part of a good call. */
interface Spoiling {
  /** Worked out only for those that are drawn, since some values are huge. */
  name(): string;
  isText: boolean;
  spoil(good): any;
}

function spoilingsIn(given, good, path: string): Spoiling[] {
  return branchesOf(given).flatMap(parent =>
    partsOf(parent).flatMap(([key, part]) => {
      const [name, present] = [`${path}.${key}`, good?.[key]];
      const replacing = (value: unknown, isText = false) => ({
        name: () => `${name} = ${String(JSON.stringify(value)).slice(0, 80)}`,
        isText,
        spoil: () => value,
      });
      const own = branchesOf(part).flatMap(schema => [
        ...edgesOf(schema, present).map(value => replacing(value)),
        ...(schema.type === 'string' && !schema.enum && !schema.format
          ? brokenText(present ?? '').map(value => replacing(value, true))
          : []),
      ]);
      const all = [
        ...[undefined, ...forAnyField].map(value => replacing(value)),
        ...own,
        ...spoilingsIn(part, present, name),
      ];
      return all.map(one => ({
        ...one,
        spoil(whole) {
          const copy = structuredClone(whole ?? exampleOf(parent));
          return Object.assign(copy, {[key]: one.spoil(copy[key])});
        },
      }));
    }),
  );
}

/** For every field that the schemas name, optional ones too. The same seed draws the same. */
export function spoilingsOf(schemas: (z.ZodType | undefined)[], good: object): Spoiling[] {
  const all = schemas.flatMap(schema =>
    schema ? spoilingsIn(z.toJSONSchema(schema, {io: 'input'}), good, '') : [],
  );
  const others = all.filter(one => !one.isText);
  const size = Math.min(DRAWN, others.length);
  const drawing = fc.shuffledSubarray(others, {minLength: size, maxLength: size});
  const [drawn] = fc.sample(drawing, {seed: SEED + all.length, numRuns: 1});
  return [...all.filter(one => one.isText), ...drawn];
}

/** The JSON of a spoiled call, if it holds something that must be written by hand. */
export function rawJsonOf(value: unknown) {
  let held: Raw | undefined;
  const text = JSON.stringify(value, (_, part) =>
    part instanceof Raw ? ((held = part), JSON.parse(STAND_IN)) : part,
  );
  const [before, after] = text.split(STAND_IN);
  return held && Buffer.concat([Buffer.from(before), held.bytes, Buffer.from(after)]);
}

export const brokenBodies = [
  ...['null', '7', '[]', '{"a', '\x00', '\xff\xfe{\x00}\x00', '{"__proto__":{"a":1}}'],
  '['.repeat(100_000) + ']'.repeat(100_000),
  `{"a":"${'a'.repeat(300_000)}"}`,
].map(text => Buffer.from(text, 'latin1'));

/** As they stand in an address. */
export const brokenInAddress = ['%00', '%ED%A0%80', '%ff%', 'a'.repeat(3000), '-1', NOBODY];
