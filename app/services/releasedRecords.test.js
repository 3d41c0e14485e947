import AsyncStorage from '@react-native-async-storage/async-storage';
import { historyDocument } from '../../core/history/pdf/document.js';
import { dateQuestion } from '../../core/history/question.js';
import { addressOf } from '../../core/place.js';
import { historyKeysOf } from '../../core/search/address.js';
import { lookupsLeft } from '../../core/search/quota.js';
import { HOUSE } from '../../testing/histories.js';
import { PLAIN_PAGE, pageTexts } from '../../testing/pdfText.js';
import STORED from '../../testing/released/0.1.0/phone.json';
import REPLIES from '../../testing/released/0.1.0/replies.json';
import STORED_020 from '../../testing/released/0.2.0/phone.json';
import { alertCheckRecord, areasRecord, newsOptInRecord } from './alerts/areas';
import { inboxRecord } from './alerts/inbox';
import { Billing } from './billing';
import { layersRecord } from './map/layers';
import { filterRecord } from './map/mapFilter';
import { loadSavedReports } from './map/savedReports';
import { preparerRecord } from './pdf/preparer';
import { forgetRecords, storageFaults } from './records';
import { addSearch, saveHistory } from './search/addresses';
import { addressesRecord } from './search/addressesRecord';
import { answerFromSaved } from './search/checks';
import { quotaRecord } from './search/quota';
import { loadHistory } from './search/savedHistories';
import { settingsRecord } from './settings';

const storedValue = (name, stored = STORED) => JSON.parse(stored[`hail:${name}`]).value;
const reportsById = new Map(
  REPLIES['/reports?from=2015-01-01&to=2024-05-21'].reports.map((report) => [report.id, report]),
);

const UNCHANGED = {
  settings: settingsRecord,
  filter: filterRecord,
  layers: layersRecord,
  quota: quotaRecord,
  inbox: inboxRecord,
  'alert-check': alertCheckRecord,
};
const ADA = { label: 'Ada, OK', lat: 34.77, lon: -96.68, precision: 'city' };

/** Work on saved histories goes in turn, and no address is at this point. */
const settled = () => saveHistory({ lat: 0, lon: 0 });

const onFault = jest.fn();
beforeAll(() => void storageFaults.subscribe(onFault));
beforeEach(() => AsyncStorage.multiSet(Object.entries(STORED)));
afterEach(() => expect(onFault).not.toHaveBeenCalled());

test("0.1.0's settings, plan, lookups, areas and messages open whole", async () => {
  for (const [name, record] of Object.entries(UNCHANGED)) {
    expect(await record.load()).toMatchObject(storedValue(name));
  }
  expect(await newsOptInRecord.load()).toBe(true);
  expect((await Billing.getEntitlement()).expiresAt).toBe(storedValue('purchase').expiresAt);
  expect(lookupsLeft(await quotaRecord.load(), '2024-05-21')).toBe(0);
  // An area from the office list moves from the region's middle to its town.
  expect(await areasRecord.load()).toMatchObject(
    storedValue('areas').map(({ lat, lon, ...area }) => area),
  );
});

test("0.1.0's recents keep their pins, and lose what was pasted around an address", async () => {
  const recents = await addressesRecord.load();
  expect(recents).toMatchObject(
    storedValue('recents').map(({ lat, lon, precision, searchedAt }) => ({
      place: { lat, lon, precision },
      searchedAt,
    })),
  );
  expect(recents.map(({ place }) => addressOf(place) ?? place.label)).toEqual([
    'Pin near Norman, OK',
    'Moore, OK',
    '212 Maple St, Norman, OK 73069',
    '90 Absent Rd, Norman OK 73071',
    '77 Nowhere Ln, Norman, OK 73069',
    '412 Maple St, Norman, OK 73069',
  ]);
  expect(await AsyncStorage.getItem('hail:recents')).not.toMatch(/Example|555|Claim/);
});

