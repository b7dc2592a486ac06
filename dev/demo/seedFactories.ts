import type {User} from '../../models/accounts';
import {newProductSchema} from '../../models/sellerProducts';
import {storeInputSchema} from '../../models/stores';
import {DAY} from '../../models/time';
import type {Context, Seller} from '../../server/usecases/context';
import {approveStore} from '../../server/usecases/operator/approveStore';
import {setOperator} from '../../server/usecases/operator/setOperator';
import {createProduct} from '../../server/usecases/products/createProduct';
import {openStore} from '../../server/usecases/stores/openStore';
import {uploadPicture} from '../../server/usecases/uploads/uploadPicture';
import {demoPhones} from '../contracts/demoPhones';
import {factories} from './factories';
import type {DemoFactory, DemoProduct} from './factories/types';
import {drawPictures} from './pictures/drawPictures';
import type {Shot} from './pictures/shots';
import {type Ago, ownerOf, userWith} from './stage';

type Upload = (context: Context, owner: User, shot: Shot) => Promise<string>;

async function open(context: Context, upload: Upload, factory: DemoFactory): Promise<Seller> {
  const owner = await userWith(context, factory.phone);
  const input = storeInputSchema.parse({
    ...factory,
    logoUrl: await upload(context, owner, factory.logo),
    pickup: {...factory.pickup, recipient: 'Kho thành phẩm', phone: factory.phone},
  });
  const {id} = await openStore(context, owner, input);
  if (!factory.awaitsApproval) {
    const operator = await userWith(context, demoPhones.operator);
    await approveStore(context, operator, id, {reason: 'Đã đối chiếu mã số thuế'});
  }
  return ownerOf(context, id);
}

interface Listing {
  seller: Seller;
  factory: DemoFactory;
  product: DemoProduct;
  /** Its place among its factory's products. */
  rank: number;
}

async function list(context: Context, upload: Upload, listing: Listing): Promise<void> {
  const {seller, factory, product} = listing;
  const {shots, terms, options = {'': {}}} = product;
  const input = newProductSchema.parse({
    category: factory.category,
    ...product,
    returnDays: factory.returnDays,
    status: factory.awaitsApproval ? 'draft' : 'active',
    images: await Promise.all(shots.map(shot => upload(context, seller, shot))),
    variants: Object.entries(options).map(([label, own]) => ({label, ...terms, ...own})),
  });
  await createProduct(context, seller, input);
}

export async function seedFactories(ago: Ago): Promise<void> {
  const pictureOf = await drawPictures(
    factories.flatMap(({logo, products}) => [logo, ...products.flatMap(({shots}) => shots)]),
  );
  const upload: Upload = async (context, owner, shot) =>
    (await uploadPicture(context, owner, pictureOf(shot))).url;

  await setOperator(ago(140 * DAY), demoPhones.operator, true);
  const listings: Listing[] = [];
  for (const [at, factory] of factories.entries()) {
    const age = factory.awaitsApproval ? DAY : (130 - 5 * at) * DAY;
    const seller = await open(ago(age), upload, factory);
    listings.push(...factory.products.map((product, rank) => ({seller, factory, product, rank})));
  }
  // Every factory's first product is listed last, so the newest products are a mix of them all.
  for (const listing of listings.toSorted((a, b) => a.rank - b.rank).reverse()) {
    // Before the oldest demo order, so that a stock history reads in order.
    const days = listing.factory.awaitsApproval ? 1 : 70 + listing.rank;
    await list(ago(days * DAY), upload, listing);
  }
}
