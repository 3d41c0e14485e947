// Image libraries expand a palette to colours, which for one national frame is 200 MB or more.
import { crc32, createInflate, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
// Eight bits deep, palette colour, and the standard compression and filters with no interlacing.
const FORMAT = Buffer.from([8, 3, 0, 0, 0]);

function chunk(type, data) {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4, 'latin1');
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

/** `scanlines` holds each row as its filter byte and then `width` palette indices. */
export function writePalettePng({ width, height, palette, opacities, scanlines }) {
  const size = Buffer.alloc(8);
  size.writeUInt32BE(width);
  size.writeUInt32BE(height, 4);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', Buffer.concat([size, FORMAT])),
    chunk('PLTE', palette),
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

// Position 0 of a line holds the filter byte, which is cleared to stand for "left of the edge".
function unfilter(line, above) {
  const filter = line[0];
  line[0] = 0;
  if (filter === 1) {
    for (let at = 1; at < line.length; at += 1) line[at] += line[at - 1];
  } else if (filter === 2) {
    for (let at = 1; at < line.length; at += 1) line[at] += above[at];
  } else if (filter === 3) {
    for (let at = 1; at < line.length; at += 1) line[at] += (line[at - 1] + above[at]) >> 1;
  } else if (filter === 4) {
    for (let at = 1; at < line.length; at += 1) {
      line[at] += paeth(line[at - 1], above[at], above[at - 1]);
    }
  } else if (filter !== 0) {
    throw new Error('it is damaged');
  }
}

async function eachRow(data, { width, height }, onRow) {
  let line = new Uint8Array(width + 1);
  let above = new Uint8Array(width + 1);
  let filled = 0;
  let row = 0;
  const inflate = createInflate();
  for await (const piece of inflate.end(Buffer.concat(data))) {
    for (let at = 0; at < piece.length;) {
      if (row === height) throw new Error('it has more rows than it declares');
      const count = piece.copy(line, filled, at);
      at += count;
      filled += count;
      if (filled === line.length) {
        unfilter(line, above);
        onRow(line.subarray(1), row);
        [line, above, filled, row] = [above, line, 0, row + 1];
      }
    }
  }
  if (row < height) throw new Error('it is cut short');
}

/**
 * Opens an 8-bit palette PNG. `eachRow(onRow)` then streams its indices a row at a time, in a
 * buffer that is used again.
 */
export function readPalettePng(bytes) {
  if (!SIGNATURE.equals(bytes.subarray(0, SIGNATURE.length))) throw new Error('it is not a PNG');
  const { IHDR, PLTE, IDAT } = chunksOf(bytes);
  if (!IHDR[0]?.subarray(8).equals(FORMAT) || !PLTE[0]) {
    throw new Error('it is not an 8-bit palette PNG');
  }
  const size = { width: IHDR[0].readUInt32BE(0), height: IHDR[0].readUInt32BE(4) };
  return { ...size, palette: PLTE[0], eachRow: (onRow) => eachRow(IDAT, size, onRow) };
}
