// Fake replies for the weather feeds.
import { addDays, utcDateOf } from '../core/dates.js';
import {
  bulletinFile,
  countingWeather,
  forecastFile,
  outlookFile,
  radarListFile,
  stationsFile,
} from '../server/sample/weatherFiles.js';
import { FRAME_MS, utcStamp, frameTimeOf } from '../server/weather/radar/mosaic.js';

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
    const [start, end] = [query.get('start'), query.get('end')].map(Date.parse);
    response.end(
      JSON.stringify(radarListFile(times.filter((time) => time >= start && time < end))),
    );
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

export const pointPath = ({ lat, lon }) =>
  `api.weather.gov/points/${Number(lat.toFixed(2))},${Number(lon.toFixed(2))}`;

export const forecastReplies = (point, issuedAt, summaries) => ({
  [pointPath(point)]: {
    properties: { gridId: 'OUN', gridX: 100, gridY: 85, timeZone: 'America/Chicago' },
  },
  [`${GRID_PATH}/forecast`]: forecastFile(issuedAt, { weatherOf: countingWeather(summaries) }),
  [`${GRID_PATH}/stations`]: stationsFile({ KNOT: 2, KOUN: 4, KOKC: 25 }),
});

const NOMADS = 'nomads.ncep.noaa.gov/pub/data/nccf/com/blend/prod';

export function bulletinPath(bulletin, cycle, source = NOMADS) {
  const [date, hour] = [utcStamp(cycle).slice(0, 8), utcStamp(cycle).slice(8, 10)];
  return `${source}/blend.${date}/${hour}/text/blend_${bulletin}tx.t${hour}z`;
}

export const bulletinReplies = (cycle, { stations, source } = {}) =>
  Object.fromEntries(
    ['nbe', 'nbx'].map((bulletin) => [
      bulletinPath(bulletin, cycle, source),
      bulletinFile(bulletin, cycle, stations),
    ]),
  );
