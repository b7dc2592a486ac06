import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {groupDigits} from '../../../../../models/money';
import {
  BottomBar,
  Button,
  ConfirmSheet,
  EventCard,
  Notice,
  ScrollBody,
  Stack,
  StatCard,
} from '../../../../components';
import {useAttempt} from '../../../../hooks/useAttempt';
import {useOpenTab} from '../../../../hooks/useOpenTab';
import {usePublishImportMutation} from '../../../../services/importsApi';
import {CannotSellNotice} from '../../store/components/CannotSellNotice';
import {useMyStore} from '../../store/useMyStore';
import {counted} from '../counted';
import type {StageProps} from './Preview';
import {Problems} from './Problems';

export function Result({run, startOver}: StageProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const openTab = useOpenTab();
  const store = useMyStore().currentData;
  const [publish] = usePublishImportMutation();
  const [asking, setAsking] = useState(false);
  const {id, drafts, awaitingPictures} = run;
  const failed = run.status === 'failed';
  const canPublish = drafts > 0 && store?.status === 'approved';
  const seeProducts = {
    label: t('imports.result.seeProducts'),
    onPress: () => openTab('SellerProducts'),
  };
  const publishAll = {label: t('imports.result.publish'), onPress: () => setAsking(true)};

  async function confirm(): Promise<void> {
    await attempt(() => publish({id}).unwrap());
    setAsking(false);
  }

  return (
    <>
      <ScrollBody>
        {failed ? (
          <EventCard
            tone="danger"
            icon="alert-circle-outline"
            title={t('imports.result.failed')}
            subtitle={t('imports.result.failedHint')}
          />
        ) : (
          <EventCard
            tone="success"
            icon="check-circle-outline"
            title={t('imports.result.done')}
            subtitle={`${t(`imports.formats.${run.format}.title`)} · ${t('imports.products', counted(run.productCount))}`}
          />
        )}
        <Stack row>
          <StatCard
            icon="tag-plus-outline"
            tone="success"
            label={t('imports.result.added')}
            value={groupDigits(run.added)}
          />
          <StatCard
            icon="sync"
            label={t('imports.result.updated')}
            value={groupDigits(run.updated)}
          />
        </Stack>
        {awaitingPictures > 0 && (
          <Notice
            icon="image-sync-outline"
            text={t('imports.result.pictures', counted(awaitingPictures))}
          />
        )}
        {drafts > 0 && (
          <EventCard
            tone="gold"
            icon="eye-off-outline"
            title={t('imports.result.drafts', counted(drafts))}
            subtitle={canPublish ? t('imports.result.draftsHint') : undefined}>
            {canPublish && <Button small variant="outline" {...seeProducts} />}
          </EventCard>
        )}
        {!failed && drafts === 0 && (
          <Notice tone="success" icon="storefront-outline" text={t('imports.result.onSale')} />
        )}
        <CannotSellNotice store={store} />
        <Problems run={run} />
      </ScrollBody>
      <BottomBar>
        {failed ? startOver : <Button fill {...(canPublish ? publishAll : seeProducts)} />}
      </BottomBar>
      <ConfirmSheet
        visible={asking}
        title={t('imports.result.publishTitle', counted(drafts))}
        message={t('imports.result.publishMessage')}
        confirmLabel={t('sellerProducts.publish')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
