import { addressOf } from '../../../core/place.js';
import { hasMoved, isSameRecentAt, movedPin } from '../../../core/search/pins.js';
import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useToast } from '../../context/ToastContext';
import { ZOOMS, useGoToPlace } from './useGoToPlace';
import { usePointPin } from './usePointPin';

const CLOSER_TO_MOVE = 2;

/** `start` puts the crosshair on the pin, `pin` moves the pin there, and `reset` to its origin. */
export function usePinMove(place) {
  const send = useSend();
  const showToast = useToast();
  const { flyTo, getCenter } = useMapCamera();
  const { lookAt, choose, replace } = useGoToPlace();

  function start() {
    send('moveStarted');
    flyTo({ lat: place.lat, lon: place.lon, zoom: ZOOMS[place.precision] + CLOSER_TO_MOVE });
  }

  function cancel() {
    send('cancelled');
    lookAt(place);
  }

  function moveTo(pin, isSameRecent) {
    const undoRecents = isSameRecent ? replace(place, pin) : choose(pin);
    async function undo() {
      const state = (await undoRecents()) && send('pinReplaced', { from: pin, to: place });
      if (state && state.place === place) lookAt(place);
    }
    const hasLostAddress = addressOf(place) && !isSameRecent;
    showToast({
      message: hasLostAddress
        ? `Too far from ${addressOf(place).split(',')[0]} to keep its address`
        : 'Pin moved',
      action: { title: 'Undo', onPress: undo },
    });
  }

  const moving = usePointPin(getCenter, (point, town) => {
    // A pin that has not moved is still an estimate or a center, whatever was pressed.
    if (hasMoved(place, point)) moveTo(movedPin(place, point, town), isSameRecentAt(place, point));
    else cancel();
  });
  return { ...moving, start, cancel, reset: () => moveTo(place.origin, true) };
}
