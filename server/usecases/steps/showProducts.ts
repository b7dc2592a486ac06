import {shortProvinceName} from '../../records/places';
import type {ProductRow} from '../../records/productViews';
import type {Context} from '../context';
import {pictureUrl} from './pictures';

export function showProduct<Row extends Pick<ProductRow, 'images' | 'province'>>(
  context: Context,
  row: Row,
): Row {
  return {
    ...row,
    images: row.images.map(id => pictureUrl(context, id)),
    province: shortProvinceName(row.province),
  };
}
