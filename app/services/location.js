import * as Location from 'expo-location';

const GIVE_UP_MS = 15_000;

const giveUp = () =>
  new Promise((resolve, reject) => setTimeout(reject, GIVE_UP_MS, new Error('No fix')));

/**
 * Where the device is. With `ask`, the system's question is shown if it has not been answered.
 * @returns {Promise<{ status: 'found' | 'denied' | 'unasked' | 'unavailable',
 *   position?: { lat: number, lon: number, accuracyM: number | null } }>}
 */
export async function findDevice({ ask }) {
  try {
    const permission = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted)
      return { status: ask || permission.status === 'denied' ? 'denied' : 'unasked' };
    // A pin on a roof needs the best fix; the dashboard's quiet look does not.
    const accuracy = ask ? Location.Accuracy.Highest : Location.Accuracy.Balanced;
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: ask }),
      giveUp(),
    ]);
    const position = { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
    return { status: 'found', position };
  } catch {
    return { status: 'unavailable' };
  }
}
