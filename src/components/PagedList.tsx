import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnline} from '../context/ConnectivityContext';
import {useTheme} from '../context/ThemeContext';
import {type HeldPage, idsOf} from '../services/heldPages';
import {layout} from '../utils/theme';
import {ADD_BUTTON_SIZE} from './AddButton';
import {ErrorNotice} from './ErrorState';
import {ListCell} from './ListCell';
import {type Arrange, inRowsOf, type ListRow, rowsOf} from './listRows';
import {QueryView, type Query} from './QueryView';
import {CardSkeleton, Loading} from './Skeleton';
import {useKeptPlace} from './useKeptPlace';
import {type CachedList, useNearPages} from './useNearPages';
import {type GrowingList, useNextPage} from './useNextPage';
import {useRefreshControl} from './useRefreshControl';
import {useSeenRows} from './useSeenRows';

const SKELETONS = 6;

export interface PagedQuery<Item>
  extends Query<{pages: HeldPage<Item>[]}>, CachedList, GrowingList {
  isFetchingNextPage: boolean;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** The outline of one item. It should grow to the height of its row. */
  skeleton?: ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, from edge to edge, and stays while the list is loading or empty. */
  header?: ReactNode;
  columns?: number;
  /** Leaves room at the end, so that the add button never covers the last item. */
  underAddButton?: boolean;
  /** Told, perhaps many times, of each item that is in view. */
  onSeen?: (item: Item) => void;
  arrange?: Arrange<Item>;
  /** Holds every page, however far from view, as ticks need. */
  whole?: boolean;
  /** The id of an item to open at, if its page has been fetched. Not for use with `arrange`. */
  opensAt?: string;
}

/** Shares the margins and gaps of a row so that its items are equally wide. */
function cellMargins(index: number, columns: number): ViewStyle {
  const share = (2 * layout.gutter + (columns - 1) * layout.gap) / columns;
  const paddingLeft = layout.gutter + index * (layout.gap - share);
  return {paddingLeft, paddingRight: share - paddingLeft, paddingTop: layout.gap};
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

/** Gives a list's `header` the margins of its items. */
export function ListTop({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.top}>{children}</View>;
}

export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  skeleton = <CardSkeleton fill />,
  empty,
  header,
  columns = 1,
  underAddButton,
  onSeen,
  arrange,
  whole,
  opensAt,
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const online = useOnline();
  const {bottom} = useSafeAreaInsets();
  const {rows, pageOfRow} = useMemo(
    () => rowsOf(query.currentData?.pages ?? [], columns, arrange),
    [query.currentData, columns, arrange],
  );
  const list = useRef<FlashListRef<ListRow<Item>>>(null);
  const near = useNearPages(query, pageOfRow, whole);
  const listKey = JSON.stringify([query.endpointName, query.originalArgs]);
  const keptPlace = useKeptPlace(list, listKey);
  const onEndReached = useNextPage(query, `${listKey} ${query.currentData?.pages.length}`);
  const failed = Boolean(query.error) && !query.isFetching && rows.length > 0;
  const paddingBottom = bottom + layout.gutter + (underAddButton ? ADD_BUTTON_SIZE : 0);

  const skeletons = (
    <View>
      {inRowsOf(columns, Array<ReactElement>(SKELETONS).fill(skeleton)).map((cells, index) => (
        <GridRow key={index} cells={cells} columns={columns} />
      ))}
    </View>
  );

  function scrollToItem(id: string): void {
    const ids = new Set(query.currentData?.pages.flatMap(idsOf));
    const index = Math.floor([...ids].indexOf(id) / columns);
    if (index > 0) {
      void list.current?.scrollToIndex({index, viewPosition: 0.5, animated: false});
    }
  }

  /** It stays as high as the row last was, so that nothing below it moves. */
  function shelvedRow(index: number): ReactElement {
    const cells = <GridRow cells={Array<ReactElement>(columns).fill(skeleton)} columns={columns} />;
    return (
      <View style={[styles.shelved, {height: list.current?.getLayout(index)?.height}]}>
        {near.failure ? cells : <Loading>{cells}</Loading>}
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={rows}
        tabIndex={0}
        // By default, FlashList keeps as many rows mounted as it has ever needed at once.
        maxItemsInRecyclePool={1}
        contentContainerStyle={rows.length === 0 ? styles.filling : undefined}
        CellRendererComponent={ListCell}
        {...useSeenRows(rows, onSeen)}
        viewabilityConfigCallbackPairs={near.viewability}
        keyExtractor={row =>
          typeof row === 'number' ? `row ${row}` : row.map(item => item.id).join()
        }
        // After an interrupted transition, FlashList can ask for a row that the data does not have yet.
        renderItem={({item: row = []}) =>
          typeof row === 'number' ? (
            shelvedRow(row)
          ) : (
            <GridRow cells={row.map(item => renderItem(item))} columns={columns} />
          )
        }
        {...keptPlace}
        maintainVisibleContentPosition={{disabled: true}}
        onLoad={opensAt ? () => scrollToItem(opensAt) : undefined}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(query.refetch)}
        onEndReachedThreshold={1}
        onEndReached={onEndReached}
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
      {near.failure && (
        <View style={[cellMargins(0, 1), styles.over, {backgroundColor: colors.background}]}>
          <ErrorNotice error={near.failure} onRetry={near.retry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shelved: {overflow: 'hidden'},
  frame: {flex: 1},
  over: {position: 'absolute', top: 0, left: 0, right: 0, paddingBottom: layout.gap},
  filling: {flexGrow: 1},
  row: {flexDirection: 'row', flexGrow: 1},
  top: {paddingHorizontal: layout.gutter, paddingTop: layout.gutter, gap: layout.gap},
});
