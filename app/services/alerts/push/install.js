import { getRandomValues } from 'expo-crypto';
import { readSecret, writeSecret } from '../../secrets';

const ID_PATTERN = /^[0-9a-f-]{36}$/;

// Browsers offer randomUUID only over HTTPS, and a server on the local network has none.
function randomUuid() {
  const bytes = getRandomValues(new Uint8Array(16));
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  const hex = [...bytes].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** The secret under which the server keeps this phone's areas. It is made on first use. */
export async function getInstallId() {
  const stored = await readSecret('install-id');
  if (ID_PATTERN.test(stored)) return stored;
  const made = randomUuid();
  await writeSecret('install-id', made);
  return made;
}

export const getPushToken = () => readSecret('push-token');

export async function keepPushToken(pushToken) {
  if (pushToken !== (await getPushToken())) await writeSecret('push-token', pushToken);
}
