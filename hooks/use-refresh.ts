import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { FAMILY_KEY } from '@/hooks/family/use-family';
import { queryClient } from '@/hooks/query-client';

/**
 * Refetches a screen's queries, and the family, when the screen gains focus or its keys change.
 * Returns the props of a RefreshControl that does the same on a pull.
 */
export const useRefresh = (...queryKeys: QueryKey[]) => {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () =>
    Promise.all(
      [FAMILY_KEY, ...queryKeys].map((queryKey) =>
        queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false }),
      ),
    );

  const focused = useIsFocused();
  const subject = hashKey(queryKeys);
  const onFocus = useEffectEvent(refresh);
  useEffect(() => {
    if (focused) void onFocus();
  }, [focused, subject]);

  const onRefresh = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
