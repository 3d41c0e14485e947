import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS } from '../core/dates.js';
import { tempDir } from './tempDir.js';

export const WARNINGS_PATH = 'api.weather.gov/alerts/active';

const EVENTS = {
  TO: 'Tornado Warning',
  SV: 'Severe Thunderstorm Warning',
  FF: 'Flash Flood Warning',
};
let made = 0;

/**
 * One message as api.weather.gov sends it, sent at `at` and ending `minutes` later.
 * @param {string} vtec like "NEW.KOUN.SV.W.0012"
 */
export function alertMessage(vtec, { at, minutes = 45, productClass = 'O', tags, ...fields }) {
  const ends = new Date(at + minutes * MINUTE_MS).toISOString();
  return {
    id: `urn:oid:test.${(made += 1)}`,
    status: 'Actual',
    messageType: vtec.startsWith('NEW') ? 'Alert' : 'Update',
    event: EVENTS[vtec.split('.')[2]],
    sent: new Date(at).toISOString(),
    ends,
    expires: ends,
    references: [],
    areaDesc: 'Cleveland, OK',
    description: 'A severe storm was near Norman, moving\neast.\n\nHAZARD...Golf ball size hail.',
    instruction: 'Move to an interior room.',
    parameters: { VTEC: [`/${productClass}.${vtec}.000000T0000Z-000000T0000Z/`], ...tags },
    ...fields,
  };
}

export const alertsReply = (messages) => ({
  type: 'FeatureCollection',
  features: messages.map((properties) => ({ type: 'Feature', geometry: null, properties })),
});

/** State, office, county and its code. Nye County is split between two offices. */
export const COUNTIES = [
  ['OK', 'OUN', 'Cleveland', '40027'],
  ['OK', 'OUN', 'Oklahoma', '40109'],
  ['OK', 'TSA', 'Tulsa', '40143'],
  ['CO', 'BOU', 'Denver', '08031'],
  ['AZ', 'PSR', 'Maricopa', '04013'],
  ['GA', 'FFC', 'Fulton', '13121'],
  ['NV', 'LKN', 'Nye', '32023'],
  ['NV', 'VEF', 'Nye', '32023'],
];

export const countyFileText = (counties = COUNTIES) =>
  counties
    .map(([state, office, name, fips]) =>
      [state, '001', office, name, `${state}001`, name, fips, 'C', 'cc', 35, -97].join('|'),
    )
    .map((line) => `${line}\r\n`)
    .join('');

export function writeCountyFile(text = countyFileText()) {
  const file = join(tempDir(), 'bp01ja24.dbx');
  writeFileSync(file, text);
  return file;
}

/** Stand-in replies for the page that lists the county-to-office file, and for the file. */
export const countyFileReplies = (text = countyFileText(), name = 'bp01ja24.dbx') => ({
  'www.weather.gov/gis/ZoneCounty': `<a href="/source/gis/Shapefiles/County/${name}">${name}</a>`,
  [`www.weather.gov/source/gis/Shapefiles/County/${name}`]: text,
});
