import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsDoing } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useLayout } from '../../context/useLayout';

/** For the Map tab: keeps the History screen on top of it for as long as the history is being read. */
export function useHistoryRoute() {
  const stack = useNavigation().getParent();
  const { openMap } = useMapCamera();
  const { isWide } = useLayout();
  const isOnTop = useIsDoing('history') && !isWide;
  const follow = useEffectEvent(() => {
    const isThere = stack.getState().routes.some(({ name }) => name === 'History');
    if (isOnTop && !isThere) stack.navigate('History');
    if (!isOnTop && isThere) openMap();
  });
  useEffect(() => void follow(), [isOnTop]);
}
