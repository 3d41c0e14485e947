import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlan } from '../../context/PlanContext';
import { checkAddresses } from '../../services/search/checks';

const checkQuery = (all) => ({
  queryKey: ['check'],
  queryFn: ({ signal }) => checkAddresses({ all, signal }),
  staleTime: 0,
});

/**
 * For Pro, checks the stale addresses when it mounts and when the app comes forward. `checkAll`
 * checks them whether stale or not, and is for Pro alone.
 */
export function useChecks() {
  const queryClient = useQueryClient();
  const { isPro } = usePlan();
  const query = useQuery({ ...checkQuery(false), enabled: isPro });
  return { query, checkAll: () => queryClient.prefetchQuery(checkQuery(true)) };
}
