import { act, screen, waitFor } from '@testing-library/react-native';
import { momentLabel } from '../../core/alerts/inbox.js';
import { HOUR_MS, MINUTE_MS, addDays, deviceDateOf, formatDate } from '../../core/dates.js';
import { stormDayOf } from '../../core/stormDay.js';
import { queryClient } from '../api/queryClient';
import { addArea, areasRecord } from '../services/alerts/areas';
import { device } from '../testing/mocks/location';
import { requestPermissionsAsync } from '../testing/mocks/notifications';
import { COVERAGE, answerWith, press, renderApp } from '../testing/renderApp';

const today = deviceDateOf(Date.now());
const stormDay = stormDayOf(Date.now());
const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

const risk = (probability, expiresAt = inHours(5)) => ({
  probability,
  stormDay,
  issuedAt: inHours(-1),
  expiresAt,
});

const HOME = {
  id: 'OUN',
  name: 'Home',
  officeCode: 'OUN',
  lat: 35.2226,
  lon: -97.4395,
  warnings: false,
  morningOutlook: false,
  stormReports: false,
  eveningSummary: false,
  createdAt: inHours(-9),
};

const TORNADO = {
  id: 'w',
  areaId: 'OUN',
  title: 'Tornado Warning',
  body: 'For Cleveland, OK until 5:45 PM CDT on May 21.\n\nTake cover.',
  maxHailIn: null,
  sentAt: inHours(-1),
  endsAt: null,
};

const stormDays = (daysAgo, coverage) => ({
  days: daysAgo.map((ago) => ({
    date: addDays(today, -ago),
    reportCount: 12,
    maxHailIn: 1.75,
    states: ['KS'],
  })),
  coverage: { ...COVERAGE, preliminaryThrough: stormDay, ...coverage },
});

async function openDashboard(routes, stored = { records: { areas: [HOME] } }) {
  await renderApp({ routes, ...stored });
  await press('Dashboard', 'tab');
}

const findPicture = (name) => screen.findByRole('img', { name });
const stormCards = () => screen.findAllByRole('button', { name: /12 reports in KS/ });

test('with no location and no area, the gauge asks for one, and an office gives its town', async () => {
  const asked = jest.fn(() => risk(30));
  await openDashboard({ '/hail-risk': asked }, {});
  await press('Set an area');
  await screen.findByText(/not Hawaii or Alaska/);
  await press(/^Phoenix, AZ/);
  await press('Back');
  await findPicture(/^Hail risk 30%, Phoenix, AZ/);
  expect(asked).toHaveBeenLastCalledWith({ lat: 33.45, lon: -112.07 }, expect.anything());
});

test('the last search becomes the area in one tap, and the server gets only a rough point', async () => {
  const house = { label: '412 Maple St, Norman, OK 73069', lat: 35.22261, lon: -97.43951 };
  const recents = [{ ...house, id: 'house', precision: 'address', searchedAt: inHours(-1) }];
  const asked = jest.fn(() => ({ ...risk(15), officeCodes: ['OUN'] }));
  await openDashboard({ '/offices': asked, '/hail-risk': asked }, { records: { recents } });
  await press('Use 412 Maple St');
  await findPicture(/^Hail risk 15%, Norman, OK 73069/);
  expect(asked.mock.calls.map(([params]) => params)).toEqual(
    Array(2).fill({ lat: 35.22, lon: -97.44 }),
  );

  await screen.findByText('Alerts are off for this area.');
  await press('Turn on warnings');
  await screen.findByText(/^Warnings are on/);
  expect(await areasRecord.load()).toMatchObject([{ warnings: true, morningOutlook: false }]);
  expect(requestPermissionsAsync).toHaveBeenCalled();
  expect(screen.queryByText(/^Alerts are off/)).toBeNull();
});

test("the tile gives the feed's time, opens its warnings, and keeps both through a failure", async () => {
  const checkedAt = new Date(Date.now() - 4 * MINUTE_MS).toISOString();
  const time = momentLabel(checkedAt, today);
  await openDashboard(
    { '/alerts/check': { activeCount: 1, checkedAt, warnings: [TORNADO] } },
    { pro: true, records: { areas: [HOME] } },
  );
  await press(`Alerts. 1 active warning. Home. Checked ${time}`);
  await press(/^Tornado Warning\. For Cleveland, OK until 5:45 PM CDT on May 21\. Home/);
  await screen.findByText(/Take cover/);
  await press('Back');
  expect(screen.queryByText(/Take cover/)).toBeNull();
  await press('Back');

  answerWith({});
  await act(() => addArea({ officeCode: 'TSA', name: 'Shop' }));
  await press(
    `Alerts. Couldn't check. 2 areas. Last checked ${time}, before your areas changed: 1 active warning`,
  );
  await screen.findByText("Couldn't check for warnings.");
  await press('Back');

  await waitFor(() => expect(queryClient.isFetching({ queryKey: ['alerts'] })).toBe(0));
  answerWith({ '/alerts/check': { activeCount: 0, checkedAt, warnings: [] } });
  await press('Retry the check for warnings');
  await screen.findByText('0 active warnings');
});

