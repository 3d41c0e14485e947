import { AccessibilityInfo, Platform } from 'react-native';
import { exactnessOf } from '../../../core/place.js';
import { pinFor } from '../../../core/search/recents.js';
import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useIncludeState } from '../../context/useMapFilter';
import { addRecent, replaceRecent } from '../../services/search/recents';
import { recentsRecord } from '../../services/search/recentsRecord';

/** Near enough to tell roofs apart, or far enough to show that the pin is only a center. */
export const ZOOMS = { address: 16, point: 16, street: 15, zip: 12, city: 11 };
/** A browser's map has no roofs, so any closer it would be blank. */
const CLOSEST_ARRIVAL = Platform.OS === 'web' ? 11 : Infinity;

const savedPinFor = (place) => pinFor(recentsRecord.snapshot().value, place);

/**
 * Each drops a pin and flies to it. `choose(place)` saves it as a recent, and `replace(from, to)`
 * within the recent of `from`; both return the undo of that. `showHouse` is for the app's own move.
 */
export function useGoToPlace() {
  const send = useSend();
  const { flyTo } = useMapCamera();
  const includeState = useIncludeState();

  function lookAt(place) {
    const { lat, lon, label, precision } = place;
    includeState(place);
    flyTo({ lat, lon, zoom: Math.min(ZOOMS[precision], CLOSEST_ARRIVAL) });
    AccessibilityInfo.announceForAccessibility(`Pin at ${label}. ${exactnessOf(place).title}.`);
  }

  function choose(result) {
    const place = savedPinFor(result);
    send('placeChosen', { place });
    lookAt(place);
    return addRecent(place);
  }

  function replace(from, to) {
    send('pinReplaced', { from, to });
    lookAt(to);
    return replaceRecent(from, to);
  }

  return { lookAt, choose, replace, showHouse: (from, house) => replace(from, savedPinFor(house)) };
}
