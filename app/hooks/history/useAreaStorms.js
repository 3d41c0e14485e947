import { useQuery } from '@tanstack/react-query';
import { areaStormsQuery, loadingOf } from '../../api/area';
import { useLookupOnAnswer } from './useLookupOnAnswer';
import { useSaveArea, useSavedArea } from './useSavedHistory';

/** As `useHistory`, for the AreaStorms of a visit. Its `refresh` includes `centerRefresh`. */
export function useAreaStorms(place, visit, centerRefresh) {
  const query = useQuery(areaStormsQuery(place, visit));
  const { data: answer, error } = query;
  const saved = useSavedArea(place);
  const loading = loadingOf(query);
  useLookupOnAnswer(place, visit, answer?.rangeCount > 0 && !answer.pending && !loading);
  useSaveArea(place, 'storms', !answer?.pending && !loading && answer);

  const isSavedOnly = visit.cost === 'savedCopy';
  // A query with no data forgets its error while it tries again.
  const hasFailed =
    isSavedOnly || (!loading && (answer ? query.isError : query.errorUpdateCount > 0));
  return {
    area: answer ?? saved?.storms,
    status: {
      isAwaited: !answer && !hasFailed,
      hasFailed,
      refusal: error?.status ? error.message : null,
      loading,
    },
    refresh: {
      ...centerRefresh,
      note: hasFailed ? centerRefresh.note : undefined,
      busy: query.isFetching,
      onPress: () => Promise.all([centerRefresh.onPress(), isSavedOnly || query.refetch()]),
    },
  };
}
