import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type {Order, OrderLine} from '../../models/orders';
import type {Parcel} from '../partners/carrier';
import type {Download} from '../platform/http/downloads';

export interface Label extends Pick<Order, 'code' | 'storeName' | 'note' | 'createdAt'> {
  trackingCode: string;
  parcel: Parcel;
  lines: Pick<OrderLine, 'title' | 'label' | 'qty'>[];
}

export async function renderLabels(labels: Label[]): Promise<Download> {
  const pdf = new PDFDocument({size: 'A6', autoFirstPage: false});
  labels.forEach(label => pdf.addPage().text(label.trackingCode));
  pdf.end();
  return {content: await buffer(pdf), mediaType: 'application/pdf'};
}
