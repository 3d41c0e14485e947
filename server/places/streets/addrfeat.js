// The Census Bureau's TIGER/Line address range features: a zipped shapefile for each county.
import { unzipSync } from 'fflate';
// The browser build decodes text natively. The Node one brings a decoder that doubles a county's time.
import shapefile from 'shapefile/dist/shapefile.js';
import { unknownFormat } from '../../errors.js';
import { MAX_ZIP_BYTES } from './census.js';

const MAX_UNZIPPED_BYTES = 4 * MAX_ZIP_BYTES;
const COLUMNS = ['FULLNAME', 'LFROMHN', 'LTOHN', 'RFROMHN', 'RTOHN', 'ZIPL', 'ZIPR'];

function unzipParts(bytes) {
  const start = Buffer.from(bytes.subarray(0, 200)).toString();
  if (/^\s*</.test(start)) throw new Error('it is a web page, not a zip file');
  if (!start.startsWith('PK')) throw new Error('it is not a zip file');
  let total = 0;
  let holdsZips = false;
  const filter = ({ name, originalSize }) => {
    holdsZips ||= /\.zip$/i.test(name);
    // macOS adds a hidden twin of each file.
    const wanted = /(^|[/\\])[^./\\][^/\\]*\.(shp|dbf)$/i.test(name);
    if (wanted) total += originalSize;
    return wanted && total <= MAX_UNZIPPED_BYTES;
  };
  let parts;
  try {
    parts = Object.entries(unzipSync(bytes, { filter }));
  } catch (error) {
    throw new Error(`the zip file is cut off or damaged (${error.message})`, { cause: error });
  }
  if (total > MAX_UNZIPPED_BYTES)
    throw new Error(`it unzips to over ${MAX_UNZIPPED_BYTES / 2 ** 20} MB`);
  if (parts.length > 0) return parts;
  throw unknownFormat(
    holdsZips
      ? 'it holds other zip files: unzip it, and import those'
      : 'it holds no shapefile (.shp and .dbf)',
  );
}

function onlyPart(parts, ending) {
  const found = parts.filter(([name]) => name.toLowerCase().endsWith(ending));
  if (found.length === 1) return found[0];
  throw new Error(`it holds ${found.length} ${ending} files, and a county's zip has exactly one`);
}

/** Both headers state their file's length, and the reader would stop short without a word. */
function checkWhole(shp, dbf) {
  const [shapes, rows] = [shp, dbf].map((part) =>
    Buffer.from(part.buffer, part.byteOffset, part.length),
  );
  const whole =
    shp.length >= 100 &&
    dbf.length >= 32 &&
    shapes.readInt32BE(24) * 2 <= shp.length &&
    rows.readUInt16LE(8) + rows.readUInt32LE(4) * rows.readUInt16LE(10) <= dbf.length;
  if (!whole) throw new Error('the shapefile inside is cut off or damaged');
}

/** Some GIS programs save the columns' names in lower case. */
function findColumns(properties) {
  const names = new Map(Object.keys(properties).map((name) => [name.toUpperCase(), name]));
  const missing = COLUMNS.filter((column) => !names.has(column));
  if (missing.length > 0)
    throw unknownFormat(`it is not an ADDRFEAT file: it has no ${missing.join(', ')}`);
  return names;
}

function toSegment({ properties, geometry }, columns) {
  const field = (column) => properties[columns.get(column)]?.toString();
  const points = {
    LineString: () => geometry.coordinates,
    MultiLineString: () => geometry.coordinates.flat(),
  };
  const sides = ['L', 'R'].map((side) => ({
    side,
    from: field(`${side}FROMHN`),
    to: field(`${side}TOHN`),
    parity: field(`PARITY${side}`),
    zip: field(`ZIP${side}`),
  }));
  return {
    name: field('FULLNAME') ?? '',
    line: points[geometry?.type]?.().map(([lon, lat]) => ({ lat, lon })) ?? [],
    sides: sides.filter(({ from, to }) => from || to),
  };
}

/**
 * Calls `onSegment` with each Segment in a county's zip.
 * @returns {Promise<string>} the shapefile's name
 */
export async function readAddrfeat(bytes, onSegment) {
  const parts = unzipParts(bytes);
  const [name, shp] = onlyPart(parts, '.shp');
  const [, dbf] = onlyPart(parts, '.dbf');
  checkWhole(shp, dbf);
  const damaged = (error) => {
    throw new Error(`the shapefile inside is damaged (${error.message})`);
  };
  const source = await shapefile.open(shp, dbf, { encoding: 'utf-8' }).catch(damaged);
  let columns;
  for (let row; !(row = await source.read().catch(damaged)).done;) {
    columns ??= findColumns(row.value.properties);
    onSegment(toSegment(row.value, columns));
  }
  return name;
}
