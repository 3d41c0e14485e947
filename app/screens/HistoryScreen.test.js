import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Share } from 'react-native';
import { deviceDateOf } from '../../core/dates.js';
import {
  HOUSE,
  TORNADO,
  historyRow,
  radarRow,
  replyWith,
  windRow,
} from '../../testing/histories.js';
import { searched } from '../../testing/storedRecords.js';
import { queryClient } from '../api/queryClient';
import { quotaRecord } from '../services/search/quota';
import { savedIndexRecord } from '../services/search/savedHistories';
import { COVERAGE, answerWith, press, renderApp, restartApp } from '../testing/renderApp';

const ROW = historyRow('2024-05-03', [
  { sizeIn: 2, distanceMi: 0.8, reporter: 'Trained Spotter' },
  { sizeIn: 2.5, distanceMi: 4 },
]);
const WHOLE = replyWith({
  hail: [ROW],
  radar: [radarRow('2022-05-05', 1.94, 2.12)],
  wind: [windRow('2023-02-26', [{ ...TORNADO, distanceMi: 0.37 }])],
});
const OFFLINE = { '/health': null };

// A closest storm is named for its date too, but has no rings.
const findRow = (date = 'May 3, 2024') =>
  waitFor(() => {
    const named = screen.getAllByRole('button', { name: new RegExp(`^${date}`) });
    within(named.at(-1)).getByLabelText(/within 3 miles$/);
    return named.at(-1);
  });
const answerCard = () => within(screen.getByLabelText('Answer'));
const ask = (text) => fireEventAsync.changeText(screen.getByLabelText('Date or period'), text);
const usedLookups = async () => (await quotaRecord.load()).used;

const start = (options) =>
  renderApp({
    routes: { '/history': WHOLE },
    records: searched(HOUSE),
    ...options,
  });

async function openCard() {
  fireEvent(await screen.findByRole('searchbox'), 'focus');
  await press(/^412 Maple St/);
}

async function openHistory() {
  await openCard();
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

test('reports, radar and wind each have their place, for one lookup', async () => {
  await start();
  await openHistory();
  const cells = within(await findRow()).getAllByText(/^\d\.\d\d$/);
  expect(cells.map((cell) => cell.props.children)).toEqual(['2.00', '2.00', '2.50']);
  expect(within(await findRow('May 5, 2022')).getByText('~1.9')).toBeTruthy();
  await screen.findByText('2 lookups left today');

  await press('Wind and tornado', 'radio');
  await screen.findByText('EF2 tornado, track 0.4 mi NE');
  await ask('2022-05-06T01:30:00Z');
  await screen.findByText('Read as May 5, 2022');
  for (const words of ['May 5, 2022', 'within 5 miles', 'about 1.9 in', 'at the house']) {
    expect(answerCard().getByText(words)).toBeTruthy();
  }
});

test("a date's answer does not wait for its summary, which then stays with the saved history", async () => {
  const summaries = ['A supercell crossed the county.'];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const details = () => held.then(() => ({ summaries, nearestHail: null }));
  await saveOne({ pro: true, routes: { '/history': WHOLE, '/history/day': details } });
  await ask('5/3/24');
  await screen.findByText('Trained Spotter');
  await act(async () => release());
  await screen.findByText(summaries[0]);

  await reopenWith(OFFLINE);
  await findRow();
  await ask('5/3/24');
  await screen.findByText(summaries[0]);
  await screen.findByText("Radar's swath is missing: no signal.");
});

test('a closest storm is a tap away, and its answer is free to share as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await start();
  await openHistory();
  await fireEventAsync.press(
    within(await screen.findByLabelText('Closest storms')).getByRole('button'),
  );
  await press('Share as text');
  expect(share.mock.calls[0][0].message).toMatch(/^412 Maple St.*May 5, 2022.*about 1\.9 in/s);
});

test('with no lookups left, a saved history says that it opens offline, and needs Pro online', async () => {
  await saveOne();
  const spent = { localDate: deviceDateOf(Date.now()), used: 3, placeKeys: [], addressHashes: [] };
  await act(() => quotaRecord.update(() => spent));
  answerWith(OFFLINE);
  await restartApp();
  await openCard();
  await press(/Offline: opens your saved copy/);
  await screen.findByText(/^Offline – showing saved data from/);
  await findRow();

  answerWith({ '/history': WHOLE });
  await press('Retry');
  await screen.findByRole('heading', { name: 'Go Pro' });
  await reopenWith({ '/history': WHOLE });
  await screen.findByRole('heading', { name: 'Go Pro' });
});

test('the saved copy shows while the server hangs, and then fills the gaps of its answer', async () => {
  await saveOne();
  let answer;
  await reopenWith({ '/history': () => new Promise((resolve) => (answer = resolve)) });
  await findRow();
  expect(screen.getByLabelText('Refreshing')).toBeTruthy();

  const gaps = [{ from: '2015-01-01', to: '2024-12-31' }];
  await act(async () =>
    answer(replyWith({ hail: [historyRow('2025-04-01')], coverage: { gaps } })),
  );
  expect(within(await findRow('April 1, 2025')).queryByText(/^Saved/)).toBeNull();
  expect(within(await findRow()).getByText(/^Saved/)).toBeTruthy();
});

test('a server that is loading shows progress and fills in by itself, across a lost signal, for one lookup', async () => {
  const loading = { yearsLoaded: 3, yearsTotal: 12 };
  const gaps = [{ from: '2015-01-01', to: '2024-12-31' }];
  const refusal = {
    status: 503,
    data: { message: 'Loading.', loading: { ...loading, yearsLoaded: 0 } },
  };
  await start({ routes: { '/history': () => Promise.reject(refusal) } });
  await openHistory();
  await screen.findByText(/0 of 12 years/);
  expect(answerCard().getAllByText('Unknown')[1]).toBeTruthy();
  answerWith({ '/history': replyWith({ coverage: { loading, gaps } }) });
  await screen.findByText(/3 of 12 years/);
  answerWith(OFFLINE);
  await act(() => queryClient.refetchQueries({ queryKey: ['history'] }));
  await screen.findByText(/3 of 12 years/);
  expect(await usedLookups()).toBe(0);
  answerWith({ '/history': WHOLE });
  await findRow();
  await screen.findByText('2 lookups left today');
});

test('a point outside the coverage is called that, and uses no lookup', async () => {
  const outside = () => Promise.reject({ status: 404, data: { message: 'Outside.' } });
  await start({ routes: { '/history': outside } });
  await openHistory();
  await screen.findByText('Outside our coverage');
  expect(await usedLookups()).toBe(0);
});

test('a sample history is not shown once the server is real, nor is a damaged one', async () => {
  const health = { ok: true, coverage: { ...COVERAGE, sample: true } };
  const sample = replyWith({ hail: [ROW], coverage: { sample: true } });
  await saveOne({ routes: { '/health': health, '/history': sample } });
  await reopenWith({});
  await screen.findByText("Couldn't get this history");
  expect(screen.queryByText(/2\.50/, { includeHiddenElements: true })).toBeNull();

  await reopenWith({ '/history': WHOLE });
  await waitFor(() => expect(savedIndexRecord.snapshot().value).toHaveLength(2));
  const key = 'hail:history:35.2226,-97.4395';
  await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).replace(',2.5,', ',"x",'));
  await reopenWith(OFFLINE);
  await screen.findByText("Couldn't get this history");
});
