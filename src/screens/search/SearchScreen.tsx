import {type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {LONGEST_QUERY} from '../../../models/products';
import {EmptyState, Notice, SearchBox} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useProductsInfiniteQuery} from '../../services/catalogueApi';
import {layout} from '../../utils/theme';
import {ProductGrid} from '../product/components/ProductGrid';
import {Filters, noFilters} from './components/Filters';
import {rangeProblem} from './priceRange';
import {useTypedQuery} from './useTypedQuery';

export function SearchScreen({route, navigation}: ScreenProps<'Search'>): ReactElement {
  const {t} = useTranslation();
  const {typing, ...filters} = route.params ?? {};
  const box = useRef<TextInput>(null);
  const [text, setText] = useTypedQuery(filters.q ?? '', q =>
    navigation.setParams({q: q || undefined}),
  );
  const products = useProductsInfiniteQuery(filters);
  const corrected = products.currentData?.pages[0]?.correctedQuery;

  useEffect(() => {
    if (typing) {
      box.current?.focus();
      navigation.setParams({typing: undefined});
    }
  }, [navigation, typing]);

  return (
    <AppScreen
      cart
      title={t('common.search')}
      savedAt={products.fulfilledTimeStamp}
      beneathTitle={
        <SearchBox
          ref={box}
          placeholder={t('catalogue.searchHint')}
          maxLength={LONGEST_QUERY}
          value={text}
          onChangeText={setText}
        />
      }>
      <Filters filters={filters} onChange={changes => navigation.setParams(changes)} />
      <ProductGrid
        // Another search starts at the top.
        key={JSON.stringify(filters)}
        query={products}
        header={
          corrected ? (
            <Notice
              icon="spellcheck"
              text={t('catalogue.search.corrected', {query: corrected})}
              style={styles.corrected}
            />
          ) : null
        }
        empty={
          <EmptyState
            icon="magnify-close"
            title={t('catalogue.search.none')}
            message={rangeProblem(filters) ?? t('catalogue.search.noneHint')}
            action={{
              label: t('catalogue.search.reset'),
              onPress: () => navigation.setParams({...noFilters, q: undefined}),
            }}
          />
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({corrected: {marginHorizontal: layout.gutter, marginTop: 8}});
