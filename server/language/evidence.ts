import {allOf, anyOf, type Condition, has, hasAsWritten, startsWith} from './conditions';
import {wordingsOf} from './dialects';
import {LONGEST_NAME} from './names';
import {endsInStutter, type Guess} from './spelling';
import {isMalformed, isWellFormed} from './syllables';
import {bareTerm} from './terms';
import {anywhere, asPhrase, matchesWholeWords, stillTyping} from './tiers';
import {hasAccents, type Word} from './words';

// Evidence for some words is counted in titles that have them side by side.

/** What a title is worth that starts with the words, and one that only has them somewhere. */
const NAMING = 10;
const SCATTERED = 0.03;
/** The odds that a query stops short of a word's end, and that it has the likeliest slip. */
const UNFINISHED_ODDS = 0.2;
const SLIP_ODDS = 0.05;

/** The evidence that words have without any title, in a small catalogue and in a large one. */
const DOUBT = {accented: {small: 0.02, large: 12}, bare: {small: 0.005, large: 3}};
/** The same in a large one, for a word that no title has. */
const DOUBT_OF_UNHEARD = 0.3;
/** Each word past the second makes a near miss by chance this much rarer. */
const RARER_BY_WORD = 30;

/** Titles are counted up to 100. Beyond that every 64th stands for the rest. */
const MOST_COUNTED = 100;
const STRIDE = 64;
/** Counted up to 100, so a catalogue is fully large at 51,200 products. */
const SIZE_SAMPLE = has('#every512');

/** The guesses at what was meant, to be weighed against the words as typed. */
export interface Trial {
  typed: Word[];
  /** Whether any title matches the typed words. */
  isFound: boolean;
  guesses: Guess[];
  /** Whether a title counts for a guess with its words apart, or the last unfinished. */
  isLoose: boolean;
}

/** How many titles meet a condition. None meets the empty one. */
type Counts = (condition: Condition) => number;

type Signs = Record<'named' | 'namedInSample' | 'said' | 'scattered', Condition>;

export function inSample(condition: Condition, stride: 64 | 512 = STRIDE): Condition {
  return allOf(condition, has(`#every${stride}`));
}

/** How many titles meet a condition, from its count and that of its sample. */
function totalOf(counted: number, sampled: number): number {
  return counted < MOST_COUNTED ? counted : Math.max(counted, STRIDE * sampled);
}

function signsOf(named = '', said = '', scattered = ''): Signs {
  return {named, namedInSample: named && inSample(named), said, scattered};
}

function evidenceOf({named, namedInSample, said, scattered}: Signs, count: Counts): number {
  const naming = totalOf(count(named), count(namedInSample));
  return NAMING * naming + count(said) + SCATTERED * count(scattered);
}

/** For the typed words taken as whole, and with the last unfinished. */
function signsOfTyped({typed, isFound}: Trial): [whole: Signs, begun: Signs] {
  if (!isFound) {
    return [signsOf(), signsOf()];
  }
  const wordings = wordingsOf(typed);
  const whole = signsOf(
    anyOf(...wordings.map(words => allOf(startsWith(words, 3), asPhrase(words)))),
    anyOf(...wordings.map(asPhrase)),
    matchesWholeWords(typed),
  );
  const typing = stillTyping(typed, typed);
  const phrase = asPhrase(typing);
  // Only a title's start tells for sure how a second word goes on.
  const begun = signsOf(
    allOf(startsWith(typing, 2), phrase),
    typed.length > 1 ? '' : phrase,
    phrase,
  );
  return [whole, endsInStutter(typed) ? signsOf() : begun];
}

/** A title must have the changed words themselves, and their very accents if any are used. */
function signsOfGuess({words}: Guess, {typed, isLoose}: Trial): Signs {
  const isAccented = [...typed, ...words].some(hasAccents);
  const changed = words
    .filter((word, at) => word !== typed[at])
    .map(word =>
      isAccented && isWellFormed(word)
        ? anyOf(hasAsWritten(word), has(bareTerm(word.plain)))
        : has(word.plain),
    );
  const said = allOf(asPhrase(words), ...changed);
  const scattered = isLoose ? allOf(...changed, anywhere(stillTyping(words, typed))) : '';
  return signsOf(allOf(startsWith(words, 3), said), said, scattered);
}

/** The titles with the syllable that the guess would replace in a name. */
function usesOfReplaced({words}: Guess, {typed}: Trial): Condition {
  const word = typed.find((own, at) => own !== words[at]);
  if (!word || typed.length > LONGEST_NAME || !isWellFormed(word)) {
    return '';
  }
  return hasAccents(word) ? hasAsWritten(word) : has(word.plain);
}

/**
 * What the typed words are worth just for being plausible, since the catalogue may lack the goods.
 * A larger one has more near misses, and shows which words are real: `cày` is, and `nật` is not.
 */
function benefitOfDoubt(guess: Guess, trial: Trial, count: Counts): number {
  const {typed} = trial;
  if (typed.some(isMalformed)) {
    return 0;
  }
  const {small, large} = typed.some(hasAccents) ? DOUBT.accented : DOUBT.bare;
  const share = (condition: Condition): number => count(condition) / MOST_COUNTED;
  const grown =
    share(SIZE_SAMPLE) * (DOUBT_OF_UNHEARD + large * share(usesOfReplaced(guess, trial)));
  const doubt = (typed.every(isWellFormed) ? small : 0) + grown;
  return doubt / RARER_BY_WORD ** Math.max(typed.length - 2, 0);
}

/** What must be counted for `winnerOf`. */
export function conditionsFor(trial: Trial): Condition[] {
  const signs = [...signsOfTyped(trial), ...trial.guesses.map(guess => signsOfGuess(guess, trial))];
  const conditions = [
    SIZE_SAMPLE,
    ...signs.flatMap(some => Object.values(some)),
    ...trial.guesses.map(guess => usesOfReplaced(guess, trial)),
  ];
  return [...new Set(conditions)].filter(condition => condition !== '');
}

function completes({words}: Guess, typed: Word[]): boolean {
  const [meant, begun] = [words, typed].map(some => some.map(({plain}) => plain).join(' '));
  return meant !== begun && !!meant?.startsWith(begun ?? '');
}

/** The guess with the most evidence for its likelihood, if that outweighs the words as typed. */
export function winnerOf(trial: Trial, count: Counts): Word[] | undefined {
  const {typed, guesses} = trial;
  const [whole = 0, begun = 0] = signsOfTyped(trial).map(signs => evidenceOf(signs, count));
  const winners = guesses.flatMap(guess => {
    const evidence = evidenceOf(signsOfGuess(guess, trial), count);
    // Completions are listed anyway, but a seller's own `iphon` would come before every iPhone.
    const isHidden = typed.length === 1 && whole > 0 && 2 * evidence > begun;
    const completionOdds = completes(guess, typed) ? Number(!isHidden) : UNFINISHED_ODDS;
    const asTyped = whole + completionOdds * begun + benefitOfDoubt(guess, trial, count);
    const score = SLIP_ODDS * guess.likelihood * evidence;
    return score > asTyped ? [{words: guess.words, score}] : [];
  });
  return winners.toSorted((a, b) => b.score - a.score)[0]?.words;
}
