import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { withArea } from '../core/alerts/areas.js';
import { storedRecords } from '../testing/storedRecords.js';
import { queryClient } from './api/queryClient';
import { areasRecord } from './services/alerts/areas';
import { inboxRecord } from './services/alerts/inbox';
import { setBackgroundFetch } from './services/alerts/push/background';
import { registered, unregisterTaskAsync, wake } from './testing/mocks/backgroundTask';
import * as notifications from './testing/mocks/notifications';
import { keychain } from './testing/mocks/secureStore';
import { COVERAGE, answerWith, press, renderApp, restartApp } from './testing/renderApp';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const { system, scheduleNotificationAsync: rung } = notifications;
const [HOME] = withArea([], { officeCode: 'OUN', name: 'Home' }, 0);
const AREAS = [{ ...HOME, warnings: true, stormReports: true }];
const DIGEST = {
  id: 'reportDigest:OUN:1',
  kind: 'reportDigest',
  areaId: 'OUN',
  title: 'Hail reported',
  body: 'In Cleveland, OK.\n\nReports are preliminary.',
  reportCount: 3,
  maxHailIn: 2.75,
  sentAt: '2026-05-21T22:00:00.000Z',
  stale: false,
};
const DIGEST_ROW = /Hail reported\. 3 reports, largest hail 2\.75 in\. Home/;

/** Sends `messages` at every fetch, whatever the cursor, as after a restore from backup. */
function backend(messages = []) {
  const calls = [];
  const noting = (reply) => (params, request) => {
    calls.push(request);
    return reply;
  };
  const routes = {
    '/alerts/check': { activeCount: 0, checkedAt: new Date().toISOString(), warnings: [] },
    '/install': noting({ pushToken: 'token', areas: [] }),
    '/install/areas/OUN': noting({}),
    '/messages': noting({ messages, cursor: 7, more: false }),
  };
  return { routes, calls };
}

const synced = () =>
  waitFor(() => expect(queryClient.isFetching({ queryKey: ['alerts'] })).toBe(0));

beforeEach(() => {
  Object.assign(system, {
    status: 'granted',
    canAskAgain: true,
    isChannelOff: false,
    launchedBy: null,
  });
  registered.clear();
  unregisterTaskAsync.mockClear();
  rung.mockClear();
});

test('a message rings once, opens from its notification, and stays deleted', async () => {
  const { routes, calls } = backend([DIGEST, { ...DIGEST, id: 'old', title: 'Old', stale: true }]);
  await renderApp({ routes, pro: true, records: { areas: AREAS } });
  await screen.findByRole('tab', { name: 'Inbox, 2 unread' });
  await synced();
  expect(rung.mock.calls.map(([{ content }]) => [content.title, content.body])).toEqual([
    ['Hail reported: Home', '3 reports, largest hail 2.75 in. In Cleveland, OK.'],
  ]);
  expect(calls[0].headers.Authorization).toBe(`Bearer ${keychain.get('install-id')}`);
  expect(JSON.parse(calls[0].data).proUntil).toBe('2099-01-01T00:00:00.000Z');
  expect(keychain.get('push-token')).toBe('token');

  system.launchedBy = DIGEST.id;
  await restartApp();
  await screen.findByText('baseball');
  await press('Back');
  await press('Inbox, 1 unread', 'tab');
  const row = await screen.findByRole('button', { name: DIGEST_ROW });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByText('Message deleted.');

  await restartApp();
  await press(/^Inbox/, 'tab');
  await synced();
  expect(await screen.findByText('Old')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: DIGEST_ROW })).toBeNull();
  expect(rung).toHaveBeenCalledTimes(1);
  expect(calls.at(-1).params).toEqual({ after: 7 });
  expect(registered.size).toBe(1);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
});

