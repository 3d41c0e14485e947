import { Accelerometer } from 'expo-sensors';

const INTERVAL_MS = 50;

/** Calls `onSample({ x, y, z })` until the returned function is called. With no sensor, never. */
export function watchGravity(onSample) {
  const subscribing = Accelerometer.isAvailableAsync().then((isAvailable) => {
    if (!isAvailable) return null;
    Accelerometer.setUpdateInterval(INTERVAL_MS);
    return Accelerometer.addListener(onSample);
  });
  return () => void subscribing.then((subscription) => subscription?.remove());
}
