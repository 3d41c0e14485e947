export function openPlaces() {
  return { close() {} };
}
