import {setImmediate as letOthersRun} from 'node:timers/promises';
import {groupDigits, sumOf} from '../../../models/money';
import {caption, corner, drawHeading} from './blocks';
import type {Label} from './label';
import {
  addSheet,
  frame,
  heightOf,
  inside,
  type Paragraph,
  type Pdf,
  ruleAcross,
  write,
} from './paper';

const TICK_WIDTH = 12;
const QTY_WIDTH = 40;
const GAP = 3;
const NAME_WIDTH = inside.width - TICK_WIDTH - QTY_WIDTH;
const ROOM_FOR_MORE = 12;

export function drawNote(pdf: Pdf, {note}: Label, top: number): number {
  if (note === '') {
    return top;
  }
  const box = {...inside, y: top + 4, height: 52};
  return ruleAcross(
    pdf,
    write(pdf, box, caption('Lời nhắn của người mua'), {text: note, size: 8}) + 4,
  );
}

function nameOf({title, label}: Label['lines'][number]): Paragraph[] {
  return [{text: title, size: 8}, ...(label ? [{text: label, size: 8, bold: true}] : [])];
}

function drawTitle(pdf: Pdf, text: string, top: number): number {
  return write(pdf, {...inside, y: top + 4}, caption(text)) + GAP;
}

/** Lines that the label has no room for go on further sheets, which have no barcode to scan twice. */
export async function drawPackingList(pdf: Pdf, label: Label, top: number): Promise<void> {
  const {lines} = label;
  const units = groupDigits(sumOf(lines, line => line.qty));
  let y = drawTitle(pdf, `Hàng trong kiện · ${lines.length} loại · ${units} món`, top);
  let bottom = corner.y;
  let sheet = 1;

  for (const [index, line] of lines.entries()) {
    const left = lines.length - index;
    const height = heightOf(pdf, nameOf(line), NAME_WIDTH) + GAP;
    if (y + height + (left > 1 ? ROOM_FOR_MORE : 0) > bottom) {
      write(pdf, {...inside, y, align: 'right'}, caption(`Còn ${left} loại ở trang sau`));
      await letOthersRun();
      addSheet(pdf);
      sheet += 1;
      y = drawTitle(pdf, `Hàng trong kiện · trang ${sheet}`, drawHeading(pdf, label));
      bottom = frame.bottom;
    }
    pdf.rect(inside.x, y + 2, 7, 7).stroke();
    write(pdf, {x: inside.x + TICK_WIDTH, y, width: NAME_WIDTH}, ...nameOf(line));
    write(
      pdf,
      {...inside, y: y - 1, align: 'right'},
      {text: `× ${groupDigits(line.qty)}`, size: 9, bold: true},
    );
    y += height;
  }
}
