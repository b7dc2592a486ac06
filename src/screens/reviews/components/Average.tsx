import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Rating} from '../../../../models/reviews';
import {Icon, Stack, Text} from '../../../components';

const starSizes = {caption: 13, strong: 17, display: 26};

interface Props {
  rating: Rating;
  variant: keyof typeof starSizes;
}

export function Average({rating, variant}: Props): ReactElement {
  const {t} = useTranslation();
  const stars = rating.average.toFixed(1).replace('.', t('reviews.decimalMark'));
  return (
    <Stack row accessible role="img" aria-label={t('reviews.outOfFive', {stars})} gap={3}>
      <Icon name="star" size={starSizes[variant]} tone="star" />
      <Text variant={variant} weight={800}>
        {stars}
      </Text>
    </Stack>
  );
}
