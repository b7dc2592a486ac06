import {phrasesOf, saysAt, type Word} from '../words';

/** Ways of saying one thing, so that what is learned of one carries over to the rest. */
const NOTIONS = `
  còn hàng, hết hàng, có hàng, có sẵn, sẵn hàng, tồn kho, cháy hàng, tạm hết, còn không, về hàng, hàng về, nhập hàng, stock, available, sold out;
  có bán, còn bán, ngừng bán, mở bán, bán chưa, kinh doanh, lên kệ, ra mắt, you sell, you have;
  màu, size, cỡ, phiên bản, colour, color, colours, colors, sizes, đen, trắng, xanh, gb;
  giá, bao nhiêu tiền, nhiêu tiền, bao tiền, mấy tiền, price, cost, costs, how much;
  nhiêu, mấy, how many, how much;
  khi nào, bao giờ, chừng nào, lúc nào, ngày nào, hôm nào, ngày mấy, tháng mấy, when;
  bao lâu, mấy ngày, mấy hôm, mấy bữa, nhiêu ngày, how long, many days;
  thế nào, như nào, làm sao, kiểu gì, cách nào, ra sao, hướng dẫn, how do, how to, how can;
  ở đâu, chỗ nào, nơi nào, where;
  đến đâu, tới đâu, đâu rồi, sao rồi, tình trạng, trạng thái, theo dõi, tra cứu, vận đơn, hành trình, track, tracking, status;
  chưa thấy, chưa nhận, chưa tới, chưa đến, chưa giao, chưa về, lâu quá, trễ, chậm, mãi, late, delayed, not arrived;
  đơn, kiện hàng, gói hàng, bưu kiện, qqc, order, orders, parcel, package;
  đã đặt, vừa đặt, mới đặt, đã mua, vừa mua, mới mua, mua được 0, hôm qua, hôm kia, hôm trước, bữa trước, tuần trước, tháng trước, hồi nãy, ordered, bought;
  ship, giao, vận chuyển, freeship, chuyển phát, cước, gửi về, gửi ra, gửi vào, tận nhà, tận nơi, shipping, deliver, delivery;
  hủy, không lấy nữa, không mua nữa, không cần nữa, đừng giao, đừng ship, khỏi giao, bỏ đơn, call off, cancel, cancellation;
  đừng hủy, không hủy, không muốn hủy, khỏi hủy, giữ đơn, not cancel, keep;
  đổi trả, trả hàng, trả lại, hoàn hàng, hoàn trả, đổi hàng, đổi lại, gửi trả, trả được, 0 đổi 0, return, returns, exchange;
  hoàn tiền, tiền hoàn, hoàn lại, lại tiền, được hoàn, refund, refunds, refunded, money back;
  bảo hành, warranty, guarantee;
  lỗi, hỏng, hư, vỡ, bể, nứt, rách, móp, mẻ, mốc, gãy, trầy, sứt, xước, thủng, dập, ôi thiu, khác hình, khác mô tả,
  broken, crack, scratched, dented, cracked, chipped, torn, leaking, damaged, faulty, defective;
  thanh toán, trả tiền, chuyển khoản, chuyển tiền, pay, paid, payment;
  cod, tiền mặt, momo, zalopay, vnpay, ví điện tử, atm, cash;
  bị trừ, trừ tiền, mất tiền, bị mất, lừa, chuyển nhầm, chuyển dư, chuyển thừa, chuyển sai, ăn cắp, quỵt, bị hack, charged, scam, scammed, stolen, fraud, deducted, debit, debited;
  góp, trả trước, đưa trước, lãi, trả dần, trả chậm, trả sau, kỳ hạn, tín dụng, credit, nợ xấu, instalment, instalments, installment, installments;
  hồ sơ, cmnd, cccd, hộ khẩu, bằng lái, căn cước, giấy tờ, chứng minh;
  sửa, thay, ép kính, khắc phục, bảo dưỡng, linh kiện, repair, fix, replace;
  cài, cập nhật, update, phần mềm, khôi phục, reset, mật khẩu, mở khóa, kết nối, ứng dụng, khởi động;
  máy mình, máy của mình, đang dùng, đang xài, đang sử dụng, mình có con, mình có cái, my old;
  thu cũ, thu mua, thu lại, thu máy, bán lại, mua lại, lên đời, bù, đổi lên, đổi sang, đổi qua, đổi lấy, đổi ngang, thanh lý, trade;
  cửa hàng, chi nhánh, showroom, cơ sở, địa chỉ, branch;
  mở cửa, đóng cửa, mấy giờ, làm việc, nghỉ, hours;
  khuyến mãi, khuyến mại, giảm, voucher, coupon, ưu đãi, sale, quà tặng, tặng kèm, được tặng, chương trình, discount, promo, promotion;
  tìm, kiếm, gợi ý, tư vấn, nên mua, nên chọn, nên lấy, đề xuất, find, recommend, suggest, looking for;
  tầm, khoảng, dưới, ngân sách, tài chính, đổ lại, trở xuống, trở lên, under, around, budget;
  so sánh, so với, khác nhau, khác gì, phân vân, giữa, compare, difference, versus;
  cái nào, con nào, máy nào, loại nào, mẫu nào, sản phẩm nào, món nào, which;
  tốt, ổn, ngon, bền, mượt, ok, đáng, good, better, best;
  chất liệu, kích thước, thông số, cấu hình, thành phần, công suất, dung tích, tính năng, chức năng, chống nước, xuất xứ, camera, chip, material;
  thành viên, hội viên, vip, member, members, membership;
  mã giới thiệu, giới thiệu bạn, người giới thiệu, hoa hồng, mời bạn, mã mời, rủ bạn, referral, refer, referring, invite, inviting, commission;
  gian hàng, mở shop, người bán, bán hàng, đăng bán, đăng ký bán, nhà bán, seller, sellers, a store;
  chính hãng, hàng thật, hàng giả, nhái, fake, nguồn gốc, uy tín, genuine, authentic;
  nhân viên, người thật, tổng đài, hotline, tư vấn viên, cskh, khiếu nại, human, agent, person, staff, operator;
  đặt hàng, đặt mua, mua online, mua hàng, muốn mua, muốn đặt, chốt, buy, purchase;
  báo đã giao, báo giao, ghi đã giao, hiện đã giao, giao thành công, says delivered, as delivered, shows delivered;
  vợ mình, chồng mình, anh mình, chị mình, mẹ mình, bố mình, của vợ, của chồng, của mẹ, của bố, người khác, khách khác, tài khoản khác, wife, husband, someone else;
  hơn, than; chưa, yet`;

const phrasesByFirstWord = new Map<string, {phrase: Word[]; notion: number}[]>();
NOTIONS.split(';').forEach((list, notion) => {
  for (const phrase of phrasesOf(list)) {
    const first = phrase[0]?.plain ?? '';
    phrasesByFirstWord.set(first, [...(phrasesByFirstWord.get(first) ?? []), {phrase, notion}]);
  }
});

/** Their numbers, in order. */
export function notionsIn(words: Word[]): number[] {
  const notions = new Set<number>();
  words.forEach(({plain}, at) =>
    phrasesByFirstWord
      .get(plain)
      ?.forEach(({phrase, notion}) => saysAt(words, at, phrase) && notions.add(notion)),
  );
  return [...notions].sort((one, other) => one - other);
}
