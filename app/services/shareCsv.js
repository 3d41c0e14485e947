import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { csvFile } from '../../core/csv.js';

/** Hands a table to the share sheet. It takes what `csvFile` takes. */
export async function shareCsv(table) {
  const { fileName, text } = csvFile(table);
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await Sharing.shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: table.name,
  });
}
