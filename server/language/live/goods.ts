import {isIn} from '../assistant/names';
import {fold} from '../fold';
import {type Word, wordsOf} from '../words';

/** A pinned product, as far as reading a comment needs it. */
export interface Goods {
  number: number;
  title: string;
  isShown?: boolean;
  variants: {label: string}[];
}

const OPTION_KINDS = new Set(['size', 'mau', 'co', 'loai']);

export function wordingOf(pin: Goods): string[] {
  return [pin.title, ...labelsOf([pin])];
}

export function labelsOf(pins: Goods[]): string[] {
  return pins.flatMap(({variants}) => variants.map(({label}) => label));
}

export function isInLabels(pins: Goods[]): (word: Word) => boolean {
  return isIn(labelsOf(pins).join(' '));
}

export type IsPair = (words: Word[], at: number) => boolean;

/** Whether the word at a place and the next stand together in one of these names. */
export function isPairIn(names: string[]): IsPair {
  const pairAt = (words: Word[], at: number): string =>
    `${words[at]?.plain} ${words[at + 1]?.plain}`;
  const pairs = new Set(
    names.map(wordsOf).flatMap(name => name.slice(1).map((_, at) => pairAt(name, at))),
  );
  return (words, at) => pairs.has(pairAt(words, at));
}

/** Those that most of the words describe, which is all of them when no word does. */
export function bestNamed<Pin extends Goods>(pins: Pin[], words: Word[]): Pin[] {
  const scores = pins.map(pin => words.filter(isIn(wordingOf(pin).join(' '))).length);
  const best = Math.max(...scores);
  return pins.filter((_, at) => scores[at] === best);
}

/** Those with every option that is named. "XL" is not "2XL" while there is an "XL". */
export function variantsNamed<Pin extends Goods>(
  pin: Pin,
  words: Word[],
): Pin['variants'][number][] {
  const options = words.filter(isInLabels([pin]));
  const fitting = pin.variants.filter(({label}) => options.every(isIn(label)));
  const isNamed = isIn(options.map(({plain}) => plain).join(' '));
  const whole = fitting.filter(({label}) =>
    wordsOf(fold(label)).every(word => OPTION_KINDS.has(word.plain) || isNamed(word)),
  );
  return whole.length > 0 ? whole : fitting;
}
