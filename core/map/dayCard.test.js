import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  HOUSE,
  TORNADO,
  historyRow,
  historyWith,
  radarRow,
  windRow,
} from '../../testing/histories.js';
import { dayLines, daysBeside } from './dayCard.js';

const history = historyWith({
  hail: [historyRow('2024-05-03', [{}, { sizeIn: 2, distanceMi: 4 }]), historyRow('2019-05-01')],
  wind: [windRow('2024-04-01', [TORNADO, {}]), windRow('2021-05-01')],
  radar: [radarRow('2023-06-02', 1.94), radarRow('2023-06-01', 0.5), radarRow('2022-06-01', 1)],
  radarCoverage: { gaps: [{ from: '2021-05-01', to: '2021-05-01' }] },
  coverage: { gaps: [{ from: '2022-01-01', to: '2022-12-31' }] },
});
const NO_REPORT = 'No hail report within 5 miles';
const CALM_RADAR = 'Radar: under 0.5 in at the house';

for (const [stormDay, lines] of Object.entries({
  '2024-05-03': ['2 hail reports, largest 2.00 in, 4.0 mi NE', CALM_RADAR],
  '2019-05-01': ['1 hail report: 1.00 in, 2.0 mi NE'],
  '2021-05-01': [NO_REPORT, 'Radar: not available', '60 mph measured gust, 2.0 mi NE'],
  '2023-06-02': [NO_REPORT, 'Radar: about 1.9 in at the house'],
  '2022-06-01': [
    'Hail reports are missing for this day',
    'Radar: about 1.0 in at the house',
    'Wind: not available',
  ],
  '2024-04-01': [
    NO_REPORT,
    CALM_RADAR,
    'EF2 tornado, track 2.0 mi NE',
    '60 mph measured gust, 2.0 mi NE',
  ],
})) {
  test(`a day's card reads: ${lines.join('; ')}`, () => {
    const day = history.days.find((each) => each.stormDay === stormDay);
    assert.deepEqual(dayLines({ place: HOUSE, history, day }, 'us'), lines);
  });
}

test('steps keep to the rows of the list that the user came from', () => {
  const beside = (stormDay, list) => Object.values(daysBeside(history, stormDay, list));
  assert.deepEqual(beside('2023-06-02', 'hail'), ['2022-06-01', '2024-05-03']);
  assert.deepEqual(beside('2024-05-03', 'hail'), ['2023-06-02', undefined]);
  assert.deepEqual(beside('2021-05-01', 'wind'), [undefined, '2024-04-01']);
});
