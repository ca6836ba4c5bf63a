import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../../connectivity/connectivity-store';
import { useTheme } from '../../theme/theme';

/**
 * The spinner shows for a pull only, not for a background refetch.
 *
 * @param topInset - The part of the scroll view that is under the status bar.
 */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  topInset = 0
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        progressViewOffset={topInset}
        // iOS would draw an offset spinner behind the content.
        style={topInset > 0 && { zIndex: 1 }}
        tintColor={colors.textSecondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surfaceFloating}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}
