import {
  allOf,
  anyOf,
  type Asked,
  type Condition,
  everyWord,
  has,
  sameAccents,
  sameTones,
  sideBySide,
  startsWith,
} from './conditions';
import {otherMeaningsOf, wordingsOf} from './dialects';
import {ACCESSORY, joinedTerm, notHeadTerm} from './terms';
import {longerNamesFor} from './titleHeads';
import {hasAccents, type Word, wordsOf} from './words';

const FOR = wordsOf('cho for');

/** Marks the word that the buyer typed last, if it is still among these. */
export function stillTyping(words: Word[], typed: Word[]): Asked[] {
  return words.map(word => (word === typed.at(-1) ? {...word, unfinished: true} : word));
}

export function anywhere(words: Asked[]): Condition {
  return allOf(sameTones(words), everyWord(words));
}

export function asPhrase(words: Asked[]): Condition {
  return allOf(sideBySide(words), sameTones(words));
}

/** The title starts as an accessory does, or says "cho iPhone". */
function isMadeFor(words: Word[]): Condition {
  return anyOf(has(ACCESSORY), ...FOR.map(word => has(joinedTerm([word, ...words.slice(0, 1)]))));
}

/** A lone word's accents must be on the title's first word, and not only on a later one. */
function startsWithSameAccents(words: Word[]): Condition {
  const lone = words.length === 1 ? words.filter(hasAccents) : [];
  const notLater = lone.map(word => `!${has(notHeadTerm(word))}`);
  return allOf(startsWith(words, 2), sameAccents(words), ...notLater);
}

/** The rarest condition leads each tier, since a title is tested only until it fails one. */
function tiersOf(words: Word[], typing: Asked[]): Condition[] {
  const accents = sameAccents(words);
  const named = startsWithSameAccents(words);
  const phrase = sideBySide(words);
  const mentioned = [`!${isMadeFor(words)}`, ''].map(kind => allOf(phrase, accents, kind));
  const loosely = anywhere(typing);
  const loosest = anyOf(loosely, words.length > 2 ? '' : named);
  if (words.length === 1) {
    return [named, ...mentioned, allOf(startsWith(typing, 1), loosely), loosest];
  }

  const scattered = everyWord(words);
  const phraseBegun = allOf(asPhrase(typing), everyWord(words.slice(0, -1)));
  const notLonger = longerNamesFor(words).map(name => `!${startsWith(name, 3)}`);
  const namedAtLength = allOf(startsWith(words, 1), sideBySide(words.slice(1)));
  return [
    ...(words.length === 2
      ? [allOf(named, ...notLonger), allOf(startsWith(typing, 2), phraseBegun)]
      : [allOf(named, phrase), allOf(anyOf(startsWith(words, 2), namedAtLength), loosely)]),
    ...mentioned,
    phraseBegun,
    allOf(startsWith(words, 1), accents, scattered),
    loosest,
  ];
}

/** A lone word has no neighbour to settle its sense: `trà` means `chè`, but not `chè đậu`. */
function inSameSense(words: Word[], typed: Word[], condition: Condition): Condition {
  const others = words === typed || words.length > 1 ? [] : words.flatMap(otherMeaningsOf);
  return allOf(condition, ...others.map(phrase => `!${has(joinedTerm(phrase))}`));
}

/**
 * From the best kind of match to the weakest, which includes them all. A title belongs to the first
 * that it meets. `search_tier_of` tells up to seven apart.
 */
export function relevanceTiers(typed: Word[]): Condition[] {
  const [own = [], ...others] = wordingsOf(typed).map(words =>
    tiersOf(words, stillTyping(words, typed)).map(tier => inSameSense(words, typed, tier)),
  );
  return own.map((tier, at) => anyOf(tier, ...others.map(tiers => tiers[at] ?? '')));
}

/** For completing a lone word, which most likely begins the name of a thing. */
export function beginningTiers(typed: Word[]): Condition[] {
  const typing = stillTyping(typed, typed);
  return [allOf(anywhere(typing), startsWith(typing, 1)), anywhere(typing)];
}

export function matchesWholeWords(typed: Word[]): Condition {
  return anyOf(...wordingsOf(typed).map(words => inSameSense(words, typed, anywhere(words))));
}

export function matchesAtAll(typed: Word[]): Condition {
  return anyOf(
    ...wordingsOf(typed).map(words =>
      inSameSense(words, typed, anywhere(stillTyping(words, typed))),
    ),
    typed.length > 2 ? '' : allOf(sameAccents(typed), startsWith(typed, 2)),
  );
}
