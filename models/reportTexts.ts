import type {Language} from './language';
import type {ReportReason} from './reports';

const vi = {
  reason: 'Lý do',
  reasons: {
    scam: 'Có dấu hiệu lừa đảo',
    offensive: 'Xúc phạm hoặc phản cảm',
    spam: 'Quảng cáo, không liên quan',
    private: 'Lộ thông tin cá nhân',
    untrue: 'Thông tin sai sự thật',
    counterfeit: 'Nghi là hàng giả, hàng nhái',
    resold: 'Không do xưởng này sản xuất',
    prohibited: 'Hàng cấm hoặc nguy hiểm',
    bought_here: 'Tôi mua kiện này trên Tận Xưởng',
    other: 'Lý do khác',
  } satisfies Record<ReportReason, string>,
  note: 'Cho chúng tôi biết thêm',
  codeExample: 'Bạn mua ở đâu, đó là hàng gì?',
  send: 'Gửi báo cáo',
  sent: 'Đã gửi báo cáo. Cảm ơn bạn!',
};

const en: typeof vi = {
  reason: 'Reason',
  reasons: {
    scam: 'It looks like a scam',
    offensive: 'Abusive or indecent',
    spam: 'Advertising or off topic',
    private: 'Shows personal information',
    untrue: 'False information',
    counterfeit: 'It looks counterfeit',
    resold: 'Not made by this factory',
    prohibited: 'Banned or dangerous goods',
    bought_here: 'I bought this parcel on Tận Xưởng',
    other: 'Something else',
  },
  note: 'Tell us more',
  codeExample: 'Where did you buy it, and what is it?',
  send: 'Send report',
  sent: 'Report sent. Thank you!',
};

/** The words that the app, the console and the server's origin page share. */
export const reportTexts: Record<Language, typeof vi> = {vi, en};
