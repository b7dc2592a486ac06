import type {User} from '../../../models/accounts';
import type {Line} from '../../../models/cart';
import type {Notification} from '../../../models/notifications';
import type {OrderDetail} from '../../../models/orders';
import type {Page, PageQuery} from '../../../models/paging';
import type {Payment} from '../../../models/payments';
import type {Address} from '../../../models/places';
import type {ProductDetail} from '../../../models/products';
import type {ReturnDetail} from '../../../models/returns';
import type {Review} from '../../../models/reviews';
import type {Store} from '../../../models/stores';

export function emptyTables() {
  return {
    users: [] as User[],
    /** Codes, as the SMS would have shown them. An e-mail's has its address in `phone`. */
    codes: [] as {phone: string; code: string; triesLeft: number}[],
    addresses: [] as Address[],
    stores: [] as Store[],
    products: [] as ProductDetail[],
    cartLines: [] as (Line & {userId: string})[],
    orders: [] as OrderDetail[],
    /** The newest first. */
    payments: [] as (Payment & {receivedVnd: number; failed: boolean})[],
    /** How far a checkout's clock is ahead of the phone's. */
    clock: {lead: 0},
    returns: [] as ReturnDetail[],
    reviews: [] as Review[],
    notifications: [] as (Notification & {userId: string})[],
  };
}

export function page<Item>(all: Item[], {limit, cursor}: PageQuery): Page<Item> {
  const end = Number(cursor ?? 0) + limit;
  return {items: all.slice(end - limit, end), nextCursor: end < all.length ? String(end) : null};
}
