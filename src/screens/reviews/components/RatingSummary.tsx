import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {groupDigits} from '../../../../models/money';
import type {Rating} from '../../../../models/reviews';
import {Meter, Stack, Text} from '../../../components';
import {useReviewCount} from '../useReviewCount';
import {Average} from './Average';

export function RatingSummary({rating}: {rating: Rating}): ReactElement {
  const {t} = useTranslation();
  const reviewCount = useReviewCount();
  const rows = rating.spread.map((count, at) => ({stars: at + 1, count})).reverse();
  const spoken = rows.map(({stars, count}) => `${t('reviews.stars', {count: stars})}: ${count}`);
  return (
    <Stack row gap={16}>
      <Stack align="center" gap={0} style={styles.average}>
        <Average rating={rating} variant="display" />
        <Text center variant="caption" tone="muted">
          {reviewCount(rating.count)}
        </Text>
      </Stack>
      <Stack fill row accessible role="img" aria-label={spoken.join(', ')} align="stretch" gap={8}>
        <Figures figures={rows.map(row => row.stars)} />
        <Stack fill gap={0} justify="space-around">
          {rows.map(({stars, count}) => (
            <Meter key={stars} share={count / rating.count} tone="star" />
          ))}
        </Stack>
        <Figures figures={rows.map(row => row.count)} />
      </Stack>
    </Stack>
  );
}

function Figures({figures}: {figures: number[]}): ReactElement {
  return (
    <View>
      {figures.map((figure, at) => (
        <Text key={at} center variant="caption" tone="muted">
          {groupDigits(figure)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({average: {minWidth: '30%'}});
