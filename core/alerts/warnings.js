/**
 * When a warning of the check that was answered at `answeredAt` drops out. The server lists only
 * those in force, so an end that had passed by then shows that the device's clock is ahead.
 */
export function endOf({ endsAt }, answeredAt) {
  const end = Date.parse(endsAt);
  return end > answeredAt ? end : Infinity;
}
