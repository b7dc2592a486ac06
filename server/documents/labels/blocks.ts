import {formatPhone} from '../../../models/fields';
import {formatVnd, groupDigits} from '../../../models/money';
import {formatPlace, withoutKind} from '../../../models/places';
import {formatMoment} from '../../../models/time';
import {drawBarcode} from './barcode';
import type {Label} from './label';
import {
  frame,
  inside,
  MM,
  PADDING,
  type Paragraph,
  type Pdf,
  ruleAcross,
  ruleDown,
  write,
} from './paper';

// A label is for couriers, so it is in Vietnamese whatever the seller's language.
// Each block is given the height at which it starts, and gives the one at which it ends.

const CORNER_SIZE = 26 * MM;
/** A square at the bottom right that is kept for the origin QR. */
export const corner = {x: frame.right - CORNER_SIZE, y: frame.bottom - CORNER_SIZE};

export function caption(text: string): Paragraph {
  return {text: text.toUpperCase(), size: 6.5, bold: true};
}

export function drawHeading(pdf: Pdf, {code, createdAt}: Label): number {
  const y = frame.top + 3;
  write(pdf, {...inside, y: y + 3}, {text: 'TẬN XƯỞNG', size: 13, bold: true});
  write(
    pdf,
    {...inside, y, align: 'right'},
    {text: code, size: 11, bold: true},
    {text: `Đặt lúc ${formatMoment(createdAt)}`, size: 6.5},
  );
  return ruleAcross(pdf, y + 26);
}

export function drawTracking(pdf: Pdf, {trackingCode}: Label, top: number): number {
  if (!trackingCode) {
    write(
      pdf,
      {...inside, y: top + 20, align: 'center'},
      {text: 'GỬI TẠI QUẦY', size: 12, bold: true},
      {text: 'Dán hoặc ghi mã vận đơn vào ô này', size: 8},
    );
    return ruleAcross(pdf, top + 67);
  }
  drawBarcode(pdf, trackingCode, top + PADDING, 42);
  write(
    pdf,
    {...inside, y: top + 49, height: 16, align: 'center'},
    {text: trackingCode, size: 12, bold: true},
  );
  return ruleAcross(pdf, top + 67);
}

export function drawParties(pdf: Pdf, {storeName, parcel: {from, to}}: Label, top: number): number {
  const divide = frame.left + 112;
  const row = {y: top + 4, height: 112};
  const senderEnd = write(
    pdf,
    {...row, x: inside.x, width: divide - PADDING - inside.x},
    caption('Người gửi'),
    {text: storeName, size: 8, bold: true},
    ...(from.recipient === storeName ? [] : [{text: from.recipient, size: 7}]),
    {text: formatPhone(from.phone), size: 7},
    {text: formatPlace(from), size: 7},
  );
  const recipientEnd = write(
    pdf,
    {...row, x: divide + PADDING, width: frame.right - divide - 2 * PADDING},
    caption('Người nhận'),
    {text: to.recipient, size: 10.5, bold: true},
    {text: formatPhone(to.phone), size: 10.5, bold: true},
    {text: formatPlace(to), size: 8.5},
  );
  const end = Math.max(senderEnd, recipientEnd) + 4;
  ruleDown(pdf, divide, top, end);
  return ruleAcross(pdf, end);
}

/** What a sorting depot reads from a distance. */
export function drawRouting(pdf: Pdf, {parcel: {to, grams}}: Label, top: number): number {
  const end = top + 26;
  write(
    pdf,
    {x: inside.x, y: top + 5, width: corner.x - PADDING - inside.x, height: 17},
    {text: withoutKind(to.province).toUpperCase(), size: 13, bold: true},
  );
  write(
    pdf,
    {x: corner.x, y: top + 3, width: CORNER_SIZE, height: 21, align: 'center'},
    caption('Khối lượng'),
    {text: `${groupDigits(grams)} g`, size: 9.5, bold: true},
  );
  ruleDown(pdf, corner.x, top, end);
  return ruleAcross(pdf, end);
}

export function drawCash(pdf: Pdf, {parcel: {codVnd}}: Label): void {
  const column = {x: inside.x, width: corner.x - PADDING - inside.x};
  const top = ruleAcross(pdf, corner.y);
  write(
    pdf,
    {...column, y: top + 4, height: 40},
    caption(codVnd > 0 ? 'Tiền thu người nhận (COD)' : 'Không thu tiền'),
    codVnd > 0
      ? {text: formatVnd(codVnd), size: 24, bold: true}
      : {text: 'ĐÃ THANH TOÁN', size: 20, bold: true},
  );
  const signature = frame.bottom - PADDING;
  write(pdf, {...column, y: signature - 8}, {text: 'Người nhận ký', size: 7});
  pdf
    .save()
    .dash(1, {space: 2})
    .moveTo(column.x + 54, signature)
    .lineTo(column.x + column.width, signature)
    .stroke()
    .restore();
}
