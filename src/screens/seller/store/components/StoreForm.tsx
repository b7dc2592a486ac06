import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {type Store, type StoreInput, storeInputSchema} from '../../../../../models/stores';
import {Button, Card, FormField, Row, SectionHeading, Text} from '../../../../components';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useUser} from '../../../../hooks/useStore';
import {PlaceFields, placeValues} from '../../../addresses/components/PlaceFields';
import {FormBody} from '../../../forms/FormBody';
import {PhotosField} from '../../../forms/PhotosField';
import {renamingFields} from '../../../forms/renamingFields';
import {usePhotoUploads} from '../../../forms/usePhotoUploads';

const schema = storeInputSchema.omit({logoUrl: true}).extend({images: z.array(z.string())});

interface Props {
  store?: Store;
  submitLabel: string;
  save: (input: StoreInput) => Promise<Store>;
  onSaved: () => void;
  /** Goes above the fields. */
  children?: ReactNode;
}

export function StoreForm({store, submitLabel, save, onSaved, children}: Props): ReactElement {
  const {t} = useTranslation();
  const uploads = usePhotoUploads();
  const form = useApiForm({
    schema,
    defaultValues: {
      name: store?.name ?? '',
      regNumber: store?.regNumber ?? '',
      images: store?.logoUrl ? [store.logoUrl] : [],
      about: store?.about ?? '',
      pickup: placeValues(store?.pickup, useUser()),
    },
    async save({images, ...details}) {
      const [logoUrl = null] = await uploads.urlsOf(images);
      return save({...details, logoUrl}).catch(
        renamingFields(path => path.replace('logoUrl', 'images')),
      );
    },
    onSaved,
  });
  return (
    <FormBody form={form} buttons={<Button fill label={submitLabel} onPress={form.submit} />}>
      {children}
      {store?.verifiedAt ? (
        <Card>
          <Row
            icon="lock-outline"
            title={store.name}
            subtitle={t('store.registered', {number: store.regNumber})}
          />
          <Text variant="caption" tone="muted">
            {t('store.identityFixed')}
          </Text>
        </Card>
      ) : (
        <>
          <FormField
            control={form.control}
            name="name"
            label={t('store.name')}
            hint={t('store.nameHint')}
            autoCapitalize="words"
          />
          <FormField
            control={form.control}
            name="regNumber"
            label={t('store.regNumber')}
            hint={t('store.regNumberHint')}
            inputMode="numeric"
          />
        </>
      )}
      <PhotosField label={t('store.logo')} hint={t('store.logoHint')} most={1} uploads={uploads} />
      <FormField
        multiline
        control={form.control}
        name="about"
        label={t('store.about')}
        placeholder={t('store.aboutHint')}
      />
      <SectionHeading title={t('store.pickup')} />
      <PlaceFields prefix="pickup." saved={store?.pickup} recipientLabel={t('store.contact')} />
    </FormBody>
  );
}
