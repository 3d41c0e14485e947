import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { healthQuery } from '../../api/health';
import { changeSettings } from '../../context/useSettings';
import { settingsRecord } from '../../services/settings';

/** The one writer of what useIsSample reads. Any reply that states its coverage has a say. */
export function useFollowServerKind() {
  const queryClient = useQueryClient();
  useQuery({ ...healthQuery, notifyOnChangeProps: [] });
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(({ action }) => {
        const isSample = action?.type === 'success' ? action.data?.coverage?.sample : undefined;
        if (isSample !== !settingsRecord.snapshot().value.serverIsSample) return;
        changeSettings({ serverIsSample: isSample });
        // An answer outlives a failed refresh, so those of the other kind of server must go now.
        queryClient.resetQueries({
          predicate: ({ state }) => state.data?.coverage?.sample === !isSample,
        });
      }),
    [queryClient],
  );
}
