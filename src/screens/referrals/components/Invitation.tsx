import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, QueryView, Skeleton, Text} from '../../../components';
import {useCopy} from '../../../hooks/useCopy';
import {useShare} from '../../../hooks/useShare';
import {useInvitationQuery} from '../../../services/membershipApi';
import {QrCode} from '../../membership/components/QrCode';

export function Invitation({code}: {code: string}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'referrals.invite'});
  const copy = useCopy();
  const send = useShare();
  return (
    <QueryView query={useInvitationQuery()} skeleton={<Skeleton height={400} radius={20} />}>
      {({link, qr}) => (
        <>
          <Text tone="muted">{t('hint', {code})}</Text>
          <QrCode image={qr} label={t('qr')} fileName={code} />
          <Button
            icon="share-variant"
            label={t('send')}
            onPress={() => send(t('message', {code, link}))}
          />
          <Button
            variant="outline"
            icon="link-variant"
            label={t('copyLink')}
            onPress={() => copy(link)}
          />
        </>
      )}
    </QueryView>
  );
}
