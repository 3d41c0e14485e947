export function openWeather() {
  return { close() {} };
}
