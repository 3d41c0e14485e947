import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { HOUR_MS, MINUTE_MS, deviceDateOf } from '../../core/dates.js';

const TICK_MS = 15_000;

function subscribeToTicks(onTick) {
  const timer = setInterval(onTick, TICK_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking?.remove();
  };
}

/** `read(now)`, kept current. It must give a plain value that seldom changes. */
export const useClock = (read) => useSyncExternalStore(subscribeToTicks, () => read(Date.now()));

export const useToday = () => useClock(deviceDateOf);

/** The time in milliseconds, to the minute. */
export const useNow = () => useClock((now) => now - (now % MINUTE_MS));

/** For rules that turn on the hour, as US dates and storm days do. */
export const useThisHour = () => useClock((now) => now - (now % HOUR_MS));
