import {type Language, say, type Wording, type WordingValues} from '../../../models/language';
import type {Finding} from '../../../models/origin';

// prettier-ignore
const findings = {
  genuine: {
    tone: 'success',
    title: {vi: 'Mã thật, từ xưởng đã xác minh', en: 'A real code from a verified factory'},
    hint: {vi: 'Mã do Tận Xưởng cấp. Hãy so hàng bạn nhận với danh sách bên dưới.', en: 'Tận Xưởng issued this code. Compare what you received with the list below.'},
  },
  undelivered: {
    tone: 'gold',
    title: {vi: 'Mã thật, kiện chưa được báo đã giao', en: 'A real code, not yet reported delivered'},
    hint: {vi: 'Nếu bạn vừa nhận từ người giao hàng thì không sao. Nếu bạn mua ở nơi khác, nhãn có thể đã bị sao chép.', en: 'That is fine if the courier has just handed it to you. If you bought it elsewhere, the label may be a copy.'},
  },
  returned: {
    tone: 'gold',
    title: {vi: 'Mã thật, kiện này có hàng được trả lại', en: 'A real code, with goods being returned'},
    hint: {vi: 'Sau khi giao, một phần hoặc toàn bộ hàng đã được chấp nhận trả lại.', en: 'After delivery, a return of some or all of the goods was agreed.'},
  },
  cancelled: {
    tone: 'danger',
    title: {vi: 'Kiện hàng này đã bị hủy', en: 'This parcel was cancelled'},
    hint: {vi: 'Mã có thật, nhưng kiện chưa từng được giao qua Tận Xưởng. Nhãn này không bảo đảm cho món hàng bạn đang cầm.', en: 'The code is real, but the parcel was never delivered through Tận Xưởng. This label does not vouch for what you hold.'},
  },
  suspended: {
    tone: 'danger',
    title: {vi: 'Xưởng này đang bị đình chỉ', en: 'This factory is suspended'},
    hint: {vi: 'Mã có thật, nhưng xưởng hiện không được phép bán trên Tận Xưởng.', en: 'The code is real, but the factory may not sell on Tận Xưởng at present.'},
  },
  first: {
    tone: 'success',
    title: {vi: 'Chưa ai quét mã này trước bạn', en: 'Nobody scanned this before you'},
    hint: {vi: 'Tính từ lúc kiện hàng được giao.', en: "Counted from the parcel's delivery."},
  },
  scanned_before: {
    tone: 'gold',
    title: {vi: 'Mã này đã được quét trước đó', en: 'This code was scanned before'},
    hint: {vi: 'Lần đầu lúc {moment}. Số thiết bị khác: {count}. Nếu không phải bạn hay người nhà quét, nhãn có thể đã bị sao chép.', en: 'First at {moment}. Other devices: {count}. If that was not you or your household, the label may be a copy.'},
  },
} satisfies Record<string, {tone: Finding['tone']; title: Wording; hint: Wording}>;

export type FindingKind = keyof typeof findings;

export function wordFinding(
  kind: FindingKind,
  language: Language,
  values?: WordingValues,
): Finding {
  const {tone, title, hint} = findings[kind];
  return {kind, tone, title: say(title, language), hint: say(hint, language, values)};
}
