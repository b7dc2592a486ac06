// prettier-ignore
export const statementFields = {
  date: {
    label: {vi: 'Ngày giao dịch', en: 'Date'},
    headings: ['Ngày giờ giao dịch', 'Thời gian giao dịch', 'Ngày giao dịch', 'Ngày GD', 'Transaction date', 'Trans date', 'TNX date', 'Txn date', 'Ngày giờ', 'Ngày thực hiện', 'Ngày phát sinh', 'Ngày', 'Date', 'Date time', 'Thời gian', 'Ngày hạch toán', 'Posting date', 'Ngày hiệu lực', 'Effective date', 'Value date'],
  },
  time: {
    label: {vi: 'Giờ, nếu ở cột riêng', en: 'Time, if it has its own column'},
    headings: ['Giờ giao dịch', 'Giờ GD', 'Giờ', 'Transaction time', 'Time'],
  },
  memo: {
    label: {vi: 'Nội dung', en: 'Memo'},
    headings: ['Nội dung chuyển khoản', 'Nội dung giao dịch', 'Nội dung chi tiết', 'Nội dung', 'Diễn giải', 'Mô tả giao dịch', 'Mô tả', 'Chi tiết giao dịch', 'Transactions in detail', 'Transaction description', 'Transaction details', 'Description', 'Details', 'Remarks', 'Remark', 'Narrative', 'Memo', 'Ghi chú'],
  },
  number: {
    label: {vi: 'Số giao dịch của ngân hàng', en: 'The bank’s transaction number'},
    headings: ['Số tham chiếu', 'Mã tham chiếu', 'Mã giao dịch', 'Số giao dịch', 'Số hiệu giao dịch', 'Số bút toán', 'Bút toán', 'Mã GD', 'Số GD', 'Số chứng từ', 'Số CT', 'Reference number', 'Reference no', 'Reference', 'Ref no', 'Transaction no', 'Transaction number', 'Transaction ID', 'Doc no'],
  },
  credit: {
    label: {vi: 'Tiền vào (ghi có)', en: 'Money in (credit)'},
    headings: ['Số tiền ghi có', 'Phát sinh có', 'Ghi có', 'Số tiền có', 'PS có', 'Tiền vào', 'Số tiền gửi vào', 'Gửi vào', 'Có', 'Credit amount', 'Credit', 'Money in', 'Deposit'],
  },
  debit: {
    label: {vi: 'Tiền ra (ghi nợ)', en: 'Money out (debit)'},
    headings: ['Số tiền ghi nợ', 'Phát sinh nợ', 'Ghi nợ', 'Số tiền nợ', 'PS nợ', 'Tiền ra', 'Số tiền rút ra', 'Rút ra', 'Nợ', 'Debit amount', 'Debit', 'Money out', 'Withdrawal'],
  },
  amount: {
    label: {vi: 'Số tiền, nếu vào và ra chung một cột', en: 'Amount, if in and out share a column'},
    headings: ['Số tiền giao dịch', 'Số tiền', 'Số tiền GD', 'Số phát sinh', 'Transaction amount', 'Amount'],
  },
  direction: {
    label: {vi: 'Dấu nợ/có của số tiền đó', en: 'That amount’s debit/credit mark'},
    headings: ['Nợ/Có', 'Có/Nợ', 'Ghi nợ/Ghi có', 'Ghi có/Ghi nợ', 'Ghi nợ/có', 'Thay đổi', 'Thu/Chi', 'Vào/Ra', 'Debit/Credit', 'Credit/Debit', 'Dr/Cr', 'Cr/Dr', 'D/C', 'C/D'],
  },
};

export type StatementField = keyof typeof statementFields;
