import type {Skill} from '../skill';
import {openers} from '../suggestions';

function policy(purpose: string, vi: string, en: string): Skill {
  return {purpose, takes: [], answer: ({t}) => ({text: t(vi, en), suggestions: openers})};
}

export const authenticity = policy(
  "What Tận Xưởng is, how sellers are checked, and how to check a parcel's origin",
  'Tận Xưởng là nơi nhà sản xuất bán thẳng cho bạn, và mỗi gian hàng phải được duyệt trước khi bán. Khi nhận hàng, bạn quét mã nguồn gốc bằng nút quét ở Trang chủ để biết xưởng nào đã gửi. Hàng không đúng mô tả thì bạn được yêu cầu trả và báo cáo sản phẩm.',
  'On Tận Xưởng makers sell straight to you, and every store is approved before it sells. When a parcel comes, scan its origin code from Home to see which factory sent it. If goods are not as described, you can ask for a return and report the product.',
);

export const privacy = policy(
  "Who sees the user's data, and how to download it or delete the account",
  'Xưởng bạn đặt hàng và đơn vị vận chuyển thấy tên, số điện thoại và địa chỉ người nhận. Ở phần Bảo mật trong mục Tôi, bạn có thể đăng xuất máy khác, tải dữ liệu, hoặc xóa tài khoản khi không còn đơn hay khoản tiền dang dở. Chính sách đầy đủ cũng nằm trong mục Tôi.',
  "The factory that you order from and the carrier see the recipient's name, phone and address. Under Profile, in Security, you can sign out other devices, download your data, or delete your account once no order or money is outstanding. The full policy is under Profile too.",
);

export const ranking = policy(
  'How products are ranked, and who can write reviews',
  'Sản phẩm có tên khớp từ khóa nhất được xếp trước, rồi đến tình trạng còn hàng, lượt bán và đánh giá. Không ai mua được thứ hạng. Chỉ người đã nhận hàng mới được đánh giá, ngay trong đơn của mình, và xưởng không thể xóa đánh giá.',
  'The titles that best match your words come first, then stock, sales and ratings count. Nobody can buy a rank. Only someone who received a product can review it, from their order, and a factory cannot delete a review.',
);
