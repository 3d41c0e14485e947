import { DAY_MS } from '../../core/dates.js';
import { MILES_PER_DEGREE } from '../../core/geo.js';
import { seededRandom } from '../../core/random.js';
import { stormDayOf, stormDayStart } from '../../core/stormDay.js';
import { createSwaths } from './blocks.js';
import { paintCore } from './paintCore.js';
import { changeStore, dayNumberOf, stormDayNumbered } from './store.js';

/** The share of reports with a second core off to one side, which nobody reported. */
const UNREPORTED = 0.3;

/** As real radar does, it reads a little under the reports, and most under the largest. */
function paintAround(swaths, { lat, lon, sizeIn }) {
  const random = seededRandom(Math.round(lat * 1e6 + lon * 1e2));
  const inches = 0.5 + sizeIn * (0.4 + 0.3 * random());
  const shape = {
    headingDeg: 75 + 20 * random(),
    alongMi: 4.5 + inches,
    acrossMi: 1.2 + 0.6 * inches,
  };
  paintCore(swaths, { lat, lon, inches, ...shape });
  if (random() < UNREPORTED) {
    const aside = ((random() < 0.5 ? -1 : 1) * (7 + 14 * random())) / MILES_PER_DEGREE;
    paintCore(swaths, { lat: lat + aside, lon, inches, ...shape });
  }
}

/** A worker's task: swaths under the sample's hail `reports`, for the storm days `from` on. */
export function loadSample({ dataDir, now, from, reports }) {
  const reportsByDay = new Map();
  for (const report of reports) {
    if (!reportsByDay.has(report.stormDay)) reportsByDay.set(report.stormDay, []);
    reportsByDay.get(report.stormDay).push(report);
  }
  const today = dayNumberOf(stormDayOf(now));
  changeStore(dataDir, (saveDay) => {
    for (let day = dayNumberOf(from); day <= today; day += 1) {
      const stormDay = stormDayNumbered(day);
      const swaths = createSwaths();
      for (const report of reportsByDay.get(stormDay) ?? []) paintAround(swaths, report);
      const span = { from: stormDayStart(stormDay), to: now };
      const final = now - span.from >= DAY_MS;
      saveDay({ stormDay, blocks: swaths.close(), final, span, sample: true });
    }
  });
}
