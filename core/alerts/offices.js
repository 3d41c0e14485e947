import { distanceMi } from '../geo.js';
import { ARIZONA, CENTRAL, EASTERN, MOUNTAIN, PACIFIC, STATE_BY_CODE } from '../states.js';

const pointOf = ([lat, lon]) => ({ lat, lon });

/**
 * The National Weather Service forecast offices of the lower 48 and DC. `zone` is the one that most
 * of the office's counties keep, and `middle` is near the middle of its area. `town` is the first in
 * its name, unless the row ends with another, and `state` is that town's.
 * @type {{ code: string, name: string, state: string, zone: string,
 *   middle: { lat: number, lon: number }, town: { label: string, lat: number, lon: number } }[]}
 */
export const OFFICES = [
  ['ABQ', 'Albuquerque', 'NM', MOUNTAIN, [35.1, -106], [35.08, -106.65]],
  ['ABR', 'Aberdeen', 'SD', CENTRAL, [45.1, -99.2], [45.46, -98.49]],
  ['AKQ', 'Wakefield', 'VA', EASTERN, [37.2, -77], [36.97, -76.99]],
  ['ALY', 'Albany', 'NY', EASTERN, [42.8, -73.9], [42.65, -73.76]],
  ['AMA', 'Amarillo', 'TX', CENTRAL, [35.9, -101.5], [35.22, -101.83]],
  ['APX', 'Gaylord', 'MI', EASTERN, [45, -84.7], [45.03, -84.67]],
  ['ARX', 'La Crosse', 'WI', CENTRAL, [43.8, -91.4], [43.8, -91.24]],
  ['BGM', 'Binghamton', 'NY', EASTERN, [42.2, -75.9], [42.1, -75.92]],
  ['BIS', 'Bismarck', 'ND', CENTRAL, [47.4, -101.4], [46.81, -100.78]],
  ['BMX', 'Birmingham', 'AL', CENTRAL, [33, -86.7], [33.52, -86.8]],
  ['BOI', 'Boise', 'ID', MOUNTAIN, [43.4, -116.9], [43.61, -116.2]],
  ['BOU', 'Denver/Boulder', 'CO', MOUNTAIN, [40, -104.5], [39.74, -104.98]],
  ['BOX', 'Boston/Norton', 'MA', EASTERN, [42.1, -71.8], [42.36, -71.06]],
  ['BRO', 'Brownsville', 'TX', CENTRAL, [26.7, -98.3], [25.9, -97.5]],
  ['BTV', 'Burlington', 'VT', EASTERN, [44.4, -73.5], [44.48, -73.21]],
  ['BUF', 'Buffalo', 'NY', EASTERN, [43, -77.5], [42.89, -78.88]],
  ['BYZ', 'Billings', 'MT', MOUNTAIN, [45.8, -107.4], [45.78, -108.5]],
  ['CAE', 'Columbia', 'SC', EASTERN, [33.8, -81.2], [34, -81.03]],
  ['CAR', 'Caribou', 'ME', EASTERN, [45.9, -68.7], [46.86, -68.01]],
  ['CHS', 'Charleston', 'SC', EASTERN, [32.5, -81], [32.78, -79.93]],
  ['CLE', 'Cleveland', 'OH', EASTERN, [41.2, -81.9], [41.5, -81.7]],
  ['CRP', 'Corpus Christi', 'TX', CENTRAL, [28.1, -98.2], [27.8, -97.4]],
  ['CTP', 'State College', 'PA', EASTERN, [40.8, -77.7], [40.79, -77.86]],
  ['CYS', 'Cheyenne', 'WY', MOUNTAIN, [42, -105], [41.14, -104.82]],
  ['DDC', 'Dodge City', 'KS', CENTRAL, [37.9, -100.2], [37.75, -100.02]],
  ['DLH', 'Duluth', 'MN', CENTRAL, [47.1, -92.5], [46.78, -92.11]],
  ['DMX', 'Des Moines', 'IA', CENTRAL, [42, -93.7], [41.6, -93.61]],
  ['DTX', 'Detroit', 'MI', EASTERN, [42.9, -83.5], [42.33, -83.05]],
  ['DVN', 'Quad Cities', 'IA', CENTRAL, [41.5, -91], [41.52, -90.58], 'Davenport'],
  ['EAX', 'Kansas City', 'MO', CENTRAL, [39.5, -93.9], [39.1, -94.58]],
  ['EKA', 'Eureka', 'CA', PACIFIC, [40.3, -123.4], [40.8, -124.16]],
  ['EPZ', 'El Paso', 'TX', MOUNTAIN, [32.4, -106.9], [31.76, -106.49]],
  ['EWX', 'Austin/San Antonio', 'TX', CENTRAL, [29.7, -98.9], [30.27, -97.74]],
  ['FFC', 'Atlanta/Peachtree City', 'GA', EASTERN, [33.3, -83.9], [33.75, -84.39]],
  ['FGF', 'Fargo/Grand Forks', 'ND', CENTRAL, [47.7, -96.8], [46.88, -96.79]],
  ['FGZ', 'Flagstaff', 'AZ', ARIZONA, [35.4, -111.1], [35.2, -111.65]],
  ['FSD', 'Sioux Falls', 'SD', CENTRAL, [43.5, -97], [43.55, -96.7]],
  ['FWD', 'Dallas/Fort Worth', 'TX', CENTRAL, [32.4, -97.1], [32.78, -96.81]],
  ['GGW', 'Glasgow', 'MT', MOUNTAIN, [47.9, -106.2], [48.2, -106.64]],
  ['GID', 'Hastings', 'NE', CENTRAL, [40.4, -98.7], [40.59, -98.39]],
  ['GJT', 'Grand Junction', 'CO', MOUNTAIN, [39, -108.4], [39.06, -108.55]],
  ['GLD', 'Goodland', 'KS', CENTRAL, [39.4, -101.5], [39.35, -101.71]],
  ['GRB', 'Green Bay', 'WI', CENTRAL, [45, -88.9], [44.52, -88.02]],
  ['GRR', 'Grand Rapids', 'MI', EASTERN, [43.1, -85.4], [42.96, -85.67]],
  ['GSP', 'Greenville-Spartanburg', 'SC', EASTERN, [35.2, -82.1], [34.85, -82.39], 'Greenville'],
  ['GYX', 'Portland/Gray', 'ME', EASTERN, [44.2, -70.8], [43.66, -70.26]],
  ['HGX', 'Houston/Galveston', 'TX', CENTRAL, [30, -95.7], [29.76, -95.36]],
  ['HNX', 'Fresno/Hanford', 'CA', PACIFIC, [36.3, -119.3], [36.75, -119.77]],
  ['HUN', 'Huntsville', 'AL', CENTRAL, [34.7, -86.8], [34.73, -86.59]],
  ['ICT', 'Wichita', 'KS', CENTRAL, [37.9, -97.2], [37.69, -97.34]],
  ['ILM', 'Wilmington', 'NC', EASTERN, [34.2, -79], [34.23, -77.94]],
  ['ILN', 'Cincinnati/Wilmington', 'OH', EASTERN, [39.5, -83.9], [39.13, -84.51]],
  ['ILX', 'Lincoln', 'IL', CENTRAL, [39.9, -89], [40.15, -89.36]],
  ['IND', 'Indianapolis', 'IN', EASTERN, [39.6, -86.4], [39.77, -86.16]],
  ['IWX', 'Northern Indiana', 'IN', EASTERN, [41.3, -85.5], [41.68, -86.25], 'South Bend'],
  ['JAN', 'Jackson', 'MS', CENTRAL, [32.5, -90.2], [32.3, -90.18]],
  ['JAX', 'Jacksonville', 'FL', EASTERN, [30.5, -82.2], [30.33, -81.66]],
  ['JKL', 'Jackson', 'KY', EASTERN, [37.4, -83.6], [37.55, -83.38]],
  ['KEY', 'Key West', 'FL', EASTERN, [24.71, -81.09], [24.56, -81.78]],
  ['LBF', 'North Platte', 'NE', CENTRAL, [41.9, -100.7], [41.12, -100.77]],
  ['LCH', 'Lake Charles', 'LA', CENTRAL, [30.5, -93], [30.21, -93.2]],
  ['LIX', 'New Orleans/Baton Rouge', 'LA', CENTRAL, [30.3, -90.4], [29.95, -90.08]],
  ['LKN', 'Elko', 'NV', PACIFIC, [40.2, -116.2], [40.83, -115.76]],
  ['LMK', 'Louisville', 'KY', EASTERN, [37.7, -85.7], [38.25, -85.76]],
  ['LOT', 'Chicago', 'IL', CENTRAL, [41.5, -88.3], [41.85, -87.65]],
  ['LOX', 'Los Angeles', 'CA', PACIFIC, [34.7, -119.4], [34.05, -118.24]],
  ['LSX', 'St. Louis', 'MO', CENTRAL, [38.8, -90.8], [38.63, -90.2]],
  ['LUB', 'Lubbock', 'TX', CENTRAL, [33.9, -101.5], [33.58, -101.86]],
  ['LWX', 'Baltimore/Washington', 'DC', EASTERN, [38.9, -78], [38.9, -77.04], 'Washington'],
  ['LZK', 'Little Rock', 'AR', CENTRAL, [35, -92.4], [34.75, -92.29]],
  ['MAF', 'Midland/Odessa', 'TX', CENTRAL, [31.4, -103.1], [32, -102.08]],
  ['MEG', 'Memphis', 'TN', CENTRAL, [35.2, -89.5], [35.15, -90.05]],
  ['MFL', 'Miami', 'FL', EASTERN, [26.2, -80.8], [25.77, -80.19]],
  ['MFR', 'Medford', 'OR', PACIFIC, [42.5, -122], [42.33, -122.88]],
  ['MHX', 'Newport/Morehead City', 'NC', EASTERN, [35.3, -77], [34.79, -76.86]],
  ['MKX', 'Milwaukee', 'WI', CENTRAL, [43.2, -89], [43.04, -87.91]],
  ['MLB', 'Melbourne', 'FL', EASTERN, [28.2, -81.1], [28.08, -80.61]],
  ['MOB', 'Mobile', 'AL', CENTRAL, [31.3, -87.6], [30.69, -88.04]],
  ['MPX', 'Twin Cities', 'MN', CENTRAL, [45, -93.8], [44.98, -93.26], 'Minneapolis'],
  ['MQT', 'Marquette', 'MI', EASTERN, [46.4, -87.8], [46.54, -87.4]],
  ['MRX', 'Knoxville/Morristown', 'TN', EASTERN, [36, -83.7], [35.96, -83.92]],
  ['MSO', 'Missoula', 'MT', MOUNTAIN, [46.8, -114.5], [46.87, -113.99]],
  [
    'MTR',
    'San Francisco Bay Area',
    'CA',
    PACIFIC,
    [37.3, -121.8],
    [37.77, -122.42],
    'San Francisco',
  ],
  ['OAX', 'Omaha', 'NE', CENTRAL, [41.4, -96.6], [41.26, -95.94]],
  ['OHX', 'Nashville', 'TN', CENTRAL, [35.9, -86.6], [36.17, -86.78]],
  ['OKX', 'New York/Upton', 'NY', EASTERN, [41.2, -73.4], [40.71, -74.01]],
  ['OTX', 'Spokane', 'WA', PACIFIC, [47.7, -118.2], [47.66, -117.43]],
  ['OUN', 'Norman', 'OK', CENTRAL, [35.2, -98.2], [35.22, -97.44]],
  ['PAH', 'Paducah', 'KY', CENTRAL, [37.4, -88.7], [37.08, -88.6]],
  ['PBZ', 'Pittsburgh', 'PA', EASTERN, [40.4, -80.3], [40.44, -80]],
  ['PDT', 'Pendleton', 'OR', PACIFIC, [45.4, -119.7], [45.67, -118.79]],
  ['PHI', 'Philadelphia/Mount Holly', 'PA', EASTERN, [40, -75.2], [39.95, -75.16]],
  ['PIH', 'Pocatello', 'ID', MOUNTAIN, [43.4, -112.9], [42.87, -112.45]],
  ['PQR', 'Portland', 'OR', PACIFIC, [45.1, -122.8], [45.52, -122.68]],
  ['PSR', 'Phoenix', 'AZ', ARIZONA, [33.3, -113.5], [33.45, -112.07]],
  ['PUB', 'Pueblo', 'CO', MOUNTAIN, [37.9, -104.6], [38.25, -104.61]],
  ['RAH', 'Raleigh', 'NC', EASTERN, [35.7, -79], [35.77, -78.64]],
  ['REV', 'Reno', 'NV', PACIFIC, [39.8, -119.2], [39.53, -119.81]],
  ['RIW', 'Riverton', 'WY', MOUNTAIN, [43.2, -108.8], [43.02, -108.38]],
  ['RLX', 'Charleston', 'WV', EASTERN, [38.6, -81.4], [38.35, -81.63]],
  ['RNK', 'Blacksburg', 'VA', EASTERN, [37.1, -80.2], [37.23, -80.41]],
  ['SEW', 'Seattle', 'WA', PACIFIC, [47.7, -122.5], [47.61, -122.33]],
  ['SGF', 'Springfield', 'MO', CENTRAL, [37.4, -93.1], [37.22, -93.3]],
  ['SGX', 'San Diego', 'CA', PACIFIC, [33.7, -116.9], [32.72, -117.16]],
  ['SHV', 'Shreveport', 'LA', CENTRAL, [32.6, -93.9], [32.53, -93.75]],
  ['SJT', 'San Angelo', 'TX', CENTRAL, [31.6, -100.1], [31.46, -100.44]],
  ['SLC', 'Salt Lake City', 'UT', MOUNTAIN, [39.5, -112.1], [40.76, -111.89]],
  ['STO', 'Sacramento', 'CA', PACIFIC, [39.2, -121.4], [38.58, -121.49]],
  ['TAE', 'Tallahassee', 'FL', EASTERN, [30.8, -84.5], [30.44, -84.28]],
  ['TBW', 'Tampa Bay', 'FL', EASTERN, [27.9, -82.1], [27.95, -82.46], 'Tampa'],
  ['TFX', 'Great Falls', 'MT', MOUNTAIN, [47.2, -111.2], [47.5, -111.3]],
  ['TOP', 'Topeka', 'KS', CENTRAL, [39.1, -96.4], [39.05, -95.68]],
  ['TSA', 'Tulsa', 'OK', CENTRAL, [35.8, -95.2], [36.15, -95.99]],
  ['TWC', 'Tucson', 'AZ', ARIZONA, [32.3, -110.7], [32.22, -110.93]],
  ['UNR', 'Rapid City', 'SD', MOUNTAIN, [44.3, -103], [44.08, -103.23]],
  ['VEF', 'Las Vegas', 'NV', PACIFIC, [36.3, -115.6], [36.17, -115.14]],
].map(([code, name, state, zone, middle, townPoint, town = name.split('/')[0]]) => ({
  code,
  name,
  state,
  zone,
  middle: pointOf(middle),
  town: { label: `${town}, ${state}`, ...pointOf(townPoint) },
}));

export const OFFICE_BY_CODE = new Map(OFFICES.map((office) => [office.code, office]));

export const officeLabel = ({ name, state }) => `${name}, ${state}`;

/** By the middle of their areas, so the first need not be the one that serves the point. */
export const officesNear = (point, count) =>
  [...OFFICES]
    .sort((a, b) => distanceMi(a.middle, point) - distanceMi(b.middle, point))
    .slice(0, count);

const wordsOf = (text) => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

/** Offices by name, keeping those in whose code, name or state each typed word starts a word. */
export function findOffices(text) {
  const typed = wordsOf(text);
  return OFFICES.filter(({ code, name, state }) => {
    const words = wordsOf(`${code} ${name} ${state} ${STATE_BY_CODE.get(state).name}`);
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  }).sort((a, b) => a.name.localeCompare(b.name));
}
