import {formatVnd, groupDigits} from '../../../../models/money';
import type {Product} from '../../../../models/products';
import {clausesOf, spellAsIn} from '../../../language/assistant/names';
import {spell} from '../../../language/words';
import {shortTitle} from '../../../language/assistant/passages';
import {asksForMaterial, wantsAnything} from '../../../language/assistant/references';
import {fold} from '../../../language/fold';
import {readCategories} from '../../../records/categories';
import {
  type Asker,
  lines,
  MOST_CARDS,
  type Reply,
  sentences,
  type Skill,
  type SkillInput,
} from '../skill';
import {ordinals, suggest} from '../suggestions';
import {sayRating} from './product';
import {type Goods, recogniseGoods, searchGoods} from './searching';
import {findEach, listProducts, PRODUCT_INPUTS, sayNotFound} from './whichProduct';

/** More than are shown, since accessories and what is sold out are left out. */
const HITS_READ = 10;
const MOST_CLAUSES = 5;

function sayBudget({t}: Asker, {minPrice, maxPrice}: SkillInput): string {
  const from = minPrice ? ` ${t('từ', 'from')} ${formatVnd(minPrice)}` : '';
  if (maxPrice === undefined) {
    return from;
  }
  // "Cheaper than 200.000 ₫" arrives as a limit of 199.999 ₫.
  return maxPrice % 10 === 9
    ? `${from} ${t('dưới', 'under')} ${formatVnd(maxPrice + 1)}`
    : `${from} ${t(from ? 'đến' : 'không quá', 'up to')} ${formatVnd(maxPrice)}`;
}

async function categoryNamed({context}: Asker, {asked}: Goods): Promise<string | undefined> {
  const name = fold(spell(asked));
  const categories = await readCategories(context.database);
  return categories.find(({vi, en}) => [vi, en].map(fold).includes(name))?.id;
}

/** A material stands in the middle of titles, where one syllable is otherwise not looked for. */
async function recogniseSought({context}: Asker, query = ''): Promise<Goods | undefined> {
  const goods = await recogniseGoods(context, query);
  return goods && !goods.onSale && asksForMaterial(query, spell(goods.asked))
    ? {...goods, onSale: goods.asked, exact: true}
    : goods;
}

async function find(asker: Asker, input: SkillInput): Promise<Reply> {
  const {context, t} = asker;
  const {minPrice, maxPrice, exceptIds = []} = input;
  const recognised = await recogniseSought(asker, input.query);
  const named = recognised?.onSale || !wantsAnything(input.query ?? '') ? recognised : undefined;
  const category = named && (await categoryNamed(asker, named));
  const goods = category ? undefined : named;
  if (goods && !goods.onSale) {
    return {
      text: sentences(
        sayNotFound(asker, goods),
        t('Bạn thử gọi bằng tên khác nhé.', 'Try another name, in Vietnamese if you can.'),
      ),
      suggestions: [suggest.bestSellers],
      asksWhich: true,
    };
  }

  const name = goods?.onSale ?? [];
  const usualSort = goods ? 'relevance' : 'bestSelling';
  const sort = input.cheapestFirst ? 'priceAsc' : usualSort;
  const limit = HITS_READ + exceptIds.length;
  const query = {category, minPrice, maxPrice, sort, limit, match: 'thing'} as const;
  const hits = await searchGoods(context, name, query);
  const products = hits
    .filter(({id, stock}) => stock > 0 && !exceptIds.includes(id))
    .slice(0, MOST_CARDS);
  const anything = input.cheapestFirst
    ? t('hàng giá thấp', 'low-priced goods')
    : t('hàng bán chạy', 'best sellers');
  const unnamed = products.length > 0 ? anything : t('món nào', 'goods');
  const wanted = `${named ? `“${spellAsIn(hits[0]?.title ?? '', goods ? name : named.asked)}”` : unnamed}${sayBudget(asker, input)}`;
  if (products.length === 0) {
    const isMore = exceptIds.length > 0;
    return {
      text: t(
        `Mình chưa tìm được ${isMore ? 'thêm ' : ''}${wanted}.`,
        `I found no ${isMore ? 'more ' : ''}${wanted} in stock.`,
      ),
      suggestions: [suggest.bestSellers],
    };
  }
  return {
    text: lines(
      sentences(
        goods && !goods.exact && sayNotFound(asker, goods),
        t(
          named ? `Mình gợi ý ${products.length} món ${wanted}:` : `Đây là ${wanted}:`,
          named ? `Here is what I found for ${wanted}:` : `Here are some ${wanted}:`,
        ),
      ),
      ...listProducts(asker, products),
      !named &&
        t('Bạn cần loại hàng nào để mình tìm sát hơn?', 'What kind of thing do you have in mind?'),
    ),
    products,
    suggestions: [
      products.length > 1 ? suggest.compare : suggest.stock,
      suggest.cheaper,
      suggest.more,
    ],
    asksWhich: !named,
  };
}

