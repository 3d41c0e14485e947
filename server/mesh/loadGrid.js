import { readField } from './grib.js';
import { statesBlocks } from './statesBlocks.js';
import { changeStore } from './store.js';
import { swathsOf } from './swathsOf.js';

/** The blocks to store for a GRIB message, and how many cells were dropped as false echoes. */
export const decodeGrid = (message) =>
  swathsOf(
    readField(Buffer.from(message.buffer, message.byteOffset, message.length)),
    statesBlocks(),
  );

/** A worker's task: stores what openGridFile gave, and sums it up for the log. */
export async function loadGrid({ dataDir, message, ...day }) {
  const { blocks, dropped } = await decodeGrid(message);
  if (!changeStore(dataDir, (saveDay) => saveDay({ ...day, blocks }))) {
    return `storm day ${day.stormDay} is final already`;
  }
  const part = day.final ? '' : 'an hour of ';
  return `radar's estimate for ${part}storm day ${day.stormDay} (cells dropped as false echoes: ${dropped})`;
}
