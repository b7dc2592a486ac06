import type {Wording} from '../../../models/language';
import type {TableRow} from '../../documents/sheets/readTable';
import {plainText} from '../../documents/sheets/values';
import type {TrackedParcel} from '../../records/parcelViews';
import type {Context} from '../context';
import {type Finding, problemAt, type SheetKind, worded} from '../sheets/kind';
import {parcelFinder} from './recordNews';

type Row = TableRow<'trackingCode'>;

// prettier-ignore
export const trackingCodeField: SheetKind['fields'][string] = {
  label: {vi: 'Mã vận đơn', en: 'Tracking code'},
  headings: ['Mã vận đơn', 'Số vận đơn', 'Vận đơn', 'Mã bưu gửi', 'Số hiệu bưu gửi', 'Mã phiếu gửi', 'Tracking code', 'Tracking number', 'Tracking no', 'Waybill', 'AWB', 'Mã đơn GHN', 'Mã GHTK', 'Mã ĐH', 'Mã đơn hàng'],
};

// prettier-ignore
export const sharedOutcomes = {
  counted: {title: {vi: 'Đã ghi từ trước', en: 'Already counted'}, tone: 'text'},
  passed_over: {title: {vi: 'Bỏ qua', en: 'Passed over'}, tone: 'text'},
} as const;

// prettier-ignore
export const parcelProblems = {
  noCode: {vi: 'Dòng này không có mã vận đơn', en: 'This row has no tracking code'},
  unknown: {vi: 'Không kiện nào có mã “{code}”. Có thể người gửi chưa nhập hoặc nhập sai mã', en: 'No parcel has the code “{code}”. Its sender may not have entered it, or mistyped it'},
  rounded: {vi: 'Mã “{code}” đã bị bảng tính làm tròn. Hãy tải lên tệp gốc', en: 'A spreadsheet has rounded the code “{code}”. Upload the original file'},
  too_early: {vi: 'Ngày này có trước cả đơn hàng. Hãy kiểm tra mã và cách ghi ngày', en: 'This is dated before its order. Check the code and the date order'},
} satisfies Record<string, Wording>;

function codeIn({cells}: Row): string {
  return plainText(cells.trackingCode ?? '')
    .replace(/\p{C}/gu, '')
    .slice(0, 60);
}

/** Gives a row's parcel, or the finding that says why it has none. */
export async function parcelsOfRows(
  {database}: Context,
  rows: Row[],
): Promise<(row: Row) => TrackedParcel | Finding<never>> {
  const find = await parcelFinder(database, rows.map(codeIn));
  return row => {
    const code = codeIn(row);
    const problem = !code ? 'noCode' : /^[\d.,]+e\+\d+$/i.test(code) ? 'rounded' : 'unknown';
    return find(code) ?? problemAt(row, worded(parcelProblems[problem], {code}));
  };
}

export function subjectOf({orderCode, trackingCode}: TrackedParcel): string {
  return `${orderCode} · ${trackingCode}`;
}
