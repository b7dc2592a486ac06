import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type Obstacle, type ObstacleKind, obstacleReasons} from '../../../../models/security';
import {formatMoment} from '../../../../models/time';
import {Badge, Divider, EventCard, type IconName, Row} from '../../../components';
import {useLinks} from '../../../hooks/useLinks';
import {useSettings, useUser} from '../../../hooks/useStore';
import {ContactSheet} from '../../profile/components/ContactSheet';

const CONTACT = 'contact';

/** Each leads to where it can be settled. */
const looks: Record<ObstacleKind, {icon: IconName; link?: string; sellerLink?: string}> = {
  orders: {icon: 'package-variant-closed', link: 'orders'},
  sales: {icon: 'factory', link: 'seller/orders'},
  payments: {icon: 'cash-clock'},
  returnWindows: {icon: 'calendar-clock-outline'},
  returns: {icon: 'backup-restore', link: 'returns', sellerLink: 'seller/returns'},
  refunds: {icon: 'cash-refund', link: 'bank-account'},
  payouts: {icon: 'hand-coin-outline', link: 'bank-account', sellerLink: 'payouts'},
  debts: {icon: 'scale-unbalanced', link: CONTACT},
  commissions: {icon: 'account-cash-outline', link: 'referrals'},
  cases: {icon: 'lifebuoy', link: CONTACT},
  operator: {icon: 'shield-account-outline', link: CONTACT},
};

export function Obstacles({obstacles}: {obstacles: Obstacle[]}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security.deletion'});
  const [{language}] = useSettings();
  const selling = useUser()?.roles.includes('seller');
  const {open} = useLinks();
  const [contacting, setContacting] = useState(false);
  const follow = (link: string): void => (link === CONTACT ? setContacting(true) : open(link));

  return (
    <EventCard icon="timer-sand" tone="gold" title={t('notYet')} subtitle={t('notYetDetail')}>
      <Divider />
      {obstacles.map(({kind, count, until}) => {
        const {icon, link, sellerLink = link} = looks[kind];
        const next = selling ? sellerLink : link;
        return (
          <Row
            key={kind}
            icon={icon}
            title={obstacleReasons[kind][language]}
            subtitle={until ? t('until', {moment: formatMoment(until)}) : undefined}
            trailing={count > 1 && <Badge tone="gold" label={String(count)} />}
            onPress={next ? () => follow(next) : undefined}
          />
        );
      })}
      <ContactSheet visible={contacting} onClose={() => setContacting(false)} />
    </EventCard>
  );
}
