// Our own small files in the formats of the weather feeds, and stand-in replies that serve them.
import { DAY_MS, HOUR_MS, addDays } from '../core/dates.js';
import { stormDayStart } from '../core/stormDay.js';

const stampOf = (time) => new Date(time).toISOString().slice(0, 16).replace(/\D/g, '');

/** A GeoJSON polygon's coordinates: a square that reaches `degrees` each way from a point. */
export const squareAround = ({ lat, lon }, degrees) => [
  [
    [lon - degrees, lat - degrees],
    [lon + degrees, lat - degrees],
    [lon + degrees, lat + degrees],
    [lon - degrees, lat + degrees],
    [lon - degrees, lat - degrees],
  ],
];

const FILLS = ['#66A366', '#FFE066', '#FFA366', '#E06666'];
const STROKES = ['#005500', '#DDAA00', '#FF6600', '#CC0000'];

/**
 * A Storm Prediction Center outlook. `areas` maps a label ("SLGT", "0.15") to a polygon; with none
 * it is the no-risk file.
 */
export function outlookFile(stormDay, areas = {}) {
  const start = stormDayStart(stormDay);
  const times = {
    VALID: stampOf(start),
    EXPIRE: stampOf(start + DAY_MS),
    ISSUE: stampOf(start - 6 * HOUR_MS),
  };
  const feature = (geometry, properties) => ({
    type: 'Feature',
    geometry,
    properties: { ...times, ...properties },
  });
  const features = Object.entries(areas).map(([LABEL, polygon], at) =>
    feature(
      { type: 'MultiPolygon', coordinates: [polygon] },
      { DN: at + 2, LABEL, fill: FILLS[at], stroke: STROKES[at] },
    ),
  );
  const noRisk = feature(
    { type: 'GeometryCollection', geometries: [] },
    { DN: 0, LABEL: '', fill: '', stroke: '' },
  );
  return { type: 'FeatureCollection', features: features.length > 0 ? features : [noRisk] };
}

export const outlookPath = (day, kind) =>
  `www.spc.noaa.gov/products/outlook/day${day}otlk_${kind}.lyr.geojson`;

/** All five outlook files: day 1 is `stormDay` with these areas, and the later days are quiet. */
export const outlookReplies = (stormDay, { severe, hail } = {}) => ({
  [outlookPath(1, 'cat')]: outlookFile(stormDay, severe),
  [outlookPath(2, 'cat')]: outlookFile(addDays(stormDay, 1)),
  [outlookPath(3, 'cat')]: outlookFile(addDays(stormDay, 2)),
  [outlookPath(1, 'hail')]: outlookFile(stormDay, hail),
  [outlookPath(2, 'hail')]: outlookFile(addDays(stormDay, 1)),
});
