import {hasAccents, phrasesOf, type Word} from './words';

/** Names of goods whose bare letters also spell something that shoppers ask for far less. */
const NAMES = phrasesOf(`
  áo, ấm, bàn, bát, bỉm, bóng, bút, cân, chăn, chảo, chậu, chén, chổi, chuột, cốc, đầm, đệm, đèn,
  dép, diều, đĩa, dù, đũa, ghế, giày, gối, gương, kệ, khăn, lều, lược, ly, mì, mũ, mùng, muỗng,
  nệm, nến, nhẫn, nồi, nón, ô, sách, sữa, tã, tất, thảm, thìa, thớt, trà, tủ, túi, váy, ví, vợt,
  bàn là, bánh mì, bật lửa, bể cá, cà vạt, cần câu, dây chuyền, đai lưng, đèn bàn, đồng hồ,
  giày da, hạt dẻ, khô bò, kính cận, kính mát, mắt kính, mặt nạ, mật ong, móc áo, móc quần áo,
  móng giả, nến thơm, nhãn dán, nồi lẩu, sữa tươi, tẩy trang, túi da, ví da, vòng cổ`);

function lettersOf(words: Word[]): string {
  return words.map(word => word.plain).join(' ');
}

const byLetters = new Map(NAMES.map(name => [lettersOf(name), name]));

/** The name that words without accents most likely are: `day chuyen` is no `dây chuyển`. */
export function usualSpellingOf(words: Word[]): Word[] | undefined {
  return words.some(hasAccents) ? undefined : byLetters.get(lettersOf(words));
}
