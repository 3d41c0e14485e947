import Constants from 'expo-constants';

/** Expo Go has none of our keys, and its own release of the map's native side (1.27.2). */
export const isExpoGo = () => Constants.executionEnvironment === 'storeClient';
