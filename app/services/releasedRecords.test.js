import AsyncStorage from '@react-native-async-storage/async-storage';
import { addressOf } from '../../core/place.js';
import { historyKeysOf } from '../../core/search/address.js';
import { lookupsLeft } from '../../core/search/quota.js';
import STORED from '../../testing/released/0.1.0/phone.json';
import REPLIES from '../../testing/released/0.1.0/replies.json';
import { alertCheckRecord, areasRecord, newsOptInRecord } from './alerts/areas';
import { inboxRecord } from './alerts/inbox';
import { Billing } from './billing';
import { layersRecord } from './map/layers';
import { filterRecord } from './map/mapFilter';
import { loadSavedReports } from './map/savedReports';
import { forgetRecords, storageFaults } from './records';
import { addSearch } from './search/addresses';
import { addressesRecord } from './search/addressesRecord';
import { quotaRecord } from './search/quota';
import { loadHistory } from './search/savedHistories';
import { settingsRecord } from './settings';

const storedValue = (name) => JSON.parse(STORED[`hail:${name}`]).value;
const reportsById = new Map(
  REPLIES['/reports?from=2015-01-01&to=2024-05-21'].reports.map((report) => [report.id, report]),
);

const onFault = jest.fn();
beforeAll(() => void storageFaults.subscribe(onFault));
beforeEach(() => AsyncStorage.multiSet(Object.entries(STORED)));
afterEach(() => expect(onFault).not.toHaveBeenCalled());

test("0.1.0's settings, plan, lookups, areas and messages open whole", async () => {
  const unchanged = {
    settings: settingsRecord,
    filter: filterRecord,
    layers: layersRecord,
    quota: quotaRecord,
    inbox: inboxRecord,
    'alert-check': alertCheckRecord,
  };
  for (const [name, record] of Object.entries(unchanged)) {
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
  addSearch({ label: 'Ada, OK', lat: 34.77, lon: -96.68, precision: 'city' });
  await new Promise((resolve) => setTimeout(resolve));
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
