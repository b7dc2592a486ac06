import type {ReactElement} from 'react';
import {formatPhone} from '../../../../models/fields';
import {smallPicture} from '../../../../models/uploads';
import {type StoreLogin, storeLoginsRoute} from '../../../contracts/logins';
import {useLive} from '../devApi';
import {Section, Tile} from '../parts';
import type {Phone} from '../usePhone';

function badgeOf({status, pendingOrders}: StoreLogin): string | undefined {
  if (status !== 'approved') {
    return status;
  }
  return pendingOrders > 0 ? `${pendingOrders} new` : undefined;
}

export function Sellers({phone}: {phone: Phone}): ReactElement {
  const stores = useLive(storeLoginsRoute).data?.items;
  const becomeOwner = ({pendingOrders, ownerPhone}: StoreLogin): void =>
    phone.open(pendingOrders > 0 ? 'seller/orders' : 'seller', {phone: ownerPhone});

  return (
    <Section title="Sellers" hint="Become a store's owner. The latest to get an order is first.">
      {stores?.length === 0 && <p className="empty">Open a store in the app to see it here.</p>}
      <div className="list tall">
        {stores?.map(store => (
          <Tile
            key={store.id}
            icon="factory"
            picture={store.logoUrl && smallPicture(store.logoUrl)}
            title={store.name}
            detail={`${formatPhone(store.ownerPhone)} · ${store.province}`}
            badge={badgeOf(store)}
            onClick={() => becomeOwner(store)}
          />
        ))}
      </div>
    </Section>
  );
}
