import type {SearchHints} from '../../../models/searchHints';
import {completionsIn, isBarelyBegun} from '../../language/completions';
import {beginningTiers, relevanceTiers} from '../../language/tiers';
import {wordsOf} from '../../language/words';
import {shortProvinceName} from '../../records/places';
import {readExampleTitles, readFactoriesNamed} from '../../records/searchHits';
import type {Context} from '../context';
import {pictureUrl} from '../steps/pictures';
import {isIntimate} from '../suggestions/intimateGoods';

const TITLES_READ = 80;

export async function hintAtSearch(context: Context, q: string): Promise<SearchHints> {
  const words = wordsOf(q);
  if (words.length === 0) {
    return {completions: [], factories: []};
  }
  const tiers = isBarelyBegun(words) ? beginningTiers(words) : relevanceTiers(words);
  const [titles, factories] = await Promise.all([
    readExampleTitles(context.database, tiers, TITLES_READ),
    readFactoriesNamed(context.database, q),
  ]);
  // One everyday word, such as `bao` or `gel`, does not ask for intimate goods.
  const isDiscreet = words.length === 1 && !isIntimate({title: q});
  const examples = [...new Set(titles)].filter(title => !(isDiscreet && isIntimate({title})));
  return {
    completions: completionsIn(examples, words),
    factories: factories.map(({id, name, logoId, provinceCode}) => ({
      id,
      name,
      logoUrl: logoId && pictureUrl(context, logoId),
      province: shortProvinceName(provinceCode),
    })),
  };
}
