// AsyncStorage with Android's limits (AsyncStorageModule.java), which are the tightest.
import plain from '@react-native-async-storage/async-storage/jest/async-storage-mock';

const MB = 1024 * 1024;
const CURSOR_WINDOW_BYTES = 2 * MB;
const DATABASE_BYTES = 6 * MB;

const bytesIn = (stored) => Buffer.byteLength(Object.entries(stored).flat().join(''));

export const freeBytes = () => DATABASE_BYTES - bytesIn(plain.__INTERNAL_MOCK_STORAGE__);

const [read, write] = [plain.multiGet, plain.multiSet].map((mock) => mock.getMockImplementation());

plain.multiGet.mockImplementation(async (keys) => {
  const pairs = await read(keys);
  if (pairs.some(([, text]) => Buffer.byteLength(text ?? '') > CURSOR_WINDOW_BYTES)) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return pairs;
});

plain.multiSet.mockImplementation(async (pairs) => {
  const after = { ...plain.__INTERNAL_MOCK_STORAGE__, ...Object.fromEntries(pairs) };
  if (bytesIn(after) > DATABASE_BYTES) throw new Error('database or disk is full (code 13)');
  return write(pairs);
});

export default plain;
