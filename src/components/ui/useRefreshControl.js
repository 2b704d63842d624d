import { useMemo, useState } from 'react';
import { RefreshControl } from 'react-native-gesture-handler';

import { useTheme } from '../../theme';

/**
 * Returns the `refreshControl` element of a list, which spins until `onRefresh` settles.
 * @param {(() => Promise<unknown>) | undefined} onRefresh Without it the list has no control.
 * @param {boolean} [isEnabled] Pass false during a drag, which Android would take for a pull.
 */
export function useRefreshControl(onRefresh, isEnabled = true) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return useMemo(() => {
    if (!onRefresh) return undefined;

    function handleRefresh() {
      setIsRefreshing(true);
      onRefresh().finally(() => setIsRefreshing(false));
    }

    return (
      <RefreshControl
        enabled={isEnabled}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    );
  }, [onRefresh, isEnabled, isRefreshing, colors]);
}
