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
import {ACCESSORY, joinedTerm} from './terms';
import {longerNamesFor} from './titleHeads';
import {type Word, wordsOf} from './words';

const FOR = wordsOf('cho for');

/** Marks the word that the buyer typed last, if it is still among these. */
export function stillTyping(words: Word[], typed: Word[]): Asked[] {
  return words.map(word => (word === typed.at(-1) ? {...word, unfinished: true} : word));
}

export function anywhere(words: Asked[]): Condition {
  return allOf(sameTones(words), everyWord(words));
}

export function asPhrase(words: Asked[]): Condition {
  return allOf(sameTones(words), sideBySide(words));
}

/** The title starts as an accessory does, or says "cho iPhone". */
function isMadeFor(words: Word[]): Condition {
  return anyOf(has(ACCESSORY), ...FOR.map(word => has(joinedTerm([word, ...words.slice(0, 1)]))));
}

function tiersOf(words: Word[], typing: Asked[]): Condition[] {
  const accents = sameAccents(words);
  const named = allOf(accents, startsWith(words, 2));
  const phrase = sideBySide(words);
  const mentioned = [`!${isMadeFor(words)}`, ''].map(kind => allOf(accents, phrase, kind));
  const loosely = anywhere(typing);
  if (words.length === 1) {
    return [named, ...mentioned, allOf(loosely, startsWith(typing, 1)), loosely];
  }

  const scattered = everyWord(words);
  const phraseBegun = allOf(asPhrase(typing), everyWord(words.slice(0, -1)));
  const notLonger = longerNamesFor(words).map(name => `!${startsWith(name, 3)}`);
  const namedAtLength = allOf(startsWith(words, 1), sideBySide(words.slice(1)));
  return [
    ...(words.length === 2
      ? [allOf(named, ...notLonger), allOf(phraseBegun, startsWith(typing, 2))]
      : [allOf(named, phrase), allOf(anyOf(startsWith(words, 2), namedAtLength), loosely)]),
    ...mentioned,
    phraseBegun,
    allOf(accents, scattered, startsWith(words, 1)),
    loosely,
  ];
}

/** A lone word has no neighbour to settle its sense: `trà` means `chè`, but not `chè đậu`. */
function inSameSense(words: Word[], typed: Word[], condition: Condition): Condition {
  const others = words === typed || words.length > 1 ? [] : words.flatMap(otherMeaningsOf);
  return allOf(condition, ...others.map(phrase => `!${has(joinedTerm(phrase))}`));
}

/** From the best kind of match to the weakest. A title belongs to the first that it meets. */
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
