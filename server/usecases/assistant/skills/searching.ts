import {LONGEST_QUERY, type Product, type ProductQuery} from '../../../../models/products';
import {closestTo, isWhole, type Name, namesIn} from '../../../language/assistant/names';
import {withoutOptions} from '../../../language/assistant/options';
import {allOf, anyOf, type Condition, sideBySide, startsWith} from '../../../language/conditions';
import {wordingsOf} from '../../../language/dialects';
import {anywhere} from '../../../language/tiers';
import {isSyllable, spell, type Word, wordsOf} from '../../../language/words';
import {readMet} from '../../../records/searchHits';
import {correctSpelling} from '../../catalogue/correctSpelling';
import {searchProducts} from '../../catalogue/searchProducts';
import type {Context} from '../../context';

const LONGEST_NAME_CORRECTED = 3;

/** What a question calls some goods, and the nearest to it that is on sale. */
export interface Goods {
  asked: Word[];
  onSale?: Word[];
  /** `onSale` is all that was asked for, not just its start. */
  exact: boolean;
}

/** One syllable in the middle of a title says too little. */
function namedBy({words}: Name): Condition {
  return anyOf(
    ...wordingsOf(words).map(wording => {
      const isTelling = wording.length > 1 || !wording.every(word => isSyllable(word.plain));
      const start = anyOf(startsWith(wording, 1), isTelling ? sideBySide(wording.slice(0, 2)) : '');
      return allOf(start, anywhere(wording));
    }),
  );
}

export async function recogniseGoods({database}: Context, text = ''): Promise<Goods | undefined> {
  const names = namesIn(withoutOptions(text));
  const met = (await readMet(database, names, namedBy)).map(({candidate}) => candidate);
  const known = names.find(name => met.includes(name));
  const lead = known?.words.slice(0, 1).filter(word => !known.asked.includes(word)) ?? [];
  const asked = known ? [...lead, ...known.asked] : names[0]?.asked;
  if (!asked || (known && isWhole(known))) {
    return asked && {asked, onSale: known?.words, exact: true};
  }
  // Words that are all good syllables more likely name something else than hide a slip.
  const mayBeSlip =
    asked.length <= LONGEST_NAME_CORRECTED &&
    asked.some(word => /^\D+$/.test(word.plain) && !isSyllable(word.plain));
  const corrected = mayBeSlip && (await correctSpelling(database, spell(asked)));
  return {asked, onSale: corrected ? wordsOf(corrected) : known?.words, exact: false};
}

export async function searchGoods(
  context: Context,
  name: Word[],
  query: Omit<ProductQuery, 'q'>,
): Promise<Product[]> {
  const page = await searchProducts(context, {...query, q: spell(name).slice(0, LONGEST_QUERY)});
  const items = page.items.map(item => item.read());
  return name.length > 0 ? closestTo(name, items) : items;
}

/** Whether a message is the name of goods on sale and nothing else. */
export async function isOnlyGoods(context: Context, text: string): Promise<boolean> {
  const goods = await recogniseGoods(context, text);
  return goods?.exact === true && goods.onSale?.length === wordsOf(withoutOptions(text)).length;
}
