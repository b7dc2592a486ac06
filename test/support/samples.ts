import sharp from 'sharp';
import type {createProductRoute} from '../../models/sellerProducts';
import type {openStoreRoute} from '../../models/stores';
import type {Args} from './Client';

let phonesGiven = 0;

export function newPhone() {
  phonesGiven += 1;
  return `+8497${String(phonesGiven).padStart(7, '0')}`;
}

export const inHanoi = {
  recipient: 'Kho xưởng gốm',
  phone: '0912 345 678',
  provinceCode: '01',
  wardCode: '00004',
  line: '8 Phố Đội Cấn',
};

export const inSaigon = {
  recipient: 'Người nhận hàng',
  phone: '0987 654 321',
  provinceCode: '79',
  wardCode: '26740',
  line: '12 Đường Lê Lợi',
};

export const bankAccount = {bankBin: '970436', number: '0011004567', holder: 'Chủ Tài Khoản'};

export type StoreTerms = Partial<Args<typeof openStoreRoute>>;

export function storeInput(terms: StoreTerms = {}) {
  return {name: 'Xưởng gốm Lò Lam', regNumber: '0312345673', pickup: inHanoi, ...terms};
}

type NewProduct = Args<typeof createProductRoute>;
type VariantTerms = Partial<NewProduct['variants'][number]>;

/** A variant's terms given at the top (`price`, `stock`…) hold for every variant. */
export type ProductTerms = Partial<Omit<NewProduct, 'variants'>> &
  Omit<VariantTerms, 'label'> & {variants?: VariantTerms[]};

export function productInput({
  price = 100_000,
  memberPrice,
  stock = 5,
  weightGrams = 200,
  variants = [{}],
  ...terms
}: ProductTerms = {}): NewProduct {
  return {
    title: 'Ấm trà men lam',
    description: 'Vẽ tay, nung ở 1.280 độ.',
    category: 'crafts',
    images: [],
    returnDays: 10,
    status: 'active',
    ...terms,
    variants: variants.map(own => ({label: '', price, memberPrice, stock, weightGrams, ...own})),
  };
}

export function plainPicture(width = 64, height = 48, background = '#5B5EEE') {
  return sharp({create: {width, height, channels: 3, background}});
}

export async function photoFile() {
  return new File([await plainPicture().jpeg().toBuffer()], 'photo.jpg', {type: 'image/jpeg'});
}
