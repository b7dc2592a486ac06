import {formatVnd} from '../../../../models/money';
import type {Product, ProductDetail} from '../../../../models/products';
import {isAskedFor, isIn, isTitleOf} from '../../../language/assistant/names';
import {spell} from '../../../language/words';
import {shortTitle} from '../../../language/assistant/passages';
import {namingWordsOf} from '../../../language/assistant/smallWords';
import {findProductOnSale} from '../../../records/productViews';
import {showProduct} from '../../steps/showProducts';
import {type Asker, lines, MOST_CARDS, type Reply, sentences, type SkillInput} from '../skill';
import {ordinals, suggest} from '../suggestions';
import {type Goods, recogniseGoods, searchGoods} from './searching';

export const PRODUCT_INPUTS: (keyof SkillInput)[] = ['productId', 'productIds', 'query'];

export async function findProduct(
  {context}: Asker,
  id?: string,
): Promise<ProductDetail | undefined> {
  const row = id ? await findProductOnSale(context.database, id) : undefined;
  return row && showProduct(context, row);
}

export async function findEach(
  asker: Asker,
  ids: (string | undefined)[],
): Promise<ProductDetail[]> {
  const products = await Promise.all([...new Set(ids)].map(id => findProduct(asker, id)));
  return products.filter(product => product !== undefined);
}

/** Whether all that a message names is in this product's own labels, as "thế men lam" is. */
export async function isOnlyVariant(
  asker: Asker,
  productId: string | undefined,
  text: string,
): Promise<boolean> {
  const words = namingWordsOf(text);
  const product = words.length > 0 ? await findProduct(asker, productId) : undefined;
  return product?.variants.some(({label}) => words.every(isIn(label))) ?? false;
}

export function listProducts({t}: Asker, products: Product[]): string[] {
  return products.map(({title, price, stock}, at) => {
    const number = products.length > 1 ? `${at + 1}. ` : '';
    return `${number}${shortTitle(title)}: ${formatVnd(price)}${stock > 0 ? '' : t(', hết hàng', ', sold out')}.`;
  });
}

export function sayNotFound({t}: Asker, {asked}: Goods): string {
  return t(
    `Mình chưa tìm thấy “${spell(asked)}” trên Tận Xưởng.`,
    `I found no “${spell(asked)}” on Tận Xưởng.`,
  );
}

function askWhich(asker: Asker, products: Product[]): Reply {
  const {t} = asker;
  return {
    text: lines(
      t('Bạn muốn hỏi món nào?', 'Which one do you mean?'),
      ...listProducts(asker, products),
    ),
    products,
    suggestions: ordinals.slice(0, products.length),
    asksWhich: true,
  };
}

export function askForName({t}: Asker): Reply {
  return {
    text: t(
      'Bạn cho mình biết tên sản phẩm, hoặc hỏi mình từ trang của sản phẩm đó nhé.',
      "Tell me the product's name, or ask me from its page.",
    ),
    suggestions: [suggest.bestSellers],
    asksWhich: true,
  };
}

function describes({title, description, variants}: ProductDetail, {asked}: Goods): boolean {
  return asked.every(isIn([title, description, ...variants.map(({label}) => label)].join(' ')));
}

/**
 * Finds which product is meant and answers for it, or asks. Goods that the query names come before
 * the product being discussed, and that before the others that were shown.
 */
export async function aboutProduct(
  asker: Asker,
  {productId, productIds = [], query}: SkillInput,
  answer: (product: ProductDetail) => Promise<Reply> | Reply,
  inGeneral?: Reply,
): Promise<Reply> {
  const {context, t} = asker;
  const [current, named] = await Promise.all([
    findProduct(asker, productId),
    recogniseGoods(context, query),
  ]);
  const goods = named && current && describes(current, named) ? undefined : named;
  const name = goods?.onSale;
  const hits = name ? await searchGoods(context, name, {sort: 'relevance', limit: MOST_CARDS}) : [];
  // With another answer at hand, a stray word of the question must not pick a product.
  const needsName = !current && !inGeneral;
  const found = hits.filter(
    ({title}) => needsName || (goods?.exact && isTitleOf(title, name ?? [])),
  );

  const discussed = current
    ? [current]
    : await findEach(asker, goods && needsName ? [] : productIds);
  const candidates =
    found.length > 0
      ? await findEach(
          asker,
          found.map(({id}) => id),
        )
      : discussed;
  const [product] = candidates;
  const reply =
    candidates.length > 1
      ? askWhich(asker, candidates)
      : {
          products: candidates,
          ...(product ? await answer(product) : (inGeneral ?? askForName(asker))),
        };
  const isMissing = ({exact, asked}: Goods): boolean =>
    needsName ? !exact || found.length === 0 : found.length === 0 && isAskedFor(asked, query ?? '');
  const isGone = productId !== undefined && !product;
  return {
    ...reply,
    text: sentences(
      isGone && t('Sản phẩm bạn đang xem đã ngừng bán.', 'That product is no longer on sale.'),
      goods && isMissing(goods) && sayNotFound(asker, goods),
      reply.text,
    ),
  };
}
