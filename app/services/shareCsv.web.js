import { csvFile } from '../../core/csv.js';
import { MINUTE_MS } from '../../core/dates.js';

/** Downloads a table. It takes what `csvFile` takes. */
export async function shareCsv(table) {
  const { fileName, text } = csvFile(table);
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads it only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
