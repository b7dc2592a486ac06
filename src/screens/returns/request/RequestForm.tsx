import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import type {OrderDetail} from '../../../../models/orders';
import {subtotalOf} from '../../../../models/pricing';
import {MOST_RETURN_PHOTOS} from '../../../../models/returns';
import {HOUR, later} from '../../../../models/time';
import {PRIVATE_LINK_LIFETIME} from '../../../../models/uploads';
import {Button, EventCard, FormField, Meter, Notice} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useAppSelector} from '../../../hooks/useStore';
import {FormBody} from '../../forms/FormBody';
import {PhotosField} from '../../forms/PhotosField';
import {describeWindow} from '../returnWindow';
import {LinesField} from './LinesField';
import {ReasonField} from './ReasonField';
import {BankDestination, WalletDestination} from './RefundDestination';
import {useReturnDraft} from './useReturnDraft';
import {useReturnForm} from './useReturnForm';
import {blankDraft, pickedLines} from './values';

interface Props {
  order: OrderDetail;
  now: Date;
  onSent: (returnId: string) => void;
  onStartOver: () => void;
}

export function RequestForm({order, now, onSent, onStartOver}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const [restored] = useState(useAppSelector(state => state.returnDrafts[order.id]));
  const start = restored ?? blankDraft(order);
  const asking = useReturnForm(order, now, start, onSent);
  const expiredPhotos = useReturnDraft(order, now, asking, start.photos);
  const {form, uploads} = asking;
  const {quantities, images} = form.watch();
  const {share, ...timeToAsk} = describeWindow(t, order, now);
  const isOpen = share !== undefined;
  const lacksPreviews = start.photos.some(
    ({url, uploadedAt}) =>
      images.includes(url) && now > later(uploadedAt, PRIVATE_LINK_LIFETIME - HOUR),
  );
  // The draft holds everything but a photo that has not reached the server.
  const unsaved = images.some(uri => uploads.states[uri] && !uploads.states[uri].url);

  return (
    <FormBody
      form={{...form, unsaved}}
      total={{
        label: t('returns.refund.title'),
        total: formatVnd(subtotalOf(pickedLines(order, quantities, now))),
      }}
      buttons={
        <Button
          label={t('returnForm.send')}
          disabled={!online || !isOpen || asking.savedAccount === undefined}
          onPress={form.submit}
        />
      }>
      <EventCard {...timeToAsk} tone={isOpen ? 'gold' : 'danger'}>
        {isOpen && <Meter share={share} tone="gold" />}
      </EventCard>
      {restored && (
        <Notice
          icon="file-restore-outline"
          text={t('returnForm.restored')}
          action={{label: t('returnForm.startOver'), onPress: onStartOver}}
        />
      )}
      <LinesField order={order} now={now} />
      <ReasonField />
      <FormField
        multiline
        control={form.control}
        name="note"
        label={t('returnForm.note')}
        placeholder={t('returnForm.notePlaceholder')}
      />
      <PhotosField
        label={t('returns.photos')}
        hint={t(lacksPreviews ? 'returnForm.photosHidden' : 'returnForm.photosHint')}
        most={MOST_RETURN_PHOTOS}
        uploads={uploads}
      />
      {expiredPhotos > 0 && (
        <Notice
          tone="gold"
          icon="image-off-outline"
          text={t('returnForm.photosExpired', {count: expiredPhotos})}
        />
      )}
      {order.paymentMethod === 'ewallet' ? <WalletDestination /> : <BankDestination {...asking} />}
      <Notice icon="truck-check-outline" tone="success" text={t('returnForm.terms')} />
    </FormBody>
  );
}
