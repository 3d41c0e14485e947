import { useIsFocused } from '@react-navigation/native';
import { Platform } from 'react-native';
import { useSend } from '../../context/BrowsingContext';
import { useBackKey } from '../shared/useBackKey';

/** Returns the way from a day's map back to its history, which Android's Back takes too. */
export function useBackToHistory() {
  const send = useSend();
  const goBack = () => send('historyResumed');
  // In a browser that key is Escape, which would fire for an open sheet as well.
  useBackKey(useIsFocused() && Platform.OS === 'android' ? goBack : null);
  return goBack;
}
