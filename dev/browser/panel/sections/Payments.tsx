import {type ReactElement, useState} from 'react';
import {formatVnd} from '../../../../models/money';
import {type PaymentEvent, paymentEventRoute} from '../../../contracts/partners';
import {type RecentPayment, recentPaymentsRoute} from '../../../contracts/payments';
import {useControl, useLive} from '../devApi';
import {Section} from '../parts';
import type {Phone} from '../usePhone';

/** `result` says where to look next. */
type Step = Partial<PaymentEvent> & {label: string; result: string};

/** The first is the usual way on. */
function stepsOf({status, channel, amount}: RecentPayment): Step[] {
  if (status !== 'open') {
    const label = status === 'paid' ? 'Pay twice' : 'Pay anyway';
    return [{label, result: 'Sent. What the orders no longer need is refunded.'}];
  }
  return [
    {label: 'Pay', result: 'The seller can now accept the order.'},
    {label: 'Fail', outcome: 'failed', result: 'The stock is free until the buyer tries again.'},
    {label: 'Pay half', amount: Math.ceil(amount / 2), result: 'The buyer is asked for the rest.'},
    {label: 'Pay too much', amount: amount + 50_000, result: 'The order shows the refund.'},
    channel === 'transfer'
      ? {
          label: 'Wrong memo',
          memo: 'chuyen tien mua hang',
          result: 'The console has a case where the money can be matched.',
        }
      : {
          label: 'Lose the webhook',
          loseWebhook: true,
          result: 'Paid. The server asks the gateway within a minute.',
        },
  ];
}

function Payment({payment, phone}: {payment: RecentPayment; phone: Phone}): ReactElement {
  const {send, busy, failure} = useControl(paymentEventRoute);
  const [lastResult, setLastResult] = useState<string>();
  const {id, checkoutId, channel, amount, reference, status, orderCodes, buyerPhone} = payment;
  return (
    <article className="message parcel" aria-label={reference}>
      <div className="heading">
        <b className="grow">
          {orderCodes} · {formatVnd(amount)}
        </b>
        <span className="badge">{status}</span>
      </div>
      <small>
        {channel === 'transfer' ? 'Bank transfer' : 'Wallet'} {reference}. Watch as the{' '}
        <button onClick={() => phone.open(`pay/${checkoutId}`, {phone: buyerPhone})}>buyer</button>
      </small>
      <div className="buttons">
        {stepsOf(payment).map(({label, result, ...event}, at) => (
          <button
            key={label}
            className={at === 0 && status === 'open' ? 'button primary' : 'button'}
            disabled={busy}
            onClick={() => {
              send({paymentId: id, outcome: 'paid', ...event});
              setLastResult(result);
            }}>
            {label}
          </button>
        ))}
      </div>
      {failure ? <p role="alert">{failure}</p> : <small>{!busy && lastResult}</small>}
    </article>
  );
}

export function Payments({phone}: {phone: Phone}): ReactElement {
  const payments = useLive(recentPaymentsRoute).data?.items;
  return (
    <Section title="Payments" hint="Play the bank or the wallet. The newest is first.">
      <div className="list">
        {payments?.length === 0 && (
          <p className="empty">Place an order by bank or wallet and its payment appears here.</p>
        )}
        {payments?.map(payment => (
          <Payment key={payment.id} {...{payment, phone}} />
        ))}
      </div>
    </Section>
  );
}
