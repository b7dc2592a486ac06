import bwip from 'bwip-js/node';
import {formatOriginCode} from '../../../models/origin';
import {DOT} from './barcode';
import {corner} from './blocks';
import type {Label} from './label';
import {frame, type Pdf, ruleDown, write} from './paper';

const CAPTION_HEIGHT = 10;
const QUIET_MODULES = 2;

/** Fills the label's corner, in whole printer dots. */
export function drawOriginQr(pdf: Pdf, {origin}: Label): void {
  const width = frame.right - corner.x;
  const line = {
    x: corner.x + 2,
    width: width - 4,
    height: CAPTION_HEIGHT,
    align: 'center',
  } as const;
  ruleDown(pdf, corner.x, corner.y, frame.bottom);
  write(pdf, {...line, y: corner.y + 1.5}, {text: 'Quét xem nguồn gốc', size: 6});
  write(
    pdf,
    {...line, y: frame.bottom - CAPTION_HEIGHT - 1},
    {text: formatOriginCode(origin.code), size: 7, bold: true},
  );

  for (const symbol of bwip.raw({bcid: 'qrcode', text: origin.link})) {
    if ('pixs' in symbol) {
      const {pixs: modules, pixx: across} = symbol;
      const size =
        Math.floor((width - 2 * CAPTION_HEIGHT) / (across + 2 * QUIET_MODULES) / DOT) * DOT;
      const centred = (edge: number): number =>
        Math.round((edge + (width - across * size) / 2) / DOT) * DOT;
      modules.forEach((dark, at) => {
        if (dark) {
          const [column, row] = [at % across, Math.floor(at / across)];
          pdf.rect(centred(corner.x) + column * size, centred(corner.y) + row * size, size, size);
        }
      });
    }
  }
  pdf.fill();
}
