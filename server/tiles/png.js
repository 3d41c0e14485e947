// PNGs of one channel, read a row at a time. Image libraries hand back a whole picture, which for a
// national grid is 50 MB of greys, or 200 MB once a palette is expanded to colours.
import { crc32, createInflate, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
// The header's end: bits deep, kind of colour, then standard compression and filters, not interlaced.
const FORMATS = {
  '8-bit palette': Buffer.from([8, 3, 0, 0, 0]),
  '8-bit grey': Buffer.from([8, 0, 0, 0, 0]),
  '16-bit grey': Buffer.from([16, 0, 0, 0, 0]),
};
const PIECE_BYTES = 256 * 1024;
const WORD = 4;
const FILTER_AT = WORD - 1;

function chunk(type, data) {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4, 'latin1');
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

/** `scanlines` holds each row as its filter byte and then `width` pixels. */
export function writePng({
  format = '8-bit palette',
  width,
  height,
  palette,
  opacities,
  scanlines,
}) {
  const size = Buffer.alloc(8);
  size.writeUInt32BE(width);
  size.writeUInt32BE(height, 4);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', Buffer.concat([size, FORMATS[format]])),
    ...(palette ? [chunk('PLTE', palette)] : []),
    ...(opacities ? [chunk('tRNS', opacities)] : []),
    chunk('IDAT', deflateSync(scanlines, { level: 3 })),
    chunk('IEND', []),
  ]);
}

function chunksOf(bytes) {
  const chunks = { IHDR: [], PLTE: [], IDAT: [] };
  for (let at = SIGNATURE.length; at + 12 <= bytes.length;) {
    const end = at + 8 + bytes.readUInt32BE(at);
    if (end + 4 > bytes.length) throw new Error('it is cut short');
    if (crc32(bytes.subarray(at + 4, end)) !== bytes.readUInt32BE(end)) {
      throw new Error('it is damaged');
    }
    chunks[bytes.toString('latin1', at + 4, at + 8)]?.push(bytes.subarray(at + 8, end));
    at = end + 4;
  }
  return chunks;
}

function paeth(left, up, upLeft) {
  const fromLeft = Math.abs(up - upLeft);
  const fromUp = Math.abs(left - upLeft);
  const fromUpLeft = Math.abs(left + up - 2 * upLeft);
  if (fromLeft <= fromUp && fromLeft <= fromUpLeft) return left;
  return fromUp <= fromUpLeft ? up : upLeft;
}

function unfilterBytes(filter, line, above, step, from, to) {
  if (filter === 1) {
    for (let at = from; at < to; at += 1) line[at] += line[at - step];
  } else if (filter === 2) {
    for (let at = from; at < to; at += 1) line[at] += above[at];
  } else if (filter === 3) {
    for (let at = from; at < to; at += 1) line[at] += (line[at - step] + above[at]) >> 1;
  } else {
    for (let at = from; at < to; at += 1) {
      line[at] += paeth(line[at - step], above[at], above[at - step]);
    }
  }
}

// Most of a weather grid is one value. Where the pixels to the left and above are all alike, every
// filter predicts that value, so four bytes with nothing to add are settled at once.
function unfilter(line, above, step) {
  const filter = line.bytes[FILTER_AT];
  line.bytes[FILTER_AT] = 0;
  if (filter > 4) throw new Error('it is damaged');
  if (filter === 0) return;
  const [words, wordsAbove, pixelBits] = [line.words, above.words, 8 * step];
  for (let at = 1; at < words.length;) {
    const left = words[at - 1];
    if (left === ((left << pixelBits) | (left >>> (32 - pixelBits)))) {
      while (at < words.length && words[at] === 0 && wordsAbove[at] === left) words[at++] = left;
    }
    const from = at;
    do at += 1;
    while (at < words.length && words[at] !== 0);
    const to = Math.min(at, words.length);
    unfilterBytes(filter, line.bytes, above.bytes, step, from * WORD, to * WORD);
  }
}

/** A line's first word ends in its filter byte, which is cleared to stand for "left of the edge". */
function emptyLine(length) {
  const words = new Int32Array(1 + Math.ceil(length / WORD));
  return { words, bytes: new Uint8Array(words.buffer) };
}

async function* inflated(data) {
  try {
    yield* createInflate({ chunkSize: PIECE_BYTES }).end(Buffer.concat(data));
  } catch (cause) {
    throw new Error('it is damaged', { cause });
  }
}

async function eachRow(data, { width, height }, pixelBytes, onRow) {
  const length = width * pixelBytes;
  const end = WORD + length;
  let [line, above] = [emptyLine(length), emptyLine(length)];
  let filled = FILTER_AT;
  let row = 0;
  for await (const piece of inflated(data)) {
    for (let at = 0; at < piece.length;) {
      if (row === height) throw new Error('it has more rows than it declares');
      const count = piece.copy(line.bytes, filled, at, at + end - filled);
      at += count;
      filled += count;
      if (filled === end) {
        unfilter(line, above, pixelBytes);
        onRow(line.bytes.subarray(WORD, end), row);
        [line, above, filled, row] = [above, line, FILTER_AT, row + 1];
      }
    }
  }
  if (row < height) throw new Error('it is cut short');
}

/**
 * Opens a PNG that must be of `format`. `eachRow(onRow)` then streams its bytes a row at a time,
 * in a buffer that is used again. Check the size first: it sets how long a row is.
 */
export function readPng(bytes, format = '8-bit palette') {
  if (!SIGNATURE.equals(bytes.subarray(0, SIGNATURE.length))) throw new Error('it is not a PNG');
  const { IHDR, PLTE, IDAT } = chunksOf(bytes);
  if (!IHDR[0]?.subarray(8).equals(FORMATS[format]) || (format.endsWith('palette') && !PLTE[0])) {
    throw new Error(`it is the wrong kind of PNG, not ${format}`);
  }
  const size = { width: IHDR[0].readUInt32BE(0), height: IHDR[0].readUInt32BE(4) };
  const pixelBytes = FORMATS[format][0] / 8;
  return { ...size, palette: PLTE[0], eachRow: (onRow) => eachRow(IDAT, size, pixelBytes, onRow) };
}
