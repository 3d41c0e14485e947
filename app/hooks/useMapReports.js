import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reportsMatching, requestFor, shownRange } from '../../core/map/filter.js';
import { standingOf } from '../../core/map/standing.js';
import { stormDayOf } from '../../core/stormDay.js';
import { reportsQuery } from '../api/reports';
import { loadSavedReports, saveReports } from '../services/savedReports';
import { useClock, useToday } from './useClock';
import { useSampleMode } from './useSampleMode';

const NONE = [];

function useSavedCopy(key, isNeeded) {
  const isSample = useSampleMode();
  const { data } = useQuery({
    queryKey: ['saved-reports', key, isSample],
    queryFn: () => loadSavedReports(key, isSample),
    enabled: isNeeded,
    staleTime: 0,
  });
  return isNeeded ? data : null;
}

/**
 * The reports that `filter` lets through, from the server or else the saved copy, with the
 * `notices` that must go with them. While a new filter loads, the pins that it shares with the
 * last one stay, and nothing is said of them.
 */
export function useMapReports(filter) {
  const today = useToday();
  const stormDay = useClock(stormDayOf);
  const { params, key } = filter ? requestFor(filter, today) : {};
  const query = useQuery({
    ...reportsQuery(params),
    enabled: Boolean(filter),
    placeholderData: keepPreviousData,
  });
  const { data, dataUpdatedAt, error, isPlaceholderData, isFetching, refetch } = query;
  const fetched = isPlaceholderData ? undefined : data;
  const saved = useSavedCopy(key, Boolean(error?.isUnreachable) && !fetched);

  useEffect(() => {
    if (fetched) saveReports(key, fetched, dataUpdatedAt);
  }, [key, fetched, dataUpdatedAt]);

  const source = (data ?? saved)?.reports;
  const reports = filter && source ? reportsMatching(source, filter, today) : NONE;
  const range = filter ? shownRange(filter, today) : { from: today, to: today };
  const answer = fetched ? { ...fetched, fetchedAt: dataUpdatedAt } : saved;
  return {
    reports,
    range,
    isLoading: !fetched && !error,
    notices: standingOf({ answer, error, shownCount: reports.length, filter, range, stormDay }),
    query: { isFetching, refetch },
  };
}
