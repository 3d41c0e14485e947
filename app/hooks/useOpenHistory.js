import { useQueryClient } from '@tanstack/react-query';
import { deviceDateOf } from '../../core/dates.js';
import { placeKey } from '../../core/place.js';
import { FREE_LOOKUPS_A_DAY } from '../../core/plan.js';
import { lookupsLeftWords, mayLookUp } from '../../core/quota.js';
import { healthQuery } from '../api/health';
import { RETURN_WITHIN_MS } from '../api/history';
import { useVisit } from '../context/HistoryContext';
import { usePlan } from '../context/PlanContext';
import { quotaRecord } from '../services/quota';
import { loadSavedHistory } from '../services/savedHistories';
import { useSampleMode } from './useSampleMode';

const NO_LOOKUPS_REASON = `${lookupsLeftWords(0)}. The free ${FREE_LOOKUPS_A_DAY} come back at midnight, and Pro has no limit.`;

/**
 * Returns `openHistory(place)`, which shows the history or, with no lookups left, the Paywall.
 * Coming back from a day on the map resumes the visit, unless `anew` is set.
 */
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

  return async function openHistory(place, { anew = false } = {}) {
    const last = visit && placeKey(visit.place) === placeKey(place) ? visit : null;
    if (!anew && last?.leftAt && Date.now() - last.leftAt.time < RETURN_WITHIN_MS) {
      return showVisit();
    }
    const start = () => startVisit(place, last?.dateText ?? '');
    if (isPro || mayLookUp(await quotaRecord.load(), place, deviceDateOf(Date.now()))) {
      return start();
    }
    // Offline, a saved history is no lookup, so it opens with none left.
    if ((await loadSavedHistory(place, isSample)) && (await isOffline())) return start();
    return openPaywall(NO_LOOKUPS_REASON, start);
  };
}
