import { useQuery } from '@tanstack/react-query';
import { hailRiskQuery, outlookQuery } from '../../api/weather';
import { useClock } from '../../context/useClock';

// A saved answer stands through a failed refresh, but not past the end of its outlook.
function useUntilExpiry(options) {
  const query = useQuery(options);
  const expiresAt = Date.parse(query.data?.expiresAt);
  const isCurrent = useClock((now) => now < expiresAt);
  return { query, current: isCurrent ? query.data : undefined };
}

/** The outlook `{ kind, day }`, or nothing for null. */
export const useOutlook = (choice) =>
  useUntilExpiry({ ...outlookQuery(choice ?? {}), enabled: choice !== null });

export const useHailRisk = (point) => useUntilExpiry(hailRiskQuery(point));
