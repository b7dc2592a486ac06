import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isMember} from '../../../../models/pricing';
import {Card, Divider, Row} from '../../../components';
import {useUser} from '../../../hooks/useStore';

export function Consequences(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security.deletion'});
  const user = useUser();
  const {erased, store, membership, kept} = t('consequences', {returnObjects: true});
  return (
    <Card label={t('whatHappens')}>
      <Row icon="delete-outline" tone="danger" {...erased} />
      {user?.roles.includes('seller') && <Row icon="store-off-outline" tone="danger" {...store} />}
      {user && isMember(user, new Date()) && <Row icon="crown" tone="gold" {...membership} />}
      <Divider />
      <Row icon="book-lock-outline" {...kept} />
    </Card>
  );
}
