import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to `onBack`, unless that is null. */
export function useBackKey(onBack) {
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
