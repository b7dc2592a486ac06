import {LRUCache} from 'lru-cache';
import type {Product} from '../../../models/products';
import type {Written} from '../../platform/Written';
import type {Figures} from '../../records/productViews';

/** What stays the same from one sale to the next. */
export type ProductText = Written<Omit<Product, keyof Figures>>;

/** Keys hold the rows' versions, so an outdated text is never found, and drops out in time. */
export type ProductTexts = LRUCache<string, ProductText>;

const BYTES_AROUND_A_TEXT = 200;

export function keepProductTexts(): ProductTexts {
  return new LRUCache({
    maxSize: 16 * 2 ** 20,
    sizeCalculation: text => text.size + BYTES_AROUND_A_TEXT,
  });
}
