import { distanceMi } from './geo.js';
import { ARIZONA, CENTRAL, EASTERN, MOUNTAIN, PACIFIC, STATE_BY_CODE } from './states.js';

/**
 * The National Weather Service forecast offices of the lower 48 and DC. Many serve parts of several
 * states: `state` is that of the city in the name. `zone` is the one that most of the office's
 * counties keep, and the point is near the middle of its area.
 * @type {{ code: string, name: string, state: string, zone: string, lat: number, lon: number }[]}
 */
export const OFFICES = [
  ['ABQ', 'Albuquerque', 'NM', MOUNTAIN, 35.1, -106],
  ['ABR', 'Aberdeen', 'SD', CENTRAL, 45.1, -99.2],
  ['AKQ', 'Wakefield', 'VA', EASTERN, 37.2, -77],
  ['ALY', 'Albany', 'NY', EASTERN, 42.8, -73.9],
  ['AMA', 'Amarillo', 'TX', CENTRAL, 35.9, -101.5],
  ['APX', 'Gaylord', 'MI', EASTERN, 45, -84.7],
  ['ARX', 'La Crosse', 'WI', CENTRAL, 43.8, -91.4],
  ['BGM', 'Binghamton', 'NY', EASTERN, 42.2, -75.9],
  ['BIS', 'Bismarck', 'ND', CENTRAL, 47.4, -101.4],
  ['BMX', 'Birmingham', 'AL', CENTRAL, 33, -86.7],
  ['BOI', 'Boise', 'ID', MOUNTAIN, 43.4, -116.9],
  ['BOU', 'Denver/Boulder', 'CO', MOUNTAIN, 40, -104.5],
  ['BOX', 'Boston/Norton', 'MA', EASTERN, 42.1, -71.8],
  ['BRO', 'Brownsville', 'TX', CENTRAL, 26.7, -98.3],
  ['BTV', 'Burlington', 'VT', EASTERN, 44.4, -73.5],
  ['BUF', 'Buffalo', 'NY', EASTERN, 43, -77.5],
  ['BYZ', 'Billings', 'MT', MOUNTAIN, 45.8, -107.4],
  ['CAE', 'Columbia', 'SC', EASTERN, 33.8, -81.2],
  ['CAR', 'Caribou', 'ME', EASTERN, 45.9, -68.7],
  ['CHS', 'Charleston', 'SC', EASTERN, 32.5, -81],
  ['CLE', 'Cleveland', 'OH', EASTERN, 41.2, -81.9],
  ['CRP', 'Corpus Christi', 'TX', CENTRAL, 28.1, -98.2],
  ['CTP', 'State College', 'PA', EASTERN, 40.8, -77.7],
  ['CYS', 'Cheyenne', 'WY', MOUNTAIN, 42, -105],
  ['DDC', 'Dodge City', 'KS', CENTRAL, 37.9, -100.2],
  ['DLH', 'Duluth', 'MN', CENTRAL, 47.1, -92.5],
  ['DMX', 'Des Moines', 'IA', CENTRAL, 42, -93.7],
  ['DTX', 'Detroit', 'MI', EASTERN, 42.9, -83.5],
  ['DVN', 'Quad Cities', 'IA', CENTRAL, 41.5, -91],
  ['EAX', 'Kansas City', 'MO', CENTRAL, 39.5, -93.9],
  ['EKA', 'Eureka', 'CA', PACIFIC, 40.3, -123.4],
  ['EPZ', 'El Paso', 'TX', MOUNTAIN, 32.4, -106.9],
  ['EWX', 'Austin/San Antonio', 'TX', CENTRAL, 29.7, -98.9],
  ['FFC', 'Atlanta/Peachtree City', 'GA', EASTERN, 33.3, -83.9],
  ['FGF', 'Fargo/Grand Forks', 'ND', CENTRAL, 47.7, -96.8],
  ['FGZ', 'Flagstaff', 'AZ', ARIZONA, 35.4, -111.1],
  ['FSD', 'Sioux Falls', 'SD', CENTRAL, 43.5, -97],
  ['FWD', 'Dallas/Fort Worth', 'TX', CENTRAL, 32.4, -97.1],
  ['GGW', 'Glasgow', 'MT', MOUNTAIN, 47.9, -106.2],
  ['GID', 'Hastings', 'NE', CENTRAL, 40.4, -98.7],
  ['GJT', 'Grand Junction', 'CO', MOUNTAIN, 39, -108.4],
  ['GLD', 'Goodland', 'KS', CENTRAL, 39.4, -101.5],
  ['GRB', 'Green Bay', 'WI', CENTRAL, 45, -88.9],
  ['GRR', 'Grand Rapids', 'MI', EASTERN, 43.1, -85.4],
  ['GSP', 'Greenville-Spartanburg', 'SC', EASTERN, 35.2, -82.1],
  ['GYX', 'Portland/Gray', 'ME', EASTERN, 44.2, -70.8],
  ['HGX', 'Houston/Galveston', 'TX', CENTRAL, 30, -95.7],
  ['HNX', 'Fresno/Hanford', 'CA', PACIFIC, 36.3, -119.3],
  ['HUN', 'Huntsville', 'AL', CENTRAL, 34.7, -86.8],
  ['ICT', 'Wichita', 'KS', CENTRAL, 37.9, -97.2],
  ['ILM', 'Wilmington', 'NC', EASTERN, 34.2, -79],
  ['ILN', 'Cincinnati/Wilmington', 'OH', EASTERN, 39.5, -83.9],
  ['ILX', 'Lincoln', 'IL', CENTRAL, 39.9, -89],
  ['IND', 'Indianapolis', 'IN', EASTERN, 39.6, -86.4],
  ['IWX', 'Northern Indiana', 'IN', EASTERN, 41.3, -85.5],
  ['JAN', 'Jackson', 'MS', CENTRAL, 32.5, -90.2],
  ['JAX', 'Jacksonville', 'FL', EASTERN, 30.5, -82.2],
  ['JKL', 'Jackson', 'KY', EASTERN, 37.4, -83.6],
  ['KEY', 'Key West', 'FL', EASTERN, 24.71, -81.09],
  ['LBF', 'North Platte', 'NE', CENTRAL, 41.9, -100.7],
  ['LCH', 'Lake Charles', 'LA', CENTRAL, 30.5, -93],
  ['LIX', 'New Orleans/Baton Rouge', 'LA', CENTRAL, 30.3, -90.4],
  ['LKN', 'Elko', 'NV', PACIFIC, 40.2, -116.2],
  ['LMK', 'Louisville', 'KY', EASTERN, 37.7, -85.7],
  ['LOT', 'Chicago', 'IL', CENTRAL, 41.5, -88.3],
  ['LOX', 'Los Angeles', 'CA', PACIFIC, 34.7, -119.4],
  ['LSX', 'St. Louis', 'MO', CENTRAL, 38.8, -90.8],
  ['LUB', 'Lubbock', 'TX', CENTRAL, 33.9, -101.5],
  ['LWX', 'Baltimore/Washington', 'DC', EASTERN, 38.9, -78],
  ['LZK', 'Little Rock', 'AR', CENTRAL, 35, -92.4],
  ['MAF', 'Midland/Odessa', 'TX', CENTRAL, 31.4, -103.1],
  ['MEG', 'Memphis', 'TN', CENTRAL, 35.2, -89.5],
  ['MFL', 'Miami', 'FL', EASTERN, 26.2, -80.8],
  ['MFR', 'Medford', 'OR', PACIFIC, 42.5, -122],
  ['MHX', 'Newport/Morehead City', 'NC', EASTERN, 35.3, -77],
  ['MKX', 'Milwaukee', 'WI', CENTRAL, 43.2, -89],
  ['MLB', 'Melbourne', 'FL', EASTERN, 28.2, -81.1],
  ['MOB', 'Mobile', 'AL', CENTRAL, 31.3, -87.6],
  ['MPX', 'Twin Cities', 'MN', CENTRAL, 45, -93.8],
  ['MQT', 'Marquette', 'MI', EASTERN, 46.4, -87.8],
  ['MRX', 'Knoxville/Morristown', 'TN', EASTERN, 36, -83.7],
  ['MSO', 'Missoula', 'MT', MOUNTAIN, 46.8, -114.5],
  ['MTR', 'San Francisco Bay Area', 'CA', PACIFIC, 37.3, -121.8],
  ['OAX', 'Omaha', 'NE', CENTRAL, 41.4, -96.6],
  ['OHX', 'Nashville', 'TN', CENTRAL, 35.9, -86.6],
  ['OKX', 'New York/Upton', 'NY', EASTERN, 41.2, -73.4],
  ['OTX', 'Spokane', 'WA', PACIFIC, 47.7, -118.2],
  ['OUN', 'Norman', 'OK', CENTRAL, 35.2, -98.2],
  ['PAH', 'Paducah', 'KY', CENTRAL, 37.4, -88.7],
  ['PBZ', 'Pittsburgh', 'PA', EASTERN, 40.4, -80.3],
  ['PDT', 'Pendleton', 'OR', PACIFIC, 45.4, -119.7],
  ['PHI', 'Philadelphia/Mount Holly', 'PA', EASTERN, 40, -75.2],
  ['PIH', 'Pocatello', 'ID', MOUNTAIN, 43.4, -112.9],
  ['PQR', 'Portland', 'OR', PACIFIC, 45.1, -122.8],
  ['PSR', 'Phoenix', 'AZ', ARIZONA, 33.3, -113.5],
  ['PUB', 'Pueblo', 'CO', MOUNTAIN, 37.9, -104.6],
  ['RAH', 'Raleigh', 'NC', EASTERN, 35.7, -79],
  ['REV', 'Reno', 'NV', PACIFIC, 39.8, -119.2],
  ['RIW', 'Riverton', 'WY', MOUNTAIN, 43.2, -108.8],
  ['RLX', 'Charleston', 'WV', EASTERN, 38.6, -81.4],
  ['RNK', 'Blacksburg', 'VA', EASTERN, 37.1, -80.2],
  ['SEW', 'Seattle', 'WA', PACIFIC, 47.7, -122.5],
  ['SGF', 'Springfield', 'MO', CENTRAL, 37.4, -93.1],
  ['SGX', 'San Diego', 'CA', PACIFIC, 33.7, -116.9],
  ['SHV', 'Shreveport', 'LA', CENTRAL, 32.6, -93.9],
  ['SJT', 'San Angelo', 'TX', CENTRAL, 31.6, -100.1],
  ['SLC', 'Salt Lake City', 'UT', MOUNTAIN, 39.5, -112.1],
  ['STO', 'Sacramento', 'CA', PACIFIC, 39.2, -121.4],
  ['TAE', 'Tallahassee', 'FL', EASTERN, 30.8, -84.5],
  ['TBW', 'Tampa Bay', 'FL', EASTERN, 27.9, -82.1],
  ['TFX', 'Great Falls', 'MT', MOUNTAIN, 47.2, -111.2],
  ['TOP', 'Topeka', 'KS', CENTRAL, 39.1, -96.4],
  ['TSA', 'Tulsa', 'OK', CENTRAL, 35.8, -95.2],
  ['TWC', 'Tucson', 'AZ', ARIZONA, 32.3, -110.7],
  ['UNR', 'Rapid City', 'SD', MOUNTAIN, 44.3, -103],
  ['VEF', 'Las Vegas', 'NV', PACIFIC, 36.3, -115.6],
].map(([code, name, state, zone, lat, lon]) => ({ code, name, state, zone, lat, lon }));

export const OFFICE_BY_CODE = new Map(OFFICES.map((office) => [office.code, office]));

export const officeLabel = ({ name, state }) => `${name}, ${state}`;

/** By the middle of their areas, so the first need not be the one that serves the point. */
export const officesNear = (point, count) =>
  [...OFFICES].sort((a, b) => distanceMi(a, point) - distanceMi(b, point)).slice(0, count);

const wordsOf = (text) => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

/** Offices by name, keeping those in whose code, name or state each typed word starts a word. */
export function findOffices(text) {
  const typed = wordsOf(text);
  return OFFICES.filter(({ code, name, state }) => {
    const words = wordsOf(`${code} ${name} ${state} ${STATE_BY_CODE.get(state).name}`);
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  }).sort((a, b) => a.name.localeCompare(b.name));
}
