/**
 * A failure whose message is written for the user of a phone. Hosts, status codes and commands
 * belong in `cause`, an Error that goes to the log. Other details join the message in a reply.
 */
export class Refusal extends Error {
  constructor(statusCode, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.statusCode = statusCode;
    this.details = details;
  }
}

export const badRequest = (message, details) => new Refusal(400, message, details);
export const notFound = (message, details) => new Refusal(404, message, details);
export const unavailable = (message, details) => new Refusal(503, message, details);

/** `import` passes over such a file in a folder, and fails on it when it was named. */
export const unknownFormat = (message) =>
  Object.assign(new Error(message), { code: 'UNKNOWN_FORMAT' });

export const isDamage = (error) => /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

/** The message to print for an error, with the remedy for a full disk or a damaged database. */
export function explain(error) {
  if (error instanceof Refusal && error.cause) return explain(error.cause);
  if (/^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL)/.test(error.code)) {
    return 'The disk is full. What was stored before is intact: free some space and try again.';
  }
  if (isDamage(error)) {
    return `${error.file ?? 'A database in the data folder'} is damaged (${error.message}). Move it away and start again: all but alerts.db is downloaded anew, and \`hail-server restore FILE\` brings that back.`;
  }
  if (/^SQLITE_IOERR/.test(error.code)) {
    return `${error.file ?? 'A database in the data folder'} could not be read or written (${error.code}): the disk may be full, over its quota or failing. What was stored before is intact.`;
  }
  if (/^SQLITE_(CANTOPEN|READONLY)/.test(error.code) || error.syscall === 'mkdir') {
    return `${error.file ?? 'The data folder'} can't be written to (${error.code}). Check the folder's permissions, or choose another with --data.`;
  }
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use. Stop what has it, or choose another with --port.`;
  }
  return error.message;
}

export const isStorageFault = (error) =>
  /^(ENOSPC|EDQUOT|EFBIG|SQLITE_(FULL|CORRUPT|NOTADB|IOERR|CANTOPEN|READONLY))/.test(error.code);
