import {z} from 'zod';
import {type Language, say, type Wording, type WordingValues} from './language';
import {type Problem, sayProblem, wordedIn} from './problems';

function refusal(status: number, vi: string, en: string): Wording & {status: number} {
  return {status, vi, en};
}

// prettier-ignore
const refusals = {
  invalid_input: refusal(400, 'Vui lòng kiểm tra lại thông tin đã nhập', 'Please check what you entered'),
  unreadable_request: refusal(400, 'Không đọc được yêu cầu này', 'This request could not be read'),
  signed_out: refusal(401, 'Vui lòng đăng nhập lại', 'Please sign in again'),
  sellers_only: refusal(403, 'Hãy mở gian hàng trước', 'Open a store first'),
  operators_only: refusal(403, 'Chỉ dành cho nhân viên vận hành', 'Only operators may do this'),
  bad_signature: refusal(401, 'Chữ ký không đúng hoặc đã quá cũ', 'The signature is wrong or too old'),
  not_found: refusal(404, 'Không tìm thấy nội dung này', 'This could not be found'),
  too_large: refusal(413, 'Dữ liệu gửi lên vượt quá {limit}', 'This is larger than {limit}'),
  statement_too_long: refusal(413, 'Tháng này có hơn {limit} dòng, nhiều hơn sức chứa của một trang tính', 'This month has more than {limit} entries, which is more than a spreadsheet holds'),
  too_many_requests: refusal(429, 'Bạn thao tác quá nhanh. Hãy thử lại sau {seconds} giây', 'Too many requests. Try again in {seconds} s'),
  busy: refusal(503, 'Hệ thống đang bận. Vui lòng thử lại sau giây lát', 'We are busy right now. Please try again in a moment'),
  server_error: refusal(500, 'Hệ thống đang gặp sự cố. Vui lòng thử lại', 'Something went wrong on our side. Please try again'),

  wrong_code: refusal(400, 'Mã chưa đúng. Bạn còn {tries} lần thử', 'That code is not right. Tries left: {tries}'),
  code_expired: refusal(400, 'Mã này không còn dùng được. Hãy lấy mã mới', 'This code can no longer be used. Ask for a new one'),
  too_many_codes: refusal(429, 'Bạn đã lấy mã nhiều lần. Hãy thử lại sau {minutes} phút', 'Too many codes were asked for. Try again in {minutes} min'),
  code_not_sent: refusal(503, 'Chưa gửi được mã. Vui lòng thử lại', 'The code could not be sent. Please try again'),
  code_needed: refusal(400, 'Cần mã xác nhận gửi tới điện thoại của bạn', 'This needs the code that we send to your phone'),
  provider_refused: refusal(400, 'Việc đăng nhập đã bị hủy hoặc bị từ chối', 'The sign-in was cancelled or refused'),
  provider_answer_stale: refusal(400, 'Lần đăng nhập này không còn dùng được. Hãy bắt đầu lại', 'This sign-in can no longer be used. Please start again'),
  provider_down: refusal(503, 'Dịch vụ đăng nhập đang gián đoạn. Hãy dùng số điện thoại', 'The sign-in service is not answering. Use your phone number'),
  account_in_use: refusal(409, 'Chưa xóa được tài khoản. {reasons}', 'Your account cannot be deleted yet. {reasons}'),
  too_many_exports: refusal(429, 'Bạn đã tải dữ liệu nhiều lần. Hãy thử lại sau một giờ', 'Your data was downloaded too often. Try again in an hour'),

  too_many_addresses: refusal(409, 'Bạn chỉ lưu được {limit} địa chỉ. Hãy xóa bớt một địa chỉ', 'You can keep {limit} addresses. Delete one first'),

  not_a_picture: refusal(400, 'Tệp này không phải ảnh JPEG, PNG hoặc WebP đọc được', 'This file is not a readable JPEG, PNG or WebP picture'),
  heic_picture: refusal(400, 'Chưa nhận ảnh HEIC hoặc AVIF. Hãy lưu ảnh thành JPEG rồi gửi lại', 'HEIC and AVIF pictures are not taken. Save it as JPEG and send it again'),
  too_many_pixels: refusal(413, 'Ảnh vượt quá {limit} megapixel', 'This picture has more than {limit} megapixels'),
  picture_too_long: refusal(413, 'Một cạnh của ảnh dài hơn {limit} điểm ảnh', 'A side of this picture is longer than {limit} pixels'),
  too_many_uploads: refusal(429, 'Bạn đã tải lên quá nhiều ảnh chưa dùng. Hãy thử lại sau một giờ', 'Too many unused pictures were uploaded. Try again in an hour'),

  store_exists: refusal(409, 'Bạn đã có gian hàng', 'You already have a store'),
  store_not_approved: refusal(403, 'Gian hàng cần được duyệt trước khi bán', 'Your store must be approved before it can sell'),
  store_identity_fixed: refusal(409, 'Tên và mã số đã được xác minh nên không thể tự đổi', 'A verified name and registration number cannot be changed'),
  store_changed: refusal(409, 'Gian hàng vừa sửa thông tin. Hãy xem lại trước khi duyệt', 'The store has just changed its details. Check them again before approving'),
  variants_changed: refusal(409, 'Giá hoặc phân loại vừa được sửa ở máy khác. Hãy xem lại rồi lưu lần nữa', 'Prices or options were just changed on another device. Check them and save again'),
  stock_below_zero: refusal(409, 'Hàng vừa được bán nên không thể giảm kho nhiều như vậy', 'Some were just sold, so the stock cannot go down that far'),

  ad_started: refusal(409, 'Quảng cáo đã chạy nên không sửa hay xóa được nữa', 'An ad that has started cannot be changed or deleted'),
  ad_not_running: refusal(409, 'Quảng cáo này không còn chạy', 'This ad is not running'),
  ad_overlaps: refusal(409, 'Sản phẩm này đã có quảng cáo trong những ngày đó', 'This product already has an ad on those days'),
  too_many_ads: refusal(409, 'Mỗi xưởng chạy tối đa {limit} quảng cáo. Hãy kết thúc bớt một quảng cáo', 'A store can run {limit} ads. End one first'),
  nothing_to_advertise: refusal(409, 'Chỉ quảng cáo được sản phẩm đang bán và còn hàng', 'Only a product that is on sale and in stock can be advertised'),

  not_a_sheet: refusal(400, 'Không đọc được tệp này. Hãy lưu thành XLSX không có mật khẩu, hoặc CSV UTF-8', 'This file cannot be read. Save it as XLSX without a password, or as CSV UTF-8'),
  workbook_too_large: refusal(413, 'Tệp này chứa quá nhiều dữ liệu. Hãy chia thành nhiều tệp', 'This file unpacks to too much data. Split it into several'),
  too_many_rows: refusal(413, 'Tệp có hơn {limit} dòng. Hãy chia thành nhiều tệp', 'This file has more than {limit} rows. Split it into several'),
  columns_missing: refusal(400, 'Không tìm thấy cột {columns} trong dòng tiêu đề', 'The header row lacks {columns}'),
  columns_ambiguous: refusal(400, 'Hai cột “{first}” và “{second}” có cùng ý nghĩa. Hãy xóa hoặc đổi tên một cột', 'The columns “{first}” and “{second}” mean the same. Delete or rename one'),
  quote_unclosed: refusal(400, 'Dòng {row} quá dài hoặc có dấu ngoặc kép chưa đóng', 'Row {row} is too long, or has a quotation mark that is not closed'),
  header_missing: refusal(400, 'Không tìm thấy dòng tiêu đề cột trong 50 dòng đầu của tệp', 'No row of column headings was found in the first 50 rows'),
  column_unmapped: refusal(400, 'Hãy chọn cột cho {fields}', 'Choose a column for {fields}'),
  column_mapped_twice: refusal(400, 'Cột này đã được chọn cho mục khác', 'This column is already chosen for something else'),
  sheet_moved_on: refusal(409, 'Tệp này đã được áp dụng hoặc chưa được xem trước', 'This sheet has already been applied, or has not been previewed'),
  import_running: refusal(409, 'Một tệp khác đang được nhập. Hãy chờ tệp đó xong', 'Another file is being imported. Wait for it to finish'),
  import_moved_on: refusal(409, 'Lần nhập này đã qua hoặc chưa tới bước đó', 'This import is past that step, or has not reached it'),

  out_of_stock: refusal(409, 'Hết hàng', 'Out of stock'),
  not_sold: refusal(409, 'Có sản phẩm đã ngừng bán', 'An item is no longer sold'),
  own_store: refusal(409, 'Bạn không thể mua hàng của chính mình', 'You cannot buy from your own store'),
  cart_full: refusal(409, 'Giỏ hàng chứa tối đa {limit} mặt hàng', 'A cart holds at most {limit} different items'),
  too_many_stores: refusal(400, 'Mỗi lần đặt được tối đa {limit} xưởng', 'Order from at most {limit} factories at a time'),
  shipping_unavailable: refusal(422, 'Không thể giao hàng đến địa chỉ này', 'Shipping unavailable for this address'),
  parcel_too_heavy: refusal(422, 'Kiện hàng của {store} quá nặng. Hãy chia thành nhiều đơn', 'The parcel from {store} is too heavy. Split it into several orders'),
  cod_too_high: refusal(422, 'Đơn của {store} vượt mức thu hộ của đơn vị vận chuyển', 'The order from {store} is more than the carrier collects in cash'),
  payment_method_unavailable: refusal(422, 'Cách thanh toán này hiện không dùng được', 'This payment method is not available'),
  transfers_closed: refusal(422, 'Đã hết giờ nhận chuyển khoản. Hãy chọn cách trả khác, hoặc đặt lại từ {moment}', 'Transfers are closed for now. Pay another way, or order from {moment}'),
  total_changed: refusal(409, 'Tổng tiền đã đổi thành {total}. Đơn hàng chưa được đặt', 'The total is now {total}. Nothing was ordered'),
  order_moved_on: refusal(409, 'Đơn hàng đã đổi trạng thái hoặc chưa tới bước này', 'The order has moved on, or has not reached this step'),
  order_unpaid: refusal(409, 'Người mua chưa thanh toán đơn này', 'The buyer has not paid for this order yet'),
  must_prepay: refusal(422, 'Gần đây có hai kiện hàng của bạn bị hoàn, nên bạn cần trả trước', 'Two of your recent parcels were sent back, so you must pay in advance'),
  nothing_to_pay: refusal(409, 'Đơn hàng này không còn chờ thanh toán', 'This order is not waiting for payment'),
  gateway_unavailable: refusal(503, 'Chưa kết nối được cổng thanh toán. Vui lòng thử lại', 'The payment gateway did not answer. Please try again'),
  carrier_unavailable: refusal(503, 'Chưa kết nối được đơn vị vận chuyển. Vui lòng thử lại', 'The carrier did not answer. Please try again'),
  tracking_code_needed: refusal(409, 'Hãy gửi kiện tại quầy rồi nhập mã vận đơn trên biên nhận', 'Hand the parcel in at the counter, then enter the tracking code on its receipt'),
  tracking_code_fixed: refusal(409, 'Đơn vị vận chuyển đã ghi nhận kiện này nên không đổi được mã', 'The carrier already knows this parcel, so its code cannot be changed'),
  event_already_counted: refusal(409, 'Tin này đã được ghi cho kiện hàng từ trước', 'This has already been counted for that parcel'),
  price_list_changed: refusal(409, 'Một người khác vừa lưu bảng giá. Hãy xem bản mới trước khi lưu', 'Someone else has just saved the price list. Look at theirs before you save'),

  not_delivered: refusal(409, 'Chỉ trả được hàng đã giao', 'Only a delivered order can be returned'),
  return_window_ended: refusal(409, 'Hạn đổi trả đã hết lúc {end}', 'The return window ended at {end}'),
  too_many_to_return: refusal(409, 'Bạn chỉ còn trả được {left} sản phẩm này', 'You can return only {left} more of this item'),
  already_returned: refusal(409, 'Những sản phẩm này đã nằm trong một yêu cầu trả hàng khác', 'These items are already in another return'),
  return_moved_on: refusal(409, 'Yêu cầu trả hàng đã đổi trạng thái hoặc chưa tới bước này', 'The return has moved on, or has not reached this step'),

  not_received: refusal(409, 'Bạn đánh giá được sau khi nhận hàng', 'You can review this once it is delivered'),
  already_reviewed: refusal(409, 'Bạn đã đánh giá sản phẩm này rồi', 'You have already reviewed this product'),
  already_replied: refusal(409, 'Đánh giá này đã được trả lời', 'This review already has a reply'),
  unknown_origin_code: refusal(404, 'Tận Xưởng không cấp mã này', 'Tận Xưởng did not issue this code'),
  origin_code_is_real: refusal(409, 'Mã này do Tận Xưởng cấp. Hãy kiểm tra lại để xem nguồn gốc', 'Tận Xưởng issued this code. Check it again to see its origin'),
  too_many_lessons: refusal(409, 'Mỗi khóa học có tối đa {limit} bài', 'A course can have {limit} lessons at most'),
  join_group_first: refusal(403, 'Hãy tham gia nhóm trước khi viết', 'Join the group before you write in it'),
  too_many_posts: refusal(429, 'Mỗi giờ bạn đăng được {limit} bài. Hãy thử lại sau {minutes} phút', 'You can post {limit} times an hour. Try again in {minutes} min'),
  too_many_replies: refusal(429, 'Mỗi giờ bạn trả lời được {limit} lần. Hãy thử lại sau {minutes} phút', 'You can reply {limit} times an hour. Try again in {minutes} min'),
  cannot_block_self: refusal(409, 'Bạn không thể tự chặn mình', 'You cannot block yourself'),
  too_many_open_requests: refusal(409, 'Bạn đang có {limit} yêu cầu chờ trả lời. Hãy gửi thêm khi đã có hồi âm', 'You have {limit} requests waiting. Send another once one is answered'),
  request_answered: refusal(409, 'Yêu cầu này đã được trả lời', 'This request has already been answered'),
  too_many_reports: refusal(429, 'Bạn đã gửi nhiều báo cáo. Hãy thử lại sau một giờ', 'Too many reports were sent. Try again in an hour'),
  report_moved_on: refusal(409, 'Không thể xử lý báo cáo này theo cách đó nữa', 'This report can no longer be decided that way'),
  product_taken_down: refusal(403, 'Sản phẩm đã bị gỡ nên không thể đăng bán. Lý do: {reason}', 'This product was taken down and cannot be published. Reason: {reason}'),

  own_referral_code: refusal(400, 'Không thể dùng mã của chính bạn', 'Cannot use your own code'),
  unknown_referral_code: refusal(400, 'Không có mã giới thiệu này', 'There is no such referral code'),
  plan_not_sold: refusal(409, 'Gói này đã ngừng bán', 'This plan is no longer sold'),
  membership_channel_closed: refusal(409, 'Hiện không thể mua thẻ theo cách này', 'A membership cannot be paid for this way now'),
  receipt_not_genuine: refusal(400, 'Không xác minh được biên lai này', 'This receipt could not be verified'),
  payment_already_counted: refusal(409, 'Khoản thanh toán này đã được xử lý rồi', 'This payment has already been handled'),
  may_be_unmatched_payment: refusal(409, 'Có một khoản {amount} chưa rõ đơn. Hãy xem có phải khoản này không', 'There is an unmatched payment of {amount}. Check whether it is this one'),
  no_such_account: refusal(404, 'Số này chưa có tài khoản', 'No account has this number'),
  membership_already_refunded: refusal(409, 'Thẻ này đã được hoàn tiền', 'This membership has already been refunded'),

  too_many_messages: refusal(429, 'Bạn nhắn nhanh quá. Hãy gửi lại sau {seconds} giây', 'You are writing too fast. Send it again in {seconds} s'),
  handoff_ended: refusal(409, 'Cuộc trò chuyện này đã về lại với trợ lý', 'This thread is back with the assistant'),
  chat_moved_on: refusal(409, 'Vừa có tin nhắn mới. Hãy đọc trước khi kết thúc', 'A message has just arrived. Read it before handing back'),
  suggestions_unavailable: refusal(503, 'Gợi ý đang gián đoạn. Hãy xem hàng mới nhất', 'Suggestions are unavailable. Browse the newest goods instead'),
  assistant_unavailable: refusal(503, 'Trợ lý đang gián đoạn. Bạn có thể gặp nhân viên hỗ trợ', 'The assistant is not answering. You can talk to a person'),

  live_unavailable: refusal(409, 'Sàn này không có tính năng phát trực tiếp', 'This market has no live streams'),
  already_on_air: refusal(409, 'Gian hàng đang phát một buổi khác. Hãy kết thúc buổi đó trước', 'Your store is already on air. End that stream first'),
  too_many_lives: refusal(409, 'Bạn chỉ hẹn trước được {limit} buổi phát', 'You can schedule {limit} streams at most'),
  live_time_out_of_range: refusal(400, 'Hãy chọn một thời điểm trong {days} ngày tới', 'Choose a time within the next {days} days'),
  live_not_started: refusal(409, 'Buổi phát chưa bắt đầu', 'This stream has not started'),
  live_started: refusal(409, 'Buổi phát đã bắt đầu', 'This stream has already started'),
  live_ended: refusal(409, 'Buổi phát đã kết thúc', 'This stream has ended'),
  no_such_pin: refusal(404, 'Buổi phát không ghim sản phẩm này', 'That product is not pinned in this stream'),
  banned_from_live: refusal(403, 'Xưởng đã tắt bình luận của bạn trong buổi phát này', 'The factory has turned off your comments in this stream'),
  too_many_comments: refusal(429, 'Bạn bình luận nhanh quá. Hãy gửi lại sau {seconds} giây', 'You are commenting too fast. Send it again in {seconds} s'),
  wrong_stream_key: refusal(401, 'Khóa phát không đúng hoặc buổi phát đã đóng', 'The stream key is wrong or the stream is closed'),

  transfer_moved_on: refusal(409, 'Có khoản vừa được xử lý hoặc chưa thể chuyển. Hãy tải lại danh sách', 'A transfer has just been handled or cannot be sent yet. Reload the list'),
  too_much_to_cover: refusal(409, 'Chỉ bù được tối đa bằng phí vận chuyển của đơn, tức {limit}', "No more than the order's shipping fee, {limit}, can be covered"),
  case_moved_on: refusal(409, 'Vụ việc này vừa thay đổi. Hãy xem lại', 'This case has just changed. Look at it again'),
};

