import {randomUUID} from 'node:crypto';
import {sumOf} from '../../../../models/money';
import type {Place} from '../../../../models/places';
import {
  categoriesRoute,
  type ProductDetail,
  productRoute,
  productsRoute,
  type Variant,
} from '../../../../models/products';
import {found} from '../../../../models/refusals';
import {factoryRoute, type Store} from '../../../../models/stores';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';

const categories = [
  {id: 'crafts', icon: 'pot-outline', vi: 'Gốm sứ, thủ công', en: 'Ceramics and crafts'},
  {id: 'food', icon: 'food-apple-outline', vi: 'Thực phẩm, đồ uống', en: 'Food and drink'},
];

export const inHanoi: Place = {
  recipient: 'Người nhận hàng',
  phone: '+84912345678',
  provinceCode: '01',
  province: 'Hà Nội',
  wardCode: '00004',
  ward: 'Phường Ba Đình',
  district: '',
  line: '8 Phố Đội Cấn',
};

export function addStore({db}: MemoryServer, fields: Partial<Store> = {}): Store {
  const store: Store = {
    id: randomUUID(),
    ownerId: randomUUID(),
    name: 'Xưởng gốm Lò Lam',
    regNumber: '0312345673',
    logoUrl: null,
    about: '',
    status: 'approved',
    statusReason: null,
    verifiedAt: new Date().toISOString(),
    createdAt: new Date().toISOString(),
    pickup: inHanoi,
    ...fields,
  };
  db.stores.push(store);
  return store;
}

export function addProduct(
  {db}: MemoryServer,
  store: Store,
  {
    variants: terms = [{}],
    ...fields
  }: Partial<Omit<ProductDetail, 'variants'>> & {variants?: Partial<Variant>[]} = {},
): ProductDetail {
  const id = randomUUID();
  const usual = {
    productId: id,
    label: '',
    price: 100_000,
    memberPrice: null,
    stock: 5,
    weightGrams: 200,
  };
  const variants = terms.map(own => ({id: randomUUID(), ...usual, ...own}));
  const product: ProductDetail = {
    id,
    storeId: store.id,
    storeName: store.name,
    province: store.pickup.province,
    title: 'Ấm trà',
    description: '',
    category: 'crafts',
    images: [],
    price: Math.min(...variants.map(variant => variant.price)),
    memberPrice: variants[0].memberPrice,
    stock: sumOf(variants, variant => variant.stock),
    sold: 0,
    returnDays: 10,
    status: 'active',
    rating: null,
    takenDownFor: null,
    createdAt: new Date().toISOString(),
    variants,
    ...fields,
  };
  db.products.unshift(product);
  return product;
}

export function serveCatalogue(server: MemoryServer) {
  const {db} = server;
  const storeOf = (id: string) =>
    found(db.stores.find(store => store.id === id && store.status === 'approved'));
  const onSale = () =>
    db.products
      .filter(product => product.status === 'active')
      .map(product => ({...product, stock: sumOf(product.variants, variant => variant.stock)}));

  server.on(categoriesRoute, ({query, language}) =>
    page(
      categories.map(category => ({...category, name: category[language]})),
      query,
    ),
  );

  server.on(productsRoute, ({query}) => {
    const {q, category, storeId, province, minPrice = 0, maxPrice = Infinity} = query;
    const matches = onSale().filter(
      product =>
        product.title.toLowerCase().includes(q.toLowerCase()) &&
        (!category || product.category === category) &&
        (!storeId || product.storeId === storeId) &&
        (!province || storeOf(product.storeId).pickup.provinceCode === province) &&
        product.price >= minPrice &&
        product.price <= maxPrice,
    );
    return page(matches, query);
  });

  server.on(productRoute, ({params}) => ({
    ...found(onSale().find(({id}) => id === params.id)),
    shareUrl: `https://market.test/p/${params.id}`,
  }));

  server.on(factoryRoute, ({params}) => {
    const store = storeOf(params.id);
    const productCount = onSale().filter(({storeId}) => storeId === store.id).length;
    return {...store, province: store.pickup.province, productCount, rating: null};
  });
}
