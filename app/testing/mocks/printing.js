// expo-print, expo-file-system and expo-sharing over one make-believe cache, refusing what their
// native sides refuse.
import { Platform } from 'react-native';

const CACHE = 'file:///cache/';

/** What each file was printed from, by its URI. */
const files = new Map();

/** The files handed to the share sheet, and `close()` for the one that is open. */
export const shareSheet = { shared: [], close: null };

/** Set `hasNoData` to fail the next print. */
export const printer = { hasNoData: false };

export const print = {
  async printToFileAsync({ html, margins, textZoom }) {
    if (printer.hasNoData) {
      printer.hasNoData = false;
      // iOS resolves with its error here.
      return Platform.OS === 'ios' ? {} : Promise.reject(new Error('Could not write the PDF.'));
    }
    const uri = `${CACHE}Print/${Math.random()}.pdf`;
    // Each platform's options record lacks the other's field.
    files.set(uri, Platform.OS === 'ios' ? { html, margins } : { html, textZoom });
    return { uri };
  },
};

class File {
  constructor(base, name) {
    this.uri = name ? base.uri + encodeURI(name) : base;
  }

  async move(destination, { overwrite = false } = {}) {
    await null;
    if (!files.has(this.uri)) throw new Error('The file does not exist.');
    if (files.has(destination.uri) && !overwrite) throw new Error('The destination exists.');
    files.set(destination.uri, files.get(this.uri));
    files.delete(this.uri);
    this.uri = destination.uri;
  }

  write(text) {
    files.set(this.uri, { text });
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error('The file does not exist.');
  }
}

const cache = { uri: CACHE, list: () => [...files.keys()].map((uri) => new File(uri)) };

export const fileSystem = { File, Paths: { cache } };

export const sharing = {
  /** Settles only when the sheet closes. */
  shareAsync: (uri) =>
    new Promise((resolve) => {
      if (shareSheet.close) throw new Error('Another share request is being processed now.');
      if (!files.has(uri)) throw new Error('Not allowed to read file under given URL.');
      shareSheet.shared.push({ name: decodeURI(uri.slice(CACHE.length)), ...files.get(uri) });
      shareSheet.close = () => {
        shareSheet.close = null;
        resolve();
      };
    }),
};
