import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, type TextInput, View} from 'react-native';
import {LONGEST_QUERY} from '../../../models/products';
import {EmptyState, Notice, SearchBox, SectionHeading} from '../../components';
import {searchCorrected} from '../../features/recentSearchesSlice';
import {useAppDispatch} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {layout} from '../../utils/theme';
import {useAds} from '../ads/useAds';
import {NoProducts} from '../home/components/NoProducts';
import {ProductGrid} from '../product/components/ProductGrid';
import {Filters, noFilters} from './components/Filters';
import {Hints} from './components/Hints';
import {RecentSearches} from './components/RecentSearches';
import {rangeProblem} from './priceRange';
import {useRememberSearch} from './useRememberSearch';
import {useResults} from './useResults';
import {useTypedQuery} from './useTypedQuery';

export function SearchScreen({route, navigation}: ScreenProps<'Search'>): ReactElement {
  const {t} = useTranslation();
  const {typing, ...filters} = route.params ?? {};
  const box = useRef<TextInput>(null);
  const [text, setText] = useTypedQuery(filters.q ?? '', q =>
    navigation.setParams({q: q || undefined}),
  );
  const {products, corrected, keepAsTyped, madeBy, showAll} = useResults(filters);
  // An ad would break the order of a list by price.
  const ads = useAds({...filters, q: corrected ?? filters.q}, filters.sort?.startsWith('price'));

  const dispatch = useAppDispatch();
  const remember = useRememberSearch();
  const [unfinished, setUnfinished] = useState(false);
  const fruitful = products.currentData?.pages[0]?.items.length ? (corrected ?? filters.q) : '';

  function settleOn(query: string): void {
    setText(query);
    setUnfinished(false);
    remember(query);
    Keyboard.dismiss();
  }

  useEffect(() => {
    if (filters.q && corrected && !unfinished) {
      dispatch(searchCorrected({typed: filters.q, corrected}));
    }
  }, [corrected, dispatch, filters.q, unfinished]);

  // Results come while typing, so many searches end in a product without ever being submitted.
  useEffect(() => navigation.addListener('blur', () => remember(fruitful)));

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
          onChangeText={typed => {
            setText(typed);
            setUnfinished(true);
          }}
          onSubmitEditing={() => settleOn(text)}
        />
      }>
      <Filters filters={filters} onChange={changes => navigation.setParams(changes)} />
      <ProductGrid
        // Another search starts at the top.
        key={JSON.stringify(filters)}
        query={products}
        {...ads}
        header={
          <>
            {filters.q ? (
              <Hints
                q={filters.q}
                corrected={corrected}
                unfinished={unfinished}
                onPick={settleOn}
              />
            ) : (
              !filters.category && <RecentSearches onPick={settleOn} />
            )}
            {corrected ? (
              <Notice
                icon="spellcheck"
                text={t('catalogue.search.corrected', {query: corrected})}
                action={{label: t('catalogue.search.asTyped'), onPress: keepAsTyped}}
                style={styles.note}
              />
            ) : null}
            {showAll && (
              <Notice
                icon="filter-outline"
                text={t('catalogue.search.narrowed')}
                action={{label: t('common.seeAll'), onPress: showAll}}
                style={styles.note}
              />
            )}
            {madeBy ? (
              <View style={styles.note}>
                <SectionHeading title={t('catalogue.search.madeBy', {name: madeBy})} />
              </View>
            ) : null}
          </>
        }
        empty={
          Object.values(filters).every(value => value === undefined) ? (
            <NoProducts />
          ) : (
            <EmptyState
              icon="magnify-close"
              title={t('catalogue.search.none')}
              message={rangeProblem(filters) ?? t('catalogue.search.noneHint')}
              action={{
                label: t('catalogue.search.reset'),
                onPress: () => navigation.setParams({...noFilters, q: undefined}),
              }}
            />
          )
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({note: {marginHorizontal: layout.gutter, marginTop: 8}});
