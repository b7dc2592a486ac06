import {type OrderStatus, orderStatuses} from '../../../../models/orderFlow';
import type {Order, OrderDetail} from '../../../../models/orders';
import {isIn, isTitleOf, isWhole, namesIn} from '../../../language/assistant/names';
import {shortTitle} from '../../../language/assistant/passages';
import {hasAccents} from '../../../language/words';
import {newestFirst} from '../../../platform/cursors';
import {countOwnOrders, readOrdersOf} from '../../../records/orderViews';
import {asBuyer} from '../../steps/parties';
import {readOrder, showOrder} from '../../steps/showOrders';
import {type Asker, lines, MOST_CARDS, type Reply, sentences, type SkillInput} from '../skill';
import {suggest} from '../suggestions';

const RECENT_ORDERS = 20;

export const ORDER_INPUTS: (keyof SkillInput)[] = ['orderId', 'orderCode', 'query'];

interface OrderQuestion {
  /** Which orders it is likely to be about when it names none. */
  statuses: readonly OrderStatus[];
  concerns?(order: Order): boolean;
  answer(order: OrderDetail): Promise<Reply> | Reply;
  /** What a list of several says of each. */
  inBrief?(order: Order): string;
  /** The higher are listed first, and the newest among equals. */
  weightOf?(order: Order): number;
  /** When the asker has none in these statuses. By default, the answer for their latest order. */
  withoutOrders?(): Promise<Reply>;
}

export function nameOrder({t}: Asker, {code, items}: Order): string {
  const others = items.length - 1;
  const more = others > 0 ? t(` và ${others} món khác`, ` and ${others} more`) : '';
  return `${t('Đơn', 'Order')} ${code} (${shortTitle(items[0]?.title ?? '')}${more})`;
}

async function readRecent(
  {context, user}: Asker,
  statuses: readonly OrderStatus[],
  code?: string,
): Promise<Order[]> {
  const {items} = await newestFirst({limit: RECENT_ORDERS}, (before, take) =>
    readOrdersOf(context.database, asBuyer(user), statuses, before, take, code),
  );
  return items.map(row => showOrder(context, row, 'buyer'));
}

async function readOrdersOfGoods(asker: Asker, query = ''): Promise<Order[]> {
  const names = namesIn(query);
  const orders = names.length > 0 ? await readRecent(asker, orderStatuses) : [];
  // One bare syllable cut from a longer phrase could be almost any word.
  const telling = names.filter(
    name => name.words.length > 1 || isWhole(name) || name.words.some(hasAccents),
  );
  const matches = telling.map(({words}) =>
    orders.filter(({items}) =>
      items.some(
        ({title}) => words.every(isIn(title)) && (words.length > 1 || isTitleOf(title, words)),
      ),
    ),
  );
  return matches.find(match => match.length > 0) ?? [];
}

function askWhich(asker: Asker, all: Order[], {inBrief, weightOf = () => 0}: OrderQuestion): Reply {
  const {t} = asker;
  const orders = all.toSorted((one, other) => weightOf(other) - weightOf(one)).slice(0, MOST_CARDS);
  return {
    text: lines(
      ...orders.map(order => `${nameOrder(asker, order)}${inBrief ? ` ${inBrief(order)}` : '.'}`),
      sentences(
        t('Bạn hỏi đơn nào?', 'Which order do you mean?'),
        all.length > orders.length &&
          t('Các đơn còn lại ở mục Đơn hàng.', 'The rest are under Orders.'),
      ),
    ),
    orders,
    suggestions: orders.map(({code}) => ({vi: `Đơn ${code}`, en: `Order ${code}`})),
    asksWhich: true,
  };
}

/** Someone else's order gets the same answer as one that does not exist. */
function notTheirs({t}: Asker): Reply {
  return {
    text: t(
      'Mình không thấy đơn này trong tài khoản của bạn. Bạn xem lại mã đơn nhé.',
      "I can't find that order in your account. Please check its code.",
    ),
    suggestions: [suggest.otherOrders],
  };
}

function noOrders({t}: Asker): Reply {
  return {
    text: t('Bạn chưa có đơn hàng nào.', 'You have no orders yet.'),
    suggestions: [suggest.bestSellers, suggest.howToBuy],
  };
}

/** Finds which of the asker's own orders is meant and answers for it, or asks. */
export async function aboutOrder(
  asker: Asker,
  {orderId, orderCode, query}: SkillInput,
  question: OrderQuestion,
): Promise<Reply> {
  const {context} = asker;
  const buyer = asBuyer(asker.user);
  const answerFor = async (id: string): Promise<Reply> => {
    const order = await readOrder(context, context.database, buyer, id);
    return {orders: [order], ...(await question.answer(order))};
  };
  const isConcerned = (order: Order): boolean =>
    question.statuses.includes(order.status) && (question.concerns?.(order) ?? true);

  if (orderCode) {
    const order = (await readRecent(asker, orderStatuses, orderCode)).find(({code, trackingCode}) =>
      [code, trackingCode?.toUpperCase()].includes(orderCode.toUpperCase()),
    );
    return order ? answerFor(order.id) : notTheirs(asker);
  }
  const named = await readOrdersOfGoods(asker, query);
  if (orderId && (named.length === 0 || named.some(({id}) => id === orderId))) {
    const isTheirs = (await countOwnOrders(context.database, buyer, [orderId])) > 0;
    return isTheirs ? answerFor(orderId) : notTheirs(asker);
  }
  const candidates = named.length > 0 ? named : await readRecent(asker, question.statuses);
  const likely = candidates.filter(isConcerned);
  if (likely.length > 1) {
    return askWhich(asker, likely, question);
  }
  const meant = likely[0] ?? candidates[0];
  if (!meant && question.withoutOrders) {
    return question.withoutOrders();
  }
  const order = meant ?? (await readRecent(asker, orderStatuses))[0];
  return order ? answerFor(order.id) : noOrders(asker);
}
