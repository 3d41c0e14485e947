import { join } from 'node:path';
import { cutTile } from './cutTile.js';
import { openFrameLists } from './frameLists.js';
import { openFrames } from './frames.js';
import { openFrameStore } from './frameStore.js';
import { frameTimeOf } from './mosaic.js';

export function openRadar(surroundings) {
  const { dataDir } = surroundings;
  const lists = openFrameLists(surroundings);
  const withFrame = openFrames(surroundings, openFrameStore(join(dataDir, 'radar')));

  /** `beforeArchiveDownload` may refuse, to hold one client to its share. */
  const use = (time, read, beforeArchiveDownload) =>
    withFrame(frameTimeOf(time), read, beforeArchiveDownload);

  const prepare = (time, beforeArchiveDownload) => use(time, () => true, beforeArchiveDownload);

  return {
    prepare,
    liveFrames: lists.live,
    framesAround: lists.around,
    tile: (time, tile, beforeArchiveDownload) =>
      use(time, (frame) => cutTile(frame, tile), beforeArchiveDownload),
    /** Keeps the live loop ready, a frame at a time. */
    async fetchNewest() {
      const newest = (await lists.live()).findLast(({ available }) => available);
      if (!newest) throw new Error('the source has made no frame for two hours');
      await prepare(newest.time);
    },
  };
}
