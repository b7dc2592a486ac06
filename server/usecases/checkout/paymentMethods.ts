import type {PaymentMethod} from '../../../models/orderFlow';

export const offeredMethods: PaymentMethod[] = ['cod'];
