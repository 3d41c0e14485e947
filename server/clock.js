/** @returns {() => number} the time in milliseconds, running on from `startAt` if that is given */
export function createClock(startAt) {
  const shift = startAt === undefined ? 0 : startAt - Date.now();
  return () => Date.now() + shift;
}

/** Whether `time` was under `ms` ago. One that lies ahead was read from a clock since set back. */
export const isRecent = (time, now, ms) => Math.abs(now - time) < ms;
