import {type ReactElement, useState} from 'react';
import {formatVnd} from '../../../../models/money';
import {
  type CarriedParcel,
  type ParcelEvent,
  parcelEventRoute,
  parcelsRoute,
} from '../../../contracts/partners';
import {useControl, useLive} from '../devApi';
import {Section, Switch} from '../parts';
import type {Phone} from '../usePhone';

type Stage = CarriedParcel['stage'];
type Step = Pick<ParcelEvent, 'code' | 'amount'> & {label: string};

/** The first of `next` is the usual way on. */
const stages: Record<Stage, {label: string; next: (Stage & Step['code'])[]}> = {
  booked: {label: 'Booked', next: ['picked_up']},
  cancelled: {label: 'Cancelled', next: []},
  picked_up: {label: 'Picked up', next: ['in_transit', 'delivered', 'lost']},
  in_transit: {label: 'In transit', next: ['out_for_delivery', 'delivered', 'lost']},
  out_for_delivery: {label: 'Out for delivery', next: ['delivered', 'delivery_failed', 'lost']},
  delivery_failed: {
    label: 'Delivery failed',
    next: ['out_for_delivery', 'returned_to_sender', 'lost'],
  },
  delivered: {label: 'Delivered', next: []},
  returned_to_sender: {label: 'Sent back', next: []},
  lost: {label: 'Lost', next: []},
};

function stepsOf({stage, codVnd, remittedVnd}: CarriedParcel): Step[] {
  const owed = codVnd - remittedVnd;
  return stage === 'delivered' && owed > 0
    ? [
        {label: `Remit ${formatVnd(owed)}`, code: 'cod_remitted', amount: owed},
        {label: 'Remit half', code: 'cod_remitted', amount: Math.ceil(owed / 2)},
      ]
    : stages[stage].next.map(code => ({label: stages[code].label, code}));
}

function cashOf({codVnd, remittedVnd}: CarriedParcel): string {
  if (codVnd === 0) {
    return 'No cash to collect';
  }
  const remitted = remittedVnd > 0 ? `, ${formatVnd(remittedVnd)} remitted` : '';
  return `COD ${formatVnd(codVnd)}${remitted}`;
}

interface ParcelProps {
  parcel: CarriedParcel;
  loseWebhook: boolean;
  phone: Phone;
}

function Parcel({parcel, loseWebhook, phone}: ParcelProps): ReactElement {
  const {send, busy, failure} = useControl(parcelEventRoute);
  const {trackingCode, orderId, orderCode, isReturn, store, recipient, stage} = parcel;
  return (
    <article className="message parcel" aria-label={trackingCode}>
      <div className="heading">
        <b className="grow">
          {isReturn && 'Return of '}
          {orderCode} · {trackingCode}
        </b>
        <span className="badge">{stages[stage].label}</span>
      </div>
      <small>
        {isReturn ? `${recipient} → ${store}` : `${store} → ${recipient}`}
        <br />
        {cashOf(parcel)}
        <br />
        Watch as the{' '}
        <button onClick={() => phone.open(`orders/${orderId}`, {phone: parcel.buyerPhone})}>
          buyer
        </button>{' '}
        or the{' '}
        <button onClick={() => phone.open(`seller/orders/${orderId}`, {phone: parcel.ownerPhone})}>
          seller
        </button>
      </small>
      <div className="buttons">
        {stepsOf(parcel).map(({label, ...step}, at) => (
          <button
            key={label}
            className={at === 0 ? 'button primary' : 'button'}
            disabled={busy}
            onClick={() => send({...step, trackingCode, loseWebhook})}>
            {label}
          </button>
        ))}
      </div>
      {failure && <p role="alert">{failure}</p>}
    </article>
  );
}

export function Parcels({phone}: {phone: Phone}): ReactElement {
  const parcels = useLive(parcelsRoute).data?.items;
  const [loseWebhook, setLoseWebhook] = useState(false);
  return (
    <Section title="Parcels" hint="Play the carrier: press what happens next. The newest is first.">
      <div className="list tall">
        {parcels?.length === 0 && (
          <p className="empty">Accept an order as its seller and its parcel appears here.</p>
        )}
        {parcels?.map(parcel => (
          <Parcel key={parcel.trackingCode} {...{parcel, loseWebhook, phone}} />
        ))}
      </div>
      <Switch
        title="Lose the carrier's webhooks"
        detail="The server learns only by asking. Move the clock 6 hours."
        on={loseWebhook}
        onChange={setLoseWebhook}
      />
    </Section>
  );
}
