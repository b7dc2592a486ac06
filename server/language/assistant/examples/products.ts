export const aboutProducts = {
  productStock: `
    còn hàng không; {p} còn hàng không; {p} còn không; còn {p} không; {p} có sẵn không; còn không;
    {p} còn {o} không; còn {o} không; có {o} không; {o} còn không; {o} hết rồi à; {p} {o} còn hàng chứ;
    {p} hết hàng rồi hả; hết hàng chưa; {p} còn bao nhiêu cái; trong kho còn mấy chiếc; còn nhiều không;
    kho còn đủ {n} cái không; mình lấy {n} bộ thì có đủ hàng không; {p} có những màu nào; có mấy màu;
    còn những size nào; {p} có size lớn hơn không; có màu khác không; còn màu gì; {p} có mấy loại;
    {p} có bản {o} không; có loại {o} không hay chỉ có {o}; ngoài {o} ra còn màu nào nữa; còn size không;
    bên mình có {g} không; shop có bán {g} không; ở đây có {g} không; xưởng còn làm {p} không;
    {p} còn bán không; {p} ngừng bán rồi à; sao không thấy {p} nữa; {p} ngừng kinh doanh rồi sao;
    {p} có hàng chưa; {p} về hàng chưa; hàng về chưa; đã có {p} chưa; {o} về thêm chưa; có hàng không;
    {p} mở bán chưa; {p} lên kệ chưa; {p} có hàng sẵn hay phải chờ; hàng có sẵn hay đặt trước;
    {l} còn {p} không; ở {l} có sẵn {p} không; {p} còn ở {l} không; khu vực {l} có hàng không;
    kho {l} còn {o} không; {p} {o} ở {l} còn cái nào không; tại {l} đã có {p} chưa; {l} có hàng chưa;
    kiểm tra giúp mình {p} còn hàng không; check kho giùm {p}; xem hộ {l} còn {p} không;
    chỗ nào còn {p}; nơi nào còn bán {p} {o}; {p} còn ở đâu; quanh {l} cửa hàng nào còn {p};
    chi nhánh nào đang sẵn {p}; xưởng nào còn {o}; tìm giúp nơi còn hàng {p} gần {l};
    sao {p} báo hết hàng; thấy ghi tạm hết là hết thật à; {o} bấm không được là hết hả;
    {p} cháy hàng rồi à; còn con nào không; còn cái nào mới nguyên hộp không; còn hàng mới không;
    {p} có hàng cũ không; còn {g} cũ nào không; có {g} đã qua sử dụng không; còn hàng trưng bày không;
    mình muốn mua {p} không biết còn hàng không; định lấy {p} {o} mà không biết còn không;
    giờ còn {p} để mua không; hiện tại {p} còn chứ; {p} vẫn còn đúng không; hết {o} rồi phải không;
    không còn {o} nữa hả; shop không bán {g} à; {p} không có {o} sao; tồn kho bao nhiêu; hết rồi à;
    có bán riêng {g} không; có {g} cho {g} không; bên bạn có kinh doanh {g} không; có đủ size không;
    có {g} không; có {g} chưa; {p} có chưa; {p} có rồi à; {p} bán chưa; đã bán {p} rồi phải không; có {g} {o} không;
    bên mình về {g} chưa; {g} đã có mặt ở {l} chưa; cửa hàng {l} có sẵn {p} không; shop {l} còn {g} không;
    {p} hết sạch rồi sao; toàn quốc còn chiếc nào không;
    {l} hết hàng rồi có lấy từ nơi khác được không; giờ còn đặt được {p} không;
    {g} bên mình còn hay hết; {p} còn hay không; {p} còn hàng ở những đâu; {o} hiện có ở cửa hàng nào;
    cần {g} {o} ở {l} có không; mình đang cần {g} {o} bên bạn còn không; muốn lấy {g} mà {l} có sẵn không;
    {g} cũ ở {l} còn không; {p} còn hàng like new không; có {g} đổi trả nào không; còn hàng tồn không;
    xem giùm {g} {o} có ở {l} không; {l} còn không; {l} có không; {p} {o} có không; {p} còn bản {o} chứ;
    sao tìm {g} không ra; trên app không thấy {g} là hết rồi hả; {p} chỉ còn {o} thôi à; ra {o} chưa;
    giờ qua là có hàng liền không; có sẵn để lấy luôn không; có hàng mẫu {g} chưa; {p} còn sản xuất không;
    có bán phụ kiện cho {p} không; có bao đựng cho {g} không; {g} ở {l} có bán không; còn kinh doanh {g} không;
    {p} có sẵn hàng không; {p} sẵn không; hàng có sẵn không; món này có sẵn không; {p} còn mấy cái`,
  restock: `
    khi nào có hàng lại; bao giờ {p} về hàng; {o} khi nào về; chừng nào có {p}; bao lâu nữa có hàng lại;
    {p} có nhập thêm nữa không; hết rồi có làm thêm không; đợt hàng mới ngày nào về; có về thêm {o} không;
    khi nào {p} ra mắt; bao giờ mở bán {p}; ngày mấy bắt đầu bán {p}; dự kiến tháng mấy có {p};
    mẫu mới bao giờ ra; sắp tới có bán {g} không; xưởng có định làm {g} không; có hàng thì báo mình nhé;
    {p} bao giờ mới có ở {l}; khi nào cho đặt trước {p}; đợi mãi không biết lúc nào mới lên kệ;
    tuần sau có hàng chưa; trước tết có kịp về hàng không; bên mình có tính nhập {g} không;
    lúc nào thì bán {p}; khi nào có {o};
    {g} khi nào có; {p} chừng nào bán; bao lâu nữa thì {g} lên kệ; {p} sắp về chưa; khi nào hàng về {l};
    {p} sẽ còn về nữa chứ; khoảng bao giờ có đợt mới; có thông tin gì về ngày bán {g} chưa; sao lâu có hàng thế`,
  productPrice: `
    {p} giá bao nhiêu; {p} bao nhiêu tiền; bao nhiêu; bao nhiêu một cái; {p} bao nhiêu; nhiêu tiền;
    giá sao; {p} giá sao; giá cả thế nào; {p} bán thế nào; xin giá; báo giá {p}; cho xin giá {p}; giá;
    giá {p}; {p} nhiêu; {p} mấy tiền; mấy trăm một bộ; {p} mấy triệu; {o} giá bao nhiêu; inbox giá;
    {p} {o} bao nhiêu tiền; loại {o} thì giá thế nào; {o} có đắt hơn không; các size có cùng giá không;
    giá hiện tại của {p}; hôm nay {p} giá nhiêu; {p} giờ còn bao nhiêu tiền; {p} giờ giá còn nhiêu;
    giá chính xác là bao nhiêu; giá cuối là nhiêu; {p} có phải {m} không; giá {m} đúng không;
    {m} là giá một cái hay cả bộ; giá này là giá một hộp à; mua {n} cái hết bao nhiêu; một ký bao nhiêu;
    giá thành viên của {p} là bao nhiêu; thành viên mua {p} giá nào; giá đó đã là giá cuối chưa;
    {p} tầm bao nhiêu tiền; {p} khoảng bao nhiêu; muốn biết giá {p}; tham khảo giá {p}; hỏi giá {p};
    mình muốn mua {p} thì hết bao nhiêu tiền; lấy {p} thì phải trả bao nhiêu; tổng cộng bao nhiêu tiền;
    trả hết một lần thì {p} bao nhiêu; mua đứt {p} giá nào; trả thẳng là nhiêu; giá gốc bao nhiêu;
    {p} ở {l} bán giá nào; {p} hàng mới giá ra sao; {g} loại cũ tầm nhiêu tiền; giá niêm yết của {p};
    sao có hai mức giá; sao giá trên hình khác giá ở dưới; {p} lên giá rồi à; {p} có mắc không;
    {p} đắt không; giá bán lẻ {p}; đơn giá thế nào; {p} đang bán với giá nào; giá dự kiến của {p};
    {g} cũ bao nhiêu; mua {g} cũ thì giá khoảng nào; {g} mới nguyên hộp giá nhiêu;
    {p} hiện có giá bao nhiêu; {g} {o} giá nhiêu; bao nhiêu tiền {p}; giá của {p} là mấy; {p} bao tiền;
    cho biết giá {g} {o}; báo giúp giá {g} với {g}; xin bảng giá {g}; sao không thấy ghi giá; giá như thế nào;
    {g} cho {g} giá bao nhiêu; {g} bán riêng thì nhiêu; {g} chính hãng giá nhiêu; {p} còn giá {m} không;
    sau khi trừ hết thì {p} còn bao nhiêu; chốt lại {p} là nhiêu; rốt cuộc là {m} hay {m}; mua online giá bao nhiêu;
    giờ mua {p} là {m} hả; giá ngoài cửa hàng có giống trên app không; {p} zá nhiêu; nay {g} nhiêu rồi;
    thành viên thì giá sao; hội viên mua {p} giá bao nhiêu; lấy {n} cái thì tổng bao nhiêu;
    bao nhiêu shop; nhiêu shop`,
  productDetails: `
    {p} làm bằng gì; chất liệu gì; vải gì; {p} có bền không; {p} dùng có tốt không; chất lượng thế nào;
    kích thước bao nhiêu; {p} dài rộng bao nhiêu; nặng bao nhiêu ký; dung tích bao nhiêu; cao mấy phân;
    công suất bao nhiêu; pin dùng được mấy tiếng; sạc bao lâu thì đầy; {p} có chống nước không;
    giặt máy được không; có bị phai màu không; có co giãn không; bỏ lò vi sóng được không; có nóng không;
    hạn sử dụng bao lâu; bảo quản thế nào; thành phần gồm những gì; có đường không; có cay không;
    bé {n} tuổi dùng được không; bà bầu dùng được không; da dầu xài được không; {n} kg mặc size nào;
    cao 1m6 nặng 55 ký mặc cỡ gì; {p} sản xuất ở đâu; xuất xứ {p}; của xưởng nào làm; hàng nước nào;
    trong hộp có những gì; có kèm {g} không; một bộ gồm mấy món; cách sử dụng {p}; dùng thế nào;
    cho xem thông tin {p}; thông số của {p}; mô tả chi tiết giúp mình; nói thêm về {p}; chi tiết món này;
    {p} được đánh giá thế nào; mấy sao; người mua nhận xét sao; {p} có tính năng gì; có ồn không;
    {p} có hỗ trợ bluetooth không; có hỗ trợ sạc nhanh không; {p} lắp được mấy sim; có cắm thẻ nhớ được không;
    {p} chụp hình đẹp không; {p} chơi game có mượt không; màn hình mấy inch; chạy chip gì; ram bao nhiêu;
    {p} có vân tay không; có chức năng hẹn giờ không; có tốn điện không; {p} dùng chung với {g} được không;
    {p} có ổn không; loa nghe to không; pin có trâu không; {p} đời năm nào; {p} có đèn báo không;
    {p} có cần lắp ráp không; lần đầu dùng có phải ngâm không; có hay bị hư không;
    {p} có được cập nhật lâu dài không; {p} có nfc không; có jack tai nghe không; {p} quay phim có nét không;
    {p} là hàng nhập hay trong nước; vỏ nhựa hay kim loại; {p} dùng lâu có bị giật không`,
  findProducts: `
    tìm {g}; kiếm {g}; mua {g}; tìm mua {g}; tìm {g} {o}; xem {g};
    tìm giúp mình {g}; tìm {g} dưới {m}; {g} dưới {m}; {g} trên {m}; {g} từ {m} đến {m};
    {g} tầm {m}; kiếm {g} khoảng {m}; có {g} nào dưới {m} không; có {g} nào tầm {m} không; cho xem {g};
    mình cần {g}; mình muốn mua {g}; cần mua {g} giá rẻ; đang kiếm {g} loại tốt; xem các mẫu {g};
    gợi ý {g}; tư vấn {g}; tư vấn cho mình một chiếc {g}; nhờ tư vấn chọn {g}; giới thiệu vài mẫu {g};
    nên mua {g} nào; {g} nào tốt; {g} loại nào bền; {g} nào bán chạy nhất; {g} rẻ nhất; {g} nào ngon bổ rẻ;
    có {m} nên mua gì; ngân sách {m} chọn được {g} nào; tài chính {m} thì lấy con nào; {m} mua được gì;
    trong tầm giá {m} mẫu nào ổn nhất; dưới {m} có cái nào dùng tốt không; {m} đổ lại có loại nào;
    tìm quà dưới {m}; mua quà tặng mẹ; gợi ý quà sinh nhật cho bạn gái; quà tân gia khoảng {m};
    nên tặng gì cho bé {n} tuổi; có gì hay không; hàng nào đang bán chạy; có món gì đáng mua;
    cần {g} cho người lớn tuổi; {g} cho học sinh nên chọn loại nào; mua cho bố thì mẫu nào hợp;
    mình hay đi phượt nên dùng {g} nào; nhà {n} người nên lấy loại nào; cần đồ đi biển; tìm đồ chạy bộ;
    muốn {g} bền đẹp giá mềm thì chọn gì; cần cái nào pin khỏe chụp đẹp khoảng {m}; máy nào hợp để làm việc;
    chưa biết chọn gì nhờ shop gợi ý; mình cần tư vấn sản phẩm; chọn giúp một cái phù hợp;
    nhu cầu cơ bản thì nên mua loại nào; hãng nào tốt trong tầm {m}; có {g} nào {o} đẹp không;
    liệt kê {g} không quá {m}; {g} giá từ {m} trở lên; có mẫu {g} nào mới không; mình muốn tìm sản phẩm;
    muốn mua {g}; em định mua {g} tầm {m} nhờ tư vấn; cần máy khoảng {m} để giải trí thì nên chọn con gì;
    tầm {m} đến {m} có máy nào đáng mua; mình có {m} muốn sắm {g}; {g} nào chơi game ổn mà giá phải chăng;
    tư vấn giúp mình với; loại nào dùng ổn nhất hiện giờ; với số tiền {m} thì nên lấy hãng nào;
    mua đồ cho con; muốn mua đồ dùng nhà bếp;
    mình cần cái {g}; cần một cái {g}; quà tặng sếp trên {m}; quà biếu tết tầm {m}; quà cưới dưới {m};
    quà cho đồng nghiệp; tìm đồ {w}`,
  compareProducts: `
    so sánh {g} và {g}; so sánh {p} với {g}; so sánh giúp mình; so sánh hai cái này; so sánh các món này;
    {g} hay {g} tốt hơn; nên mua {g} hay {g}; nên lấy {p} hay {g}; chọn {g} hay là {g}; {g} vs {g};
    {g} với {g} cái nào bền hơn; {g} và {g} khác nhau chỗ nào; {p} khác gì {g}; khác nhau thế nào;
    cái nào tốt hơn; cái nào rẻ hơn; loại nào đáng tiền hơn; nên chọn cái nào; hai mẫu này mẫu nào hơn;
    đang phân vân {g} và {g}; lăn tăn giữa {g} với {g} nhờ tư vấn; {p} so với {g} thì sao;
    {p} có hơn {g} không; dùng lâu dài thì {g} hay {g} ổn hơn; để đi làm thì {g} hay {g} hợp hơn;
    cái đầu với cái thứ hai cái nào ngon hơn; trong mấy cái đó cái nào được nhất; so sánh cái 1 và cái 3;
    cùng tầm tiền thì {g} và {g} nên lấy con nào; về độ bền bên nào nhỉnh hơn; con nào mạnh hơn;
    giữa {g} và {g} nên chọn gì; {g} và {g} con nào pin tốt;
    {p} với {g} máy nào chụp đẹp hơn; {g} hay {g} thì ok; tư vấn giúp nên lấy {g} hay {g}; {p} có bằng {g} không`,
  cheaper: `
    rẻ hơn; có cái nào rẻ hơn không; có loại rẻ hơn không; rẻ hơn nữa đi; đắt quá; mắc quá; hơi cao;
    còn mẫu nào giá mềm hơn; tìm loại ít tiền hơn; giá thấp hơn chút; quá ngân sách rồi; rẻ nữa;
    mắc vậy có cái khác rẻ không; bình dân hơn được không; có {g} rẻ hơn không`,
  more: `
    xem thêm; còn mẫu khác không; cho xem cái khác; còn gì nữa không; thêm vài mẫu nữa; mẫu khác đi;
    không ưng mấy cái này; có lựa chọn khác không; tiếp đi; gợi ý thêm; có cái nào tương tự không; nữa đi`,
  shipping: `
    phí ship bao nhiêu; ship bao nhiêu; ship về {l} bao nhiêu; phí giao {p} về {l}; tiền ship thế nào;
    phí vận chuyển tính sao; gửi ra {l} hết bao nhiêu tiền; cước về {l} mắc không; {p} ship nhiêu;
    có freeship không; có miễn phí vận chuyển không; giao hàng có mất phí không; giá đã gồm ship chưa;
    có giao về {l} không; có giao tận nhà không; giao toàn quốc chứ; ở {l} có giao tới không;
    vùng sâu vùng xa có giao không; ra đảo có gửi được không; có chuyển hàng đi tỉnh không; ship {l} không;
    mình ở {l} đặt {p} có giao tận nơi được không; mua online có được giao đến nhà không; có giao hàng không;
    giao mất mấy ngày; ship về {l} mất bao lâu; đặt thì bao lâu nhận được; mấy ngày thì hàng tới {l};
    đặt hôm nay mai có kịp không; giờ đặt thì khi nào nhận được hàng; thời gian giao hàng thế nào;
    nếu đặt {p} thì mấy hôm có; có giao hỏa tốc không; giao trong ngày được không; chủ nhật có giao không;
    bên nào vận chuyển; gửi qua bưu điện à; chính sách giao hàng; mua nhiều món có gộp ship không;
    hàng gửi từ đâu; chuyển từ kho khác về {l} mất mấy ngày; đặt online bao lâu thì giao; phí giao hàng;
    có ship không; có ship tận nơi không; bên mình giao về {l} được không; {p} có gửi về {l} được không;
    nếu mua bây giờ thì bao lâu hàng tới tay; từ lúc đặt tới lúc nhận mất bao lâu;
    mua {g} giao về {l} thì khi nào tới; đặt hàng rồi chờ khoảng mấy hôm; nhà xa có mang tới tận nơi không;
    mình muốn mua {g} mà nhận tại nhà được không; giao ngoài giờ hành chính được không; có tính thêm phí giao không`,
  howToBuy: `
    mua thế nào; đặt hàng kiểu gì; làm sao để mua {p}; cách đặt hàng; hướng dẫn mình đặt mua; mua sao;
    muốn đặt {p} thì bấm vào đâu; đặt online như thế nào; mua qua mạng được không; đặt trên app ra sao;
    mình lấy cái này; chốt đơn; chốt {p}; cho mình đặt {n} cái; lấy cho mình {p} {o}; đặt giúp mình {p};
    mình muốn đặt hàng; mình muốn mua cái này; lên đơn cho mình; mua ngay {p}; đặt mua {p};
    giữ cho mình một cái; để dành giúp {p} mai mình lấy; mình quyết định lấy {p} rồi; muốn đặt {p};
    thêm vào giỏ thế nào; không biết cách mua; lần đầu mua chưa biết thao tác; các bước mua hàng;
    ở xa thì mua bằng cách nào; nhà ở {l} thì đặt kiểu gì; đặt hộ người thân được không;
    mua hàng có cần tài khoản không; mua lẻ một cái được không; giờ đặt mua luôn được không;
    mua của nhiều xưởng một lần được không; thủ tục đặt mua ra sao; bán cho mình một chiếc;
    muốn mua {g} thì làm thế nào; giờ muốn đặt {g} phải làm sao;
    {p} có đặt online được không; muốn sở hữu {p} thì đăng ký ở đâu;
    mình muốn đặt một cái {g} {o}; em mua {p} nhé; đặt trước {p} thế nào;
    lấy cái đầu; mua cái thứ hai; chốt cái cuối; mình chọn mua món đầu tiên`,
};
