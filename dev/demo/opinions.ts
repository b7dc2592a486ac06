import type {Complaint, ContentKind} from '../../models/reports';
import {gallery} from './pictures/shots';

export interface Opinion {
  stars: number;
  text?: string;
  shots?: ReturnType<typeof gallery>;
  reply?: string;
  /** The seller reports the review, or the buyer the product. */
  reported?: Complaint & {kind: ContentKind};
}

/** For each buyer, their parcels; for each parcel, one factory's products by how their titles start. */
// prettier-ignore
export const opinions: Record<string, Opinion>[][] = [
  [
    {
      'Ấm trà': {stars: 5, text: 'Nắp khít, rót không rớt giọt nào. Pha trà buổi sáng giữ nóng được khá lâu.'},
      'Chén trà': {stars: 5, text: 'Chén mỏng nhẹ, men trắng đều.'},
    },
    {
      'Mật ong': {stars: 5, text: 'Mật sánh, thơm nhẹ mùi hoa cà phê, không ngọt gắt.', reply: 'Cảm ơn bạn. Mật để nơi thoáng là được, đừng cho vào tủ lạnh nhé.'},
      'Cà phê': {stars: 4, text: 'Pha phin đậm và thơm. Mình thích xay mịn hơn một chút.'},
    },
  ],
  [
    {'Ấm trà': {stars: 3, text: 'Ấm đẹp nhưng nhỏ hơn mình hình dung, nhà bốn người phải châm hai lần.', reply: 'Cảm ơn bạn đã góp ý. Ấm 650 ml hợp với hai đến ba người, xưởng sẽ ghi rõ hơn trong mô tả.'}},
    {'Giày chạy bộ': {stars: 4, text: 'Đế êm, chạy 5 km không đau gót. Dáng hơi ôm, nên lấy lớn hơn một cỡ.'}, 'Balo': {stars: 5}},
  ],
  [
    {
      'Ấm trà': {stars: 5},
      'Đĩa sứ': {stars: 1, text: 'Bên mình có đĩa y hệt, rẻ bằng nửa, ai cần thì nhắn riêng nhé.', reported: {kind: 'review', reason: 'spam', note: 'Người này quảng cáo cho cửa hàng khác.'}},
    },
    {'Áo thun': {stars: 5, text: 'Vải dày, giặt ba lần chưa thấy bai cổ.'}, 'Quần jean': {stars: 4}},
  ],
  [
    {'Ấm trà': {stars: 4, text: 'Màu men ngoài đời trầm hơn ảnh một chút, nhưng vẫn rất ưng.'}},
    {'Tai nghe': {stars: 2, text: 'Pin chỉ được khoảng 15 giờ.', reported: {kind: 'product', reason: 'untrue', note: 'Ghi pin 40 giờ nhưng tôi đo hai lần chỉ được 15 giờ.'}}, 'Bóng đèn': {stars: 5}},
  ],
  [
    {'Ấm trà': {stars: 5, text: 'Men lên màu rất đẹp, cầm đầm tay. Xưởng gói ba lớp nên đi xa vẫn nguyên vẹn.', shots: gallery('teapot', 'sky', {closeUp: true}), reply: 'Cảm ơn bạn! Lần đầu dùng, bạn tráng ấm bằng nước ấm trước nhé.'}},
    {'Dầu dừa': {stars: 5, text: 'Dầu trong, thơm mùi dừa tươi.'}, 'Kẹo dừa': {stars: 4}},
  ],
];
