import { HOUR_MS, MINUTE_MS, utcMinute } from '../../../core/dates.js';
import { boundedQueue } from '../../queue.js';
import { timedCache } from '../timedCache.js';
import { FRAME_MS, frameTimeOf } from './mosaic.js';
import { BUSY, radarFailed } from './refusals.js';

const LIVE_MS = 2 * HOUR_MS;
const REPLAY_MS = HOUR_MS;
/** A frame younger than this may just not be made yet. An older one that is absent is missing. */
const MAKING_MS = 15 * MINUTE_MS;

// The source leaves the end of the range out.
const listUrl = (first, last) =>
  'https://mesonet.agron.iastate.edu/json/radar?operation=list&radar=USCOMP&product=N0Q' +
  `&start=${utcMinute(first)}&end=${utcMinute(last + MINUTE_MS)}`;

/** Lists of `{ time, available }`, oldest first, with every five-minute step in them. */
export function openFrameLists({ upstream, clock }) {
  function listsFrom(name) {
    const inTurn = boundedQueue({ name, atOnce: 3, maxWaiting: 40, busyMessage: BUSY });
    return timedCache(clock, {
      max: 500,
      ttl: MINUTE_MS,
      async load(url) {
        const reply = await inTurn(() => upstream.json(url, { maxBytes: 65_536, timeoutMs: 8000 }));
        if (!Array.isArray(reply?.scans)) throw new Error('the source sent no list of frames');
        return new Set(reply.scans.map((scan) => Date.parse(scan?.ts)));
      },
    });
  }
  // Apart, so that a rush of replays does not hold up live radar.
  const liveLists = listsFrom('live radar lists');
  const replayLists = listsFrom('replay lists');

  async function between(lists, first, wanted) {
    const now = clock();
    const last = Math.min(wanted, frameTimeOf(now));
    const made = await lists.fetch(listUrl(first, last)).catch((error) => {
      throw radarFailed(error);
    });
    const frames = [];
    for (let time = first; time <= last; time += FRAME_MS) {
      frames.push({ time, available: made.has(time) });
    }
    const newest = frames.findLastIndex((each) => each.available || now - each.time >= MAKING_MS);
    return frames.slice(0, newest + 1);
  }

  return {
    /** The two hours that end at the newest frame. */
    async live() {
      const now = frameTimeOf(clock());
      const frames = await between(liveLists, now - LIVE_MS - MAKING_MS, now);
      return frames.filter(({ time }) => time >= frames.at(-1).time - LIVE_MS);
    },
    /** An hour either side of a time, as far as frames have been made. */
    around: (time) =>
      between(replayLists, frameTimeOf(time) - REPLAY_MS, frameTimeOf(time) + REPLAY_MS),
  };
}
