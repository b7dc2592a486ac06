import {all, type Condition, noOtherAccents, sideBySide} from '../../language/conditions';
import {guessesFor, spelledAsIn, spellingsOf} from '../../language/spelling';
import {anywhere, stillTyping} from '../../language/tiers';
import {rewrite, type Word, wordsOf} from '../../language/words';
import type {Queries} from '../../platform/database';
import {readKnownWords} from '../../records/searchEntries';
import {findBestMet} from '../../records/searchHits';

const MOST_WORDS = 12;

/** What a query that finds nothing most likely meant, judged by the titles on sale. */
export async function correctSpelling(db: Queries, query: string): Promise<string | undefined> {
  const typed = wordsOf(query);
  if (typed.length > MOST_WORDS) {
    return undefined;
  }
  const spellings = spellingsOf(typed);
  const known = await readKnownWords(db, spellings.flat());
  const {sameKeys, ofUnknownWords, ofKnownWords} = guessesFor(
    typed,
    spellings.map(ofWord => ofWord.filter(spelling => known.has(spelling))),
  );

  const asPhrase = (words: Word[]): Condition => all(noOtherAccents(words), sideBySide(words));
  const attempts: [Word[][], (words: Word[]) => Condition][] = [
    [sameKeys, asPhrase],
    [ofUnknownWords, asPhrase],
    [ofKnownWords, asPhrase],
    [[...sameKeys, ...ofUnknownWords], anywhere],
  ];
  for (const [guesses, conditionOf] of attempts.filter(([some]) => some.length > 0)) {
    const best = await findBestMet(
      db,
      guesses.map(guess => conditionOf(stillTyping(guess, typed))),
    );
    if (best) {
      return rewrite(query, spelledAsIn(wordsOf(best.title), guesses[best.index] ?? typed, typed));
    }
  }
  return undefined;
}
