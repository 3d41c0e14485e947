import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { answerWith, press, renderApp, restartApp } from '../../testing/renderApp';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: {
      extra: { apiUrl: 'http://127.0.0.1:1', hasGoogleMapsKey: { ios: true, android: true } },
    },
  },
}));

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

test('a frame that the server cannot ready is not drawn, until Retry succeeds', async () => {
  await renderApp({ routes: { ...RADAR, '/radar/frame': null }, records: RADAR_ON });
  await screen.findByText("Couldn't load the radar.");
  expect(drawnFrames()).toEqual([]);
  answerWith(RADAR);
  screen.getAllByRole('button', { name: 'Retry' }).forEach((retry) => fireEvent.press(retry));
  await expectDrawn(tilesAt(TIMES[2]));
});
