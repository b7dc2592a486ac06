import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Notice, Row, Sheet} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {Photo, PhotoSource, PickedPhotos} from '../../device/photos';

interface Props {
  most: number;
  onPicked: (photos: Photo[]) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({most, onPicked, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {photos} = useServices();
  const [problem, setProblem] = useState<PickedPhotos['problem']>();
  const settings = {label: t('photos.openSettings'), onPress: () => Linking.openSettings()};

  async function pick(source: PhotoSource): Promise<void> {
    const picked = await photos.pick(source, most);
    setProblem(picked.problem);
    if (picked.photos.length > 0) {
      onPicked(picked.photos);
      onClose();
    }
  }

  return (
    <Sheet visible title={t('common.addPhoto')} onClose={onClose}>
      <Row
        icon="image-multiple-outline"
        title={t('photos.library')}
        onPress={() => pick('library')}
      />
      <Row icon="camera-outline" title={t('photos.camera')} onPress={() => pick('camera')} />
      {problem && (
        <Notice
          tone="danger"
          icon="camera-off-outline"
          text={t(`photos.${problem}`)}
          action={problem === 'denied' ? settings : undefined}
        />
      )}
    </Sheet>
  );
}
