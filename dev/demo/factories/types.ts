import type {PlaceInput} from '../../../models/places';
import type {Shot} from '../pictures/shots';

interface Terms {
  price: number;
  memberPrice?: number;
  stock: number;
  weightGrams: number;
}

export interface DemoProduct {
  title: string;
  description: string;
  /** The factory's own, unless given. */
  category?: string;
  shots: Shot[];
  terms: Terms;
  /** Each option's name, with how it differs from `terms`. */
  options?: Record<string, Partial<Terms>>;
}

export interface DemoFactory {
  name: string;
  phone: string;
  regNumber: string;
  about: string;
  logo: Shot;
  pickup: Pick<PlaceInput, 'provinceCode' | 'wardCode' | 'line'>;
  category: string;
  returnDays: number;
  awaitsApproval?: true;
  products: DemoProduct[];
}
