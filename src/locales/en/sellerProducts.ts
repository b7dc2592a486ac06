import type {sellerProducts as vi} from '../vi/sellerProducts';

export const sellerProducts: typeof vi = {
  search: 'Search your products',
  add: 'Add a product',
  addFirst: 'Add your first product',
  status: {
    active: 'On sale',
    draft: 'Draft',
    hidden: 'Hidden',
  },
  counts: '{{stock}} in stock · {{sold}} sold',
  soldOut: 'Sold out',
  lowStock: 'Low stock',
  actionsFor: 'Actions for {{title}}',
  publish: 'Publish',
  unpublish: 'Unpublish',
  published: 'Your product is on sale',
  drafted: 'Saved as a draft',
  saved: 'Changes saved',
  none: 'No products yet',
  noneHint: 'All it takes is a few photos, a price and a stock count.',
  noneOnSale: 'You have nothing on sale yet',
  noneOnSaleHint: 'Publish a product first.',
  noMatch: 'No products match',
  showAll: 'Show all products',
  deleteTitle: 'Delete this product?',
  deleteMessage:
    '“{{title}}” will leave your store for good. Orders already placed are not affected.',
  deleted: 'Product deleted',
};
