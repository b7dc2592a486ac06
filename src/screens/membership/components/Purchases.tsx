import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Membership} from '../../../../models/memberships';
import {formatVnd} from '../../../../models/money';
import {formatDate} from '../../../../models/time';
import {Card, Row, Text} from '../../../components';

export function Purchases({purchases}: {purchases: Membership[]}): ReactElement | null {
  const {t} = useTranslation('translation', {keyPrefix: 'membership'});
  return purchases.length > 0 ? (
    <Card label={t('purchases')}>
      {purchases.map(({id, years, priceVnd, startsAt, endsAt, paymentStatus, createdAt}) => {
        const refunded = paymentStatus === 'refunded';
        return (
          <Row
            key={id}
            title={t('join.plan', {count: years})}
            subtitle={
              refunded
                ? t('refunded', {date: formatDate(createdAt)})
                : `${formatDate(startsAt)} – ${formatDate(endsAt)}`
            }
            trailing={
              <Text variant="strong" struck={refunded} tone={refunded ? 'muted' : 'text'}>
                {formatVnd(priceVnd)}
              </Text>
            }
          />
        );
      })}
    </Card>
  ) : null;
}
