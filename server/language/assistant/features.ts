import {hasAccents, type Word, wordOf} from '../words';
import {MONEY} from './budget';
import {notionsIn} from './notions';
import {ORDER_CODE} from './references';
import {spelledOut} from './shorthand';

const MOST_WORDS = 120;
const FARTHEST_PAIR = 2;
/** Vietnamese asks around the thing, "còn … không", so these pair up at any distance. */
const FRAME = new Set(
  'co con het khong chua duoc da roi nao sao hay muon mua doi bi nen'.split(' '),
);
const NOTION_WEIGHT = 3;
const PARTICLES = new Set('ạ nhé nhe nha nhỉ nhi ơi oi vậy dạ'.split(' '));
const POLITENESS = /\b(cho|xin) (\p{L}+ )?h[oỏ]i\b(?=.*\p{L})/giu;

const [FIRST, LAST, LENGTH, ACCENTED, NEXT, LATER, LETTERS, FRAMED, NOTION] = [
  1, 2, 3, 4, 5, 6, 7, 8, 9,
];

function mix(hash: number, value: number): number {
  const mixed = Math.imul(hash * 31 + value, 0x9e3779b1);
  return Math.abs(mixed - Math.trunc(mixed / 0x800));
}

function hashOf(text: string, kind = 0): number {
  let hash = kind;
  for (let at = 0; at < text.length; at++) {
    hash = mix(hash, text.charCodeAt(at));
  }
  return hash;
}

function pairsOf(kind: number, hashes: number[]): number[] {
  return hashes.flatMap((hash, at) =>
    hashes.slice(at + 1).map(later => mix(mix(kind, hash), later)),
  );
}

/** The words that bear on what is asked, with one stand-in for every order code and one for money. */
export function tellingWordsOf(text: string): Word[] {
  const general = text
    .replace(POLITENESS, ' ')
    .replace(ORDER_CODE, ' qqc ')
    .replace(MONEY, ' qqm ');
  return spelledOut(general)
    .filter(word => !PARTICLES.has(word.text))
    .slice(-MOST_WORDS)
    .map(word => (/^\d/.test(word.plain) ? wordOf('0') : word));
}

/** Hashes of words with and without accents, of pairs, and of runs of letters, which survive a typo. */
export function featuresOf(words: Word[]): number[] {
  const hashes = words.map(({plain}) => hashOf(plain));
  const features = new Set([
    mix(FIRST, hashes[0] ?? 0),
    mix(LAST, hashes.at(-1) ?? 0),
    mix(LENGTH, Math.ceil(Math.log2(words.length + 1))),
  ]);
  words.forEach((word, at) => {
    const hash = hashes[at] ?? 0;
    features.add(hash).add(mix(mix(NEXT, hash), hashes[at + 1] ?? 0));
    for (const later of hashes.slice(at + 1, at + 1 + FARTHEST_PAIR)) {
      features.add(mix(mix(LATER, hash), later));
    }
    if (hasAccents(word)) {
      features.add(hashOf(word.letters + word.tone, ACCENTED));
    }
    for (let start = 0; word.plain.length > 3 && start + 3 <= word.plain.length; start++) {
      features.add(hashOf(word.plain.slice(start, start + 3), LETTERS));
    }
  });
  const frame = hashes.filter((_, at) => FRAME.has(words[at]?.plain ?? ''));
  const notions = notionsIn(words).map(notion => mix(NOTION, 1000 * notion));
  // What is listed again weighs more: a word says more than a pair, and a notion more than a word.
  return [...features].concat(
    [...new Set(hashes)],
    pairsOf(FRAMED, [...new Set(frame)]),
    pairsOf(NOTION, notions),
    ...Array<number[]>(NOTION_WEIGHT).fill(notions),
  );
}
