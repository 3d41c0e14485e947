import { useQuery } from '@tanstack/react-query';
import { activeAreas } from '../../../core/alerts/areas.js';
import { MINUTE_MS } from '../../../core/dates.js';
import { checkWarnings } from '../../api/alerts';
import { usePlan } from '../../context/PlanContext';
import { useClock } from '../../context/useClock';
import { useRecord } from '../../context/useRecord';
import { alertCheckRecord } from '../../services/alerts/areas';
import { useAreas } from './useAreas';

const EVERY_MS = 5 * MINUTE_MS;

/**
 * Checks the active areas for warnings. `last` is the last success, also from an earlier run of the
 * app and for earlier areas; it is the present state only while `isCurrent`.
 */
export function useAlertCheck() {
  const areas = activeAreas(useAreas(), usePlan().isPro);
  const officeCodes = areas.map((area) => area.officeCode).join();
  const query = useQuery({
    queryKey: ['alerts', 'check', officeCodes],
    async queryFn({ signal }) {
      const { activeCount, checkedAt, warnings } = await checkWarnings(officeCodes, signal);
      await alertCheckRecord.update(() => ({ officeCodes, activeCount, checkedAt }));
      return { warnings };
    },
    enabled: areas.length > 0,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : EVERY_MS),
  });
  const last = useRecord(alertCheckRecord).value;
  const isForTheseAreas = last?.officeCodes === officeCodes;
  const isRecent = useClock((now) => now - query.dataUpdatedAt < EVERY_MS + MINUTE_MS);
  return {
    areas,
    query,
    last,
    isForTheseAreas,
    isCurrent: query.isSuccess && isRecent && isForTheseAreas,
  };
}
