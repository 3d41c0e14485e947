import { Clipboard } from 'react-native';

/** Most desktop browsers have no share sheet, and there the text is copied. */
export async function shareText(text) {
  if (navigator.share) {
    await navigator.share({ text }).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  }
  if (!Clipboard.setString(text)) throw new Error('The browser refused to copy.');
  return 'copied';
}
