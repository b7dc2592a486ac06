import type {Order, OrderLine} from '../../../models/orders';
import type {Parcel} from '../../partners/carrier';

export interface Label extends Pick<Order, 'code' | 'storeName' | 'note' | 'createdAt'> {
  trackingCode: string;
  parcel: Parcel;
  lines: Pick<OrderLine, 'title' | 'label' | 'qty'>[];
}
