import { useQuery } from '@tanstack/react-query';
import { activeAreas } from '../../../core/alerts/areas.js';
import { endOf } from '../../../core/alerts/warnings.js';
import { MINUTE_MS } from '../../../core/dates.js';
import { checkWarnings } from '../../api/alerts';
import { usePlan } from '../../context/PlanContext';
import { useClock } from '../../context/useClock';
import { useRecord } from '../../context/useRecord';
import { alertCheckRecord } from '../../services/alerts/areas';
import { useAreas } from './useAreas';

const EVERY_MS = 5 * MINUTE_MS;

/** Also as soon as a warning ends, since it may have been extended. */
function nextCheckInMs({ error, data = [], dataUpdatedAt }) {
  if (error) return MINUTE_MS;
  return Math.min(EVERY_MS, ...data.map((each) => endOf(each, dataUpdatedAt) - dataUpdatedAt));
}

/**
 * Checks the active areas for `warnings`, which are the present state only while `isCurrent`.
 * `last` is the last success, also from an earlier run of the app and for earlier areas.
 */
export function useAlertCheck() {
  const areas = activeAreas(useAreas(), usePlan().isPro);
  const officeCodes = areas.map((area) => area.officeCode).join();
  const query = useQuery({
    queryKey: ['alerts', 'check', officeCodes],
    async queryFn({ signal }) {
      const { activeCount, checkedAt, warnings } = await checkWarnings(officeCodes, signal);
      await alertCheckRecord.update(() => ({ officeCodes, activeCount, checkedAt }));
      return warnings;
    },
    enabled: areas.length > 0,
    staleTime: 0,
    refetchInterval: ({ state }) => nextCheckInMs(state),
  });
  const last = useRecord(alertCheckRecord).value;
  const isForTheseAreas = last?.officeCodes === officeCodes;
  const isRecent = useClock((now) => now - query.dataUpdatedAt < EVERY_MS + MINUTE_MS);
  const listed = query.data ?? [];
  const ends = listed.map((warning) => endOf(warning, query.dataUpdatedAt));
  const nextEnd = useClock((now) => Math.min(...ends.filter((end) => end > now)));
  const warnings = listed
    .filter((warning, index) => ends[index] >= nextEnd)
    .map((warning) => ({
      ...warning,
      kind: 'warning',
      areaName: areas.find(({ id }) => id === warning.areaId).name,
    }));
  return {
    areas,
    query,
    warnings,
    last,
    isForTheseAreas,
    isCurrent: query.isSuccess && isRecent && isForTheseAreas,
  };
}
