import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { addressOf, placeKey } from '../../../core/place.js';
import { AT_LAUNCH, afterEvent } from '../../../core/search/browsing.js';
import { isSameRecentAt, movedPin } from '../../../core/search/pins.js';
import { UNUSED_QUOTA, afterLookup, costOfOpening } from '../../../core/search/quota.js';
import { historyKeysOf, pinFor } from '../../../core/search/recents.js';
import {
  HOUSE,
  TORNADO,
  historyRow,
  historyWith,
  radarRow,
  windRow,
} from '../../../testing/histories.js';
import { freeBytes } from '../../testing/mocks/storage';
import { loadSavedReports, saveReports } from '../map/savedReports';
import { forgetRecords } from '../records';
import { quotaRecord } from './quota';
import { addRecent, clearRecents, removeRecent, replaceRecent, saveHistory } from './recents';
import { recentsRecord } from './recentsRecord';
import { loadHistory } from './savedHistories';

const HISTORY = historyWith({
  hail: [historyRow('2024-05-03')],
  wind: [windRow('2023-02-26', [TORNADO])],
  radar: [radarRow('2022-05-05')],
});
const savedAt = (place) => loadHistory(placeKey(place), false);

/** Resolves once all that was asked of the recents and their histories is stored. */
const settled = () => saveHistory({ lat: 0, lon: 0 }, HISTORY);

test('every kind of day is stored whole, with a field that reports gain later', async () => {
  const history = historyWith({ hail: [historyRow('2024-05-03', [{ spotter: 'trained' }])] });
  for (const each of [HISTORY, history]) {
    addRecent(HOUSE);
    await saveHistory(HOUSE, each);
    forgetRecords();
    expect(await savedAt(HOUSE)).toMatchObject(each);
  }
});

test('a removal can be undone with its history, but not after Clear', async () => {
  addRecent(HOUSE);
  await saveHistory(HOUSE, HISTORY);
  const remove = () => removeRecent(recentsRecord.snapshot().value[0]);
  const undo = remove();
  await settled();
  expect(await savedAt(HOUSE)).toBeNull();
  await undo();
  expect(await savedAt(HOUSE)).not.toBeNull();

  const lateUndo = remove();
  clearRecents();
  await lateUndo();
  expect([await recentsRecord.load(), await savedAt(HOUSE)]).toEqual([[], null]);
});

test('past the limit on saved histories, the oldest goes', async () => {
  const places = [35, 36, 37].map((lat) => ({ ...HOUSE, label: `${lat} Elm St`, lat }));
  const large = historyWith({
    hail: [historyRow('2024-05-03', [{ comment: 'x'.repeat(900_000) }])],
  });
  for (const place of places) {
    addRecent(place);
    await saveHistory(place, large);
  }
  expect((await Promise.all(places.map(savedAt))).map(Boolean)).toEqual([false, true, true]);
});

test('a history too large for Android to read back leaves the one before it', async () => {
  addRecent(HOUSE);
  await saveHistory(HOUSE, HISTORY);
  const comment = '”'.repeat(800_000);
  await saveHistory(HOUSE, historyWith({ hail: [historyRow('2024-05-03', [{ comment }])] }));
  forgetRecords();
  expect(await savedAt(HOUSE)).toMatchObject(HISTORY);
});

test('in a full store the saved map gives way to recents, the quota and a history', async () => {
  const reports = historyRow('2024-05-03', [{ comment: 'x'.repeat(50_000) }]).reports;
  await saveReports('any', { reports, coverage: HISTORY.coverage }, 0);
  await AsyncStorage.setItem('x', 'x'.repeat(freeBytes() - 1));
  addRecent(HOUSE);
  await quotaRecord.update((quota) => ({ ...quota, used: 1 }));
  await saveHistory(HOUSE, HISTORY);
  forgetRecords();
  expect(await recentsRecord.load()).toMatchObject([HOUSE]);
  expect(await quotaRecord.load()).toMatchObject({ used: 1 });
  expect(await savedAt(HOUSE)).toMatchObject(HISTORY);
  expect(await loadSavedReports(false)).toBeNull();
});

