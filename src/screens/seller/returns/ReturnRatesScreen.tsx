import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {sumOf} from '../../../../models/money';
import type {ReturnRate} from '../../../../models/sellerReturns';
import {smallPicture} from '../../../../models/uploads';
import {
  Card,
  Divider,
  EmptyState,
  KeyValue,
  Label,
  Meter,
  PagedList,
  Picture,
  Stack,
  Text,
} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import {useReturnRatesInfiniteQuery} from '../../../services/sellerReturnsApi';

export function ReturnRatesScreen(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'sellerReturns.rates'});
  const {currentData, ...query} = useReturnRatesInfiniteQuery();
  const withIds = useMemo(
    () =>
      currentData && {
        pages: currentData.pages.map(page => ({
          ...page,
          items: page.items.map(rate => ({...rate, id: rate.productId})),
        })),
      },
    [currentData],
  );
  return (
    <AppScreen title={t('title')} savedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={{...query, currentData: withIds}}
        renderItem={rate => <RateCard rate={rate} />}
        empty={<EmptyState icon="chart-box-outline" title={t('none')} message={t('noneHint')} />}
      />
    </AppScreen>
  );
}

function RateCard({rate}: {rate: ReturnRate}): ReactElement {
  const {t, i18n} = useTranslation();
  const {title, image, sold, returned, reasons} = rate;
  const asked = sumOf(reasons, reason => reason.qty);
  const percent = new Intl.NumberFormat(i18n.language, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
  return (
    <Card role="article" aria-label={title}>
      <Stack row>
        <Picture uri={image && smallPicture(image)} size={52} />
        <Stack fill gap={2}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {t('sellerReturns.rates.outOf', {returned, sold})}
          </Text>
        </Stack>
        <Text variant="title" tone="primary">
          {percent.format(returned / Math.max(sold, 1))}
        </Text>
      </Stack>
      <Divider />
      <Label>{t('sellerReturns.rates.reasons')}</Label>
      {reasons.map(({code, qty}) => (
        <Stack key={code} gap={4}>
          <KeyValue label={t(`returns.reasons.${code}`)} value={t('orders.units', {count: qty})} />
          <Meter share={qty / asked} tone="primary" />
        </Stack>
      ))}
    </Card>
  );
}
