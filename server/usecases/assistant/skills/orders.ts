import type {Wording} from '../../../../models/language';
import {formatVnd} from '../../../../models/money';
import {awaitsPayment, type OrderStatus} from '../../../../models/orderFlow';
import type {Order, OrderDetail} from '../../../../models/orders';
import {type Asker, type Reply, sayMoment, sentences, type Skill} from '../skill';
import {suggest} from '../suggestions';
import {sayRefund} from './refunds';
import {aboutOrder, nameOrder, ORDER_INPUTS} from './whichOrder';

const UNDER_WAY: OrderStatus[] = ['pending', 'confirmed', 'shipped'];

const standings: Record<OrderStatus | 'unpaid', Wording> = {
  unpaid: {vi: 'đang chờ thanh toán', en: 'is waiting for payment'},
  pending: {vi: 'đang chờ xưởng xác nhận', en: 'is waiting for the factory to accept it'},
  confirmed: {
    vi: 'đã được xác nhận và đang chờ lấy hàng',
    en: 'is accepted and waiting for pickup',
  },
  shipped: {vi: 'đang trên đường giao', en: 'is on its way'},
  delivered: {vi: 'đã được giao', en: 'has been delivered'},
  completed: {vi: 'đã hoàn tất', en: 'is complete'},
  cancelled: {vi: 'đã bị hủy', en: 'has been cancelled'},
  returning: {vi: 'đang được trả hàng', en: 'is being returned'},
  returned: {vi: 'đã trả hàng xong', en: 'has been returned'},
};

function standingOf({context}: Asker, order: Order): string {
  return `${standings[awaitsPayment(order) ? 'unpaid' : order.status][context.language]}.`;
}

function sayStanding(asker: Asker, order: Order): string {
  return `${nameOrder(asker, order)} ${standingOf(asker, order)}`;
}

function sayTrackingCode({t}: Asker, {trackingCode}: Order): string | null {
  return trackingCode && t(`Mã vận đơn: ${trackingCode}.`, `Tracking code: ${trackingCode}.`);
}

function sayDeadline(asker: Asker, {status, deadline}: Order): string | false {
  const end = deadline !== null && UNDER_WAY.includes(status) && sayMoment(asker, deadline);
  return (
    end &&
    asker.t(
      `Nếu đến ${end} vẫn chưa xong bước này, đơn sẽ tự hủy.`,
      `If that is not done by ${end}, it is cancelled.`,
    )
  );
}

function tellProgress(asker: Asker, order: OrderDetail): Reply {
  const latest = order.events.findLast(({code}) => code !== 'placed' && code !== 'refunded');
  const note = latest?.note ? ` (${latest.note})` : '';
  return {
    text: sentences(
      sayStanding(asker, order),
      sayDeadline(asker, order),
      latest &&
        `${asker.t('Cập nhật lúc', 'Latest, at')} ${sayMoment(asker, latest.at)}: ${latest.description}${note}.`,
      sayTrackingCode(asker, order),
    ),
    suggestions: [
      ...(order.actions.includes('cancel') ? [suggest.cancel] : []),
      ...(order.actions.includes('requestReturn') ? [suggest.canReturn] : []),
      ...(order.refunds.length > 0 ? [suggest.refund] : []),
      suggest.otherOrders,
    ],
  };
}

export const trackOrder: Skill = {
  purpose: "Where the user's orders are, with their tracking codes",
  takes: ORDER_INPUTS,
  answer: (asker, input) =>
    aboutOrder(asker, input, {
      statuses: UNDER_WAY,
      answer: order => tellProgress(asker, order),
      inBrief: order => sentences(standingOf(asker, order), sayTrackingCode(asker, order)),
      weightOf: order =>
        awaitsPayment(order) ? UNDER_WAY.length : UNDER_WAY.indexOf(order.status),
    }),
};

