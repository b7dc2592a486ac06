import {withTone} from './syllables';
import {isSyllable, type Word, wordOf} from './words';

const MOST_READINGS = 16;

const TONE_KEYS: Record<string, string> = {
  s: '\u0301',
  f: '\u0300',
  r: '\u0309',
  x: '\u0303',
  j: '\u0323',
};

/** What a key does to the letters before it. The first that applies is taken. */
// prettier-ignore
const LETTER_KEYS: Record<string, [string, string][]> = {
  a: [['a', 'â']],
  d: [['d', 'đ']],
  e: [['e', 'ê']],
  o: [['o', 'ô']],
  w: [['qua', 'quă'], ['uo', 'ươ'], ['ua', 'ưa'], ['a', 'ă'], ['o', 'ơ'], ['u', 'ư']],
};

/** The syllable that a Telex keyboard would have made of these keys, or else the word itself. */
export function fromTelex(word: Word): Word {
  let letters = '';
  let tone = '';
  for (const key of word.text) {
    const change = LETTER_KEYS[key]?.find(([from]) => letters.includes(from));
    const mark = /[aăâeêioôơuưy]/.test(letters) ? TONE_KEYS[key] : undefined;
    if (mark && tone) {
      // A syllable has one tone, so `nars` is a foreign word.
      return word;
    }
    if (mark) {
      tone = mark;
    } else {
      letters = change ? letters.replace(...change) : letters + key;
    }
  }
  // One `w` is enough for both vowels of `tuwoi`.
  const made = wordOf(withTone(letters.replace(/ưo(?=.)/, 'ươ'), tone), word.glued);
  return made.text !== word.text && isSyllable(made.plain) ? made : word;
}

/**
 * What raw Telex may have meant, the fullest reading first. A word that `isReal` as typed may be a
 * foreign one among the rest, as in `ddieenj thoaij pro max`.
 */
export function telexReadings(typed: Word[], isReal: (word: Word) => boolean): Word[][] {
  let readings: Word[][] = [[]];
  for (const word of typed) {
    const read = fromTelex(word);
    const options = read !== word && isReal(word) ? [read, word] : [read];
    readings = readings
      .flatMap(reading => options.map(option => [...reading, option]))
      .slice(0, MOST_READINGS);
  }
  return readings.filter(reading => reading.some((word, at) => word !== typed[at]));
}

/** The reading with one `d` as `đ`, whose second key is often left out: `dieenj`, but not `door`. */
export function withOneStroke(reading: Word[], isReal: (at: number) => boolean): Word[][] {
  return reading.flatMap(({text, plain, glued}, at) =>
    text.startsWith('d') && isSyllable(plain) && !isReal(at)
      ? [reading.with(at, wordOf(`đ${text.slice(1)}`, glued))]
      : [],
  );
}
