import {cases} from './cases.vi';
import {reports} from './reports.vi';
import {transfers} from './transfers.vi';
import {disputes} from './disputes.vi';

export const vi = {
  name: 'Trang vận hành',
  operator: 'Nhân viên vận hành',
  refresh: 'Làm mới',
  operatorsOnly: 'Chỉ dành cho số điện thoại đã được cấp quyền vận hành.',
  notOperator: {
    title: 'Tài khoản này không có quyền vận hành',
    message: 'Số {{phone}} chưa được cấp quyền. Hãy nhờ người quản trị máy chủ thêm số này.',
    otherAccount: 'Dùng số khác',
  },
  stores: {
    title: 'Gian hàng',
    search: 'Tìm theo tên, mã số, điện thoại',
    tabs: {
      pending: 'Chờ duyệt',
      approved: 'Đang bán',
      suspended: 'Đình chỉ, từ chối',
      all: 'Tất cả',
    },
    standing: {
      pending: 'Chờ duyệt',
      approved: 'Đang bán',
      suspended: 'Bị đình chỉ',
      turnedDown: 'Bị từ chối',
    },
    openedAt: 'Đăng ký lúc {{moment}}',
    taxCode: 'Mã số thuế',
    personalNumber: 'Số định danh cá nhân',
    ownerPhone: 'Điện thoại chủ xưởng',
    verifiedAt: 'Ngày xác minh',
    pickup: 'Nơi lấy hàng',
    about: 'Giới thiệu',
    sameNumber_one: 'Có {{count}} gian hàng khác dùng cùng mã số này.',
    sameNumber_other: 'Có {{count}} gian hàng khác dùng cùng mã số này.',
    because: 'Lý do: {{reason}}',
    empty: {
      pending: 'Không còn gian hàng nào chờ duyệt',
      approved: 'Chưa có gian hàng nào đang bán',
      suspended: 'Không có gian hàng nào bị đình chỉ hay từ chối',
      all: 'Chưa có xưởng nào đăng ký',
    },
    noMatch: 'Không tìm thấy gian hàng nào',
    showAll: 'Xem mọi trạng thái',
    reason: 'Lý do',
    reasonHint: 'Chủ xưởng sẽ đọc được lý do này.',
    note: 'Ghi chú (không bắt buộc)',
    noteHint: 'Chỉ lưu trong nhật ký vận hành.',
    approve: {
      action: 'Duyệt',
      question: 'Duyệt {{name}}?',
      consequences:
        'Xưởng được bán hàng ngay và hiện dấu đã xác minh. Sau đó chủ xưởng không thể tự đổi tên và mã số {{regNumber}}.',
      done: 'Đã duyệt {{name}}',
    },
    turnDown: {
      action: 'Từ chối',
      question: 'Từ chối {{name}}?',
      consequences: 'Xưởng chưa được bán hàng. Chủ xưởng có thể sửa hồ sơ rồi gửi duyệt lại.',
      done: 'Đã từ chối {{name}}',
    },
    suspend: {
      action: 'Đình chỉ',
      question: 'Đình chỉ {{name}}?',
      consequences:
        'Mọi sản phẩm của xưởng bị ẩn ngay. Các đơn xưởng chưa xác nhận sẽ bị hủy và không khôi phục được; các đơn đã xác nhận vẫn được giao như thường.',
      done: 'Đã đình chỉ {{name}}',
    },
    reinstate: {
      action: 'Gỡ đình chỉ',
      question: 'Gỡ đình chỉ {{name}}?',
      consequences:
        'Người mua thấy lại sản phẩm của xưởng ngay. Các đơn đã hủy không được khôi phục.',
      done: 'Đã gỡ đình chỉ {{name}}',
    },
  },
  disputes,
  transfers,
  cases,
  reports,
  audit: {
    title: 'Nhật ký vận hành',
    actions: {
      operator_added: 'Cấp quyền vận hành',
      operator_removed: 'Thu hồi quyền vận hành',
      store_approved: 'Duyệt gian hàng',
      store_suspended: 'Đình chỉ hoặc từ chối gian hàng',
      transfer_started: 'Đưa vào lô chuyển tiền',
      transfers_exported: 'Tải bảng kê cho ngân hàng',
      transfer_paid: 'Ghi nhận đã chuyển tiền',
      transfer_failed: 'Ghi nhận chuyển không thành',
      case_resolved: 'Xử lý vụ việc',
      report_taken_down: 'Báo cáo: gỡ nội dung',
      report_dismissed: 'Báo cáo: đóng, không gỡ',
      report_restored: 'Báo cáo: khôi phục nội dung',
      ruled_return: 'Tranh chấp: cho trả hàng',
      ruled_refund: 'Tranh chấp: hoàn tiền cho người mua',
      ruled_out: 'Tranh chấp: bác yêu cầu',
    },
    by: 'Bởi {{phone}}',
    byCommand: 'Bằng lệnh trên máy chủ',
    empty: 'Chưa có thao tác nào',
    emptyHint: 'Mọi quyết định của nhân viên vận hành đều được ghi lại ở đây.',
  },
};
