export const aboutTheMarket = {
  waysToPay: `
    thanh toán bằng cách nào; có những hình thức thanh toán gì; có ship cod không; có cod không;
    nhận hàng rồi trả tiền được không; trả tiền mặt được không; chuyển khoản được không; có nhận momo không;
    trả bằng zalopay được chứ; thanh toán qua ví điện tử; quét qr được không; có phải trả tiền trước không;
    sao tôi không chọn được cod; thanh toán khi nhận hàng; cách thanh toán; thanh toán online có an toàn không;
    có mấy cách trả tiền; thanh toán bằng thẻ được không; có hỗ trợ chuyển khoản không; phương thức thanh toán`,
  membership: `
    thẻ thành viên có lợi gì; thẻ thành viên giá bao nhiêu; làm sao thành thành viên; đăng ký hội viên;
    mua thẻ thành viên ở đâu; quyền lợi thành viên; thẻ của tôi còn hạn không; khi nào thẻ hết hạn;
    tôi có phải thành viên không; gia hạn thẻ thế nào; thẻ có tự gia hạn không; phí thành viên một năm;
    giá thành viên là gì; gói vip có gì; mình tiết kiệm được bao nhiêu nhờ thẻ; có mấy gói member;
    không có thẻ thành viên có mua được không; ưu đãi cho hội viên; thành viên;
    thẻ của mình hết hạn chưa; thẻ mình dùng được tới ngày nào; thẻ còn mấy tháng; mua thẻ có đáng không;
    lên vip tốn bao nhiêu; thẻ năm được gì; hủy thẻ thành viên`,
  referral: `
    mã giới thiệu của tôi; lấy mã giới thiệu ở đâu; giới thiệu bạn bè được gì; hoa hồng giới thiệu bao nhiêu;
    mời bạn có thưởng không; khi nào nhận hoa hồng; tôi được bao nhiêu hoa hồng rồi; rút hoa hồng thế nào;
    nhập mã giới thiệu chỗ nào; chương trình giới thiệu; link mời bạn; làm cộng tác viên kiếm tiền;
    tự dùng mã của mình được không; chưa mua thẻ có giới thiệu được không; hoa hồng mấy phần trăm; mã mời;
    rủ bạn mua thẻ được mấy tiền; bán thẻ kiếm tiền thế nào; tiền hoa hồng về chưa; có ai dùng mã của mình chưa;
    chia sẻ mã cho bạn bè; làm affiliate được không`,
  openStore: `
    mở gian hàng thế nào; tôi muốn bán hàng; đăng ký bán hàng; làm sao mở shop; cách trở thành người bán;
    mình có xưởng muốn lên sàn; nhà mình sản xuất {g} muốn bán trên này; bán hàng có mất phí không;
    phí sàn bao nhiêu; sàn thu chiết khấu mấy phần trăm; mở gian hàng cần giấy tờ gì; tạo cửa hàng;
    hộ kinh doanh có bán được không; không có mã số thuế có mở được không; gian hàng của tôi duyệt chưa;
    bao lâu thì duyệt gian hàng; sao gian hàng bị tạm ngưng; khi nào người bán nhận được tiền;
    tiền bán hàng về lúc nào; đăng sản phẩm lên bán kiểu gì; muốn hợp tác làm nhà cung cấp;
    muốn bán hàng trên app thì làm sao; mở cửa hàng trên tận xưởng; đăng ký làm nhà bán; mở shop có tốn phí không;
    nhà có xưởng {w} muốn bán trên đây; bên mình làm {g} muốn đưa lên app; cá nhân có được bán không;
    bán ở đây có bị trừ hoa hồng không`,
  authenticity: `
    hàng có chính hãng không; {p} có phải hàng thật không; sợ hàng giả; làm sao biết hàng thật; hàng auth chứ;
    có phải hàng nhái không; kiểm tra nguồn gốc thế nào; quét mã nguồn gốc ở đâu; mã qr trên kiện để làm gì;
    xưởng có uy tín không; người bán có được xác minh không; có đúng hàng từ xưởng không; mua ở đây có đảm bảo không;
    báo cáo hàng giả; truy xuất nguồn gốc; tận xưởng là gì; sàn này có tin được không`,
  privacy: `
    chính sách bảo mật; thông tin của tôi có bị lộ không; ai thấy số điện thoại của tôi; app lưu dữ liệu gì;
    xóa tài khoản thế nào; tôi muốn xóa tài khoản; tải dữ liệu của tôi; quyền riêng tư; hủy tài khoản;
    có bán thông tin khách hàng không; đăng xuất khỏi máy khác; xưởng có thấy địa chỉ của mình không;
    dữ liệu cá nhân được dùng làm gì; bảo mật thông tin thế nào; xóa dữ liệu của tôi; thông tin cá nhân có an toàn không`,
  ranking: `
    sản phẩm được xếp hạng thế nào; sao món này lên đầu; kết quả tìm kiếm sắp xếp theo gì; cách xếp hạng;
    trả tiền để lên top được không; đánh giá có thật không; ai được đánh giá; viết đánh giá ở đâu;
    làm sao đánh giá sản phẩm; xưởng có xóa được đánh giá xấu không; quy định về đánh giá; review có bị mua không`,
};
