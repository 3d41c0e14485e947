const HOLD_MS = 500;
const SLIP_PX = 10;

/** Leaflet leaves a long press to the browser, and not every browser reports one. */
export function watchLongPress(element, signal, onLongPress) {
  let start;
  let timer;
  let hasFired = false;
  const cancel = () => clearTimeout(timer);
  const on = (type, listener) =>
    element.addEventListener(type, listener, { signal, capture: true });

  on('pointerdown', (event) => {
    cancel();
    hasFired = false;
    start = event;
    if (!event.isPrimary) return;
    timer = setTimeout(() => {
      hasFired = true;
      onLongPress(event);
    }, HOLD_MS);
  });
  on('pointermove', ({ clientX, clientY }) => {
    if (start && Math.hypot(clientX - start.clientX, clientY - start.clientY) > SLIP_PX) cancel();
  });
  for (const type of ['pointerup', 'pointercancel']) on(type, cancel);
  on('contextmenu', (event) => event.preventDefault());
  // Lifting the finger is no tap, on the map or on a card that has come up under it.
  on('touchend', (event) => hasFired && event.cancelable && event.preventDefault());
  on('click', (event) => hasFired && event.stopPropagation());
  signal.addEventListener('abort', cancel);
}
