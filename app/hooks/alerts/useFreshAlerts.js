import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Checks and syncs each time that the screen is shown, and returns a function to do so again. */
export function useFreshAlerts() {
  const queryClient = useQueryClient();
  const refresh = useCallback(
    () =>
      queryClient.refetchQueries(
        { queryKey: ['alerts'], type: 'active' },
        { cancelRefetch: false },
      ),
    [queryClient],
  );
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return refresh;
}
