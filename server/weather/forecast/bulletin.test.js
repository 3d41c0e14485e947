import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sharedData, withoutSharedData } from '../../../testing/sharedData.js';
import { readBulletin } from './bulletin.js';

async function blocksOf(text) {
  const blocks = [];
  for await (const block of readBulletin(text.split('\n'))) blocks.push(block);
  return blocks;
}

const figures = ({ periods }) => periods.map((period) => Object.values(period));
const recorded = (name) => blocksOf(readFileSync(sharedData(`feeds/nbm/${name}.txt`), 'latin1'));

test('reads cells by position: touching, blank, negative, missing and climate ones', async () => {
  const [first, second] = await blocksOf(
    [
      'a line that is no header',
      ' KZZZ    NBM  NBE GUIDANCE    1/05/2027  1200 UTC',
      ' FHR    24| 36  48| 60  72  CLIMO',
      ' TXN   -12|101 -99|     40  38 60',
      ' SKY   100|100   5| 20  20',
      ' P12      |100  10| 10 -99  11 16',
      'KAAA    NBM V5.0 NBX GUIDANCE   12/31/2026  0000 UTC\r',
      'FHR 204|216\r',
      'TXN  30| 44\r',
    ].join('\n'),
  );
  assert.deepEqual([first.station, first.cycle], ['KZZZ', Date.parse('2027-01-05T12:00Z')]);
  assert.deepEqual(figures(first), [
    ['2027-01-05', false, -12, null, 100],
    ['2027-01-06', true, 101, 100, 100],
    ['2027-01-07', false, 40, null, 20],
  ]);
  assert.deepEqual(figures(second), [
    ['2027-01-07', false, 30, null, null],
    ['2027-01-08', true, 44, null, null],
  ]);
});

test(
  'the recorded Oklahoma City bulletins give days 8 to 10',
  { skip: withoutSharedData },
  async () => {
    const blocks = [
      ...(await recorded('nbe_KOKC_20261112_12z')),
      ...(await recorded('nbx_KOKC_20261112_12z')),
    ];
    const wanted = blocks
      .flatMap(figures)
      .filter(([date]) => date >= '2026-11-19' && date <= '2026-11-21');
    assert.deepEqual(
      wanted.map((period) => period.slice(0, 4)),
      [
        ['2026-11-19', true, 66, 15],
        ['2026-11-19', false, 50, 22],
        ['2026-11-20', true, 68, 32],
        ['2026-11-20', false, 53, 48],
        ['2026-11-21', true, 67, 43],
        ['2026-11-21', false, 44, 29],
      ],
    );
  },
);

test('reads the older recorded layouts', { skip: withoutSharedData }, async () => {
  const temperatures = async (name) =>
    (await recorded(name))[0].periods.map((each) => each.temperatureF);
  assert.deepEqual(await temperatures('nbx_KJFK_20231017_05z_v4.1'), [47, 62, 51, 64, 52, 65]);
  assert.deepEqual(
    await temperatures('nbx_20200930_13z_v4.0_blank-columns'),
    [68, 44, 67, 46, 68, 49],
  );
  assert.deepEqual((await temperatures('nbe_KJFK_20231017_05z_v4.1')).slice(-2), [44, 59]);
});