// Two of the houses share a point, and all the stand-ins share one.
const ZIP = { label: 'Norman, OK 73069', lat: 35.22, lon: -97.45, precision: 'zip' };
const houseAt = (number) => ({
  ...HOUSE,
  label: `${number} Maple St, Norman, OK 73069`,
  lat: 35.2 + Math.min(number, 3) / 100,
});
const TYPED_IN_SHORT = 2;
const standInFor = (number) => ({
  ...ZIP,
  standIn: true,
  address: number === TYPED_IN_SHORT ? `${number} Maple, Norman, OK` : houseAt(number).label,
});
const numberOf = (place) => parseInt(addressOf(place)) || null;

/** A user on one day, who does what the screens offer and keeps count of what should be kept. */
function user() {
  let state = AT_LAUNCH;
  let undo = null;
  const saved = new Map();
  const lookups = [];
  // Only its recent knows that an address typed in short and its house are one.
  const forgetShortOne = () =>
    lookups.includes(TYPED_IN_SHORT) && lookups.splice(lookups.indexOf(TYPED_IN_SHORT), 1);
  const send = (type, details) => (state = afterEvent(state, { type, ...details }));
  const recents = () => recentsRecord.snapshot().value;

  function choose(result) {
    send('placeChosen', { place: pinFor(recents(), result) });
    addRecent(state.place);
    if (numberOf(result) && !saved.has(numberOf(result))) saved.set(numberOf(result), []);
  }

  function move(degrees) {
    const from = state.place;
    const point = { lat: from.lat + degrees, lon: from.lon };
    const to = movedPin(from, point, null);
    const undoRecents = isSameRecentAt(from, point) ? replaceRecent(from, to) : addRecent(to);
    send('pinReplaced', { from, to });
    undo = async () => (await undoRecents()) && send('pinReplaced', { from: to, to: from });
  }

  const actions = {
    findHouse: (number) => choose(houseAt(number)),
    findStandIn: (number) => choose(standInFor(number)),
    findZip: () => choose(ZIP),
    nudge: () => state.place && move(0.001),
    moveFar: () => state.place && move(0.3),
    streetsArrive() {
      const from = state.place;
      if (!from?.standIn) return;
      const to = pinFor(recents(), houseAt(numberOf(from)));
      send('pinReplaced', { from, to });
      replaceRecent(from, to);
    },
    async openHistory() {
      const { place } = state;
      if (!place) return;
      // The limit of three is lifted, so that every opening is seen.
      const quota = { ...(await quotaRecord.load()), used: 0 };
      const today = UNUSED_QUOTA.localDate;
      if (costOfOpening({ place, quota, today }) === 'lookup') {
        await quotaRecord.update((old) => afterLookup(old, place, today));
        if (numberOf(place) && !place.placedBy) lookups.push(numberOf(place));
      }
      await saveHistory(place, HISTORY);
      saved.get(numberOf(place))?.push(placeKey(place));
    },
    remove(at) {
      const entry = recents()[at - 1];
      if (!entry) return;
      const [number, undoRemoval] = [numberOf(entry), removeRecent(entry)];
      const keys = saved.get(number);
      saved.delete(number);
      if (number === TYPED_IN_SHORT) forgetShortOne();
      undo = async () =>
        (await undoRemoval()) && keys && !saved.has(number) && saved.set(number, keys);
    },
    clear() {
      send('placeClosed');
      clearRecents();
      saved.clear();
      forgetShortOne();
    },
    async undo() {
      await undo?.();
      undo = null;
    },
    async restart() {
      [state, undo] = [AT_LAUNCH, null];
      forgetRecords();
    },
  };
  return { actions, saved, lookups };
}

test('whatever is done, nothing saved goes unasked, and an address costs one lookup a day', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(user().actions), 'openHistory', 'openHistory', 'undo'),
    fc.integer({ min: 1, max: 4 }),
  );
  const holds = async (steps) => {
    await AsyncStorage.clear();
    forgetRecords();
    const { actions, saved, lookups } = user();
    for (const [action, number] of steps) {
      await recentsRecord.load();
      await actions[action](number);
      await settled();
      const recents = await recentsRecord.load();
      for (const [house, keys] of saved) {
        const entries = recents.filter((entry) => numberOf(entry) === house);
        expect(entries).toHaveLength(1);
        expect(historyKeysOf(entries[0])).toEqual(expect.arrayContaining(keys));
        for (const key of keys) expect(await loadHistory(key, false)).not.toBeNull();
      }
    }
    expect(lookups).toEqual([...new Set(lookups)]);
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 16, size: 'max' }), holds), {
    seed: 10,
    numRuns: 300,
  });
});
