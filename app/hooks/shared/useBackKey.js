import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to `onBack`, unless that is null. */
export function useBackKey(onBack) {
  const isWanted = Boolean(onBack);
  const goBack = useEffectEvent(() => onBack());
  // The newest listener is asked first, so one that merely draws again must keep its place.
  useEffect(() => {
    if (!isWanted) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isWanted]);
}
