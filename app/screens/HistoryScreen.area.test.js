import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { addDays } from '../../core/dates.js';
import { placeKey } from '../../core/place.js';
import { stormDayOf } from '../../core/stormDay.js';
import { TOWN, areaDay, areaReply, hitStreet, streetsReply } from '../../testing/areas.js';
import { replyWith } from '../../testing/histories.js';
import { searched } from '../../testing/storedRecords.js';
import { quotaRecord } from '../services/search/quota';
import { loadHistory } from '../services/search/savedHistories';
import { shareSheet } from '../testing/mocks/printing';
import { answerWith, press, renderApp, restartApp } from '../testing/renderApp';

jest.mock('expo-file-system', () => require('../testing/mocks/printing').fileSystem);
jest.mock('expo-sharing', () => require('../testing/mocks/printing').sharing);

const TODAY = stormDayOf(Date.now());
const DAY = addDays(TODAY, -5);
const AREA = areaReply(TODAY, {
  days: [
    areaDay(DAY, { reportMax: 1.75, radarMax: 1.94, radarShare: 0.8 }),
    areaDay('2024-05-03', { radarMax: 0.8 }),
  ],
});
const STREETS = [hitStreet('Oak St', 1.94), hitStreet('Elm St', 0.9, { lat: 35.25 })];
const ROUTES = {
  '/history': replyWith({}),
  '/area': AREA,
  '/area/streets': ({ day }) => streetsReply(day, { streets: STREETS, sizes: [1.75] }),
};
const NO_STREETS = { ...AREA, days: [], rangeCount: 0, bounds: null };

const usedLookups = async () => (await quotaRecord.load()).used;

async function openTown() {
  fireEvent(await screen.findByRole('searchbox'), 'focus');
  await press(/^Norman/);
  await press(/^Hail History/);
}

async function start(routes, stored) {
  await renderApp({ routes: { ...ROUTES, ...routes }, records: searched(TOWN), ...stored });
  await openTown();
}

test('a town, its center, its streets and a pin on one take one lookup', async () => {
  await start();
  await screen.findByText('About 8 in 10 blocks');
  await press('Center only', 'radio');
  await screen.findByRole('button', { name: 'Center of town' });
  await press('Storms in this area', 'radio');
  await press('See the streets');
  await screen.findByLabelText('about 0.9 in');
  await press('Elm St');
  await screen.findByText('Uses 1 of 2 lookups left today');
  await press('Back to the streets');
  await screen.findByRole('heading', { name: '2 streets' });
  expect(await usedLookups()).toBe(1);

  await press('Back to hail history');
  await press(/^May 3, 2024, Pro/);
  await screen.findByText(/^The streets of a storm more than 30 days old/);
});

test('the streets are shared for free, and exported with Pro', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await start();
  await press('See the streets');
  await press('Share the streets');
  await press('Share as text');
  expect(share.mock.lastCall[0].message).toMatch('Oak St, 100 to 499 (73071): about 1.9 in');
  await press('Share the streets');
  await press(/^Export CSV/);
  expect(shareSheet.shared).toEqual([]);
  await press(/free trial/);
  await waitFor(() =>
    expect(shareSheet.shared[0]?.text).toMatch(`Oak St,100,499,OK,73071,${DAY},1.9`),
  );
});

test('an area with no streets uses no lookup, and fills in by itself after Retry', async () => {
  const replies = [{ ...NO_STREETS, unchecked: true }, { ...NO_STREETS, pending: true }, AREA];
  const area = jest.fn(() => replies.shift());
  await start({ '/area': area });
  await screen.findByText(/hail on them is unknown/);
  await press('Retry');
  await screen.findByText(/on their way\. This fills in/);
  expect(await usedLookups()).toBe(0);
  await screen.findByText('About 8 in 10 blocks');
  expect(area.mock.calls.map(([{ retry }]) => retry)).toEqual([undefined, true, undefined]);
  await waitFor(async () => expect(await usedLookups()).toBe(1));
});

test('with no signal, the saved storms and the last streets open, with their date', async () => {
  await start();
  const isSaved = (part) =>
    waitFor(async () => expect(await loadHistory(placeKey(TOWN), false)).toHaveProperty(part));
  await isSaved('area.storms');
  await press('See the streets');
  await isSaved('area.day');
  answerWith({ '/health': null });
  await restartApp();
  await openTown();
  await screen.findByText(/^Offline – showing saved data from/);
  await press('See the streets');
  await screen.findByRole('button', { name: /^Oak St/ });
  expect(screen.getByText(/^Saved \w+ \d+/)).toBeTruthy();
});
