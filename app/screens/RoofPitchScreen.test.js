import { act, screen, waitFor } from '@testing-library/react-native';
import { Accelerometer, tiltPhone } from '../testing/mocks/sensors';
import { press, renderApp } from '../testing/renderApp';

async function openRoofPitch(options) {
  await renderApp(options);
  await press('Dashboard', 'tab');
  await press(/Roof Pitch/);
}

const listening = () => waitFor(() => expect(Accelerometer.hasListeners()).toBe(true));

test('a free user passes the Paywall, and the pitch is held, reset and read at once', async () => {
  await openRoofPitch();
  await press('Start 7-day free trial');
  await listening();
  await act(async () => tiltPhone(26.6, 2000));
  expect(screen.getByText('6/12')).toBeOnTheScreen();
  expect(screen.getByText('Held at 6 in 12')).toBeOnTheScreen();
  expect(Accelerometer.hasListeners()).toBe(false);

  await press('Reset');
  await listening();
  act(() => tiltPhone(60.3, 100));
  expect(screen.getByText('60.3°')).toBeOnTheScreen();
  expect(screen.getByText('Too steep')).toBeOnTheScreen();
});

test('a phone with no accelerometer gets an error', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValueOnce(false);
  await openRoofPitch({ pro: true });
  expect(await screen.findByText('No motion sensor')).toBeOnTheScreen();
  expect(Accelerometer.hasListeners()).toBe(false);
});
