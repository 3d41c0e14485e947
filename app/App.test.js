import BottomSheet from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Dimensions, Platform, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { HOUSE } from '../testing/histories.js';
import { searched } from '../testing/storedRecords.js';
import { COVERAGE, answerWith, press, renderApp, restartApp } from './testing/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync() {}, hide: jest.fn() }));

const setKeyboard = (height) =>
  useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0, height }));
afterEach(() => void setKeyboard(0));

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

test('a failure to draw says so in front of the splash, and Retry finds all that was stored', async () => {
  const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await renderApp({ records: searched(HOUSE) });
  const before = await stored();

  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  SplashScreen.hide.mockClear();
  useKeyboardState.mockImplementation(() => {
    throw new Error('A library failed.');
  });
  await restartApp();
  await screen.findByRole('heading', { name: 'Something went wrong' });
  expect(SplashScreen.hide).toHaveBeenCalled();
  log.mockRestore();

  setKeyboard(0);
  await press('Retry');
  fireEvent(await screen.findByRole('searchbox'), 'focus');
  await screen.findByRole('button', { name: /^412 Maple St/ });
  expect(await stored()).toEqual(before);
});

test("a page's last row can be scrolled above the keyboard", async () => {
  setKeyboard(300);
  await renderApp();
  await press('Profile', 'tab');
  await screen.findByRole('heading', { name: 'Profile' });
  const { props } = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const systemInset = Platform.OS === 'ios' && props.automaticallyAdjustKeyboardInsets ? 300 : 0;
  const room = StyleSheet.flatten(props.contentContainerStyle).paddingBottom + systemInset;
  expect(room).toBeGreaterThan(300);
  expect(room).toBeLessThan(600);
});

test('a sheet fits in what the mark of sample data leaves of the window', async () => {
  await renderApp({ routes: { '/health': { coverage: { ...COVERAGE, sample: true } } } });
  await press(/^Layers/);
  const layout = { height: Dimensions.get('window').height / 4 };
  fireEvent(await screen.findByTestId('top-strips'), 'layout', { nativeEvent: { layout } });
  expect(screen.UNSAFE_getByType(BottomSheet.type).props.maxDynamicContentSize).toBeLessThan(
    layout.height * 3,
  );
});
