import {buffer} from 'node:stream/consumers';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import type {Download} from '../../platform/http/downloads';
import {fonts} from '../fonts';
import {drawCash, drawHeading, drawParties, drawRouting, drawTracking} from './blocks';
import type {Label} from './label';
import {drawOriginQr} from './originQr';
import {drawNote, drawPackingList} from './packingList';
import {addSheet, type Pdf} from './paper';

function drawLabel(pdf: Pdf, label: Label): Promise<void> {
  addSheet(pdf);
  const top = [drawTracking, drawParties, drawRouting, drawNote].reduce(
    (y, draw) => draw(pdf, label, y),
    drawHeading(pdf, label),
  );
  drawCash(pdf, label);
  drawOriginQr(pdf, label);
  return drawPackingList(pdf, label, top);
}

export async function renderLabels(labels: Label[]): Promise<Download> {
  const name = [...new Set([labels[0]?.code, labels.at(-1)?.code])].join('_');
  const pdf = new PDFDocument({autoFirstPage: false, lang: 'vi', info: {Title: `Nhãn ${name}`}});
  pdf.registerFont('regular', fonts.regular).registerFont('bold', fonts.bold);
  for (const label of labels) {
    await drawLabel(pdf, label);
    await letOthersRun();
  }
  pdf.end();
  return {
    content: await buffer(pdf),
    mediaType: 'application/pdf',
    headers: {
      'Content-Disposition': `inline; filename="${name}.pdf"`,
      'Cache-Control': 'private, no-store',
    },
  };
}
