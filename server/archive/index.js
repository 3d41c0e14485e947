export function openArchive() {
  return { close() {} };
}
