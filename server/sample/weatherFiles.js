// Writers of small files in the formats of the weather feeds, for the demo and the tests.
import { DAY_MS, HOUR_MS, utcDateOf } from '../../core/dates.js';
import { stormDayStart } from '../../core/stormDay.js';
import { writePng } from '../tiles/png.js';
import { MOSAIC, utcStamp } from '../weather/radar/mosaic.js';

const FILLS = ['#66A366', '#FFE066', '#FFA366', '#E06666'];
const STROKES = ['#005500', '#DDAA00', '#FF6600', '#CC0000'];

/**
 * A Storm Prediction Center outlook. `areas` maps a label ("SLGT", "0.15") to a polygon; with none
 * it is the no-risk file.
 */
export function outlookFile(stormDay, areas = {}, issuedAt) {
  const start = stormDayStart(stormDay);
  const times = {
    VALID: utcStamp(start),
    EXPIRE: utcStamp(start + DAY_MS),
    ISSUE: utcStamp(issuedAt ?? start - 6 * HOUR_MS),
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
export function radarPicture(storms, options) {
  const { width, height, palette = RADAR_PALETTE } = { ...MOSAIC, ...options };
  const scanlines = new Uint8Array((width + 1) * height);
  for (const { lat, lon, index, radius = 0 } of storms) {
    const column = Math.round((lon + 126) / 0.005);
    const row = Math.round((50 - lat) / 0.005);
    for (let down = -radius; down <= radius; down += 1) {
      for (let across = -radius; across <= radius; across += 1) {
        const out = Math.hypot(across, down) / (radius || 1);
        if (out > 1) continue;
        const cell = (row + down) * (width + 1) + 1 + column + across;
        scanlines[cell] = Math.max(scanlines[cell], index - Math.floor(out * 80));
      }
    }
  }
  return writePng({ width, height, palette, scanlines });
}

export const radarListFile = (times) => ({
  scans: times.map((time) => ({ ts: `${new Date(time).toISOString().slice(0, 16)}Z` })),
});

/** Highs count up from 80, lows from 60 and the chance of rain from 0, so that each can be told. */
export const countingWeather =
  (summaries = ['Sunny', 'Mostly Clear']) =>
  (at, isDaytime) => ({
    temperatureF: (isDaytime ? 80 : 60) + at,
    precipChance: at * 5,
    summary: summaries[at % summaries.length],
  });

/**
 * A forecast issued at `issuedAt`, by default in Central Daylight Time: 14 half-days that change at
 * six, of which the first is under way.
 */
export function forecastFile(issuedAt, { hoursBehind = 5, weatherOf = countingWeather() } = {}) {
  const halfDay = 12 * HOUR_MS;
  const dawn = (6 + hoursBehind) * HOUR_MS;
  const firstStart = Math.floor((issuedAt - dawn) / halfDay) * halfDay + dawn;
  const localTime = (time) =>
    `${new Date(time - hoursBehind * HOUR_MS).toISOString().slice(0, 19)}-0${hoursBehind}:00`;
  const periods = Array.from({ length: 14 }, (_, at) => {
    const start = firstStart + at * halfDay;
    const isDaytime = start % DAY_MS === dawn;
    const { temperatureF, precipChance, summary } = weatherOf(at, isDaytime);
    return {
      name: 'Not a date',
      startTime: localTime(Math.max(start, issuedAt)),
      endTime: localTime(start + halfDay),
      isDaytime,
      temperature: temperatureF,
      temperatureUnit: 'F',
      probabilityOfPrecipitation: { unitCode: 'wmoUnit:percent', value: precipChance },
      shortForecast: summary,
    };
  });
  return { properties: { updateTime: new Date(issuedAt).toISOString(), periods } };
}

/** `stations` maps an identifier to its distance in kilometres. */
export const stationsFile = (stations, town) => ({
  features: Object.entries(stations).map(([stationIdentifier, km]) => ({
    properties: {
      stationIdentifier,
      name: `${town ?? stationIdentifier} Airport`,
      distance: { unitCode: 'wmoUnit:m', value: km * 1000 },
    },
  })),
});

const BULLETIN_HOURS = { nbe: [24, 192], nbx: [204, 264] };

const steadyWeather = (station, hours, isDaytime) => ({
  temperatureF: isDaytime ? 70 : 50,
  precipChance: 30,
  cloudCover: 40,
});

/** A model bulletin. `weatherOf` gives the half-day that ends some hours after the cycle. */
export function bulletinFile(bulletin, cycle, stations = ['KOUN'], weatherOf = steadyWeather) {
  const [first, last] = BULLETIN_HOURS[bulletin];
  const hours = Array.from({ length: (last - first) / 12 + 1 }, (_, at) => first + at * 12);
  const isDay = (hour) => new Date(cycle + hour * HOUR_MS).getUTCHours() === 0;
  const row = (name, valueAt) =>
    ` ${name} ${hours.map((hour) => String(valueAt(hour)).padStart(3) + (isDay(hour) ? ' ' : '|')).join('')}`;
  const [year, month, day] = utcDateOf(cycle).split('-').map(Number);
  const issued = `${month}/${String(day).padStart(2, '0')}/${year}  ${utcStamp(cycle).slice(8)} UTC`;
  const figure = (station, name) => (hour) => weatherOf(station, hour, isDay(hour))[name];
  const block = (station) => [
    ` ${station}    NBM  ${bulletin.toUpperCase()} GUIDANCE    ${issued}`,
    row('FHR', (hour) => hour),
    row('TXN', figure(station, 'temperatureF')),
    row('TMP', () => 60),
    row('SKY', figure(station, 'cloudCover')),
    row('P12', figure(station, 'precipChance')),
    '',
  ];
  return ['1', ...stations.flatMap(block)].join('\n');
}
