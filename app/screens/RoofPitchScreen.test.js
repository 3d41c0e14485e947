import { act, screen, waitFor } from '@testing-library/react-native';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { press, renderApp } from '../testing/renderApp';

async function openRoofPitch(options) {
  Accelerometer.addListener.mockClear();
  await renderApp(options);
  await press('Dashboard', 'tab');
  await press(/Roof Pitch/);
}

test('a free user passes the Paywall, and the accelerometer gives the pitch', async () => {
  await openRoofPitch();
  await press('Start 7-day free trial');
  await waitFor(() => expect(Accelerometer.addListener).toHaveBeenCalled());
  const [onSample] = Accelerometer.addListener.mock.lastCall;
  // Face up, iOS reports gravity as negative and Android as positive.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  act(() => onSample({ x: 0, y: sign * 0.4478, z: sign * 0.8942 }));
  expect(screen.getByText('6/12')).toBeOnTheScreen();
});

test('a phone with no accelerometer gets an error', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValueOnce(false);
  await openRoofPitch({ pro: true });
  expect(await screen.findByText('No motion sensor')).toBeOnTheScreen();
  expect(Accelerometer.addListener).not.toHaveBeenCalled();
});
