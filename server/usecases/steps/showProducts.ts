import {shortProvinceName} from '../../records/places';
import type {ProductRow} from '../../records/productViews';
import type {Context} from '../context';
import {pictureUrl} from './pictures';

export function showProduct<Row extends ProductRow>(
  context: Context,
  {imageIds, provinceCode, ...product}: Row,
): Omit<Row, 'imageIds' | 'provinceCode'> & {images: string[]; province: string} {
  return {
    ...product,
    images: imageIds.map(id => pictureUrl(context, id)),
    province: shortProvinceName(provinceCode),
  };
}
