import bwip from 'bwip-js/node';
import {sumOf} from '../../../models/money';
import {inside, type Pdf} from './paper';

// A 203 dpi printer draws even bars only if they are a whole number of its dots wide.
export const DOT = 72 / 203;
const MOST_DOTS = 4;
const QUIET_MODULES = 10;
// Printing inks every dot that a bar touches, which would close the gaps between narrow bars.
const TRIM = DOT / 4;

/** Code 128, as shapes that stay sharp on any printer. */
export function drawBarcode(pdf: Pdf, text: string, y: number, height: number): void {
  const stripes = bwip
    .raw({bcid: 'code128', text})
    .flatMap(symbol => ('sbs' in symbol ? symbol.sbs : []));
  const modules = sumOf(stripes, stripe => stripe);
  const dots = Math.floor(inside.width / (modules + 2 * QUIET_MODULES) / DOT);
  const module = Math.min(dots, MOST_DOTS) * DOT;
  let x = Math.round((inside.x + (inside.width - modules * module) / 2) / DOT) * DOT;
  stripes.forEach((stripe, index) => {
    if (index % 2 === 0) {
      pdf.rect(x + TRIM, y, stripe * module - 2 * TRIM, height);
    }
    x += stripe * module;
  });
  pdf.fill();
}
