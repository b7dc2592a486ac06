import {type Word, wordsOf} from './words';

/** The full name, then how shoppers type it. Model-written. */
const SHORT_NAMES = `
  điện thoại: đt dt đtdđ dtdd; máy tính bảng: mtb; sạc dự phòng: sdp; sữa rửa mặt: srm;
  kem chống nắng: kcn; kem đánh răng: kđr kdr; nước tẩy trang: ntt; tẩy da chết: tdc;
  tẩy tế bào chết: ttbc; tế bào chết: tbc; băng vệ sinh: bvs; dung dịch vệ sinh: ddvs;
  mũ bảo hiểm: mbh; nồi chiên không dầu: nckd; sách giáo khoa: sgk; văn phòng phẩm: vpp;
  samsung: samsum; iphone: ip; không: k ko kg khg`;

/** At a query's end these mean themselves: `camera ip`, `vitamin k`. */
const ONLY_BEFORE_A_WORD = new Set(['ip', 'k', 'ko', 'kg', 'khg']);

const fullNames = new Map(
  SHORT_NAMES.split(';').flatMap(entry => {
    const [full = [], short = []] = entry.split(':').map(wordsOf);
    return short.map(({text}) => [text, full] as const);
  }),
);

function fullNameAt(words: Word[], at: number): Word[] | undefined {
  const {text = '', glued} = words[at] ?? {};
  // Beside a number, `k` is a unit or a model: `5 kg`, `K2`.
  const isCode = (): boolean =>
    glued ||
    (text[0] === 'k' && [at - 1, at + 1].some(beside => /^\d/.test(words[beside]?.text ?? '')));
  const full = fullNames.get(text);
  return full && !isCode() && (at < words.length - 1 || !ONLY_BEFORE_A_WORD.has(text))
    ? full
    : undefined;
}

/** The words with their abbreviations written out, if they have any. */
export function inFull(words: Word[]): Word[] | undefined {
  return words.some((_, at) => fullNameAt(words, at))
    ? words.flatMap((word, at) => fullNameAt(words, at) ?? word)
    : undefined;
}
