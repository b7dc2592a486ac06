import {
  all,
  any,
  type Asked,
  type Condition,
  everyWord,
  has,
  noOtherAccents,
  sameAccents,
  sideBySide,
  startsWith,
} from './conditions';
import {wordingsOf} from './dialects';
import {ACCESSORY} from './terms';
import type {Word} from './words';

/** Marks the word that the buyer typed last, if it is still among these. */
export function stillTyping(words: Word[], typed: Word[]): Asked[] {
  return words.map(word => (word === typed.at(-1) ? {...word, unfinished: true} : word));
}

export function anywhere(words: Asked[]): Condition {
  return all(noOtherAccents(words), everyWord(words));
}

function tiersOf(words: Word[], typing: Asked[]): Condition[] {
  const accents = sameAccents(words);
  const named = startsWith(words, 2);
  const phrase = sideBySide(words);
  const scattered = everyWord(words);
  const loosely = anywhere(typing);
  const beingNamed = all(loosely, startsWith(typing, 2));
  const mentioned = [`!${has(ACCESSORY)}`, has(ACCESSORY)].map(kind => all(accents, phrase, kind));
  if (words.length === 1) {
    return [all(accents, named), ...mentioned, beingNamed, loosely];
  }
  return [
    all(accents, named, words.length > 2 ? phrase : ''),
    words.length > 2 ? all(accents, named, scattered) : '',
    beingNamed,
    ...mentioned,
    all(loosely, sideBySide(typing)),
    all(accents, scattered, startsWith(words, 1)),
    loosely,
  ];
}

/** From the best kind of match to the weakest. A title belongs to the first that it meets. */
export function relevanceTiers(typed: Word[]): Condition[] {
  const [own = [], ...others] = wordingsOf(typed).map(words =>
    tiersOf(words, stillTyping(words, typed)),
  );
  return own
    .map((tier, at) => any(tier, ...others.map(tiers => tiers[at] ?? '')))
    .filter(tier => tier !== '');
}

export function matchesWholeWords(typed: Word[]): Condition {
  return any(...wordingsOf(typed).map(anywhere));
}

export function matchesAtAll(typed: Word[]): Condition {
  return any(
    ...wordingsOf(typed).map(words => anywhere(stillTyping(words, typed))),
    typed.length > 2 ? '' : all(sameAccents(typed), startsWith(typed, 2)),
  );
}
