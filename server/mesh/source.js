// NOAA's open archive of MRMS grids.
import { DAY_MS } from '../../core/dates.js';
import { stormDayStart } from '../../core/stormDay.js';
import { isStorageFault } from '../errors.js';
import { UpstreamError } from '../upstream.js';
import { MAX_FILE_BYTES, openGridFile, utcMinute } from './gridFile.js';

const LIMITS = { maxBytes: MAX_FILE_BYTES, timeoutMs: 120_000 };

/** The file with the largest hail of the `minutes` up to the time `endsAt`. */
export function gridUrl({ minutes, endsAt }) {
  const product = `MESH_Max_${minutes}min_00.50`;
  const [date, time] = new Date(endsAt).toISOString().replace(/[-:]/g, '').split(/[T.]/);
  return `https://noaa-mrms-pds.s3.amazonaws.com/CONUS/${product}/${date}/MRMS_${product}_${date}-${time}.grib2.gz`;
}

export const dayFile = (stormDay) => ({ minutes: 1440, endsAt: stormDayStart(stormDay) + DAY_MS });
export const hourFile = (endsAt) => ({ minutes: 60, endsAt });

/**
 * Both steps reject only for what would stop the next file too: an outage, or our own storage.
 * @param {(grid: object) => Promise<string>} load stores what openGridFile gave
 */
export function createSource({ upstream, clock, log }, load) {
  /** The file's bytes, or null if the source lacks it. */
  async function download(file) {
    try {
      return await upstream.bytes(gridUrl(file), LIMITS);
    } catch (error) {
      if (error instanceof UpstreamError && error.status === 404) return null;
      throw error;
    }
  }

  /** Whether the bytes were the file that was asked for, and are now stored. */
  async function keep(file, bytes) {
    try {
      const grid = await openGridFile(bytes, clock());
      if (grid.endsAt !== file.endsAt || grid.minutes !== file.minutes) {
        throw new Error(`it holds the ${grid.minutes} minutes up to ${utcMinute(grid.endsAt)}`);
      }
      await load(grid);
      return true;
    } catch (error) {
      if (isStorageFault(error)) throw error;
      log.warn(`Radar hail: ${gridUrl(file).split('/').at(-1)} was refused: ${error.message}`);
      return false;
    }
  }

  async function fetchFile(file) {
    const bytes = await download(file);
    return bytes !== null && keep(file, bytes);
  }

  return { download, keep, fetchFile };
}
