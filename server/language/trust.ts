import {anyOf, type Condition} from './conditions';
import {wordingsOf} from './dialects';
import {LONGEST_NAME} from './names';
import {endsInStutter} from './spelling';
import {isMalformed, isWellFormed} from './syllables';
import {asPhrase, relevanceTiers, stillTyping, STRONG_TIERS} from './tiers';
import {hasAccents, type Word} from './words';

/** So many good matches are no accident. */
const MANY = 10;
export const VERY_MANY = 100;
const SHORT_WORD = 4;
const LONG_FOREIGN_WORD = /^[a-z]{8,}$/;
/** The tier that has the titles whose start completes the query. */
const NEARLY_NAMED = 2;

/** `tai nghe blutooth`, which a few sellers spell so too. */
function endsInLongForeignWord(typed: Word[]): boolean {
  return (
    LONG_FOREIGN_WORD.test(typed.at(-1)?.plain ?? '') && typed.slice(0, -1).every(isWellFormed)
  );
}

/** How many good matches show that the words were meant as typed. Most queries need just one. */
export function matchesToTrust(typed: Word[]): number {
  if (typed.length > LONGEST_NAME) {
    return 1;
  }
  if (endsInStutter(typed)) {
    return VERY_MANY;
  }
  // Bare syllables meet by chance, and sellers misspell foreign names.
  const mayBeChance =
    typed.length === 1
      ? !typed.every(isWellFormed)
      : !typed.some(hasAccents) && typed.every(isWellFormed);
  return mayBeChance || typed.some(isMalformed) || endsInLongForeignWord(typed) ? MANY : 1;
}

/** The titles that count towards `matchesToTrust`. Where one is not enough, no completion does. */
export function trustedMatch(typed: Word[]): Condition {
  const strong = matchesToTrust(typed) > 1 ? [] : relevanceTiers(typed).slice(0, STRONG_TIERS);
  return anyOf(...wordingsOf(typed).map(asPhrase), ...strong);
}

/**
 * `VERY_MANY` of these show that the last word is only unfinished. A long one alone is better read
 * as the name that it nearly is, so that `iphon` lists phones before their cases.
 */
export function trustedCompletion(typed: Word[]): Condition[] {
  const isLongAndAlone = typed.length === 1 && typed.some(({plain}) => plain.length > SHORT_WORD);
  return isLongAndAlone || endsInStutter(typed) ? [] : [asPhrase(stillTyping(typed, typed))];
}

/** Whether a page with matches in these tiers, counted from 1, already shows enough of them. */
export function isTrusted(typed: Word[], tiers: number[]): boolean {
  const needed = matchesToTrust(typed);
  const counts = (tier: number): boolean =>
    tier <= STRONG_TIERS && (needed === 1 || tier !== NEARLY_NAMED);
  return tiers.filter(counts).length >= needed;
}
