// expo-sensors throws in a browser, so this listens to the page's own event.
export function watchGravity(onSample) {
  function onMotion({ accelerationIncludingGravity: gravity }) {
    // A computer with no sensor sends one event full of nulls.
    if (gravity?.z != null) onSample(gravity);
  }
  // Safari asks first. A refusal shows as a missing sensor.
  window.DeviceMotionEvent?.requestPermission?.().catch(() => {});
  window.addEventListener('devicemotion', onMotion);
  return () => window.removeEventListener('devicemotion', onMotion);
}
