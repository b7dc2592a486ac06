import type {Order, OrderLine} from '../../../models/orders';
import type {Parcel} from '../../partners/carrier';

export interface Label extends Pick<Order, 'code' | 'storeName' | 'note' | 'createdAt'> {
  /** None until a counter has given one. */
  trackingCode: string | null;
  parcel: Parcel;
  origin: {code: string; link: string};
  lines: Pick<OrderLine, 'title' | 'label' | 'qty'>[];
}
