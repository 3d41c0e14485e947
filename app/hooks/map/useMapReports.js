import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { reportsMatching, requestFor, shownRange } from '../../../core/map/filter.js';
import { isTooMany, reportNotices } from '../../../core/map/reportNotices.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { reportsQuery } from '../../api/reports';
import { useClock, useToday } from '../../context/useClock';
import { useIsSample } from '../../context/useIsSample';
import { useUnits } from '../../context/useSettings';
import { loadSavedReports, saveReports } from '../../services/map/savedReports';
import { useIsOverdue } from '../shared/useIsOverdue';

const NONE = [];
const PATIENCE_MS = 6000;
/** The request goes on, since a long reply on a weak signal may yet arrive. */
const OVERDUE = { isUnreachable: true, message: "The server isn't answering." };

function useSavedCopy(isNeeded) {
  const isSample = useIsSample();
  const { data } = useQuery({
    queryKey: ['saved-reports', isSample],
    queryFn: () => loadSavedReports(isSample),
    enabled: isNeeded,
    staleTime: 0,
    structuralSharing: false,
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
  const units = useUnits();
  const { params, key } = filter ? requestFor(filter, today) : {};
  const query = useQuery({
    ...reportsQuery(params),
    enabled: Boolean(filter),
    placeholderData: keepPreviousData,
  });
  const { data, dataUpdatedAt, isPlaceholderData, isFetching, refetch } = query;
  const isOverdue = useIsOverdue(isFetching && key, PATIENCE_MS);
  const error = query.error ?? (isOverdue ? OVERDUE : null);
  const fetched = isPlaceholderData ? undefined : data;
  const saved = useSavedCopy(Boolean(filter) && (error ? !fetched && !isTooMany(error) : !data));

  // There is one saved copy, and a look at a day must not cost the user that of their period.
  const worthSaving = params?.day ? undefined : fetched;
  useEffect(() => {
    if (worthSaving) saveReports(key, worthSaving, dataUpdatedAt);
  }, [key, worthSaving, dataUpdatedAt]);

  const source = (saved ?? data)?.reports;
  const reports = useMemo(
    () => (filter && source ? reportsMatching(source, filter, today) : NONE),
    [filter, source, today],
  );
  const answer = fetched ? { ...fetched, fetchedAt: dataUpdatedAt } : error && saved;
  const shownCount = reports.length;
  return {
    reports,
    range: filter ? shownRange(filter, today) : { from: today, to: today },
    isLoading: !fetched && !error,
    notices: reportNotices({ answer, error, shownCount, filter, units, today, stormDay }),
    query: { isFetching, refetch },
  };
}
