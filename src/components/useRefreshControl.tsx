import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {usePending} from './usePending';

/** Pull to refresh. It spins for the user's own pull only, not for refetches in the background. */
export function useRefreshControl(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const [refreshing, refresh] = usePending(onRefresh);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
