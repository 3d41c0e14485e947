import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { HOUR_MS, MINUTE_MS, daysBetween } from '../../../core/dates.js';
import { RADIANS } from '../../../core/geo.js';
import { everydayName } from '../../../core/hailSizes.js';
import { polygonsContain, polygonsOf } from '../../../core/polygons.js';
import { seededRandom } from '../../../core/random.js';
import { stateOfCounty } from '../../../core/states.js';
import { FIRST_STORM_DAY, stormDayStart } from '../../../core/stormDay.js';

const NORMAN = { lat: 35.2226, lon: -97.4395 };
const OKLAHOMA_TOWNS = [
  [35.47, -97.52],
  [36.15, -95.99],
  [34.61, -98.39],
  [36.4, -97.88],
  [35.33, -96.93],
];
/** Storms gather around these, each in a season that peaks on the given day of the year. */
// prettier-ignore
const REGIONS = [
  [35.47, -97.52, 130], [36.15, -95.99, 130], [32.78, -96.8, 115], [30.27, -97.74, 110],
  [33.58, -101.86, 140], [35.22, -101.83, 150], [37.69, -97.34, 140], [39.1, -94.58, 140],
  [41.26, -95.93, 160], [39.74, -104.99, 170], [38.83, -104.82, 180], [44.08, -103.23, 185],
  [44.95, -93.09, 180], [41.59, -93.62, 160], [38.63, -90.2, 125], [41.6, -88.2, 160],
  [46.81, -100.78, 190], [34.75, -92.29, 100], [32.3, -90.18, 85], [33.75, -84.39, 110],
  [36.16, -86.78, 110], [39.96, -83, 155], [35.23, -80.84, 140], [40.27, -76.88, 175],
].map(([lat, lon, peakDay]) => ({ lat, lon, peakDay }));

const SIZES = [0.75, 0.88, 1, 1, 1, 1.25, 1.5, 1.75, 1.75, 2, 2.5, 2.75, 3, 4];
const WITNESSES = [
  ['Trained Spotter', 'A trained spotter'],
  ['Public', 'A resident'],
  ['Emergency Manager', 'An emergency manager'],
  ['Storm Chaser', 'A storm chaser'],
];
const DAMAGE = [
  'Large tree limbs were blown down',
  'Power lines were down',
  'A shed lost its roof',
];
const MILES_A_DEGREE = 69;

const atlas = createRequire(import.meta.url)('us-atlas/counties-10m.json');
const COUNTIES = feature(atlas, atlas.objects.counties)
  .features.map(({ id, properties, geometry }) => ({
    county: properties.name,
    state: stateOfCounty(id),
    polygons: polygonsOf(geometry),
  }))
  .filter(({ state, polygons }) => state && polygons.length);
const countiesByDegree = new Map();

function countyAt(point) {
  const [lat, lon] = [Math.round(point.lat), Math.round(point.lon)];
  const isClose = ({ polygons: [[[corner]]] }) => Math.hypot(corner[0] - lon, corner[1] - lat) < 2;
  const key = `${lat},${lon}`;
  if (!countiesByDegree.has(key)) countiesByDegree.set(key, COUNTIES.filter(isClose));
  return countiesByDegree.get(key).find(({ polygons }) => polygonsContain(polygons, point));
}

const pick = (random, choices) => choices[Math.floor(random() * choices.length)];
const spread = (random, reach) => (random() + random() - 1) * reach;

const moved = ({ lat, lon }, northMi, eastMi) => ({
  lat: lat + northMi / MILES_A_DEGREE,
  lon: lon + eastMi / MILES_A_DEGREE / Math.cos(lat * RADIANS),
});

function observation(random, strength, mustBeHail) {
  const kind = mustBeHail ? 0 : random();
  const none = { sizeIn: null, windMph: null, reporter: 'Emergency Manager' };
  if (kind > 0.97)
    return { ...none, type: 'tornado', comment: 'A brief tornado crossed open fields.' };
  if (kind > 0.7) {
    const windMph = 58 + Math.round(random() * strength * 35);
    return { ...none, type: 'wind', windMph, comment: `${pick(random, DAMAGE)}.` };
  }
  const sizeIn = SIZES[Math.floor(strength * (0.3 + 0.7 * random()) * SIZES.length)];
  const [reporter, witness] = pick(random, WITNESSES);
  const seen = `${witness} reported hail of ${everydayName(sizeIn)} size.`;
  return { ...none, type: 'hail', sizeIn, reporter, comment: random() < 0.6 ? seen : '' };
}

