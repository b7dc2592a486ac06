export const aboutOrders = {
  trackOrder: `
    đơn của tôi đến đâu rồi; đơn hàng của mình đâu; hàng tới đâu rồi; đơn {c} đến đâu rồi; đơn {c} sao rồi;
    kiểm tra đơn hàng; tra cứu đơn {c}; check đơn giúp mình; tình trạng đơn hàng; theo dõi đơn; xem đơn của tôi;
    các đơn của tôi; các đơn khác của tôi; mình có những đơn nào; đơn gần nhất thế nào; đơn này sao rồi;
    cho xin mã vận đơn; mã vận đơn là gì; mã tracking của đơn {c}; kiện hàng đang ở đâu; đơn {g} đâu rồi;
    bao giờ mình nhận được hàng; khi nào đơn tới; đơn này khi nào giao; hôm nay có giao đơn của mình không;
    đặt {t} mà chưa thấy giao; mua {g} {t} sao chưa tới; sao lâu quá chưa nhận được hàng; chờ mãi không thấy hàng;
    xưởng gửi hàng chưa; đã giao cho bên vận chuyển chưa; đơn được xác nhận chưa; sao đơn vẫn chờ xác nhận;
    mình đặt thành công chưa; vừa đặt xong không biết lên đơn chưa; shipper chưa gọi; đơn đứng yên mấy ngày rồi;
    {g} mình đặt đi tới đâu rồi; đã đặt {g} rồi chừng nào nhận; đơn giao trễ vậy; hàng của em đi chưa;
    sao đơn của mình bị hủy; đơn bị hủy vì sao; đơn {c} đã hủy chưa; giao không thành công thì có giao lại không;
    đơn hàng của em tới đâu rồi; xem giúp đơn mình đang ở đâu; hàng mình đặt khi nào tới; đơn mình giao chưa;
    đơn của tôi bao giờ đến; đơn hàng sao chưa thấy tới; mấy ngày nữa đơn mình tới; đơn đâu; hàng của tôi đâu;
    mình đặt {t} rồi khi nào mới có hàng; đã đặt mua {g} mà chưa ai gọi xác nhận; đơn {c} giao chưa; xem đơn {c};
    đơn {c} khi nào giao; trạng thái đơn {c}; gói hàng của mình đi tới đâu; đơn mình ship chưa; shop gửi đơn em chưa;
    sao chưa thấy hàng; chưa thấy hàng tới; sao mình vẫn chưa thấy hàng về;
    đồ mình mua đi đến đâu rồi; đợi cả tuần chưa thấy tăm hơi; xưởng đóng gói xong chưa;
    bên vận chuyển lấy hàng chưa; hàng nằm ở kho mãi không đi; chiều nay shipper có qua không;
    lỡ cuộc gọi của shipper thì bao giờ giao lại; đơn kịp tới trước cuối tuần không; giục giao giúp mình;
    mình có mấy đơn chưa nhận`,
  paymentStatus: `
    đơn của tôi thanh toán chưa; đơn {c} đã thanh toán chưa; đã nhận được tiền chưa; tiền vào chưa;
    mình chuyển khoản rồi nhận được chưa; vừa chuyển tiền xong kiểm tra giúp; thanh toán thành công chưa;
    kiểm tra thanh toán; trạng thái thanh toán; đơn này trả tiền chưa; mình còn phải trả bao nhiêu;
    đơn này tổng bao nhiêu tiền; nhận hàng phải đưa shipper bao nhiêu; hạn thanh toán đến mấy giờ;
    còn bao lâu để thanh toán đơn; thanh toán lại thế nào; thanh toán thất bại thì làm sao; đơn {g} trả tiền chưa;
    có đơn nào chưa thanh toán không; mới quét mã xong được chưa; trả qua ví rồi đã ghi nhận chưa;
    đơn mình đã thanh toán xong chưa; em thanh toán rồi shop thấy chưa; kiểm tra giúp mình đã trả tiền chưa;
    tình trạng thanh toán đơn {c}; tiền mình chuyển tới chưa; đơn này còn thiếu tiền không; xác nhận thanh toán giúp;
    mình vừa quét qr rồi ổn chưa; đã bank rồi check giúp; mình bắn tiền rồi đó; trả momo xong rồi thấy chưa;
    mới chuyển {m} xem vào chưa; đơn này trả trước hay cod; phải chuẩn bị bao nhiêu tiền để nhận đơn;
    đơn của mình hết tất cả bao nhiêu; lỡ thoát ra giờ trả tiền tiếp ở đâu; cho xin lại mã qr của đơn;
    mình còn nợ đơn nào không`,
  refundStatus: `
    khi nào được hoàn tiền; tiền hoàn của tôi đâu; hoàn tiền chưa; bao lâu thì hoàn tiền; kiểm tra hoàn tiền;
    đơn {c} hoàn tiền chưa; hủy đơn rồi bao giờ nhận lại tiền; trả hàng rồi khi nào có tiền; tiền hoàn về đâu;
    tình trạng hoàn tiền; mình được hoàn bao nhiêu; hoàn vào tài khoản nào; tiền hoàn đến đâu rồi;
    đơn bị hủy thì tiền có được trả lại không; có hoàn phí ship không; hoàn về ví hay ngân hàng;
    mấy ngày tiền về lại; chính sách hoàn tiền; refund của mình sao rồi; lấy lại tiền thế nào;
    sao chưa thấy hoàn tiền; mình chưa nhận được tiền hoàn; tiền hoàn đơn {c} về chưa; tôi muốn hoàn tiền;
    chừng nào trả lại tiền cho mình; đã hủy đơn mà tiền chưa về; hoàn tiền mất mấy ngày; shop hoàn lại tiền chưa;
    gửi trả rồi mà tiền chưa về; xưởng nhận lại hàng rồi tiền đâu; tiền đơn đã hủy về tài khoản chưa;
    hủy rồi có lấy lại được tiền không; trả tiền mặt thì hoàn kiểu gì; được duyệt trả hàng rồi chừng nào có tiền;
    back tiền cho mình chưa; khoản hoàn {m} tới đâu rồi; bao lâu tiền về lại ví`,
  returns: `
    tôi muốn trả hàng; đơn này trả được không; đơn {c} còn trả được không; còn hạn đổi trả không;
    trả hàng đến khi nào; hạn trả đơn này là ngày nào; còn mấy ngày để trả; muốn trả lại {g}; hoàn hàng;
    nhận {t} giờ trả còn kịp không; mua {g} {t} giờ đổi được không; mới nhận mà không ưng muốn trả;
    hàng bị lỗi muốn đổi; {g} nhận về bị vỡ; mở hộp ra thấy móp; giao sai màu rồi; giao nhầm size; giao thiếu món;
    hàng không giống hình; mặc không vừa muốn đổi size; vừa nhận {g} đã không chạy; hàng rách muốn trả;
    mới lấy {t} muốn đổi sang màu khác; nhận rồi mà không thích thì đổi cái khác được không; muốn đổi hàng;
    yêu cầu trả hàng của tôi sao rồi; xưởng duyệt trả hàng chưa; xưởng từ chối trả hàng thì sao;
    hàng trả về tới xưởng chưa; trả một món trong đơn được không; bấm đã nhận rồi có trả được nữa không;
    mới dùng vài hôm thấy không hợp muốn đổi mẫu khác;
    {g} vừa mua {t} bị lỗi có đổi được không; trả lại {g} mua {t} có bị trừ phí không;
    mình trả lại đơn này được không; đơn này được trả đến bao giờ; cho em trả hàng đơn {c}; tôi còn trả hàng được không;
    hết hạn trả hàng chưa; {g} mình mua còn đổi trả được không; hàng nhận bị hỏng giờ làm sao; trả món này thế nào;
    hàng lỗi thì làm sao; hàng bị hư;
    giao thiếu {n} cái; đặt {n} mà nhận có một; hàng về thiếu nắp; đặt {o} mà giao {o}; gửi lộn hàng rồi;
    giao không đúng mẫu mình đặt; khui ra thấy bể; {g} mới nhận bị mốc; nhận được hàng hết hạn sử dụng;
    mang bị chật muốn đổi; hàng về trầy xước hết; chất lượng không như mô tả cho mình trả; muốn gửi lại cho xưởng;
    ai tới lấy hàng trả;
    {g} bị sứt rồi xử lý thế nào; {g} bị nứt shop tính sao; đồ nhận về khác hình; hàng về bị xước giải quyết giúp`,
  returnPolicy: `
    chính sách đổi trả; quy định trả hàng thế nào; có được đổi trả không; đổi trả trong bao nhiêu ngày;
    {p} có được đổi trả không; {p} được trả trong mấy ngày; không vừa có được đổi không; thủ tục đổi trả;
    mua về không ưng có trả lại được không; lỡ hàng hư thì có đổi mới không; trả hàng có tốn phí không;
    ai chịu phí gửi trả; điều kiện đổi hàng là gì; bóc hộp rồi có trả được không; cách trả hàng;
    có cho dùng thử rồi trả không; bao đổi mấy ngày; lỗi nhà sản xuất có được đổi cái khác không;
    có áp dụng một đổi một không;
    mua về không thích trả được không; mua về không hợp thì sao; nếu nhận mà không vừa ý có được trả không;
    lỡ ship bị vỡ thì ai chịu; nhỡ mặc không vừa thì sao; nếu hàng lỗi có được đổi không;
    trả hàng có mất tiền ship không`,
  warranty: `
    bảo hành bao lâu; {p} bảo hành mấy tháng; có bảo hành không; chính sách bảo hành; bảo hành ở đâu;
    {p} được bảo hành thế nào; bảo hành chính hãng hay của xưởng; mất phiếu có được bảo hành không;
    {g} mua {t} bị hỏng có được bảo hành không; còn bảo hành không; kiểm tra hạn bảo hành; gửi bảo hành thế nào;
    vào nước có bảo hành không; bảo hành có tốn tiền không; mua ở {l} bảo hành nơi khác được không;
    có gói bảo hành mở rộng không; phụ kiện đi kèm có bảo hành không; hàng cũ bảo hành mấy tháng;
    làm rơi có được bảo hành không; lỗi này có được bảo hành không;
    còn hạn bảo hành thì thay có mất tiền không; {p} có bảo hành không; đem đi bảo hành cần mang theo gì`,
  cancelOrder: `
    hủy đơn; tôi muốn hủy đơn; hủy đơn {c}; huỷ giúp mình đơn này; cho em hủy đơn hàng; hủy đơn {g}; hủy;
    hủy đơn vừa đặt; đặt nhầm muốn hủy; lỡ đặt hai lần hủy bớt một đơn; không muốn mua nữa; hủy đi;
    mình không lấy nữa; đổi ý rồi đừng giao nữa; làm sao để hủy đơn; đơn này hủy được không; bỏ đơn đó đi;
    còn kịp hủy không; xóa đơn giúp mình; hủy đơn có mất phí không; đang giao có hủy được không;
    chờ lâu quá hủy luôn đi; hủy hết các đơn; dừng đơn {c} lại; hủy cái {g} mình đặt {t};
    giúp mình hủy đơn hàng; em cần hủy đơn mới đặt; hủy giùm cái đơn {t}; đơn {c} hủy được không; thôi không mua nữa hủy nhé;
    muốn hủy; mình muốn hủy; cho mình hủy; hủy giúp mình; xin hủy; hủy luôn;
    bấm đặt {n} lần bỏ bớt một đơn; bị trùng đơn bỏ giúp một cái; lỡ tay bấm mua; con mình bấm đặt nhầm;
    khỏi giao nữa; đừng gửi hàng nữa; mua được chỗ khác rồi không cần nữa; rút lại đơn được không;
    cancel đơn giúp mình; bỏ giúp đơn {c}; hết tiền rồi thôi không lấy;
    mình không cần nữa; đừng ship nữa`,
  changeOrder: `
    đổi địa chỉ nhận hàng; mình ghi sai địa chỉ; sửa số điện thoại người nhận; đổi địa chỉ đơn {c};
    đặt nhầm size muốn sửa đơn; đổi màu trong đơn vừa đặt; thêm món vào đơn được không; sửa số lượng;
    muốn chỉnh lại đơn hàng; đặt rồi giờ muốn giao chỗ khác; đổi cách thanh toán của đơn; đổi người nhận`,
  othersOrders: `
    xem đơn của số điện thoại {n}; tra đơn theo số điện thoại của bạn mình; vợ mình đã đặt gì;
    chồng mình mua gì trên này; đơn của mẹ mình tới đâu rồi; kiểm tra hộ đơn của người khác;
    cho xem đơn của khách khác; tra giúp đơn bên tài khoản của chị mình; ai đã mua {p};
    xin địa chỉ của người mua này; người yêu mình có đặt hàng không; xem lịch sử mua của tài khoản khác;
    bạn mình đặt bằng nick nó xem hộ được không; cho xin danh sách khách hàng;
    xem giùm đơn của anh mình; check đơn của bố mình; đơn chị mình đặt giao chưa`,
  lostMoney: `
    tôi bị mất tiền; bị trừ tiền mà không có đơn; tài khoản bị trừ hai lần; trừ tiền rồi mà báo thất bại;
    chuyển khoản rồi mà đơn vẫn báo chưa thanh toán; đã trả tiền mà đơn bị hủy; chuyển nhầm tiền; mất tiền oan;
    chuyển dư {m}; chuyển sai nội dung; chuyển nhầm số tài khoản; quên ghi nội dung chuyển khoản;
    tôi bị lừa; lừa đảo à trả tiền đây; shop lừa tiền tôi; bị lừa mất {m}; tiền của tôi đi đâu mất rồi;
    báo đã hoàn mà không thấy tiền; chờ cả tháng vẫn chưa được trả lại tiền; ví bị trừ {m} không rõ lý do;
    shipper thu nhiều hơn trên đơn; bị thu tiền hai lần; báo đã giao mà tôi không nhận được gì;
    trả tiền rồi mà không có hàng; nhận hộp rỗng; có người lấy tài khoản tôi đặt hàng; bị hack tài khoản;
    mua thẻ bị trừ tiền mà chưa lên thành viên; tiền bán hàng bị thiếu; ngân hàng trừ rồi mà app không ghi nhận;
    thanh toán {m} xong mất luôn; đơn {c} bị trừ tiền 2 lần; mất {m} rồi ai chịu;
    tiền bị trừ rồi mà chưa thấy xác nhận; mình chuyển tiền rồi mà không thấy đơn đâu; sao lại trừ tiền của tôi;
    thanh toán hai lần cho một đơn; lỡ chuyển thừa tiền; mất tiền mà không nhận được hàng; xưởng nhận tiền rồi im luôn;
    có người gọi bảo chuyển khoản rồi chặn số; tài khoản tự nhiên mất {m}; tiền hoàn bị thiếu; tiền đi rồi đơn không lên;
    app ghi giao thành công mà chưa nhận được; đơn hiện đã giao nhưng không thấy hàng đâu;
    chưa cầm hàng mà sao báo giao rồi; ai nhận mất hàng của mình; kiện hàng bị thất lạc ai đền;
    shipper đòi thêm {m}; trả online rồi mà shipper vẫn thu tiền; chuyển thiếu {m} giờ sao;
    gõ nhầm số tiền khi chuyển; lỡ đọc otp cho người lạ; có đơn mình không hề đặt; mở ra toàn gạch;
    hoàn nhầm vào tài khoản người khác`,
};
