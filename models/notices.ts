import {type Language, say, type Wording, type WordingValues} from './language';
import {type OrderEventCode, orderEvents} from './orderEvents';
import {type ReturnEventCode, returnEvents} from './returnEvents';

interface NoticeWording {
  title: Wording;
  body: Wording;
}

// prettier-ignore
const notices = {
  new_order: {
    title: {vi: 'Có đơn hàng mới', en: 'New order'},
    body: {vi: 'Đơn {code} trị giá {amount} đang chờ bạn xác nhận.', en: 'Order {code}, worth {amount}, is waiting for you to accept it.'},
  },
  payment_short: {
    title: {vi: 'Thanh toán còn thiếu', en: 'Payment is short'},
    body: {vi: 'Đơn {code} còn thiếu {amount}.', en: 'Order {code} still needs {amount}.'},
  },
  refund_due: {
    title: {vi: 'Bạn sẽ được hoàn tiền', en: 'A refund is on its way'},
    body: {vi: '{amount} của đơn {code} sẽ được trả lại cho bạn.', en: '{amount} from order {code} will be paid back to you.'},
  },
  refund_paid: {
    title: {vi: 'Đã hoàn tiền', en: 'Refund sent'},
    body: {vi: 'Đã hoàn {amount} của đơn {code}.', en: '{amount} from order {code} has been paid back.'},
  },
  payout_paid: {
    title: {vi: 'Đã chuyển tiền cho bạn', en: 'Payout sent'},
    body: {vi: 'Đã chuyển {amount} vào tài khoản {account}.', en: '{amount} has been sent to account {account}.'},
  },
  bank_account_needed: {
    title: {vi: 'Hãy thêm tài khoản ngân hàng', en: 'Add your bank account'},
    body: {vi: '{amount} đang chờ được chuyển cho bạn.', en: '{amount} is waiting to be sent to you.'},
  },
  transfer_failed: {
    title: {vi: 'Chưa chuyển được tiền cho bạn', en: 'A transfer to you failed'},
    body: {vi: 'Hãy kiểm tra tài khoản {account} để nhận {amount}.', en: 'Check account {account} to receive {amount}.'},
  },
  bank_account_changed: {
    title: {vi: 'Tài khoản nhận tiền đã thay đổi', en: 'Your bank account was changed'},
    body: {vi: 'Sau 24 giờ, tiền sẽ được chuyển vào {account}. Nếu không phải bạn đổi, hãy sửa lại ngay.', en: 'After 24 hours, money will go to {account}. If this was not you, change it back now.'},
  },
  store_approved: {
    title: {vi: 'Gian hàng đã được duyệt', en: 'Your store is approved'},
    body: {vi: '{store} đã có thể bán hàng.', en: '{store} can sell now.'},
  },
  store_stopped: {
    title: {vi: 'Gian hàng chưa được phép bán', en: 'Your store cannot sell'},
    body: {vi: 'Lý do: {reason}', en: 'Reason: {reason}'},
  },
} satisfies Record<string, NoticeWording>;

export type NoticeKind = keyof typeof notices | OrderEventCode | `return.${ReturnEventCode}`;

/** A notification before it is put into words, so that it can be read in either language. */
export interface Notice {
  kind: NoticeKind;
  values: WordingValues;
  /** The screen that it opens, as a path: `orders/ID`. */
  link: string;
}

const aboutOrder = {vi: 'Đơn {code}. {note}', en: 'Order {code}. {note}'};

const wordings = new Map<string, NoticeWording>(Object.entries(notices));
for (const [prefix, events] of Object.entries({'': orderEvents, 'return.': returnEvents})) {
  for (const [code, title] of Object.entries(events)) {
    wordings.set(prefix + code, {title, body: aboutOrder});
  }
}

export function wordNotice(
  {kind, values}: Notice,
  language: Language,
): {title: string; body: string} {
  const {title, body} = wordings.get(kind) as NoticeWording;
  return {title: say(title, language, values), body: say(body, language, values).trim()};
}
