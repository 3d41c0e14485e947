import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../../core/dates.js';
import { afterCheck } from '../../../core/search/checking.js';
import { stormDayOf } from '../../../core/stormDay.js';
import {
  FETCHED_AT,
  HOUSE,
  historyRow,
  historyWith,
  replyWith,
} from '../../../testing/histories.js';
import { savedAddress } from '../../../testing/storedRecords.js';
import { saveHistory } from '../../services/search/addresses';
import { addressesRecord } from '../../services/search/addressesRecord';
import { answerWith, press, renderApp, restartApp } from '../../testing/renderApp';

const OLD = historyRow('2023-08-11', [{ sizeIn: 1.5, distanceMi: 0.5 }]);
const NEW = historyRow('2025-06-02', [{ sizeIn: 2.25, distanceMi: 0.8 }]);
const CLAIM = { lossDate: '2023-08-11', claimNumber: 'C-17' };
const NEXT_DOOR = { ...HOUSE, label: '9 Elm St, Norman, OK', lat: 35.23 };
const KEPT = savedAddress(HOUSE, { isKept: true });
const CHECKED = afterCheck(KEPT, historyWith({ hail: [OLD] }));

const realNow = Date.now;
function setClock(time) {
  const ahead = time - realNow();
  Date.now = () => realNow() + ahead;
}
beforeEach(() => setClock(FETCHED_AT));
afterEach(() => void (Date.now = realNow));

function serverWith(hail) {
  const reply = ({ from = '' }) =>
    replyWith({
      hail: hail.filter(({ stormDay }) => stormDay >= from),
      coverage: { preliminaryThrough: stormDayOf(Date.now()) },
    });
  const histories = (params, { data }) => ({ histories: JSON.parse(data).places.map(reply) });
  return { '/history': reply, '/histories': jest.fn(histories) };
}

const field = () => screen.findByRole('searchbox');
const openBar = async () => fireEventAsync(await field(), 'focus');
const row = async (title) =>
  within(await screen.findByRole('button', { name: new RegExp(`^${title}`) }));
const card = async () => within(await screen.findByLabelText('Chosen place'));
const comeForward = () =>
  act(async () => [false, true].forEach((is) => focusManager.setFocused(is)));

async function paste(result) {
  answerWith({ '/geocode': [{ ...result, clear: true }] });
  await fireEventAsync.changeText(await field(), Object.values(result).join(' '));
  await fireEventAsync(await field(), 'submitEditing');
  return card();
}

test("a pasted date and claim are their unit's alone, outlast a restart, and go with it", async () => {
  await renderApp();
  (await paste({ ...HOUSE, unit: '1', ...CLAIM })).getByText('Aug 11, 2023');
  const second = await paste({ ...HOUSE, unit: '2' });
  second.getByText('412 Maple St Unit 2');
  expect(second.queryByText(/2023|C-17/)).toBeNull();
  (await paste({ ...NEXT_DOOR, lossDate: '2022-05-09' })).getByText('May 9, 2022');

  await restartApp();
  await openBar();
  await press(/^Remove 412 Maple St Unit 1/);
  await waitFor(async () => expect(await AsyncStorage.getItem('hail:recents')).not.toMatch('C-17'));
  await press('Undo');
  await press(/^412 Maple St Unit 1/);
  expect((await card()).getAllByText(/^(Aug 11, 2023|Claim C-17)$/)).toHaveLength(2);
});

test('a paste that replaces a saved date says so, and can be taken back', async () => {
  await renderApp({ records: { addresses: [savedAddress({ ...HOUSE, ...CLAIM })] } });
  (await paste({ ...HOUSE, lossDate: '2022-05-09' })).getByText('May 9, 2022');
  await screen.findByText('Replaced Aug 11, 2023');
  await press('Put back');
  await (await card()).findByText('Aug 11, 2023');
});

