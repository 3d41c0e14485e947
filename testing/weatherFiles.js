// Our own small files in the formats of the weather feeds, and stand-in replies that serve them.
import { DAY_MS, HOUR_MS, addDays, utcDateOf } from '../core/dates.js';
import { stormDayStart } from '../core/stormDay.js';
import { FRAME_MS, MOSAIC, utcStamp, frameTimeOf } from '../server/weather/radar/mosaic.js';
import { writePalettePng } from '../server/weather/radar/palettePng.js';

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
    VALID: utcStamp(start),
    EXPIRE: utcStamp(start + DAY_MS),
    ISSUE: utcStamp(start - 6 * HOUR_MS),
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

/** Green through yellow to red, with the index itself as blue so that a test can read it back. */
const RADAR_PALETTE = Buffer.from(
  Array.from({ length: 256 }, (_, index) => [
    Math.min(255, Math.max(0, (index - 100) * 6)),
    Math.min(220, Math.max(0, (190 - index) * 5)),
    index,
  ]).flat(),
);

/**
 * A national radar picture. Each storm is `{ lat, lon, index, radius }`: a disc, `radius` cells
 * across each way, that has the palette index `index` at its centre and fades toward its edge.
 */
export function radarPicture(storms, { width, height } = MOSAIC) {
  const scanlines = new Uint8Array((width + 1) * height);
  for (const { lat, lon, index, radius = 0 } of storms) {
    const column = Math.round((lon + 126) / 0.005);
    const row = Math.round((50 - lat) / 0.005);
    for (let down = -radius; down <= radius; down += 1) {
      for (let across = -radius; across <= radius; across += 1) {
        const out = Math.hypot(across, down) / (radius || 1);
        if (out > 1) continue;
        scanlines[(row + down) * (width + 1) + 1 + column + across] = index - Math.floor(out * 80);
      }
    }
  }
  return writePalettePng({ width, height, palette: RADAR_PALETTE, scanlines });
}

export const RADAR_LIST_PATH = 'mesonet.agron.iastate.edu/json/radar';

export const radarPath = (time) =>
  `mesonet.agron.iastate.edu/archive/data/${utcDateOf(time).replaceAll('-', '/')}/GIS/uscomp/n0q_${utcStamp(time)}.png`;

/** `picture` at every five-minute step from `from` to `to` but those in `without`, and their list. */
export function radarReplies(picture, { from, to, without = [] }) {
  const times = [];
  for (let time = frameTimeOf(from); time <= to; time += FRAME_MS) {
    if (!without.includes(time)) times.push(time);
  }
  function list(request, response) {
    const query = new URLSearchParams(request.url.split('?')[1]);
    const scans = times
      .filter(
        (time) => time >= Date.parse(query.get('start')) && time < Date.parse(query.get('end')),
      )
      .map((time) => ({ ts: `${new Date(time).toISOString().slice(0, 16)}Z` }));
    response.end(JSON.stringify({ scans }));
  }
  return {
    [RADAR_LIST_PATH]: list,
    ...Object.fromEntries(times.map((time) => [radarPath(time), picture])),
  };
}

