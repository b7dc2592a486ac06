import {hasAccents, isSyllable, phrasesOf, saysAt, type Word} from './words';

// What shoppers say around the name of what they want. The longer of two that overlap comes first.
const BEFORE = phrasesOf(`
  tôi muốn, mình muốn, tôi cần, mình cần, muốn mua, muốn tìm, cần mua, cần tìm, đặt mua, tìm kiếm, tìm,
  mua, nơi bán`);
const AFTER = phrasesOf(`
  giá rẻ, giá tốt, giá sỉ, giá xưởng, giá bao nhiêu, rẻ nhất, tốt nhất, loại nào tốt, loại tốt, bán chạy,
  chính hãng, cao cấp, chất lượng, giảm giá, khuyến mãi, freeship, ở đâu`);

/** `tim` is a heart, not `tìm`, among accented words or before one syllable: `tim lợn`, `tim sen`. */
function startsWithHeart(words: Word[]): boolean {
  const isPair = words.length === 2 && words.every(({plain}) => isSyllable(plain));
  return words[0]?.text === 'tim' && (isPair || words.some(hasAccents));
}

/** Without accents these start with `mua` too. */
const SEASONS = phrasesOf('mùa xuân, mùa hè, mùa hạ, mùa thu, mùa lạnh, mùa nóng, mùa mưa');

/** The words without "mua" before them or "giá rẻ" behind, which titles seldom have. */
export function withoutFillers(words: Word[]): Word[] {
  const isSeason = words.length === 2 && SEASONS.some(season => saysAt(words, 0, season));
  const leads = isSeason || startsWithHeart(words) ? [] : BEFORE;
  const before = leads.find(phrase => saysAt(words, 0, phrase))?.length ?? 0;
  const after = AFTER.find(phrase => saysAt(words, words.length - phrase.length, phrase))?.length;
  const rest = words.slice(before, words.length - (after ?? 0));
  return rest.length === 0 || rest.length === words.length ? words : withoutFillers(rest);
}