function paymentOf({t}: Asker, order: Order): string {
  const total = formatVnd(order.total);
  if (order.paymentStatus === 'paid' || order.paymentStatus === 'refunded' || order.deliveredAt) {
    return t(`đã được thanh toán ${total}.`, `was paid: ${total}.`);
  }
  if (order.status === 'cancelled') {
    return t(
      'đã bị hủy nên bạn không cần trả gì thêm.',
      'was cancelled, so there is nothing to pay.',
    );
  }
  return order.paymentMethod === 'cod'
    ? t(`sẽ được thu ${total} khi bạn nhận hàng.`, `is cash on delivery: ${total}.`)
    : t(
        `có tổng tiền ${total} và chưa được thanh toán đủ.`,
        `comes to ${total} and is not yet paid in full.`,
      );
}

function tellPayment(asker: Asker, order: OrderDetail): Reply {
  const {t} = asker;
  const fee = formatVnd(order.shippingFee);
  const due = order.actions.includes('pay') && order.deadline && sayMoment(asker, order.deadline);
  return {
    text: sentences(
      nameOrder(asker, order),
      paymentOf(asker, order),
      order.status !== 'cancelled' &&
        t(`Trong đó phí giao là ${fee}.`, `That includes ${fee} of shipping.`),
      due && t(`Bạn mở đơn để trả trước ${due} nhé.`, `Open the order to pay by ${due}.`),
      awaitsPayment(order) &&
        t(
          'Nếu bạn đã bị trừ tiền, nhân viên sẽ kiểm tra giúp.',
          'If money has left your account, a person can check.',
        ),
      ...order.refunds.map(refund => sayRefund(asker, refund)),
    ),
    offerHandoff: awaitsPayment(order),
    suggestions: [suggest.track],
  };
}

export const paymentStatus: Skill = {
  purpose: "Whether the user's order is paid, its total, and by when to pay",
  takes: ORDER_INPUTS,
  answer: (asker, input) =>
    aboutOrder(asker, input, {
      statuses: UNDER_WAY,
      answer: order => tellPayment(asker, order),
      inBrief: order => paymentOf(asker, order),
      weightOf: order => Number(awaitsPayment(order)) + Number(order.paymentMethod !== 'cod'),
    }),
};

function sayCancellable({t}: Asker): string {
  return t('vẫn hủy được.', 'can still be cancelled.');
}

function offerToCancel(asker: Asker, order: Order): Reply {
  const {t} = asker;
  if (order.actions.includes('cancel')) {
    const total = formatVnd(order.total);
    return {
      text: sentences(
        nameOrder(asker, order),
        sayCancellable(asker),
        order.paymentStatus === 'paid' &&
          t(`Bạn sẽ được hoàn ${total}.`, `You will get ${total} back.`),
        t(
          'Đơn chỉ bị hủy khi bạn bấm nút xác nhận.',
          'It is cancelled only when you press the button to confirm.',
        ),
      ),
      confirmCancel: {orderId: order.id, code: order.code},
    };
  }
  const isUnderWay = UNDER_WAY.includes(order.status);
  return {
    text: sentences(
      sayStanding(asker, order),
      order.status !== 'cancelled' &&
        t(
          'Đơn chỉ hủy được trước khi xưởng xác nhận.',
          'An order can be cancelled only until the factory accepts it.',
        ),
      order.status === 'confirmed' &&
        t(
          'Bạn có thể mở đơn, gọi cho xưởng và nhờ họ từ chối đơn.',
          'You can call the factory from the order and ask it to decline.',
        ),
      isUnderWay &&
        t(
          'Sau khi nhận, bạn vẫn được yêu cầu trả hàng.',
          'Once it arrives, you can ask for a return.',
        ),
    ),
    offerHandoff: isUnderWay,
    suggestions: [
      order.status === 'cancelled' ? suggest.refund : suggest.canReturn,
      suggest.otherOrders,
    ],
  };
}

export const cancelOrder: Skill = {
  purpose: 'Shows a button with which the user can cancel an order. It cancels nothing itself',
  takes: ORDER_INPUTS,
  answer: (asker, input) =>
    aboutOrder(asker, input, {
      statuses: ['pending'],
      answer: order => offerToCancel(asker, order),
      inBrief: () => sayCancellable(asker),
    }),
};
