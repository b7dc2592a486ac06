import {LONGEST_COPY} from '../../models/ads';
import type {Language} from '../../models/language';
import {groupDigits} from '../../models/money';
import type {ProductDetail} from '../../models/products';
import {keepsToFacts} from './assistant/grounding';

const LONGEST_NAME = 48;
const SALES_WORTH_TELLING = 10;

/** Words that join facts together and promise nothing by themselves. */
export const plainWords: Record<Language, string> = {
  vi: 'bạn bởi cho chọn có của cùng do đã đang đặt đây đến để gia đình gửi hôm khám phá là làm mang mời mua nay này ngay nhà nhé ở tại tay thẳng thêm thử tìm trong từ và về với xem',
  en: 'a an and at bring browse buy by choose discover for from get home in is it its look looking made meet now of order see sent shop straight the this to today try with you your',
};

function nameOf(title: string): string {
  const cut = title.slice(0, LONGEST_NAME).replace(/[\ud800-\udbff]$/, '');
  return cut === title ? title : `${cut.replace(/[\s,]+\S*$/, '')}…`;
}

/**
 * The most telling first. The last three always fit. None names the price, which the card shows as
 * it is at that moment.
 */
export function builtInDrafts(product: ProductDetail, language: Language): string[] {
  const {storeName, province, returnDays, variants} = product;
  const name = nameOf(product.title);
  const sold = groupDigits(product.sold);
  const wordings = [
    {vi: `${name}, gửi thẳng từ ${storeName}.`, en: `${name}, sent straight from ${storeName}.`},
    product.sold >= SALES_WORTH_TELLING && {
      vi: `${name}: đã bán ${sold}. Mời bạn xem thử.`,
      en: `${name}: ${sold} sold. Take a look.`,
    },
    variants.length > 1 && {
      vi: `${name} có ${variants.length} phân loại để bạn chọn.`,
      en: `${name}, in ${variants.length} options to choose from.`,
    },
    {
      vi: `Đặt ${name} hôm nay, đổi trả trong ${returnDays} ngày.`,
      en: `Order ${name} today, with ${returnDays} days to return it.`,
    },
    {
      vi: `Từ ${province} đến tay bạn: ${name}.`,
      en: `From ${province} to your door: ${name}.`,
    },
    {
      vi: `${name} giá gốc tại xưởng, không qua trung gian.`,
      en: `${name} at the factory’s price, with no middleman.`,
    },
  ];
  return wordings
    .flatMap(wording => (wording ? wording[language] : []))
    .filter(draft => draft.length <= LONGEST_COPY);
}

function wordsIn(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+|[%₫]/gu) ?? [];
}

/** Each figure with the word after it, so that "650 ml" cannot become "650 ngày". */
function measuresIn(text: string): string[] {
  return (text.toLowerCase().match(/\d+ ?\p{L}+/gu) ?? []).map(found => found.replace(' ', ''));
}

/** Whether a draft has only the facts' own words and figures, joined by plain words. */
export function claimsOnly(draft: string, facts: string, language: Language): boolean {
  const known = new Set([...wordsIn(`${facts} ${plainWords[language]}`), ...measuresIn(facts)]);
  const used = [...wordsIn(draft), ...measuresIn(draft)];
  return used.length > 0 && used.every(word => known.has(word)) && keepsToFacts(draft, facts);
}
