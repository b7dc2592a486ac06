import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MOST_DEALS_COUNTED, REMINDER_DAYS} from '../../../../models/memberships';
import {groupDigits} from '../../../../models/money';
import {Card, Divider, Row} from '../../../components';

/** A member knows the rest, and is shown only the way to the deals. */
export function Benefits({
  dealCount,
  isMember,
}: {
  dealCount: number;
  isMember: boolean;
}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'membership'});
  const navigation = useNavigation();
  const total = groupDigits(dealCount) + (dealCount === MOST_DEALS_COUNTED ? '+' : '');
  return (
    <Card label={isMember ? undefined : t('benefits.title')}>
      <Row
        icon="tag-heart-outline"
        tone="gold"
        title={t('deals.title')}
        subtitle={dealCount > 0 ? t('deals.count', {count: dealCount, total}) : t('deals.none')}
        onPress={() => navigation.navigate('MemberDeals')}
      />
      {!isMember && (
        <>
          <Divider />
          <Row
            icon="cart-check"
            tone="success"
            title={t('benefits.automatic')}
            subtitle={t('benefits.automaticHint')}
          />
          <Divider />
          <Row
            icon="bell-ring-outline"
            title={t('benefits.noTrap')}
            subtitle={t('benefits.noTrapHint', {days: REMINDER_DAYS})}
          />
        </>
      )}
    </Card>
  );
}
