import { HOUR_MS, MINUTE_MS, utcDateOf } from '../../../core/dates.js';
import { isStorageFault } from '../../errors.js';
import { boundedQueue } from '../../queue.js';
import { UpstreamError } from '../../upstream.js';
import { runInWorker } from '../../worker.js';
import { timedCache } from '../timedCache.js';
import { utcStamp } from './mosaic.js';
import { BUSY, noFrame, radarFailed } from './refusals.js';

const PACKER = new URL('./packFrame.js', import.meta.url);
const DOWNLOAD_LIMITS = { maxBytes: 16 * 1024 * 1024, timeoutMs: 20_000 };
/** Everyone shares the frames of the last hours; an older one is downloaded for one replay. */
const LIVE_MS = 3 * HOUR_MS;
// A screenful of tiles must not ask the source a screenful of times, yet a late frame does arrive.
const REMEMBER_MS = { missing: MINUTE_MS, unreachable: 3000 };

const frameUrl = (time) =>
  `https://mesonet.agron.iastate.edu/archive/data/${utcDateOf(time).replaceAll('-', '/')}/GIS/uscomp/n0q_${utcStamp(time)}.png`;

/** Gets each national frame from the source once, however many tiles ask for it. */
export function openFrames({ upstream, clock, log }, store) {
  const downloads = (name) => boundedQueue({ name, atOnce: 2, maxWaiting: 40, busyMessage: BUSY });
  // Apart, so that replays can take neither live radar's turns nor its room to wait.
  const downloadLive = downloads('live radar frames');
  const downloadReplay = downloads('replay frames');
  const decode = boundedQueue({ name: 'radar decoding', atOnce: 1 });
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
      if (error.status === 404) throw remembered(time, noFrame(), REMEMBER_MS.missing);
      throw remembered(time, radarFailed(error), REMEMBER_MS.unreachable);
    }
  }

  async function pack(time, files) {
    try {
      await runInWorker(PACKER, 'packFrame', files);
    } catch (error) {
      if (isStorageFault(error)) throw error;
      log.warn(`Radar frame ${utcStamp(time)} was refused: ${error.message}`);
      throw remembered(time, noFrame(), REMEMBER_MS.missing);
    }
  }

  const fetchFrame = (time, rank) =>
    store.keep(time, async (files) => {
      await save(time, files.png);
      await decode(() => pack(time, files), rank);
    });

  async function load(time, beforeDownload) {
    const failure = failures.get(time);
    if (failure) throw failure;
    // The newest first, ahead of every replay.
    if (clock() - time <= LIVE_MS) return downloadLive(() => fetchFrame(time, time), time);
    await beforeDownload?.();
    return downloadReplay(() => fetchFrame(time));
  }

  function loadOnce(time, beforeDownload) {
    if (!loading.has(time)) {
      const loaded = load(time, beforeDownload).finally(() => loading.delete(time));
      loading.set(time, loaded);
    }
    return loading.get(time);
  }

  /** Resolves to `use(frame)`. `beforeDownload` is called if a replay needs the source, and may refuse. */
  return async function withFrame(time, use, beforeDownload) {
    const held = store.withFrame(time, use);
    if (held) return held;
    await loadOnce(time, beforeDownload);
    return (
      store.withFrame(time, use) ??
      Promise.reject(radarFailed(new Error("a stored radar frame can't be read")))
    );
  };
}
