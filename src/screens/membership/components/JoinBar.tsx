import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MembershipOffer, MyMembership} from '../../../../models/memberships';
import {formatVnd} from '../../../../models/money';
import {BottomBar, Button, Stack, Text} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useWhenSignedIn} from '../../../hooks/useWhenSignedIn';
import {useBilling} from '../useBilling';
import {JoinSheet} from './JoinSheet';

interface Props {
  offer: MembershipOffer;
  /** Nothing for a guest. */
  mine?: MyMembership;
  referralCode: string;
  onJoined: () => void;
}

export function JoinBar({offer, mine, referralCode, onJoined}: Props): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'membership'});
  const online = useOnline();
  const toast = useToast();
  const whenSignedIn = useWhenSignedIn();
  const billing = useBilling();
  const bills = !!useServices().billing && offer.channels.includes('billing');
  const [joining, setJoining] = useState(false);
  const [shortest, ...longer] = offer.items;

  if (!shortest || !(bills || offer.channels.includes('transfer'))) {
    return (
      <BottomBar>
        <Stack fill>
          <Text center tone="muted">
            {t('notSold')}
          </Text>
        </Stack>
      </BottomBar>
    );
  }
  const price = t(shortest.years > 1 ? 'forYears' : 'aYear', {
    amount: formatVnd(shortest.priceVnd),
    years: shortest.years,
  });
  return (
    <BottomBar>
      <Button
        fill
        label={`${t(mine?.memberUntil ? 'renew' : 'buy')} · ${price}`}
        disabled={!online}
        onPress={() => whenSignedIn(() => setJoining(true))}
      />
      {joining && mine && (
        <JoinSheet
          mine={mine}
          plans={[shortest, ...longer]}
          billing={bills ? billing : undefined}
          takesCode={offer.referralsOn}
          referralCode={referralCode}
          onClose={() => setJoining(false)}
          onJoined={() => {
            setJoining(false);
            toast.success(t('join.done'));
            onJoined();
          }}
        />
      )}
    </BottomBar>
  );
}
