import { DAY_MS, HOUR_MS } from '../../../core/dates.js';
import { Refusal, unavailable } from '../../errors.js';
import { boundedQueue } from '../../queue.js';
import { UpstreamError } from '../../upstream.js';
import { timedCache } from '../timedCache.js';
import { noForecastHere, readForecast, readPoint, readStations } from './nwsReplies.js';

// Two tries at each of two requests in a row stay within what the app will wait.
const LIMITS = { maxBytes: 1024 * 1024, timeoutMs: 4000 };

/** Two decimals is about a kilometre: finer than the forecast grid, and too coarse for a house. */
const roughPoint = ({ lat, lon }) => `${Number(lat.toFixed(2))},${Number(lon.toFixed(2))}`;

/** The National Weather Service's forecasts, cached by grid square. */
export function openNws({ upstream, clock }) {
  // The warnings come from the same API, and must not be locked out by a rush of forecasts.
  const inTurn = boundedQueue({
    name: 'forecasts',
    atOnce: 4,
    maxWaiting: 100,
    busyMessage: 'Too many forecasts are being fetched. Try again in a moment.',
  });

  async function ask(path, read) {
    try {
      return read(await inTurn(() => upstream.json(`https://api.weather.gov/${path}`, LIMITS)));
    } catch (error) {
      if (error instanceof Refusal) throw error;
      if (error.status === 404 && read === readPoint) throw noForecastHere();
      const cause =
        error instanceof UpstreamError
          ? error
          : new Error('api.weather.gov sent an unreadable reply');
      throw unavailable("The forecast isn't available right now.", { cause });
    }
  }

  // When the API fails, the last good answer serves, and the API is asked again next time.
  function cached({ max, ttl, path, read, isLess }) {
    async function load(key, held) {
      const fresh = await ask(path(key), read);
      return held && isLess?.(fresh, held) ? held : fresh;
    }
    const cache = timedCache(clock, { max, ttl, load, noDeleteOnFetchRejection: true });
    return (key) =>
      cache
        .fetch(key)
        .catch((error) => cache.peek(key, { allowStale: true }) ?? Promise.reject(error));
  }

  const gridAt = cached({
    max: 10_000,
    ttl: DAY_MS,
    path: (point) => `points/${point}`,
    read: readPoint,
  });
  return {
    gridAt: (point) => gridAt(roughPoint(point)),
    forecastFor: cached({
      max: 1000,
      ttl: HOUR_MS,
      path: (grid) => `gridpoints/${grid}/forecast`,
      read: readForecast,
      isLess: (fresh, held) => fresh.issuedAt < held.issuedAt && held.issuedAt <= clock(),
    }),
    stationsNear: cached({
      max: 1000,
      ttl: DAY_MS,
      path: (grid) => `gridpoints/${grid}/stations`,
      read: readStations,
      isLess: (fresh) => fresh.length === 0,
    }),
  };
}
