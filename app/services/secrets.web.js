import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain. Its storage is at least closed to other sites.
export const readSecret = (name) => AsyncStorage.getItem(`hail:${name}`);

export const writeSecret = (name, secret) => AsyncStorage.setItem(`hail:${name}`, secret);
