import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Product} from '../../../../models/products';
import {Text, Touchable} from '../../../components';
import {layout} from '../../../utils/theme';
import {useReviewCount} from '../useReviewCount';
import {Average} from './Average';

/** Opens the line beneath a product's title. */
export function RatingLink({product: {id, rating}}: {product: Product}): ReactElement | null {
  const navigation = useNavigation();
  const reviewCount = useReviewCount();
  return (
    rating && (
      <Touchable onPress={() => navigation.navigate('ProductReviews', {id})} style={styles.link}>
        <Average rating={rating} variant="strong" />
        <Text tone="muted">{reviewCount(rating.count)} ·</Text>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: layout.target,
    marginVertical: -12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
