import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { searched } from '../../../testing/storedRecords.js';
import { addressesRecord } from '../../services/search/addressesRecord';
import { TAB_BAR_HEIGHT } from '../../styles/metrics';
import { answerWith, press, renderApp, restartApp } from '../../testing/renderApp';

// No Google key unless a test gives one: search must work without the map.
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
afterEach(() => void delete Constants.expoConfig.extra.hasGoogleMapsKey);

const town = (label, lat, lon) => ({ label, lat, lon, precision: 'city', state: label.slice(-2) });
const WICHITA = town('Wichita, KS', 37.69, -97.34);
const FALLS = town('Wichita Falls, TX', 33.91, -98.49);
const NORMAN = town('Norman, OK', 35.22, -97.44);
const TYPED = 'Pat 405-555-0142, 412 maple st norman';
const ADDRESS = '412 Maple St, Norman, OK';
const STAND_IN = { ...NORMAN, standIn: true, address: ADDRESS };
const HOUSE = { ...town('412 Maple St, Norman, OK', 35.23, -97.45), precision: 'address' };

const clear = (place) => [{ ...place, clear: true }];
const savedPlaces = async () => (await addressesRecord.load()).map(({ place }) => place);
const savedLabels = async () => (await savedPlaces()).map(({ label }) => label);

const field = () => screen.getByRole('searchbox');
const type = (text) => fireEvent.changeText(field(), text);
const row = (title) => ({ name: new RegExp(`^${title}`) });
const findRow = (title) => screen.findByRole('button', row(title));
const dock = () => within(screen.getByTestId('search-dock'));
const retry = async () => fireEvent.press(await dock().findByRole('button', { name: 'Retry' }));
const card = () => screen.queryByLabelText('Chosen place');
const cardSays = (words) => waitFor(() => within(card()).getByText(words));

/** A /geocode whose replies the test gives, in any order. */
function heldReplies() {
  const waiting = {};
  return {
    routes: { '/geocode': ({ q }) => new Promise((resolve) => (waiting[q] = resolve)) },
    asked: (q) => waitFor(() => expect(waiting[q]).toBeDefined()),
    async answer(q, places) {
      await this.asked(q);
      await act(async () => waiting[q](places));
    },
  };
}

