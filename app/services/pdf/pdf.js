import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { PAGE_POINTS } from '../../../core/history/pdf/layout.js';

const { width, height, margin } = PAGE_POINTS;

/** iOS takes margins only as an option, and Android only from the page's own style. */
export const PAGE_MARGIN_POINTS = Platform.OS === 'ios' ? 0 : margin;

export async function sharePdf({ name, html }, signal) {
  const { uri } = await Print.printToFileAsync({
    html,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would apply the user's text size, and the pages would overflow.
    textZoom: 100,
  });
  if (signal.aborted) return new File(uri).delete();
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return Sharing.shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}

/** Sharing cannot erase its own file, since the app that takes it may read it later. */
export function eraseSharedPdfs() {
  for (const file of Paths.cache.list()) if (/\.(pdf|csv)$/.test(file.uri)) file.delete();
}
