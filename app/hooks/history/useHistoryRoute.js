import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsDoing } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useLayout } from '../../context/useLayout';

/** Keeps the History screen on top of the Map for as long as the history is being read there. */
export function useHistoryRoute() {
  const navigation = useNavigation();
  const { openMap } = useMapCamera();
  const { isWide } = useLayout();
  const isOnTop = useIsDoing('history') && !isWide;
  const follow = useEffectEvent(() => {
    const isThere = navigation
      .getParent()
      .getState()
      .routes.some(({ name }) => name === 'History');
    if (isOnTop && !isThere) navigation.navigate('History');
    if (!isOnTop && isThere) openMap();
  });
  useEffect(() => void follow(), [isOnTop]);
}
