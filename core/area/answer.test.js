import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOWN, areaDay, areaReply } from '../../testing/areas.js';
import { evidenceOf } from '../history/evidence.js';
import { dateQuestion, yearQuestion } from '../history/question.js';
import { areaAnswerOf, areaLinksOf, extentWords } from './answer.js';
import { areaNameOf } from './area.js';
import { areaStormsOf } from './storms.js';

const TODAY = '2025-06-01';
const NOW = Date.parse(`${TODAY}T18:00Z`);
const DAYS = [
  areaDay('2025-05-20', { radarMax: 0.8 }),
  areaDay('2024-06-10', { radarMax: 1.1, radarShare: 0.03 }),
  areaDay('2024-05-03', { reportMax: 1.75, radarMax: 1.94, radarShare: 0.78 }),
  areaDay('2018-04-01', { reportMax: 1, radarShare: null }),
];

const areaWith = (fields, saved) =>
  areaStormsOf(areaReply(TODAY, { days: DAYS, ...fields }), NOW, saved);
const answerTo = (question, area = areaWith()) =>
  areaAnswerOf(area, evidenceOf(area.history, question, NOW), 'us');

function figuresOn(date, area) {
  const { hail, radar, share } = answerTo(dateQuestion(date), area);
  return [hail.short, radar.short, share.short];
}

const withRadarGap = (day) => ({
  radar: { ...areaReply(TODAY).radar, gaps: [{ from: day, to: day }] },
});

test('a town or ZIP has an area, and a stand-in, a street or a pin has none', () => {
  const zip = { label: 'Boston, MA 02108', precision: 'zip' };
  assert.deepEqual([TOWN, zip].map(areaNameOf), [{ town: 'Norman, OK' }, { zip: '02108' }]);
  for (const other of [{ standIn: true }, { precision: 'street' }, { precision: 'point' }]) {
    assert.equal(areaNameOf({ ...zip, ...other }), null);
  }
});

test('the newest inch of hail leads, and in a period the largest', () => {
  assert.equal(answerTo(null).title, 'June 10, 2024');
  assert.equal(answerTo(yearQuestion(2024)).title, 'May 3, 2024');
});

test('a date tells found from none and from unknown', () => {
  assert.deepEqual(figuresOn('2024-05-03'), ['1.75 in', 'about 1.9 in', 'about 8 in 10 blocks']);
  assert.deepEqual(figuresOn('2024-06-10'), ['No report', 'about 1.1 in', 'under 1 in 10 blocks']);
  assert.deepEqual(figuresOn('2024-07-01'), ['No report', 'under 0.5 in', 'no blocks']);
  assert.deepEqual(figuresOn('2018-04-01'), ['1.00 in', 'Unknown', 'unknown']);
});

test('a share reads as all only when it is', () => {
  const shareOf = (radarShare) =>
    figuresOn('2024-05-03', areaWith({ days: [{ ...DAYS[2], radarShare }] }))[2];
  assert.deepEqual([0.999, 1].map(shareOf), ['over 9 in 10 blocks', 'all blocks']);
});

test('an estimate too small for a row still answers for its date', () => {
  const area = areaWith({ lesserDays: [{ stormDay: '2024-07-01', radarMax: 0.62 }] });
  assert.equal(figuresOn('2024-07-01', area)[1], 'about 0.6 in');
  assert.equal(evidenceOf(area.history, null, NOW).hailDays.length, DAYS.length);
});

test('a day that radar has only in part is at least its figures', () => {
  assert.deepEqual(figuresOn('2024-05-03', areaWith(withRadarGap('2024-05-03'))), [
    '1.75 in',
    'about 1.9 in or more',
    'at least 7 in 10 blocks',
  ]);
});

test('an area that lacks streets is never calm, and blames no gap in the reports', () => {
  for (const mark of ['pending', 'unchecked']) {
    const area = areaWith({ [mark]: true });
    assert.deepEqual(figuresOn('2024-07-01', area), ['Unknown', 'Unknown', 'unknown']);
    assert.deepEqual(figuresOn('2024-05-03', area), [
      'at least 1.75 in',
      'about 1.9 in or more',
      'about 8 in 10 known blocks',
    ]);
    assert.deepEqual(answerTo(null, area).cautions, []);
  }
});

test('a saved copy speaks where the server has less for want of data, and only there', () => {
  const saved = areaWith();
  const whole = figuresOn('2024-05-03');
  for (const lesser of [
    { days: [], unchecked: true, rangeCount: 0, bounds: null },
    { days: [{ ...DAYS[2], radarShare: 0.2 }], pending: true, rangeCount: 100 },
    { days: [areaDay('2024-05-03', { reportMax: 1.75 })], ...withRadarGap('2024-05-03') },
  ]) {
    const area = areaWith(lesser, saved);
    assert.deepEqual([figuresOn('2024-05-03', area), area.bounds], [whole, saved.bounds]);
    assert.match(answerTo(dateQuestion('2024-05-03'), area).cautions[0].long, /^Saved/);
  }
  assert.equal(figuresOn('2024-05-03', areaWith({ days: [] }, saved))[0], 'No report');
});

test('other dates are offered with their shares, and with no distance', () => {
  const area = areaWith();
  const linksFor = (question) =>
    areaLinksOf(area, evidenceOf(area.history, question, NOW), NOW, 'us');
  const briefly = ({ title, note, hail }) => [title, note, hail?.offset];
  assert.deepEqual(linksFor(null).widest.map(briefly), [
    ['May 3, 2024', 'About 8 in 10 blocks', undefined],
  ]);
  assert.deepEqual(linksFor(dateQuestion('2024-05-20')).around.map(briefly), [
    ['Earlier, May 3, 2024', 'About 8 in 10 blocks', undefined],
    ['Later, Jun 10, 2024', 'Under 1 in 10 blocks', undefined],
  ]);
});

test('the screen says which ZIPs make a town, and when a town stands for a ZIP', () => {
  const area = areaWith();
  const wordsFor = (place) => extentWords(place, area, evidenceOf(area.history, null, NOW));
  assert.equal(wordsFor(TOWN).title, 'All of 2 ZIP codes');
  assert.match(wordsFor(TOWN).detail, /73069, 73071/);
  const boxes = wordsFor({ label: 'Norman, OK 73070', precision: 'zip' });
  assert.equal(boxes.title, 'All of Norman, OK');
  assert.match(boxes.detail, /^73070 has no streets of its own/);
});
