import {hasAccents, isSyllable, phrasesOf, saysAt, type Word, wordsOf} from './words';

const PROMOTIONS =
  /^(?:[^\p{L}\p{N}[({【]*[[({【][^\])}】]*[\])}】])+|^\s*\p{So}[^\p{So}]{2,25}\p{So}(?=.{25})/u;

const LEAD_INS = phrasesOf(`
  combo, set, bộ, sỉ, lốc, cái, chiếc, đôi, cặp, freeship, sale, hot, new, mẫu mới, hàng mới về,
  chính hãng, hàng chính hãng, xả kho, giá sỉ, giá rẻ, siêu rẻ, quả, quyển, cuốn, cục, sét, trọn bộ, hỏa tốc, free ship,
  siêu sale, siêu phẩm, hàng có sẵn, có sẵn, sẵn hàng, thanh lý`);

/** What goods come in or are counted by. It may also be the thing: "Chai tương ớt", "Chai nhựa". */
const MEASURES = phrasesOf(`
  gói, bịch, chai, lọ, hũ, hủ, lon, can, tuýp, thùng, vỉ, cuộn, tờ, tấm, miếng, cây, con, thỏi, viên uống,
  viên sủi, viên, g, gr, gram, kg, ml, lít, mét, lẻ, mẫu, các loại, tổng hợp, smart, android, google`);
/** These are measures only before a number: "Hộp 12 bút bi", but "Hộp bút". */
const CONTAINERS = phrasesOf('hộp, túi, bao, bó, tập');

/** Foreign words that are things and no brand, so what follows only describes them: "Remote tivi". */
const LOANWORDS = phrasesOf(`
  adapter, amply, anten, balo, bikini, boot, box, camera, card, case, charm, clutch, collagen, cpu,
  decal, dock, filter, flycam, game, gel, hub, jack, kit, laptop, led, lens, logo, main, micro, modem,
  module, pad, pate, pc, pijama, poster, ram, remote, robot, sandal, serum, siro, skin, snack, socola,
  ssd, sticker, tivi, tripod, usb, vali, vitamin, voucher, webcam`);
const LATEST_NAME = 6;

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
  củ sạc, cốc sạc, dây, giá đỡ, đế, kệ, móc, hộp đựng, túi đựng, bọc, phone case, túi chống sốc, nút,
  núm, nắp, tem, sticker, khung treo, giá treo, giá kê, chân đế, remote, điều khiển, pin, lõi, linh kiện, mô hình`);
/** These give one away anywhere near the start: "Silicone dây đeo thay thế". */
const SIGNS_OF_ACCESSORY = phrasesOf(
  'dây đeo, thay thế, vệ sinh, khăn lau, tương thích, phù hợp, đựng',
);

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

function lengthOfPreamble(words: Word[]): number {
  const [first, second] = words;
  const isCounted = startsWithAny(words, CONTAINERS) && /^\d/.test(second?.plain ?? '');
  const isBrand = first && !isSyllable(first.plain) && !startsWithAny(words, LOANWORDS);
  return startsWithAny(words, MEASURES)?.length ?? (isCounted || isBrand ? 1 : 0);
}

/** Where the name may start after all, behind a measure or a brand: "Thùng 24 lon bia", "Bear lò nướng". */
export function laterHeadsOf(head: Word[]): Word[][] {
  const heads: Word[][] = [];
  let rest = head;
  while (head.length - rest.length < LATEST_NAME && lengthOfPreamble(rest) > 0) {
    rest = withoutLeadIn(rest.slice(lengthOfPreamble(rest)));
    heads.push(rest);
  }
  return heads.filter(later => later.length > 0);
}

export function isAccessory(head: Word[]): boolean {
  const sign = placeOfAny(head.slice(0, LATEST_NAME), SIGNS_OF_ACCESSORY);
  return (
    startsWithAny(head, ACCESSORIES) !== undefined ||
    (sign >= 0 && placeOfAny(head.slice(0, sign), INCLUDED) < 0)
  );
}
