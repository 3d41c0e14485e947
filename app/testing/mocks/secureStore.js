export const keychain = new Map();

export const getItemAsync = async (name) => keychain.get(name) ?? null;
export const setItemAsync = async (name, secret) => void keychain.set(name, secret);
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
