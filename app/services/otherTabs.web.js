/** Calls `listener` whenever another tab stores something under `key`. */
export function onWrittenElsewhere(key, listener) {
  window.addEventListener('storage', (event) => event.key === key && listener());
}
