import {isSyllable, type Word, wordOf} from './words';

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

/** The vowel that takes the tone is the first of these that the syllable has. */
const TONE_PLACES = [
  /[ăâêôơ]/,
  /ư/,
  /[aeiouy](?=[cmnpt])/,
  /a(?=[iy])/,
  /(?<!q)u|(?<!^g)i|[aeoy]/,
  /[iu]/,
];

function withTone(letters: string, tone: string): string {
  const place = TONE_PLACES.find(vowel => vowel.test(letters)) ?? /$/;
  return letters.replace(place, vowel => vowel + tone).normalize('NFC');
}

/** The syllable that a Telex keyboard would have made of these keys, or else the word itself. */
export function fromTelex(word: Word): Word {
  let letters = '';
  let tone = '';
  for (const key of word.text) {
    const change = LETTER_KEYS[key]?.find(([from]) => letters.includes(from));
    const mark = /[aăâeêioôơuưy]/.test(letters) ? TONE_KEYS[key] : undefined;
    if (mark) {
      tone = mark;
    } else {
      letters = change ? letters.replace(...change) : letters + key;
    }
  }
  const made = wordOf(withTone(letters, tone), word.glued);
  return made.text !== word.text && isSyllable(made.plain) ? made : word;
}