export const findProducts: Skill = {
  purpose: 'Searches what is in stock, by name and budget in đồng. With no query, the best sellers',
  takes: ['query', 'minPrice', 'maxPrice', 'cheapestFirst', 'exceptIds'],
  answer: find,
};

async function bestMatchOf({context}: Asker, clause: string): Promise<string[]> {
  const goods = await recogniseGoods(context, clause);
  const name = goods?.exact && goods.onSale;
  const hits = name ? await searchGoods(context, name, {sort: 'relevance', limit: MOST_CARDS}) : [];
  return hits.slice(0, 1).map(({id}) => id);
}

/** The one product that beats all the others, if any does. */
function leaderBy(products: Product[], scoreOf: (product: Product) => number): string | undefined {
  const [best, next] = products.toSorted((one, other) => scoreOf(other) - scoreOf(one));
  return best && next && scoreOf(best) > scoreOf(next) ? shortTitle(best.title) : undefined;
}

async function compare(
  asker: Asker,
  {query = '', productId, productIds = []}: SkillInput,
): Promise<Reply> {
  const {t} = asker;
  const clauses = clausesOf(query).slice(0, MOST_CLAUSES);
  const named = (await Promise.all(clauses.map(clause => bestMatchOf(asker, clause)))).flat();
  const discussed = productId && named.length > 0 ? [productId] : productIds;
  const products = (
    await findEach(asker, named.length > 1 ? named : [...named, ...discussed])
  ).slice(0, MOST_CARDS);
  if (products.length < 2) {
    return {
      text: t(
        'Mình chưa tìm được hai sản phẩm để so sánh. Bạn cho mình tên hai món đang bán trên Tận Xưởng nhé.',
        'I have not found two products to compare. Tell me the names of two that are on Tận Xưởng.',
      ),
      products,
      suggestions: [suggest.bestSellers],
      asksWhich: true,
    };
  }
  const facts = products.map(product => {
    const [sold, days] = [groupDigits(product.sold), product.returnDays];
    return `${t(`Đã bán ${sold}, trả trong ${days} ngày`, `${sold} sold, ${days} days to return`)}, ${sayRating(asker, product)}.`;
  });
  const cheapest = leaderBy(products, ({price}) => -price);
  const bestRated = leaderBy(
    products.filter(({rating}) => rating),
    ({rating}) => rating?.average ?? 0,
  );
  return {
    text: lines(
      ...listProducts(asker, products).map((line, at) => `${line} ${facts[at]}`),
      cheapest && t(`Rẻ nhất là ${cheapest}.`, `The cheapest is ${cheapest}.`),
      bestRated && t(`Được đánh giá cao nhất là ${bestRated}.`, `The best rated is ${bestRated}.`),
    ),
    products,
    suggestions: ordinals.slice(0, products.length),
  };
}

export const compareProducts: Skill = {
  purpose: 'Compares two or three products by price, sales, rating and return days',
  takes: PRODUCT_INPUTS,
  answer: compare,
};
