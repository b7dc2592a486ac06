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
  membership_bought: {
    title: {vi: 'Thẻ thành viên đã sẵn sàng', en: 'Your member card is ready'},
    body: {vi: 'Bạn được hưởng giá thành viên đến hết ngày {date}.', en: 'You have member prices through {date}.'},
  },
  membership_ending: {
    title: {vi: 'Thẻ thành viên sắp hết hạn', en: 'Your membership ends soon'},
    body: {vi: 'Thẻ dùng được đến hết ngày {date}. Gia hạn sớm không mất ngày nào.', en: 'Its last day is {date}. Renewing early loses no days.'},
  },
  membership_refunded: {
    title: {vi: 'Thẻ thành viên được hoàn tiền', en: 'Your membership is refunded'},
    body: {vi: 'Bạn được hoàn {amount}, và thời hạn của lần mua này bị thu hồi. Lý do: {reason}', en: 'You get {amount} back, and the days that it bought are taken off. Reason: {reason}'},
  },
  commission_earned: {
    title: {vi: 'Có người mua thẻ bằng mã của bạn', en: 'Someone joined with your code'},
    body: {vi: 'Bạn được nhận {amount} hoa hồng từ ngày {date}.', en: 'Your commission of {amount} is payable from {date}.'},
  },
  commission_reversed: {
    title: {vi: 'Một khoản hoa hồng bị thu hồi', en: 'A commission was taken back'},
    body: {vi: 'Thẻ mua bằng mã của bạn đã được hoàn tiền, nên bạn bị trừ {amount}.', en: 'A membership bought with your code was refunded, so {amount} comes off your earnings.'},
  },
  bank_account_added: {
    title: {vi: 'Đã thêm tài khoản nhận tiền', en: 'A bank account was added'},
    body: {vi: 'Tiền của bạn sẽ được chuyển vào {account}. Nếu không phải bạn thêm, hãy sửa lại ngay.', en: 'Your money will go to {account}. If this was not you, change it now.'},
  },
  refund_account_given: {
    title: {vi: 'Tài khoản mới nhận tiền hoàn của đơn {code}', en: 'A new account for the refund of order {code}'},
    body: {vi: 'Tiền hoàn sẽ vào {account}, sớm nhất sau 24 giờ. Nếu không phải bạn nhập, hãy rút yêu cầu trả hàng hoặc báo hỗ trợ ngay.', en: 'The refund will go to {account}, in 24 hours at the earliest. If this was not you, withdraw the return or tell support now.'},
  },
  chat_answered: {
    title: {vi: 'Nhân viên hỗ trợ đã trả lời bạn', en: 'Support has answered you'},
    body: {vi: 'Mở cuộc trò chuyện để đọc.', en: 'Open the chat to read it.'},
  },
  new_sign_in: {
    title: {vi: 'Có đăng nhập mới', en: 'New sign-in'},
    body: {vi: '{device}\nNếu không phải bạn, hãy đăng xuất máy đó ngay.', en: '{device}\nIf this was not you, sign that device out now.'},
  },
  identity_linked: {
    title: {vi: 'Đã thêm một cách đăng nhập', en: 'A way to sign in was added'},
    body: {vi: '{account} giờ đăng nhập được mà không cần mã. Nếu không phải bạn, hãy gỡ ngay.', en: '{account} can now sign in without a code. If this was not you, remove it now.'},
  },
  data_exported: {
    title: {vi: 'Dữ liệu của bạn vừa được tải về', en: 'Your data was downloaded'},
    body: {vi: 'Nếu không phải bạn, hãy đăng xuất các máy khác ngay.', en: 'If this was not you, sign your other devices out now.'},
  },
  store_approved: {
    title: {vi: 'Gian hàng đã được duyệt', en: 'Your store is approved'},
    body: {vi: '{store} đã có thể bán hàng.', en: '{store} can sell now.'},
  },
  store_stopped: {
    title: {vi: 'Gian hàng chưa được phép bán', en: 'Your store cannot sell'},
    body: {vi: 'Lý do: {reason}', en: 'Reason: {reason}'},
  },
  review_written: {
    title: {vi: 'Có đánh giá {stars} sao mới', en: 'New {stars}-star review'},
    body: {vi: 'Người mua vừa đánh giá “{title}”.', en: 'A buyer has reviewed “{title}”.'},
  },
  review_answered: {
    title: {vi: 'Xưởng đã trả lời đánh giá của bạn', en: 'The factory answered your review'},
    body: {vi: 'Về “{title}”.', en: 'About “{title}”.'},
  },
  review_taken_down: {
    title: {vi: 'Đánh giá của bạn đã bị gỡ', en: 'Your review was taken down'},
    body: {vi: 'Về “{title}”. Lý do: {reason}', en: 'About “{title}”. Reason: {reason}'},
  },
  review_restored: {
    title: {vi: 'Đánh giá của bạn đã hiện lại', en: 'Your review is shown again'},
    body: {vi: 'Về “{title}”.', en: 'About “{title}”.'},
  },
  import_done: {
    title: {vi: 'Đã nhập xong tệp sản phẩm', en: 'Your file is imported'},
    body: {vi: 'Thêm mới {added}, cập nhật {updated} sản phẩm.', en: 'Products added: {added}. Updated: {updated}.'},
  },
  stock_low: {
    title: {vi: 'Sắp hết hàng', en: 'Running low'},
    body: {vi: '“{goods}” chỉ còn {stock}.', en: '“{goods}” is down to {stock}.'},
  },
  stock_out: {
    title: {vi: 'Đã bán hết hàng', en: 'Sold out'},
    body: {vi: 'Hãy nhập thêm “{goods}” để bán tiếp.', en: 'Restock “{goods}” to keep selling it.'},
  },
  stock_low_many: {
    title: {vi: '{count} mẫu sắp hết hoặc đã hết hàng', en: '{count} items are low or sold out'},
    body: {vi: 'Trong đó có “{goods}”.', en: '“{goods}” is among them.'},
  },
  product_taken_down: {
    title: {vi: 'Sản phẩm của bạn đã bị gỡ', en: 'Your product was taken down'},
    body: {vi: '“{title}” đã ngừng bán. Lý do: {reason}', en: '“{title}” is off sale. Reason: {reason}'},
  },
  product_restored: {
    title: {vi: 'Sản phẩm được phép bán lại', en: 'Your product may be sold again'},
    body: {vi: 'Bạn có thể đăng bán lại “{title}”.', en: 'You can publish “{title}” again.'},
  },
  post_replied: {
    title: {vi: 'Bài của bạn có trả lời mới', en: 'A new reply to your post'},
    body: {vi: 'Có người đã trả lời “{title}”.', en: 'Someone replied to “{title}”.'},
  },
  post_replied_by: {
    title: {vi: 'Bài của bạn có trả lời mới', en: 'A new reply to your post'},
    body: {vi: '{name} đã trả lời “{title}”.', en: '{name} replied to “{title}”.'},
  },
  post_taken_down: {
    title: {vi: 'Nội dung bạn viết trong nhóm đã bị gỡ', en: 'What you wrote in a group was taken down'},
    body: {vi: '“{title}”. Lý do: {reason}', en: '“{title}”. Reason: {reason}'},
  },
  post_restored: {
    title: {vi: 'Nội dung bạn viết trong nhóm đã hiện lại', en: 'What you wrote in a group is shown again'},
    body: {vi: '“{title}”', en: '“{title}”'},
  },
  live_started: {
    title: {vi: '{store} đang phát trực tiếp', en: '{store} is live'},
    body: {vi: '“{title}” vừa bắt đầu.', en: '“{title}” has just started.'},
  },
  live_stopped: {
    title: {vi: 'Buổi phát của bạn đã bị dừng', en: 'Your stream was stopped'},
    body: {vi: '“{title}”. Lý do: {reason}', en: '“{title}”. Reason: {reason}'},
  },
  support_answered: {
    title: {vi: 'Yêu cầu hỗ trợ đã có hồi âm', en: 'Your support request was answered'},
    body: {vi: 'Tận Xưởng đã trả lời yêu cầu {code}.', en: 'Tận Xưởng has answered request {code}.'},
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

const aboutOrder = {vi: 'Đơn {code} · {goods}\n{note}', en: 'Order {code} · {goods}\n{note}'};
const LONG_TITLE = /^(.{48}).{2,}$/su;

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
  const shown = {...values, goods: String(values.goods ?? '').replace(LONG_TITLE, '$1…')};
  return {title: say(title, language, shown), body: say(body, language, shown).trim()};
}
