import { areaNameOf } from '../../core/area/area.js';
import { areaStormsOf } from '../../core/area/storms.js';
import { streetDayOf } from '../../core/area/streetDay.js';
import { placeKey } from '../../core/place.js';
import { loadHistory } from '../services/search/savedHistories';
import { UNCACHED, request } from './client';
import { askAgainMs } from './geocode';

/** What a new server says of the years that it has yet to load, or null. */
export const loadingOf = ({ data, error }) => (error ? error.data?.loading : data?.loading) ?? null;

const isFillingIn = (state) => Boolean(loadingOf(state) || state.data?.pending);

/** A visit asks once, and again while something is on its way. */
const visitQuery = (path, place, { openedAt, cost }, day, resultOf) => ({
  queryKey: [path, place?.label, day, openedAt],
  async queryFn({ client, queryKey, signal }) {
    const state = client.getQueryState(queryKey);
    // With nothing on its way only the user asks again, and means the failed downloads too.
    const retry = (state.data?.unchecked && !isFillingIn(state)) || undefined;
    const params = { ...areaNameOf(place), day, retry };
    const reply = await request(path, { params, headers: UNCACHED, signal });
    const { sample, loading } = reply.coverage;
    const saved = await loadHistory(placeKey(place), sample);
    return { ...resultOf(reply, saved?.area ?? {}), loading };
  },
  enabled: Boolean(place) && cost !== 'savedCopy',
  staleTime: Infinity,
  refetchInterval: ({ state }) =>
    isFillingIn(state) && askAgainMs(state.dataUpdateCount + state.errorUpdateCount),
});

/** The AreaStorms of a town or ZIP, with its gaps filled from the saved copy. */
export const areaStormsQuery = (place, visit) =>
  visitQuery('/area', place, visit, undefined, (reply, saved) =>
    areaStormsOf(reply, Date.now(), saved.storms),
  );

/** The StreetDay of a visit's storm day. With no `place` it asks nothing. */
export const streetDayQuery = (place, visit) =>
  visitQuery('/area/streets', place, visit, visit.stormDay, (reply, saved) =>
    streetDayOf(reply, Date.now(), saved.day),
  );
