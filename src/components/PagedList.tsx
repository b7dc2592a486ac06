import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Page} from '../../models/paging';
import {useOnline} from '../context/ConnectivityContext';
import {useTheme} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {ADD_BUTTON_SIZE} from './AddButton';
import {ErrorNotice} from './ErrorState';
import {QueryView, type Query} from './QueryView';
import {CardSkeleton} from './Skeleton';
import {useRefreshControl} from './useRefreshControl';

const SKELETONS = 6;

export interface PagedQuery<Item> extends Query<{pages: Page<Item>[]}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** The outline of one item. */
  skeleton?: ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, from edge to edge, and stays while the list is loading or empty. */
  header?: ReactNode;
  columns?: number;
  /** Leaves room at the end, so that the add button never covers the last item. */
  underAddButton?: boolean;
}

/** Shares the margins and gaps of a row so that its items are equally wide. */
function cellMargins(index: number, columns: number): ViewStyle {
  const share = (2 * layout.gutter + (columns - 1) * layout.gap) / columns;
  const paddingLeft = layout.gutter + (index % columns) * (layout.gap - share);
  return {paddingLeft, paddingRight: share - paddingLeft, paddingTop: layout.gap};
}

/** An item that moved between two requests can be on two pages; it is shown once. */
export function itemsOf<Item extends {id: string}>(pages: Page<Item>[] = []): Item[] {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}

/** Gives a list's `header` the margins of its items. */
export function ListTop({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.top}>{children}</View>;
}

export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  skeleton = <CardSkeleton />,
  empty,
  header,
  columns = 1,
  underAddButton,
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const online = useOnline();
  const {bottom} = useSafeAreaInsets();
  const items = useMemo(() => itemsOf(query.currentData?.pages), [query.currentData]);
  const failed = Boolean(query.error) && !query.isFetching && items.length > 0;
  const paddingBottom = bottom + layout.gutter + (underAddButton ? ADD_BUTTON_SIZE : 0);

  const skeletons = (
    <View style={styles.grid}>
      {Array.from({length: SKELETONS}, (_, index) => (
        <View key={index} style={[cellMargins(index, columns), {width: `${100 / columns}%`}]}>
          {skeleton}
        </View>
      ))}
    </View>
  );

  return (
    <FlashList
      data={items}
      numColumns={columns}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <View style={[styles.cell, cellMargins(index, columns)]}>{renderItem(item)}</View>
      )}
      // New items at the top should come into view, not be scrolled past.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query.refetch)}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
          query.fetchNextPage();
        }
      }}
      ListHeaderComponent={
        <>
          {header}
          {failed && online && !query.isFetchNextPageError && (
            <View style={cellMargins(0, 1)}>
              <ErrorNotice error={query.error} onRetry={query.refetch} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeletons}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View style={[cellMargins(0, 1), {paddingBottom}]}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
          {failed && query.isFetchNextPageError && (
            <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  top: {paddingHorizontal: layout.gutter, paddingTop: layout.gutter, gap: layout.gap},
  cell: {flexGrow: 1},
});
