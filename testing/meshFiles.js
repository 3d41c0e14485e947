// MRMS MESH files as NOAA writes them, from a few patches of hail.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { GRID, columnAt, rowAt } from '../server/mesh/grid.js';
import { dayFile, gridUrl } from '../server/mesh/source.js';
import { writePng } from '../server/tiles/png.js';
import { sharedData } from './sharedData.js';
import { tempDir } from './tempDir.js';

export const NO_HAIL = -1;
export const NO_COVERAGE = -3;

const PARAMETER_BY_MINUTES = { 1440: 34, 60: 30 };
const FAINT_MM = 5;
const TIME_AT = 28;

function section(number, length, write) {
  const bytes = Buffer.alloc(length);
  bytes.writeUInt32BE(length);
  bytes[4] = number;
  write(bytes);
  return bytes;
}

/** Rows are filtered against the row above, so all but the patches is zero and packs to nothing. */
function picture(patches, background, bits) {
  const size = bits / 8;
  const stride = GRID.width * size + 1;
  const blank = Buffer.alloc(stride);
  const put = (line, column, mm) =>
    line.writeUIntBE(Math.round((mm - NO_COVERAGE) * 10), 1 + column * size, size);
  for (let column = 0; column < GRID.width; column += 1) put(blank, column, background);
  const lines = new Map();
  for (const { lat, lon, mm, reach = 0 } of patches) {
    for (let row = rowAt(lat) - reach; row <= rowAt(lat) + reach; row += 1) {
      if (!lines.has(row)) lines.set(row, Buffer.from(blank));
      for (let step = -reach; step <= reach; step += 1)
        put(lines.get(row), columnAt(lon) + step, mm);
    }
  }
  const scanlines = Buffer.alloc(stride * GRID.height);
  for (let row = 0; row < GRID.height; row += 1) {
    if (row > 0 && !lines.has(row) && !lines.has(row - 1)) scanlines[row * stride] = 2;
    else scanlines.set(lines.get(row) ?? blank, row * stride);
  }
  return writePng({ format: `${bits}-bit grey`, ...GRID, scanlines });
}

/** A copy of a message with another time, such as a recorded one as the storm day of a test. */
function endingAt(message, endsAt) {
  const [year, ...rest] = new Date(endsAt).toISOString().split(/\D/, 6).map(Number);
  const copy = Buffer.from(message);
  copy.writeUInt16BE(year, TIME_AT);
  copy.set(rest, TIME_AT + 2);
  return copy;
}

/**
 * A GRIB2 message. With no patches it is a constant field, which is quickest to write and to read.
 * @param {object} grid
 * @param {number} grid.endsAt
 * @param {{ lat: number, lon: number, mm: number, reach?: number }[]} [grid.patches] squares that
 *   reach so many cells each way, later ones on top. See hailCore: a lone cell is a false echo
 */
export function meshMessage({
  endsAt,
  minutes = 1440,
  parameter = PARAMETER_BY_MINUTES[minutes],
  patches = [],
  background = NO_HAIL,
  bits = patches.length ? 16 : 0,
}) {
  const data = bits ? picture(patches, background, bits) : Buffer.alloc(0);
  const micro = (degrees) => Math.round(degrees * 1e6);
  const body = Buffer.concat([
    section(1, 21, (bytes) => bytes.writeUInt16BE(161, 5)),
    section(3, 72, (bytes) => {
      const { width, height, north, west, step } = GRID;
      const numbers = {
        6: width * height,
        30: width,
        34: height,
        46: micro(north),
        50: micro(west + 360),
        55: micro(north - (height - 1) * step),
        59: micro(west + 360 + (width - 1) * step),
        63: micro(step),
        67: micro(step),
      };
      for (const [at, value] of Object.entries(numbers)) bytes.writeUInt32BE(value, Number(at));
      bytes[54] = 48;
    }),
    section(4, 34, (bytes) => bytes.set([3, parameter], 9)),
    section(5, 21, (bytes) => {
      bytes.writeUInt32BE(GRID.width * GRID.height, 5);
      bytes.writeUInt16BE(41, 9);
      bytes.writeFloatBE((bits ? NO_COVERAGE : background) * 10, 11);
      bytes.set([0, 1, bits], 17);
    }),
    section(6, 6, (bytes) => (bytes[5] = 255)),
    section(7, 5 + data.length, (bytes) => bytes.set(data, 5)),
    Buffer.from('7777'),
  ]);
  const head = Buffer.concat([Buffer.from('GRIB'), Buffer.from([0, 0, 209, 2]), Buffer.alloc(8)]);
  head.writeBigUInt64BE(BigInt(head.length + body.length), 8);
  return endingAt(Buffer.concat([head, body]), endsAt);
}

/** Patches for hail of `inches` that reaches so many cells each way, inside the echo of a storm. */
export const hailCore = ({ lat, lon, inches, reach = 0 }) => [
  { lat, lon, mm: FAINT_MM, reach: reach + 2 },
  { lat, lon, mm: inches * 25.4, reach },
];

/** For a fake agency's replies: the gzipped file at NOAA's address for it. */
export const meshReply = (grid, message = meshMessage(grid)) => ({
  [meshPath(grid)]: gzipSync(message),
});

/** Replies with one message as the file of each of some storm days. */
export const meshDayReplies = (stormDays, message = meshMessage({ endsAt: 0 })) =>
  Object.assign(
    {},
    ...stormDays.map(dayFile).map((file) => meshReply(file, endingAt(message, file.endsAt))),
  );

/** The bucket's listing, as S3 gives it, of the files among `replies`. */
export const meshListing = (replies) => ({
  'noaa-mrms-pds.s3.amazonaws.com/'(request, response) {
    const prefix = new URLSearchParams(request.url.split('?')[1]).get('prefix');
    const contents = Object.keys(replies)
      .map((path) => path.slice(path.indexOf('/') + 1))
      .filter((key) => key.startsWith(prefix))
      .map((key) => `<Contents><Key>${key}</Key></Contents>`);
    response.end(`<?xml version="1.0"?><ListBucketResult>${contents.join('')}</ListBucketResult>`);
  },
});

export const meshPath = ({ minutes = 1440, endsAt }) =>
  gridUrl({ minutes, endsAt }).replace('https://', '');

/**
 * Writes a file for each storm day, and gives the folder, for `import`.
 * @param {Record<string, { lat: number, lon: number, inches: number, reach?: number }[]>} coresByDay
 *   the cell at a core's point has `inches`, and a later core lies on top of an earlier one
 */
export function writeMeshFolder(coresByDay, dir = tempDir()) {
  for (const [stormDay, cores] of Object.entries(coresByDay)) {
    const layers = cores.map(hailCore);
    const patches = [...layers.map(([echo]) => echo), ...layers.map(([, hail]) => hail)];
    const [[path, bytes]] = Object.entries(meshReply({ ...dayFile(stormDay), patches }));
    writeFileSync(join(dir, path.split('/').at(-1)), bytes);
  }
  return dir;
}

const RECORDED_STAMPS = { '2024-02-27': '20240228-100000', '2025-05-17': '20250518-000000' };
export const RECORDED_DAYS = Object.keys(RECORDED_STAMPS);

/** A real 24-hour message as that storm day's. Each in truth ends some hours before 12Z. */
export function recordedGrid(stormDay) {
  const file = sharedData(`mesh/MRMS_MESH_Max_1440min_00.50_${RECORDED_STAMPS[stormDay]}.grib2`);
  return endingAt(readFileSync(file), dayFile(stormDay).endsAt);
}
