import Papa from 'papaparse';
import type {Customer} from '../../models/customers';
import {formatPhone} from '../../models/fields';
import type {Language} from '../../models/language';
import {vietnamDay} from '../../models/time';
import type {Download} from '../platform/http/downloads';

const texts = {
  vi: {
    file: 'khach-hang',
    deleted: 'Tài khoản đã xóa',
    fields: [
      'Khách hàng',
      'Điện thoại',
      'Tỉnh, thành',
      'Số đơn',
      'Tổng mua (₫)',
      'Đơn đầu tiên',
      'Đơn gần nhất',
    ],
  },
  en: {
    file: 'customers',
    deleted: 'Deleted account',
    fields: ['Customer', 'Phone', 'Province', 'Orders', 'Spent (₫)', 'First order', 'Latest order'],
  },
};

/** Excel needs the byte-order mark to read accents, and the spaces to keep a phone's first zero. */
export function customerSheet(customers: Customer[], language: Language, now: Date): Download {
  const {file, deleted, fields} = texts[language];
  const rows = customers.map(customer => [
    customer.deleted ? deleted : customer.name,
    formatPhone(customer.phone),
    customer.province,
    customer.orders,
    customer.spentVnd,
    vietnamDay(customer.firstOrderAt),
    vietnamDay(customer.lastOrderAt),
  ]);
  return {
    content:
      Papa.BYTE_ORDER_MARK + Papa.unparse([fields, ...rows], {quotes: true, escapeFormulae: true}),
    mediaType: 'text/csv; charset=utf-8',
    headers: {'content-disposition': `attachment; filename="${file}-${vietnamDay(now)}.csv"`},
  };
}
