/** The most places in one request for histories. */
export const MAX_HISTORIES = 100;

export const MAX_LIST_ROWS = 500;
export const MAX_LIST_LENGTH = 250_000;

export const TOO_MANY_ROWS = `That text has over ${MAX_LIST_ROWS} rows. Paste up to ${MAX_LIST_ROWS}.`;
export const TOO_LONG = `That text has over ${MAX_LIST_LENGTH / 1000},000 characters. Paste fewer rows or columns.`;
