import {type Budget, readBudget} from '../../language/assistant/budget';
import {namesIn} from '../../language/assistant/names';
import {optionsIn, withoutOptions} from '../../language/assistant/options';
import {
  meansOtherOrders,
  pointsBack,
  readOrderCode,
  readOrdinals,
  wantsCheapest,
  withoutOrdinals,
} from '../../language/assistant/references';
import type {Memory} from './memory';
import {readDestination} from './places';
import {MOST_CARDS, type SkillInput} from './skill';

/** What a message holds besides its intent, read against the conversation so far. */
export interface Clues {
  input: SkillInput;
  budget?: Budget;
  /** It picks from the last list, as "the second one" does. */
  picks?: 'products' | 'orders';
  pointsBack: boolean;
  namesGoods: boolean;
  namesOption: boolean;
}

export function readClues(text: string, {listed, productId, orderId}: Memory): Clues {
  const {budget, rest: withoutMoney} = readBudget(text);
  const {destination, rest} = readDestination(withoutMoney);
  const picked = readOrdinals(rest)
    .flatMap(at => listed?.ids.at(at) ?? [])
    .slice(0, MOST_CARDS);
  const picks = picked.length > 0 ? listed?.of : undefined;
  const shown = listed?.of === 'products' ? listed.ids : undefined;
  const discussedOrder = meansOtherOrders(text) ? undefined : orderId;
  return {
    input: {
      ...budget,
      orderCode: readOrderCode(text),
      orderId: picks === 'orders' ? picked[0] : discussedOrder,
      productId: picks === 'products' ? picked[0] : productId,
      productIds: shown && picked.length > 1 ? picked : shown,
      query: picks ? '' : rest,
      question: picks ? withoutOrdinals(rest) : rest,
      place: destination?.province.name.text,
      cheapestFirst: wantsCheapest(text),
    },
    budget,
    picks,
    pointsBack: productId !== undefined && pointsBack(text),
    namesGoods: !picks && namesIn(withoutOptions(rest)).length > 0,
    namesOption: optionsIn(rest).length > 0,
  };
}
