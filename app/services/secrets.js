import * as SecureStore from 'expo-secure-store';

// The background task runs while the phone is locked, and a backup must not clone the install.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS);

export const writeSecret = (name, secret) => SecureStore.setItemAsync(name, secret, OPTIONS);
