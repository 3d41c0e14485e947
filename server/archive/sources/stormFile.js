import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { unknownFormat } from '../../errors.js';
import { columnName } from './cells.js';

const HEAD_BYTES = 64 * 1024;
const CHUNK_BYTES = 64 * 1024;
const MAX_TEXT_BYTES = 2 * 1024 ** 3;
const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);
const MARKS_BY_KIND = { ncei: ['EVENT_TYPE', 'EVENT_ID'], lsr: ['TYPETEXT', 'VALID'] };

async function* bytesOf(file, gzipped) {
  const stored = createReadStream(file);
  let size = 0;
  try {
    for await (const chunk of gzipped
      ? pipeline(stored, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
      : stored) {
      size += chunk.length;
      if (size > MAX_TEXT_BYTES) throw new Error('it holds over 2 GB of text: split it by year');
      yield chunk;
    }
  } catch (error) {
    if (!error.code?.startsWith('Z_')) throw error;
    throw new Error(`the gzip file is cut off or damaged (${error.message})`, { cause: error });
  }
}

async function headOf(bytes) {
  let head = Buffer.alloc(0);
  for await (const chunk of bytes) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) break;
  }
  return head.toString();
}

function headerIn(text) {
  const delimiter = [',', ';', '\t', '|'].find((each) => text.split(each).length > 4) ?? ',';
  const names = text.split(delimiter).map(columnName);
  const kind = Object.keys(MARKS_BY_KIND).find((each) =>
    MARKS_BY_KIND[each].every((mark) => names.includes(mark)),
  );
  return kind && { kind, delimiter, names, quoted: text.includes('"') };
}

function whyUnknown(head) {
  if (!head.trim()) return 'it is empty';
  if (/^\s*</.test(head)) return 'it is a web page, not storm reports';
  if (head.startsWith('PK')) return 'it is a zip file or a workbook: give the reports as CSV';
  if (head.includes('\0')) return 'it is not UTF-8 text: save it as "CSV UTF-8"';
  return 'no header row of an NCEI details file (EVENT_ID, EVENT_TYPE) or of Local Storm Reports (VALID, TYPETEXT)';
}

/**
 * Tells a file's kind by its header row, which may stand below a title.
 * @returns {Promise<{ kind: 'ncei' | 'lsr', delimiter: string, names: string[], quoted: boolean,
 *   headerLine: number, bytes: () => AsyncIterable<Buffer> }>}
 */
export async function openStormFile(file) {
  const gzipped = GZIP_MAGIC.equals(await buffer(createReadStream(file, { end: 1 })));
  const bytes = () => bytesOf(file, gzipped);
  const head = await headOf(bytes());
  for (const [index, text] of head.split(/\r\n|\r|\n/).entries()) {
    const header = headerIn(text);
    if (header) return { ...header, headerLine: index + 1, bytes };
  }
  throw unknownFormat(whyUnknown(head));
}

/** The same only for the same bytes under the same name. */
export async function fingerprintOf(file) {
  const hash = createHash('sha256').update(basename(file));
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

/** The Mesonet's zip names each file in it for the times asked for, and a zip starts with a name. */
export async function refuseIfReportShapefile(file) {
  const start = await buffer(createReadStream(file, { end: 127 }));
  if (!/^PK.{28}([\w -]+\/)?lsr[_.]/is.test(start.toString('latin1'))) return;
  throw new Error(
    "it is the Iowa Environmental Mesonet's shapefile of Local Storm Reports. Ask for the CSV form (fmt=csv), or import the .csv in this zip",
  );
}

/** Where each of the `required` columns stands, by name. */
export function columnsOf({ names }, required) {
  const missing = required.filter((name) => !names.includes(name));
  if (missing.length) throw new Error(`its header row lacks ${missing.join(', ')}`);
  return Object.fromEntries(names.map((name) => [name, names.indexOf(name)]));
}
