import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { dateQuestion } from '../../../core/history/question.js';
import { placeKey } from '../../../core/place.js';
import { historyKeysOf } from '../../../core/search/address.js';
import { MOST_KEPT } from '../../../core/search/addresses.js';
import { afterCheck, withChecks } from '../../../core/search/checking.js';
import { movedPin } from '../../../core/search/pins.js';
import { UNUSED_QUOTA, afterLookup, costOfOpening } from '../../../core/search/quota.js';
import {
  HOUSE,
  TORNADO,
  historyRow,
  historyWith,
  manyRows,
  radarRow,
  windRow,
} from '../../../testing/histories.js';
import { freeBytes } from '../../testing/mocks/storage';
import { loadSavedReports, saveReports } from '../map/savedReports';
import { forgetRecords } from '../records';
import {
  addSearch,
  clearRecents,
  keep,
  keepAll,
  movePins,
  removeAddress,
  saveHistory,
  setClaim,
  setQuestion,
  stopKeeping,
} from './addresses';
import { addressesRecord } from './addressesRecord';
import { quotaRecord } from './quota';
import { loadHistory } from './savedHistories';

const HISTORY = historyWith({
  hail: [historyRow('2024-05-03')],
  wind: [windRow('2023-02-26', [TORNADO])],
  radar: [radarRow('2022-05-05')],
});
const saved = () => addressesRecord.snapshot().value;
const savedAt = (place) => loadHistory(placeKey(place), false);

/** Resolves once all that was asked of the addresses and their histories is stored. */
const settled = () => saveHistory({ lat: 0, lon: 0 }, HISTORY);

test('every kind of day is stored whole, with a field that reports gain later', async () => {
  const history = historyWith({ hail: [historyRow('2024-05-03', [{ spotter: 'trained' }])] });
  for (const each of [HISTORY, history]) {
    await addSearch(HOUSE);
    await saveHistory(HOUSE, each);
    forgetRecords();
    expect(await savedAt(HOUSE)).toMatchObject(each);
  }
});

test('a removal can be undone with its history, but not after Clear', async () => {
  await addSearch(HOUSE);
  await saveHistory(HOUSE, HISTORY);
  const remove = async () => (await removeAddress(saved()[0].id)).undo;
  const undo = await remove();
  await settled();
  expect(await savedAt(HOUSE)).toBeNull();
  await undo();
  expect(await savedAt(HOUSE)).not.toBeNull();

  const lateUndo = await remove();
  await clearRecents();
  await lateUndo();
  expect([await addressesRecord.load(), await savedAt(HOUSE)]).toEqual([[], null]);
});

test('past the limit on saved histories, the oldest goes', async () => {
  const places = [35, 36, 37].map((lat) => ({ ...HOUSE, label: `${lat} Elm St`, lat }));
  const large = historyWith({
    hail: [historyRow('2024-05-03', [{ comment: 'x'.repeat(900_000) }])],
  });
  for (const place of places) {
    await addSearch(place);
    await saveHistory(place, large);
  }
  expect((await Promise.all(places.map(savedAt))).map(Boolean)).toEqual([false, true, true]);
});

test('a history too large for Android to read back leaves the one before it', async () => {
  await addSearch(HOUSE);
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
  await addSearch(HOUSE);
  await quotaRecord.update((quota) => ({ ...quota, used: 1 }));
  await saveHistory(HOUSE, HISTORY);
  forgetRecords();
  expect(await addressesRecord.load()).toMatchObject([{ place: HOUSE }]);
  expect(await quotaRecord.load()).toMatchObject({ used: 1 });
  expect(await savedAt(HOUSE)).toMatchObject(HISTORY);
  expect(await loadSavedReports(false)).toBeNull();
});

test('the most kept addresses fit a full store, whatever their checks hold, and no more are taken', async () => {
  const comment = 'x'.repeat(1_800_000);
  await addSearch(HOUSE);
  await saveHistory(HOUSE, historyWith({ hail: [historyRow('2024-05-03', [{ comment }])] }));
  await AsyncStorage.setItem('x', 'x'.repeat(freeBytes() - 1));

  const houses = Array.from({ length: MOST_KEPT }, (_, at) => {
    const house = {
      ...HOUSE,
      label: `${10_000 + at} Mississippi River Blvd NW, Coon Rapids, MN 55433`,
    };
    const pin = movedPin(house, { ...house, lat: house.lat + 0.001 }, null);
    return { ...pin, unit: 'C-200', claimNumber: '9'.repeat(40) };
  });
  await keepAll(houses);
  const hail = manyRows(74);
  const gaps = hail.map(({ stormDay }) => ({ from: stormDay, to: stormDay })).reverse();
  const after = afterCheck(saved()[1], historyWith({ hail, radarCoverage: { gaps } }));
  await addressesRecord.update((all) =>
    withChecks(
      all,
      all.map((before) => ({ before, after })),
    ),
  );
  expect([await keep(saved()[0].id), await keepAll([HOUSE])]).toEqual([null, null]);

  await settled();
  forgetRecords();
  const kept = (await addressesRecord.load()).filter(({ isKept }) => isKept);
  expect(kept.map(({ place }) => place.label)).toEqual(houses.map(({ label }) => label));
});

