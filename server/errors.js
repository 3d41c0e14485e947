/** A failure whose message is written for the user. `details` join it in an HTTP reply. */
export class Refusal extends Error {
  constructor(statusCode, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.details = details;
  }
}

export const badRequest = (message, details) => new Refusal(400, message, details);
export const notFound = (message) => new Refusal(404, message);
export const unavailable = (message, details) => new Refusal(503, message, details);

/** `import` passes over such a file in a folder, and fails on it when it was named. */
export const unknownFormat = (message) =>
  Object.assign(new Error(message), { code: 'UNKNOWN_FORMAT' });

/** The message to print for an error, with the remedy for a full disk or a damaged database. */
export function explain(error) {
  if (error.code === 'ENOSPC' || error.code === 'SQLITE_FULL') {
    return 'The disk is full. What was stored before is intact: free some space and try again.';
  }
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) {
    return `${error.file ?? 'A database in the data folder'} is damaged (${error.message}). Move it away and start again: all but alerts.db is downloaded anew, and alerts.db is restored from your backup.`;
  }
  if (/^SQLITE_IOERR/.test(error.code)) {
    return `${error.file ?? 'A database in the data folder'} could not be read or written (${error.code}): the disk may be full, over its quota or failing. What was stored before is intact.`;
  }
  return error.message;
}

export const isStorageFault = (error) =>
  /^(ENOSPC|SQLITE_(FULL|CORRUPT|NOTADB|IOERR))/.test(error.code);
