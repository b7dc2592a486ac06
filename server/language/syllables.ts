import {fold} from './fold';
import {hasAccents, isSyllable, type Word, wordOf} from './words';

const TONES = ['', '\u0301', '\u0323', '\u0300', '\u0309', '\u0303'];
/** A syllable that ends in a stop has the rising or the heavy tone. */
const TONES_OF_STOPS = TONES.slice(1, 3);

/** The vowels that can end a syllable, and those that can stand before its last consonant. */
const OPEN =
  `a e ê i o ô ơ u ư y ai ao au ay âu ây eo êu ia iu oa oe oi ôi ơi ua uê ui uơ uy ưa ưi ưu
  iêu yêu oai oao oay oeo uây uôi ươi ươu uya uyu`.split(/\s+/);
const CLOSED = 'a ă â e ê i o ô ơ u ư y iê yê oa oă oe oo uâ uê uô ươ uy uyê'.split(' ');

const PARTS = /^(qu|gi(?=[aeou])|[^aeiouy]*)([aeiouy]+)(.*)$/;
const WRONG_ONSET = /^(k[aou]|c[eiy]|n?gh[aou]|ng[ei])/;

/** The vowel that takes the tone is the first of these that the syllable has. */
const TONE_PLACES = [
  /[ăâêôơ]/,
  /ư/,
  /[aeiouy](?=[cmnpt])/,
  /a(?=[iy])/,
  /(?<!q)u|(?<!^g)i|[aeoy]/,
  /[iu]/,
];

export function withTone(letters: string, tone: string): string {
  const place = TONE_PLACES.find(vowel => vowel.test(letters)) ?? /$/;
  return letters.replace(place, vowel => vowel + tone).normalize('NFC');
}

const byPlain = (vowels: string[]): Map<string, string[]> =>
  new Map(vowels.map(fold).map(plain => [plain, vowels.filter(vowel => fold(vowel) === plain)]));
const [OPEN_BY_PLAIN, CLOSED_BY_PLAIN] = [byPlain(OPEN), byPlain(CLOSED)];

/** The ways in which Vietnamese spelling lets these letters be marked, and the tones they can take. */
function formsOf(plain: string): {letters: string[]; tones: string[]} {
  const [, onset = '', vowels = '', end = ''] =
    (isSyllable(plain) && !WRONG_ONSET.test(plain) && PARTS.exec(plain)) || [];
  const marked = (end ? CLOSED_BY_PLAIN : OPEN_BY_PLAIN).get(vowels) ?? [];
  const after = (first: string): string[] => marked.map(middle => first + middle + end);
  return {
    letters: onset === 'd' ? [...after('d'), ...after('đ')] : after(onset),
    tones: /^[cpt]/.test(end) ? TONES_OF_STOPS : TONES,
  };
}

/** Every well-formed syllable with these letters. */
export function accentingsOf({plain, glued}: Word): Word[] {
  const {letters, tones} = formsOf(plain);
  return letters.flatMap(marked => tones.map(tone => wordOf(withTone(marked, tone), glued)));
}

/** Whether Vietnamese can spell a syllable so. One with no accents may just have left them out. */
export function isWellFormed(word: Word): boolean {
  const {letters, tones} = formsOf(word.plain);
  return !hasAccents(word)
    ? letters.length > 0
    : tones.includes(word.tone) && letters.includes(word.letters.normalize('NFC'));
}

/** Whether a word has accents that no Vietnamese word can have, as `koác` and `quầnn` do. */
export function isMalformed(word: Word): boolean {
  return hasAccents(word) && !isWellFormed(word);
}
