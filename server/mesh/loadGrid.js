import { readField } from './grib.js';
import { changeStore } from './store.js';
import { swathsOf } from './swathsOf.js';

/** A worker's task: stores what openGridFile gave, and sums it up for the log. */
export async function loadGrid({ dataDir, message, asked, ...day }) {
  const field = readField(Buffer.from(message.buffer, message.byteOffset, message.length));
  const { blocks, dropped } = await swathsOf(field, asked);
  if (!changeStore(dataDir, (saveDay) => saveDay({ ...day, blocks }))) {
    return `storm day ${day.stormDay} is final already`;
  }
  const part = day.final ? '' : 'an hour of ';
  return `radar's estimate for ${part}storm day ${day.stormDay} (cells dropped as false echoes: ${dropped})`;
}
