import * as SecureStore from 'expo-secure-store';

// The background task runs while the phone is locked, and a backup must not clone the install.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android throws for good on a value that its keystore can't decrypt. A new one replaces it. */
export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS).catch(() => null);

export const writeSecret = (name, secret) =>
  SecureStore.setItemAsync(name, secret, OPTIONS).catch((cause) => {
    throw new Error("Couldn't use this phone's secure storage.", { cause });
  });
