// The browser app's later scripts. A phone's bundle is whole, so it has none.
import { queryClient } from './queryClient';

/** A script that stalls has no time-out of its own. */
const LONGEST_WAIT_MS = 8000;

/** The query of the exports of what `load` imports. */
export const partQuery = (name, load) => ({
  queryKey: ['part', name],
  queryFn: load,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

/** Starts to fetch a part, while there is a signal. Returns its query. */
export function fetchPart(name, load) {
  const query = partQuery(name, load);
  queryClient.prefetchQuery(query);
  return query;
}

/** Waits a while for the parts that are on their way, and asks again for any that failed. */
export function completeParts() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    queryClient
      .refetchQueries({ queryKey: ['part'], stale: true }, { cancelRefetch: false })
      .then(() => resolve(clearTimeout(timer)));
  });
}
