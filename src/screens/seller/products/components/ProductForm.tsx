import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProductDetail} from '../../../../../models/products';
import {MOST_PICTURES} from '../../../../../models/sellerProducts';
import {Button, FormField, Notice, SectionHeading, Stack, Text} from '../../../../components';
import {useToast} from '../../../../context/ToastContext';
import {useApiForm} from '../../../../hooks/useApiForm';
import {FormBody} from '../../../forms/FormBody';
import {PhotosField} from '../../../forms/PhotosField';
import {renamingFields} from '../../../forms/renamingFields';
import {usePhotoUploads} from '../../../forms/usePhotoUploads';
import {CannotSellNotice} from '../../store/components/CannotSellNotice';
import {useMyStore} from '../../store/useMyStore';
import {type Listing, productFormSchema, productValues} from '../listing';
import {mergeVariants} from '../mergeVariants';
import {useSaveListing} from '../useSaveListing';
import {CategoryField} from './CategoryField';
import {ReturnDaysField} from './ReturnDaysField';
import {TitleField} from './TitleField';
import {Variants} from './Variants';

function inputOf(path: string): string {
  return path.replace('stockChange', 'stock').replace(/^images\.\d+$/, 'images');
}

export function ProductForm({product}: {product?: ProductDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const store = useMyStore().currentData;
  const uploads = usePhotoUploads();
  const saveListing = useSaveListing(product, (before, now): void => {
    const variants = mergeVariants(form.getValues('variants'), before, now);
    form.reset({...form.getValues(), variants}, {keepDefaultValues: true});
  });
  const wanted = useRef<Listing['status']>('draft');
  const onSale = product?.status === 'active';
  const takenDownFor = product?.takenDownFor;
  const draftsOnly = !!takenDownFor || (!onSale && !!store && store.status !== 'approved');

  const form = useApiForm({
    schema: productFormSchema,
    defaultValues: productValues(product),
    async save(values): Promise<ProductDetail> {
      const status = wanted.current;
      const variants = values.variants.map((terms, at) => ({
        ...terms,
        id: form.getValues(`variants.${at}.variantId`),
      }));
      const images = await uploads.urlsOf(values.images);
      return saveListing({...values, status, images, variants}).catch(renamingFields(inputOf));
    },
    onSaved({status}) {
      const outcome = onSale ? 'saved' : 'published';
      toast.success(t(`sellerProducts.${status === 'draft' ? 'drafted' : outcome}`));
      navigation.goBack();
    },
  });

  function saveAs(status: Listing['status']): Promise<void> {
    wanted.current = status;
    return form.submit();
  }

  const buttons = (
    <>
      <Button
        fill
        variant={draftsOnly ? 'main' : 'outline'}
        label={t(onSale ? 'sellerProducts.unpublish' : 'productForm.saveDraft')}
        disabled={form.formState.isSubmitting}
        onPress={() => saveAs('draft')}
      />
      <Button
        fill
        variant={draftsOnly ? 'outline' : 'main'}
        icon={draftsOnly ? 'lock-outline' : undefined}
        label={t(onSale ? 'common.save' : 'sellerProducts.publish')}
        disabled={draftsOnly || form.formState.isSubmitting}
        onPress={() => saveAs('active')}
      />
    </>
  );

  return (
    <FormBody form={form} buttons={buttons}>
      <CannotSellNotice store={store} />
      {takenDownFor ? (
        <Notice
          icon="eye-off-outline"
          tone="danger"
          text={t('reports.takenDownFor', {reason: takenDownFor})}
        />
      ) : null}
      <PhotosField
        withCover
        label={t('productForm.photos')}
        hint={t('productForm.photosHint')}
        most={MOST_PICTURES}
        uploads={uploads}
      />
      <TitleField />
      <CategoryField />
      <FormField
        multiline
        control={form.control}
        name="description"
        label={t('productForm.description')}
        placeholder={t('productForm.descriptionExample')}
      />
      <Stack gap={0}>
        <SectionHeading title={t('productForm.priceAndStock')} />
        {product && (
          <Text variant="caption" tone="muted">
            {t('productForm.salesStand')}
          </Text>
        )}
      </Stack>
      <Variants />
      <ReturnDaysField />
    </FormBody>
  );
}
