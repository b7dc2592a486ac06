import {reportTexts} from '../../../models/reportTexts';

export const reports = {
  ...reportTexts.vi,
  titles: {
    review: 'Báo cáo đánh giá',
    product: 'Báo cáo sản phẩm',
    post: 'Báo cáo bài viết',
    reply: 'Báo cáo câu trả lời',
    code: 'Báo cáo mã lạ',
  },
  consequences: 'Chỉ nhân viên Tận Xưởng đọc được báo cáo của bạn.',
  chooseReason: 'Hãy chọn một lý do',
  takenDown: 'Bị gỡ',
  takenDownFor: 'Tận Xưởng đã gỡ sản phẩm này nên bạn không thể đăng bán lại. Lý do: {{reason}}',
};
