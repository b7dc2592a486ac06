import {joinedTerm} from './terms';
import {phrasesOf, saysAt, type Word} from './words';

/**
 * Names, and the loanwords or pairs of words that give away another thing wherever they stand in
 * its title. Unlike `otherThings.ts` this is applied to the query, so a change needs no reindexing.
 */
const TELLTALES = `
  cà phê, cafe: da chết, tế bào;
  cốc, ly: bàn chải, đánh răng, thí nghiệm, định lượng, chia vạch, đựng canh, cốc vắt, ly vắt,
    cốc xay, ly xay, máy xay, lọc nước;
  dây chuyền, vòng cổ: điện thoại;
  sneaker: khử mùi, vệ sinh, shield`
  .split(';')
  .map(entry => entry.split(':').map(phrasesOf));

/** The terms of titles that start with this very name and are not that thing. */
export function telltalesOf(words: Word[]): string[] {
  const isAsked = (name: Word[]): boolean => name.length === words.length && saysAt(words, 0, name);
  const [, signs = []] = TELLTALES.find(([names]) => names?.some(isAsked)) ?? [];
  return signs.map(joinedTerm);
}
