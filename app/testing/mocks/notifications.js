/** Tests set what the system answers, and `launchedBy`, the id of a tapped notification. */
export const system = { status: 'granted', canAskAgain: true, launchedBy: null };

const permission = async () => ({ status: system.status, canAskAgain: system.canAskAgain });

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const getPermissionsAsync = permission;
export const requestPermissionsAsync = jest.fn(permission);
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));

export const responseTo = (identifier) => ({ notification: { request: { identifier } } });
export const getLastNotificationResponse = () => system.launchedBy && responseTo(system.launchedBy);
export const clearLastNotificationResponse = () => void (system.launchedBy = null);
