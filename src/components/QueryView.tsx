import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOnline} from '../context/ConnectivityContext';
import {layout} from '../utils/theme';
import {ErrorNotice, ErrorState} from './ErrorState';
import {CardSkeleton, Loading} from './Skeleton';
import {Stack} from './Stack';

/** The part of an RTK Query result that decides what a screen shows. */
export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, then the content or why it is missing. Saved content outlives a failure. */
export function QueryView<Data>({
  query,
  skeleton = <ThreeCards />,
  children,
}: Props<Data>): ReactElement {
  const online = useOnline();
  const error = query.isFetching ? undefined : query.error;
  if (query.currentData === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={query.refetch} />
    ) : (
      <Loading>{skeleton}</Loading>
    );
  }
  return (
    <>
      {error && online ? (
        <View style={styles.margins}>
          <ErrorNotice error={error} onRetry={query.refetch} />
        </View>
      ) : null}
      {children(query.currentData)}
    </>
  );
}

function ThreeCards(): ReactElement {
  return (
    <Stack style={styles.margins}>
      <CardSkeleton />
      <CardSkeleton />
      <CardSkeleton />
    </Stack>
  );
}

const styles = StyleSheet.create({
  margins: {paddingHorizontal: layout.gutter, paddingTop: layout.gutter},
});
