import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '../theme/ThemeContext';

/** The spinner shows only after a pull, and not during a background refetch. */
export function useRefreshControl(
  refetchData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await refetchData();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