test('with notifications denied the Inbox still fills, and a banner leads to Settings', async () => {
  // Android still says "granted" when it is our channel that is off.
  const off = { ios: { status: 'denied', canAskAgain: false }, android: { isChannelOff: true } };
  Object.assign(system, Platform.select(off));
  await renderApp({ routes: backend([DIGEST]).routes, records: { areas: AREAS } });
  await press('Inbox, 1 unread', 'tab');
  await screen.findByRole('button', { name: DIGEST_ROW });
  expect(rung).not.toHaveBeenCalled();

  await press('Profile', 'tab');
  await press(/^Alert Areas/);
  await screen.findByText(/^Notifications are off/);
  await press('Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('the background task fetches with nothing on screen, and again what it could not store', async () => {
  const { routes, calls } = backend([DIGEST]);
  await AsyncStorage.multiSet(storedRecords({ records: { areas: AREAS } }));
  await setBackgroundFetch(true);
  answerWith({});
  expect(await wake()).toEqual([2]);

  answerWith(routes);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  expect(await wake()).toEqual([2]);
  expect(await wake()).toEqual([1]);
  expect(calls.at(-1).params).toEqual({ after: 0 });
  expect(await AsyncStorage.getItem('hail:inbox')).toContain(DIGEST.id);
  expect(rung).toHaveBeenCalledTimes(1);
});

test("a first release's areas and Inbox carry on, and only an upgraded warning rings again", async () => {
  const middleOfPhoenix = {
    id: 'PSR',
    officeCode: 'PSR',
    name: 'Phoenix, AZ',
    lat: 33.3,
    lon: -113.5,
  };
  const moore = { ...AREAS[0], lat: 35.33951, lon: -97.4867 };
  const { stale, ...warning } = {
    ...DIGEST,
    kind: 'warning',
    title: 'Warning',
    reportCount: null,
    maxHailIn: 1,
  };
  const kept = {
    areaName: 'Home',
    receivedAt: new Date().toISOString(),
    read: true,
    deleted: false,
    sample: false,
  };
  const inbox = ['extended', 'upgraded'].map((id) => ({ ...warning, ...kept, id }));
  const areas = [moore, { ...HOME, ...middleOfPhoenix }];
  await AsyncStorage.multiSet(storedRecords({ records: { areas, inbox } }));
  const update = (id, hailIn) => ({
    ...warning,
    stale,
    id,
    body: 'Until 5 PM.',
    maxHailIn: hailIn,
    threat: { hailIn, windMph: 60 },
  });
  answerWith({
    ...backend([update('extended', 1), update('upgraded', 2)]).routes,
    '/install/areas/PSR': {},
  });
  await setBackgroundFetch(true);
  await wake();

  expect(await areasRecord.load()).toEqual([moore, { ...areas[1], lat: 33.45, lon: -112.07 }]);
  expect(await inboxRecord.load()).toMatchObject([
    { id: 'extended', body: 'Until 5 PM.', read: true },
    { id: 'upgraded', maxHailIn: 2, read: false },
  ]);
  expect(rung.mock.calls.map(([{ content }]) => content.title)).toEqual([
    'Warning, upgraded: Home',
  ]);
});

test('a secret that cannot be decrypted is replaced, and a refused notification stops no other', async () => {
  await AsyncStorage.multiSet(storedRecords({ records: { areas: AREAS } }));
  for (const name of ['install-id', 'push-token'])
    keychain.set(name, new Error('Could not decrypt'));
  rung.mockRejectedValueOnce(new Error('Failed to schedule the notification.'));
  answerWith(backend([DIGEST, { ...DIGEST, id: 'second' }]).routes);
  await setBackgroundFetch(true);
  expect(await wake()).toEqual([1]);
  expect(keychain.get('push-token')).toBe('token');
  expect(rung.mock.lastCall[0].identifier).toBe('second');
});

test('the server hears nothing, and nothing runs in the background, but while news is on', async () => {
  const { routes, calls } = backend();
  await renderApp({ routes });
  await press('Profile', 'tab');
  await synced();
  expect([calls, keychain.size]).toEqual([[], 0]);
  notifications.requestPermissionsAsync.mockClear();
  await press(/App news/, 'switch');
  await waitFor(() => expect(calls).toHaveLength(2));
  expect(JSON.parse(calls[0].data)).toEqual({ newsOptIn: true, proUntil: null });
  expect(notifications.requestPermissionsAsync).toHaveBeenCalled();
  expect(registered.size).toBe(1);
  await press(/App news/, 'switch');
  await waitFor(() => expect(registered.size).toBe(0));
  await synced();
});

test("the demo's scripted messages are gone once the server is real", async () => {
  const sample = { '/health': { ok: true, coverage: { ...COVERAGE, sample: true } } };
  await renderApp({ routes: sample, records: { areas: AREAS } });
  await press('Inbox, 1 unread', 'tab');
  await screen.findByText('Sample: Severe Thunderstorm Warning');

  rung.mockClear();
  answerWith(backend().routes);
  await restartApp();
  await press('Inbox', 'tab');
  await screen.findByText('No messages');
  expect(rung).not.toHaveBeenCalled();
});
