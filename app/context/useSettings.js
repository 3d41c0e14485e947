import { settingsRecord } from '../services/settings';
import { useRecord } from './useRecord';

export const changeSettings = (changes) =>
  settingsRecord.update((settings) => ({ ...settings, ...changes }));

export const useSettings = () => useRecord(settingsRecord).value;

export const useUnits = () => useSettings().units;
