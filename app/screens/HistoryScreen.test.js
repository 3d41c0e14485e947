import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceDateOf } from '../../core/dates.js';
import { placeKey } from '../../core/place.js';
import { withRecent } from '../../core/recents.js';
import { HOUSE, historyOf, historyRow } from '../../testing/histories.js';
import { quotaRecord } from '../services/quota';
import { recentsRecord } from '../services/recents';
import { loadSavedHistory, saveHistory, savedIndexRecord } from '../services/savedHistories';
import { COVERAGE, answerWith, press, renderApp, restartApp } from '../testing/renderApp';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function File(...parts) {
    return { uri: parts.join('/'), move: async () => {} };
  },
}));

const ROW = historyRow('2024-05-03', [
  { sizeIn: 2, distanceMi: 0.8 },
  { sizeIn: 2.5, distanceMi: 4 },
]);
const WHOLE = historyOf([ROW]);
const OFFLINE = { '/health': null };
const ROW_NAME = 'May 3, 2024';

const start = (options) =>
  renderApp({
    routes: { '/history': WHOLE },
    records: { recents: withRecent([], HOUSE, 0) },
    ...options,
  });

async function openHistory() {
  fireEvent(await screen.findByRole('searchbox'), 'focus');
  await press(/^412 Maple St/);
  await fireEventAsync.press(await screen.findByRole('button', { name: /^Hail History/ }));
}

async function saveOne(options) {
  await start(options);
  await openHistory();
  await waitFor(() => expect(savedIndexRecord.snapshot().value).toHaveLength(1));
}

async function reopenWith(routes) {
  answerWith(routes);
  await restartApp();
  await openHistory();
}

test('2.00 at 0.8 mile and 2.50 at 4 read 2.00, 2.00, 2.50, and use one lookup', async () => {
  await start();
  await openHistory();
  const row = await screen.findByRole('button', { name: ROW_NAME });
  const cells = within(row).getAllByText(/^\d\.\d\d$/);
  expect(cells.map((cell) => cell.props.children)).toEqual(['2.00', '2.00', '2.50']);
  await screen.findByText('2 lookups left today');
});

test('the first screenful tells of a later gap, and of the house that a town stands in for', async () => {
  const gaps = [{ from: '2024-07-01', to: '2024-07-31' }];
  const standIn = { ...HOUSE, precision: 'city', typed: '9 elm st' };
  await start({
    routes: { '/history': historyOf([ROW], { gaps }), '/geocode': [] },
    records: { recents: withRecent([], standIn, 0) },
  });
  await openHistory();
  await screen.findByText('Latest in incomplete data · May 3, 2024');
  await screen.findByText('In place of “9 elm st”');
});

test('Share PDF gives the margins once, and a readable name', async () => {
  await start({ pro: true });
  await openHistory();
  await press('Share PDF');
  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  const [{ html, margins }] = Print.printToFileAsync.mock.lastCall;
  expect(margins).toEqual({ top: 36, right: 36, bottom: 36, left: 36 });
  expect(html).toContain(`size: letter; margin: ${Platform.OS === 'ios' ? 0 : 36}pt`);
  expect(Sharing.shareAsync.mock.lastCall[0]).toMatch(
    /Hail history - 412 Maple St Norman OK - [\d-]+\.pdf$/,
  );
  expect((await quotaRecord.load()).used).toBe(0);
});

test('with no lookups left, a saved history opens offline and needs Pro online', async () => {
  await saveOne();
  expect(await loadSavedHistory(HOUSE, false)).toMatchObject({ rows: [ROW] });
  const spent = { localDate: deviceDateOf(Date.now()), used: 3, placeKeys: [] };
  await act(() => quotaRecord.update(() => spent));
  await reopenWith(OFFLINE);
  await screen.findByText(/^Offline – showing saved data from/);
  await screen.findByRole('button', { name: ROW_NAME });

  answerWith({ '/history': WHOLE });
  await press('Retry');
  await screen.findByRole('heading', { name: 'Go Pro' });
  await reopenWith({ '/history': WHOLE });
  await screen.findByRole('heading', { name: 'Go Pro' });
});

test('an answer with gaps leaves a fuller saved history, which can be shown', async () => {
  await saveOne();
  const gaps = [{ from: '2015-01-01', to: '2024-12-31' }];
  await reopenWith({ '/history': historyOf([], { gaps }) });
  await screen.findByText(/on the days that the data covers/);
  await press('Show it');
  await screen.findByRole('button', { name: ROW_NAME });
  expect((await loadSavedHistory(HOUSE, false)).rows).toHaveLength(1);
});

test('a sample history is not shown once the server is real', async () => {
  const health = { ok: true, coverage: { ...COVERAGE, sample: true } };
  await saveOne({ routes: { '/health': health, '/history': historyOf([ROW], { sample: true }) } });
  await reopenWith({});
  await screen.findByText("Couldn't get this history");
  expect(screen.queryByText(/2\.50/, { includeHiddenElements: true })).toBeNull();
});

test('a damaged saved history is dropped whole', async () => {
  await saveOne();
  const key = 'hail:history:35.2226,-97.4395';
  await AsyncStorage.setItem(
    key,
    (await AsyncStorage.getItem(key)).replace('"max5":2.5', '"max5":"x"'),
  );
  await reopenWith(OFFLINE);
  await screen.findByText("Couldn't get this history");
});

test('past the limit on saved histories, the oldest goes', async () => {
  const places = [35, 36, 37].map((lat) => ({ ...HOUSE, lat }));
  const large = historyOf([historyRow('2024-05-03', [{ comment: 'x'.repeat(900_000) }])]);
  for (const place of places) {
    await recentsRecord.update((recents) => withRecent(recents, place, 0));
    await saveHistory(placeKey(place), large);
  }
  const kept = await Promise.all(places.map((place) => loadSavedHistory(place, false)));
  expect(kept.map(Boolean)).toEqual([false, true, true]);
});
