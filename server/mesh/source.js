// NOAA's open archive of MRMS grids.
import { DAY_MS, utcMinute } from '../../core/dates.js';
import { stormDayStart } from '../../core/stormDay.js';
import { isStorageFault } from '../errors.js';
import { UpstreamError, isWebPage } from '../upstream.js';
import { MAX_FILE_BYTES, STAMP_SLACK_MS, openGridFile } from './gridFile.js';
import { createRefusalWatch } from './refusals.js';

const BUCKET = 'https://noaa-mrms-pds.s3.amazonaws.com';
const LIMITS = { maxBytes: MAX_FILE_BYTES, timeoutMs: 120_000 };
const LISTING_LIMITS = { timeoutMs: 10_000, retries: 0 };
const LISTED_STAMP = /_(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)(\d\d)\.grib2\.gz</g;

function pathOf({ minutes, endsAt }) {
  const product = `MESH_Max_${minutes}min_00.50`;
  const [date, time] = new Date(endsAt).toISOString().replace(/[-:]/g, '').split(/[T.]/);
  return [`CONUS/${product}/${date}/`, `MRMS_${product}_${date}-${time}.grib2.gz`];
}

/** The file with the largest hail of the `minutes` up to the time `endsAt`. */
export const gridUrl = (file) => `${BUCKET}/${pathOf(file).join('')}`;

export const dayFile = (stormDay) => ({ minutes: 1440, endsAt: stormDayStart(stormDay) + DAY_MS });
export const hourFile = (endsAt) => ({ minutes: 60, endsAt });

/** `bytes` is null if the source lacks the file. A web page in its place is a `refusal` too. */
async function ask(upstream, file) {
  const url = gridUrl(file);
  try {
    const bytes = await upstream.bytes(url, LIMITS);
    return { bytes, refusal: isWebPage(bytes) && new UpstreamError(url, 'sent a web page') };
  } catch (error) {
    if (error.status !== 403 && error.status !== 404) throw error;
    return { bytes: null, refusal: error.status === 403 && error };
  }
}

/** Like openGridFile, and refuses any other grid than the `file` that was asked for. */
export async function openAsked(file, bytes, now) {
  const grid = await openGridFile(bytes, now);
  if (Math.abs(grid.endsAt - file.endsAt) > STAMP_SLACK_MS || grid.minutes !== file.minutes) {
    throw new Error(`it holds the ${grid.minutes} minutes up to ${utcMinute(grid.endsAt)}`);
  }
  return grid;
}

/**
 * Downloading and keeping reject only for what would stop the next file too: an outage, or our own
 * storage.
 * @param {(grid: object) => Promise<string>} load stores what openGridFile gave
 * @param {() => object[]} witnesses files of which a source that is up should answer for some
 */
export function createSource({ upstream, clock, log }, load, witnesses) {
  const isAnswered = async (file) => !(await ask(upstream, file)).refusal;
  const refusals = createRefusalWatch({ clock, isAnswered, witnesses });

  /** The file's bytes, or null if the source lacks it or will not give it. */
  async function download(file) {
    const { bytes, refusal } = await ask(upstream, file);
    if (!refusal) refusals.noteAnswer(file);
    else if (await refusals.isOutage()) throw refusal;
    return bytes;
  }

  /** Whether the bytes were the file that was asked for, and are now stored. */
  async function keep(file, bytes) {
    try {
      await load(await openAsked(file, bytes, clock()));
      return true;
    } catch (error) {
      if (isStorageFault(error)) throw error;
      log.warn(`Radar hail: ${pathOf(file)[1]} was refused: ${error.message}`);
      return false;
    }
  }

  async function fetchFile(file) {
    const bytes = await download(file);
    return bytes !== null && keep(file, bytes);
  }

  /** The times of the files in this one's folder: a date's 720 at most, which is one page. */
  async function stampsBeside(file) {
    const url = `${BUCKET}/?list-type=2&prefix=${pathOf(file)[0]}`;
    const listing = await upstream.text(url, LISTING_LIMITS);
    return [...listing.matchAll(LISTED_STAMP)].map(([, year, month, ...rest]) =>
      Date.UTC(year, month - 1, ...rest),
    );
  }

  return { download, keep, fetchFile, stampsBeside };
}
