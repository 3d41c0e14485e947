import { AccessibilityInfo, Platform } from 'react-native';
import { exactnessOf } from '../../../core/place.js';
import { overwritten } from '../../../core/search/address.js';
import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useToast } from '../../context/ToastContext';
import { useIncludeState } from '../../context/useMapFilter';
import { addSearch, movePins, reopen } from '../../services/search/addresses';

/** Near enough to tell roofs apart, or far enough to show that the pin is only a center. */
export const ZOOMS = { address: 16, point: 16, street: 15, zip: 12, city: 11 };
/** A browser's map has no roofs, so any closer it would be blank. */
const CLOSEST_ARRIVAL = Platform.OS === 'web' ? 11 : Infinity;

/**
 * Each drops a pin and flies to it: `choose(result)` for a place that it saves as a recent, `open`
 * for a saved address, and `move(address, place)`. The first and last resolve to their undo.
 */
export function useGoToPlace() {
  const send = useSend();
  const showToast = useToast();
  const { flyTo } = useMapCamera();
  const includeState = useIncludeState();

  function lookAt(place) {
    const { lat, lon, label, precision } = place;
    includeState(place);
    flyTo({ lat, lon, zoom: Math.min(ZOOMS[precision], CLOSEST_ARRIVAL) });
    AccessibilityInfo.announceForAccessibility(`Pin at ${label}. ${exactnessOf(place).title}.`);
  }

  function show(address) {
    send('addressOpened', { address });
    lookAt(address.place);
  }

  async function choose(result) {
    const { before, after, undo } = await addSearch(result);
    const [address] = after;
    show(address);
    const lost = overwritten(before.find(({ id }) => id === address.id) ?? address, address);
    if (lost.length > 0) {
      const message = `Replaced ${lost.join(' and ')}`;
      showToast({ message, action: { title: 'Put back', onPress: undo } });
    }
    return undo;
  }

  async function open({ id }) {
    const address = (await reopen(id)).after.find((each) => each.id === id);
    if (address) show(address);
  }

  async function move(address, place) {
    const { after, undo } = await movePins([{ address, place }]);
    // It may have joined a twin whose pin the user has placed.
    lookAt(after.find(({ id }) => id === address.id)?.place ?? place);
    return undo;
  }

  return { lookAt, choose, open, move };
}
