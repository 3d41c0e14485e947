/** @returns {() => number} the time in milliseconds, running on from `startAt` if that is given */
export function createClock(startAt) {
  const shift = startAt === undefined ? 0 : startAt - Date.now();
  return () => Date.now() + shift;
}
