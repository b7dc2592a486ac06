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
import {ListCell} from './ListCell';
import {QueryView, type Query} from './QueryView';
import {CardSkeleton} from './Skeleton';
import {useRefreshControl} from './useRefreshControl';
import {useSeenRows} from './useSeenRows';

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
  /** Told, perhaps many times, of each item that is in view. */
  onSeen?: (item: Item) => void;
}

/** Shares the margins and gaps of a row so that its items are equally wide. */
function cellMargins(index: number, columns: number): ViewStyle {
  const share = (2 * layout.gutter + (columns - 1) * layout.gap) / columns;
  const paddingLeft = layout.gutter + index * (layout.gap - share);
  return {paddingLeft, paddingRight: share - paddingLeft, paddingTop: layout.gap};
}

/** FlashList's own `numColumns` lets rows overlap when an item gives way to a shorter one. */
function rowsOf<Item>(items: Item[], columns: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / columns)}, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
}

function GridRow({cells, columns}: {cells: ReactElement[]; columns: number}): ReactElement {
  return (
    <View style={styles.row}>
      {cells.map((cell, index) => (
        <View key={index} style={[cellMargins(index, columns), {width: `${100 / columns}%`}]}>
          {cell}
        </View>
      ))}
    </View>
  );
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
  onSeen,
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const online = useOnline();
  const {bottom} = useSafeAreaInsets();
  const rows = useMemo(
    () => rowsOf(itemsOf(query.currentData?.pages), columns),
    [query.currentData, columns],
  );
  const failed = Boolean(query.error) && !query.isFetching && rows.length > 0;
  const paddingBottom = bottom + layout.gutter + (underAddButton ? ADD_BUTTON_SIZE : 0);

  const skeletons = (
    <View>
      {rowsOf(Array<ReactElement>(SKELETONS).fill(skeleton), columns).map((cells, index) => (
        <GridRow key={index} cells={cells} columns={columns} />
      ))}
    </View>
  );

  return (
    <FlashList
      data={rows}
      tabIndex={0}
      contentContainerStyle={rows.length === 0 ? styles.filling : undefined}
      CellRendererComponent={ListCell}
      {...useSeenRows(rows, onSeen)}
      keyExtractor={row => row.map(item => item.id).join()}
      // After an interrupted transition, FlashList can ask for a row that the data does not have yet.
      renderItem={({item: row = []}) => (
        <GridRow cells={row.map(item => renderItem(item))} columns={columns} />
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
  filling: {flexGrow: 1},
  row: {flexDirection: 'row'},
  top: {paddingHorizontal: layout.gutter, paddingTop: layout.gutter, gap: layout.gap},
});
