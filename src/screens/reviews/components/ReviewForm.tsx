import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {OrderLine} from '../../../../models/orders';
import {MOST_REVIEW_PHOTOS, newReviewSchema, shortName} from '../../../../models/reviews';
import {Button, Card, Divider, FormField, Notice} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useApiForm} from '../../../hooks/useApiForm';
import {useUser} from '../../../hooks/useStore';
import {useWriteReviewMutation} from '../../../services/reviewsApi';
import {FormBody} from '../../forms/FormBody';
import {PhotosField} from '../../forms/PhotosField';
import {renamingFields} from '../../forms/renamingFields';
import {usePhotoUploads} from '../../forms/usePhotoUploads';
import {OrderLines} from '../../orders/components/OrderLines';
import {StarsField} from './StarsField';

const schema = newReviewSchema
  .pick({stars: true, text: true})
  .extend({images: z.array(z.string())});

export function ReviewForm({orderId, line}: {orderId: string; line: OrderLine}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const uploads = usePhotoUploads();
  const [writeReview] = useWriteReviewMutation();
  const name = shortName(useUser()?.displayName ?? '') || t('reviews.anonymous');
  const form = useApiForm({
    schema,
    defaultValues: {stars: 0, text: '', images: []},
    async save({images, ...words}) {
      const photos = await uploads.urlsOf(images);
      return writeReview({...words, id: orderId, variantId: line.variantId, photos})
        .unwrap()
        .catch(renamingFields(path => path.replace('photos', 'images')));
    },
    onSaved() {
      toast.success(t('reviews.form.sent'));
      navigation.goBack();
    },
  });
  return (
    <FormBody
      form={form}
      buttons={<Button fill label={t('reviews.form.send')} onPress={form.submit} />}>
      <Card>
        <OrderLines items={[line]} />
        <Divider />
        <StarsField />
      </Card>
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t('reviews.form.text')}
        placeholder={t('reviews.form.textExample')}
      />
      <PhotosField
        label={t('reviews.form.photos')}
        hint={t('reviews.form.photosHint')}
        most={MOST_REVIEW_PHOTOS}
        uploads={uploads}
      />
      <Notice icon="eye-outline" text={t('reviews.form.shownAs', {name})} />
    </FormBody>
  );
}
