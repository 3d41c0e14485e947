import * as Location from 'expo-location';
import { MINUTE_MS } from '../../core/dates.js';

const GIVE_UP_MS = 15_000;

// A pin on a roof needs the best fix; the dashboard's quiet look does not. Without `maximumAge`,
// expo-location lets a browser answer with a fix of any age.
const BEST_FIX = {
  accuracy: Location.Accuracy.Highest,
  maximumAge: 0,
  mayShowUserSettingsDialog: true,
};
const ROUGH_FIX = {
  accuracy: Location.Accuracy.Balanced,
  maximumAge: 10 * MINUTE_MS,
  mayShowUserSettingsDialog: false,
};

const fixInTime = (options) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, GIVE_UP_MS, new Error('No fix'));
    Location.getCurrentPositionAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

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
    // Not `granted`, which a browser makes false when it is allowed but has no fix.
    if (permission.status !== 'granted')
      return { status: ask || permission.status === 'denied' ? 'denied' : 'unasked' };
    const { coords } = await fixInTime(ask ? BEST_FIX : ROUGH_FIX);
    const position = { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
    return { status: 'found', position };
  } catch {
    return { status: 'unavailable' };
  }
}
