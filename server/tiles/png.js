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

/** One byte of every pixel, `step` apart, is filtered against that byte of its neighbours alone. */
function unfilter(filter, line, above, first, step) {
  let left = 0;
  if (filter === 1) {
    for (let at = first; at < line.length; at += step) line[at] = left = (line[at] + left) & 255;
  } else if (filter === 2) {
    for (let at = first; at < line.length; at += step) line[at] += above[at];
  } else if (filter === 3) {
    for (let at = first; at < line.length; at += step) {
      line[at] = left = (line[at] + ((left + above[at]) >> 1)) & 255;
    }
  } else if (filter === 4) {
    for (let at = first, upLeft = 0; at < line.length; at += step) {
      const up = above[at];
      line[at] = left = (line[at] + (up === upLeft ? left : paeth(left, up, upLeft))) & 255;
      upLeft = up;
    }
  } else if (filter !== 0) {
    throw new Error('it is damaged');
  }
}

async function eachRow(data, { width, height }, pixelBytes, onRow) {
  let line = new Uint8Array(width * pixelBytes + 1);
  let above = new Uint8Array(line.length);
  let filled = 0;
  let row = 0;
  const inflate = createInflate({ chunkSize: PIECE_BYTES });
  for await (const piece of inflate.end(Buffer.concat(data))) {
    for (let at = 0; at < piece.length;) {
      if (row === height) throw new Error('it has more rows than it declares');
      const count = piece.copy(line, filled, at);
      at += count;
      filled += count;
      if (filled === line.length) {
        for (let byte = 1; byte <= pixelBytes; byte += 1) {
          unfilter(line[0], line, above, byte, pixelBytes);
        }
        onRow(line.subarray(1), row);
        [line, above, filled, row] = [above, line, 0, row + 1];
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
