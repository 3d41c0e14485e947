import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { HOUSE, historyRow, replyWith } from '../../testing/histories.js';
import { searched } from '../../testing/storedRecords.js';
import { useBackKey } from '../hooks/shared/useBackKey';
import { press, renderApp } from '../testing/renderApp';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { ios: true, android: true } } },
}));

const nativeScreens = () => screen.UNSAFE_root.findAllByType('RNSScreen');
const pressBackKey = () => act(() => void DeviceEventEmitter.emit('hardwareBackPress'));

// iOS removes a swiped screen by itself, and only then tells (RNSScreen.mm, viewDidDisappear).
const swipeBack = () =>
  fireEvent(nativeScreens().at(-1), 'dismissed', { nativeEvent: { dismissCount: 1 } });

const goBack = Platform.select({ ios: swipeBack, android: pressBackKey });
const isShown = (name) => screen.queryByRole('button', { name }) !== null;
const ROW = /^May 3, 2024/;

async function openHistory() {
  await renderApp({
    pro: true,
    routes: { '/history': replyWith({ hail: [historyRow('2024-05-03')] }) },
    records: searched(HOUSE),
  });
  fireEvent(await screen.findByRole('searchbox'), 'focus');
  await press(/^412 Maple St/);
  await press(/^Hail History/);
  await screen.findByRole('button', { name: ROW });
}

test("the system's way back leaves a history, which then opens again", async () => {
  await openHistory();
  goBack();
  await waitFor(() => expect(isShown(ROW)).toBe(false));
  await press(/^Hail History/);
  await press(ROW);
  await press(/^Hail 1/);
  await press('Replay radar');
  await screen.findByRole('heading', { name: 'Radar replay' });
  // Otherwise a drag on the scrubber would go back, from iOS 26 on.
  expect(nativeScreens().at(-1).props.fullScreenSwipeEnabled).toBe('false');
});

const androidTest = Platform.OS === 'android' ? test : test.skip;

androidTest('Back closes a sheet, then the day, then the history', async () => {
  await openHistory();
  await press(ROW);
  await press(/^Layers/);
  pressBackKey();
  await waitFor(() => expect(isShown('Close Layers')).toBe(false));
  expect(isShown('Back to hail history')).toBe(true);
  pressBackKey();
  await screen.findByRole('button', { name: ROW });
  pressBackKey();
  await screen.findByRole('button', { name: /^Hail History/ });
});

androidTest('Back goes to what opened last, though what is under it draws again', () => {
  const heard = [];
  const under = renderHook(() => useBackKey(() => heard.push('card')));
  renderHook(() => useBackKey(() => heard.push('sheet')));
  under.rerender();
  pressBackKey();
  expect(heard).toEqual(['sheet']);
});
