import {sql} from '../../platform/database';
import {blankPlace, type Holding, me, mine} from './holding';

const keptAsSold = {not: 'Buyers and the law need a record of what was on sale'};
const ofMyProducts = sql`product_id IN (TABLE my_products)`;
const ofMyVariants = sql`variant_id IN (SELECT id FROM variants WHERE ${ofMyProducts})`;

export const contentHoldings: Holding[] = [
  {
    table: 'stores',
    where: sql`owner_id = ${me}`,
    exported: {as: 'store'},
    // A company's tax code stays. Twelve digits are its owner's personal number.
    erased: {
      set: sql`about = '', logo_id = NULL, pickup = ${blankPlace(sql`pickup`)},
        reg_number = CASE length(reg_number) WHEN 12 THEN '' ELSE reg_number END`,
    },
  },
  {
    table: 'products',
    where: sql`id IN (TABLE my_products)`,
    exported: {as: 'products'},
    erased: keptAsSold,
  },
  {table: 'variants', where: ofMyProducts, exported: {as: 'variants'}, erased: keptAsSold},
  {table: 'stock_levels', where: ofMyVariants, exported: {as: 'stock'}, erased: keptAsSold},
  {table: 'stock_ledger', where: ofMyVariants, exported: {as: 'stock_moves'}, erased: keptAsSold},
  {table: 'stock_alerts', where: ofMyVariants, exported: {as: 'stock_alerts'}, erased: 'rows'},
  {
    table: 'reviews',
    where: sql`buyer_id = ${me}`,
    exported: {as: 'reviews_written'},
    erased: {set: sql`text = '', photo_ids = '{}'`},
  },
  {
    table: 'reviews',
    where: sql`store_id = (TABLE my_store) AND reply IS NOT NULL`,
    exported: {as: 'reviews_answered', without: ['buyer_id', 'order_id', 'text', 'photo_ids']},
    erased: {set: sql`reply = NULL, replied_at = NULL`},
  },
  {
    table: 'reports',
    where: sql`kind = 'review' AND subject IN (SELECT id::text FROM my_reviews)`,
    exported: {not: 'Copies of reviews that others reported'},
    erased: {set: sql`exhibit = exhibit || '{"text": "", "pictures": []}'`},
  },
  {
    table: 'reports',
    where: sql`kind = 'review'
      AND subject IN (SELECT id::text FROM reviews WHERE store_id = (TABLE my_store))`,
    exported: {not: 'Copies of replies to those reviews'},
    erased: {set: sql`exhibit = exhibit || '{"reply": null}'`},
  },
  {
    table: 'complaints',
    where: mine,
    exported: {as: 'reports_made'},
    erased: {set: sql`user_id = NULL, reporter = gen_random_uuid(), note = ''`},
  },
  {
    table: 'origin_scans',
    where: mine,
    exported: {as: 'origin_scans'},
    // The scan still counts, or a copied label would look new.
    erased: {set: sql`user_id = NULL, device_id = gen_random_uuid()`},
  },
];
