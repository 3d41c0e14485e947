/** An Error as a value is one that Android's keystore can no longer decrypt. */
export const keychain = new Map();

export async function getItemAsync(name) {
  const secret = keychain.get(name) ?? null;
  if (secret instanceof Error) throw secret;
  return secret;
}

export const setItemAsync = async (name, secret) => void keychain.set(name, secret);
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
