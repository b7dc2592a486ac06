import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {G, Rect, Text as SvgText} from 'react-native-svg';
import {formatVnd} from '../../../../../models/money';
import {daysOfPeriod, type Overview} from '../../../../../models/overview';
import {formatDate} from '../../../../../models/time';
import {Card, KeyValue, Stack, Text} from '../../../../components';
import {useTheme} from '../../../../context/ThemeContext';
import {fonts, layout} from '../../../../utils/theme';
import {roughly, unitFor} from '../figures';

/** The chart has margins of its own, so it reaches into the card's. */
const CARD_INSET = 4;
const HEADROOM = 1.15;
const weekdays = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export function RevenueChart({days}: Pick<Overview, 'days'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'overview'});
  const {colors, dark} = useTheme();
  const width = useWindowDimensions().width - 2 * (layout.gutter + CARD_INSET);
  const [tapped, setTapped] = useState<string>();
  const highest = Math.max(...days.map(day => day.revenueVnd));
  const unit = unitFor(highest);
  const isWeek = days.length === daysOfPeriod.week;
  const chosen = days.find(({day}) => day === tapped) ?? days.at(-1);
  const nameOf = (day: string): string =>
    isWeek
      ? t(`weekdays.${weekdays[new Date(day).getUTCDay()] ?? 'sun'}`)
      : formatDate(day).slice(0, 5);

  if (highest === 0 || !chosen) {
    return (
      <Card label={t('chart')}>
        <Text tone="muted">{t('noSales', {days: days.length})}</Text>
      </Card>
    );
  }
  return (
    <Card label={`${t('chart')} · ${t(`units.${unit.name}`)}`}>
      <Stack align="center">
        <BarChart
          data={days.map(({day, revenueVnd}) => ({
            day,
            name: nameOf(day),
            value: revenueVnd / unit.size,
          }))}
          xKey="name"
          yKey="value"
          width={width}
          height={150}
          legend={false}
          yDomain={isWeek ? [0, (HEADROOM * highest) / unit.size] : undefined}
          yTickCount={3}
          barWidthRatio={isWeek ? 0.7 : 0.85}
          showYAxisLabels={!isWeek}
          showHorizontalGridLines={!isWeek}
          formatYLabel={value => (isWeek ? '' : roughly(value))}
          accessibilityLabel={days
            .map(one => `${formatDate(one.day)}: ${formatVnd(one.revenueVnd)}`)
            .join(', ')}
          interaction={{mode: 'tap', onSelect: ({raw}) => setTapped(raw?.day)}}
          tooltip={false}
          selectionAnimation={false}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.border,
            mutedText: colors.muted,
            typography: {fontFamily: fonts[400], axisLabelSize: 11},
          }}
          renderBar={({bar}) => (
            <G>
              <Rect
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={bar.height}
                rx={Math.min(8, bar.width / 2, bar.height / 2)}
                fill={dark ? colors.primary : colors.primaryFill}
                opacity={bar.raw?.day === chosen.day ? 1 : 0.45}
              />
              {isWeek && (
                <SvgText
                  x={bar.x + bar.width / 2}
                  y={bar.y - 6}
                  textAnchor="middle"
                  fontFamily={fonts[700]}
                  fontSize={11}
                  fill={colors.text}>
                  {roughly(bar.value)}
                </SvgText>
              )}
            </G>
          )}
        />
      </Stack>
      {(!isWeek || chosen.day === tapped) && (
        <KeyValue
          label={`${formatDate(chosen.day)} · ${t('orderCount', {count: chosen.orders})}`}
          value={formatVnd(chosen.revenueVnd)}
        />
      )}
    </Card>
  );
}
