import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { deviceDateOf, addDays, formatDate } from '../../core/dates.js';
import { FIRST_FILTER } from '../../core/map/filter.js';
import { HOUSE, TORNADO, historyRow, replyWith, windRow } from '../../testing/histories.js';
import { searched } from '../../testing/storedRecords.js';
import { queryClient } from '../api/queryClient';
import { networkChanges } from '../testing/mocks/network';
import { COVERAGE, answerWith, press, renderApp, restartApp } from '../testing/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const today = deviceDateOf(Date.now());
const coverage = { ...COVERAGE, preliminaryThrough: addDays(today, 1) };

function hail(id, daysAgo, more) {
  const day = addDays(today, -daysAgo);
  return {
    id,
    type: 'hail',
    occurredAtUtc: `${day}T22:00:00.000Z`,
    stormDay: day,
    localDate: day,
    localTimeLabel: '5:00 PM CDT',
    sizeIn: 1,
    windMph: null,
    lat: 36.15,
    lon: -95.99,
    county: 'Tulsa',
    state: 'OK',
    comment: `Comment ${id}`,
    source: 'LSR',
    preliminary: true,
    recordNumber: null,
    ...more,
  };
}

const lone = hail('lone', 9, { lat: 36.43, lon: -99.39, sizeIn: 1.75 });
const stacked = [hail('a', 2), hail('b', 2, { sizeIn: 2.5 })];
const labelOf = ({ sizeIn, localDate }) =>
  `Hail ${sizeIn.toFixed(2)} inches, ${formatDate(localDate)}`;

const open = (reply = { reports: [...stacked, lone], coverage }) =>
  renderApp({
    routes: { '/reports': reply, '/health': { ok: true, coverage: reply.coverage } },
    records: { filter: { ...FIRST_FILTER, states: ['OK'] } },
  });

const mapView = () => screen.getByTestId('map-view');
const touch = (type, { lat, lon }, action) =>
  fireEvent(mapView(), type, {
    nativeEvent: { action, coordinate: { latitude: lat, longitude: lon } },
  });
const expectMarkers = (titles) =>
  waitFor(() => {
    const drawn = screen.queryAllByTestId('map-marker').map(({ props }) => props.title);
    expect(drawn.filter(Boolean).sort()).toEqual([...titles].sort());
  });

function setKey(hasKey, environment = 'standalone') {
  Constants.executionEnvironment = environment;
  Constants.expoConfig.extra.hasGoogleMapsKey = { ios: hasKey, android: hasKey };
}