// Homes 1 and 2 are units of one building, 3 shares their point, and one ZIP stands in for all.
const ZIP = { label: 'Norman, OK 73069', lat: 35.22, lon: -97.45, precision: 'zip' };
const streetOf = (home) => `${Math.max(home, 2)} Maple`;
const unitOf = (home) => (home <= 2 ? `${home}` : undefined);
const houseOf = (home, town = 'Norman') => ({
  ...HOUSE,
  label: `${streetOf(home)} St, ${town}, OK 73069`,
  lat: 35.2 + Math.max(home, 3) / 100,
});
const standInOf = (home) => ({
  ...ZIP,
  standIn: true,
  address: `${streetOf(home)} Street, Norman, OK 73069`,
});
/** Each detail tells whose it is. */
const detailsOf = (home) => ({
  lossDate: `2024-05-0${home}`,
  claimNumber: `C${home}`,
  insured: `N${home}`,
});

/** A user on one day, who does what the screens offer and knows what each home should have. */
function user() {
  const homes = new Map();
  let undo = null;
  const addressOf = (home) => saved().find(({ id }) => id === homes.get(home)?.id);
  const note = (home, facts) =>
    homes.set(home, { keys: [], lookups: 0, ...homes.get(home), ...facts });
  const ifSaved = (action) => (home) => homes.has(home) && action(home, addressOf(home));

  async function search(home, place, pasted) {
    const { after } = await addSearch({ ...place, unit: unitOf(home), ...pasted });
    note(home, { id: homes.get(home)?.id ?? after[0].id, ...pasted });
  }

  const actions = {
    findHouse: (home) => search(home, houseOf(home)),
    findUnderOtherTown: (home) => search(home, houseOf(home, 'Hall Park')),
    findStandIn: (home) => search(home, standInOf(home)),
    pasteClaim: (home) => search(home, houseOf(home), { lossDate: detailsOf(home).lossDate }),
    pasteUnread: () =>
      addSearch({ ...ZIP, standIn: true, lossDate: '2020-01-01', claimNumber: 'X' }),
    async pasteList(home) {
      const { claimNumber } = detailsOf(home);
      const before = homes.get(home);
      await keepAll([{ ...standInOf(home), unit: unitOf(home), claimNumber }]);
      note(home, { id: before?.id ?? saved().at(-1).id, claimNumber, isKept: true });
    },
    ask: ifSaved((home, { id }) => {
      const { lossDate } = detailsOf(home);
      note(home, { lossDate });
      return setQuestion(id, dateQuestion(lossDate));
    }),
    name: ifSaved((home, { id }) => {
      const { insured } = detailsOf(home);
      note(home, { insured });
      return setClaim(id, { insured });
    }),
    toggleKeep: ifSaved((home, { id, isKept }) => {
      note(home, { isKept: !isKept });
      return isKept ? stopKeeping(id) : keep(id);
    }),
    nudge: ifSaved(async (home, address) => {
      const place = movedPin(address.place, { ...address.place, lat: address.place.lat + 0.0003 });
      ({ undo } = await movePins([{ address, place }]));
    }),
    streetsArrive: ifSaved(
      (home, address) => address.place.standIn && movePins([{ address, place: houseOf(home) }]),
    ),
    openHistory: ifSaved(async (home, { place }) => {
      // The limit of three is lifted, so that every opening is seen.
      const quota = { ...(await quotaRecord.load()), used: 0 };
      const today = UNUSED_QUOTA.localDate;
      if (costOfOpening({ place, quota, today }) === 'lookup') {
        await quotaRecord.update((old) => afterLookup(old, place, today));
        if (!place.placedBy) note(home, { lookups: homes.get(home).lookups + 1 });
      }
      await saveHistory(place, HISTORY);
      homes.get(home).keys.push(placeKey(place));
    }),
    remove: ifSaved(async (home, { id }) => {
      const [facts, removal] = [homes.get(home), await removeAddress(id)];
      homes.delete(home);
      undo = async () => {
        const since = homes.get(home);
        if (!(await removal.undo())) return;
        const { id } = addressOf(home) ?? facts;
        note(home, { ...facts, ...since, id, isKept: facts.isKept || since?.isKept });
      };
    }),
    clearRecents() {
      for (const [home, { isKept }] of homes) if (!isKept) homes.delete(home);
      return clearRecents();
    },
    async undo() {
      await undo?.();
      undo = null;
    },
    restart() {
      undo = null;
      forgetRecords();
    },
  };
  return { actions, homes, addressOf };
}

test('whatever is done, each address keeps its id, date, claim and histories, and gets no other’s', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(user().actions), 'openHistory', 'undo'),
    fc.integer({ min: 1, max: 4 }),
  );
  const holds = async (steps) => {
    await AsyncStorage.clear();
    forgetRecords();
    const { actions, homes, addressOf } = user();
    for (const [action, chosen] of steps) {
      await actions[action](chosen);
      await settled();
      expect(saved().filter(({ claim }) => claim.claimNumber !== 'X')).toHaveLength(homes.size);
      for (const [home, { lossDate, claimNumber = '', insured = '', isKept, keys }] of homes) {
        expect(addressOf(home)).toMatchObject({
          unit: unitOf(home) ?? null,
          question: lossDate ? { from: lossDate } : null,
          claim: { claimNumber, insured },
          isKept: Boolean(isKept),
        });
        expect(historyKeysOf(addressOf(home))).toEqual(expect.arrayContaining(keys));
        for (const key of keys) expect(await loadHistory(key, false)).not.toBeNull();
        expect(homes.get(home).lookups).toBeLessThan(2);
      }
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), holds), {
    seed: 10,
    numRuns: 300,
  });
});
