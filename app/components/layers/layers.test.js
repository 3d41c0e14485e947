import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { FIRST_FILTER } from '../../../core/map/filter.js';
import { answerWith, press, renderApp, restartApp } from '../../testing/renderApp';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    executionEnvironment: 'standalone',
    expoConfig: {
      extra: { apiUrl: 'http://127.0.0.1:1', hasGoogleMapsKey: { ios: true, android: true } },
    },
  },
}));

afterEach(() => (Constants.executionEnvironment = 'standalone'));

const TIMES = ['19:50', '19:55', '20:00'].map((clock) => `2024-05-21T${clock}:00.000Z`);
const RADAR = {
  '/radar/frames': { frames: TIMES.map((time, at) => ({ time, available: at !== 1 })) },
  '/radar/frame': { ready: true },
};
const RADAR_ON = { layers: { mapStyle: 'standard', outlook: null, radar: true } };
const TRIANGLE = [
  [
    [-98, 35],
    [-97, 35],
    [-97, 36],
    [-98, 35],
  ],
];
const OUTLOOK = {
  stormDay: '2024-05-22',
  issuedAt: '2024-05-21T17:30:00.000Z',
  expiresAt: '2099-01-01T12:00:00.000Z',
  areas: [{ label: 'Slight', fill: '#FFE066', stroke: '#DDAA00', polygons: [TRIANGLE] }],
};

const drawnFrames = () =>
  screen
    .queryAllByTestId('map-tiles')
    .filter(({ props }) => props.opacity > 0)
    .map(({ props }) => props.urlTemplate);
const tilesAt = (time) => [`http://127.0.0.1:1/radar?t=${time}&z={z}&x={x}&y={y}`];
const expectDrawn = (templates) =>
  waitFor(() => expect(drawnFrames()).toEqual(templates), { interval: 10 });

const step = (actionName) =>
  fireEvent(screen.getByLabelText('Radar time'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('map style, outlook and radar reach the map, and survive a restart', async () => {
  const outlook = jest.fn(() => OUTLOOK);
  await renderApp({ routes: { ...RADAR, '/outlook': outlook } });
  await press('Layers');
  await press('Severe storms', 'radio');
  await press('Day 3', 'radio');
  await press('Hail', 'radio');
  await press(/^Live radar/, 'switch');
  if (Platform.OS === 'android') await press('Hybrid');
  else
    fireEvent(screen.getByTestId('map-style'), 'change', {
      nativeEvent: { selectedSegmentIndex: 2 },
    });
  await screen.findByText('Hail probability, May 22', { includeHiddenElements: true });

  await restartApp();
  await screen.findByText('Slight');
  const { props } = screen
    .getAllByTestId('map-polygon')
    .find((each) => each.props.strokeColor === '#DDAA00');
  expect(props.coordinates[1]).toEqual({ latitude: 35, longitude: -97 });
  expect(outlook).toHaveBeenLastCalledWith({ kind: 'hail', day: 2 }, expect.anything());
  expect(screen.getByTestId('map-view').props.mapType).toBe('hybrid');
  await expectDrawn(tilesAt(TIMES[2]));
  expect(screen.getByTestId('map-tiles').props.zIndex).toBeGreaterThan(props.zIndex);

  // Expo Go has no map on Android.
  if (Platform.OS === 'android') return;
  Constants.executionEnvironment = 'storeClient';
  await restartApp();
  await screen.findByText('Slight');
  expect(screen.UNSAFE_getAllByType('AIRMapPolygon').map((each) => each.props.fillColor)).toContain(
    '#FFE06655',
  );
});

test('playing says that it is loading while the next frame hangs', async () => {
  const frame = ({ t }) => (t === TIMES[2] ? { ready: true } : new Promise(() => {}));
  await renderApp({ routes: { ...RADAR, '/radar/frame': frame }, records: RADAR_ON });
  await expectDrawn(tilesAt(TIMES[2]));
  expect(screen.getByText('Heavy')).toBeOnTheScreen();
  await press('Play radar');
  expect(await screen.findByText('Loading…')).toBeOnTheScreen();
  expect(drawnFrames()).toEqual(tilesAt(TIMES[2]));
});

test('a screen reader steps through the frames, and a missing one draws nothing and says so', async () => {
  await renderApp({ routes: RADAR, records: RADAR_ON });
  await expectDrawn(tilesAt(TIMES[2]));
  step('decrement');
  await screen.findByText('No radar frame');
  expect(drawnFrames()).toEqual([]);
  step('decrement');
  await expectDrawn(tilesAt(TIMES[0]));
});

test('playing goes round from the newest frame to the oldest, and stops when the Map is left', async () => {
  await renderApp({ routes: RADAR, records: RADAR_ON });
  await press('Play radar');
  await expectDrawn(tilesAt(TIMES[0]));
  await press('Profile', 'tab');
  await press('Map', 'tab');
  expect(await screen.findByRole('button', { name: 'Play radar' })).toBeOnTheScreen();
  await expectDrawn(tilesAt(TIMES[2]));
});

const refuse = () => Promise.reject({ status: 503, data: { message: 'A host answered 500.' } });
const retryAll = () =>
  screen.getAllByRole('button', { name: 'Retry' }).forEach((retry) => fireEvent.press(retry));

test.each(['/radar/frame', '/radar'])(
  'when %s fails, the map and the preview say so until Retry succeeds',
  async (path) => {
    await renderApp({ routes: { ...RADAR, [path]: refuse }, records: RADAR_ON });
    await screen.findByText("Couldn't load the radar.");
    expect(drawnFrames()).toEqual([]);
    await press('Dashboard', 'tab');
    await screen.findByText("Couldn't load the radar.");
    answerWith(RADAR);
    retryAll();
    await screen.findByLabelText(/^Open radar on the map, \d/);
    await press('Map', 'tab');
    await expectDrawn(tilesAt(TIMES[2]));
  },
);

test("a range of one date has its swath, whose key follows the tile in the map's middle", async () => {
  const day = '2024-05-21';
  const tile = jest.fn(() => new Promise(() => {}));
  const period = { preset: 'custom', from: day, to: day };
  await renderApp({
    pro: true,
    routes: { '/radar/hail/day': { preliminary: false, lacking: [] }, '/radar/hail': tile },
    records: { filter: { ...FIRST_FILTER, states: ['OK'], period } },
  });
  // One degree across Jest's window of 750 is zoom 10.
  const panTo = (longitude) =>
    fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', {
      latitude: 35.22,
      longitude,
      latitudeDelta: 1,
      longitudeDelta: 1,
    });
  await waitFor(() => expect(tile).toHaveBeenCalled());
  expect(screen.getByText("Loading radar's swath…")).toBeOnTheScreen();
  expect(screen.queryByText('2+ in')).toBeNull();

  tile.mockResolvedValue(new ArrayBuffer(0));
  panTo(-97.44);
  await screen.findByText('2+ in');
  expect(tile).toHaveBeenLastCalledWith({ day, z: 10, x: 234, y: 404 }, expect.anything());

  tile.mockImplementation(refuse);
  panTo(-96);
  await screen.findByText("Radar's swath didn't load.");
  await press('Layers');
  await press(/^Hail swath/, 'switch');
  await waitFor(() =>
    expect(screen.queryByText(/swath didn't load/, { includeHiddenElements: true })).toBeNull(),
  );
});
