import { Platform } from 'react-native';
import { RADIANS } from '../../../core/geo.js';

const ANDROID_NORMAL_MS = 200;
const listeners = new Set();
let askedMs = 100;

export const Accelerometer = {
  isAvailableAsync: jest.fn(async () => true),
  setUpdateInterval: (ms) => void (askedMs = ms),
  addListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  hasListeners: () => listeners.size > 0,
};

/** As on Android 12 and later, where the interval only thins out what the manifest allows. */
function intervalMs() {
  const { permissions = [] } = require('../../app.config').android;
  const isFast = permissions.includes('android.permission.HIGH_SAMPLING_RATE_SENSORS');
  return Platform.OS === 'ios' || isFast ? askedMs : Math.max(askedMs, ANDROID_NORMAL_MS);
}

/** Sends the samples of a phone that lies face up at `degrees` for `ms`, without the wait. */
export function tiltPhone(degrees, ms) {
  // iOS reports gravity as negative and Android as positive.
  const g = Platform.OS === 'ios' ? -1 : 1;
  const sample = { x: 0, y: g * Math.sin(degrees * RADIANS), z: g * Math.cos(degrees * RADIANS) };
  const [start, step] = [Date.now(), intervalMs()];
  const clock = jest.spyOn(Date, 'now');
  for (let passed = step; passed <= ms; passed += step) {
    clock.mockReturnValue(start + passed);
    listeners.forEach((listener) => listener(sample));
  }
  clock.mockRestore();
}
