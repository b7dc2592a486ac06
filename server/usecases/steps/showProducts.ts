import {shortProvinceName} from '../../records/places';
import type {ProductRow} from '../../records/productViews';
import type {Context} from '../context';
import {pictureUrl} from './pictures';

export function showProduct<Row extends ProductRow>(context: Context, row: Row): Row {
  return {
    ...row,
    images: row.images.map(id => pictureUrl(context, id)),
    province: shortProvinceName(row.province),
  };
}

/** The page with each description cut to `length` characters, if a length was asked for. */
export function withExcerpts<Page extends {items: {description: string}[]}>(
  page: Page,
  length?: number,
): Page {
  if (length === undefined) {
    return page;
  }
  const items = page.items.map(({description, ...item}) => {
    // An emoji that the cut would halve is left out.
    const start = description.slice(0, length).replace(/\p{Cs}$/u, '');
    return {...item, description: start === description ? start : `${start.trimEnd()}…`};
  });
  return {...page, items};
}
