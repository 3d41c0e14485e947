import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as v from 'valibot';
import { onWrittenElsewhere } from './otherTabs';
import { createSignal } from './signal';

/** Carries a sentence for the user whenever something could not be read or saved. */
export const storageFaults = createSignal();

/** The schema of a stored time. */
export const moment = v.pipe(v.string(), v.isoTimestamp());

const openRecords = new Map();
const changes = createSignal();
const keysThatGiveWay = new Set();

/** Keeps the items of a list, or the fields of an object, that are still good. */
function salvage(schema, value, fallback) {
  if (v.is(schema, value)) return value;
  if (schema.type === 'array' && Array.isArray(value)) {
    return value.filter((item) => v.is(schema.item, item));
  }
  if (!schema.entries || !value || !fallback) return fallback;
  const fields = Object.entries(schema.entries);
  return Object.fromEntries(
    fields.map(([key, part]) => [key, salvage(part, value[key], fallback[key])]),
  );
}

function parseStored(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** A migration is written for whole values, so one that throws has met damage. */
function migrated(value, migrations) {
  try {
    return migrations.reduce((older, migrate) => migrate(older), value);
  } catch {
    return value;
  }
}

/** If the store refuses, the records that give way are erased and it is asked once more. */
async function storeText(key, text) {
  try {
    await AsyncStorage.setItem(key, text);
  } catch (refusal) {
    const spare = (await AsyncStorage.getAllKeys()).filter((held) => keysThatGiveWay.has(held));
    if (keysThatGiveWay.has(key) || spare.length === 0) throw refusal;
    await AsyncStorage.multiRemove(spare);
    await AsyncStorage.setItem(key, text);
  }
}

/**
 * A value kept on the device as `{ version, value }` under `hail:NAME`. Changes wait for the stored
 * value, so none can overwrite it unread.
 * @param {object} definition
 * @param {string} definition.name
 * @param {string} definition.title what the user calls it, for messages
 * @param {object} definition.schema a valibot schema of today's format
 * @param {Function[]} [definition.migrations] each takes a value one version up; only ever append
 * @param {boolean} [definition.givesWay] whether a full store may erase it to make room for others
 * @param {() => Promise} [definition.makeRoom] erases more, if the store is still too full for it
 * @param {boolean} [definition.followsTabs] whether it takes in what a browser's other tabs write
 */
export function defineRecord({
  name,
  title,
  schema,
  initial,
  migrations = [],
  givesWay,
  makeRoom,
  followsTabs,
}) {
  const key = `hail:${name}`;
  if (givesWay) keysThatGiveWay.add(key);
  const newestVersion = migrations.length + 1;
  const unloaded = { value: initial, isLoaded: false };

  function state() {
    if (!openRecords.has(key))
      openRecords.set(key, { snapshot: unloaded, writes: Promise.resolve() });
    return openRecords.get(key);
  }

  function publish(value) {
    state().snapshot = { value, isLoaded: true };
    changes.emit();
  }

  async function read() {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return initial;
    const { version, value } = parseStored(text);
    if (version > newestVersion) throw new Error('A later release wrote this.');
    const stored = version ? migrated(value, migrations.slice(version - 1)) : undefined;
    if (stored !== undefined && v.is(schema, stored)) {
      // Written back, so that what a migration took out is gone from the device.
      if (version < newestVersion) await write(stored);
      return stored;
    }
    storageFaults.emit(`Your ${title} on this device had damage. What was readable is kept.`);
    const rescued = salvage(schema, stored, initial);
    await write(rescued);
    return rescued;
  }

  function readFailed() {
    state().isUnread = true;
    storageFaults.emit(`Couldn't read your ${title}. Restart or update the app.`);
    return initial;
  }

  function save(change) {
    const open = state();
    const attempt = async () => {
      if (open.isUnread) throw new Error('A write would replace what could not be read.');
      await change();
      return true;
    };
    open.writes = open.writes.then(attempt).catch(() => {
      storageFaults.emit(`Couldn't save your ${title}. The device's storage may be full.`);
      return false;
    });
    return open.writes;
  }

  const write = (value) =>
    save(() => {
      const store = () => storeText(key, JSON.stringify({ version: newestVersion, value }));
      return makeRoom ? store().catch(() => makeRoom().then(store)) : store();
    });

  async function load() {
    await (state().loading ??= read().catch(readFailed).then(publish));
    return state().snapshot.value;
  }

  /** Resolves to whether the new value reached the disk. */
  async function update(change) {
    if (!state().snapshot.isLoaded) await load();
    const before = state().snapshot.value;
    const after = change(before);
    if (after === before) return true;
    publish(after);
    return write(after);
  }

  async function remove() {
    await load();
    publish(initial);
    return save(() => AsyncStorage.removeItem(key));
  }

  async function reload() {
    if (!state().loading) return;
    const stored = await read().catch(readFailed);
    publish(replaceEqualDeep(state().snapshot.value, stored));
  }
  if (followsTabs) onWrittenElsewhere(key, reload);

  return { load, update, remove, subscribe: changes.subscribe, snapshot: () => state().snapshot };
}

/** Drops what is held in memory, as a restart does. */
export const forgetRecords = () => openRecords.clear();
