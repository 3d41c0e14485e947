import { MINUTE_MS } from '../../core/dates.js';
import { roundedTo } from '../../core/place.js';
import { API_URL, UNCACHED, request } from './client';
import { fetchTown } from './geocode';

// These wait for the backend to ask an agency.
const SLOW_MS = 30_000;

// A hundred metres is fine enough, and a wandering fix then asks nothing new.
export const roundedPoint = (point) => roundedTo(3, point);

const polled = (path, params, minutes, options) => ({
  queryKey: [path, params],
  queryFn: ({ signal }) => request(path, { params, signal, ...options }),
  refetchInterval: minutes * MINUTE_MS,
});

export const outlookQuery = ({ kind, day }) => polled('/outlook', { kind, day }, 5);

export const hailRiskQuery = (point) => polled('/hail-risk', roundedPoint(point), 5);

export const forecastQuery = (point) =>
  polled('/forecast', roundedPoint(point), 30, { timeout: SLOW_MS });

/** Its data is null outside the coverage. */
export const townQuery = (point) => ({
  queryKey: ['town', point && roundedPoint(point)],
  queryFn: () =>
    fetchTown(roundedPoint(point)).catch((error) =>
      error.status === 404 ? null : Promise.reject(error),
    ),
  enabled: point !== null,
  staleTime: Infinity,
});

export const stormDaysQuery = (limit) => polled('/storm-days', { limit }, 5);

/** The live frames, or those `around` a time. */
export const radarFramesQuery = (around) =>
  polled('/radar/frames', { around }, 1, { timeout: SLOW_MS });

/**
 * A picture that the map draws as tiles.
 * @typedef {object} TileSource
 * @property {object} check the query that says whether the server has the picture
 * @property {string} urlTemplate
 * @property {(tile: { z, x, y }, signal) => Promise} fetchTile
 */
function tileSource(path, params, { checkPath, minutes, timeout }) {
  const [[name, value]] = Object.entries(params);
  return {
    check: {
      ...polled(checkPath, params, minutes, { headers: UNCACHED, timeout }),
      meta: { followsSignal: true },
    },
    urlTemplate: `${API_URL}${path}?${name}=${value}&z={z}&x={x}&y={y}`,
    fetchTile: (tile, signal) =>
      request(path, {
        params: { ...params, ...tile },
        headers: UNCACHED,
        responseType: 'arraybuffer',
        timeout: SLOW_MS,
        signal,
      }),
  };
}

export const radarTiles = (time) =>
  tileSource('/radar', { t: time }, { checkPath: '/radar/frame', minutes: 1, timeout: SLOW_MS });

export const swathTiles = (day) =>
  tileSource('/radar/hail', { day }, { checkPath: '/radar/hail/day', minutes: 5 });
