import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_QUERY_LENGTH, cleanQuery } from '../../../core/searchText.js';
import { geocodeQuery } from '../../api/geocode';

const NONE = [];

const isAskable = (typed) => typed.length > 0 && typed.length <= MAX_QUERY_LENGTH;

function statusOf(typed, query) {
  if (!isAskable(typed)) return typed ? 'tooLong' : 'idle';
  if (query.data) return 'answered';
  return query.isError ? 'failed' : 'loading';
}

/**
 * Suggestions for `text`, ranked around `near` (from `formatNear`) if given. While the status is
 * `loading`, `places` is the list for an earlier text; a failure drops that list.
 * @returns {{ status: 'idle' | 'tooLong' | 'loading' | 'answered' | 'failed', typed: string,
 *   places: Place[], query: object, answerTo: (text: string) => Promise<Place[]> }}
 */
export function usePlaceSearch(text, near) {
  const queryClient = useQueryClient();
  const typed = cleanQuery(text);
  const query = useQuery({ ...geocodeQuery(typed, near), enabled: isAskable(typed) });
  const status = statusOf(typed, query);

  const [kept, setKept] = useState(NONE);
  const places = status === 'loading' ? kept : (query.data ?? NONE);
  if (places !== kept) setKept(places);

  /** Waits for the reply to this very text. A failure gives no places, and shows in `status`. */
  async function answerTo(latestText) {
    const latest = cleanQuery(latestText);
    if (!isAskable(latest)) return NONE;
    return queryClient.fetchQuery(geocodeQuery(latest, near)).catch(() => NONE);
  }

  return { status, typed, places, query, answerTo };
}
