// Seeded replies of /history and questions about them, crowded into a few weeks so that storms,
// midnights, gaps and the edges of questions keep meeting.
import { HOUR_MS, addDays } from '../core/dates.js';
import { rangeQuestion } from '../core/history/question.js';
import { clockInZone } from '../core/localTime.js';
import { seededRandom } from '../core/random.js';
import { unionOf } from '../core/ranges.js';
import { stormDayStart } from '../core/stormDay.js';
import { TORNADO, historyRow, radarRow, replyWith, windRow } from './histories.js';

const LAST_DAY = '2025-05-31';
const DAY_COUNT = 24;
const SIZES = [null, 0.5, 0.75, 0.88, 1, 1.25, 1.75, 2.5];
const ESTIMATES = [0.5, 0.62, 0.8, 1, 1.43, 2.2, 4.5];

export function randomCases(seed) {
  const random = seededRandom(seed);
  const below = (count) => Math.floor(random() * count);
  const pick = (items) => items[below(items.length)];
  const someDay = () => addDays(LAST_DAY, -below(DAY_COUNT));
  const someDays = (share) =>
    Array.from({ length: DAY_COUNT }, (_, back) => addDays(LAST_DAY, -back)).filter(
      () => random() < share,
    );
  const someRange = (from = someDay()) => ({ from, to: addDays(from, below(3)) });
  const someGaps = () => unionOf(Array.from({ length: pick([0, 0, 1, 3]) }, () => someRange()));

  const sightings = (stormDay, fieldsOf) =>
    Array.from({ length: 1 + below(4) }, () => {
      const time = stormDayStart(stormDay) + (10 + below(14)) * HOUR_MS;
      const { date, label } = clockInZone(time, 'America/Chicago');
      return {
        occurredAtUtc: new Date(time).toISOString(),
        localDate: date,
        localTimeLabel: label,
        distanceMi: 5 * random(),
        bearingDeg: 360 * random(),
        ...fieldsOf(),
      };
    }).sort((a, b) => a.distanceMi - b.distanceMi);
  const stone = () => ({ sizeIn: pick(SIZES) });
  const blow = () =>
    pick([TORNADO, { windMph: null, windBasis: null }, { windMph: 58 + below(30) }]);
  const estimate = (day, max1 = pick(ESTIMATES)) =>
    radarRow(day, pick([null, ...ESTIMATES.filter((inches) => inches <= max1)]), max1);

  function reply(share = pick([0.03, 0.2, 0.5])) {
    return replyWith({
      hail: someDays(share).map((day) => historyRow(day, sightings(day, stone))),
      wind: someDays(share).map((day) => windRow(day, sightings(day, blow))),
      radar: someDays(share).map((day) => estimate(day)),
      coverage: { gaps: someGaps() },
      radarCoverage: { gaps: someGaps() },
      zone: pick(['America/Chicago', 'America/Denver']),
    });
  }

  function question(from = someDay()) {
    return pick([
      null,
      rangeQuestion(from, from),
      rangeQuestion(from, addDays(from, 1 + below(20))),
    ]);
  }

  return { reply, question, someDay, pick };
}
