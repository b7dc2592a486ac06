import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Picture, Stack} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';

interface Props {
  /** A PNG data URI. */
  image: string;
  label: string;
  fileName: string;
}

export function QrCode({image, label, fileName}: Props): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'membership.qr'});
  const {images} = useServices();
  const toast = useToast();
  return (
    <Stack align="center" gap={0}>
      <Picture uri={image} size={188} label={label} />
      <Button
        variant="link"
        icon="download"
        label={t('save')}
        onPress={() => images.save(image, fileName).catch(() => toast.error(t('notSaved')))}
      />
    </Stack>
  );
}
