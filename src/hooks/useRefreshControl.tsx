import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { ApiError } from '../api/ApiError';
import { showErrorToast } from '../components/toast';
import { useTheme } from '../theme';
import { useIsOnline } from './useIsOnline';

/** An element for a list's `refreshControl` prop. It spins for a pull, not for a background refetch. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    if (!isOnline) {
      showErrorToast(new ApiError({ code: 'offline' }));
      return;
    }
    setIsRefreshing(true);
    refetch()
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
