import type {Wording} from '../../../models/language';
import type {Intent} from '../../language/assistant/examples';
import {openers, suggest} from './suggestions';

interface Remark extends Wording {
  offerHandoff: boolean;
  suggestions: Wording[];
}

function pleasantry(vi: string, en: string): Remark {
  return {vi, en, offerHandoff: false, suggestions: openers};
}

function withHandoff(vi: string, en: string, ...suggestions: Wording[]): Remark {
  return {vi, en, offerHandoff: true, suggestions};
}

/** What is said with no skill, or before a skill that answers only part of the question. */
export const remarks: Partial<Record<Intent, Remark>> = {
  greeting: pleasantry(
    'Chào bạn, mình là trợ lý tự động của Tận Xưởng. Mình có thể tra đơn hàng, tìm sản phẩm, báo giá, tính phí giao và hướng dẫn đổi trả.',
    "Hello, I am Tận Xưởng's automatic assistant. I can track your orders, find products, give prices and shipping fees, and help with returns.",
  ),
  thanks: pleasantry(
    'Rất vui được giúp bạn. Cần gì thêm, bạn cứ hỏi nhé.',
    'Glad to help. Ask me whenever you need more.',
  ),
  yes: pleasantry('Vâng. Mình giúp gì thêm cho bạn?', 'All right. What else can I do for you?'),
  no: pleasantry(
    'Vâng, mình không thay đổi gì cả. Bạn cần gì thêm không?',
    'All right, I have changed nothing. Anything else?',
  ),
  person: withHandoff(
    'Được ạ. Bạn bấm nút gặp nhân viên, họ sẽ đọc cuộc trò chuyện này và trả lời bạn tại đây.',
    'Of course. Press the button to reach a person, who will read this conversation and answer here.',
  ),
  lostMoney: withHandoff(
    'Mình rất tiếc. Việc liên quan đến tiền của bạn cần nhân viên kiểm tra. Bạn đừng trả thêm lần nữa, hãy giữ biên lai cùng mã đơn rồi bấm nút gặp nhân viên nhé.',
    'I am sorry. A person needs to look into your money. Do not pay again, keep your receipt and order code, and press the button to reach a person.',
  ),
  othersOrders: withHandoff(
    'Mình chỉ xem được đơn của tài khoản này. Với đơn của người khác, bạn nhờ họ hỏi từ tài khoản của họ nhé.',
    "I can see only this account's orders. For someone else's, they need to ask from their own account.",
    suggest.track,
  ),
  instalments: withHandoff(
    'Tận Xưởng không có trả góp, mỗi đơn được trả một lần. Cần hỏi thêm, bạn có thể gặp nhân viên.',
    'Tận Xưởng has no instalments: each order is paid in one go. A person can tell you more.',
    suggest.waysToPay,
  ),
  repairs: withHandoff(
    'Tận Xưởng không nhận sửa chữa, và mình không hỗ trợ được về kỹ thuật. Hàng mới nhận bị lỗi thì bạn có thể yêu cầu trả, hoặc gặp nhân viên.',
    'Tận Xưởng does no repairs, and I cannot give technical support. If something arrived faulty, you can ask for a return or talk to a person.',
    suggest.returnPolicy,
  ),
  tradeIn: withHandoff(
    'Tận Xưởng không thu mua hay đổi đồ cũ lấy đồ mới. Cần hỏi thêm, bạn có thể gặp nhân viên.',
    'Tận Xưởng does not buy used goods or take trade-ins. A person can tell you more.',
    suggest.returnPolicy,
  ),
  shops: withHandoff(
    'Tận Xưởng không có cửa hàng để ghé xem. Bạn đặt trên ứng dụng lúc nào cũng được, và xưởng gửi hàng đến tận nơi. Cần hỏi thêm, bạn có thể gặp nhân viên.',
    'Tận Xưởng has no shops to visit. You order in the app at any hour, and the factory sends it to you. A person can tell you more.',
    suggest.howToBuy,
  ),
  vouchers: withHandoff(
    'Tận Xưởng không có mã giảm giá hay chương trình quà tặng. Giá do xưởng tự đặt, và một số món có giá thành viên thấp hơn. Cần hỏi thêm, bạn có thể gặp nhân viên.',
    'Tận Xưởng has no vouchers or free gifts. Factories set their own prices, and some give members a lower one. A person can tell you more.',
    suggest.membership,
  ),
  other: withHandoff(
    'Việc này mình không giúp được. Mình chỉ rành đơn hàng, sản phẩm và chính sách của Tận Xưởng. Bạn có muốn gặp nhân viên không?',
    "I can't help with that. I know only Tận Xưởng's orders, products and policies. Would you like to talk to a person?",
    ...openers,
  ),
  warranty: withHandoff(
    'Tận Xưởng không có dịch vụ bảo hành, nên việc này bạn cần hỏi xưởng hoặc nhân viên.',
    'Tận Xưởng has no warranty service, so that is a question for the factory or a person.',
  ),
  restock: withHandoff(
    'Mình không có lịch ra mắt hay ngày hàng về, chỉ xem được kho hiện tại.',
    'I have no release or restock dates, only the present stock.',
  ),
  changeOrder: withHandoff(
    'Đơn đã đặt thì không sửa được, chỉ có thể hủy rồi đặt lại.',
    'A placed order cannot be edited, only cancelled and placed again.',
  ),
};

export const notUnderstood = withHandoff(
  'Mình chưa hiểu ý bạn. Bạn nói rõ hơn giúp mình, hoặc gặp nhân viên nhé.',
  'I am not sure what you mean. Put it another way, or talk to a person.',
  ...openers,
);

export const doubt: Wording = {
  vi: 'Nếu mình hiểu chưa đúng, bạn có thể gặp nhân viên.',
  en: 'If I have misunderstood, you can talk to a person.',
};
