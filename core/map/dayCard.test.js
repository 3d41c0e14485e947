import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FETCHED_AT,
  HOUSE,
  TORNADO,
  historyRow,
  historyWith,
  radarRow,
  windRow,
} from '../../testing/histories.js';
import { dayEvidenceOf, evidenceOf } from '../history/evidence.js';
import { rangeQuestion } from '../history/question.js';
import { dayLines, daysBeside } from './dayCard.js';

const history = historyWith({
  hail: [historyRow('2024-05-03', [{}, { sizeIn: 2, distanceMi: 4 }]), historyRow('2019-05-01')],
  wind: [windRow('2024-04-01', [TORNADO, {}]), windRow('2021-05-01')],
  radar: [radarRow('2023-06-02', 1.94), radarRow('2023-06-01', 0.5), radarRow('2022-06-01', 1)],
  radarCoverage: { gaps: [{ from: '2021-05-01', to: '2021-05-01' }] },
  coverage: { gaps: [{ from: '2022-01-01', to: '2022-12-31' }] },
});
const NO_REPORT = 'No hail report within 5 miles';
const CALM_RADAR = "Radar's estimate: under 0.5 in at the house";
const NO_RADAR = "Radar's estimate is unknown";

for (const [stormDay, lines] of Object.entries({
  '2024-05-03': [
    'Hail reported: 1.00 in, 2.0 mi NE',
    'Largest of 2 reports: 2.00 in, 4.0 mi NE',
    CALM_RADAR,
  ],
  '2019-05-01': ['Hail reported: 1.00 in, 2.0 mi NE', NO_RADAR],
  '2021-05-01': [NO_REPORT, NO_RADAR, '60 mph measured gust, 2.0 mi NE'],
  '2023-06-02': [NO_REPORT, "Radar's estimate: about 1.9 in at the house"],
  '2022-06-01': [
    'No data on hail reports within 5 miles',
    "Radar's estimate: about 1.0 in at the house",
    'No data on wind or tornado reports within 5 miles',
  ],
  '2024-04-01': [
    NO_REPORT,
    CALM_RADAR,
    'EF2 tornado, track 2.0 mi NE',
    '60 mph measured gust, 2.0 mi NE',
  ],
})) {
  test(`a day's card reads: ${lines.join('; ')}`, () => {
    const day = dayEvidenceOf(history, null, stormDay, FETCHED_AT);
    assert.deepEqual(dayLines(day, { place: HOUSE, units: 'us' }), lines);
  });
}

test('steps keep to the rows of the list that the user came from, and to its period', () => {
  const beside = (stormDay, list, question = null) =>
    Object.values(daysBeside(evidenceOf(history, question, FETCHED_AT), stormDay, list));
  assert.deepEqual(beside('2023-06-02', 'hail'), ['2022-06-01', '2024-05-03']);
  assert.deepEqual(beside('2024-05-03', 'hail'), ['2023-06-02', undefined]);
  assert.deepEqual(beside('2021-05-01', 'wind'), [undefined, '2024-04-01']);
  const period = rangeQuestion('2023-01-01', '2024-12-31');
  assert.deepEqual(beside('2023-06-02', 'hail', period), [undefined, '2024-05-03']);
});