test("0.1.0's histories and map keep every report, also after a search and a restart", async () => {
  await Promise.all(storedValue('saved-histories').map(({ key }) => loadHistory(key, false)));
  await addSearch(ADA);
  await settled();
  forgetRecords();

  const keys = (await addressesRecord.load()).flatMap(historyKeysOf);
  for (const { key } of storedValue('saved-histories')) {
    const { rows, coverage, fetchedAt } = storedValue(`history:${key}`);
    const days = rows.map(({ stormDay, reports, ...figures }) => ({
      stormDay,
      hail: {
        ...figures,
        reports: reports.map((values) => ({
          ...reportsById.get(values[0]),
          distanceMi: values.at(-2),
          bearingDeg: values.at(-1),
        })),
      },
    }));
    expect(keys).toContain(key);
    expect(await loadHistory(key, false)).toMatchObject({
      days,
      coverage,
      fetchedAt,
      hasWind: false,
    });
  }
  expect((await loadSavedReports(false)).reports).toEqual(
    storedValue('map-reports').rows.map(([id]) => reportsById.get(id)),
  );
});

test("an address that 0.1.0 kept twice becomes its moved pin, with both pins' histories", async () => {
  const moved = storedValue('recents')[2];
  const { reachMi, ...house } = moved.house;
  const estimate = {
    ...house,
    precision: 'address',
    id: '35.2227,-97.4437',
    searchedAt: moved.searchedAt,
  };
  await AsyncStorage.setItem(
    'hail:recents',
    JSON.stringify({ version: 1, value: [estimate, moved] }),
  );
  expect((await addressesRecord.load()).map(historyKeysOf)).toEqual([[moved.id, estimate.id]]);
});

test.each([
  ['0.1.0', STORED],
  ['0.2.0', STORED_020],
])("%s's histories answer for a date of theirs", async (_, stored) => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(stored));
  const index = JSON.parse(stored['hail:saved-histories']).value;
  const histories = await Promise.all(index.map(({ key, sample }) => loadHistory(key, sample)));
  const pages = histories.flatMap((history) =>
    history.days
      .filter((day) => day.hail?.max5)
      .map(({ hail }) => {
        const question = dateQuestion(hail.reports.find(({ sizeIn }) => sizeIn).localDate);
        const content = { ...PLAIN_PAGE, place: HOUSE, history, question, now: Date.now() };
        return pageTexts(historyDocument(content).html)[0];
      }),
  );
  expect(pages.length).toBeGreaterThan(3);
  for (const page of pages) {
    expect(page).toMatch(/Hail reported \d\.\d\d in/);
    expect(page).not.toMatch(/undefined|null|NaN/);
  }
});

describe('0.2.0', () => {
  const valueOf = (name) => storedValue(name, STORED_020);
  beforeEach(async () => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(STORED_020));
  });

  test('settings, plan, lookups, areas, messages and the map open whole', async () => {
    const records = { ...UNCHANGED, areas: areasRecord };
    for (const [name, record] of Object.entries(records)) {
      expect(await record.load()).toMatchObject(valueOf(name));
    }
    expect(await preparerRecord.load()).toBe('Example Roofing');
    expect((await Billing.getEntitlement()).expiresAt).toBe(valueOf('purchase').expiresAt);
    expect((await loadSavedReports(false)).reports.map(({ comment }) => comment)).toEqual(
      valueOf('map-comments').comments,
    );
  });

  test('recents keep their moved pins, figures and histories, also after a search and a restart', async () => {
    await answerFromSaved(false);
    await addSearch(ADA);
    await settled();
    forgetRecords();

    const [, ...addresses] = await addressesRecord.load();
    expect(addresses).toMatchObject(
      valueOf('recents').map(({ id, clear, searchedAt, formerKeys, ...place }) => ({
        place,
        searchedAt,
        formerKeys,
      })),
    );
    expect(new Set(addresses.map(({ id }) => id)).size).toBe(addresses.length);
    expect(addresses.filter(({ summary }) => summary).map(({ place }) => place.label)).toEqual([
      '212 Maple St, Norman, OK 73069',
      '412 Maple St, Norman, OK 73069',
    ]);
    for (const { key, sample } of valueOf('saved-histories')) {
      const text = STORED_020[`hail:${sample ? 'sample-' : ''}history:${key}`];
      const named = (values) =>
        Object.fromEntries(JSON.parse(text).value.fields.map((field, at) => [field, values[at]]));
      const withNames = (name, value) => (name === 'reports' ? value.map(named) : value);
      const { fields, ...history } = JSON.parse(text, withNames).value;
      expect(await loadHistory(key, sample)).toMatchObject(history);
    }
  });
});
