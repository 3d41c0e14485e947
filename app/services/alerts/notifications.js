import * as Notifications from 'expo-notifications';

const CHANNEL = 'alerts';

export const DELIVERY_NOTE =
  'The phone looks for alerts every 5 minutes while the app is open, and otherwise only when the system allows, which can be hours.';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android only; on iOS the call does nothing.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });

// On Android `granted` stays true when notifications are switched off in Settings, and so does
// `status` when only our channel is.
async function permissionOf({ status, canAskAgain }) {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  const isBlocked = channel?.importance === Notifications.AndroidImportance.NONE;
  return { isAllowed: status === 'granted' && !isBlocked, canAskAgain };
}

export const getNotificationPermission = async () =>
  permissionOf(await Notifications.getPermissionsAsync());

/** Shows the system's question if it may still be asked. Android 13 asks only once a channel exists. */
export async function askNotificationPermission() {
  await openChannel();
  return permissionOf(await Notifications.requestPermissionsAsync());
}

export async function showNotification({ id, title, body }) {
  if (!(await getNotificationPermission()).isAllowed) return;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

/** Calls `onOpen(id)` for a tapped notification, also for the one that started the app. */
export function listenToNotifications({ onOpen }) {
  function open(response) {
    Notifications.clearLastNotificationResponse();
    onOpen(response.notification.request.identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  const atLaunch = Notifications.getLastNotificationResponse();
  if (atLaunch) open(atLaunch);
  return () => subscription.remove();
}
