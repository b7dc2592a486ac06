import {useEffect, useEffectEvent, useState} from 'react';
import type {Order} from '../../../../models/orders';
import {later} from '../../../../models/time';
import {UNUSED_UPLOAD_LIFETIME} from '../../../../models/uploads';
import {
  draftChanged,
  draftDropped,
  type DraftPhoto,
  type ReturnDraft,
} from '../../../features/returnDraftsSlice';
import {useAppDispatch} from '../../../hooks/useStore';
import type {ReturnForm} from './useReturnForm';
import {blankDraft} from './values';

/**
 * Keeps the form saved as a draft. Photos of the `restored` draft that the server no longer keeps
 * leave the form, and their number is given.
 */
export function useReturnDraft(
  order: Order,
  now: Date,
  {form, uploads, toOtherAccount}: ReturnForm,
  restored: DraftPhoto[],
): number {
  const dispatch = useAppDispatch();
  const [openedAt] = useState(now.toISOString());
  const {images, quantities, reasonCode, note, refundAccount} = form.watch();

  const photos = images.flatMap(uri => {
    const url = uploads.states[uri]?.url;
    return url ? {url, uploadedAt: openedAt} : restored.filter(photo => photo.url === uri);
  });
  const draft: ReturnDraft = {quantities, reasonCode, note, refundAccount, photos, toOtherAccount};
  const written = JSON.stringify(draft);
  const save = useEffectEvent(() => {
    // The store freezes what it is given, and the form goes on changing its own values.
    const copy: ReturnDraft = JSON.parse(written);
    const isBlank = written === JSON.stringify(blankDraft(order));
    dispatch(isBlank ? draftDropped(order.id) : draftChanged({orderId: order.id, draft: copy}));
  });
  useEffect(() => save(), [written]);

  const expired = restored
    .filter(photo => now > later(photo.uploadedAt, UNUSED_UPLOAD_LIFETIME))
    .map(photo => photo.url);
  const dropExpired = useEffectEvent(() =>
    form.setValue(
      'images',
      images.filter(uri => !expired.includes(uri)),
    ),
  );
  useEffect(() => dropExpired(), [expired.length]);
  return expired.length;
}
