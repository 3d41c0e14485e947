export function openAlerts() {
  return { close() {} };
}
