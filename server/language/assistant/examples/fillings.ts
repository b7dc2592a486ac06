import type {Language} from '../../../../models/language';

const places = `
  Hà Nội; TP HCM; Sài Gòn; Đà Nẵng; Cần Thơ; Hải Phòng; Huế; Nghệ An; Đồng Nai; Cà Mau; Đắk Lắk; Gia Lai;
  Quảng Ninh; Bắc Giang; Nha Trang; Đà Lạt; Vũng Tàu; Long An; Bến Tre; Tây Ninh; Nam Định; Phú Quốc;
  quận 7; Gò Vấp; Thủ Đức; Cầu Giấy; huyện Củ Chi; Biên Hòa Đồng Nai; tỉnh Quảng Ngãi; thị xã Sơn Tây;
  An Giang; Bình Định; Vĩnh Long; Sóc Trăng; Lào Cai; Hải Dương; miền Tây; miền Trung; tp Vinh; Bình Thuận`;

const shared = {
  l: places,
  m: '500k; 200k; 1tr5; 2 triệu; 300 nghìn; 5tr; 150.000đ',
  c: 'TX-48213',
  n: '1; 2; 3; 6; 12; 18',
};

/**
 * What an example's braces stand for: `g` goods, `p` goods or a word that points at them, `o` an
 * option, `b` a brand, `w` a syllable of some goods,
 * `l` a place, `m` money, `c` an order's code, `n` a number and `t` a time past. `before`
 * and `after` go around examples of every kind, which teaches that they mean nothing.
 */
export const fillings: Record<Language, Record<string, string>> = {
  vi: {
    ...shared,
    g: `
      áo thun; quần jean; váy; áo khoác; giày chạy bộ; dép; túi xách; balo; mũ; khăn len; ví da; đồng hồ;
      ấm trà; bát đĩa; bình gốm; nồi cơm điện; chảo; quạt; máy xay; tủ lạnh; máy giặt; đèn ngủ; ghế gỗ; nệm;
      cà phê; mật ong; gạo; nước mắm; hạt điều; kẹo dừa; sữa tắm; son; kem chống nắng; dầu gội; bỉm; đồ chơi;
      xe đạp; vợt cầu lông; sách; bút; tranh thêu; thức ăn cho mèo; tai nghe; loa; ốp lưng; cục sạc; tivi;
      điện thoại; laptop; máy tính bảng; {b}; {b}; {b}; {b}; {b}; {b}; {b}; {b}; {b}; {b}; {b}; {b};
      điện thoại {b}; máy {b}; con {b}; giày {b}; nồi {b}; {w}; {w}; {w}; {w} {w}; {w} {w}; {w} {w}; {w} {w};
      {w} {w}; {w} {w}; {w} {w}; {w} {w}; {w} {w}; {w} {w}; {w} {w} {w}; {w} {w} {w}; {w} {w} {w}; {w} {w} {w}`,
    w: `
      áo; quần; giày; nón; lá; chiếu; cói; tre; mây; gỗ; lụa; len; sứ; inox; nhựa; thớt; rổ; chổi; thảm; gối; chăn;
      rèm; kệ; gương; nến; lồng; diều; trống; cờ; bóng; lều; leo; núi; bơi; bánh; mứt; trà; xoài; đậu; ớt; tiêu;
      muối; bún; miến; khô; sấy; rang; nấm; yến; sen; nghệ; bột; xà; phòng; nam; nữ; mini; búp; bê; vòng; nhẫn;
      búa; khoan; kìm; vở; cặp; thùng; lọ; hũ; ly; đũa; chén; tất; yếm; võng; lược; chuột; phím; cáp; ổ; cắm`,
    b: `
      iphone 13; iphone 14 pro max; samsung s22; galaxy a54; xiaomi 12 lite; oppo a78; sunhouse; bitis hunter;
      panasonic; ipad air; macbook; asus x515; sony xm4; lock lock; casio f91; note 12 plus; ip xs; kangaroo;
      honor x8b; tecno pova 5; jbl go 3; tefal; poco f5 pro; dell 5420; pixel 7a; ss m34 5g; owen; vinamilk`,
    p: '{g}; {g}; {g}; {g}; {g}; {g} này; cái này; sản phẩm này; mẫu này; máy này; con này; món đó; loại này',
    o: `
      màu đen; màu trắng; màu đỏ; màu xanh lá; màu vàng; hồng; xám; đen; size M; size L; cỡ 40; size 38; XL;
      loại 500g; hộp lớn; 64gb; 512g; màu bạc; màu nâu size S`,
    t: 'hôm kia; tuần trước; 3 ngày rồi; từ thứ hai; mấy bữa trước; sáng nay; được 5 hôm; tháng trước',
    before: `
      shop ơi; cho mình hỏi; cho em hỏi; dạ; ad ơi; chào shop; bạn ơi; xin hỏi; alo; anh chị cho hỏi; à;
      mình muốn hỏi là; dạ shop cho em hỏi chút; hiện tại; bên mình; vậy; thế; cho hỏi bây giờ; admin cho hỏi;
      mình đang xem {g}; em ở {l}; mình thấy {g} trên web; nghe bạn bè chỉ nên vào hỏi thử; hi shop;
      chào anh chị em có chút thắc mắc; tính mua cho người nhà mà chưa rõ; xin lỗi làm phiền`,
    after: `
      ạ; vậy; shop; vậy shop; ạ shop; nhỉ; thế; nha; bạn; ad; vậy ạ; với; hả shop; anh; chị ơi; vậy bạn;
      cảm ơn; em cảm ơn ạ; mong shop trả lời; thanks; mình đang cần gấp; trả lời sớm giúp mình; mình ở {l}`,
  },
  en: {
    ...shared,
    l: 'Hanoi; Da Nang; Saigon; Hue; Can Tho; Ho Chi Minh City; Nha Trang',
    g: `
      a teapot; running shoes; t-shirts; the backpack; coffee; honey; headphones; a rice cooker; jeans; a lamp;
      toys; a dress; the jacket; iphone 13; a wooden chair; soap; áo thun; ấm trà`,
    p: '{g}; {g}; this; it; this one; that item',
    o: 'black; white; red; blue; size M; size 40; large; XL',
    before: 'hi; hello; excuse me; please; quick question; can you tell me; I was wondering; hey',
    after: 'please; thanks; thank you; pls; by the way',
  },
};
