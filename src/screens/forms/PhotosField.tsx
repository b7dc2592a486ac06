import {type ReactElement, useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {smallPicture} from '../../../models/uploads';
import {FieldFrame, PhotoTile, Stack, UploadBox} from '../../components';
import type {Photo} from '../../device/photos';
import {failureText} from '../../utils/failureText';
import {refusalOf} from '../../utils/refusalOf';
import {FieldAnchor} from './FieldAnchor';
import {PhotoSourceSheet} from './PhotoSourceSheet';
import type {PhotoUploads} from './usePhotoUploads';

/** The file itself is at fault, so sending it again cannot help. */
function isUnusable(failure: unknown): boolean {
  return [400, 413].some(status => status === refusalOf(failure)?.status);
}

interface Props {
  label: string;
  hint: string;
  most: number;
  uploads: PhotoUploads;
  /** The first is the cover, and a tap makes another one so. */
  withCover?: boolean;
}

/** Edits the `images` of the form around it. */
export function PhotosField({label, hint, most, uploads, withCover}: Props): ReactElement {
  const {t} = useTranslation();
  const {control, getValues} = useFormContext<{images: string[]}>();
  const {field, fieldState} = useController({control, name: 'images'});
  const [picking, setPicking] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const without = (uri: string): string[] => getValues('images').filter(other => other !== uri);

  function upload(photo: Photo): void {
    uploads.start(photo).catch(failure => {
      if (isUnusable(failure)) {
        field.onChange(without(photo.uri));
        setRefusal(t('photos.refused', {reason: failureText(failure)}));
      }
    });
  }

  function add(picked: Photo[]): void {
    const photos = picked.slice(0, most - getValues('images').length);
    setRefusal(photos.length < picked.length ? t('photos.tooMany', {most}) : undefined);
    field.onChange([...new Set([...getValues('images'), ...photos.map(photo => photo.uri)])]);
    photos.forEach(upload);
  }

  return (
    <FieldAnchor ref={field.ref}>
      <FieldFrame
        label={most > 1 ? `${label} · ${field.value.length} / ${most}` : label}
        hint={hint}
        error={fieldState.error?.message ?? refusal}>
        <Stack row wrap gap={8}>
          {field.value.map((uri, index) => {
            const state = uploads.states[uri];
            return (
              <PhotoTile
                key={uri}
                uri={state ? uri : smallPicture(uri)}
                label={t('photos.numbered', {number: index + 1})}
                badge={withCover && index === 0 ? t('photos.cover') : undefined}
                progress={state?.progress}
                onRetry={state?.failed ? () => upload(state.photo) : undefined}
                onPress={
                  withCover && index > 0 ? () => field.onChange([uri, ...without(uri)]) : undefined
                }
                onRemove={() => field.onChange(without(uri))}
              />
            );
          })}
          {field.value.length < most && <UploadBox onPress={() => setPicking(true)} />}
        </Stack>
      </FieldFrame>
      {picking && (
        <PhotoSourceSheet
          most={most - field.value.length}
          onPicked={add}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldAnchor>
  );
}
