import pg from 'pg';

type Parser = (text: string) => unknown;

const {INT8, NUMERIC, DATE, TIMESTAMPTZ} = pg.types.builtins;
const parseMoment: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

function safeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`${text} is not a safe integer.`);
  }
  return value;
}

/** A moment in UTC, as our connections give it, needs only other punctuation. */
function isoMoment(text: string): string {
  const [, day, time, fraction = ''] = /^(.{10}) (.{8})(?:\.(\d{1,3})\d*)?\+00$/.exec(text) ?? [];
  return day ? `${day}T${time}.${fraction.padEnd(3, '0')}Z` : parseMoment(text).toISOString();
}

const parsers = new Map<number, Parser>([
  [INT8, safeInteger],
  [NUMERIC, safeInteger], // What sum() makes of bigint.
  [DATE, text => text],
  [TIMESTAMPTZ, isoMoment],
]);

export function parserOf(type: number): Parser {
  return parsers.get(type) ?? pg.types.getTypeParser(type);
}
