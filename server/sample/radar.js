import { HOUR_MS } from '../../core/dates.js';
import { ECHO_SCALE } from '../../core/echoScale.js';
import { FRAME_MS } from '../weather/radar/mosaic.js';
import { radarListFile, radarPicture } from './weatherFiles.js';

/** Where a line of storms passes every few hours, so that live radar always has one to show. */
const STORMY_SPOTS = [
  { lat: 35.3, lon: -97.5 },
  { lat: 38.2, lon: -96.2 },
  { lat: 32.6, lon: -98.6 },
];
const LINE_EVERY_MS = 3 * HOUR_MS;
/** Each cell of a line: its degrees north of the spot, and its strongest echo in dBZ. */
const LINE = [
  [-0.75, 46],
  [-0.45, 54],
  [0, 60],
  [0.35, 50],
  [0.7, 55],
];
const DEGREES_AN_HOUR = { lat: 0.12, lon: 0.45 };
/** A storm grows for this long, and takes as long to fade. */
const HALF_LIFE_MS = 2.5 * HOUR_MS;
const CELLS_ACROSS = { core: 30, rain: 60 };
const RAIN_DBZ = 36;

const indexOf = (dbz) => Math.round(2 * (dbz + 32.5));

const colorAt = (index) =>
  ECHO_SCALE.findLast(({ fromDbz }) => indexOf(fromDbz) <= index)?.color ?? '#000000';

const PALETTE = Buffer.from(
  Array.from({ length: 256 }, (_, index) => colorAt(index).slice(1)).join(''),
  'hex',
);

/** A storm that is at its height over a point at `peakAt`: its core, and its rain downwind. */
function discsOf({ lat, lon, dbz, peakAt }, time) {
  const strength = 1 - ((time - peakAt) / HALF_LIFE_MS) ** 2;
  if (strength <= 0.2) return [];
  const disc = (hoursAhead, peak, radius) => {
    const hours = (time - peakAt) / HOUR_MS + hoursAhead;
    return {
      lat: lat + hours * DEGREES_AN_HOUR.lat,
      lon: lon + hours * DEGREES_AN_HOUR.lon,
      index: indexOf(peak * (0.6 + 0.4 * strength)),
      radius: Math.round(radius * strength),
    };
  };
  return [disc(0, dbz, CELLS_ACROSS.core), disc(0.3, RAIN_DBZ, CELLS_ACROSS.rain)];
}

/** The storms on radar at a time: the passing lines, and one over each sample report. */
export function sampleStorms(time, reportsBetween) {
  const lastLine = time - (time % LINE_EVERY_MS);
  const passing = [lastLine, lastLine + LINE_EVERY_MS].flatMap((peakAt) =>
    STORMY_SPOTS.flatMap(({ lat, lon }) =>
      LINE.map(([north, dbz]) => ({ lat: lat + north, lon: lon + north / 2, dbz, peakAt })),
    ),
  );
  const reported = reportsBetween({ from: time - HALF_LIFE_MS, to: time + HALF_LIFE_MS }).map(
    ({ lat, lon, sizeIn, occurredAtUtc }) => ({
      ...{ lat, lon, dbz: 55 + 4 * (sizeIn ?? 0) },
      peakAt: Date.parse(occurredAtUtc),
    }),
  );
  return [...passing, ...reported].flatMap((storm) => discsOf(storm, time));
}

/** A worker's task. */
export const drawStorms = (storms) => radarPicture(storms, { palette: PALETTE });

export function sampleFrameList(start, end) {
  const times = [];
  for (let time = Date.parse(start); time < Date.parse(end); time += FRAME_MS) times.push(time);
  return radarListFile(times);
}
