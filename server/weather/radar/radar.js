import { join } from 'node:path';
import { HOUR_MS } from '../../../core/dates.js';
import { cutTile } from './cutTile.js';
import { openFrameLists } from './frameLists.js';
import { openFrameStore } from './frameStore.js';
import { openFrames } from './frames.js';
import { frameTimeOf } from './mosaic.js';

/** Everyone shares the frames of the last hours; an older one is downloaded for one client. */
const SHARED_MS = 3 * HOUR_MS;

export function openRadar(surroundings) {
  const { dataDir, clock } = surroundings;
  const lists = openFrameLists(surroundings);
  const frameAt = openFrames(surroundings, openFrameStore(join(dataDir, 'radar')));

  /** `beforeArchiveDownload` may refuse, to hold one client to its share. */
  const frame = (time, beforeArchiveDownload) =>
    frameAt(frameTimeOf(time), clock() - time > SHARED_MS ? beforeArchiveDownload : undefined);

  return {
    frame,
    liveFrames: lists.live,
    framesAround: lists.around,
    tile: async (time, tile, beforeArchiveDownload) =>
      cutTile(await frame(time, beforeArchiveDownload), tile),
    /** Keeps the live loop ready, a frame at a time. */
    async fetchNewest() {
      const newest = (await lists.live()).findLast(({ available }) => available);
      if (!newest) throw new Error('the source has made no frame for two hours');
      await frame(newest.time);
    },
  };
}
