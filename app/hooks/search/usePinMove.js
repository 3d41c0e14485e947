import { addressOf } from '../../../core/place.js';
import { hasMoved, isSameRecentAt, movedPin } from '../../../core/search/pins.js';
import { useReadBrowsing, useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useToast } from '../../context/ToastContext';
import { ZOOMS, useGoToPlace } from './useGoToPlace';
import { usePointPin } from './usePointPin';

const CLOSER_TO_MOVE = 2;

/** `start` puts the crosshair on the pin, `pin` moves the pin there, and `reset` to its origin. */
export function usePinMove(address) {
  const { place } = address;
  const send = useSend();
  const readBrowsing = useReadBrowsing();
  const showToast = useToast();
  const { flyTo, getCenter } = useMapCamera();
  const { lookAt, choose, open, move } = useGoToPlace();

  function start() {
    send('moveStarted');
    flyTo({ lat: place.lat, lon: place.lon, zoom: ZOOMS[place.precision] + CLOSER_TO_MOVE });
  }

  function cancel() {
    send('cancelled');
    lookAt(place);
  }

  async function moveTo(pin, isSameRecent) {
    const undoMove = await (isSameRecent ? move(address, pin) : choose(pin));
    const moved = readBrowsing().address;
    async function undo() {
      // An Undo must not bring back a place that the user has left.
      const isStillOpen = readBrowsing().address?.id === moved.id;
      if ((await undoMove()) && isStillOpen) open(address);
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
