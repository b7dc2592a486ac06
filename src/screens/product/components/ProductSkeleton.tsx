import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {formatVnd} from '../../../../models/money';
import type {Product} from '../../../../models/products';
import {smallPicture} from '../../../../models/uploads';
import {CardSkeleton, Picture, Skeleton, Stack, Text} from '../../../components';
import type {Glimpse} from '../../../features/glimpsesSlice';
import {usePriceOf} from '../../../hooks/usePriceOf';
import {layout} from '../../../utils/theme';
import {useGallerySize} from './Gallery';

/** The page's outline, filled in with what the tapped row knew. */
export function ProductSkeleton({known}: {known?: Product | Glimpse}): ReactElement {
  const size = useGallerySize();
  const priceOf = usePriceOf();
  const glimpse =
    known && 'images' in known
      ? {...known, image: known.images[0], unitPrice: priceOf(known)}
      : known;
  return (
    <Stack>
      {glimpse?.image ? (
        <Picture
          uri={smallPicture(glimpse.image)}
          style={{aspectRatio: size.width / size.height}}
        />
      ) : (
        <Skeleton {...size} radius={0} />
      )}
      <Stack style={styles.margins}>
        {glimpse?.unitPrice ? (
          <Text variant="display" tone="primary">
            {formatVnd(glimpse.unitPrice)}
          </Text>
        ) : (
          <Skeleton width="50%" height={34} />
        )}
        {glimpse ? (
          <Text role="heading" variant="heading">
            {glimpse.title}
          </Text>
        ) : (
          <Skeleton width="85%" height={18} />
        )}
        <Skeleton width="35%" />
        <CardSkeleton />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({margins: {paddingHorizontal: layout.gutter}});
