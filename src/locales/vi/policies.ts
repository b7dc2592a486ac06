export const policies = {
  terms: {
    title: 'Điều khoản',
    sections: [
      {
        heading: 'Tận Xưởng là gì',
        body: 'Tận Xưởng là nơi nhà sản xuất bán thẳng cho bạn. Mỗi xưởng tự đặt giá và chịu trách nhiệm về hàng của mình. Chúng tôi không thu phí sàn hay hoa hồng.',
      },
      {
        heading: 'Tài khoản',
        body: 'Số điện thoại là tài khoản của bạn. Ai có mã xác nhận đều đăng nhập được, vì vậy đừng đưa mã cho bất kỳ ai. Chúng tôi báo cho bạn mỗi lần có đăng nhập mới, và bạn đăng xuất được từng máy trong mục Bảo mật và dữ liệu.',
      },
      {
        heading: 'Khi mua',
        body: 'Bạn trả đúng tổng tiền thấy lúc đặt, gồm tiền hàng và phí vận chuyển. Bạn hủy được đơn cho tới khi xưởng xác nhận. Xưởng từ chối đơn thì phải nêu lý do. Thời hạn đổi trả, từ 7 đến 14 ngày, ghi ở từng sản phẩm.',
      },
      {
        heading: 'Khi bán',
        body: 'Gian hàng phải được duyệt trước khi bán. Chỉ đăng hàng hợp pháp do chính xưởng làm ra. Ảnh, mô tả, quảng cáo và buổi live phải đúng sự thật. Gian hàng vi phạm có thể bị tạm ngưng.',
      },
      {
        heading: 'Thẻ thành viên',
        body: 'Thẻ cho bạn giá thành viên ở những sản phẩm mà xưởng có đặt giá đó, đến hết ngày cuối theo giờ Việt Nam, và không tự gia hạn. Ai cũng có thể giới thiệu mà không cần mua thẻ: hoa hồng là 10% giá thẻ, chỉ một cấp, được nhận sau 14 ngày. Người giới thiệu thấy 3 số cuối điện thoại của người mua. Thẻ được hoàn tiền thì thời hạn và hoa hồng của nó bị thu hồi.',
      },
    ],
  },
  money: {
    title: 'Thanh toán và đổi trả',
    sections: [
      {
        heading: 'Thanh toán và hoàn tiền',
        body: 'Đơn chuyển khoản hoặc trả bằng ví sẽ tự hủy nếu chưa trả đủ sau 30 phút. Tận Xưởng giữ tiền đến hết hạn đổi trả rồi mới chuyển cho xưởng. Tiền trả thừa, trả hai lần hoặc trả cho đơn bị hủy được hoàn đủ về ví hoặc tài khoản ngân hàng bạn đã thêm. Nếu có hai kiện bị hoàn về xưởng trong 90 ngày, bạn cần trả trước.',
      },
      {
        heading: 'Trả hàng',
        body: 'Trong thời hạn của từng món, tính từ lúc giao, bạn được yêu cầu trả một phần hoặc cả đơn, kể cả sau khi đã xác nhận nhận hàng. Xưởng có 2 ngày để trả lời; khi được chấp nhận, bạn có 7 ngày để gửi và không mất phí gửi trả. Tiền hoàn theo giá bạn đã trả, không gồm phí giao. Nếu hai bên không thống nhất, Tận Xưởng ra quyết định cuối cùng trên sàn.',
      },
      {
        heading: 'Trả tiền cho xưởng',
        body: 'Xưởng nhận tổng tiền của đơn trừ phí vận chuyển và tiền đã hoàn, không mất phí nào. Đơn thu hộ được trả sau khi đơn vị vận chuyển nộp tiền.',
      },
      {
        heading: 'Tài khoản ngân hàng của bạn',
        body: 'Muốn đổi, bạn cần mã gửi tới điện thoại. Chúng tôi báo cho bạn và không chuyển tiền vào đó trong 24 giờ đầu.',
      },
    ],
  },
  ranking: {
    title: 'Cách xếp hạng sản phẩm',
    sections: [
      {
        heading: 'Khi tìm kiếm',
        body: 'Tên sản phẩm khớp với từ khóa nhất được xếp trước, món chính đứng trước phụ kiện của nó; lặp lại từ khóa không giúp lên hạng. Các kết quả khớp như nhau được xếp theo tình trạng còn hàng, lượt bán và điểm đánh giá. Khi sửa lỗi gõ của bạn, chúng tôi sẽ nói rõ.',
      },
      {
        heading: 'Khi xem hàng',
        body: 'Khi không có từ khóa, hàng mới nhất đứng trước. Bạn có thể xếp theo giá hoặc lượt bán. Ưu đãi thành viên được xếp theo mức giảm, còn buổi live theo số người xem.',
      },
      {
        heading: 'Không ai mua được thứ hạng',
        body: 'Chúng tôi không nhận tiền của xưởng để đẩy sản phẩm lên.',
      },
      {
        heading: 'Quảng cáo',
        body: 'Cứ tám ô sản phẩm có tối đa một ô quảng cáo, luôn được gắn nhãn. Khi bạn tìm kiếm, quảng cáo phải khớp từ khóa và bộ lọc. Quảng cáo không mất phí, và các xưởng được chia lượt ngẫu nhiên như nhau, dù ngân sách lớn hay nhỏ.',
      },
      {
        heading: 'Gợi ý cho bạn',
        body: 'Trang chủ gợi ý hàng giống với những món trong đơn và giỏ của bạn, hoặc được người khác chọn cùng những món đó. Hàng đã xem chỉ được tính khi bạn cho phép. Chúng tôi xen kẽ nhiều xưởng, và cứ khoảng sáu chỗ lại dành một chỗ cho xưởng mới được duyệt trong 30 ngày qua. Chưa có lịch sử thì bạn thấy hàng mới nhất. Mục Sản phẩm tương tự giống nhau với mọi người.',
      },
      {
        heading: 'Nhóm cộng đồng',
        body: 'Chúng tôi gỡ bài viết và câu trả lời lừa đảo, xúc phạm, sai sự thật, rao bán hoặc lộ thông tin cá nhân, và báo lý do cho người viết. Bạn có thể báo cáo nội dung và chặn người viết.',
      },
      {
        heading: 'Đánh giá',
        body: 'Chỉ người đã nhận hàng mới được đánh giá, mỗi sản phẩm một lần. Xưởng được trả lời nhưng không thể xóa đánh giá. Chúng tôi gỡ nội dung xúc phạm, sai sự thật, không liên quan hoặc lộ thông tin cá nhân.',
      },
    ],
  },
  privacy: {
    title: 'Chính sách quyền riêng tư',
    sections: [
      {
        heading: 'Chúng tôi lưu gì',
        body: 'Số điện thoại, tên, e-mail, địa chỉ, tài khoản ngân hàng, giỏ hàng, đơn hàng, yêu cầu trả hàng, thẻ thành viên, thông báo và cài đặt, ảnh bạn tải lên, tên các máy đã đăng nhập và tài khoản bạn liên kết để đăng nhập. Với người bán, có thêm mã số đăng ký và địa chỉ lấy hàng. Chúng tôi không lưu tệp bạn nhập hay giá vốn trong đó. Địa chỉ IP được dùng để chặn lạm dụng.',
      },
      {
        heading: 'Hàng đã xem và từ khóa đã tìm',
        body: 'Chúng tôi dùng đơn và giỏ hàng của bạn để gợi ý cho bạn, và gộp với dữ liệu của người mua khác để gợi ý cho mọi người. Chỉ khi bạn đồng ý, các sản phẩm bạn mở mới được dùng và lưu trong 90 ngày. Xưởng không thấy lịch sử của bạn. Bạn tắt gợi ý hoặc xóa lịch sử được ở mục Tôi. Danh sách từ khóa tìm gần đây chỉ lưu trên máy của bạn.',
      },
      {
        heading: 'Ai thấy được',
        body: 'Xưởng bạn đặt hàng thấy tên, số điện thoại và địa chỉ người nhận. Đơn vị vận chuyển nhận địa chỉ để tính phí và giao hàng. Dịch vụ tin nhắn nhận số của bạn để gửi mã. Nhân viên vận hành xem hồ sơ gian hàng để xét duyệt, xem số điện thoại và tài khoản ngân hàng để chuyển tiền cho bạn. Họ cũng có thể tra cứu hồ sơ và đơn hàng để hỗ trợ bạn; việc tra cứu được ghi lại.',
      },
      {
        heading: 'Danh sách khách và quảng cáo',
        body: 'Mỗi xưởng xem và tải được danh sách khách của chính mình: người nhận, số điện thoại, tỉnh thành và tổng các đơn. Để mỗi người chỉ được đếm một lần, chúng tôi ghi lại quảng cáo bạn đã xem hoặc bấm, theo tài khoản hoặc địa chỉ IP đã mã hóa. Xưởng chỉ thấy số tổng, và dữ liệu này không dùng để chọn quảng cáo cho bạn.',
      },
      {
        heading: 'Khóa học và cộng đồng',
        body: 'Ai đăng nhập cũng đọc được bài viết và câu trả lời của bạn, với tên bạn hoặc tên xưởng đã xác minh, không kèm số điện thoại. Chỉ nhân viên của chúng tôi đọc yêu cầu hỗ trợ. Tiến độ học được lưu để bạn học tiếp trên máy khác.',
      },
      {
        heading: 'Đánh giá và mã nguồn gốc',
        body: 'Đánh giá và ảnh kèm theo được công khai với tên rút gọn, không kèm số điện thoại. Khi bạn kiểm tra mã nguồn gốc, chúng tôi lưu thời điểm, một mã ngẫu nhiên của thiết bị và tài khoản nếu bạn đã đăng nhập. Người khác chỉ thấy mã được quét lúc nào và bao nhiêu lần.',
      },
      {
        heading: 'Phát trực tiếp',
        body: 'Ai đã đăng nhập cũng đọc được bình luận kèm tên của bạn. Số điện thoại trong đó chỉ hiện với bạn và xưởng, còn địa chỉ thì không được che. Chúng tôi lưu những buổi phát bạn đã vào để đếm người xem và đơn hàng. Hình và tiếng của người bán được ghi lại và giữ một năm, kể cả khi tài khoản đã xóa.',
      },
      {
        heading: 'Nhắn tin và gọi hỗ trợ',
        body: 'Chúng tôi lưu dưới dạng chữ những gì bạn nhắn hoặc nói với bộ phận hỗ trợ. Khi bạn chọn gặp nhân viên, họ xem được cuộc trò chuyện và các đơn của bạn. Dịch vụ mô hình ngôn ngữ có thể nhận các tin nhắn gần nhất và thông tin cần để trả lời, không kèm địa chỉ, số điện thoại hay tài khoản ngân hàng đã lưu. Trong cuộc gọi, điện thoại chuyển lời nói thành chữ và có thể gửi âm thanh tới Apple hoặc Google để làm việc đó. Chúng tôi không nhận âm thanh này.',
      },
      {
        heading: 'Khi bạn trả tiền',
        body: 'Chúng tôi lưu số tiền, thời điểm và nội dung của mỗi lần trả. Chúng tôi không thấy mật khẩu hay mã xác thực của ngân hàng và ví. Cổng thanh toán không nhận tên hay số điện thoại của bạn từ chúng tôi.',
      },
      {
        heading: 'Ảnh của bạn',
        body: 'Ứng dụng chỉ đọc những ảnh bạn chọn. Vị trí và thông tin máy chụp bị xóa khỏi ảnh trước khi lưu. Ảnh trong yêu cầu trả hàng chỉ người mua, xưởng đó và nhân viên vận hành xem được; xưởng không thấy tài khoản nhận tiền hoàn.',
      },
      {
        heading: 'Tải về và xóa',
        body: 'Trong mục Bảo mật và dữ liệu, bạn tải được toàn bộ dữ liệu, hoặc xóa tài khoản khi không còn đơn hay khoản tiền nào dang dở. Khi đó dữ liệu cá nhân bị xóa. Chúng tôi giữ số tiền, mặt hàng, tỉnh thành và số sao của các đơn cũ; tên, mã số thuế doanh nghiệp và tin đăng của gian hàng; cùng nhật ký quyết định của nhân viên. Nếu bạn từng từ chối nhận hàng, chúng tôi giữ thời điểm đó cùng một mã băm của số điện thoại, đến hết 90 ngày kể từ lần từ chối, chỉ để xét việc trả tiền khi nhận hàng. Đơn vị vận chuyển và ngân hàng có hồ sơ riêng của họ.',
      },
      {
        heading: 'Trên máy này',
        body: 'Nội dung vừa xem, từ khóa vừa tìm và bản nháp yêu cầu trả hàng được lưu trên máy, và bị xóa khi bạn đăng xuất. Vân tay và khuôn mặt của bạn không rời khỏi máy. Ứng dụng không chứa công cụ theo dõi hay quảng cáo của bên thứ ba.',
      },
    ],
  },
};
