// As much of GRIB2 as MRMS uses: one field, on one grid, packed as a PNG. Offsets count from the
// start of a section, and are one less than the WMO manual's octet numbers.
import { endianness } from 'node:os';
import { dateFromParts, isDate } from '../../core/dates.js';
import { unknownFormat } from '../errors.js';
import { readPng } from '../tiles/png.js';
import { GRID } from './grid.js';

const HEAD_BYTES = 16;
const END = '7777';
const LEAST_BYTES = { 1: 21, 3: 72, 4: 11, 5: 21, 6: 6, 7: 5 };
const MINUTES_BY_PRODUCT = { '209.3.34': 1440, '209.3.30': 60 };
const PNG_PACKING = 41;
const NO_BITMAP = 255;
const MICRO = 1e6;

/** GRIB's negative numbers are a sign bit and a magnitude. */
function signed(bytes, at, length) {
  const sign = 2 ** (8 * length - 1);
  const value = bytes.readUIntBE(at, length);
  return value < sign ? value : sign - value;
}

function sectionsOf(bytes) {
  if (bytes.toString('latin1', 0, 4) !== 'GRIB') throw new Error('it is not a GRIB file');
  if (bytes.length < HEAD_BYTES) throw new Error('it is cut short');
  if (bytes[7] !== 2) throw unknownFormat(`it is GRIB edition ${bytes[7]}, not 2`);
  const length = Number(bytes.readBigUInt64BE(8));
  if (bytes.length < length) throw new Error('it is cut short');
  const end = length - END.length;
  if (bytes.toString('latin1', end, length) !== END) throw new Error('it is damaged');
  const sections = {};
  for (let at = HEAD_BYTES; at < end;) {
    const [size, number] = [bytes.readUInt32BE(at), bytes[at + 4]];
    if (size < (LEAST_BYTES[number] ?? 5) || at + size > end) throw new Error('it is damaged');
    if (sections[number]) throw unknownFormat('it holds more than one field');
    sections[number] = bytes.subarray(at, at + size);
    at += size;
  }
  if (Object.keys(LEAST_BYTES).some((number) => !sections[number])) {
    throw new Error('it is damaged');
  }
  if (bytes.length > length) throw unknownFormat('it holds more than one message');
  return sections;
}

function minutesOf(discipline, section) {
  const product = [discipline, section[9], section[10]].join('.');
  if (MINUTES_BY_PRODUCT[product]) return MINUTES_BY_PRODUCT[product];
  throw unknownFormat(`it is product ${product}, not MRMS's 24-hour or 60-minute maximum of MESH`);
}

function timeOf(section) {
  const date = dateFromParts(section.readUInt16BE(12), section[14], section[15]);
  const [hour, minute, second] = section.subarray(16, 19);
  if (!isDate(date) || hour > 23 || minute > 59 || second > 59) {
    throw new Error('its time is not a real one');
  }
  return Date.parse(date) + ((hour * 60 + minute) * 60 + second) * 1000;
}

function checkGrid(section) {
  const [width, height] = [section.readUInt32BE(30), section.readUInt32BE(34)];
  if (width !== GRID.width || height !== GRID.height) {
    throw new Error(`its grid is ${width} x ${height}, not ${GRID.width} x ${GRID.height}`);
  }
  // The files round their angles differently, by a few millionths of a degree.
  const isAt = (at, degrees) => Math.abs(signed(section, at, 4) - degrees * MICRO) < 100;
  const isSteppedAt = (at) => section.readUInt32BE(at) === GRID.step * MICRO;
  const isPlain = section.readUInt16BE(12) === 0 && section[71] === 0;
  const startsRight = isAt(46, GRID.north) && isAt(50, GRID.west + 360);
  if (!(isPlain && startsRight && isSteppedAt(63) && isSteppedAt(67))) {
    throw new Error("its grid is not MRMS's for the lower 48");
  }
}

async function eachRowOfCodes(picture, bits, onRow) {
  // A field that is the same everywhere takes no bits, and has no picture.
  if (bits === 0) {
    const codes = new Uint16Array(GRID.width);
    for (let row = 0; row < GRID.height; row += 1) onRow(codes, row);
    return;
  }
  const { width, height, eachRow } = readPng(picture, `${bits}-bit grey`);
  if (width !== GRID.width || height !== GRID.height) {
    throw new Error(`its picture is ${width} x ${height}, and does not fill its grid`);
  }
  const Codes = bits === 8 ? Uint8Array : Uint16Array;
  await eachRow(({ buffer, byteOffset }, row) => onRow(new Codes(buffer, byteOffset, width), row));
}

/**
 * A field's values, whatever its product. A cell's code is its packed bytes as this machine reads
 * them, which spares turning 24 million of them around.
 * @returns {{ bits: number, mmOf: (code: number) => number, eachRow: Function }}
 *   `eachRow(onRow)` streams the codes, north to south, in arrays that are used again
 */
export function readField(bytes) {
  const { 3: grid, 5: packing, 6: bitmap, 7: data } = sectionsOf(bytes);
  checkGrid(grid);
  const [template, bits] = [packing.readUInt16BE(9), packing[19]];
  if (template !== PNG_PACKING || ![0, 8, 16].includes(bits) || bitmap[5] !== NO_BITMAP) {
    throw new Error(`it is not packed as MRMS packs it (template 5.${template}, ${bits} bits)`);
  }
  const reference = packing.readFloatBE(11);
  const [step, divisor] = [2 ** signed(packing, 15, 2), 10 ** signed(packing, 17, 2)];
  const isTurned = bits === 16 && endianness() === 'LE';
  const packedOf = (code) => (isTurned ? ((code & 255) << 8) | (code >> 8) : code);
  return {
    bits,
    mmOf: (code) => (reference + packedOf(code) * step) / divisor,
    eachRow: (onRow) => eachRowOfCodes(data.subarray(5), bits, onRow),
  };
}

/** What a message says that it is: the largest hail of the `minutes` up to the time `endsAt`. */
export function readProduct(bytes) {
  const sections = sectionsOf(bytes);
  return { minutes: minutesOf(bytes[6], sections[4]), endsAt: timeOf(sections[1]) };
}
