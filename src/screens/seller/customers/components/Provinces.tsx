import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PieChart} from 'react-native-chart-kit/v2';
import type {CustomerSummary} from '../../../../../models/customers';
import {formatVnd, sumOf} from '../../../../../models/money';
import {
  Card,
  Icon,
  KeyValue,
  Label,
  Meter,
  Sheet,
  Stack,
  Text,
  useNarrow,
} from '../../../../components';
import {useTheme} from '../../../../context/ThemeContext';
import {chartColors} from '../../../../utils/theme';

export function Provinces({provinces, customers}: CustomerSummary): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const size = useNarrow() ? 104 : 128;
  const [open, setOpen] = useState(false);
  const rest = provinces.slice(chartColors.length);
  const slices = [
    ...provinces
      .slice(0, chartColors.length)
      .map((one, at) => ({name: one.name, count: one.customers, color: chartColors[at]})),
    {name: t('customers.elsewhere'), count: sumOf(rest, one => one.customers), color: colors.muted},
  ].filter(({count}) => count > 0);

  return (
    <>
      <Card onPress={() => setOpen(true)} style={styles.card}>
        <Stack row justify="space-between">
          <Label>{t('customers.byProvince')}</Label>
          <Icon name="chevron-right" tone="muted" />
        </Stack>
        <Stack row>
          <View aria-hidden>
            <PieChart
              data={slices}
              valueKey="count"
              labelKey="name"
              colorKey="color"
              width={size}
              height={size}
              innerRadiusRatio={0.62}
              legend={false}
              sliceSeparator={{visible: slices.length > 1, color: colors.card, width: 2}}
              theme={{background: colors.card, plotBackground: colors.card}}
            />
          </View>
          <Stack fill gap={4}>
            {slices.map(({name, count, color}) => (
              <Stack key={name} row gap={6}>
                <View style={[styles.dot, {backgroundColor: color}]} />
                <Text variant="caption" numberOfLines={1} style={styles.name}>
                  {name}
                </Text>
                <Text variant="caption" weight={800}>
                  {Math.round((100 * count) / customers)}%
                </Text>
              </Stack>
            ))}
          </Stack>
        </Stack>
      </Card>
      <Sheet visible={open} title={t('customers.byProvince')} onClose={() => setOpen(false)}>
        {provinces.map(one => (
          <Stack key={one.code} gap={4}>
            <KeyValue label={one.name} value={t('customers.count', {count: one.customers})} />
            <Meter tone="primary" share={one.customers / customers} />
            <Text variant="caption" tone="muted">
              {t('overview.orderCount', {count: one.orders})} · {formatVnd(one.spentVnd)}
            </Text>
          </Stack>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4},
  dot: {width: 10, height: 10, borderRadius: 3},
  name: {flex: 1},
});
