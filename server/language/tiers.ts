import {
  all,
  any,
  type Asked,
  type Condition,
  everyWord,
  has,
  sameAccents,
  sameTones,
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
  return all(sameTones(words), everyWord(words));
}

export function asPhrase(words: Asked[]): Condition {
  return all(sameTones(words), sideBySide(words));
}

function tiersOf(words: Word[], typing: Asked[]): Condition[] {
  const accents = sameAccents(words);
  const named = all(accents, startsWith(words, 2));
  const phrase = sideBySide(words);
  const mentioned = [`!${has(ACCESSORY)}`, has(ACCESSORY)].map(kind => all(accents, phrase, kind));
  const loosely = anywhere(typing);
  if (words.length === 1) {
    return [named, ...mentioned, all(loosely, startsWith(typing, 1)), loosely];
  }

  const scattered = everyWord(words);
  const phraseBegun = all(asPhrase(typing), everyWord(words.slice(0, -1)));
  return [
    ...(words.length === 2
      ? [named, all(phraseBegun, startsWith(typing, 2))]
      : [all(named, phrase), all(startsWith(words, 2), loosely)]),
    ...mentioned,
    phraseBegun,
    all(accents, scattered, startsWith(words, 1)),
    loosely,
  ];
}

/** From the best kind of match to the weakest. A title belongs to the first that it meets. */
export function relevanceTiers(typed: Word[]): Condition[] {
  const [own = [], ...others] = wordingsOf(typed).map(words =>
    tiersOf(words, stillTyping(words, typed)),
  );
  return own.map((tier, at) => any(tier, ...others.map(tiers => tiers[at] ?? '')));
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
