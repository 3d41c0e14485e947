import { useCallback, useEffect } from 'react';
import { warmUpClocks } from '../../../core/localTime.js';
import { useAddress } from '../../context/BrowsingContext';
import { saveHistory } from '../../services/search/addresses';
import { noteRead } from '../../services/search/checks';
import { afterPaint, useAfterRows } from './useAfterRows';
import { useLookupOnAnswer } from './useLookupOnAnswer';
import { useLookups } from './useLookups';
import { useOpenHistory } from './useOpenHistory';
import { useVisitHistory } from './useVisitHistory';

function serverOf(query) {
  if (query.data) return query.data.coverage.loading ? 'partial' : 'answered';
  // A query forgets its error while it tries again.
  return query.errorUpdateCount > 0 ? 'failed' : 'unasked';
}

/**
 * For the screen: it also saves the answer, and uses a lookup once that is in front of the user.
 * `refresh` holds a Button's props. In `status`, the answer `isAwaited`, `hasFailed` (with the
 * server's `refusal`, or as the pin `isOutside` the coverage), or is still `loading` its years.
 */
export function useHistory(place, visit) {
  const address = useAddress();
  const { query, history } = useVisitHistory(place, visit);
  const { costOf } = useLookups();
  const { open } = useOpenHistory(place);
  const { data: answer, refetch } = query;
  const server = serverOf(query);

  const owesLookup = visit.cost !== 'free' && costOf({ place }) === 'lookup';
  useLookupOnAnswer(place, visit, server === 'answered' && visit.list !== 'area');

  useEffect(() => afterPaint(() => warmUpClocks(Date.now())), []);
  useAfterRows(useCallback(() => answer && saveHistory(place, answer), [answer, place]));
  useAfterRows(useCallback(() => history && noteRead(address, history), [address, history]));

  const isSavedOnly = visit.cost === 'savedCopy';
  const loading = answer?.coverage.loading;
  const hasFailed = isSavedOnly || server === 'failed' || (query.isError && !loading);
  const isOutside = query.error?.status === 404;
  return {
    history: isOutside ? null : history,
    status: {
      isAwaited: !answer && !hasFailed,
      hasFailed,
      refusal: query.error?.status ? query.error.message : null,
      isOutside,
      loading,
    },
    refresh: {
      title: 'Retry',
      note: owesLookup && server !== 'answered' ? 'Uses 1 lookup' : undefined,
      busy: query.isFetching,
      onPress: () => (isSavedOnly ? open() : refetch()),
    },
  };
}
