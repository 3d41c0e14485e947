import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { coverageOn } from '../../../core/coverage.js';
import { deviceDateOf } from '../../../core/dates.js';
import { isFuller } from '../../../core/history/summary.js';
import { placeKey } from '../../../core/place.js';
import { afterLookup } from '../../../core/quota.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { historyQuery } from '../../api/history';
import { useVisit } from '../../context/HistoryContext';
import { usePlan } from '../../context/PlanContext';
import { useClock } from '../../context/useClock';
import { quotaRecord } from '../../services/quota';
import { loadSavedHistory, saveHistory } from '../../services/savedHistories';
import { useSampleMode } from '../shared/useSampleMode';
import { useStartHistory } from './useOpenHistory';
import { useQuota } from './useQuota';

/** Keeps `work` from delaying the frame that is being drawn. Returns the way to call it off. */
function afterPaint(work) {
  const frame = requestAnimationFrame(() => setTimeout(work));
  return () => cancelAnimationFrame(frame);
}

function useSavedHistory(place) {
  const isSample = useSampleMode();
  return useQuery({
    queryKey: ['saved-history', placeKey(place), isSample],
    queryFn: () => loadSavedHistory(place, isSample),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Asks the server, and uses a lookup once its answer is in front of the user. */
function useLookup() {
  const { visit, changeVisit } = useVisit();
  const { place, day, mayAsk, isAnswered, leftFor } = visit;
  const { isPro } = usePlan();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...historyQuery(place, day),
    enabled: mayAsk,
    refetchOnMount: !leftFor,
    retryOnMount: !leftFor,
  });
  const fresh = mayAsk ? query.data : undefined;
  const isDue = Boolean(fresh) && query.isSuccess && !query.isFetching && isFocused && !isAnswered;

  const settle = useEffectEvent(() => {
    changeVisit({ isAnswered: true });
    if (!isPro) quotaRecord.update((quota) => afterLookup(quota, place, day));
  });
  useEffect(() => (isDue ? afterPaint(() => settle()) : undefined), [isDue]);
  useEffect(() => fresh && afterPaint(() => saveHistory(placeKey(place), fresh)), [fresh, place]);

  // A query forgets its error while it tries again, and the saved copy must stay up meanwhile.
  const hasFailed = !mayAsk || query.isError || (!fresh && query.isFetchedAfterMount);
  return { query, fresh, hasFailed };
}

/**
 * The history of the current visit: the server's answer or, when that fails, the saved copy.
 * `fuller` is set when the saved copy covers days that the answer lacks. `retry` holds a Button's props.
 */
export function useHistory() {
  const { visit, changeVisit } = useVisit();
  const { query, fresh, hasFailed } = useLookup();
  const { data: saved, isPending } = useSavedHistory(visit.place);
  const { isFree, left } = useQuota(visit.place);
  const startHistory = useStartHistory();
  const stormDay = useClock(stormDayOf);
  const [isReopening, setReopening] = useState(false);

  async function refresh() {
    // A lookup that is still to be used belongs to today. One that was used covers any refresh.
    const isToday = visit.day === deviceDateOf(Date.now());
    if (visit.isAnswered || (visit.mayAsk && isToday)) return query.refetch();
    setReopening(true);
    await startHistory(visit.place);
    return setReopening(false);
  }

  const isSameKind = fresh && saved && fresh.coverage.sample === saved.coverage.sample;
  const fuller = isSameKind && isFuller(saved, fresh) ? saved : null;
  const isSavedChosen = Boolean(fuller) && visit.prefersSaved;
  const shown = isSavedChosen ? fuller : (fresh ?? (hasFailed ? saved : null));
  return {
    history: shown && { ...shown, coverage: coverageOn(shown.coverage, stormDay) },
    stormDay,
    hasFailed: hasFailed && !isPending,
    refusal: query.error?.status ? query.error.message : null,
    fuller,
    isSavedChosen,
    chooseSaved: (prefersSaved) => changeVisit({ prefersSaved }),
    refresh,
    retry: {
      title: 'Retry',
      note: hasFailed && !visit.isAnswered && !isFree && left > 0 ? 'Uses 1 lookup' : undefined,
      busy: query.isFetching || isReopening,
      onPress: refresh,
    },
  };
}
