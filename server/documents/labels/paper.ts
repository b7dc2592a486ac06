export type Pdf = PDFKit.PDFDocument;

/** Lengths are in points. */
export const MM = 72 / 25.4;
export const PADDING = 6;

// Thermal printers cannot reach the last 3 mm of the paper.
const MARGIN = 3 * MM;
export const frame = {
  left: MARGIN,
  top: MARGIN,
  right: 105 * MM - MARGIN,
  bottom: 148 * MM - MARGIN,
};
export const inside = {x: frame.left + PADDING, width: frame.right - frame.left - 2 * PADDING};

const SMALLEST_SCALE = 0.3;

export interface Paragraph {
  text: string;
  size: number;
  bold?: boolean;
}

interface Box {
  x: number;
  y: number;
  width: number;
  /** Text that would pass this is set smaller. */
  height?: number;
  align?: 'left' | 'center' | 'right';
}

function setType(pdf: Pdf, {bold, size}: Paragraph, scale: number): Pdf {
  return pdf.font(bold ? 'bold' : 'regular', size * scale);
}

/** The font has no emoji, and would print a box for each. */
function printable({text}: Paragraph): string {
  return text.replace(/(?![©®™])\p{ExtPict}|\p{EMod}|\p{RI}|\u200d|\ufe0f/gu, '').trim();
}

export function heightOf(pdf: Pdf, paragraphs: Paragraph[], width: number, scale = 1): number {
  return paragraphs.reduce(
    (sum, paragraph) =>
      sum + setType(pdf, paragraph, scale).heightOfString(printable(paragraph), {width}),
    0,
  );
}

/** Writes every word inside the box, and gives the height at which the text ends. */
export function write(pdf: Pdf, box: Box, ...paragraphs: Paragraph[]): number {
  const {x, width, height, align} = box;
  let scale = 1;
  while (height && scale > SMALLEST_SCALE && heightOf(pdf, paragraphs, width, scale) > height) {
    scale *= 0.92;
  }
  return paragraphs.reduce(
    (y, paragraph) =>
      setType(pdf, paragraph, scale).text(printable(paragraph), x, y, {width, align}).y,
    box.y,
  );
}

export function ruleAcross(pdf: Pdf, y: number): number {
  pdf.moveTo(frame.left, y).lineTo(frame.right, y).stroke();
  return y;
}

export function ruleDown(pdf: Pdf, x: number, from: number, to: number): void {
  pdf.moveTo(x, from).lineTo(x, to).stroke();
}

export function addSheet(pdf: Pdf): void {
  pdf.addPage({size: 'A6', margin: 0});
  pdf
    .lineWidth(1.2)
    .rect(frame.left, frame.top, frame.right - frame.left, frame.bottom - frame.top)
    .stroke();
  pdf.lineWidth(0.6);
}
