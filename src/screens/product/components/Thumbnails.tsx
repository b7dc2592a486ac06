import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {smallPicture} from '../../../../models/uploads';
import {Picture, Stack, Touchable} from '../../../components';

interface Props {
  urls: string[];
  size: number;
  onOpen: (url: string) => void;
}

export function Thumbnails({urls, size, onOpen}: Props): ReactElement | null {
  const {t} = useTranslation();
  return urls.length === 0 ? null : (
    <Stack row wrap gap={8}>
      {urls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={t('returns.openPhoto', {number: index + 1})}
          onPress={() => onOpen(url)}>
          <Picture uri={smallPicture(url)} size={size} />
        </Touchable>
      ))}
    </Stack>
  );
}
