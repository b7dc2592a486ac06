import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LinkedIdentity} from '../../../../models/identities';
import {formatDate} from '../../../../models/time';
import {Card, ConfirmSheet, ErrorNotice, IconButton, Row} from '../../../components';
import {useAttempt} from '../../../hooks/useAttempt';
import {useIdentitiesQuery, useUnlinkIdentityMutation} from '../../../services/securityApi';

export function LinkedAccounts(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security.linked'});
  const attempt = useAttempt();
  const {data, error, refetch} = useIdentitiesQuery();
  const [unlink] = useUnlinkIdentityMutation();
  const [chosen, setChosen] = useState<LinkedIdentity>();
  const close = (): void => setChosen(undefined);
  const nameOf = ({label}: LinkedIdentity): string => label || t('title');

  if (!data?.items.length) {
    return <ErrorNotice error={data ? undefined : error} onRetry={refetch} />;
  }
  return (
    <Card label={t('title')}>
      {data.items.map(identity => (
        <Row
          key={identity.id}
          icon="account-key-outline"
          title={nameOf(identity)}
          subtitle={t('since', {date: formatDate(identity.createdAt)})}
          trailing={
            <IconButton
              icon="link-variant-off"
              tone="danger"
              label={t('removeOne', {name: nameOf(identity)})}
              onPress={() => setChosen(identity)}
            />
          }
        />
      ))}
      {chosen && (
        <ConfirmSheet
          visible
          danger
          title={t('removeOne', {name: nameOf(chosen)})}
          message={t('removeMessage')}
          confirmLabel={t('remove')}
          onConfirm={() =>
            attempt(() => unlink({id: chosen.id}).unwrap().then(close), t('removed'))
          }
          onClose={close}
        />
      )}
    </Card>
  );
}
