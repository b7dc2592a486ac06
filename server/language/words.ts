import {LRUCache} from 'lru-cache';
import {fold} from './fold';

/** A syllable, a foreign word or a number. */
export interface Word {
  /** As written, in lower case. */
  text: string;
  plain: string;
  /** The tone mark, wherever it sat, so that `hoà` equals `hòa`. */
  tone: string;
  /** With every accent but the tone. */
  letters: string;
  /** No space parts it from the word before, as with the 15 of `iphone15`. */
  glued: boolean;
}

const WORD = /\p{L}[\p{L}\u0300-\u036f]{0,39}|\p{N}{1,40}/gu;
const TONES = /\u0300|\u0301|\u0303|\u0309|\u0323/g;
const THOUSANDS_MARK = /(?<=\d)[.,](?=000)/g;
const ONSETS = 'ngh?|[cgknpt]h|tr|qu|gi|[bcdghklmnprstvx]';
const ONSET = new RegExp(`^(${ONSETS})$`);
const SYLLABLE = new RegExp(`^(${ONSETS})?[aeiouy]{1,3}(ch|n[gh]|[cmnpt])?$`);

function tidy(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll('ð', 'đ').replace(THOUSANDS_MARK, '');
}

type Parts = Pick<Word, 'plain' | 'tone' | 'letters'>;

// Unicode's tables are slow, and a few thousand syllables make up nearly all that is written.
const accented = new LRUCache<string, Parts>({max: 4000});

function takeApart(text: string): Parts {
  const marked = text.normalize('NFD');
  const tone = marked.match(TONES)?.[0] ?? '';
  const parts = {plain: fold(text), tone, letters: marked.replace(TONES, '')};
  accented.set(text, parts);
  return parts;
}

export function wordOf(text: string, glued = false): Word {
  if (/^\w+$/.test(text)) {
    return {text, plain: text, tone: '', letters: text, glued};
  }
  const {plain, tone, letters} = accented.get(text) ?? takeApart(text);
  return {text, plain, tone, letters, glued};
}

export function wordsOf(text: string): Word[] {
  const tidied = tidy(text);
  let end = -1;
  return (tidied.match(WORD) ?? []).map(written => {
    const start = tidied.indexOf(written, end);
    const glued = start === end;
    end = start + written.length;
    return wordOf(written, glued);
  });
}

export function spell(words: Word[]): string {
  return words.map(({text, glued}, at) => (glued || at === 0 ? text : ` ${text}`)).join('');
}

/** The text with its words replaced in turn, and its punctuation kept. */
export function rewrite(text: string, words: Word[]): string {
  let at = 0;
  return tidy(text).replace(WORD, written => words[at++]?.text ?? written);
}

/** Some of the text's words in a row, with the punctuation between them. */
export function stretchOf(text: string, first: number, count: number): string {
  const tidied = tidy(text);
  const places = [...tidied.matchAll(WORD)].slice(first, first + count);
  const last = places.at(-1);
  return last ? tidied.slice(places[0]?.index, last.index + last[0].length) : '';
}

export function hasAccents(word: Word): boolean {
  return word.text !== word.plain;
}

/** Whether letters without accents have the shape of one Vietnamese syllable. */
export function isSyllable(plain: string): boolean {
  return SYLLABLE.test(plain);
}

/** Whether they are only the consonants that start a syllable. */
export function isOnset(plain: string): boolean {
  return ONSET.test(plain);
}

/** Whether `phrase` stands at this place. Accents count only where `words` has them. */
export function saysAt(words: Word[], at: number, phrase: Word[]): boolean {
  return phrase.every(({plain, tone, letters}, offset) => {
    const word = words[at + offset];
    return (
      word?.plain === plain &&
      (!hasAccents(word) || (word.tone === tone && word.letters === letters))
    );
  });
}

export function phrasesOf(list: string): Word[][] {
  return list.split(',').map(wordsOf);
}
