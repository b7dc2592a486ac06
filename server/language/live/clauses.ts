import {hasAccents, phrasesOf, saysAt, type Word, wordsOf} from '../words';
import {type Goods, type IsPair, isPairIn, wordingOf} from './goods';
import {hidePhones} from './phones';
import {BUYING, lengthAt} from './vocabulary';

/** `elsewhere` is of another time or of other people. Only a `plain` clause can buy. */
type Mood = 'refusing' | 'asking' | 'elsewhere' | 'plain';

export interface Clause {
  text: string;
  words: Word[];
  mood: Mood;
}

const CLAUSE = /(?:[^,.;!?]|(?<=\d)[.,](?=\d))+[,.;!?]*/g;

const NOT = 'không,ko,k,kh,khg,hk,hok,hông,hem,khum,chưa,chx';
const DENYING = phrasesOf(
  `${NOT},đừng,khỏi,ứ,chả,hổng,chẳng,thôi,khoan,miễn,hết tiền,not,don,dont,never`,
);
const CALLING_OFF = phrasesOf(
  'hủy,cancel,đùa,giỡn,nhầm,à thôi,mà thôi,thôi khỏi,thôi không,thôi ko,bỏ mã,bỏ đơn,bỏ bớt,trả lại,lấy lại tiền',
);
const ASKING =
  phrasesOf(`${NOT},nhiêu,nhiu,bn,bnh,bnhiu,bao lâu,bao giờ,bao tiền,nhiều tiền,mấy,nào,ntn,sao,gì,j,đâu,
  giá,hỏi,xem,coi,tư vấn,hay là,hay mã,hay size,hay màu,còn hàng,còn size,còn màu,freeship,ib,inbox,
  được hơm,đc hơm,được hôn,đc hôn,được chứ,đc chứ,
  how,what,when,where,which,price,does,is it,is there,can i,do you`);
/** Without their accents these are other words. */
const ASKING_AS_WRITTEN = new Set(['à', 'hả', 'hở', 'nhỉ', 'ư', 'hay', 'chả']);
const BEFORE_ELSEWHERE =
  phrasesOf(`đã,vừa,mới,từng,nãy,bữa,hồi,sẽ,định,tính,chắc,mai,lát,tí,đợi,chờ,ước,nên,ai,toàn,
  thường,mọi người,mn,các bạn,cả nhà,người ta,chị mình,anh mình,mẹ mình,mẹ em,vợ,chồng,bạn mình,bạn em,bạn tôi`);
const AFTER_ELSEWHERE = phrasesOf(
  'rồi,r,rùi,thì,lúc nãy,hồi nãy,nãy giờ,tặng 1,bị,thấy,rất,bền lắm,ưng lắm,tốt lắm,dùng tốt,xài tốt',
);
const ELSEWHERE =
  phrasesOf(`hôm qua,hqua,hôm kia,hôm trước,hôm bữa,hôm nọ,bữa trước,lần trước,đợt trước,tuần trước,
  tháng trước,live trước,năm ngoái,lần trc,hôm trc,tuần trc,tháng trc,lần sau,bữa sau,hôm sau,tuần sau,
  năm trước,lúc trước,tối qua,đêm qua,chiều qua,sáng nay,trưa nay,
  tháng sau,để sau,nếu,đã nhận,mua đi,chốt đi,bought,ordered`);

const SPELLED_SIZES = new Map(Object.entries({ét: 'S', mờ: 'M', lờ: 'L'}));

/** Words that stand together in a product's name tell no mood, as in "chén không quai". */
function outsideNames(words: Word[], startsName: IsPair): Word[] {
  return words.filter(
    (word, at) => !word.glued && !startsName(words, at) && !startsName(words, at - 1),
  );
}

function moodOf(text: string, words: Word[]): Mood {
  const isAccented = words.some(hasAccents);
  // Someone who types accents means "Gia Lai" and "may", not "giá" and "mấy".
  const isMeant = ([first, ...more]: Word[], at: number): boolean =>
    !isAccented || more.length > 0 || first?.plain === 'khong' || words[at]?.tone === first?.tone;
  const says = (phrases: Word[][], from = 0, to = words.length): boolean =>
    words.some(
      (_, at) =>
        at >= from &&
        at < to &&
        phrases.some(phrase => saysAt(words, at, phrase) && isMeant(phrase, at)),
    );
  const isVerb = (_: Word, at: number): boolean => lengthAt(words, at, BUYING) > 0;
  const [firstVerb, lastVerb] = [words.findIndex(isVerb), words.findLastIndex(isVerb)];

  const endsAsking = text.includes('?') || says(ASKING, Math.max(lastVerb, 0));
  if (says(CALLING_OFF) || says(DENYING, 0, lastVerb)) {
    return endsAsking ? 'asking' : 'refusing';
  }
  if (endsAsking || says(ASKING) || words.slice(1).some(word => ASKING_AS_WRITTEN.has(word.text))) {
    return 'asking';
  }
  const isElsewhere =
    says(ELSEWHERE) || says(BEFORE_ELSEWHERE, 0, lastVerb) || says(AFTER_ELSEWHERE, firstVerb);
  return isElsewhere ? 'elsewhere' : 'plain';
}

/** A comment's clauses, without its phone numbers and drawn-out letters. */
export function clausesOf(comment: string, pins: Goods[]): Clause[] {
  const startsName = isPairIn(pins.flatMap(wordingOf));
  const tidied = hidePhones(comment, ',')
    .replace(/([^\P{L}x])\1{2,}/giu, '$1')
    .replace(/([aiu])\1(?!\p{L})/giu, '$1')
    .replace(/<3+(?!\d)/g, ' ')
    // In "chốt 2 cái nha không cần gọi" the order ends at "nha".
    .replace(/(?<=\d.* )(nh[aáeé]|nhen|nghen)(?= \p{L})|(?= (ib|inbox)\b)/giu, '$1,')
    .replace(/(?<=\bm[aã] ?\d[\d,]*),(?=\d)/giu, ' và ')
    .replace(/(?<=(?:size|sz|cỡ) )\p{L}+/giu, size => SPELLED_SIZES.get(size.toLowerCase()) ?? size)
    .replace(/\b(size|sz)(x*[sml])\b/gi, '$1 $2')
    .replace(/#(?=\d)/g, ' mã ')
    .replace(/[*×](?= ?\d)/g, ' x ')
    .replace(/[+&]/g, ' và ');
  return (tidied.match(CLAUSE) ?? []).map(text => {
    const words = wordsOf(text);
    return {text, words, mood: moodOf(text, outsideNames(words, startsName))};
  });
}

/** The comment, fit for the assistant to read, if it asks anything. */
export function questionIn(comment: string, pins: Goods[]): string | undefined {
  const clauses = clausesOf(comment, pins);
  return clauses.some(({mood}) => mood === 'asking')
    ? clauses.map(({text}) => text).join('')
    : undefined;
}