export type RefusalCode = keyof typeof refusals;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each wrong field, by its dotted path: `variants.0.price`. */
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.int().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

/** Why a call did not succeed, as a client sees it. Only `refused` (4xx) is not worth a retry. */
export type Failure =
  ({kind: 'refused'; status: number} & RefusalBody) | {kind: 'server' | 'timeout' | 'network'};

interface RefusalDetails {
  values?: WordingValues;
  fields?: Record<string, Problem>;
  /** The one field that the refusal's own message is about. */
  field?: string;
  retryAfterSeconds?: number;
}

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }

  get status(): number {
    return refusals[this.code].status;
  }

  bodyIn(language: Language): RefusalBody {
    const {values, fields = {}, field, retryAfterSeconds} = this.details;
    const message = say(refusals[this.code], language, values);
    const worded = field
      ? [[field, message]]
      : Object.entries(fields).map(([path, problem]) => [path, sayProblem(problem, language)]);
    return {
      code: this.code,
      message,
      fields: worded.length > 0 ? Object.fromEntries(worded) : undefined,
      retryAfterSeconds,
    };
  }
}

const MOST_FIELDS_NAMED = 50;

class InvalidInput extends Refusal {
  constructor(private readonly issues: z.core.$ZodIssue[]) {
    super('invalid_input');
  }

  override bodyIn(language: Language): RefusalBody {
    const named = this.issues.flatMap(issue =>
      issue.code === 'unrecognized_keys'
        ? issue.keys.map(key => [[...issue.path, key].join('.'), issue.message])
        : [[issue.path.join('.') || 'body', issue.message]],
    );
    // Reversed, so that a field's first issue is the one that stays.
    const fields = Object.fromEntries(named.slice(0, MOST_FIELDS_NAMED).reverse());
    return {...super.bodyIn(language), fields};
  }
}

export function parseOrRefuse<S extends z.ZodType>(
  schema: S,
  input: unknown,
  language: Language,
): z.output<S> {
  const parsed = schema.safeParse(input, wordedIn(language));
  if (!parsed.success) {
    throw new InvalidInput(parsed.error.issues);
  }
  return parsed.data;
}

export function invalidField(path: string, problem: Problem): Refusal {
  return new Refusal('invalid_input', {fields: {[path]: problem}});
}

/** What is missing and what is someone else's look the same from outside. */
export function found<T>(value: T | null | undefined, field?: string): T {
  if (value === undefined || value === null) {
    throw new Refusal('not_found', {field});
  }
  return value;
}