describe('with a Google key', () => {
  beforeEach(() => setKey(true));

  test('pins show and open a card, and a stack fans out and folds', async () => {
    await open();
    await expectMarkers(['2 reports', labelOf(lone)]);
    expect(mapView().props.provider).toBe('google');
    const { image } = screen.getByLabelText(labelOf(lone)).props;
    expect(/hail_13_3/.test(image?.testUri)).toBe(Platform.OS === 'android');

    await press('2 reports');
    // iOS tells the map of a marker's press too.
    touch('press', stacked[0], 'marker-press');
    await press(labelOf(stacked[1]));
    expect(await screen.findByText('Comment b')).toBeOnTheScreen();
    await press('Close Hail report');
    touch('press', { lat: 35, lon: -98 });
    await expectMarkers(['2 reports', labelOf(lone)]);
  });

  test('a long press near a pin isolates its day, and a pan draws what is in view', async () => {
    await open();
    await expectMarkers(['2 reports', labelOf(lone)]);
    touch('longPress', { lat: lone.lat + 0.05, lon: lone.lon });
    await expectMarkers([labelOf(lone)]);
    await press('Show all days');

    const tulsa = { latitude: 36.15, longitude: -95.99, latitudeDelta: 0.4, longitudeDelta: 0.3 };
    fireEvent(mapView(), 'regionChangeComplete', tulsa);
    await expectMarkers(['2 reports']);
  });

  test('a long press on empty map drops a pin at that zoom, unless the user has moved on', async () => {
    await open();
    await expectMarkers(['2 reports', labelOf(lone)]);
    const { longitudeDelta } = mapView().props.camera;
    touch('longPress', { lat: 34, lon: -97 });
    await expectMarkers(['2 reports', labelOf(lone), 'Pin at 34.0000, -97.0000']);
    expect(screen.getByText(/^Placed by hand/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Show all days')).toBeNull();
    expect(mapView().props.camera.longitude).toBe(-97);
    expect(mapView().props.camera.longitudeDelta).toBeCloseTo(longitudeDelta);

    let nameTown;
    answerWith({ '/locality': () => new Promise((resolve) => (nameTown = resolve)) });
    touch('longPress', { lat: 35, lon: -98 });
    await waitFor(() => expect(nameTown).toBeDefined());
    await fireEventAsync(screen.getByRole('searchbox'), 'focus');
    nameTown({ label: 'Chickasha, OK', state: 'OK' });
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(screen.queryByLabelText(/Chickasha/)).toBeNull();
  });

  test('a long press on a cluster of several days zooms in', async () => {
    const nearby = hail('nearby', 4, { lat: lone.lat + 0.1, lon: lone.lon });
    await open({ reports: [nearby, lone], coverage });
    await expectMarkers(['2 reports']);
    const before = mapView().props.camera.longitudeDelta;
    touch('longPress', lone);
    expect(mapView().props.camera.longitudeDelta).toBeLessThan(before / 2);
    expect(screen.queryByLabelText('Show all days')).toBeNull();
  });

  test("a history's row opens its rings, with the swath under them and a tornado's track", async () => {
    const day = '2024-05-03';
    await renderApp({
      pro: true,
      routes: {
        '/history': replyWith({ hail: [historyRow(day)], wind: [windRow(day, [TORNADO])] }),
        '/radar/hail/day': { stormDay: day, preliminary: false, lacking: [] },
      },
      records: searched(HOUSE),
    });
    fireEvent(await screen.findByRole('searchbox'), 'focus');
    await press(/^412 Maple St/);
    await fireEventAsync.press(await screen.findByRole('button', { name: /^Hail History/ }));
    fireEvent.press(await screen.findByLabelText(/within 5 miles$/));
    await screen.findByRole('button', { name: 'Tornado EF2, May 3, 2024' });

    // Ten miles are 0.177 degrees of longitude there.
    await waitFor(() => expect(mapView().props.camera.longitudeDelta).toBeCloseTo(0.2, 1));
    const rings = screen.getAllByTestId('map-circle').map(({ props }) => props);
    expect(rings.map(({ strokeWidth }) => strokeWidth)).toEqual([1.5, 1.5, 1.5]);
    const swath = (await screen.findByTestId('map-tiles')).props;
    expect(swath.urlTemplate).toContain(`/radar/hail?day=${day}`);
    expect(swath.zIndex).toBeLessThan(rings[0].zIndex);
    const ends = screen.getAllByTestId('map-line').map(({ props }) => props.coordinates[1]);
    expect(ends).toContainEqual({ latitude: TORNADO.endLat, longitude: TORNADO.endLon });
  });

  test('a lost signal brings the banner', async () => {
    await open();
    await expectMarkers(['2 reports', labelOf(lone)]);
    answerWith({});
    networkChanges.emit({ isConnected: false });
    await screen.findByText(/^Offline – showing saved data/);
    await act(() => networkChanges.emit({ isConnected: true }));
  });

  test('saved sample reports show offline, and never once the server is real', async () => {
    await open({ reports: [lone], coverage: { ...coverage, sample: true } });
    await expectMarkers([labelOf(lone)]);
    answerWith({ '/health': null });
    await restartApp();
    await screen.findByText(/^Offline – showing saved data/);
    await expectMarkers([labelOf(lone)]);

    answerWith({});
    await restartApp();
    await screen.findByText(/^Reports didn't load/);
    await expectMarkers([]);
  });

  test('the demo opens on its own state, and its reports go when a real server takes over', async () => {
    const sample = { ...coverage, sample: true };
    await renderApp({
      routes: {
        '/reports': { reports: [lone], coverage: sample },
        '/health': { coverage: sample },
      },
    });
    await expectMarkers([labelOf(lone)]);
    answerWith({});
    await act(() => queryClient.refetchQueries());
    await screen.findByText(/^Reports didn't load/);
    await expectMarkers([]);
  });
});

test.each([
  ['without a key', false, 'standalone'],
  ['in Expo Go', true, 'storeClient'],
])(
  "%s, iOS has Apple's map, Android has none, and the list works",
  async (_, hasKey, environment) => {
    setKey(hasKey, environment);
    await open();
    await press(/^3 reports in view/);
    await press(/^Hail 1.75 in\b/);
    expect(await screen.findByText('Comment lone')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('map-view').map(({ props }) => props.provider)).toEqual(
      Platform.OS === 'ios' ? [undefined] : [],
    );
    expect(screen.queryAllByText(/no Google Maps key/)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  },
);
