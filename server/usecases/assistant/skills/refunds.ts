import {formatVnd} from '../../../../models/money';
import {orderStatuses} from '../../../../models/orderFlow';
import type {OrderDetail} from '../../../../models/orders';
import {undecidedStages} from '../../../../models/returnFlow';
import type {Transfer} from '../../../../models/transfers';
import {readLatestRefundsTo} from '../../../records/transferViews';
import {listReturns} from '../../returns/readReturn';
import {asBuyer} from '../../steps/parties';
import {
  type Asker,
  lines,
  MOST_CARDS,
  type Reply,
  sayMoment,
  sentences,
  type Skill,
} from '../skill';
import {suggest} from '../suggestions';
import {sayReturn} from './returns';
import {aboutOrder, nameOrder} from './whichOrder';

function progressOf(asker: Asker, {status, waitingFor, paidAt}: Transfer): string {
  const {t} = asker;
  if (paidAt) {
    return `${t('đã được chuyển lúc', 'was sent at')} ${sayMoment(asker, paidAt)}`;
  }
  switch (waitingFor) {
    case 'gateway':
      return t('đang được trả về ví của bạn', 'is on its way back to your wallet');
    case 'account':
      return t(
        'đang chờ bạn thêm tài khoản ngân hàng trong mục Tôi',
        'is waiting for you to add a bank account under Profile',
      );
    case 'account_change':
      return t(
        'đang được tạm giữ 24 giờ vì tài khoản ngân hàng còn mới',
        'is on hold for 24 hours because the bank account is new',
      );
    default:
      return status === 'sending'
        ? t('đang được ngân hàng chuyển cho bạn', 'is with the bank, on its way to you')
        : t(
            'đang chờ chuyển vào tài khoản ngân hàng của bạn',
            'is waiting to be sent to your bank account',
          );
  }
}

export function sayRefund(asker: Asker, refund: Transfer & {orderCode?: string | null}): string {
  const {t} = asker;
  return sentences(
    t('Khoản hoàn', 'A refund of'),
    formatVnd(refund.amountVnd),
    refund.orderCode && `${t('của đơn', 'for order')} ${refund.orderCode}`,
    `${progressOf(asker, refund)}.`,
  );
}

function tell({t}: Asker, news: string[], nothing: string): Reply {
  const rule = t(
    'Tiền được hoàn về ví hoặc tài khoản ngân hàng khi đơn đã trả tiền bị hủy, hoặc khi xưởng nhận lại hàng trả. Nếu bạn đang chờ một khoản, nhân viên sẽ kiểm tra giúp.',
    'Money goes back to your wallet or bank account when a paid order is cancelled, or when the factory receives a return. If you are expecting some, a person can check.',
  );
  return {
    text: news.length > 0 ? lines(...news) : sentences(nothing, rule),
    offerHandoff: news.length === 0,
    suggestions: [suggest.otherOrders],
  };
}

async function tellOfOrder(asker: Asker, order: OrderDetail): Promise<Reply> {
  const open = order.returns.filter(({stage}) => undecidedStages.includes(stage));
  const news = [
    ...(await Promise.all(open.slice(-MOST_CARDS).map(({id}) => sayReturn(asker, id)))),
    ...order.refunds.map(refund => sayRefund(asker, {...refund, orderCode: order.code})),
  ];
  return tell(
    asker,
    news,
    `${nameOrder(asker, order)} ${asker.t('chưa có khoản hoàn nào.', 'has no refund.')}`,
  );
}

async function tellOfAll(asker: Asker): Promise<Reply> {
  const {context, user, t} = asker;
  const [open, refunds] = await Promise.all([
    listReturns(context, asBuyer(user), undecidedStages, {limit: MOST_CARDS}),
    readLatestRefundsTo(context.database, context.clock.now(), user.id, MOST_CARDS),
  ]);
  const news = [
    ...(await Promise.all(open.items.map(({id}) => sayReturn(asker, id)))),
    ...refunds.map(refund => sayRefund(asker, refund)),
  ];
  return tell(asker, news, t('Bạn chưa có khoản hoàn nào.', 'You have no refunds.'));
}

export const refundStatus: Skill = {
  purpose: "The user's refunds, and what each is waiting for",
  takes: ['orderId', 'orderCode'],
  answer: (asker, input) =>
    input.orderCode || input.orderId
      ? aboutOrder(asker, input, {
          statuses: orderStatuses,
          answer: order => tellOfOrder(asker, order),
        })
      : tellOfAll(asker),
};