test('a late reply never replaces a newer list, whose size is spoken', async () => {
  const server = heldReplies();
  await renderApp(server);
  type('wic');
  await server.asked('wic');
  type('wichita f');
  await server.answer('wichita f', [FALLS]);
  await server.answer('wic', [WICHITA]);
  await findRow('Wichita Falls');
  expect(screen.queryByText(/Kansas/)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 result');
});

test('the Search key chooses only from the reply to the text that it was pressed on', async () => {
  const server = heldReplies();
  await renderApp(server);
  type('wichita');
  await server.answer('wichita', clear(WICHITA));
  await findRow('Wichita');

  type('wichita falls');
  fireEvent(field(), 'submitEditing');
  await server.asked('wichita falls');
  type('norman');
  await server.answer('wichita falls', clear(FALLS));
  await server.answer('norman', clear(NORMAN));
  await findRow('Norman');
  expect(card()).toBeNull();

  fireEvent(field(), 'submitEditing');
  await cardSays('Norman');
  expect(await savedLabels()).toEqual([NORMAN.label]);
});

test('while a reply is slow, the old rows stay for a key, and go for a new text', async () => {
  const server = heldReplies();
  await renderApp(server);
  type('wichit');
  await server.answer('wichit', [WICHITA]);
  await findRow('Wichita');
  type('wichita');
  await server.asked('wichita');
  expect(screen.getByRole('button', row('Wichita'))).toBeTruthy();
  for (const text of ['wichita falls tx', 'n', 'no']) {
    type(text);
    expect(screen.queryByRole('button', row('Wichita'))).toBeNull();
  }
});

test('after a failure the old list is gone, also while Retry waits', async () => {
  await renderApp({ routes: { '/geocode': clear(WICHITA) } });
  type('wichita');
  await findRow('Wichita');
  answerWith({});
  type('wichita falls');
  fireEvent(field(), 'submitEditing');
  await dock().findByText("Couldn't reach the server.");

  const server = heldReplies();
  answerWith(server.routes);
  await retry();
  await server.asked('wichita falls');
  expect(screen.queryByRole('button', row('Wichita'))).toBeNull();
  await server.answer('wichita falls', [FALLS]);
  await findRow('Wichita Falls');
  expect(card()).toBeNull();
});

test('a paste is asked with its lines, and too long a one is explained and kept', async () => {
  const geocode = jest.fn(() => [HOUSE]);
  await renderApp({ routes: { '/geocode': geocode } });
  type('x'.repeat(1501));
  await screen.findByText(/1,501 characters/);
  expect(field()).toHaveDisplayValue('x'.repeat(1501));
  type('412 Maple St\r\nNorman  OK\n');
  await findRow('412 Maple St');
  expect(geocode.mock.calls.map(([params]) => params)).toEqual([
    { q: '412 Maple St\nNorman OK', near: expect.stringMatching(/^\d+\.\d,-\d+\.\d$/) },
  ]);
});

test('the bar sits on the keyboard, and one tap chooses while it is up', async () => {
  const keyboard = { isVisible: true, height: 300 };
  useKeyboardState.mockImplementation((select) => select(keyboard));
  await renderApp({ routes: { '/geocode': [NORMAN] } });
  type('norman');
  const suggestion = await findRow('Norman');

  // The library lifts by the keyboard's height, then lowers by `offset.opened`.
  const { offset } = screen.getByTestId('search-rider').props;
  expect(offset.opened).toBeGreaterThan(TAB_BAR_HEIGHT);
  const { paddingTop } = StyleSheet.flatten(screen.getByTestId('search-dock').props.style);
  expect(paddingTop).toBe(keyboard.height - offset.opened);

  // Any other setting spends the first tap on dismissing the keyboard.
  const list = dock().UNSAFE_getByType(ScrollView);
  expect(list.props.keyboardShouldPersistTaps).toBe('always');
  fireEvent(field(), 'blur');
  await fireEventAsync.press(suggestion);
  await cardSays('Norman');
});

test('a pin moved far says that it gives up its address, and one outside coverage is refused', async () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = { ios: true, android: true };
  const locality = ({ lat }) => {
    if (lat < 30) throw { status: 404, data: { message: 'Outside.' } };
    return { label: 'Moore, OK', state: 'OK' };
  };
  await renderApp({ routes: { '/locality': locality }, records: searched(HOUSE) });
  fireEvent(field(), 'focus');
  await fireEventAsync.press(await findRow('412 Maple St'));
  await press('Move pin');

  async function setPinAt(latitude, longitude) {
    const coordinate = { latitude, longitude };
    fireEvent.press(screen.getByTestId('map-view'), { nativeEvent: { coordinate } });
    await press('Set pin');
  }
  await setPinAt(27, -102);
  await screen.findByText(/no reports for that spot/);
  await setPinAt(35.34, -97.49);
  await cardSays('Pin near Moore');
  expect(await savedLabels()).toEqual(['Pin near Moore, OK', HOUSE.label]);
  await screen.findByText('Too far from 412 Maple St to keep its address');
  await press('Undo');
  await cardSays('412 Maple St');
  expect(await savedLabels()).toEqual([HOUSE.label]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `Pin at ${HOUSE.label}. Street address.`,
  );
});

test('Set pin during a glide takes the point under the crosshair', async () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = { ios: true, android: true };
  const locality = { label: 'Norman, OK', state: 'OK' };
  await renderApp({ routes: { '/locality': locality }, records: searched(HOUSE) });
  fireEvent(field(), 'focus');
  await fireEventAsync.press(await findRow('412 Maple St'));
  await press('Move pin');

  const map = screen.getByTestId('map-view');
  const spans = { latitudeDelta: 0.001, longitudeDelta: 0.001 };
  fireEvent(map, 'touchStart');
  fireEvent(map, 'regionChange', { latitude: 35.231, longitude: -97.452, ...spans });
  await press('Set pin');
  await cardSays('Placed by hand.');
  expect(await savedPlaces()).toMatchObject([{ lat: 35.231, lon: -97.452 }]);
});