test('a kept address checks itself, and has New hail until its history is opened', async () => {
  await renderApp({
    pro: true,
    routes: serverWith([OLD]),
    records: { addresses: [savedAddress(HOUSE)] },
  });
  await openBar();
  await press(/^Keep 412 Maple St/);
  await (await row('412')).findByText('0.5 mi NE · Aug 11, 2023');
  expect(screen.queryByText('New hail')).toBeNull();

  setClock(FETCHED_AT + 2 * DAY_MS);
  answerWith(serverWith([NEW, OLD]));
  await comeForward();
  await screen.findByText('New hail');
  expect((await row('412')).getAllByText(/^(Jun 2, 2025|2\.25|0\.8 mi NE)/)).toHaveLength(3);
  await press('Dashboard', 'tab');
  await screen.findByText('New hail at 1 address');

  await press('Map', 'tab');
  await openBar();
  await press(/^412 Maple St/);
  await press(/^Hail History/);
  await waitFor(() => expect(addressesRecord.snapshot().value[0].newHail).toBeNull());
  await restartApp();
  await press('Dashboard', 'tab');
  await screen.findByText('Nothing new at 1 address');
});

test('a failed check says so, and the old figure stays with its time', async () => {
  setClock(FETCHED_AT + HOUR_MS);
  await renderApp({ pro: true, records: { addresses: [CHECKED] } });
  await press('Dashboard', 'tab');
  await screen.findByText("Couldn't check your addresses");
  await press('Map', 'tab');
  await openBar();
  await screen.findByText("Couldn't check for new hail.");
  (await row('412')).getByText(/^0\.5 mi NE · Aug 11, 2023 · as of /);

  answerWith(serverWith([OLD]));
  await press('Retry');
  await screen.findByText('0.5 mi NE · Aug 11, 2023');
});

test('without Pro nothing is checked, and rows answer from their saved histories', async () => {
  const routes = serverWith([NEW, OLD]);
  const addresses = [{ ...HOUSE, ...CLAIM }, NEXT_DOOR].map((each) =>
    savedAddress(each, { isKept: true }),
  );
  await renderApp({ routes, records: { addresses } });
  await act(() => saveHistory(HOUSE, historyWith({ hail: [OLD] })));
  setClock(FETCHED_AT + 3 * DAY_MS);
  await restartApp();
  await openBar();
  await (await row('412')).findByText(/^0\.5 mi NE · as of Jun \d, 2025$/);
  (await row('9 Elm')).getByText('Not checked');
  expect(routes['/histories']).not.toHaveBeenCalled();
});

test('kept stand-ins turn exact as their streets arrive, each with its claim', async () => {
  const zip = { label: 'Norman, OK 73069', lat: 35.25, lon: -97.45, precision: 'zip', state: 'OK' };
  const standIns = [HOUSE, NEXT_DOOR].map(({ label }) => ({
    ...zip,
    standIn: true,
    address: label,
    pending: true,
  }));
  const addresses = standIns.map((place, at) =>
    savedAddress({ ...place, claimNumber: `C-${at}` }, { isKept: true }),
  );
  let places = standIns;
  const list = jest.fn(() => ({ rows: places.map((place, at) => ({ line: at + 1, place })) }));
  await renderApp({ routes: { '/geocode/list': list }, records: { addresses } });
  await waitFor(() => expect(list).toHaveBeenCalled());
  expect(JSON.parse(list.mock.calls[0][1].data)).toEqual({
    text: `${HOUSE.label}\n${NEXT_DOOR.label}`,
  });

  // The second is not sure, and is left for its card to offer.
  places = [{ ...HOUSE, clear: true }, NEXT_DOOR];
  await comeForward();
  await waitFor(() =>
    expect(addressesRecord.snapshot().value).toMatchObject([
      { id: addresses[0].id, place: HOUSE, claim: { claimNumber: 'C-0' }, isKept: true },
      { place: { standIn: true, pending: undefined }, claim: { claimNumber: 'C-1' } },
    ]),
  );
});
