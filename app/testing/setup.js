import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { queryClient } from '../api/queryClient';
import { forgetRecords } from '../services/records';
import { device } from './mocks/location';
import { keychain } from './mocks/secureStore';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () => require('./mocks/storage'));
jest.mock('react-native-maps', () => require('./mocks/maps'));
jest.mock('expo-notifications', () => require('./mocks/notifications'));
jest.mock('expo-secure-store', () => require('./mocks/secureStore'));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-task-manager', () => require('./mocks/backgroundTask'));
jest.mock('expo-background-task', () => require('./mocks/backgroundTask'));
jest.mock('expo-location', () => require('./mocks/location'));
jest.mock('expo-network', () => require('./mocks/network'));
jest.mock('expo-sensors', () => require('./mocks/sensors'));

configure({ asyncUtilTimeout: 15_000 });

/* eslint-disable no-console */
// What libraries say for want of their native side, and React when a timer or the storage answers
// between two steps of a test.
const LIBRARY_NOISE =
  /scrollable node handle id|callbacks in the gesture are worklets|not wrapped in act/;
for (const level of ['warn', 'error']) {
  const say = console[level];
  console[level] = (...parts) => LIBRARY_NOISE.test(parts.join(' ')) || say(...parts);
}

// A query can settle between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

// A timer that collects old queries would keep Jest from ending.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  queryClient.clear();
  forgetRecords();
  device.position = null;
  keychain.clear();
  await AsyncStorage.clear();
});

// A query that sets its own gcTime still has a timer.
afterAll(() => queryClient.clear());
