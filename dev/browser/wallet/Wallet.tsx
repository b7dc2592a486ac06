import {type ReactElement, useState} from 'react';
import {formatVnd} from '../../../models/money';
import {pathOf} from '../../../models/route';
import {type PaymentEvent, paymentEventRoute} from '../../contracts/partners';
import {walletBillRoute} from '../../contracts/payments';
import {useControl, useLive} from '../panel/devApi';

const texts = {
  vi: {
    name: 'Ví giả lập',
    hint: 'Không có tiền thật nào được chuyển.',
    to: 'Trả cho Tận Xưởng',
    actions: {paid: 'Trả tiền', failed: 'Từ chối'},
    outcomes: {paid: 'Ví đã trả tiền.', failed: 'Ví đã từ chối.'},
    back: 'Về Tận Xưởng',
  },
  en: {
    name: 'Stand-in wallet',
    hint: 'No real money moves.',
    to: 'To Tận Xưởng',
    actions: {paid: 'Pay', failed: 'Fail'},
    outcomes: {paid: 'The wallet has paid.', failed: 'The wallet has refused.'},
    back: 'Back to Tận Xưởng',
  },
};

/** The page of the gateway's stand-in. */
export function Wallet({paymentId}: {paymentId: string}): ReactElement {
  const {data: bill, failed} = useLive({
    ...walletBillRoute,
    path: pathOf(walletBillRoute, {paymentId}),
  });
  const {send, busy, failure} = useControl(paymentEventRoute);
  const [sent, setSent] = useState<PaymentEvent['outcome']>();
  if (!bill) {
    return <main>{failed && <p role="alert">The wallet knows no such payment.</p>}</main>;
  }

  const words = texts[bill.language];
  return (
    <main lang={bill.language}>
      <header>
        <h1>{words.name}</h1>
        <p>{words.hint}</p>
      </header>
      <section>
        <p>{words.to}</p>
        <strong>{formatVnd(bill.amountVnd)}</strong>
        <p>{bill.reference}</p>
      </section>
      {sent && !busy && !failure ? (
        <h2 role="status">{words.outcomes[sent]}</h2>
      ) : (
        (['paid', 'failed'] as const).map(outcome => (
          <button
            key={outcome}
            className={outcome}
            disabled={busy}
            onClick={() => {
              send({paymentId, outcome});
              setSent(outcome);
            }}>
            {words.actions[outcome]}
          </button>
        ))
      )}
      {failure && <p role="alert">{failure}</p>}
      <a href={bill.returnUrl}>{words.back}</a>
    </main>
  );
}