test('recents survive a restart with no server, and a removal can be undone', async () => {
  await renderApp({
    routes: { '/geocode': [NORMAN] },
    records: searched(FALLS, WICHITA),
  });
  type('norman');
  await fireEventAsync.press(await findRow('Norman'));
  await cardSays('Norman');
  answerWith({});
  await restartApp();

  fireEvent(field(), 'focus');
  await press('Remove Wichita, KS');
  expect(await savedLabels()).toEqual([NORMAN.label, FALLS.label]);
  await press('Undo');
  await screen.findByRole('button', { name: 'Remove Wichita, KS' });
  expect(await savedLabels()).toEqual([NORMAN.label, WICHITA.label, FALLS.label]);
  await fireEventAsync.press(await findRow('Wichita Falls'));
  await cardSays('Wichita Falls');
});

test('a search made before a damaged store has loaded keeps its good entries', async () => {
  let load;
  const loaded = new Promise((resolve) => (load = resolve));
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    key === 'hail:recents' ? loaded.then(() => read(key)) : read(key),
  );
  const [good, other] = searched(FALLS, WICHITA).addresses;
  await renderApp({
    routes: { '/geocode': [NORMAN] },
    records: { addresses: [{ ...other, place: { ...FALLS, lat: 'north' } }, good] },
  });
  type('norman');
  await fireEventAsync.press(await findRow('Norman'));
  await act(async () => load());
  await cardSays('Norman');
  await waitFor(async () => expect(await savedLabels()).toEqual([NORMAN.label, WICHITA.label]));
  AsyncStorage.getItem.mockImplementation(read);
});

test('a recent that was only a stand-in becomes exact when it is opened later', async () => {
  await renderApp({ routes: { '/geocode': [STAND_IN] } });
  type(TYPED);
  await fireEventAsync.press(await findRow('Norman'));
  await cardSays(`Couldn't find the house at ${ADDRESS}`);
  expect(await AsyncStorage.getItem('hail:recents')).not.toMatch(/Pat|555/);

  answerWith({ '/geocode': ({ q, near }) => (q === ADDRESS && !near ? clear(HOUSE) : []) });
  await restartApp();
  type('412 map');
  await fireEventAsync.press(await findRow('Norman'));
  await cardSays('412 Maple St');
  expect(await savedLabels()).toEqual([HOUSE.label]);
});

test('the looking stops when search fails, Retry retries, and an unsure match is left to the user', async () => {
  await renderApp({ routes: { '/geocode': [{ ...STAND_IN, pending: true }] } });
  type(TYPED);
  await fireEventAsync.press(await findRow('Norman'));
  await cardSays(/Its streets are on their way/);
  answerWith({});
  await cardSays(`Couldn't check the streets for ${ADDRESS}`);
  expect(await savedPlaces()).toMatchObject([{ unchecked: true, pending: undefined }]);

  const geocode = jest.fn(() => [HOUSE]);
  answerWith({ '/geocode': geocode });
  await retry();
  await findRow('Use');
  expect(geocode.mock.calls[0][0]).toMatchObject({ q: ADDRESS, retry: true });
  expect(await savedLabels()).toEqual([NORMAN.label]);
  await press(`Use ${HOUSE.label}`);
  await cardSays('412 Maple St');
  expect(await savedLabels()).toEqual([HOUSE.label]);
});

test('a house with no town asks for one, and streets that failed offer Retry in the list', async () => {
  const geocode = ({ q }) => (q === TYPED ? [{ ...STAND_IN, unchecked: true }] : []);
  await renderApp({ routes: { '/geocode': geocode } });
  type('43.6532, -79.3832');
  await screen.findByText('Outside our coverage');
  type('1212 prosp');
  await screen.findByText('Add the town or ZIP code');
  type(TYPED);
  await screen.findByText(/Couldn't check the streets/);
  expect(screen.queryByText(/House not found/)).toBeNull();
  answerWith({ '/geocode': [HOUSE] });
  await retry();
  await findRow('412 Maple St');
});
