// Replies of /area and /area/streets, for the phone's tests.
import { FIRST_RADAR_DAY } from '../core/radarHail.js';

export const TOWN = {
  label: 'Norman, OK',
  lat: 35.2226,
  lon: -97.4395,
  precision: 'city',
  state: 'OK',
};

const about = (through) => ({
  label: TOWN.label,
  zips: ['73069', '73071'],
  rangeCount: 400,
  bounds: { south: 35.15, north: 35.3, west: -97.55, east: -97.3 },
  coverage: { finalThrough: through, preliminaryThrough: null, gaps: [], sample: false },
  radar: { from: FIRST_RADAR_DAY, through, gaps: [] },
});

const timeOn = (stormDay) => ({
  occurredAtUtc: `${stormDay}T22:00:00.000Z`,
  localDate: stormDay,
  localTimeLabel: '5:00 PM CDT',
});

export const areaDay = (stormDay, { reportMax = null, radarMax = null, radarShare = 0 }) => ({
  stormDay,
  radarMax,
  radarShare,
  reportMax,
  preliminary: false,
  reports: reportMax ? [{ ...timeOn(stormDay), sizeIn: reportMax }] : [],
});

/** With no gap up to the storm day `through`. */
export const areaReply = (through, fields) => ({
  ...about(through),
  days: [],
  lesserDays: [],
  zone: 'America/Chicago',
  ...fields,
});

export const hitStreet = (name, inches, fields) => ({
  name,
  zip: '73071',
  from: 100,
  to: 499,
  inches,
  lat: 35.23,
  lon: -97.4,
  ...fields,
});

export const streetsReply = (stormDay, { streets = [], sizes = [], ...fields } = {}) => ({
  ...about(stormDay),
  stormDay,
  streets,
  streetCount: streets.length,
  truncated: false,
  reports: sizes.map((sizeIn, index) => ({
    ...timeOn(stormDay),
    id: `report-${index}`,
    type: 'hail',
    stormDay,
    sizeIn,
    windMph: null,
    lat: TOWN.lat + 0.03 * index,
    lon: TOWN.lon + 0.03,
    county: 'Cleveland',
    state: 'OK',
    comment: '',
  })),
  ...fields,
});
