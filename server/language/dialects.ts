import {inFull} from './shortNames';
import {phrasesOf, saysAt, type Word} from './words';

const MOST_WORDINGS = 4;

/** Names for one thing, the northern first. */
const SAME_THINGS = `
  bát, chén; mũ, nón; ô, dù; cốc, ly; thìa, muỗng; dĩa, nĩa; tất, vớ; chăn, mền; màn, mùng;
  đệm, nệm; ví, bóp; kính, kiếng; tẩy, gôm; bút, viết; bàn là, bàn ủi; điều hòa, máy lạnh;
  áo phông, áo thun; quần bò, quần jean; thắt lưng, dây lưng, dây nịt; hoa tai, khuyên tai, bông tai;
  ga giường, drap giường; bỉm, tã; bật lửa, hộp quẹt; phích nước, bình thủy; lốp xe, vỏ xe;
  săm xe, ruột xe; dầu nhờn, dầu nhớt; túi bóng, bịch ni lông; ngô, bắp; lạc, đậu phộng; vừng, mè;
  lợn, heo; dứa, khóm; sắn, khoai mì; mì chính, bột ngọt; xì dầu, nước tương; mộc nhĩ, nấm mèo;
  mướp đắng, khổ qua; hoa quả, trái cây; bánh đa nem, bánh tráng; chè, trà; đỗ xanh, đậu xanh;
  đỗ đen, đậu đen; váy, đầm; kính râm, kính mát; cà phê, cafe; vòng cổ, dây chuyền; đĩa, dĩa;
  vở học sinh, tập học sinh; vở ô ly, tập ô ly; xà phòng, xà bông; găng tay, bao tay; mắc áo, móc áo;
  kìm, kềm; tô vít, tua vít, tuốc nơ vít; ô tô, xe hơi; má phanh, bố thắng; dây chun, dây thun;
  khung ảnh, khung hình; áo may ô, áo ba lỗ; giấy ăn, khăn giấy; giò lụa, chả lụa; nem rán, chả giò;
  dưa chuột, dưa leo; bí ngô, bí đỏ; cá quả, cá lóc; sữa chua, yaourt; bim bim, snack`
  .split(';')
  .map(phrasesOf);

const FIRST_SYLLABLES = new Set(SAME_THINGS.flat().map(name => name[0]?.plain));

/** Here a syllable of the list above means something else. */
const OTHER_MEANINGS = phrasesOf(`
  ô tô, ô mai, vải dù, dây dù, màn hình, tất cả, đường kính, tẩy trang, tẩy rửa, nước tẩy, bắp cải,
  bắp chân, liên lạc, thất lạc, tập viết, bút viết, xếp ly, cốc sạc, thun mè, ngũ cốc, lục lạc,
  bắp tay, cơ bắp, tẩy tế, tẩy da, tẩy mốc, tẩy trắng, nấu chè, chè đậu, chè bưởi, chè khúc,
  chè dưỡng, chân váy, máy đầm, tẩy cặn, tẩy dầu, tẩy bồn, gôm xịt, gôm vuốt`);

/** Without accents these more often spell another word: `me` is `mẹ` before it is `mè`. */
const UNCLEAR = new Set(
  'me tay gom viet dua dia san che vo ta vi man tra dem vung kem kim'.split(' '),
);

function meansOtherwise(words: Word[], at: number): boolean {
  return OTHER_MEANINGS.some(phrase => saysAt(words, at, phrase) || saysAt(words, at - 1, phrase));
}

/** The phrases in which this word is not the thing that the other end of the country means. */
export function otherMeaningsOf({text}: Word): Word[][] {
  return OTHER_MEANINGS.filter(phrase => phrase.some(word => word.text === text));
}

function placeOf(name: Word[], words: Word[]): number {
  return words.findIndex(
    (word, at) =>
      word.plain === name[0]?.plain &&
      saysAt(words, at, name) &&
      (name.length > 1 || !(UNCLEAR.has(word.text) || meansOtherwise(words, at))),
  );
}

function otherWordings(words: Word[], names: Word[][]): Word[][] {
  const said = names.find(name => placeOf(name, words) >= 0);
  return said
    ? names
        .filter(name => name !== said)
        .map(name => words.toSpliced(placeOf(said, words), said.length, ...name))
    : [];
}

/** The words as typed, then without abbreviations, then as the other end of the country says them. */
export function wordingsOf(typed: Word[]): Word[][] {
  const words = inFull(typed) ?? typed;
  const wordings = words === typed ? [typed] : [typed, words];
  for (const names of words.some(({plain}) => FIRST_SYLLABLES.has(plain)) ? SAME_THINGS : []) {
    if (wordings.length < MOST_WORDINGS && names.some(name => placeOf(name, words) >= 0)) {
      wordings.push(...wordings.flatMap(wording => otherWordings(wording, names)));
    }
  }
  return wordings;
}
