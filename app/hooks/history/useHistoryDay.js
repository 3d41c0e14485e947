import { useMemo } from 'react';
import { useBrowsing, usePlace } from '../../context/BrowsingContext';
import { useVisitHistory } from './useVisitHistory';

/** `{ place, history, day }` while the map shows one Day of a history, and else null. */
export function useHistoryDay() {
  const place = usePlace();
  const visit = useBrowsing((state) => (state.activity === 'day' ? state.visit : null));
  const { history } = useVisitHistory(visit && place, visit);
  return useMemo(() => {
    if (!visit || !history) return null;
    const { stormDay } = visit;
    // A refresh can take away a day of the saved copy while it is on the map.
    const day = history.days.find((each) => each.stormDay === stormDay) ?? { stormDay };
    return { place, history, day };
  }, [place, history, visit]);
}
