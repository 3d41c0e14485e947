import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { handPin } from '../../../core/search/pins.js';
import { useBrowsing } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { tick } from '../../services/haptics';
import { useGoToPlace } from '../search/useGoToPlace';
import { usePointPin } from '../search/usePointPin';

/** Returns `(point)`, which drops a pin there and leaves the map at its `zoom`. */
export function useDropPin(zoom) {
  const { choose } = useGoToPlace();
  const { flyTo } = useMapCamera();
  const activity = useBrowsing((state) => state.activity);

  async function drop(point, town) {
    await choose(handPin(point, town));
    flyTo({ ...point, zoom });
  }
  const { pin, giveUp } = usePointPin((point) => point, drop);
  useEffect(() => giveUp, [giveUp, activity]);

  return (point) => {
    tick();
    Keyboard.dismiss();
    pin(point);
  };
}
