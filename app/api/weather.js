import { MINUTE_MS } from '../../core/dates.js';
import { API_URL, UNCACHED, request } from './client';
import { fetchTown } from './geocode';

// These wait for the backend to ask an agency.
const SLOW_MS = 30_000;

// A hundred metres is fine enough, and a wandering fix then asks nothing new.
export const roundedPoint = ({ lat, lon }) => ({
  lat: Number(lat.toFixed(3)),
  lon: Number(lon.toFixed(3)),
});

const polled = (path, params, minutes, options) => ({
  queryKey: [path, params],
  queryFn: ({ signal }) => request(path, { params, signal, ...options }),
  refetchInterval: minutes * MINUTE_MS,
});

export const outlookQuery = ({ kind, day }) => polled('/outlook', { kind, day }, 5);

export const hailRiskQuery = (point) => polled('/hail-risk', roundedPoint(point), 5);

export const forecastQuery = (point) =>
  polled('/forecast', roundedPoint(point), 30, { timeout: SLOW_MS });

export const townQuery = (point) => ({
  queryKey: ['town', point && roundedPoint(point)],
  queryFn: () => fetchTown(roundedPoint(point)),
  enabled: point !== null,
  staleTime: Infinity,
});

export const stormDaysQuery = (limit) => polled('/storm-days', { limit }, 5);

/** The live frames, or those `around` a time. */
export const radarFramesQuery = (around) =>
  polled('/radar/frames', { around }, 1, { timeout: SLOW_MS });

// A phone's map draws nothing for a failed tile and tells no one, so these say if tiles can be drawn.
const tileCheck = (path, params, minutes, options) => ({
  ...polled(path, params, minutes, { headers: UNCACHED, ...options }),
  meta: { followsSignal: true },
});

export const radarFrameQuery = (time) =>
  tileCheck('/radar/frame', { t: time }, 1, { timeout: SLOW_MS });

export const swathDayQuery = (day) => tileCheck('/radar/hail/day', { day }, 5);

const TILE = 'z={z}&x={x}&y={y}';

export const radarTileTemplate = (time) => `${API_URL}/radar?t=${time}&${TILE}`;

export const swathTileTemplate = (day) => `${API_URL}/radar/hail?day=${day}&${TILE}`;
