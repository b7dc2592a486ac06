import {fold} from '../../language/fold';

// Model-written. A word with an everyday sense comes with what tells them apart: "gel bôi trơn".
const PHRASES = `
  bao cao su, bcs, condom, durex, gel bôi trơn, gel quan hệ, tình dục, sextoy, sex toy, đồ chơi người lớn,
  dương vật, âm đạo, hậu môn, cậu nhỏ, khoái cảm, thủ dâm, kích dục, xuất tinh, cường dương, tráng dương,
  sinh lý nam, sinh lý nữ, tăng cường sinh lý, yếu sinh lý, trứng rung, vùng kín, phụ khoa, vệ sinh phụ nữ,
  tránh thai, thử thai, băng vệ sinh, cốc nguyệt san, tampon, nhũ hoa, dán ngực, nở ngực, che tên,
  ddvs, bôi trĩ, quần lót, áo lót, bộ đồ lót, áo ngực, áo bra, quần chip, sịp, nội y, ren sexy,
  ngủ sexy, ngủ gợi cảm`
  .split(',')
  .flatMap(phrase => [phrase.trim(), fold(phrase)]);

// One pattern, since parting each title of a page into words would take far longer.
const NAMES_ONE = new RegExp(`(?<!\\p{L})(?:${PHRASES.join('|')})(?!\\p{L})`, 'u');

/** Whether it is among the intimate and adult goods, which nobody should be shown unasked. */
export function isIntimate({title}: {title: string}): boolean {
  return NAMES_ONE.test(
    title
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s._-]+/g, ' '),
  );
}
