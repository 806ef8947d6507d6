import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns pull-to-refresh props that show the indicator until the result of `refresh` settles. */
export function useRefresh(refresh: (() => unknown) | undefined): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void Promise.allSettled([refresh?.()]).then(() => setRefreshing(false));
    },
  };
}
