import type {ReactElement} from 'react';
import {billingOutcomeRoute, setBillingOutcomeRoute} from '../../../contracts/billing';
import {useControl, useLive} from '../devApi';
import {Section, Switch, Tile} from '../parts';
import type {Phone} from '../usePhone';

export function Billing({phone}: {phone: Phone}): ReactElement {
  const outcome = useLive(billingOutcomeRoute).data?.outcome;
  const {send, failure} = useControl(setBillingOutcomeRoute);
  return (
    <Section
      title="Billing"
      hint="Buying a membership succeeds unless you say otherwise."
      failure={failure}>
      <Switch
        title="Cancel purchases"
        detail="The user backs out, and is not billed."
        on={outcome === 'cancelled'}
        onChange={on => send({outcome: on ? 'cancelled' : 'paid'})}
      />
      <Switch
        title="Interrupt purchases"
        detail="The user is billed, and the app never hears."
        on={outcome === 'interrupted'}
        onChange={on => send({outcome: on ? 'interrupted' : 'paid'})}
      />
      <Tile
        icon="restart"
        title="Restart the app"
        detail="It completes what was interrupted"
        onClick={() => phone.open('membership')}
      />
    </Section>
  );
}
