/** A command's own output needs no times; a server's is read days later. */
export function createLog({ withTimes }) {
  const to = (write) => (line) => write(withTimes ? `${new Date().toISOString()} ${line}` : line);
  return { info: to(console.log), warn: to(console.error) };
}
