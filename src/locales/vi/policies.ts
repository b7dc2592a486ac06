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
        body: 'Số điện thoại là tài khoản của bạn. Ai có mã xác nhận đều đăng nhập được, vì vậy đừng đưa mã cho bất kỳ ai.',
      },
      {
        heading: 'Khi mua',
        body: 'Bạn trả đúng tổng tiền thấy lúc đặt, gồm tiền hàng và phí vận chuyển. Bạn hủy được đơn cho tới khi xưởng xác nhận. Xưởng từ chối đơn thì phải nêu lý do. Thời hạn đổi trả, từ 7 đến 14 ngày, ghi ở từng sản phẩm.',
      },
      {
        heading: 'Khi bán',
        body: 'Gian hàng phải được duyệt trước khi bán. Chỉ đăng hàng hợp pháp do chính xưởng làm ra, với ảnh và mô tả đúng sự thật. Gian hàng vi phạm có thể bị tạm ngưng.',
      },
    ],
  },
  privacy: {
    title: 'Chính sách quyền riêng tư',
    sections: [
      {
        heading: 'Chúng tôi lưu gì',
        body: 'Số điện thoại, tên, địa chỉ, giỏ hàng, đơn hàng và ảnh bạn tải lên. Với người bán, có thêm mã số đăng ký và địa chỉ lấy hàng. Địa chỉ IP được dùng để chặn lạm dụng.',
      },
      {
        heading: 'Ai thấy được',
        body: 'Xưởng bạn đặt hàng thấy tên, số điện thoại và địa chỉ người nhận. Đơn vị vận chuyển nhận địa chỉ để tính phí và giao hàng. Dịch vụ tin nhắn nhận số của bạn để gửi mã. Nhân viên vận hành xem hồ sơ gian hàng để xét duyệt.',
      },
      {
        heading: 'Ảnh của bạn',
        body: 'Ứng dụng chỉ đọc những ảnh bạn chọn. Vị trí và thông tin máy chụp bị xóa khỏi ảnh trước khi lưu.',
      },
      {
        heading: 'Trên máy này',
        body: 'Nội dung vừa xem được lưu lại để đọc khi mất mạng, và bị xóa khi bạn đăng xuất. Ứng dụng không chứa công cụ theo dõi hay quảng cáo của bên thứ ba.',
      },
    ],
  },
};
