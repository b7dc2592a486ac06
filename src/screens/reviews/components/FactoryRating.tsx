import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Factory} from '../../../../models/stores';
import {Card, SectionHeading, Stack} from '../../../components';
import {RatingSummary} from './RatingSummary';

export function FactoryRating({factory: {id, rating}}: {factory: Factory}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const onPress = (): void => navigation.navigate('FactoryReviews', {id});
  return (
    rating && (
      <Stack gap={4}>
        <SectionHeading title={t('reviews.title')} action={{label: t('common.seeAll'), onPress}} />
        <Card onPress={onPress}>
          <RatingSummary rating={rating} />
        </Card>
      </Stack>
    )
  );
}
