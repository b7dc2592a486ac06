import type {Wording} from '../../../../models/language';
import {formatVnd} from '../../../../models/money';
import {returnableQty, returnWindowEnd} from '../../../../models/orderFlow';
import {type Order, type OrderDetail, statusesOfTab} from '../../../../models/orders';
import {aboutStage, type ReturnStage, undecidedStages} from '../../../../models/returnFlow';
import {RETURN_DAYS} from '../../../../models/sellerProducts';
import {shortTitle} from '../../../language/assistant/passages';
import {readReturn} from '../../returns/readReturn';
import {asBuyer} from '../../steps/parties';
import {
  type Asker,
  lines,
  MOST_CARDS,
  type Reply,
  sayDays,
  sayMoment,
  sentences,
  type Skill,
} from '../skill';
import {suggest} from '../suggestions';
import {aboutOrder, nameOrder, ORDER_INPUTS} from './whichOrder';
import {findProduct} from './whichProduct';

const MOST_LINES_TOLD = 5;

const ruling = {vi: 'Tận Xưởng sẽ quyết định trước', en: 'Tận Xưởng will decide by'};
const nextSteps: Partial<Record<ReturnStage, Wording>> = {
  with_seller: {vi: 'Xưởng cần trả lời trước', en: 'The factory must answer by'},
  with_operator: ruling,
  to_send: {vi: 'Bạn cần gửi hàng trước', en: 'You must send the parcel by'},
  arrived: {vi: 'Xưởng cần kiểm hàng trước', en: 'The factory must check it by'},
  parcel_disputed: ruling,
  rejected: {
    vi: 'Bạn có thể nhờ Tận Xưởng phân xử trước',
    en: 'You can ask Tận Xưởng to decide until',
  },
};

export async function sayReturn(asker: Asker, id: string): Promise<string> {
  const {context, user, t} = asker;
  const request = await readReturn(context, context.database, asBuyer(user), id);
  const {orderCode, deadline, events} = request;
  const amount = formatVnd(request.refundVnd);
  const next = nextSteps[request.stage]?.[context.language];
  return sentences(
    t(
      `Yêu cầu trả hàng của đơn ${orderCode} (${amount}):`,
      `Your return of ${amount} from order ${orderCode}:`,
    ),
    // The timeline tells the buyer's own steps in the third person.
    request.status !== 'requested' && `${events.at(-1)?.description}.`,
    next && deadline && `${next} ${sayMoment(asker, deadline)}.`,
  );
}

async function tellPolicy(asker: Asker, productId?: string): Promise<Reply> {
  const {t} = asker;
  const product = await findProduct(asker, productId);
  const title = shortTitle(product?.title ?? '');
  const {least, most} = RETURN_DAYS;
  const toAnswer = sayDays(asker, aboutStage('with_seller').within);
  return {
    text: sentences(
      product
        ? t(
            `${title} được trả trong ${product.returnDays} ngày kể từ lúc giao.`,
            `${title} can be returned within ${product.returnDays} days of delivery.`,
          )
        : t(
            `Bạn được trả hàng trong ${least} đến ${most} ngày kể từ lúc giao, tùy sản phẩm.`,
            `You can return goods within ${least} to ${most} days of delivery, depending on the product.`,
          ),
      t(
        `Bạn gửi yêu cầu ngay trong đơn, xưởng có ${toAnswer} để trả lời. Gửi trả miễn phí, và bạn được hoàn tiền hàng, không gồm phí giao. Muốn đổi, bạn trả món cũ rồi đặt món mới.`,
        `Ask from the order, and the factory has ${toAnswer} to answer. Sending it back is free, and you get back the price but not the shipping. To exchange, return it and order again.`,
      ),
    ),
    products: product && [product],
    suggestions: [suggest.canReturn, suggest.refund],
  };
}

function sayWindow(asker: Asker, deliveredAt: string, line: Order['items'][number]): string {
  const {context, t} = asker;
  const title = shortTitle(line.title);
  const end = sayMoment(asker, returnWindowEnd(deliveredAt, line.returnDays));
  if (line.claimedQty === line.qty) {
    return t(`${title} đã nằm trong yêu cầu trả hàng.`, `${title} is already in a return.`);
  }
  return returnableQty(deliveredAt, line, context.clock.now()) > 0
    ? t(`${title} còn trả được đến ${end}.`, `${title} can be returned until ${end}.`)
    : t(`${title} đã hết hạn trả lúc ${end}.`, `The time to return ${title} ended at ${end}.`);
}

/** Of several windows it gives the first to close, so that none is missed. */
function sayWindowInBrief(asker: Asker, {deliveredAt, items}: Order): string {
  const {context, t} = asker;
  const open = items.filter(
    line => deliveredAt && returnableQty(deliveredAt, line, context.clock.now()) > 0,
  );
  if (!deliveredAt || open.length === 0) {
    return t('đang có yêu cầu trả hàng.', 'has a return under way.');
  }
  const days = Math.min(...open.map(line => line.returnDays));
  const end = sayMoment(asker, returnWindowEnd(deliveredAt, days));
  return t(`còn trả được đến ${end}.`, `can be returned until ${end}.`);
}

function tellUndelivered(asker: Asker, order: Order): Reply {
  const days = Math.min(...order.items.map(line => line.returnDays));
  const why =
    order.status === 'cancelled'
      ? asker.t(
          'đã bị hủy nên không có gì để trả.',
          'was cancelled, so there is nothing to return.',
        )
      : asker.t(
          `chưa được giao nên chưa trả được. Từ lúc giao, bạn có ${days} ngày để yêu cầu trả.`,
          `has not been delivered yet. From delivery you have ${days} days to ask for a return.`,
        );
  return {
    text: `${nameOrder(asker, order)} ${why}`,
    suggestions: [order.actions.includes('cancel') ? suggest.cancel : suggest.track],
  };
}

async function tellOfOrder(asker: Asker, order: OrderDetail): Promise<Reply> {
  const {code, deliveredAt, items, returns: requests} = order;
  if (!deliveredAt) {
    return tellUndelivered(asker, order);
  }
  const canReturn = order.actions.includes('requestReturn');
  return {
    text: lines(
      ...(await Promise.all(requests.slice(-MOST_CARDS).map(({id}) => sayReturn(asker, id)))),
      ...new Set(items.slice(0, MOST_LINES_TOLD).map(line => sayWindow(asker, deliveredAt, line))),
      canReturn &&
        asker.t(
          `Bạn mở đơn ${code} để gửi yêu cầu trả hàng. Gửi trả không mất phí.`,
          `Open order ${code} to ask for the return. Sending it back is free.`,
        ),
    ),
    offerHandoff: !canReturn && !requests.some(({stage}) => undecidedStages.includes(stage)),
    suggestions: [requests.length > 0 ? suggest.refund : suggest.returnPolicy],
  };
}

export const returns: Skill = {
  purpose:
    "Whether and until when an order can be returned, how the user's return stands, or the return policy",
  takes: [...ORDER_INPUTS, 'productId', 'policyOnly'],
  answer: (asker, input) =>
    input.policyOnly
      ? tellPolicy(asker, input.productId)
      : aboutOrder(asker, input, {
          statuses: statusesOfTab.delivered,
          concerns: ({actions, items}) =>
            actions.includes('requestReturn') ||
            items.some(line => line.claimedQty > line.returnedQty),
          answer: order => tellOfOrder(asker, order),
          inBrief: order => sayWindowInBrief(asker, order),
          weightOf: ({actions}) => Number(actions.includes('requestReturn')),
          withoutOrders: () => tellPolicy(asker, input.productId),
        }),
};
