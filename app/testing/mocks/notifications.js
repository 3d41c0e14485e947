export const setNotificationHandler = jest.fn();
export const scheduleNotificationAsync = jest.fn();
