import {anyOf, type Condition, has} from './conditions';
import {accentedTerm, joinedTerm} from './terms';
import {hasAccents, isSyllable, phrasesOf, type Word} from './words';

const LONGEST_NAME = 4;
const TONES = ['', '\u0300', '\u0301', '\u0303', '\u0309', '\u0323'];
const ACCENTED: Record<string, string> = {a: 'ăâ', d: 'đ', e: 'ê', o: 'ôơ', u: 'ư'};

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

function withAnyAccents(word: Word): Condition {
  const spellings = [...word.plain].reduce(
    (starts, letter) =>
      starts.flatMap(start => [letter, ...(ACCENTED[letter] ?? '')].map(next => start + next)),
    [''],
  );
  const terms = spellings.flatMap(letters =>
    TONES.map(tone => accentedTerm({...word, tone, letters: letters.normalize('NFD')})),
  );
  return anyOf(...terms.map(has));
}

/** Nothing for a query that is too long to be the name of a kind of goods. */
export function nameIn(query: Word[]): Name | undefined {
  const [first, second] = query;
  if (!first || query.length > LONGEST_NAME) {
    return undefined;
  }
  const isAmbiguous = !second && !hasAccents(first) && isSyllable(first.plain);
  return {respelled: isAmbiguous ? withAnyAccents(first) : undefined, imitations: IMITATIONS};
}
