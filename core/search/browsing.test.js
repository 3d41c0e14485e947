import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AT_LAUNCH, afterEvent } from './browsing.js';

const HOUSE = { id: 'a', place: { lat: 35, lon: -97 } };
const MOVED = { id: 'a', place: { lat: 35.001, lon: -97 } };
const OTHER = { id: 'b', place: { lat: 36, lon: -97 } };
const JUNE = { from: '2018-06-01', to: '2018-06-30', label: 'June 2018' };
const STORM = { stormDay: '2024-05-03', states: ['KS'] };

const choose = (address) => ({ type: 'addressOpened', address });
const open = ({ place }) => ({ type: 'historyOpened', place, openedAt: 1, cost: 'lookup' });
const saved = (...addresses) => ({ type: 'addressesChanged', addresses });
const TYPE = { type: 'textTyped', text: '7 elm' };
const DAY = { type: 'dayOpened', stormDay: '2024-05-03' };
const READING = [choose(HOUSE), open(HOUSE)];
const visit = (changes) => ({
  openedAt: 1,
  cost: 'lookup',
  list: 'hail',
  stormDay: null,
  ...changes,
});
const AT_CARD = { address: HOUSE, activity: 'resting', visit: null };
const TOWN = { id: 'c', place: { label: 'Ada, OK', lat: 34.77, lon: -96.68, precision: 'city' } };
const STREET = { type: 'streetChosen', street: { name: 'Oak St' }, states: ['OK'] };
const ON_STREET = [choose(TOWN), open(TOWN), 'lookupUsed', DAY, STREET, choose(OTHER)];

const CASES = [
  ['a town opens on its area', [choose(TOWN), open(TOWN)], { visit: visit({ list: 'area' }) }],
  [
    "a street's pin keeps its day on the map",
    ON_STREET,
    { visit: null, stormView: { stormDay: DAY.stormDay, states: ['OK'] } },
  ],
  [
    "the way back to the streets outlasts the street's own history, and is the same lookup",
    [...ON_STREET, open(OTHER), 'historyLeft', choose(TOWN), 'streetsResumed'],
    {
      activity: 'day',
      stormView: null,
      visit: visit({ cost: 'free', list: 'area', stormDay: DAY.stormDay, street: STREET.street }),
    },
  ],
  [
    "and goes with the day's X",
    [...ON_STREET, 'stormClosed', 'streetsResumed'],
    { visit: null, streetsLeft: null },
  ],
  ['a choice ends the search', [TYPE, choose(HOUSE)], AT_CARD],
  ['a search that is closed leaves the pin', [choose(HOUSE), TYPE, 'cancelled'], AT_CARD],
  [
    'a tap on the pin during a search brings back its card',
    [choose(HOUSE), TYPE, 'pinTapped'],
    AT_CARD,
  ],
  ['and on a day, its history', [...READING, DAY, 'pinTapped'], { activity: 'history' }],
  [
    'a removed recent takes its pin along, and leaves the list open',
    [choose(HOUSE), TYPE, saved(OTHER)],
    { address: null, activity: 'searching' },
  ],
  ["but not another's pin", [choose(HOUSE), saved(HOUSE)], AT_CARD],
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
    { address: OTHER, visit: null },
  ],
  [
    'another place ends the visit',
    [...READING, DAY, choose(OTHER)],
    { address: OTHER, visit: null },
  ],
  [
    'Undo puts the pin back, and ends the history of the moved one',
    [choose(HOUSE), 'moveStarted', saved(MOVED), open(MOVED), saved(HOUSE)],
    AT_CARD,
  ],
  [
    'Undo does not bring back a place that was left',
    [choose(MOVED), choose(OTHER), saved(OTHER, HOUSE)],
    { address: OTHER },
  ],
  [
    'news of the same point does not end its history',
    [...READING, saved({ ...HOUSE, question: JUNE })],
    { activity: 'history' },
  ],
  [
    'the next address has its own question, and is offered the last one',
    [...READING, saved({ ...HOUSE, question: JUNE }), 'historyLeft', 'placeClosed', choose(OTHER)],
    { address: OTHER, lastQuestion: JUNE },
  ],
  [
    'a latest storm takes the map from a history',
    [...READING, DAY, { type: 'stormOpened', ...STORM }],
    { address: null, visit: null, stormView: STORM },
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
