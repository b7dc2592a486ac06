import {hasAccents, isSyllable, phrasesOf, saysAt, type Word, wordsOf} from './words';

const PROMOTIONS =
  /^(?:[^\p{L}\p{N}[({【]*[[({【][^\])}】]*[\])}】])+|^\s*\p{So}[^\p{So}]{2,25}\p{So}(?=.{25})/u;

const LEAD_INS = phrasesOf(`
  combo, set, bộ, sỉ, lốc, cái, chiếc, đôi, cặp, freeship, sale, hot, new, mẫu mới, hàng mới về,
  chính hãng, hàng chính hãng, xả kho, giá sỉ, giá rẻ, siêu rẻ, quả, quyển, cuốn, cục`);

/** A keyboard, `bàn phím`, is no kind of table, `bàn`. */
const NOT_THEIR_FIRST_SYLLABLE = phrasesOf(`
  ô tô, ô mai, bàn phím, bàn chải, bàn là, bàn ủi, bàn di, bàn tính, bàn cờ, sữa tắm, sữa rửa,
  kính cường, dao cạo, bông tai, hoa tai, ba lô, cà phê, cà vạt, tô màu, tô vít, ly hợp,
  sữa dưỡng, sữa chống, sữa tẩy, bút kẻ, bút chì kẻ, bút thử, bóp viết, màn hình, cốc sạc,
  đệm ngồi, đệm lót, đệm ghế, nệm ngồi, nệm lót, nệm ghế`);

/** Nor is a long-sleeved top, `áo dài tay`, an `áo dài`. */
const NOT_THEIR_FIRST_TWO = phrasesOf('áo dài tay, nước hoa hồng, bút chì kẻ, máy tính bảng');

/** Nor is `tã` for a dog what someone who asks only for `tã` is after. */
const FOR_PETS = phrasesOf('cho chó, cho mèo, chó mèo, thú cưng');

/** These name the thing even behind a brand: "iPhone 14 Pro ốp điện thoại". */
const FITTINGS = phrasesOf('ốp lưng, ốp điện thoại, phone case, kính cường lực, miếng dán');
/** These do so only straight after the name of what they fit: "AirPods Pro case". */
const NEAR_FITTINGS = phrasesOf('case, ốp, bao da');
const NEAR = 4;
/** After these, a fitting is a gift or a part of the thing. */
const INCLUDED = phrasesOf('tặng, kèm, mặt, màn, with');

/** "Điện thoại Apple iPhone 15" is an iPhone as much as it is a phone. */
const BEFORE_A_MAKE = phrasesOf('điện thoại apple, điện thoại, máy tính bảng, apple');

const ACCESSORIES = phrasesOf(`
  phụ kiện, ốp, bao da, vỏ, case, miếng dán, dán, decal, skin, kính cường lực, cường lực, cáp, sạc,
  củ sạc, cốc sạc, dây, giá đỡ, đế, kệ, móc, hộp đựng, túi đựng, bọc, phone case`);

function startsWithAny(words: Word[], phrases: Word[][]): Word[] | undefined {
  return phrases.find(phrase => saysAt(words, 0, phrase));
}

function withoutLeadIn(words: Word[]): Word[] {
  const isCount = /^\d/.test(words[0]?.plain ?? '') || words[0]?.glued;
  const length = isCount ? 1 : startsWithAny(words, LEAD_INS)?.length;
  return length ? withoutLeadIn(words.slice(length)) : words;
}

function placeOfAny(words: Word[], phrases: Word[][]): number {
  return words.findIndex((_, at) => phrases.some(phrase => saysAt(words, at, phrase)));
}

function withoutWhatItFits(name: Word[]): Word[] {
  if (isSyllable(name[0]?.plain ?? '')) {
    return name;
  }
  const near = placeOfAny(name.slice(0, NEAR), NEAR_FITTINGS);
  const isAfterName = near > 0 && !name.slice(0, near).some(hasAccents);
  const at = isAfterName ? near : placeOfAny(name, FITTINGS);
  return at > 0 && placeOfAny(name.slice(0, at), INCLUDED) < 0 ? name.slice(at) : name;
}

/**
 * Vietnamese names the thing first. Gives the title from each place where that name may start:
 * after "[Mã giảm 10%]", and again after "Combo 2 chiếc".
 */
export function headsOf(title: string, words: Word[]): Word[][] {
  const name = withoutWhatItFits(words.slice(wordsOf(PROMOTIONS.exec(title)?.[0] ?? '').length));
  const thing = withoutLeadIn(name);
  const make = thing.slice(startsWithAny(thing, BEFORE_A_MAKE)?.length ?? thing.length);
  return [...new Set([name, isSyllable(make[0]?.plain ?? '') ? [] : make, thing])].filter(
    head => head.length > 0,
  );
}

export function firstSyllableNamesIt(head: Word[]): boolean {
  return !startsWithAny(head, NOT_THEIR_FIRST_SYLLABLE) && placeOfAny(head, FOR_PETS) < 0;
}

/** The names of other things that start with these two words. */
export function longerNamesFor(pair: Word[]): Word[][] {
  return NOT_THEIR_FIRST_TWO.filter(name => saysAt(pair, 0, name.slice(0, 2)));
}

export function isAccessory(head: Word[]): boolean {
  return startsWithAny(head, ACCESSORIES) !== undefined;
}
