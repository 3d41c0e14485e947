import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { healthQuery } from '../../api/health';
import { changeSettings, useSettings } from '../../context/useSettings';

/** Whether the server, when last heard from, served generated data. */
export function useSampleMode() {
  const queryClient = useQueryClient();
  const remembered = useSettings().serverIsSample;
  const isSample = useQuery(healthQuery).data?.coverage.sample ?? remembered;
  useEffect(() => {
    if (isSample === remembered) return;
    changeSettings({ serverIsSample: isSample });
    // An answer outlives a failed refresh, so those of the other kind of server must go now.
    queryClient.resetQueries({
      predicate: ({ state }) => state.data?.coverage?.sample === remembered,
    });
  }, [isSample, remembered, queryClient]);
  return isSample;
}
