import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { defineRecord, forgetRecords, storageFaults } from './records';

const definition = { name: 'towns', title: 'towns', schema: v.array(v.string()), initial: [] };
const towns = defineRecord(definition);
const store = (value, version = 1) =>
  AsyncStorage.setItem('hail:towns', JSON.stringify({ version, value }));
const addNorman = () => towns.update((list) => ['Norman', ...list]);

function afterRestart() {
  forgetRecords();
  return towns.load();
}

let faults;
storageFaults.subscribe((message) => faults.push(message));
beforeEach(() => {
  faults = [];
});

test('a change made before the load is added to what was stored', async () => {
  await store(['Moore']);
  await addNorman();
  expect(await afterRestart()).toEqual(['Norman', 'Moore']);
  expect(faults).toEqual([]);
});

test('damage costs only the damaged items, and is reported once', async () => {
  await store(['Moore', 7, null, 'Edmond']);
  await towns.load();
  expect(await afterRestart()).toEqual(['Moore', 'Edmond']);
  expect(faults).toEqual([expect.stringMatching(/towns .* damage/)]);
});

test('a value that is not JSON starts over', async () => {
  await AsyncStorage.setItem('hail:towns', '{"version":1,"val');
  await addNorman();
  expect(await afterRestart()).toEqual(['Norman']);
});

test('an older format is migrated', async () => {
  await store('Moore,Edmond');
  const migrated = defineRecord({ ...definition, migrations: [(text) => text.split(',')] });
  expect(await migrated.load()).toEqual(['Moore', 'Edmond']);
});

test("a later release's format is left alone", async () => {
  await store({ names: ['Moore'] }, 2);
  expect(await addNorman()).toBe(false);
  expect(JSON.parse(await AsyncStorage.getItem('hail:towns')).value).toEqual({ names: ['Moore'] });
});

test('what could not be read is not overwritten', async () => {
  await store(['Moore']);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('busy'));
  expect(await addNorman()).toBe(false);
  expect(await afterRestart()).toEqual(['Moore']);
});

test('a failed save is reported, and the next one catches up', async () => {
  await towns.load();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  expect(await addNorman()).toBe(false);
  expect(faults).toEqual([expect.stringMatching(/Couldn't save your towns/)]);
  await towns.update((list) => [...list, 'Moore']);
  expect(await afterRestart()).toEqual(['Norman', 'Moore']);
});
