import {isIn} from '../assistant/names';
import {fold} from '../fold';
import {type Word, wordsOf} from '../words';

/** A pinned product, as far as reading a comment needs it. */
export interface Goods {
  number: number;
  title: string;
  variants: {label: string}[];
}

const OPTION_KINDS = new Set(['size', 'mau', 'co', 'loai']);

export function wordingOf({title, variants}: Goods): string[] {
  return [title, ...variants.map(({label}) => label)];
}

export function isInLabels(pins: Goods[]): (word: Word) => boolean {
  return isIn(pins.flatMap(({variants}) => variants.map(({label}) => label)).join(' '));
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
