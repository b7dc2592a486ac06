import type {ReactElement} from 'react';
import {faultsRoute, setFaultsRoute} from '../../../contracts/controls';
import {useControl, useLive} from '../devApi';
import {Section, Switch} from '../parts';
import type {Phone} from '../usePhone';

export function Faults({phone}: {phone: Phone}): ReactElement {
  const faults = useLive(faultsRoute).data;
  const {send, failure} = useControl(setFaultsRoute);
  return (
    <Section title="Faults" hint="See how the app copes when something is down." failure={failure}>
      <Switch
        title="Airplane mode"
        detail="The app's calls fail, and it shows what it saved."
        on={phone.airplaneMode}
        onChange={phone.setAirplaneMode}
      />
      <Switch
        title="Carrier down"
        detail="Checkout gets no quote, and bookings wait."
        on={faults?.carrier ?? false}
        onChange={carrier => send({carrier})}
      />
      <Switch
        title="Payments down"
        detail="The wallet gateway gives no page, status or refund."
        on={faults?.payments ?? false}
        onChange={payments => send({payments})}
      />
      <Switch
        title="Identity provider down"
        detail="Welcome can sign in by phone only."
        on={faults?.identity ?? false}
        onChange={identity => send({identity})}
      />
      <Switch
        title="AI down"
        detail="The chat offers a person, and Home shows the newest goods."
        on={faults?.ai ?? false}
        onChange={ai => send({ai})}
      />
    </Section>
  );
}
