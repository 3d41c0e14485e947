import { rm } from 'node:fs/promises';
import { MINUTE_MS, utcDateOf } from '../../../core/dates.js';
import { notFound, unavailable } from '../../errors.js';
import { UpstreamError } from '../../upstream.js';
import { runInWorker } from '../../worker.js';
import { boundedQueue } from '../boundedQueue.js';
import { timedCache } from '../timedCache.js';
import { utcStamp } from './mosaic.js';

const PACKER = new URL('./packFrame.js', import.meta.url);
const DOWNLOAD_LIMITS = { maxBytes: 16 * 1024 * 1024, timeoutMs: 20_000 };
const BUSY = 'Too many radar frames are being prepared. Try again in a moment.';
// A screenful of tiles must not ask the source a screenful of times, yet a late frame does arrive.
const REMEMBER_MS = { missing: MINUTE_MS, unreachable: 3000 };

const frameUrl = (time) =>
  `https://mesonet.agron.iastate.edu/archive/data/${utcDateOf(time).replaceAll('-', '/')}/GIS/uscomp/n0q_${utcStamp(time)}.png`;

const missing = (time) => notFound(`There is no radar frame for ${new Date(time).toISOString()}.`);

/** Gets each national frame from the source once, however many tiles ask for it. */
export function openFrames({ upstream, clock, log }, store) {
  const download = boundedQueue({ atOnce: 3, maxWaiting: 40, busyMessage: BUSY });
  const decode = boundedQueue({ atOnce: 1, maxWaiting: 3, busyMessage: BUSY });
  const failures = timedCache(clock, { max: 1000, ttl: REMEMBER_MS.missing });
  const loading = new Map();

  function remembered(time, refusal, ttl) {
    failures.set(time, refusal, { ttl });
    return refusal;
  }

  async function save(time, file) {
    try {
      await upstream.download(frameUrl(time), file, DOWNLOAD_LIMITS);
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      if (error.status === 404) throw remembered(time, missing(time), REMEMBER_MS.missing);
      const refusal = unavailable(`Radar is unavailable: ${error.message}.`);
      throw remembered(time, refusal, REMEMBER_MS.unreachable);
    }
  }

  async function pack(time, file) {
    try {
      return await runInWorker(PACKER, 'packFrame', file);
    } catch (error) {
      log.warn(`Radar frame ${utcStamp(time)} was refused: ${error.message}`);
      throw remembered(time, missing(time), REMEMBER_MS.missing);
    }
  }

  async function fetchFrame(time) {
    const file = store.downloadFile(time);
    try {
      await save(time, file);
      return await store.write(time, await decode(() => pack(time, file)));
    } finally {
      await rm(file, { force: true });
    }
  }

  async function load(time, beforeDownload) {
    const held = await store.read(time);
    if (held) return held;
    const failure = failures.get(time);
    if (failure) throw failure;
    await beforeDownload?.();
    return download(() => fetchFrame(time));
  }

  /** `beforeDownload` is called only when the source has to be asked, and may refuse. */
  return function frameAt(time, beforeDownload) {
    if (!loading.has(time)) {
      const loaded = load(time, beforeDownload).finally(() => loading.delete(time));
      loading.set(time, loaded);
    }
    return loading.get(time);
  };
}
