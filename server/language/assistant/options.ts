import {fold} from '../fold';
import {type Word, wordsOf} from '../words';
import {withVietnameseNames} from './glossary';
import {isIn} from './names';
import {namingWordsOf} from './smallWords';

const BLUE_OR_GREEN = 'xanh(?: (?:lá|la|biển|bien|dương|duong|navy|rêu|reu|ngọc))?';
const COLOUR = `${BLUE_OR_GREEN}|đen|trắng|đỏ|vàng|hồng|tím|nâu|xám`;
/** These are colours only after "màu". */
const UNCLEAR_COLOUR = 'den|trang|do|vang|hong|tim|nau|xam|cam|be|bạc|bac|kem|ghi';
const SIZE = String.raw`\d{1,3}|[2-5]?x{0,3}[sl]|m`;

const OPTION = new RegExp(
  String.raw`(?<![\p{L}\d])(?:m[àaầ]u (${COLOUR}|${UNCLEAR_COLOUR})|(?:size|sz|cỡ) ?(${SIZE})|(${COLOUR}|x{1,3}l))(?![\p{L}\d])`,
  'giu',
);

/** The colours and sizes that a question names. */
export function optionsIn(text: string): Word[] {
  return Array.from(withVietnameseNames(text).matchAll(OPTION)).flatMap(([, colour, size, bare]) =>
    wordsOf(colour ?? size ?? bare ?? ''),
  );
}

/** A colour without "màu" stays, since it may be part of a name: "đậu đỏ". */
export function withoutOptions(text: string): string {
  return withVietnameseNames(text).replace(OPTION, (_, __, ___, bare?: string) => bare ?? ',');
}

/** The variants that a question is about: all if it names no option, and none if it names another. */
export function variantsAskedFor<Variant extends {label: string}>(
  question: string,
  {title, variants}: {title: string; variants: Variant[]},
): Variant[] {
  const isInLabels = isIn(variants.map(({label}) => label).join(' '));
  const isInTitle = isIn(title);
  const wanted = [
    ...optionsIn(question).filter(word => isInLabels(word) || !isInTitle(word)),
    ...namingWordsOf(question).filter(word => !isInTitle(word) && isInLabels(word)),
  ];
  const fitting = variants.filter(({label}) => wanted.every(isIn(label)));
  // A label said in full counts even where a word of it passes for a small one: "men lam".
  const said = fitting.filter(
    ({label}) => label.includes(' ') && ` ${fold(question)} `.includes(` ${fold(label)} `),
  );
  return said.length > 0 ? said : fitting;
}
