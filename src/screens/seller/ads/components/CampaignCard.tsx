import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type AdCampaign, viewsAllowedBy} from '../../../../../models/ads';
import {formatVnd, groupDigits} from '../../../../../models/money';
import {formatDate} from '../../../../../models/time';
import {smallPicture} from '../../../../../models/uploads';
import {
  Badge,
  Card,
  Divider,
  KeyValue,
  Label,
  Meter,
  Picture,
  Stack,
  Text,
} from '../../../../components';

const tones = {
  running: 'success',
  draft: 'gold',
  ended: 'text',
  not_yet: 'primary',
  used_up: 'gold',
  sold_out: 'danger',
  off_sale: 'danger',
  suspended: 'danger',
} as const;

interface Props {
  campaign: AdCampaign;
  /** Buttons. */
  children: ReactNode;
}

export function CampaignCard({campaign, children}: Props): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'ads'});
  const {image, status, budgetVnd, revenueVnd} = campaign;
  const standing = campaign.stoppedFor ?? status;
  return (
    <Card>
      <Stack row align="flex-start">
        <Picture uri={image && smallPicture(image)} size={64} />
        <Stack fill gap={3}>
          <Badge tone={tones[standing]} label={t(`standing.${standing}`)} />
          <Text variant="strong" numberOfLines={2}>
            {campaign.productTitle}
          </Text>
          <Text variant="caption" tone="muted">
            {formatDate(campaign.startsAt)} – {formatDate(campaign.endsAt)}
          </Text>
        </Stack>
      </Stack>
      <Text variant="chip" weight={400}>
        “{campaign.copy}”
      </Text>
      <Divider />
      {status !== 'draft' && <Results {...campaign} />}
      <Stack gap={4}>
        {revenueVnd > 0 && <KeyValue label={t('revenue')} value={formatVnd(revenueVnd)} />}
        <KeyValue label={t('budget')} value={formatVnd(budgetVnd)} />
        <KeyValue label={t('fee')} value={formatVnd(campaign.feeVnd)} tone="success" />
      </Stack>
      <Stack row>{children}</Stack>
    </Card>
  );
}

function Results(campaign: AdCampaign): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'ads'});
  const allowed = viewsAllowedBy(campaign.budgetVnd);
  return (
    <>
      <Stack row gap={4} align="flex-start">
        {(['views', 'taps', 'orders'] as const).map(name => (
          <Stack
            key={name}
            fill
            accessible
            gap={0}
            align="center"
            aria-label={`${t(name)}: ${campaign[name]}`}>
            <Text variant="title" weight={900}>
              {groupDigits(campaign[name])}
            </Text>
            <Label>{t(name)}</Label>
          </Stack>
        ))}
      </Stack>
      <Stack gap={4}>
        <Meter tone="primary" share={campaign.views / allowed} />
        <Text variant="caption" tone="muted">
          {t('used', {views: groupDigits(campaign.views), allowed: groupDigits(allowed)})}
        </Text>
      </Stack>
      <Divider />
    </>
  );
}
