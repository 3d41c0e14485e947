import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { rechecked } from '../../../core/search/pins.js';
import { MAX_QUERY_LENGTH, cleanQuery, isTypedOn } from '../../../core/search/searchText.js';
import { geocodeQuery, retryStreets } from '../../api/geocode';

const NONE = [];

const isAskable = (typed) => typed.length > 0 && typed.length <= MAX_QUERY_LENGTH;

function statusOf(typed, query) {
  if (!isAskable(typed)) return typed ? 'tooLong' : 'idle';
  if (query.data && !query.isPlaceholderData) return 'answered';
  return query.isError ? 'failed' : 'loading';
}

function placesOf({ data, isPlaceholderData, errorUpdateCount, isError }) {
  if (!data || (isPlaceholderData && errorUpdateCount > 0)) return NONE;
  // Nobody is looking any more once the server has gone quiet.
  return isError ? data.map((place) => rechecked(place, null)) : data;
}

/** A number that stays the same for as long as `text` changes key by key. */
function useRunOfKeys(text) {
  const [last, setLast] = useState({ text, run: 0 });
  const run = isTypedOn(last.text, text) ? last.run : last.run + 1;
  if (text !== last.text) setLast({ text, run });
  return run;
}

/**
 * Suggestions for `text`, ranked around `near` (from `formatNear`) if given. While the status is
 * `loading`, `places` is the list of a few keys ago; a paste, a new text or a failure drops that.
 * @returns {{ status: 'idle' | 'tooLong' | 'loading' | 'answered' | 'failed', typed: string,
 *   places: Place[], query: object, retry: Function, answerTo: (text: string) => Promise<Place[]> }}
 */
export function usePlaceSearch(text, near) {
  const queryClient = useQueryClient();
  const typed = cleanQuery(text);
  const run = useRunOfKeys(text);
  const query = useQuery({
    ...geocodeQuery(typed, near),
    enabled: isAskable(typed),
    initialData: isAskable(typed) ? undefined : NONE,
    meta: { run },
    placeholderData: (earlier, asked) => (asked?.meta?.run === run ? earlier : undefined),
  });

  /** Waits for the reply to this very text. A failure gives no places, and shows in `status`. */
  async function answerTo(latestText) {
    const latest = cleanQuery(latestText);
    if (!isAskable(latest)) return NONE;
    return queryClient.fetchQuery(geocodeQuery(latest, near)).catch(() => NONE);
  }

  const retry = () => (query.isError ? query.refetch() : retryStreets(query, typed, near));
  return { status: statusOf(typed, query), typed, places: placesOf(query), query, retry, answerTo };
}
