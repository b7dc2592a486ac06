import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {maskedAccount, type MyBankAccount} from '../../../../../models/bankAccounts';
import type {Store} from '../../../../../models/stores';
import {formatMoment} from '../../../../../models/time';
import {EventCard} from '../../../../components';
import {standingOf} from '../../store/standing';

interface Props {
  store?: Store;
  mine?: MyBankAccount;
  onOpenAccount: () => void;
}

/** Where payouts go, and whatever stops them from going. */
export function Destination({store, mine, onOpenAccount}: Props): ReactElement {
  const {t} = useTranslation();
  const {account, heldUntil} = mine ?? {};
  const held = heldUntil && t('bankAccount.heldUntil', {moment: formatMoment(heldUntil)});
  return (
    <>
      {store && standingOf(store) === 'suspended' && (
        <EventCard
          icon="store-off-outline"
          tone="danger"
          title={t('payouts.suspended')}
          subtitle={t('payouts.suspendedHint')}
        />
      )}
      {mine && (
        <EventCard
          icon={account ? 'bank-outline' : 'bank-plus'}
          tone={account && !held ? 'primary' : 'gold'}
          title={account ? maskedAccount(account) : t('payouts.addAccount')}
          subtitle={held ?? account?.holder ?? t('payouts.addAccountHint')}
          onPress={onOpenAccount}
        />
      )}
    </>
  );
}
