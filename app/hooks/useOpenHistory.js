import { useQueryClient } from '@tanstack/react-query';
import { deviceDateOf } from '../../core/dates.js';
import { placeKey } from '../../core/place.js';
import { FREE_LOOKUPS_A_DAY } from '../../core/plan.js';
import { mayLookUp } from '../../core/quota.js';
import { healthQuery } from '../api/health';
import { useVisit } from '../context/HistoryContext';
import { usePlan } from '../context/PlanContext';
import { quotaRecord } from '../services/quota';
import { loadSavedHistory } from '../services/savedHistories';
import { useSampleMode } from './useSampleMode';

export const NO_LOOKUPS_REASON = `0 lookups left today. The free ${FREE_LOOKUPS_A_DAY} come back at midnight, and Pro has no limit.`;

/** Returns `openHistory(place)`, which shows the history or, with no lookups left, the Paywall. */
export function useOpenHistory() {
  const queryClient = useQueryClient();
  const { isPro, openPaywall } = usePlan();
  const { visit, startVisit, showVisit } = useVisit();
  const isSample = useSampleMode();

  const isOffline = () =>
    queryClient.fetchQuery({ ...healthQuery, staleTime: 0, retry: false }).then(
      () => false,
      () => true,
    );

  return async function openHistory(place) {
    if (visit?.leftAt && placeKey(visit.place) === placeKey(place)) return showVisit();
    const isAllowed = isPro || mayLookUp(await quotaRecord.load(), place, deviceDateOf(Date.now()));
    // Offline, a saved history is no lookup, so it opens with none left.
    if (isAllowed || ((await loadSavedHistory(place, isSample)) && (await isOffline()))) {
      return startVisit(place);
    }
    return openPaywall(NO_LOOKUPS_REASON, () => startVisit(place));
  };
}
