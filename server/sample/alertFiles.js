// Writers of small files in the formats of the alert feeds, for the demo and the tests.
import { MINUTE_MS } from '../../core/dates.js';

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

/** Each county is its state, office, name and code. */
export const countyFileText = (counties) =>
  counties
    .map(([state, office, name, fips]) =>
      [state, '001', office, name, `${state}001`, name, fips, 'C', 'cc', 35, -97].join('|'),
    )
    .map((line) => `${line}\r\n`)
    .join('');
