import { useQuery } from '@tanstack/react-query';
import { historyQuery } from '../../api/history';
import { useSavedHistory } from './useSavedHistory';

/** A visit's History: the server's answer or, until there is one, the saved copy. Both may be null. */
export function useVisitHistory(place, visit) {
  const query = useQuery({
    ...historyQuery(place, visit?.openedAt),
    enabled: Boolean(visit) && visit.cost !== 'savedCopy',
  });
  const saved = useSavedHistory(query.data ? null : place);
  return { query, history: query.data ?? saved };
}
