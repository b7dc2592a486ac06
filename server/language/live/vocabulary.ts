import {phrasesOf, saysAt, type Word, wordsOf} from '../words';

/** How many words the first of these phrases to stand at this place has, or 0. */
export function lengthAt(words: Word[], at: number, phrases: Word[][]): number {
  return phrases.find(phrase => saysAt(words, at, phrase))?.length ?? 0;
}

const SELF = 'mình,mk,mik,m,em,e,anh,a,chị,c,tôi,tui,tớ,t,cô,chú,bác'.split(',');
const HANDING =
  'cho,để,gửi,ship,bán,giao,giữ,giữ cho,để cho,gửi cho,ship cho,bán cho,giao cho'.split(',');

/** In a stream it has no meaning but to buy. */
export const CLOSING = phrasesOf('chốt,chôt,chót,chốtt,chotj,choots,chots,lên đơn');
export const BUYING = [
  ...CLOSING,
  ...phrasesOf('lấy,laays,mua,đặt,hốt,múc,lụm,order,oder,book,buy,take'),
];
/** These buy only with a quantity or a product's number. */
export const ASKING_FOR = phrasesOf(
  [...HANDING.flatMap(verb => SELF.map(self => `${verb} ${self}`)), 'thêm', 'cho'].join(),
);

export const NUMBERING = phrasesOf(
  'mã số,mẫu số,sản phẩm số,sản phẩm,mã,mẫu,số,ms,sp,code,item,number',
);
export const COUNTING = phrasesOf('số lượng,sl,x');
export const CHOOSING = phrasesOf('size,sz,sai,cỡ,màu,mầu,loại,vị');
export const JOINING = phrasesOf('và,với,vs,thêm,and');

/** They count anything, so they tell no product from another. */
export const PLAIN_UNITS = phrasesOf('cái,cais,chiếc,c,món,sp,em,con,suất,pcs');
export const UNITS = [
  ...PLAIN_UNITS,
  ...phrasesOf(`bộ,đôi,cặp,hộp,gói,túi,bịch,bao,chai,lọ,hũ,lon,thùng,cây,cuốn,quyển,tấm,bánh,cục,set,
    combo,lốc,bình,ấm,chậu,chén,bát,tô,đĩa,ly,áo,quần`),
];
export const MEASURES = phrasesOf('cm,mm,ml,lít,g,gr,gam,gram,kg,ký,kí,cân,lạng,w,gb,inch,tuổi');
export const SAME_MEASURES = ['lít,l', 'kg,ký,kí,cân', 'g,gr,gam,gram'].map(phrasesOf);
export const PAIR = phrasesOf('cặp');
/** A pair of these is one of them. */
export const SOLD_IN_PAIRS = wordsOf(
  'cặp đôi bộ set giày dép sandal guốc tất vớ găng kính đũa tai',
);
export const MONEY = phrasesOf('k,đ,nghìn,ngàn,tr,triệu,vnd');

/** What follows is about delivery or a use for the goods. */
export const ASIDES = phrasesOf(
  `địa chỉ,đc,dc,sđt,sdt,đt,số điện thoại,zalo,gọi,alo,lh,liên hệ,ship,giao,gửi,về,tặng,biếu,làm quà,để,
  cod,gói kỹ,gói kĩ,đóng gói,ủng hộ,dùng thử,xài thử,ăn thử`,
);

export const FILLERS = [
  ...PLAIN_UNITS,
  ...phrasesOf(`${SELF.join()},shop,sốp,xưởng,bạn,ơi,ạ,nhé,nha,nhá,nhen,nghen,nè,hen,đi,luôn,ngay,liền tay,liền,
    đơn,hàng,này,đó,kia,ấy,nữa,thôi,giúp,giùm,dùm,hộ,ok,oke,dạ,vâng,muốn,cũng,lại,tiếp,gấp,
    xin,vậy,nay,hôm nay,giờ,rồi,ak,ui,iu,hihi,hehe,haha,đẹp quá,rẻ quá,thích quá,ll,will,
    cảm ơn,cám ơn,tks,thanks,please,i,of,this,đang ghim,vào giỏ,mọi người,cả nhà`),
];

const ONES = phrasesOf('một,hai,ba,bốn,năm,sáu,bảy,tám,chín');
const ONES_AFTER_TEN = phrasesOf('mốt,hai,ba,tư,lăm,sáu,bẩy');
const TEN = phrasesOf('mười,mươi,chục');

function digitAt(words: Word[], at: number, spellings = ONES): number {
  return spellings.findIndex(phrase => saysAt(words, at, phrase)) + 1;
}

/** A number in digits, or up to 99 in words, and how many words it takes. */
export function numberAt(words: Word[], at: number): {value: number; length: number} | undefined {
  const text = words[at]?.text ?? '';
  const isInDigits = /^\d+$/.test(text);
  const first = isInDigits ? Number(text) : digitAt(words, at);
  const tenAt = isInDigits || first ? at + 1 : at;
  if (!lengthAt(words, tenAt, TEN)) {
    return tenAt > at ? {value: first, length: 1} : undefined;
  }
  const ones = digitAt(words, tenAt + 1) || digitAt(words, tenAt + 1, ONES_AFTER_TEN);
  return {value: (first || 1) * 10 + ones, length: tenAt - at + (ones ? 2 : 1)};
}
