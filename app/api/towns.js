import { keepPreviousData } from '@tanstack/react-query';
import { request } from './client';

export const townsQuery = (box) => ({
  queryKey: ['towns', box],
  queryFn: ({ signal }) => request('/towns', { params: box, signal }),
  staleTime: Infinity,
  placeholderData: keepPreviousData,
});
