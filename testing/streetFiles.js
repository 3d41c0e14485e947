// Street tables of our own, in the Census Bureau's ADDRFEAT format.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { TIGER_YEAR, countyUrl } from '../server/places/streets/census.js';
import { tempDir } from './tempDir.js';

const WIDTHS = {
  FULLNAME: 100,
  LFROMHN: 12,
  LTOHN: 12,
  RFROMHN: 12,
  RTOHN: 12,
  ZIPL: 5,
  ZIPR: 5,
  PARITYL: 1,
  PARITYR: 1,
};
const POLYLINE = 3;
export const BLOCK_DEGREES = 0.002;

/**
 * A block that runs east from a point, with its even numbers on the left, to the north.
 * @param {{ name: string, zip: string, lat: number, lon: number, first?: number }} block holds the
 *   hundred numbers from `first`; any other field replaces the row's own
 */
export const block = ({ name, zip, lat, lon, first = 400, ...fields }) => ({
  FULLNAME: name,
  LFROMHN: first,
  LTOHN: first + 98,
  RFROMHN: first + 1,
  RTOHN: first + 99,
  ZIPL: zip,
  ZIPR: zip,
  line: [
    [lon, lat],
    [lon + BLOCK_DEGREES, lat],
  ],
  ...fields,
});

/** Maple St in Norman, OK (county 40027), from 100 to 599. */
export const NORMAN_BLOCKS = [100, 200, 300, 400, 500].map((first, at) =>
  block({ name: 'Maple St', zip: '73069', lat: 35.2226, lon: -97.446 + at * BLOCK_DEGREES, first }),
);

function dbf(rows, widths) {
  const columns = Object.entries(widths);
  const head = Buffer.alloc(32 * (columns.length + 1) + 1);
  head.writeUInt8(3, 0);
  head.writeUInt32LE(rows.length, 4);
  head.writeUInt16LE(head.length, 8);
  head.writeUInt16LE(
    columns.reduce((sum, [, width]) => sum + width, 1),
    10,
  );
  columns.forEach(([name, width], at) => {
    head.write(name, 32 * (at + 1));
    head.write('C', 32 * (at + 1) + 11);
    head.writeUInt8(width, 32 * (at + 1) + 16);
  });
  head.writeUInt8(0x0d, head.length - 1);
  const cell = (value, width) => Buffer.from(`${value ?? ''}`.padEnd(width)).subarray(0, width);
  const cells = (row) => columns.map(([name, width]) => cell(row[name.toUpperCase()], width));
  return Buffer.concat([
    head,
    ...rows.flatMap((row) => [cell('', 1), ...cells(row)]),
    Buffer.of(0x1a),
  ]);
}

function shp(rows) {
  const records = rows.map(({ line }, at) => {
    const record = Buffer.alloc(56 + 16 * line.length);
    record.writeInt32BE(at + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(POLYLINE, 8);
    record.writeInt32LE(1, 44);
    record.writeInt32LE(line.length, 48);
    line.flat().forEach((degrees, index) => record.writeDoubleLE(degrees, 56 + 8 * index));
    return record;
  });
  const file = Buffer.concat([Buffer.alloc(100), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28);
  file.writeInt32LE(POLYLINE, 32);
  return file;
}

/** The two parts of a shapefile; `columns` are some of ADDRFEAT's, in any letter case. */
export function shapefileParts(rows, columns = Object.keys(WIDTHS)) {
  const widths = Object.fromEntries(columns.map((name) => [name, WIDTHS[name.toUpperCase()]]));
  return { shp: shp(rows), dbf: dbf(rows, widths) };
}

export const zipOfFiles = (files) => Buffer.from(zipSync(files));

/** A county's zip as the Census serves it. */
export function addrfeatZip(fips = '40027', rows = NORMAN_BLOCKS, year = TIGER_YEAR) {
  const parts = shapefileParts(rows);
  const name = `tl_${year}_${fips}_addrfeat`;
  return zipOfFiles({ [`${name}.shp`]: parts.shp, [`${name}.dbf`]: parts.dbf });
}

/** Writes a county's zip into a new folder, and returns its path. */
export function writeAddrfeatZip(fips = '40027', rows = NORMAN_BLOCKS, year = TIGER_YEAR) {
  const file = join(tempDir(), `tl_${year}_${fips}_addrfeat.zip`);
  writeFileSync(file, addrfeatZip(fips, rows, year));
  return file;
}

/** Where a fake agency serves a county's zip. */
export const addrfeatPath = (fips, year) => countyUrl(fips, year).replace('https://', '');
