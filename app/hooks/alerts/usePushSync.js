import { useQuery } from '@tanstack/react-query';
import { subscriptionOf } from '../../../core/alerts/areas.js';
import { MINUTE_MS } from '../../../core/dates.js';
import { healthQuery } from '../../api/health';
import { usePlan } from '../../context/PlanContext';
import { useIsSample } from '../../context/useIsSample';
import { FetchingPush } from '../../services/alerts/push/fetchingPush';
import { ScriptedPush } from '../../services/alerts/push/scriptedPush';
import { syncPush } from '../../services/alerts/push/sync';
import { useAreas, useNewsOptIn } from './useAreas';
import { useBackgroundFetch } from './useBackgroundFetch';

/** Syncs at open, on each change, and every 5 minutes in the foreground. Returns the query. */
export function usePushSync() {
  // The server's word in this run, not the remembered one: a real user never gets the script.
  const isHeardFrom = useQuery(healthQuery).data !== undefined;
  const isScripted = useIsSample() && isHeardFrom;
  const subscriptions = useAreas().map(subscriptionOf);
  const newsOptIn = useNewsOptIn();
  const { expiresAt } = usePlan().entitlement;

  useBackgroundFetch();

  return useQuery({
    queryKey: ['alerts', 'push', isScripted, subscriptions, newsOptIn, expiresAt],
    queryFn: () => syncPush(isScripted ? ScriptedPush : FetchingPush).then(() => null),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : 5 * MINUTE_MS),
  });
}
