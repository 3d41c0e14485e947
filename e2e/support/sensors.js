import { RADIANS } from '../../core/geo.js';

/** Makes the page's motion events say that the phone lies at this angle, until the next call. */
export function tiltPhone(page, degrees) {
  const gravity = {
    x: 0,
    y: 9.81 * Math.sin(degrees * RADIANS),
    z: 9.81 * Math.cos(degrees * RADIANS),
  };
  return page.evaluate((accelerationIncludingGravity) => {
    clearInterval(window.motionTimer);
    const send = () =>
      window.dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }));
    window.motionTimer = setInterval(send, 50);
  }, gravity);
}
