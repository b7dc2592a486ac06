import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPlace} from '../../../../models/places';
import type {ReturnDetail} from '../../../../models/returns';
import {Badge, Card, Divider, Label, Row, Stack, Text} from '../../../components';

/** What the buyer does once a return is approved. */
export function ParcelGuide({request}: {request: ReturnDetail}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'returns.parcel'});
  return (
    <Card>
      <Stack row justify="space-between">
        <Label>{t('title')}</Label>
        <Badge tone="success" label={t('free')} />
      </Stack>
      <Stack gap={0} align="center">
        <Text variant="caption" tone="muted">
          {t('trackingCode')}
        </Text>
        <Text center selectable variant="display">
          {request.trackingCode}
        </Text>
      </Stack>
      <Divider />
      <Row icon="package-variant-closed" title={t('pack')} subtitle={t('packHint')} />
      <Row icon="pencil-outline" title={t('label')} subtitle={t('labelHint')} />
      <Row icon="truck-outline" title={t('handOver')} subtitle={formatPlace(request.pickup)} />
    </Card>
  );
}
