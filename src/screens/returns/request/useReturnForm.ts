import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BankAccount} from '../../../../models/bankAccounts';
import type {OrderDetail} from '../../../../models/orders';
import type {ReturnDraft} from '../../../features/returnDraftsSlice';
import {type ApiForm, useApiForm} from '../../../hooks/useApiForm';
import {useBankAccountQuery} from '../../../services/bankAccountApi';
import {useRequestReturnMutation} from '../../../services/returnsApi';
import {renamingFields} from '../../forms/renamingFields';
import {type PhotoUploads, usePhotoUploads} from '../../forms/usePhotoUploads';
import {type Checked, pickedLines, schemaFor, type Values} from './values';

export interface ReturnForm {
  form: ApiForm<Values, Checked>;
  uploads: PhotoUploads;
  /** `undefined` while it is being fetched. */
  savedAccount: BankAccount | null | undefined;
  typesAccount: boolean;
  toOtherAccount: boolean;
  setToOtherAccount: (other: boolean) => void;
}

function inputOf(path: string): string {
  return path
    .replace(/^items\b.*/, 'quantities')
    .replace(/^photos\b.*/, 'images')
    .replace(/^refundAccount$/, 'refundAccount.bankBin');
}

export function useReturnForm(
  order: OrderDetail,
  now: Date,
  {photos, toOtherAccount: startsWithOther, ...start}: ReturnDraft,
  onSent: (returnId: string) => void,
): ReturnForm {
  const {t} = useTranslation();
  const [requestReturn] = useRequestReturnMutation();
  const uploads = usePhotoUploads();
  const [toOtherAccount, setToOtherAccount] = useState(startsWithOther);
  const [earlierReturns, setEarlierReturns] = useState(order.returns);
  const toWallet = order.paymentMethod === 'ewallet';
  const mine = useBankAccountQuery(undefined, {skip: toWallet});
  const savedAccount = mine.isLoading ? undefined : (mine.data?.account ?? null);
  const typesAccount = !toWallet && (toOtherAccount || savedAccount === null);

  const form = useApiForm({
    schema: schemaFor(order, now, typesAccount),
    defaultValues: {...start, images: photos.map(photo => photo.url)},
    async save({quantities, images, ...rest}) {
      setEarlierReturns(order.returns);
      return requestReturn({
        ...rest,
        id: order.id,
        items: pickedLines(order, quantities, now).map(({variantId, qty}) => ({variantId, qty})),
        reason: t(`returns.reasons.${rest.reasonCode}`),
        photos: await uploads.urlsOf(images),
      })
        .unwrap()
        .catch(renamingFields(inputOf));
    },
    onSaved: ({id}) => onSent(id),
  });

  // The answer was lost, but the order shows that the request arrived.
  const isUnanswered = Boolean(form.failure.error && form.failure.onRetry);
  const arrivedId = isUnanswered
    ? order.returns.find(({id}) => !earlierReturns.some(earlier => earlier.id === id))?.id
    : undefined;
  const finish = useEffectEvent(onSent);
  useEffect(() => {
    if (arrivedId) {
      finish(arrivedId);
    }
  }, [arrivedId]);

  return {form, uploads, savedAccount, typesAccount, toOtherAccount, setToOtherAccount};
}
