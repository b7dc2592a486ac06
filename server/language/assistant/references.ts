import {fold} from '../fold';

/** `TX-48213` however it is spaced, the bare number after "đơn", or a carrier's tracking code. */
export const ORDER_CODE =
  /\btx[\s-]{0,3}(\d{3,12})\b|(?<=(?:đơn|don|hàng|order|mã|ma) #?|#)([1-9]\d{4,8})\b(?<!000)|\b([a-z]{2,5}\d{7,20}[a-z]{0,2})\b/giu;

export function readOrderCode(text: string): string | undefined {
  const [match] = text.matchAll(ORDER_CODE);
  return match && (match[3]?.toUpperCase() ?? `TX-${match[1] ?? match[2]}`);
}

const THING = '(?:cai|mon|mau|don|con|chiec|loai|sp|san pham)';
const PLACES_IN_LIST = [
  [0, `${THING} dau(?! roi| r\\b| vay| a\\b)|dau tien|thu nhat|first|1st`],
  [1, 'thu hai|thu nhi|second|2nd'],
  [2, 'thu ba|third|3rd'],
  [-1, `${THING} cuoi|cuoi cung|last one`],
] as const;

/** The places in the last list that a message names, as `Array.at` counts them. */
export function readOrdinals(text: string): number[] {
  // "Đơn đâu" asks where it is, and folds to the same letters as "đơn đầu".
  const plain = fold(text.replace(/đâu/giu, ''));
  if (new RegExp(`\\b((hai|2) ${THING} dau|first two)\\b`).test(plain)) {
    return [0, 1];
  }
  return PLACES_IN_LIST.filter(([at, words]) =>
    new RegExp(`\\b(${words}|(${THING}|thu|so|number) ${at + 1})\\b|^${at + 1}$`).test(plain),
  ).map(([at]) => at);
}

/** Whether it speaks of "this one", rather than naming something new. */
export function pointsBack(text: string): boolean {
  return /(?<!hôm |hom |hiện |hien |\p{L})(này|nay|đó|ấy|nó|this|that|it)(?!\p{L})/iu.test(text);
}

export function meansOtherOrders(text: string): boolean {
  return /\b((cac|nhung|moi|tat ca) don|don( hang)? (khac|nao)|orders|other order)\b/.test(
    fold(text),
  );
}

export function mentionsOrder(text: string): boolean {
  return /\b(don|orders?)\b/.test(fold(text));
}

/** Only after a verb, since "bộ 2 chiếc" is an option. */
export function readQuantity(text: string): number | undefined {
  const count =
    /\b(?:mua|lay|dat|can|du|for|buy|need) ([1-9]\d{0,3}) ?(cai|chiec|doi|sp|san pham|pieces|pcs|of (these|them))\b/.exec(
      fold(text),
    )?.[1];
  return count ? Number(count) : undefined;
}

/** Whether it asks for anything made of this, as "đồ gốm" does. */
export function asksForMaterial(text: string, material: string): boolean {
  const plain = ` ${fold(text)} `;
  return ['do', 'hang', 'bang'].some(lead => plain.includes(` ${lead} ${fold(material)} `));
}

export function wantsCheapest(text: string): boolean {
  return /\b(re nhat|gia re|thap nhat|cheap|cheapest)\b/.test(fold(text));
}

/** So that the 2 of "cái số 2" is not taken for a size. */
export function withoutOrdinals(text: string): string {
  return text.replace(
    /(?<=^|(?:thứ|thu|số|so|cái|cai|món|mon|mẫu|number) )[1-3]\b|\b(first|second|third|last)\b/giu,
    '',
  );
}

export function wantsAnything(text: string): boolean {
  return /\b((?<!khong |ko )qua|tang|gi|gift|something|anything|what can)\b/.test(fold(text));
}

export function asksAboutFee(text: string): boolean {
  return /\b(phi|tien|cuoc|fee|cost|much)\b/.test(fold(text));
}

/** What follows "tìm", "mình cần" or "find" at the start of a message. */
export function soughtIn(text: string): string | undefined {
  return /^(?:(?:m[iì]nh|em|t[oô]i) (?:c[aầ]n|t[iì]m)|t[iì]m|ki[eế]m|find) (?:c[aá]i )?(.+)/iu.exec(
    text,
  )?.[1];
}

/** What stands inside "có … không". */
export function askedForIn(text: string): string | undefined {
  return /^(?:shop )?c[oó] (.+) (?:không|khong|ko|k|hok)\b/iu.exec(text)?.[1];
}
