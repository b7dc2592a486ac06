import {type Word, wordsOf} from '../words';

/** The full spelling, then how people type it. */
const SHORTHAND = `
  không: k ko kh khg kg hk hok hông hem khum kô khong hog khôg khog kp;
  được: đc dc dk đk duoc dx đx; bao nhiêu: bn bnh bnhiu bnhieu baonhieu; nhiêu: nhiu nhiêù;
  bảo hành: bh; bao giờ: bg; bây giờ: bjo bjờ; giờ: h; gì: j ji; rồi: r rùi ròi roi; vậy: v z zậy dzậy zay vz;
  mình: mk mik mh m t tôi tớ em e; bạn: b; muốn: mún mun; biết: bít bik bt; với: vs zới; quá: wa wá;
  như thế nào: ntn; sao: s; chưa: chx; sản phẩm: sp; điện thoại: đt dt dthoai; khuyến mãi: km;
  đơn hàng: đh dh; chuyển khoản: ck; tài khoản: tk; số tài khoản: stk; thanh toán: tt; trước: trc;
  nhân viên: nv; số điện thoại: sđt sdt; cửa hàng: ch; online: onl onlai; size: sz; ship: sip síp;
  shop: sop sốp shoop shp ad admin qtv; cảm ơn: tks thks; ok: oke oki okie; ừ: uh uk ừm um;
  ạ: ak ạk ah ạh àk; hủy: huỷ; giá: gía; tiền: tìn; cũng: cx; nhưng: nhg; thành viên: tvien;
  kiểm tra: ktra; hôm nay: hnay; hôm qua: hqua; người: ng ngta; mã vận đơn: mvđ mvd; xác nhận: xn`;

const fullSpellings = new Map(
  SHORTHAND.split(';').flatMap(entry => {
    const [full = '', short = ''] = entry.split(':');
    return wordsOf(short).map(({text}) => [text, wordsOf(full)] as const);
  }),
);

export function isShorthand({text, glued}: Word): boolean {
  return !glued && fullSpellings.has(text);
}

/** The words of a message, with `ko` as `không` and `đẹppp` as `đẹp`. */
export function spelledOut(text: string): Word[] {
  const words = wordsOf(text.replace(/(\p{L})\1{2,}/gu, '$1'));
  return words.flatMap((word, at) =>
    word.glued || words[at + 1]?.glued ? word : (fullSpellings.get(word.text) ?? word),
  );
}
