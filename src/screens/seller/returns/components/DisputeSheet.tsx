import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {MOST_RETURN_PHOTOS, returnReasonSchema} from '../../../../../models/returns';
import {ConfirmSheet, ErrorNotice, FormField} from '../../../../components';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useDisputeReturnMutation} from '../../../../services/sellerReturnsApi';
import {PhotosField} from '../../../forms/PhotosField';
import {usePhotoUploads} from '../../../forms/usePhotoUploads';
import type {ActionProps} from '../../../returns/components/ReturnActions';

const schema = returnReasonSchema.extend({images: z.array(z.string())});

export function DisputeSheet({id, sheet, follow}: ActionProps): ReactElement {
  const {t} = useTranslation();
  const [dispute] = useDisputeReturnMutation();
  const uploads = usePhotoUploads();
  const form = useApiForm({
    schema,
    defaultValues: {reason: '', images: []},
    save: async ({reason, images}) =>
      follow(dispute({id, reason, photos: await uploads.urlsOf(images)})),
  });
  return (
    <FormProvider {...form}>
      <ConfirmSheet {...sheet} onConfirm={form.submit}>
        <FormField
          multiline
          control={form.control}
          name="reason"
          label={t('sellerReturns.whatArrived')}
          placeholder={t('returns.actions.dispute.placeholder')}
        />
        <PhotosField
          label={t('returns.photos')}
          hint={t('sellerReturns.photosHint')}
          most={MOST_RETURN_PHOTOS}
          uploads={uploads}
        />
        <ErrorNotice error={form.failure.error} />
      </ConfirmSheet>
    </FormProvider>
  );
}
