import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { dayShown } from '../../../core/search/browsing.js';
import { streetDayQuery } from '../../api/area';
import { useBrowsing, usePlace } from '../../context/BrowsingContext';
import { useSavedArea } from './useSavedHistory';

/**
 * `{ place, visit, query, day }` while the map shows one day of an area, and else null. `day` is the
 * server's StreetDay, the saved one if that cannot be had, or undefined.
 */
export function useStreetDay() {
  const visit = useBrowsing((state) => (dayShown(state) === 'area' ? state.visit : null));
  const pinned = usePlace();
  const place = visit && pinned;
  const query = useQuery(streetDayQuery(place, visit ?? {}));
  const saved = useSavedArea(place)?.day;
  const hasFailed = visit?.cost === 'savedCopy' || query.errorUpdateCount > 0;
  const usesSaved = hasFailed && Boolean(saved) && saved.stormDay === visit.stormDay;
  const copy = useMemo(
    () => (usesSaved ? { ...saved, isSaved: true } : undefined),
    [usesSaved, saved],
  );
  return visit && { place, visit, query, hasFailed, day: query.data ?? copy };
}
