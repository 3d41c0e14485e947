import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { reportsMatching, requestFor, shownRange } from '../../../core/map/filter.js';
import { standingOf } from '../../../core/map/standing.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { reportsQuery } from '../../api/reports';
import { useClock, useToday } from '../../context/useClock';
import { loadSavedReports, saveReports } from '../../services/savedReports';
import { useSampleMode } from '../shared/useSampleMode';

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
 * `notices` that must go with them. While they load, the saved ones stand in, or those shared with
 * the last filter, and nothing is said of them.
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
  const saved = useSavedCopy(key, Boolean(filter) && !fetched && (!error || error.isUnreachable));

  useEffect(() => {
    if (fetched) saveReports(key, fetched, dataUpdatedAt);
  }, [key, fetched, dataUpdatedAt]);

  const source = (fetched ?? saved ?? data)?.reports;
  const reports = useMemo(
    () => (filter && source ? reportsMatching(source, filter, today) : NONE),
    [filter, source, today],
  );
  const range = filter ? shownRange(filter, today) : { from: today, to: today };
  const answer = fetched ? { ...fetched, fetchedAt: dataUpdatedAt } : error && saved;
  return {
    reports,
    range,
    isLoading: !fetched && !error,
    notices: standingOf({ answer, error, shownCount: reports.length, filter, range, stormDay }),
    query: { isFetching, refetch },
  };
}
