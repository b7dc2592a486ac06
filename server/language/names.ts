import {allOf, anyOf, type Condition, has, lacks, startsWith} from './conditions';
import {joinedTerm, spelledHeadTerm} from './terms';
import {usualSpellingOf} from './usualSpellings';
import {hasAccents, isSyllable, phrasesOf, type Word} from './words';

export const LONGEST_NAME = 4;

const IMITATIONS = anyOf(
  ...phrasesOf('đồ chơi, mô hình, cho chó, cho mèo, thú cưng').map(words => has(joinedTerm(words))),
);

/** What helps to tell the thing that a query names from its namesakes. */
export interface Name {
  /** For one syllable without accents, the titles that mean another word: `bìa` for `bia`. */
  respelled?: Condition;
  /** The titles that say that they are a toy or for a pet. */
  imitations: Condition;
}

/** Nothing for a query that is too long to be the name of a kind of goods. */
export function nameIn(query: Word[]): Name | undefined {
  const [first, second] = query;
  if (!first || query.length > LONGEST_NAME) {
    return undefined;
  }
  const isAmbiguous =
    !second && !hasAccents(first) && isSyllable(first.plain) && !usualSpellingOf(query);
  const respelled = allOf(startsWith(query, 1), lacks(spelledHeadTerm(query)));
  return {respelled: isAmbiguous ? respelled : undefined, imitations: IMITATIONS};
}
