import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AT_LAUNCH, afterEvent } from './browsing.js';
import { withRecent } from './recents.js';

const HOUSE = { label: '412 Maple St', lat: 35, lon: -97 };
const MOVED = { ...HOUSE, lat: 35.001 };
const OTHER = { label: '7 Elm St', lat: 36, lon: -97 };
const JUNE = { from: '2018-06-01', to: '2018-06-30', label: 'June 2018' };
const STORM = { stormDay: '2024-05-03', states: ['KS'] };

const choose = (place) => ({ type: 'placeChosen', place });
const open = (place) => ({ type: 'historyOpened', place, openedAt: 1, cost: 'lookup' });
const replace = (from, to) => ({ type: 'pinReplaced', from, to });
const remove = (place) => ({ type: 'recentRemoved', entry: withRecent([], place, 0)[0] });
const DAY = { type: 'dayOpened', stormDay: '2024-05-03' };
const READING = [choose(HOUSE), open(HOUSE)];
const visit = (changes) => ({
  openedAt: 1,
  cost: 'lookup',
  list: 'hail',
  stormDay: null,
  ...changes,
});
const AT_CARD = { place: HOUSE, activity: 'resting', visit: null };

const CASES = [
  ['a choice ends the search', ['searchOpened', choose(HOUSE)], AT_CARD],
  ['a search that is closed leaves the pin', [choose(HOUSE), 'searchOpened', 'cancelled'], AT_CARD],
  [
    'a tap on the pin during a search brings back its card',
    [choose(HOUSE), 'searchOpened', 'pinTapped'],
    AT_CARD,
  ],
  ['and on a day, its history', [...READING, DAY, 'pinTapped'], { activity: 'history' }],
  [
    'a removed recent takes its pin along, and leaves the list open',
    [choose(HOUSE), 'searchOpened', remove(HOUSE)],
    { place: null, activity: 'searching' },
  ],
  ["but not another's pin", [choose(HOUSE), remove(OTHER)], AT_CARD],
  ['there is no moving without a pin', ['moveStarted'], { activity: 'resting' }],
  [
    'a day keeps its visit, whose screen leaves',
    [...READING, DAY, 'historyLeft'],
    { activity: 'day', visit: visit({ stormDay: DAY.stormDay }) },
  ],
  [
    'history, a day, the history again and Back leaves',
    [...READING, DAY, 'historyLeft', 'historyResumed', 'historyLeft'],
    AT_CARD,
  ],
  [
    'the way back from a day keeps the list and the lookup',
    [...READING, 'lookupUsed', { type: 'listChosen', list: 'wind' }, DAY, 'historyResumed'],
    { activity: 'history', visit: visit({ cost: 'free', list: 'wind', stormDay: DAY.stormDay }) },
  ],
  ['a day stays until its X', [...READING, DAY, 'cancelled', 'stormClosed'], { activity: 'day' }],
  ["a day's X leaves the card", [...READING, DAY, 'visitEnded'], AT_CARD],
  ['no day opens without a history', [choose(HOUSE), DAY, 'historyResumed'], AT_CARD],
  [
    'a history that opens late is not put on another pin',
    [choose(HOUSE), choose(OTHER), open(HOUSE)],
    { place: OTHER, visit: null },
  ],
  ['another place ends the visit', [...READING, DAY, choose(OTHER)], { place: OTHER, visit: null }],
  [
    'Undo puts the pin back, and ends the history of the moved one',
    [choose(HOUSE), 'moveStarted', replace(HOUSE, MOVED), open(MOVED), replace(MOVED, HOUSE)],
    AT_CARD,
  ],
  [
    'Undo does not bring back a place that was left',
    [choose(MOVED), choose(OTHER), replace(MOVED, HOUSE)],
    { place: OTHER },
  ],
  [
    'news of the same point does not end its history',
    [...READING, replace(HOUSE, { ...HOUSE, unchecked: true })],
    { activity: 'history' },
  ],
  [
    'the question outlasts its place',
    [
      ...READING,
      { type: 'questionAsked', question: JUNE },
      'historyLeft',
      'placeClosed',
      choose(OTHER),
    ],
    { question: JUNE },
  ],
  [
    'a latest storm takes the map from a history',
    [...READING, DAY, { type: 'stormOpened', ...STORM }],
    { place: null, visit: null, stormView: STORM },
  ],
  [
    'a search within a storm keeps it, in that state',
    [
      { type: 'stormOpened', ...STORM },
      choose(HOUSE),
      { type: 'stormStatesChanged', states: ['OK'] },
    ],
    { stormView: { ...STORM, states: ['OK'] } },
  ],
  ["a storm's X ends it", [{ type: 'stormOpened', ...STORM }, 'stormClosed'], { stormView: null }],
];

for (const [name, events, expected] of CASES) {
  test(name, () => {
    const state = events
      .map((event) => (typeof event === 'string' ? { type: event } : event))
      .reduce(afterEvent, AT_LAUNCH);
    assert.deepEqual(state, { ...state, ...expected });
  });
}
