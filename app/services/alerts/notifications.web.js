import { createSignal } from '../signal';

// The page shows its own notifications, which takes no permission.
const shown = createSignal();

export const DELIVERY_NOTE =
  'A browser looks for alerts every 5 minutes, and only while this page is in view.';

export const getNotificationPermission = async () => ({ isAllowed: true, canAskAgain: false });
export const askNotificationPermission = getNotificationPermission;

export const showNotification = async (notification) => shown.emit(notification);

export const listenToNotifications = ({ onShow }) => shown.subscribe(onShow);