test('a device whose clock is ahead hides no warning', async () => {
  const warnings = [{ ...TORNADO, endsAt: inHours(-1) }];
  await openDashboard({ '/alerts/check': { activeCount: 1, checkedAt: inHours(-2), warnings } });
  expect(await screen.findByText('1 active warning')).toBeOnTheScreen();
});

test('across the border the gauge says so, or is for the home area, in the chosen units', async () => {
  device.position = { latitude: 43.65, longitude: -79.38 };
  const asked = jest.fn(() => risk(30));
  const outside = () => Promise.reject({ status: 404, data: {} });
  await openDashboard(
    { '/hail-risk': asked, '/locality': outside },
    { settings: { units: 'metric' } },
  );
  await screen.findByText(/^We have no data for where you are/);
  await act(() => addArea({ officeCode: 'OUN', name: 'Home' }));
  await findPicture(/^Hail risk 30%, Home.*Chance of 25 mm or larger hail within 40 km/);
  expect(asked).toHaveBeenCalledTimes(1);
});

test('the device comes before the home area, and no contour reads as under 5%', async () => {
  device.position = { latitude: 39.123456, longitude: -95.654321 };
  const asked = jest.fn(({ lat }) => risk(lat > 39 ? 0 : 30));
  await openDashboard({ '/hail-risk': asked, '/locality': { label: 'Topeka, KS', state: 'KS' } });
  expect(await findPicture(/^Hail risk under 5%, Topeka, KS/)).toBeOnTheScreen();
  expect(asked).toHaveBeenLastCalledWith({ lat: 39.123, lon: -95.654 }, expect.anything());
});

test('a risk stands through a failed refresh, marked, but an expired one is never shown', async () => {
  await openDashboard({ '/hail-risk': risk(15) });
  await findPicture(/^Hail risk 15%, Home/);
  answerWith({});
  await act(() => queryClient.refetchQueries());
  await screen.findByText(/^Couldn't refresh the risk/);
  answerWith({ '/hail-risk': risk(15, inHours(-1)) });
  await act(() => queryClient.refetchQueries());
  await screen.findByText('Risk unavailable');
  expect(screen.queryByRole('img', { name: /^Hail risk/ })).toBeNull();
});

test('the forecast marks model days and days with no data, in the chosen units', async () => {
  const day = { highF: 86, lowF: 50, precipChance: null, summary: 'Sunny', sky: 'clear' };
  const nothing = { highF: null, lowF: null, precipChance: null, summary: null, sky: null };
  const days = [
    { date: today, source: 'nws', ...day },
    { date: addDays(today, 1), source: 'model', ...day },
    { date: addDays(today, 2), source: null, ...nothing },
  ];
  await openDashboard(
    { '/forecast': { days, issuedAt: inHours(-1), modelStation: 'Norman' } },
    { records: { areas: [HOME] }, settings: { units: 'metric' } },
  );
  expect(await findPicture(/: Sunny, high 30°, low 10°$/)).toBeOnTheScreen();
  expect(await findPicture(/low 10°, model guidance$/)).toBeOnTheScreen();
  expect(await findPicture(/: unavailable$/)).toBeOnTheScreen();
  expect(screen.getByText(/Model guidance, near Norman/)).toBeOnTheScreen();
});

test('a free user sees three storm days, and one over 30 days old opens the Paywall', async () => {
  await openDashboard({ '/storm-days': stormDays([1, 30, 31, 40, 50]) });
  expect(await stormCards()).toHaveLength(3);
  expect(screen.queryByText(/^No data for/)).toBeNull();
  expect(screen.getAllByRole('button', { name: /inches, Pro$/ })).toHaveLength(1);
  await press(new RegExp(`^${formatDate(addDays(today, -31))}`));
  expect(await screen.findByText('Storms older than 30 days need Pro.')).toBeOnTheScreen();
});

test('Pro sees them all, with a warning for a gap among them and none for an older gap', async () => {
  const gapOn = (ago) => ({ from: addDays(today, -ago), to: addDays(today, -ago) });
  const answer = stormDays([1, 2, 3, 4, 9], { gaps: [gapOn(60), gapOn(6)] });
  await openDashboard({ '/storm-days': answer }, { pro: true });
  expect(await stormCards()).toHaveLength(5);
  const gapDay = formatDate(gapOn(6).from, { short: true });
  expect(screen.getByText(new RegExp(`^No data for ${gapDay}\\.`))).toBeOnTheScreen();
});

test('Roof Pitch opens the Paywall for a free user', async () => {
  await openDashboard({});
  await press(/^Roof Pitch/);
  expect(await screen.findByText('Measuring roof pitch needs Pro.')).toBeOnTheScreen();
});

test('an old day opens with all its states once Pro is bought for it', async () => {
  const answer = stormDays([40]);
  Object.assign(answer.days[0], { states: ['KS', 'NE'], maxHailIn: null });
  await openDashboard({ '/storm-days': answer });
  await screen.findByText('None with a hail size');
  await press(/12 reports in KS/);
  await press(/free trial/);
  expect(await screen.findByText(/^(KS, NE|NE, KS)$/)).toBeOnTheScreen();
});

test('a phone is told of pull to refresh', async () => {
  await openDashboard({}, { settings: { seenTips: [] } });
  expect(await screen.findByText(/pull the Dashboard/)).toBeOnTheScreen();
});
