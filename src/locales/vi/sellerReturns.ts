export const sellerReturns = {
  noneHint: 'Khi người mua muốn trả hàng, bạn được báo ngay và có 2 ngày để trả lời.',
  whatArrived: 'Tình trạng hàng',
  photosHint: 'Chụp nhãn vận đơn, kiện hàng và chỗ có vấn đề. Người mua cũng xem được.',
  restock: {
    question: 'Nhập lại kho?',
    unanswered: 'Hãy chọn có nhập lại kho hay không',
    yes: 'Nhập lại kho',
    yesHint: 'Hàng còn tốt, bán tiếp được',
    no: 'Không nhập kho',
    noHint: 'Hàng hỏng hoặc cần sửa',
  },
  rates: {
    title: 'Tỉ lệ trả hàng',
    outOf: 'Trả lại {{returned}} trên {{sold}} đã bán',
    reasons: 'Lý do trong mọi yêu cầu',
    none: 'Chưa sản phẩm nào bị yêu cầu trả',
    noneHint: 'Tỉ lệ và lý do trả của từng sản phẩm sẽ hiện ở đây, để xưởng biết cần sửa gì.',
  },
};
