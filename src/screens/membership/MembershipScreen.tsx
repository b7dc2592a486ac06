import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {REMINDER_DAYS} from '../../../models/memberships';
import {CardSkeleton, Notice, QueryView, ScrollBody, Skeleton} from '../../components';
import {useUser} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {
  useCommissionTotalsQuery,
  useMembershipOfferQuery,
  useMyMembershipQuery,
} from '../../services/membershipApi';
import {Refunds} from '../orders/components/Refunds';
import {CodeCard} from '../referrals/components/CodeCard';
import {Totals} from '../referrals/components/Totals';
import {Benefits} from './components/Benefits';
import {JoinBar} from './components/JoinBar';
import {CARD_HEIGHT, MemberCard} from './components/MemberCard';
import {Purchases} from './components/Purchases';

export function MembershipScreen({route, navigation}: ScreenProps<'Membership'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'membership'});
  const user = useUser();
  const offerQuery = useMembershipOfferQuery();
  const myQuery = useMyMembershipQuery(undefined, {skip: !user});
  const totalsQuery = useCommissionTotalsQuery(undefined, {skip: !user});
  const queries = user ? [offerQuery, myQuery, totalsQuery] : [offerQuery];
  const refetch = (): Promise<unknown> => Promise.all(queries.map(query => query.refetch()));

  const offer = offerQuery.currentData;
  const mine = myQuery.currentData;
  const totals = totalsQuery.currentData;
  const daysLeft = mine?.daysLeft ?? null;
  const linked = route.params?.code ?? '';
  const code = offer?.referralsOn && linked !== user?.referralCode ? linked : '';

  return (
    <AppScreen
      title={t('title')}
      savedAt={offerQuery.fulfilledTimeStamp}
      footer={
        offer && (
          <JoinBar
            {...{offer, mine}}
            referralCode={code}
            onJoined={() => navigation.setParams({code: undefined})}
          />
        )
      }>
      <QueryView
        query={{
          currentData: user && !mine ? undefined : offer,
          error: queries.find(query => query.error)?.error,
          isFetching: queries.some(query => query.isFetching),
          refetch,
        }}
        skeleton={<MembershipSkeleton />}>
        {({dealCount, referralsOn}) => (
          <ScrollBody onRefresh={refetch}>
            <MemberCard mine={mine} />
            {code !== '' && (
              <Notice icon="ticket-confirmation-outline" text={t('invited', {code})} />
            )}
            {daysLeft !== null && daysLeft <= REMINDER_DAYS && (
              <Notice
                icon="timer-sand"
                tone="gold"
                text={daysLeft === 0 ? t('lastDay') : t('ending', {count: daysLeft})}
              />
            )}
            {mine && <Refunds refunds={mine.refunds.filter(refund => !refund.paidAt)} />}
            {daysLeft === null && <Benefits dealCount={dealCount} isMember={false} />}
            {user && referralsOn && <CodeCard code={user.referralCode} />}
            {totals && referralsOn && (
              <Totals totals={totals} onPress={() => navigation.navigate('Referrals')} />
            )}
            {daysLeft !== null && <Benefits dealCount={dealCount} isMember />}
            {mine && <Purchases purchases={mine.purchases} />}
          </ScrollBody>
        )}
      </QueryView>
    </AppScreen>
  );
}

function MembershipSkeleton(): ReactElement {
  return (
    <ScrollBody>
      <Skeleton height={CARD_HEIGHT} radius={24} />
      <CardSkeleton />
      <CardSkeleton />
    </ScrollBody>
  );
}
