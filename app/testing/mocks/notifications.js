import { Platform } from 'react-native';

/**
 * Tests set what the system answers, whether the user has switched off the Android channel, and
 * `launchedBy`, the id of a tapped notification.
 */
export const system = {
  status: 'granted',
  canAskAgain: true,
  isChannelOff: false,
  launchedBy: null,
};

const permission = async () => ({ status: system.status, canAskAgain: system.canAskAgain });

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const getNotificationChannelAsync = async () =>
  Platform.select({
    android: { importance: AndroidImportance[system.isChannelOff ? 'NONE' : 'HIGH'] },
    ios: null,
  });
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn(async ({ identifier }) => identifier);
export const getPermissionsAsync = permission;
export const requestPermissionsAsync = jest.fn(permission);
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));

const responseTo = (identifier) => ({ notification: { request: { identifier } } });
export const getLastNotificationResponse = () => system.launchedBy && responseTo(system.launchedBy);
export const clearLastNotificationResponse = () => void (system.launchedBy = null);
