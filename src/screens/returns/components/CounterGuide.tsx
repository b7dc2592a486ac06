import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../../../models/fields';
import {formatPlace, type Place} from '../../../../models/places';
import type {ReturnDetail} from '../../../../models/returns';
import {Badge, Button, Card, Label, Row, Stack} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useHandInReturnMutation} from '../../../services/counterApi';
import {CounterRow} from '../../counter/CounterRow';
import {TrackingCodeSheet} from '../../counter/TrackingCodeSheet';

/** How a buyer sends a return from a counter, and then the way to correct its code. */
export function CounterGuide({
  request,
  sendTo,
}: {
  request: ReturnDetail;
  sendTo: Place;
}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [handIn] = useHandInReturnMutation();
  const [asking, setAsking] = useState(false);
  const {id, trackingCode: current} = request;
  const action = t(current ? 'counter.correct' : 'counter.enter');
  const button = {icon: 'barcode-scan', label: action, onPress: () => setAsking(true)} as const;
  return (
    <>
      {current ? (
        <Button small variant="outline" {...button} />
      ) : (
        <Card>
          <Stack row justify="space-between">
            <Label>{t('returns.parcel.title')}</Label>
            <Badge tone="success" label={t('returns.parcel.free')} />
          </Stack>
          <Row
            icon="package-variant-closed"
            title={t('returns.parcel.pack')}
            subtitle={t('returns.parcel.packHint')}
          />
          <Row
            icon="pencil-outline"
            title={t('counter.address', {code: request.orderCode})}
            subtitle={`${sendTo.recipient} · ${formatPhone(sendTo.phone)}\n${formatPlace(sendTo)}`}
          />
          <CounterRow />
          <Button {...button} />
        </Card>
      )}
      {asking && (
        <TrackingCodeSheet
          title={action}
          current={current}
          save={trackingCode => handIn({id, trackingCode}).unwrap()}
          onSaved={() => {
            setAsking(false);
            toast.success(t('counter.saved'));
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
