import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SectionHeading} from '../../components';
import {useSimilarProductsQuery} from '../../services/catalogueApi';
import {layout} from '../../utils/theme';
import {ProductCard} from '../product/components/ProductCard';

/** It takes no room while there are none. */
export function SimilarProducts({id}: {id: string}): ReactElement | null {
  const {t} = useTranslation();
  const products = useSimilarProductsQuery({id, limit: 8}).currentData?.items ?? [];
  return products.length > 0 ? (
    <>
      <SectionHeading title={t('suggestions.similar')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.row}>
        {products.map(product => (
          <View key={product.id} style={styles.cell}>
            <ProductCard product={product} />
          </View>
        ))}
      </ScrollView>
    </>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -layout.gutter},
  row: {paddingHorizontal: layout.gutter, gap: layout.gap},
  cell: {width: 172},
});