/** The web-mercator tile that holds a point, and the point's pixel in it. */
export function tileAt({ lat, lon }, z) {
  const across = ((lon + 180) / 360) * 2 ** z;
  const down =
    (0.5 - Math.log(Math.tan(((45 + lat / 2) * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z;
  const [x, y] = [Math.floor(across), Math.floor(down)];
  return { z, x, y, column: Math.floor((across - x) * 256), row: Math.floor((down - y) * 256) };
}

export const GRID_PATH = 'api.weather.gov/gridpoints/OUN/100,85';

const centralTime = (time) => `${new Date(time - 5 * HOUR_MS).toISOString().slice(0, 19)}-05:00`;

/**
 * A forecast issued at `issuedAt` in Central Daylight Time: 14 half-days that change at six, of
 * which the first is under way. Highs count up from 80 and lows from 60.
 */
export function forecastFile(issuedAt, summaries = ['Sunny', 'Mostly Clear']) {
  const halfDay = 12 * HOUR_MS;
  const firstStart = Math.floor((issuedAt - 11 * HOUR_MS) / halfDay) * halfDay + 11 * HOUR_MS;
  const periods = Array.from({ length: 14 }, (_, at) => {
    const start = firstStart + at * halfDay;
    const isDaytime = new Date(start).getUTCHours() === 11;
    return {
      name: 'Not a date',
      startTime: centralTime(Math.max(start, issuedAt)),
      endTime: centralTime(start + halfDay),
      isDaytime,
      temperature: (isDaytime ? 80 : 60) + at,
      temperatureUnit: 'F',
      probabilityOfPrecipitation: { unitCode: 'wmoUnit:percent', value: at * 5 },
      shortForecast: summaries[at % summaries.length],
    };
  });
  return { properties: { updateTime: new Date(issuedAt).toISOString(), periods } };
}

/** `stations` maps an identifier to its distance in kilometres. */
export const stationsFile = (stations) => ({
  features: Object.entries(stations).map(([stationIdentifier, km]) => ({
    properties: {
      stationIdentifier,
      name: `${stationIdentifier} Airport`,
      distance: { unitCode: 'wmoUnit:m', value: km * 1000 },
    },
  })),
});

export const pointPath = ({ lat, lon }) =>
  `api.weather.gov/points/${Number(lat.toFixed(2))},${Number(lon.toFixed(2))}`;

export const forecastReplies = (point, issuedAt, summaries) => ({
  [pointPath(point)]: {
    properties: { gridId: 'OUN', gridX: 100, gridY: 85, timeZone: 'America/Chicago' },
  },
  [`${GRID_PATH}/forecast`]: forecastFile(issuedAt, summaries),
  [`${GRID_PATH}/stations`]: stationsFile({ KNOT: 2, KOUN: 4, KOKC: 25 }),
});

const BULLETIN_HOURS = { nbe: [24, 192], nbx: [204, 264] };

/** A model bulletin in which every high is 70, every low 50, and the chance of rain 30%. */
export function bulletinFile(bulletin, cycle, stations = ['KOUN']) {
  const [first, last] = BULLETIN_HOURS[bulletin];
  const hours = Array.from({ length: (last - first) / 12 + 1 }, (_, at) => first + at * 12);
  const isDay = (hour) => new Date(cycle + hour * HOUR_MS).getUTCHours() === 0;
  const row = (name, valueAt) =>
    ` ${name} ${hours.map((hour) => String(valueAt(hour)).padStart(3) + (isDay(hour) ? ' ' : '|')).join('')}`;
  const [year, month, day] = utcDateOf(cycle).split('-').map(Number);
  const issued = `${month}/${String(day).padStart(2, '0')}/${year}  ${utcStamp(cycle).slice(8)} UTC`;
  const block = (station) => [
    ` ${station}    NBM  ${bulletin.toUpperCase()} GUIDANCE    ${issued}`,
    row('FHR', (hour) => hour),
    row('TXN', (hour) => (isDay(hour) ? 70 : 50)),
    row('TMP', () => 60),
    row('SKY', () => 40),
    row('P12', () => 30),
    '',
  ];
  return ['1', ...stations.flatMap(block)].join('\n');
}

export const NOMADS = 'nomads.ncep.noaa.gov/pub/data/nccf/com/blend/prod';

export function bulletinPath(bulletin, cycle, source = NOMADS) {
  const [date, hour] = [utcStamp(cycle).slice(0, 8), utcStamp(cycle).slice(8, 10)];
  return `${source}/blend.${date}/${hour}/text/blend_${bulletin}tx.t${hour}z`;
}

export const bulletinReplies = (cycle, { stations, source } = {}) =>
  Object.fromEntries(
    Object.keys(BULLETIN_HOURS).map((bulletin) => [
      bulletinPath(bulletin, cycle, source),
      bulletinFile(bulletin, cycle, stations),
    ]),
  );
