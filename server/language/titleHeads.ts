import {phrasesOf, saysAt, type Word, wordsOf} from './words';

const PROMOTIONS =
  /^(?:[^\p{L}\p{N}[({【]*[[({【][^\])}】]*[\])}】])+|^\s*\p{So}[^\p{So}]{2,25}\p{So}(?=.{25})/u;

const LEAD_INS = phrasesOf(`
  combo, set, bộ, sỉ, lốc, cái, chiếc, đôi, cặp, freeship, sale, hot, new, mẫu mới, hàng mới về,
  chính hãng, hàng chính hãng, xả kho, giá sỉ, giá rẻ, siêu rẻ`);

/** A keyboard, `bàn phím`, is no kind of table, `bàn`. */
const NOT_THEIR_FIRST_SYLLABLE = phrasesOf(`
  ô tô, ô mai, bàn phím, bàn chải, bàn là, bàn ủi, bàn di, bàn tính, bàn cờ, sữa tắm, sữa rửa, sữa dưỡng,
  kính cường, dao cạo, bông tai, hoa tai, ba lô, cà phê, cà vạt, tô màu, tô vít, ly hợp`);

const ACCESSORIES = phrasesOf(`
  phụ kiện, ốp, bao da, vỏ, case, miếng dán, dán, decal, skin, kính cường lực, cường lực, cáp, sạc,
  củ sạc, cốc sạc, dây, giá đỡ, đế, kệ, móc, hộp đựng, túi đựng, bọc`);

function startsWithAny(words: Word[], phrases: Word[][]): Word[] | undefined {
  return phrases.find(phrase => saysAt(words, 0, phrase));
}

function withoutLeadIn(words: Word[]): Word[] {
  const isCount = /^\d/.test(words[0]?.plain ?? '') || words[0]?.glued;
  const length = isCount ? 1 : startsWithAny(words, LEAD_INS)?.length;
  return length ? withoutLeadIn(words.slice(length)) : words;
}

/**
 * Vietnamese names the thing first. Gives the title from each place where that name may start:
 * after "[Mã giảm 10%]", and again after "Combo 2 chiếc".
 */
export function headsOf(title: string, words: Word[]): Word[][] {
  const name = words.slice(wordsOf(PROMOTIONS.exec(title)?.[0] ?? '').length);
  return [...new Set([name, withoutLeadIn(name)])].filter(head => head.length > 0);
}

export function firstSyllableNamesIt(head: Word[]): boolean {
  return !startsWithAny(head, NOT_THEIR_FIRST_SYLLABLE);
}

export function isAccessory(head: Word[]): boolean {
  return startsWithAny(head, ACCESSORIES) !== undefined;
}
