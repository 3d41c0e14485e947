import { keepPreviousData } from '@tanstack/react-query';
import { request } from './client';

const ASK_AGAIN_MS = 3000;

/** The held streets in a box. It is asked again while its county's are downloading. */
export const streetsQuery = (box) => ({
  queryKey: ['streets', box],
  queryFn: ({ signal }) => request('/streets', { params: box, signal }),
  enabled: Boolean(box),
  staleTime: 0,
  placeholderData: keepPreviousData,
  refetchInterval: ({ state }) => (state.data?.pending || state.error ? ASK_AGAIN_MS : false),
});
