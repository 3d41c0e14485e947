import { MINUTE_MS, utcDateOf } from '../../../core/dates.js';
import { isStorageFault, notFound, unavailable } from '../../errors.js';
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

  async function pack(time, files) {
    try {
      await runInWorker(PACKER, 'packFrame', files);
    } catch (error) {
      if (isStorageFault(error)) throw error;
      log.warn(`Radar frame ${utcStamp(time)} was refused: ${error.message}`);
      throw remembered(time, missing(time), REMEMBER_MS.missing);
    }
  }

  const fetchFrame = (time) =>
    store.keep(time, async (files) => {
      await save(time, files.png);
      await decode(() => pack(time, files));
    });

  async function load(time, beforeDownload) {
    const failure = failures.get(time);
    if (failure) throw failure;
    await beforeDownload?.();
    await download(() => fetchFrame(time));
  }

  function loadOnce(time, beforeDownload) {
    if (!loading.has(time)) {
      const loaded = load(time, beforeDownload).finally(() => loading.delete(time));
      loading.set(time, loaded);
    }
    return loading.get(time);
  }

  /** Resolves to `use(frame)`. `beforeDownload` is called if the source is needed, and may refuse. */
  return async function withFrame(time, use, beforeDownload) {
    const held = store.withFrame(time, use);
    if (held) return held;
    await loadOnce(time, beforeDownload);
    return (
      store.withFrame(time, use) ?? Promise.reject(unavailable("The radar frame can't be read."))
    );
  };
}
