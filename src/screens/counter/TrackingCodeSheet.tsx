import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {handInSchema, typedTrackingCodeSchema} from '../../../models/shipping';
import {Button, ErrorNotice, FormField, Sheet, Text} from '../../components';
import {useOnline} from '../../context/ConnectivityContext';
import {useApiForm} from '../../hooks/useApiForm';
import {CameraWindow} from '../origin/components/CameraWindow';

interface Props {
  title: string;
  /** The code to be corrected. */
  current?: string | null;
  save: (trackingCode: string) => Promise<unknown>;
  onSaved: () => void;
  onSkip?: () => void;
  onClose: () => void;
  /** Which parcel it is. */
  children?: ReactNode;
}

/** Takes a receipt's code. It can stay open from one parcel to the next, and so does its camera. */
export function TrackingCodeSheet({
  title,
  current,
  save,
  onSaved,
  onSkip,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'counter'});
  const online = useOnline();
  const [scanning, setScanning] = useState(false);
  const [lastSaved, setLastSaved] = useState<string>();
  const form = useApiForm({
    schema: handInSchema,
    defaultValues: {trackingCode: current ?? ''},
    save: ({trackingCode}) => save(trackingCode).then(() => trackingCode),
    onSaved(trackingCode) {
      setLastSaved(trackingCode);
      form.reset({trackingCode: ''});
      onSaved();
    },
  });
  const isEmpty = form.watch('trackingCode') === '';

  function read(text: string): void {
    const trackingCode = typedTrackingCodeSchema.safeParse(text).data;
    // The previous parcel's receipt may still be in view.
    if (trackingCode && trackingCode !== lastSaved) {
      form.setValue('trackingCode', trackingCode, {shouldValidate: true});
    }
  }

  function scan(): void {
    form.reset({trackingCode: ''});
    setScanning(true);
  }

  function skip(): void {
    form.reset({trackingCode: ''});
    onSkip?.();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {onSkip && <Button fill variant="outline" label={t('skip')} onPress={skip} />}
          <Button fill label={t('save')} disabled={!online} onPress={form.submit} />
        </>
      }>
      {children}
      {scanning && isEmpty ? (
        <CameraWindow barcodes withoutCamera={t('withoutCamera')} onRead={read}>
          <Text center variant="caption" tone="muted">
            {t('aim')}
          </Text>
        </CameraWindow>
      ) : (
        <Button small variant="outline" icon="barcode-scan" label={t('scan')} onPress={scan} />
      )}
      <FormField
        control={form.control}
        name="trackingCode"
        icon="barcode"
        label={t('code')}
        hint={t('codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={60}
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.failure.error} />
    </Sheet>
  );
}
