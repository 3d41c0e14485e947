import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { countyFileText } from '../server/sample/alertFiles.js';
import { tempDir } from './tempDir.js';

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

export function writeCountyFile(text = countyFileText(COUNTIES)) {
  const file = join(tempDir(), 'bp01ja24.dbx');
  writeFileSync(file, text);
  return file;
}

/** Fake replies for the page that lists the county-to-office file, and for the file. */
export const countyFileReplies = (text = countyFileText(COUNTIES), name = 'bp01ja24.dbx') => ({
  'www.weather.gov/gis/ZoneCounty': `<a href="/source/gis/Shapefiles/County/${name}">${name}</a>`,
  [`www.weather.gov/source/gis/Shapefiles/County/${name}`]: text,
});
