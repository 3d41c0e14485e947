import { screen } from '@testing-library/react-native';
import { COVERAGE, answerWith, press, renderApp, restartApp } from './testing/renderApp';

test('opens on the Map, and each tab leads to its screen', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  for (const name of ['Dashboard', 'Inbox', 'Profile']) {
    await press(name, 'tab');
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('sample data stays marked after a restart with no server', async () => {
  await renderApp({ routes: { '/health': { ok: true, coverage: { ...COVERAGE, sample: true } } } });
  await screen.findByText(/^Sample data:/);
  answerWith({ '/health': null });
  await restartApp();
  expect(screen.getByText(/^Sample data:/)).toBeOnTheScreen();
});
