import {phrasesOf, saysAt, type Word, wordsOf} from '../words';
import {isShorthand} from './shorthand';

/** `doubtful` words belong to a name only beside one: `ban` is bán, bạn or bàn. */
type Role = 'small' | 'doubtful' | 'naming';

const SMALL_WORDS = wordsOf(`
  mình tôi em anh chị bạn shop xưởng bên ơi ạ à á ừ dạ vâng nhé nha nhỉ hả hở chứ đi với vậy thế sao thì mà
  của cho hỏi xin giúp giùm dùm hộ muốn cần định tính đang đã sẽ vừa mới vẫn cũng rồi chưa không có còn hết
  được bị phải nên để mua bán đặt lấy tìm kiếm xem coi chọn biết thấy gửi giao ship nhận hủy đổi trả hoàn
  cái chiếc đôi món mẫu loại con hàng đơn này đó kia ấy nó nào gì đâu đây mấy nhiêu nhiều ít các những vài một
  hai thứ tiền phí rẻ đắt mắc tốt đẹp bền ngon ổn nhất hơn quá lắm nữa lại luôn thôi khác thêm sẵn chút kho
  dưới trên từ tới tầm khoảng chừng về ở tại ra vào trong giữa khi lúc giờ ngày nay lâu nếu nhưng như làm
  dùng xài quà tặng biếu sếp hợp chào alo ok nhờ cách chốt online giá là đến riêng đủ đúng thật cả chỉ rất lên xuống
  the a an i me my you your we it its this that these them is are was do does did have has can could will would
  should want need like to for of in on at with from about any some something anything what which where when
  how much many find show looking look search buy get sell order price cost stock available left come under
  over below above around between than less more cheap cheaper cheapest best good better compare recommend
  suggest gift please thanks hi hello there one ones shipping deliver delivery fee return cancel track tell
  still out up difference made popular colour colours color colors sizes`);

const SMALL_PHRASES = phrasesOf(`
  bao nhiêu, bao nhiu, bao lâu, bao giờ, bây giờ, hiện tại, hiện nay, hiện giờ, hôm nay, hôm qua, sản phẩm, cửa hàng,
  chi nhánh, hệ thống, khu vực, tư vấn, gợi ý, giới thiệu, so sánh, khác nhau, phân vân, kiểm tra, tham khảo,
  thông tin, chi tiết, cảm ơn, cám ơn, ngân sách, tài chính, trở lên, trở xuống, đổ lại, đổ lên, tối đa, tối thiểu,
  bán chạy, phù hợp, vận chuyển, thanh toán, thành viên, chính sách, bảo hành, báo giá, ưu đãi, sinh nhật, tân gia,
  tặng mẹ, tặng bố, cho mẹ, cho bố, bạn gái, bạn trai, người yêu, đầu tiên, cuối cùng, thứ ba, ra mắt, tận xưởng,
  kinh doanh, chất lượng, đáng mua, lựa chọn, có bán, còn bán, ở đâu, đến đâu, màu gì, màu nào, màu khác,
  ông bà, bố mẹ, ba mẹ, thầy cô, đồng nghiệp,
  chính xác, kế hoạch, dự kiến, địa điểm, địa chỉ, cơ sở, số lượng, tình trạng, toàn quốc, thị trường, niêm yết,
  giá bao, giá bn, giá nhiêu, giá sao, giá rẻ, có không, có ko, có k, có sẵn, có hàng, nên mua, nên lấy, nên chọn`);

const NAMING_PHRASES = phrasesOf(`
  không dây, có dây, không đường, không dầu, giá đỡ, giá treo, máy tính, bàn tính, bàn là, để bàn, đi học,
  trẻ em, em bé, đồ chơi, đồ dùng, sô cô la, đồng hồ, da thật, da bò, hai dây, cà phê, cá kho`);

const DOUBTFUL = new Set(
  `ban vay den dau tra tui gia co da la len tai may doi can chi bao toi mau vi ca do dung kho moi
  dep tu tinh hop nen nhan chua day gio tam
  máy đồ bộ bản màu size cỡ đen trắng đỏ xanh vàng hồng tím nâu xám cam bạc đầu cuối`.split(/\s+/),
);

const smallWords = new Set(SMALL_WORDS.flatMap(({text, plain}) => [text, plain]));
const SEEKING = new Set(['tim', 'kiem', 'mua']);
const GOODS_WHEN_SOUGHT = new Set(['ban', 'vay', 'den', 'dau', 'tra', 'tui', 'vi', 'dep', 'nen']);

function roleOf(word: Word, before?: Word, after?: Word): Role {
  const isSought =
    SEEKING.has(before?.text ?? '') || (before?.text === 'co' && after?.text === 'nao');
  if (isSought && GOODS_WHEN_SOUGHT.has(word.text)) {
    return 'naming';
  }
  if (DOUBTFUL.has(word.text)) {
    return 'doubtful';
  }
  return smallWords.has(word.text) || isShorthand(word) ? 'small' : 'naming';
}

/** Which words of a question may be naming goods. */
export function rolesOf(words: Word[]): Role[] {
  const roles = words.map((word, at) =>
    word.glued || words[at + 1]?.glued ? 'naming' : roleOf(word, words[at - 1], words[at + 1]),
  );
  const mark = (phrases: Word[][], role: Role): void =>
    words.forEach((_, at) => {
      const length = phrases.find(phrase => saysAt(words, at, phrase))?.length ?? 0;
      roles.fill(role, at, at + length);
    });
  mark(SMALL_PHRASES, 'small');
  mark(NAMING_PHRASES, 'naming');
  return roles;
}

export function namingWordsOf(text: string): Word[] {
  const words = wordsOf(text);
  const roles = rolesOf(words);
  return words.filter((_, at) => roles[at] === 'naming');
}
