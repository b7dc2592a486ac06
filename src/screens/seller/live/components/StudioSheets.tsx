import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {liveInputSchema, type LiveStudio} from '../../../../../models/lives';
import {Button, ConfirmSheet, ErrorNotice, Sheet} from '../../../../components';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useAppDispatch} from '../../../../hooks/useStore';
import {showInLive, useEndLiveMutation} from '../../../../services/livesApi';
import {useEditLive} from '../useEditLive';
import {AutoReplyField, MomentField, TitleField} from './LiveFields';

interface Props {
  live: LiveStudio;
  onClose: () => void;
}

export function SettingsSheet({live, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const edit = useEditLive(live.id);
  const moment = live.status === 'scheduled' ? live.scheduledAt : null;
  const {control, submit, failure} = useApiForm({
    schema: liveInputSchema,
    defaultValues: {
      title: live.title,
      aiReply: live.aiReply,
      scheduledAt: moment,
      pinnedProductIds: [],
    },
    save: ({title, aiReply, scheduledAt}) =>
      edit({title, aiReply, scheduledAt: scheduledAt === moment ? undefined : scheduledAt}),
    onSaved: onClose,
  });
  return (
    <Sheet
      visible
      title={t('goLive.settings')}
      onClose={onClose}
      footer={<Button fill label={t('common.save')} onPress={submit} />}>
      <TitleField control={control} />
      <MomentField control={control} />
      <AutoReplyField control={control} />
      <ErrorNotice {...failure} />
    </Sheet>
  );
}

/** The camera stops first, so that it stops even when the server cannot be told. */
export function EndSheet({live, onStop, onClose}: Props & {onStop: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [end, {error}] = useEndLiveMutation();
  const kind = live.status === 'live' ? 'end' : 'callOff';

  async function confirm(): Promise<void> {
    onStop();
    const {data} = await end({id: live.id});
    if (data) {
      dispatch(showInLive(live.id, data));
    }
  }

  return (
    <ConfirmSheet
      visible
      danger
      title={t(`goLive.${kind}.question`)}
      message={t(`goLive.${kind}.hint`)}
      confirmLabel={t(`goLive.${kind}.action`)}
      cancelLabel={t('goLive.notYet')}
      onConfirm={confirm}
      onClose={onClose}>
      <ErrorNotice error={error} />
    </ConfirmSheet>
  );
}