function summaryOf(reports) {
  const largest = Math.max(...reports.map(({ sizeIn }) => sizeIn));
  const has = (type) => reports.some((report) => report.type === type);
  return [
    'Thunderstorms formed along a front in warm, humid air and moved east.',
    `The strongest dropped hail of ${everydayName(largest)} size.`,
    has('wind') && 'Gusts did damage along its path.',
    has('tornado') && 'It also produced a brief tornado.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Reports along a track through `centre`, where there is always hail. One storm in six is at night. */
function swath(random, stormDay, centre) {
  const hour = random() < 1 / 6 ? 17.5 + random() * 4 : 8 + random() * 7;
  const heading = (55 + random() * 60) * RADIANS;
  const strength = 0.2 + 0.8 * random() ** 1.5;
  const reach = 1 + Math.floor(random() * 3 + strength * 3);
  const reports = [];
  for (let step = -reach; step <= reach; step += 1) {
    const along = step * 3;
    const north = along * Math.cos(heading) + spread(random, 1);
    const { lat, lon } = moved(centre, north, along * Math.sin(heading) + spread(random, 1));
    const minutes = Math.round((hour * HOUR_MS) / MINUTE_MS + along * 2);
    const time = stormDayStart(stormDay) + minutes * MINUTE_MS;
    const spot = { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
    reports.push({ ...spot, time, ...observation(random, strength, step === 0) });
    if (random() < 0.08) {
      reports.push({ ...spot, time: time + 4 * MINUTE_MS, ...observation(random, strength, true) });
    }
  }
  const summary = summaryOf(reports);
  return reports.map((report) => ({ ...report, summary }));
}

function stormCentres(random, stormDay, sampleSince) {
  const dayOfYear = daysBetween(`${stormDay.slice(0, 4)}-01-01`, stormDay);
  const season = (peakDay) => 0.02 + Math.exp(-(((dayOfYear - peakDay) / 50) ** 2));
  const around = (point, miles) => moved(point, spread(random, miles), spread(random, miles));
  const unrest = 3 * random() ** 2;
  const centres = REGIONS.filter(({ peakDay }) => random() < 0.07 * unrest * season(peakDay)).map(
    (region) => around(region, random() < 0.4 ? 10 : 70),
  );
  if (random() < 0.022 * season(125)) centres.push(around(NORMAN, 4));

  // From a month before the folder was made, Oklahoma is kept busy, so the demo has recent storms.
  const age = daysBetween(sampleSince, stormDay) + 1;
  if (age >= -30) {
    const [lat, lon] = pick(random, OKLAHOMA_TOWNS);
    if (age % 2 === 0) centres.push(around({ lat, lon }, 15));
    if (age % 6 === 0) centres.push(around(NORMAN, 1));
    if (age % 3 === 0) centres.push(around(pick(random, REGIONS), 40));
  }
  return centres;
}

/** What only a final report has is left out of a preliminary one. */
function windDetails(random, report, preliminary) {
  if (report.type === 'wind') return { windBasis: random() < 0.25 ? 'measured' : 'estimated' };
  if (report.type === 'hail' || preliminary) return {};
  const strength = random() ** 2;
  const miles = 0.5 + strength * 8;
  const { lat, lon } = moved(report, miles * (0.2 + random() * 0.5), miles * 0.8);
  const [endLat, endLon] = [lat, lon].map((degrees) => Number(degrees.toFixed(4)));
  return { rating: `EF${Math.floor(strength * 4)}`, endLat, endLon };
}

/** The made-up reports of one storm day, the same whenever they are asked for. */
export function sampleReports(stormDay, sampleSince, preliminary = false) {
  const random = seededRandom(Math.imul(daysBetween(FIRST_STORM_DAY, stormDay) + 1, 0x2545f491));
  return stormCentres(random, stormDay, sampleSince)
    .flatMap((centre) => swath(random, stormDay, centre))
    .flatMap((report, index) => {
      const { county, state } = countyAt(report) ?? {};
      if (!state) return [];
      const id = `sample-${stormDay}-${index}`;
      const origin = { id, county, state, source: 'sample', preliminary, recordNumber: null };
      const summary = preliminary ? null : report.summary;
      return [{ ...report, ...origin, summary, ...windDetails(random, report, preliminary) }];
    });
}
