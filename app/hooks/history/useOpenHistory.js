import { useQueryClient } from '@tanstack/react-query';
import { deviceDateOf } from '../../../core/dates.js';
import { placeKey } from '../../../core/place.js';
import { FREE_LOOKUPS_A_DAY } from '../../../core/plan.js';
import { lookupsLeftWords, mayLookUp } from '../../../core/quota.js';
import { healthQuery } from '../../api/health';
import { useVisit } from '../../context/HistoryContext';
import { useMapView } from '../../context/MapViewContext';
import { usePlan } from '../../context/PlanContext';
import { quotaRecord } from '../../services/quota';
import { loadSavedHistory } from '../../services/savedHistories';
import { useSampleMode } from '../shared/useSampleMode';

const NO_LOOKUPS_REASON = `${lookupsLeftWords(0)}. The free ${FREE_LOOKUPS_A_DAY} come back at midnight, and Pro has no limit.`;

const isAt = (place, other) => other?.place && placeKey(other.place) === placeKey(place);

/** Returns `(place)`, which starts a visit or, with no lookups left, opens the Paywall. */
export function useStartHistory() {
  const queryClient = useQueryClient();
  const { isPro, openPaywall } = usePlan();
  const { visit, startVisit } = useVisit();
  const isSample = useSampleMode();

  const isOffline = () =>
    queryClient.fetchQuery({ ...healthQuery, staleTime: 0, retry: false }).then(
      () => false,
      () => true,
    );

  return async function startHistory(place) {
    const day = deviceDateOf(Date.now());
    const dateText = isAt(place, visit) ? visit.dateText : '';
    const start = (mayAsk) => startVisit({ place, day, mayAsk, dateText });
    if (isPro || mayLookUp(await quotaRecord.load(), place, day)) return start(true);
    // Offline, a saved history is no lookup, so it opens with none left.
    if ((await loadSavedHistory(place, isSample)) && (await isOffline())) return start(false);
    return openPaywall(NO_LOOKUPS_REASON, () => start(true));
  };
}

/**
 * Returns `(place)` for the map's pin and cards. While the place's history or one of its days is
 * showing, nothing on screen says what a lookup costs, so its visit goes on for free.
 */
export function useOpenHistory() {
  const { showVisit, pane } = useVisit();
  const { historyDay } = useMapView();
  const startHistory = useStartHistory();
  return (place) =>
    isAt(place, historyDay) || isAt(place, pane) ? showVisit() : startHistory(place);
}
